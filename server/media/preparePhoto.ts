import { MAX_UPLOAD_MEGAPIXELS, PHOTO_EDGES, type MediaSize } from '@plumlet/core/api/media';
import pLimit from 'p-limit';
import sharp from 'sharp';

import { Refusal } from '../http/refusals';
import type { PreparedFile } from './PreparedFile';

const JPEG_QUALITY = { full: 92, thumb: 78 };

// sharp shares Node's four worker threads with file reads and password hashing.
const twoAtATime = pLimit(2);

function refuseAsUnreadable(): never {
  throw new Refusal(415, 'unreadable', 'This file isn’t a photo that we can read.');
}

/** Decodes an upload, and returns each size: upright, in sRGB, with no metadata. */
export async function preparePhoto(upload: string): Promise<PreparedFile> {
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

  return { full: await encode(upload, 'full'), thumb: await encode(upload, 'thumb') };
}

function encode(upload: string, size: MediaSize): Promise<Buffer> {
  const edge = PHOTO_EDGES[size];
  const jpeg = sharp(upload, { failOn: 'error' })
    .autoOrient()
    .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY[size] });
  return twoAtATime(() => jpeg.toBuffer()).catch(refuseAsUnreadable);
}
