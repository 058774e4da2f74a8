import { layoutBook } from '@plumlet/core/book/layoutBook';
import { aBookMemory, aJournal } from '@plumlet/core/book/test/journals';

import { openAt, pagesOf, spreadCount, spreadName, spreadOf } from './spreads';

const memory = aBookMemory();
const book = layoutBook(aJournal([memory]));
const [volume] = book.volumes;

it.each([
  ['cover', 'The cover'],
  [1, 'Page 1'],
  [2, 'Pages 2–3'],
  [3, 'Pages 2–3'],
  [24, 'Page 24'],
])('opens %s at "%s"', (page, name) => {
  expect(spreadName(volume, spreadOf(page))).toBe(name);
});

it('shows every page on exactly one spread', () => {
  const spreads = Array.from({ length: spreadCount(volume) }, (_, index) => pagesOf(volume, index));

  expect(spreads.flat()).toEqual(volume.pages);
});

it('follows a memory to the page that it is on now', () => {
  const { page } = openAt(book, { volume: 1, page: 20, subject: { memoryId: memory.id } });

  expect(volume.pages[page - 1].memoryIds).toEqual([memory.id]);
});

it('stays on the page when its memory has left the book', () => {
  expect(openAt(book, { volume: 1, page: 20, subject: { memoryId: 'gone' } }).page).toBe(20);
});

it('opens at the end of a book that has become shorter than the bookmark', () => {
  expect(openAt(book, { volume: 2, page: 90 })).toEqual({ volume, page: 24 });
});
