import { aBirthStory } from '../../test/builders';
import { photosShaped, wordless } from '../test/families';
import { aBookMemory, aJournal, onDay } from '../test/journals';
import { chapterPhotosOn, itemsOf, linesOn, pagesOf, pagesWith } from '../test/reading';

const dayOf = (day, shapes) =>
  aBookMemory({ photos: photosShaped(shapes), occurredAt: onDay(day) });
const idsOn = (page) => itemsOf('photo', page).map(({ photoId }) => photoId);

function pagesWithCover(memories, coverPhotoId) {
  return pagesOf(aJournal(memories, { chapterDetails: { 'month-1': { coverPhotoId } } }));
}

describe('a full chapter', () => {
  it('opens on one of its photos, which it doesn’t print again', () => {
    const pages = pagesOf(aJournal([dayOf(1, 'WTT'), dayOf(5, 'TWW')]));

    const [photoId] = idsOn(pages.find(({ kind }) => kind === 'opening'));

    expect(chapterPhotosOn(pages).filter((photo) => photo.photoId === photoId)).toHaveLength(1);
  });

  it('opens on the cover that a parent chose, and not with it opposite too', () => {
    const memories = [dayOf(1, 'W'), dayOf(5, 'TWW')];
    const [photoId] = memories[0].data.mediaIds;

    const [, opening, opposite] = pagesWithCover(memories, photoId);

    expect([idsOn(opening), idsOn(opposite).includes(photoId)]).toEqual([[photoId], false]);
  });

  it('leaves a chosen cover with its words too, when those are pages away', () => {
    const memories = Array.from({ length: 9 }, (_, day) => dayOf(day + 1, 'W'));
    const { id, data } = memories[8];

    const last = pagesWith(id, pagesWithCover(memories, data.mediaIds[0])).at(-1);

    expect(idsOn(last)).toContain(data.mediaIds[0]);
  });
});

it('gives a thin chapter a heading above its first memory', () => {
  const memory = dayOf(1, 'WT');

  const [page] = pagesWith(memory.id, pagesOf(aJournal([memory])));

  expect(linesOn(page)).toContain('Getting to know you');
});

describe('the birth', () => {
  it('gets its spread from the day’s photos when there is no story', () => {
    const [, left, right] = pagesOf(aJournal([wordless(0, photosShaped('T'))]));

    expect([left.items[0].kind, linesOn(right)[2]]).toEqual(['photo', 'Zoë']);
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
