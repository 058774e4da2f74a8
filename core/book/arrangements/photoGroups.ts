import { collageMaker, type CollagePhoto, type CollagesIn } from '../collage/collage';
import type { BookPhoto } from '../entries';
import { CONTENT } from '../layout/blocks';
import { maxFrameWidth } from '../layout/photos';
import { textBlock } from '../layout/textBlocks';
import { STYLES } from '../text/styles';

/** A photo narrower than this would hold a whole collage down to its own scale. */
const THUMBNAIL_WIDTH = 130;

/** Photos of one memory that share a page. */
export interface PhotoGroup {
  photos: BookPhoto[];
  collagesIn: CollagesIn;
}

const withCaptionBlock = (photo: BookPhoto): CollagePhoto =>
  photo.caption
    ? { ...photo, captionBlock: (bounds) => textBlock(photo.caption, STYLES.caption, bounds) }
    : photo;

export const groupOf = (photos: BookPhoto[]): PhotoGroup => ({
  photos,
  // A lone photo's caption is printed with the memory's text instead.
  collagesIn: collageMaker(photos.length > 1 ? photos.map(withCaptionBlock) : photos),
});

export const NO_PHOTOS = groupOf([]);

/** Splits photos until each group makes a collage, the first of them within `firstHeight`. */
export function splitIntoGroups(photos: BookPhoto[], firstHeight = CONTENT.size): PhotoGroup[] {
  if (photos.length <= 1) return photos.length === 0 ? [] : [groupOf(photos)];
  const thumbnails = photos.filter((photo) => maxFrameWidth(photo) < THUMBNAIL_WIDTH);
  const others = photos.filter((photo) => !thumbnails.includes(photo));
  if (thumbnails.length > 0 && others.length > 0) {
    return [...splitIntoGroups(others, firstHeight), ...splitIntoGroups(thumbnails)];
  }
  const all = groupOf(photos);
  if (all.collagesIn({ width: CONTENT.size, height: firstHeight }).length > 0) return [all];
  const half = Math.floor(photos.length / 2);
  return [
    ...splitIntoGroups(photos.slice(0, half), firstHeight),
    ...splitIntoGroups(photos.slice(half)),
  ];
}
