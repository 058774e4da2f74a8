import { withChapter, withCropFocus, withListed, withoutCrop } from './draftEdits';
import { aBookMemory, aJournal, aPhoto, somePhotos } from './test/journals';
import { itemsOf, memoryPagesOf, textOn } from './test/reading';

const pagesWith = (memory, draft) => memoryPagesOf(aJournal([memory], { draft }));

describe('choices made in the preview', () => {
  it('gives one photo of a collage a page to itself', () => {
    const photos = somePhotos(4);
    const draft = withListed({}, 'fullPagePhotoIds', photos[2].id, true);

    const pages = pagesWith(aBookMemory({ photos }), draft);

    expect(pages.find(({ items }) => items.length === 1).items).toMatchObject([
      { photoId: photos[2].id },
    ]);
  });

  it('dates a photo that has a whole page, on the page opposite', () => {
    const photos = somePhotos(4);

    const pages = pagesWith(aBookMemory({ photos }), { fullPagePhotoIds: [photos[2].id] });

    expect(textOn(pages)).toContain('Opposite: 23 March');
  });

  describe('for a photo with its focal point on the left', () => {
    const photo = aPhoto({ width: 4000, height: 3000 });
    const memory = aBookMemory({
      photos: [photo],
      focalPoints: [{ id: photo.id, x: 0.1, y: 0.5 }],
    });
    const movedRight = withCropFocus({ fullPagePhotoIds: [photo.id] }, photo.id, { x: 1, y: 0.5 });
    const cropWith = (draft) => itemsOf('photo', pagesWith(memory, draft))[0].crop;

    it('keeps the crop where the book’s maker moved it', () => {
      expect(cropWith(movedRight)).toEqual({ x: 0.25, y: 0, width: 0.75, height: 1 });
    });

    it('follows the focal point once that choice is taken back', () => {
      expect(cropWith(withoutCrop(movedRight, photo.id)).x).toBe(0);
    });
  });

  it('puts back what was left out', () => {
    expect(withListed({ leftOutIds: ['a', 'b'] }, 'leftOutIds', 'a', false).leftOutIds).toEqual([
      'b',
    ]);
  });

  it('keeps only the latest choice for a chapter', () => {
    const draft = withChapter(withChapter({}, 'birth', false), 'birth', true);

    expect(draft.chapters).toEqual([{ id: 'birth', included: true }]);
  });
});
