import { aUsualJournal } from './test/families';
import { LOOKS } from './test/journals';
import { itemsOf, linesOn, pagesOf, pagesWith, spreadOf, textOn, volumeOf } from './test/reading';

const hasPhoto = (page) => itemsOf('photo', page).length > 0;

describe.each(LOOKS)('a usual journal, %s and %s', (style, format) => {
  const journal = aUsualJournal({ style, format });
  const pages = pagesOf(journal);
  const pagesTitled = (title) =>
    pagesWith(journal.memories.find(({ data }) => data.title === title).id, pages);

  it('has a photo by page 3', () => {
    expect(pages.slice(0, 3).some(hasPhoto)).toBe(true);
  });

  it('has a photo on four pages in five', () => {
    expect(pages.filter(hasPhoto).length).toBeGreaterThanOrEqual(0.8 * pages.length);
  });

  it('begins the birth on a left page', () => {
    const [page] = pagesWith('birthStory', pages);

    expect(page.number % 2).toBe(0);
  });

  it('fills that page with its photo', () => {
    const [page] = pagesWith('birthStory', pages);

    expect(itemsOf('photo', page)[0].box.width).toBe(page.width + 2 * page.bleed);
  });

  it('names the child opposite that photo', () => {
    expect(linesOn(pagesWith('birthStory', pages)[1])).toContain('Zoë');
  });

  it.each(['First smile', 'The sea', 'First steps', 'Cake'])(
    'gives “%s” a page of its own',
    (title) => {
      const page = pagesTitled(title).find((each) => linesOn(each).includes(title));

      expect(page.memoryIds).toHaveLength(1);
    },
  );

  it.each(['Home', 'First bath', 'Oma came', 'Christmas', 'Cake'])(
    'keeps “%s” on one spread',
    (title) => {
      const own = pagesTitled(title).filter(({ kind }) => kind === 'memories');

      expect(new Set(own.map(spreadOf)).size).toBe(1);
    },
  );

  it('says who wrote a memory', () => {
    expect(textOn(pagesTitled('Painting your room'))).toContain('ROBIN');
  });
});

it('has no drawing in the photographic style', () => {
  const { cover, pages } = volumeOf(aUsualJournal());

  expect(itemsOf('art', [cover, ...pages])).toEqual([]);
});

it('names no writer while only one parent has written', () => {
  const journal = aUsualJournal();
  const memories = journal.memories.filter(
    ({ authorId, addedLines }) => authorId === journal.makerId && !addedLines,
  );

  expect(textOn(pagesOf({ ...journal, memories }))).not.toMatch(/\bsam\b/i);
});
