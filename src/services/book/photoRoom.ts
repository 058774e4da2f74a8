import { photosOn } from '@plumlet/core/book/checkVolume';
import { wholePhotoBox } from '@plumlet/core/book/draw/svg';
import { fractionKept, MIN_KEPT } from '@plumlet/core/book/layout/photos';
import type { Page, PhotoItem } from '@plumlet/core/book/types';

// Which changes to a photo would make a difference.

/** A crop that keeps more of its photo than this has no room to move. */
const NEARLY_WHOLE = 0.99;
/** The share of a page that lies within its margins. */
const WITHIN_MARGINS = 0.7;

export const canMoveCrop = ({ crop }: PhotoItem) =>
  Math.min(crop.width, crop.height) <= NEARLY_WHOLE;

/** It is alone and runs off the paper, or is as large as its shape lets it be. */
export function fillsItsPage(photo: PhotoItem, page: Page): boolean {
  if (photosOn(page).length > 1 || page.memoryIds.length > 1) return false;
  const { x, y, width, height } = photo.box;
  const runsOff = x < 0 || y < 0 || x + width > page.width;
  const couldRunOff = fractionKept(wholePhotoBox(photo), page) >= MIN_KEPT.offTheEdge;
  return runsOff || (!couldRunOff && Math.max(width, height) >= WITHIN_MARGINS * page.width);
}
