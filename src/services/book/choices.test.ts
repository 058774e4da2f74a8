import { layoutBook } from '@plumlet/core/book/layoutBook';
import { wordless } from '@plumlet/core/book/test/families';
import { aBookMemory, aJournal, onDay, somePhotos } from '@plumlet/core/book/test/journals';
import { chapterPhotosOn, memoryIdsOn } from '@plumlet/core/book/test/reading';
import { aBirthStory } from '@plumlet/core/test/builders';

import { contentsOf, coverPictureOf, withMemory, withPhoto } from './choices';
import { leftOutByDay } from './leftOut';
import { Selection } from './Selection';

const onDays = (...days) => days.map((day) => aBookMemory({ occurredAt: onDay(day) }));

it('offers the birth story in the Birth chapter', () => {
  const { chapters } = contentsOf(aJournal([], { birthStory: aBirthStory() }));

  expect(chapters).toMatchObject([{ chapter: { id: 'birth' }, memories: [{ id: 'birthStory' }] }]);
});

it('does not offer a deleted memory', () => {
  const deleted = aBookMemory({ deletedAt: '2026-03-24T10:00:00+01:00' });

  expect(contentsOf(aJournal([deleted])).chapters).toEqual([]);
});

it('drops a memory that was ticked while shared once it turns private', () => {
  const shared = aBookMemory();

  const selection = new Selection(withMemory({}, shared, true));

  expect(selection.isTicked(aBookMemory({ id: shared.id, private: true }))).toBe(false);
});

it('offers only the spans that have memories', () => {
  const { spans } = contentsOf(aJournal(onDays(-100, 400)));

  expect(spans).toEqual(['everything', 'pregnancy', 'secondYear']);
});

it('offers the chapters of a year, and of the next only the birthday', () => {
  const memories = onDays(-100, 10, 365, 366);

  const { chapters } = contentsOf(aJournal(memories, { draft: { span: 'firstYear' } }));

  expect(chapters.flatMap((choice) => choice.memories)).toEqual(memories.slice(1, 3));
});

it('calls the cover automatic once its chosen photo is left out', () => {
  const [photo] = somePhotos(1);
  const draft = { coverPhotoId: photo.id, leftOutIds: [photo.id] };

  expect(coverPictureOf(contentsOf(aJournal([wordless(1, [photo])], { draft })))).toBe('automatic');
});

describe('a shortened book', () => {
  const memories = Array.from({ length: 200 }, (_, day) => wordless(day + 1, somePhotos(2)));
  const photoIds = memories.flatMap(({ data }) => data.mediaIds);

  function layOut(draft) {
    const input = aJournal(memories, { draft });
    const book = layoutBook(input);
    const pages = book.volumes[0].pages;
    const printedIds = chapterPhotosOn(pages).map(({ photoId }) => photoId);
    return { ...contentsOf(input), book, pages, printedIds };
  }
  const draft = { length: 40 };
  const shortened = layOut(draft);
  const selection = new Selection(draft, shortened.book);
  const [{ photoId, day }] = shortened.book.thinnedPhotos;

  it('ticks just the photos that are on its pages', () => {
    expect(photoIds.filter((id) => selection.hasPhoto(id)).sort()).toEqual(
      shortened.printedIds.toSorted(),
    );
  });

  it('ticks just the memories that are on its pages', () => {
    const ticked = memories.filter((memory) => selection.hasMemory(memory)).map(({ id }) => id);

    expect(ticked.sort()).toEqual(memoryIdsOn(shortened.pages).sort());
  });

  it('lists every other photo as left out', () => {
    const listed = leftOutByDay(shortened).flatMap(({ photos }) => photos.map(({ id }) => id));

    expect(listed).toEqual(photoIds.filter((id) => !shortened.printedIds.includes(id)));
  });

  it('prints a photo that is ticked back in', () => {
    expect(layOut(withPhoto(draft, photoId, true)).printedIds).toContain(photoId);
  });

  it('prints a memory without words that is ticked back in', () => {
    const memory = memories.find((each) => !selection.hasMemory(each));

    expect(memoryIdsOn(layOut(withMemory(draft, memory, true)).pages)).toContain(memory.id);
  });

  it('doesn’t list a photo as put back once it is left out by hand', () => {
    const days = leftOutByDay(layOut({ ...draft, keptPhotoIds: [photoId], leftOutIds: [photoId] }));

    expect(days.flatMap(({ photos }) => photos.map(({ id }) => id))).not.toContain(photoId);
  });

  it('lists a photo that is put back under its day', () => {
    const days = leftOutByDay(layOut(withPhoto(draft, photoId, true)));

    expect(days.find((each) => each.day === day).photos.map(({ id }) => id)).toContain(photoId);
  });
});
