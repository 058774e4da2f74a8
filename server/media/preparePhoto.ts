import { MAX_UPLOAD_MEGAPIXELS, PHOTO_EDGES, type MediaSize } from '@plumlet/core/api/media';
import pLimit from 'p-limit';
import sharp, { type Metadata } from 'sharp';

import { Refusal } from '../http/refusals';
import type { PreparedFile } from './PreparedFile';

const JPEG_QUALITY = { full: 92, thumb: 78 };

// sharp shares Node's four worker threads with file reads and password hashing.
const twoAtATime = pLimit(2);

/** A JPEG can be no longer, and scaling a longer PNG takes several times its size. */
const MAX_SIDE_PIXELS = 65_535;
/** Enough for a progressive JPEG from a 50 MP camera. */
const MAX_DECODED_BYTES = 320_000_000;
/** About how many rows libvips holds of a photo that it can read from top to bottom. */
const STREAMED_ROWS = 1_500;

// Each upload is read once, so libvips's cache would only hold on to its pixels.
sharp.cache(false);

function refuseAsUnreadable(): never {
  throw new Refusal(415, 'unreadable', 'This file isn’t a photo that we can read.');
}

const tooLarge = (message: string) => new Refusal(413, 'too_large', message);

/** Decodes an upload, and returns each size: upright, in sRGB, with no metadata. */
export async function preparePhoto(upload: string): Promise<PreparedFile> {
  checkHeader(
    await sharp(upload, { limitInputPixels: false }).metadata().catch(refuseAsUnreadable),
  );
  const full = await encode(upload, 'full');
  return { full, thumb: await encode(full, 'thumb') };
}

function checkHeader(header: Metadata) {
  const { format, compression, width, height } = header;
  if (format !== 'jpeg' && format !== 'png') {
    const name = compression === 'hevc' ? 'HEIC' : format.toUpperCase();
    throw new Refusal(415, 'unsupported_format', `This photo is ${name}. Send it as a JPEG.`);
  }
  if (width * height > MAX_UPLOAD_MEGAPIXELS * 1e6) {
    throw tooLarge(`A photo can have up to ${MAX_UPLOAD_MEGAPIXELS} megapixels.`);
  }
  if (Math.max(width, height) > MAX_SIDE_PIXELS || decodedBytes(header) > MAX_DECODED_BYTES) {
    throw tooLarge('This photo is too large for us to open. Please add a smaller copy.');
  }
}

/** A progressive JPEG or an interlaced PNG is held whole, and the JPEG at two bytes a sample. */
function decodedBytes({ format, width, height, channels, depth, isProgressive }: Metadata): number {
  const rows = isProgressive ? height : Math.min(height, STREAMED_ROWS);
  const hasWideSamples = depth === 'ushort' || (format === 'jpeg' && isProgressive);
  return rows * width * channels * (hasWideSamples ? 2 : 1);
}

function encode(photo: string | Buffer, size: MediaSize): Promise<Buffer> {
  const edge = PHOTO_EDGES[size];
  const jpeg = sharp(photo, { failOn: 'error' })
    .autoOrient()
    .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY[size] });
  return twoAtATime(() => jpeg.toBuffer()).catch(refuseAsUnreadable);
}
