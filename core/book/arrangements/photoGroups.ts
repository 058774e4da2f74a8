import { collageIn, forCollage, type CollagePhoto } from '../collage/collage';
import { PHOTO_GAP } from '../collage/fitTilings';
import type { BookPhoto } from '../contents/entries';
import type { Design } from '../design';
import type { Size } from '../geometry';
import { MIN_SHORT_SIDE } from '../layout/photos';
import { textBlock } from '../layout/textBlocks';
import { STYLES } from '../text/styles';

/** A longer caption would leave a band under every photo of its collage. */
export const MAX_CAPTION_HEIGHT = 62;

/** Photos of one memory that share a page. */
export type PhotoGroup = [CollagePhoto, ...CollagePhoto[]];

export const withOwnCaption = (photo: BookPhoto) =>
  forCollage(photo, (bounds) => textBlock(photo.caption, STYLES.caption, bounds));

/** How many photos fit side by side, at two inches each. */
export const photosInRow = ({ contentSize }: Design) =>
  Math.floor((contentSize + PHOTO_GAP) / (MIN_SHORT_SIDE + PHOTO_GAP));

/** A lone photo's caption is printed with the memory's words instead. */
const groupOfOne = (photo: BookPhoto): PhotoGroup => [forCollage(photo)];

/** As many of the first photos as make a collage in `space`, aiming for groups of like size. */
export function firstGroupOf(
  [first, ...others]: [BookPhoto, ...BookPhoto[]],
  maxCount: number,
  space: Size,
): PhotoGroup {
  const count = others.length + 1;
  const evenShare = Math.ceil(count / Math.ceil(count / maxCount));
  const group: PhotoGroup = [
    withOwnCaption(first),
    ...others.slice(0, evenShare - 1).map(withOwnCaption),
  ];
  for (; group.length > 1; group.pop()) {
    const hasShortCaptions = group.every(
      ({ captionHeight }) => captionHeight <= MAX_CAPTION_HEIGHT,
    );
    if (hasShortCaptions && collageIn(group, space)) return group;
  }
  return groupOfOne(first);
}

export function splitIntoGroups(photos: BookPhoto[], maxCount: number, space: Size): PhotoGroup[] {
  const [first, ...others] = photos;
  if (!first) return [];
  const group = firstGroupOf([first, ...others], maxCount, space);
  return [group, ...splitIntoGroups(photos.slice(group.length), maxCount, space)];
}
