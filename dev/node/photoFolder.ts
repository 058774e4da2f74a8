import { randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { PHOTO_EDGES } from '@plumlet/core/api/media';
import { pickedPhoto, type PickedPhoto } from '@plumlet/core/photos/pickedPhoto';
import sharp from 'sharp';

import type { PhotoSource } from '../../src/services/device/photoSource';
import { exifOf } from '../exifOf';

const PHOTO_NAME = /^[^.].*\.(jpe?g|png|webp|avif|hei[cf])$/i;

async function pick(file: string): Promise<PickedPhoto> {
  const bytes = await readFile(file);
  const { width = 0, height = 0 } = await sharp(bytes)
    .metadata()
    .catch(() => ({ width: 0, height: 0 }));
  const exif = await exifOf(bytes);
  return pickedPhoto({
    uri: file,
    width,
    height,
    exif,
    fileName: path.basename(file),
    fileSize: bytes.length,
  });
}

/** The photos in a folder and those inside it, as a phone's picker would describe them. */
export async function pickFolder(folder: string): Promise<PickedPhoto[]> {
  const names = await readdir(folder, { recursive: true });
  const photos: PickedPhoto[] = [];
  for (const name of names.sort()) {
    if (PHOTO_NAME.test(path.basename(name))) photos.push(await pick(path.join(folder, name)));
  }
  return photos;
}

/** Makes its copies in `folder`, and leaves the originals as they are. */
export function photoCopier(folder: string): Pick<PhotoSource, 'prepare' | 'discard'> {
  async function saveWithin(original: string, edge: number) {
    const uri = path.join(folder, `${randomUUID()}.jpg`);
    const { width, height } = await sharp(original)
      .autoOrient()
      .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
      .jpeg({ quality: 92 })
      .toFile(uri);
    return { uri, width, height };
  }
  return {
    async prepare({ uri }) {
      const full = await saveWithin(uri, PHOTO_EDGES.full).catch(() => null);
      return full && { ...full, thumbUri: (await saveWithin(uri, PHOTO_EDGES.thumb)).uri };
    },
    discard: async () => undefined,
  };
}
