import { availableParallelism } from 'node:os';

import { POINTS_PER_INCH, PRINT } from '@plumlet/core/book/printProfile';
import type { Size } from '@plumlet/core/book/geometry';
import type { Crop } from '@plumlet/core/api/bookPages';
import pLimit from 'p-limit';
import sharp from 'sharp';

import type { FileStore } from '../../files/FileStore';
import { cropsFolder, mediaKey } from '../../files/keys';

/** For up to four cores, with two more so that no core waits while an original is read. */
const CROPS_AT_ONCE = Math.min(4, availableParallelism()) + 2;
/** How many crops are loaded or made ahead of the one being drawn. They wait in memory. */
const LOOK_AHEAD = 24;
export const JPEG_QUALITY = 90;

const atLeastOne = (pixels: number) => Math.max(1, Math.round(pixels));

const printPixels = (points: number) =>
  atLeastOne((points * PRINT.pixelsPerInch) / POINTS_PER_INCH);

export function cropKey({ photoId, box, focus }: Crop) {
  const parts = [photoId, printPixels(box.width), printPixels(box.height), focus.x, focus.y];
  return `${cropsFolder(photoId)}/${parts.join('_')}.jpg`;
}

/** Works from the file's own size, so a photo whose record is wrong about it isn't distorted. */
function cropGeometry({ box, focus }: Crop, original: Size) {
  const pixelsPerPoint = Math.min(original.width / box.width, original.height / box.height);
  const scale = Math.min(1, PRINT.pixelsPerInch / POINTS_PER_INCH / pixelsPerPoint);
  const scaled = {
    width: atLeastOne(original.width * scale),
    height: atLeastOne(original.height * scale),
  };
  const width = Math.min(scaled.width, atLeastOne(box.width * pixelsPerPoint * scale));
  const height = Math.min(scaled.height, atLeastOne(box.height * pixelsPerPoint * scale));
  const left = Math.round((scaled.width - width) * focus.x);
  const top = Math.round((scaled.height - height) * focus.y);
  return { scaled, region: { left, top, width, height } };
}

// sharp converts to sRGB and drops all metadata unless told otherwise. Scaling before cutting lets
// it decode a JPEG at a fraction of its size.
async function makeCrop(files: FileStore, photo: Crop): Promise<Buffer> {
  const original = await files.readBytes(mediaKey(photo.photoId, 'full'));
  if (!original) throw new Error('Its file is missing');
  const image = sharp(original).autoOrient();
  const { scaled, region } = cropGeometry(photo, (await image.metadata()).autoOrient);
  return image
    .resize({ ...scaled, fit: 'fill' })
    .extract(region)
    .flatten({ background: '#FFFFFF' })
    .jpeg({ quality: JPEG_QUALITY, optimiseCoding: false })
    .toBuffer();
}

const limitCropping = pLimit(CROPS_AT_ONCE);

async function cachedCrop(files: FileStore, photo: Crop, signal?: AbortSignal): Promise<Buffer> {
  const cached = await files.readBytes(cropKey(photo));
  if (cached) return cached;
  const crop = await limitCropping(() => {
    signal?.throwIfAborted();
    return makeCrop(files, photo);
  }).catch((cause: Error) => {
    throw new Error(`Photo ${photo.photoId} couldn’t be cropped: ${cause.message}`, { cause });
  });
  await files.put(cropKey(photo), crop);
  return crop;
}

/** Stores the crops that are missing. One that can't be made is left for a build to report. */
export async function storeCrops(files: FileStore, crops: Crop[], signal: AbortSignal) {
  await Promise.allSettled(
    crops.map(async (crop) => (await files.stat(cropKey(crop))) ?? cachedCrop(files, crop, signal)),
  );
}

/** Gets crops ready a little before they are drawn. `photos` is in the order of drawing. */
export function startCropping(files: FileStore, photos: Crop[]) {
  const notStarted = [...photos];
  const started = new Map<Crop, Promise<Buffer>>();

  function startMore() {
    for (const photo of notStarted.splice(0, LOOK_AHEAD - started.size)) {
      const crop = cachedCrop(files, photo);
      // A failure is reported when its page asks for the crop.
      crop.catch(() => {});
      started.set(photo, crop);
    }
  }

  function cropOf(photo: Crop): Promise<Buffer> {
    const crop = started.get(photo) ?? cachedCrop(files, photo);
    started.delete(photo);
    startMore();
    return crop;
  }

  startMore();
  return {
    cropOf,
    /** Resolves once nothing more is being written. */
    stop: () => Promise.allSettled(started.values()),
  };
}
