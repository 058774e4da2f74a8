import { aBirthStory } from '../../test/builders';
import { photosShaped, wordless } from '../test/families';
import { aBookMemory, aJournal, onDay } from '../test/journals';
import { chapterPhotosOn, itemsOf, linesOn, pagesOf, pagesWith } from '../test/reading';

const memoryOn = (day, shapes) =>
  aBookMemory({ photos: photosShaped(shapes), occurredAt: onDay(day) });
const idsOn = (page) => itemsOf('photo', page).map(({ photoId }) => photoId);

function pagesWithCover(memories, coverPhotoId) {
  return pagesOf(aJournal(memories, { chapterDetails: { 'month-1': { coverPhotoId } } }));
}

describe('a full chapter', () => {
  it('opens on one of its photos, which it doesn’t print again', () => {
    const pages = pagesOf(aJournal([memoryOn(1, 'WTT'), memoryOn(5, 'TWW')]));

    const [photoId] = idsOn(pages.find(({ kind }) => kind === 'opening'));

    expect(chapterPhotosOn(pages).filter((photo) => photo.photoId === photoId)).toHaveLength(1);
  });

  describe('with a cover that a parent chose', () => {
    const memories = [memoryOn(1, 'W'), memoryOn(5, 'TWW')];
    const [photoId] = memories[0].data.mediaIds;
    const [, opening, opposite] = pagesWithCover(memories, photoId);

    it('opens on it', () => {
      expect(idsOn(opening)).toEqual([photoId]);
    });

    it('doesn’t repeat it opposite', () => {
      expect(idsOn(opposite)).not.toContain(photoId);
    });
  });

  it('leaves a first its only photo, when that is the cover and another memory comes between', () => {
    const first = aBookMemory({ first: true, photos: photosShaped('W'), occurredAt: onDay(20) });
    const [photoId] = first.data.mediaIds;

    const last = pagesWith(first.id, pagesWithCover([memoryOn(1, 'TW'), first], photoId)).at(-1);

    expect(idsOn(last)).toEqual([photoId]);
  });

  it('leaves a chosen cover with its words too, when those are pages away', () => {
    const memories = Array.from({ length: 9 }, (_, day) => memoryOn(day + 1, 'W'));
    const { id, data } = memories[8];

    const last = pagesWith(id, pagesWithCover(memories, data.mediaIds[0])).at(-1);

    expect(idsOn(last)).toContain(data.mediaIds[0]);
  });
});

it('gives a thin chapter a heading above its first memory', () => {
  const memory = memoryOn(1, 'WT');

  const [page] = pagesWith(memory.id, pagesOf(aJournal([memory])));

  expect(linesOn(page)).toContain('Getting to know you');
});

describe('the birth', () => {
  describe('with no story', () => {
    const memory = wordless(0, photosShaped('T'));
    const [, left, right] = pagesOf(aJournal([memory]));

    it('has the day’s first photo on the left', () => {
      expect(idsOn(left)).toEqual(memory.data.mediaIds);
    });

    it('has the child’s name on the right', () => {
      expect(linesOn(right)).toContain('Zoë');
    });
  });

  it('borrows a photo of that day for a story that has none', () => {
    const memory = wordless(0, photosShaped('TW'));

    const [, left] = pagesOf(aJournal([memory], { birthStory: aBirthStory() }));

    expect(idsOn(left)).toEqual([memory.data.mediaIds[0]]);
  });
});

it('gives a wordless birthday a title', () => {
  const pages = pagesOf(aJournal([wordless(365, photosShaped('W'))]));

  expect(linesOn(pages)).toContain('Your first birthday');
});
