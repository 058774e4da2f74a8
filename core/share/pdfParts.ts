import { photosOn } from '../book/checkVolume';
import type { Page } from '../book/types';

/** With many more, a file that a messenger takes would blur them. */
const PHOTOS_IN_A_PART = 100;

/** Divides a chapter's pages into files, with about as many photos in each. */
export function pdfParts(pages: Page[]): Page[][] {
  const photoCount = pages.flatMap(photosOn).length;
  const partCount = Math.ceil(photoCount / PHOTOS_IN_A_PART);
  if (partCount <= 1) return [pages];

  const parts: Page[][] = Array.from({ length: partCount }, () => []);
  let photosBefore = 0;
  for (const page of pages) {
    const index = Math.floor((partCount * photosBefore) / photoCount);
    parts[Math.min(index, partCount - 1)]?.push(page);
    photosBefore += photosOn(page).length;
  }
  return parts;
}
