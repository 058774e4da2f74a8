import { PHOTO_EDGES } from '@plumlet/core/api/media';
import { photosOn } from '@plumlet/core/book/checkVolume';
import { pagesHtml } from '@plumlet/core/book/draw/html';
import { wholePhotoBox } from '@plumlet/core/book/draw/svg';
import { sum } from '@plumlet/core/book/layout/blocks';
import { POINTS_PER_INCH } from '@plumlet/core/book/printProfile';
import { FONT_NAMES } from '@plumlet/core/book/text/styles';
import type { Page, PhotoItem } from '@plumlet/core/book/types';

import type { Printer } from '../device/printer';
import type { MediaLibrary } from '../media/MediaLibrary';
import type { Account } from '../session/account';
import { sharpestUri } from '../share/photoFiles';

/** 7.5 MB of JPEG in base64. Android's web view refuses a document of over 15 million characters. */
export const MAX_PHOTO_CHARACTERS = 10_000_000;
const USUAL_CHARACTERS_PER_PIXEL = 0.25;
/** Enough for a printer at home. */
const MAX_PIXELS_PER_POINT = 200 / POINTS_PER_INCH;
const MIN_WIDTH = 32;

function areaOf(photo: PhotoItem): number {
  const { width, height } = wholePhotoBox(photo);
  return width * height;
}

/** The photo as an address of at most `room` characters, and as sharp as that allows. */
async function inlineWithin(media: MediaLibrary, printer: Printer, photo: PhotoItem, room: number) {
  const box = wholePhotoBox(photo);
  const affordable = Math.sqrt(room / USUAL_CHARACTERS_PER_PIXEL / areaOf(photo));
  const pixelsPerPoint = Math.min(
    affordable,
    MAX_PIXELS_PER_POINT,
    photo.pixelsPerInch / POINTS_PER_INCH,
  );
  const needsFull = Math.max(box.width, box.height) * pixelsPerPoint > PHOTO_EDGES.thumb;
  const { photoId } = photo;
  const uri = await (needsFull ? sharpestUri(media, photoId) : media.uriOf(photoId, 'thumb'));

  let width = box.width * pixelsPerPoint;
  for (;;) {
    const address = await printer.inlinePhoto(uri, Math.max(MIN_WIDTH, Math.round(width)));
    if (address.length <= room || width <= MIN_WIDTH) return address;
    width *= 0.93 * Math.sqrt(room / address.length);
  }
}

export interface Observer {
  /** From 0 to 1. */
  onProgress?: (progress: number) => void;
  signal?: AbortSignal;
}

export class Cancelled extends Error {}

/** Pages as one document with its photos and fonts inside. Works offline. */
export async function printableHtml(
  { media }: Account,
  printer: Printer,
  pages: Page[],
  { onProgress, signal }: Observer = {},
  photoCharacters = MAX_PHOTO_CHARACTERS,
) {
  const photos = pages.flatMap(photosOn);
  const addresses = new Map<PhotoItem, string | null>();
  let charactersLeft = photoCharacters;
  let areaLeft = sum(photos.map(areaOf));
  // One at a time, since a decoded photo takes tens of megabytes.
  for (const photo of photos) {
    if (signal?.aborted) throw new Cancelled();
    const room = (charactersLeft * areaOf(photo)) / areaLeft;
    const isOnPhone = await media.uriOf(photo.photoId, 'thumb').then(Boolean, () => false);
    const address = isOnPhone ? await inlineWithin(media, printer, photo, room) : null;
    addresses.set(photo, address);
    charactersLeft -= address?.length ?? 0;
    areaLeft -= areaOf(photo);
    onProgress?.(addresses.size / photos.length);
  }

  const fonts = new Map<string, string>();
  for (const name of Object.values(FONT_NAMES)) fonts.set(name, await printer.inlineFont(name));

  return pagesHtml(pages, {
    photoUri: (photo) => addresses.get(photo),
    fontUri: (name) => fonts.get(name) ?? '',
  });
}
