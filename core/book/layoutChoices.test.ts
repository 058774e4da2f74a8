import { withLayout } from './draftEdits';
import { layoutBook } from './layoutBook';
import { aUsualJournal, photosShaped, wordless } from './test/families';
import { aJournal } from './test/journals';
import { itemsOf, pagesOf, pagesWith } from './test/reading';

const framesOn = (pages) =>
  itemsOf('photo', pages).map(({ photoId, box }) => [photoId, box.width, box.height]);

describe.each(['Grandpa’s hat', 'Leaves', 'First smile', 'Da'])('the layouts of “%s”', (title) => {
  const journal = aUsualJournal();
  const { id } = journal.memories.find(({ data }) => data.title === title);
  const layouts = layoutBook(journal).layoutsOf(id);

  it('begin with Automatic', () => {
    expect(layouts[0]).toMatchObject({ variant: null, name: 'Automatic' });
  });

  it('offer at least two besides', () => {
    expect(layouts.length).toBeGreaterThan(2);
  });

  it('all look different', () => {
    const pictures = layouts.slice(1).map(({ pages }) => JSON.stringify(pages));

    expect(new Set(pictures).size).toBe(pictures.length);
  });

  it('show the pages that picking each gives', () => {
    for (const { variant, pages } of layouts) {
      const picked = pagesOf({ ...journal, draft: withLayout({}, id, variant) });

      expect(framesOn(pagesWith(id, picked))).toEqual(framesOn(pages));
    }
  });
});

it('brings an album’s grid back with Automatic', () => {
  const memories = photosShaped('WT'.repeat(60)).map((photo, day) => wordless(day + 1, [photo]));
  const { id } = memories[3];
  const draft = withLayout(withLayout({}, id, 0), id, null);

  const [page] = pagesWith(id, pagesOf(aJournal(memories, { draft })));

  expect(page.memoryIds.length).toBeGreaterThan(1);
});
