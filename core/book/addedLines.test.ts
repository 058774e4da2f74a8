import { aBookMemory, aJournal, aRecording, onDay, PARTNER, somePhotos } from './test/journals';
import {
  itemsOf,
  memoryPagesOf,
  outsideSafeArea,
  overlapsOn,
  pagesOf,
  textOn,
} from './test/reading';

const withLines = (fields, text = 'I held the towel.') => ({
  ...aBookMemory(fields),
  addedLines: [{ id: 'lines', authorId: PARTNER, text }],
});

const pageWithLines = (memories) =>
  memoryPagesOf(aJournal(memories)).find((page) =>
    textOn(page).includes('I held the towel. ROBIN'),
  );

it.each([
  ['a moment', { type: 'moment' }],
  ['a photo', { type: 'photo', photos: somePhotos(1) }],
  ['a special memory', { type: 'photo', special: true, photos: somePhotos(4) }],
  ['a letter', { type: 'letter' }],
  ['a voice note', { type: 'voice', recording: aRecording() }],
])('prints lines with their writer’s name, on the page of %s', (_, fields) => {
  const page = pageWithLines([withLines({ ...fields, title: 'First bath' })]);

  expect(textOn(page)).toContain('First bath');
});

it('prints lines with a wordless photo that lies among others', () => {
  const wordless = (day) => ({
    title: '',
    text: '',
    photos: somePhotos(1),
    occurredAt: onDay(day),
  });
  const memory = withLines(wordless(3));

  const page = pageWithLines([aBookMemory(wordless(2)), memory, aBookMemory(wordless(4))]);

  expect(itemsOf('photo', page).map(({ memoryId }) => memoryId)).toContain(memory.id);
});

it('leaves lines out with their memory', () => {
  const memory = withLines({});

  const pages = pagesOf(aJournal([memory], { draft: { leftOutIds: [memory.id] } }));

  expect(textOn(pages)).not.toContain('towel');
});

describe('the longest lines', () => {
  const pages = pagesOf(aJournal([withLines({ photos: somePhotos(2) }, 'heron '.repeat(830))]));

  it('are printed whole', () => {
    expect(textOn(pages).match(/heron/g)).toHaveLength(830);
  });

  it('stay clear of the edges and of everything else', () => {
    const memoryPages = pages.filter(({ kind }) => kind === 'memories');

    expect([...outsideSafeArea(pages), ...memoryPages.flatMap(overlapsOn)]).toEqual([]);
  });
});
