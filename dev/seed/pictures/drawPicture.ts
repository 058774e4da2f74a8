import { randomUUID } from 'node:crypto';
import path from 'node:path';

import { PHOTO_EDGES } from '@plumlet/core/api/media';
import sharp from 'sharp';

import type { PreparedPhoto } from '../../../src/services/device/jpegs';
import { SCENES, type SceneName } from './scenes';

const SIZES = {
  wide: { width: 2400, height: 1800 },
  tall: { width: 1650, height: 2200 },
  square: { width: 1900, height: 1900 },
  panorama: { width: 3000, height: 1200 },
};

export type Picture = [scene: SceneName, shape?: keyof typeof SIZES, caption?: string];

/** Draws a scene into `folder`, as the photo picker would leave a photo. */
export async function drawPicture(
  [scene, shape = 'wide']: Picture,
  folder: string,
): Promise<PreparedPhoto> {
  const { width, height } = SIZES[shape];

  async function draw(scale: number) {
    const file = path.join(folder, `${randomUUID()}.jpg`);
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width * scale}" height="${height * scale}"
      viewBox="0 0 400 300" preserveAspectRatio="xMidYMid slice">${SCENES[scene]}</svg>`;
    await sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toFile(file);
    return file;
  }

  const thumbScale = PHOTO_EDGES.thumb / Math.max(width, height);
  return { uri: await draw(1), thumbUri: await draw(thumbScale), width, height };
}
