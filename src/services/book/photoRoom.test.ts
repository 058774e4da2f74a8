import { photosOn } from '@plumlet/core/book/checkVolume';
import { aUsualJournal, wordless } from '@plumlet/core/book/test/families';
import { aJournal, aPhoto } from '@plumlet/core/book/test/journals';
import { LayoutCache } from '@plumlet/core/book/LayoutCache';
import { layoutBook } from '@plumlet/core/book/layoutBook';
import { memoryPagesOf, volumeOf } from '@plumlet/core/book/test/reading';

import { concernSteps } from './concerns';
import { inSlices } from './inSlices';
import { fillsItsPage } from './photoRoom';

it('offers the whole page only to a photo that would then be printed differently', () => {
  const journal = aUsualJournal();
  const cache = new LayoutCache();
  const placedWith = (fullPagePhotoIds) =>
    layoutBook({ ...journal, draft: { fullPagePhotoIds } }, cache)
      .volumes[0].pages.filter(({ kind }) => kind === 'memories')
      .flatMap((page) => photosOn(page).map((photo) => ({ photo, page })));
  const sizeOf = ({ photo: { box } }) => [box.width, box.height].map(Math.round).join();
  const alone = placedWith([]).filter(({ page }) => photosOn(page).length === 1);

  const unchanged = alone
    .filter(({ photo, page }) => !fillsItsPage(photo, page))
    .filter((before) => {
      const { photoId } = before.photo;
      const after = placedWith([photoId]).find(({ photo }) => photo.photoId === photoId);
      return sizeOf(after) === sizeOf(before);
    });

  expect(unchanged.map(({ page }) => page.number)).toEqual([]);
});

it.each([
  [4032, 3024],
  [1080, 1920],
  [4608, 1976],
])('takes a photo of %i by %i that was given a page to fill it', (width, height) => {
  const photo = aPhoto({ width, height });
  const draft = { fullPagePhotoIds: [photo.id] };

  const page = memoryPagesOf(aJournal([wordless(1, [photo])], { draft })).at(-1);

  expect(fillsItsPage(photosOn(page)[0], page)).toBe(true);
});

describe('the advice on a soft photo', () => {
  const photo = aPhoto({ width: 120, height: 80 });

  async function adviceWith(draft) {
    const volume = volumeOf(aJournal([wordless(1, [photo, aPhoto()])], { draft }));
    const steps = concernSteps(volume, draft, new Set());
    const [soft] = await inSlices(steps, new AbortController().signal);
    return soft.findings.at(-1).advice;
  }

  it('is to make it smaller if it has a whole page', async () => {
    expect(await adviceWith({ fullPagePhotoIds: [photo.id] })).toMatch(/smaller/);
  });

  it('says nothing of its size if it is at its smallest', async () => {
    expect(await adviceWith({})).not.toMatch(/smaller/);
  });
});
