import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { MAX_UPLOAD_MEGAPIXELS, MEDIA_SIZES, PHOTO_EDGES } from '@plumlet/core/api/media';
import pLimit from 'p-limit';
import sharp from 'sharp';

import { Refusal } from '../http/refusals';

const JPEG_QUALITY = { full: 92, thumb: 78 };

// sharp shares Node's four worker threads with file reads and password hashing.
const twoAtATime = pLimit(2);

function refuseAsUnreadable(): never {
  throw new Refusal(415, 'unreadable', 'This file isn’t a photo that we can read.');
}

/** Decodes an upload, and writes each size into `folder`: upright, in sRGB, with no metadata. */
export async function preparePhoto(upload: string, folder: string) {
  const { format, compression, width, height } = await sharp(upload, { limitInputPixels: false })
    .metadata()
    .catch(refuseAsUnreadable);
  if (format !== 'jpeg' && format !== 'png') {
    const name = compression === 'hevc' ? 'HEIC' : format.toUpperCase();
    throw new Refusal(415, 'unsupported_format', `This photo is ${name}. Send it as a JPEG.`);
  }
  if (width * height > MAX_UPLOAD_MEGAPIXELS * 1e6) {
    throw new Refusal(
      413,
      'too_large',
      `A photo can have up to ${MAX_UPLOAD_MEGAPIXELS} megapixels.`,
    );
  }

  for (const size of MEDIA_SIZES) {
    const edge = PHOTO_EDGES[size];
    const jpeg = sharp(upload, { failOn: 'error' })
      .autoOrient()
      .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: JPEG_QUALITY[size] });
    const bytes = await twoAtATime(() => jpeg.toBuffer()).catch(refuseAsUnreadable);
    await writeFile(path.join(folder, size), bytes);
  }
}
