import { existsSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';

import { POINTS_PER_INCH, PRINT } from '@plumlet/core/book/printProfile';
import type { PhotoItem, Size } from '@plumlet/core/book/types';
import pLimit from 'p-limit';
import sharp from 'sharp';

import type { PhotoFiles } from './types';
import { writeWhole } from './writeWhole';

/** Node's thread pool has four threads. */
const MOST_AT_ONCE = 4;
const JPEG_QUALITY = 90;

const atLeastOne = (pixels: number) => Math.max(1, Math.round(pixels));

const printPixels = (points: number) =>
  atLeastOne((points * PRINT.pixelsPerInch) / POINTS_PER_INCH);

export const cropName = ({ photoId, box, focus }: PhotoItem) =>
  `${[photoId, printPixels(box.width), printPixels(box.height), focus.x, focus.y].join('_')}.jpg`;

/** Works from the file's own size, so a photo whose record is wrong about it isn't distorted. */
function cutFor({ box, focus }: PhotoItem, original: Size) {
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
async function writeCrop(photo: PhotoItem, original: string, file: string) {
  const image = sharp(original).autoOrient();
  const { scaled, region } = cutFor(photo, (await image.metadata()).autoOrient);
  await writeWhole(file, (partial) =>
    image
      .resize({ ...scaled, fit: 'fill' })
      .extract(region)
      .flatten({ background: '#FFFFFF' })
      .jpeg({ quality: JPEG_QUALITY, optimiseCoding: false })
      .toFile(partial),
  );
}

/** Starts on every crop that isn't cached, several at a time and in the order given. */
export function startCropping(photos: PhotoItem[], { photoPath, cropFolder }: PhotoFiles) {
  const limit = pLimit(Math.min(MOST_AT_ONCE, availableParallelism()));
  const writes = new Map<string, Promise<void>>();
  let stopped = false;

  async function cropOf(photo: PhotoItem): Promise<string> {
    const file = path.join(cropFolder(photo.photoId), cropName(photo));
    const write = async () => {
      if (!stopped) await writeCrop(photo, photoPath(photo.photoId), file);
    };
    if (!writes.has(file) && !existsSync(file)) writes.set(file, limit(write));
    await writes.get(file)?.catch((cause: Error) => {
      throw new Error(`Photo ${photo.photoId} couldn’t be cropped: ${cause.message}`, { cause });
    });
    return file;
  }

  // A failure is reported when its page asks for the crop.
  const all = Promise.allSettled(photos.map(cropOf));
  return {
    cropOf,
    /** Resolves once nothing more is being written. */
    async stop() {
      stopped = true;
      await all;
    },
  };
}
