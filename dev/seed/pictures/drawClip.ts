import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { aClipFile } from '@plumlet/core/test/clips';
import sharp from 'sharp';

import type { PreparedPhoto } from '../../../src/services/device/jpegs';
import { drawPicture } from './drawPicture';
import { MOVING_SCENES } from './scenes';

// Its frames are uncompressed, so it is small and brief.
const CLIP = { seconds: 3, framesPerSecond: 10, width: 448, height: 336 };

export type ClipName = keyof typeof MOVING_SCENES;

/** Draws a scene into `folder`, as the photo picker would leave a clip and its still. */
export async function drawClip(scene: ClipName, folder: string): Promise<PreparedPhoto> {
  function pictureAt(seconds: number) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${CLIP.width}" height="${CLIP.height}"
      viewBox="0 0 400 300">${MOVING_SCENES[scene](seconds / CLIP.seconds)}</svg>`;
    return sharp(Buffer.from(svg)).removeAlpha().raw().toBuffer();
  }

  const uri = path.join(folder, `${randomUUID()}.mp4`);
  await writeFile(uri, await aClipFile({ ...CLIP, pictureAt }));
  const still = await drawPicture([scene], folder);
  return { ...still, clip: { uri, durationMs: CLIP.seconds * 1000 } };
}
