import { photosOn } from '@plumlet/core/book/checkVolume';
import { pagesHtml } from '@plumlet/core/book/draw/html';
import { wholePhotoBox } from '@plumlet/core/book/draw/svg';
import { POINTS_PER_INCH } from '@plumlet/core/book/printProfile';
import { FONT_NAMES } from '@plumlet/core/book/text/styles';
import type { Page, PhotoItem } from '@plumlet/core/book/types';

import type { Printer } from '../device/printer';
import type { Account } from '../session/account';

/** Enough for a printer at home, and small enough to hold in a string. */
const PIXELS_PER_INCH = 200;

/** Preview pages as one document with its photos and fonts inside. Works offline. */
export async function previewHtml({ media }: Account, printer: Printer, pages: Page[]) {
  const photos = new Map<PhotoItem, string>();
  // One at a time, since a decoded photo takes tens of megabytes.
  for (const photo of pages.flatMap(photosOn)) {
    const uri = await media
      .uriOf(photo.photoId, 'photo')
      .catch(() => media.uriOf(photo.photoId, 'thumb'))
      .catch(() => null);
    const width = Math.round((wholePhotoBox(photo).width * PIXELS_PER_INCH) / POINTS_PER_INCH);
    if (uri) photos.set(photo, await printer.inlinePhoto(uri, width));
  }

  const fonts = new Map<string, string>();
  for (const name of Object.values(FONT_NAMES)) fonts.set(name, await printer.inlineFont(name));

  return pagesHtml(pages, {
    photoUri: (photo) => photos.get(photo),
    fontUri: (name) => fonts.get(name) ?? '',
  });
}
