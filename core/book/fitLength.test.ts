import { layoutBook } from './layoutBook';
import { aCrowdedJournal, photosShaped, wordless } from './test/families';
import { aBookMemory, aJournal, aPhoto, onDay } from './test/journals';
import { chapterPhotosOn, memoryIdsOn } from './test/reading';

const YEAR = aCrowdedJournal();

const bookOf = (draft, journal = YEAR) => layoutBook({ ...journal, draft });
const pagesIn = ({ volumes }) => volumes.flatMap(({ pages }) => pages);
const photoIdsIn = (book) => chapterPhotosOn(pagesIn(book)).map(({ photoId }) => photoId);

it.each([
  [40, 'hardcover'],
  [80, 'softcover'],
  [120, 'hardcover'],
])('comes within a twentieth of %i pages as a %s', (length, format) => {
  const { length: count } = pagesIn(bookOf({ length, format }));

  expect(Math.abs(count - length)).toBeLessThanOrEqual(length / 20);
});

describe('a first year of 1,500 photos in about 80 pages', () => {
  const book = bookOf({ length: 80 });
  const printed = photoIdsIn(book);
  const [{ photoId: thinnedId }] = book.thinnedPhotos;

  it('has 76 to 84', () => {
    expect([76, 78, 80, 82, 84]).toContain(pagesIn(book).length);
  });

  it('has every month in it', () => {
    const chapterIds = new Set(pagesIn(book).map(({ chapterId }) => chapterId));

    expect([...chapterIds].filter((id) => id?.startsWith('month'))).toHaveLength(12);
  });

  it('keeps every memory that has words', () => {
    const ids = YEAR.memories.filter(({ data }) => data.text).map(({ id }) => id);

    expect(memoryIdsOn(pagesIn(book))).toEqual(expect.arrayContaining(ids));
  });

  it('keeps every photo of a special memory', () => {
    const ids = YEAR.memories.flatMap(({ data }) => (data.special ? data.mediaIds : []));

    expect(printed).toEqual(expect.arrayContaining(ids));
  });

  it('leaves no ten days without a photo', () => {
    const times = YEAR.memories
      .filter(({ data }) => data.mediaIds.some((id) => printed.includes(id)))
      .map(({ data }) => Date.parse(data.occurredAt) / 86_400_000);

    expect(Math.max(...times.slice(1).map((time, index) => time - times[index]))).toBeLessThan(10);
  });

  it('lists exactly the photos that it left out', () => {
    const all = [...YEAR.memories, ...YEAR.birthStories].flatMap(({ data }) => data.mediaIds);

    expect([...printed, ...book.thinnedPhotos.map(({ photoId }) => photoId)].sort()).toEqual(
      all.sort(),
    );
  });

  it('changes no other photo when one is put back', () => {
    const after = photoIdsIn(bookOf({ length: 80, keptPhotoIds: [thinnedId] }));

    expect(after.sort()).toEqual([...printed, thinnedId].sort());
  });

  it.each([
    ['given a page', (id) => ({ fullPagePhotoIds: [id] })],
    ['cropped', (id) => ({ crops: [{ id, x: 0, y: 0 }] })],
    ['put on the cover', (id) => ({ coverPhotoId: id })],
  ])('keeps a photo that was %s by hand', (_, choice) => {
    expect(photoIdsIn(bookOf({ length: 80, ...choice(thinnedId) }))).toContain(thinnedId);
  });
});

it('thins a burst before a day’s other photos', () => {
  const shotAt = (time) => aPhoto({ fingerprint: `1/1/2026:03:15 ${time}` });
  const times = ['09:00:00', '09:00:02', '09:00:04', '09:00:05', '12:00:00', '18:00:00'];
  const memories = Array.from({ length: 30 }, (_, day) => wordless(day + 1, times.map(shotAt)));
  const repeatIds = memories.flatMap(({ data }) => data.mediaIds.slice(1, 4));

  const { thinnedPhotos } = bookOf({ length: 40 }, aJournal(memories));

  expect(thinnedPhotos.filter(({ photoId }) => !repeatIds.includes(photoId))).toEqual([]);
});

it('leaves out nothing from a book that is short enough', () => {
  const journal = aJournal([wordless(1, photosShaped('WTWTWTWT'))]);

  expect(bookOf({ length: 40 }, journal).thinnedPhotos).toEqual([]);
});

describe('a journal whose words need more', () => {
  const letters = Array.from({ length: 30 }, (_, day) =>
    aBookMemory({ type: 'letter', text: 'Sleep well. '.repeat(300), occurredAt: onDay(day + 1) }),
  );
  const book = bookOf({ length: 40 }, aJournal(letters));

  it('says so', () => {
    expect(book.isOverLength).toBe(true);
  });

  it('keeps them all', () => {
    expect(memoryIdsOn(pagesIn(book))).toHaveLength(30);
  });
});
