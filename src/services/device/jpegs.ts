import { PHOTO_EDGES } from '@plumlet/core/api/media';
import type { PickedPhoto } from '@plumlet/core/photos/pickedPhoto';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

/** Upright JPEGs with no metadata, still in the system's cache. */
export interface PreparedPhoto {
  uri: string;
  thumbUri: string;
  width: number;
  height: number;
  /** The clip whose still this is, with no tags either. */
  clip?: { uri: string; durationMs: number };
}

type Picture = Parameters<typeof ImageManipulator.manipulate>[0];

/** Null for a file that can't be decoded. */
export async function preparePhoto({ uri, width, height }: PickedPhoto) {
  const edge = PHOTO_EDGES.full;
  if (Math.max(width, height) <= edge) return saveJpegs(uri);

  // The manipulator would decode every pixel, which is 800 MB for 200 megapixels.
  const smaller = await Image.loadAsync({ uri }, { maxWidth: edge, maxHeight: edge }).catch(
    () => null,
  );
  try {
    return smaller && (await saveJpegs(smaller));
  } finally {
    smaller?.release();
    // Loading has put a copy there, location and all.
    await Image.clearDiskCache();
  }
}

/** Null for a picture that can't be decoded. */
export async function saveJpegs(picture: Picture): Promise<PreparedPhoto | null> {
  const loading = ImageManipulator.manipulate(picture);
  const upright = await loading.renderAsync().catch(() => null);
  try {
    if (!upright) return null;
    const { uri, width, height } = await saveWithin(upright, PHOTO_EDGES.full, 0.92);
    const thumb = await saveWithin(upright, PHOTO_EDGES.thumb, 0.78);
    return { uri, thumbUri: thumb.uri, width, height };
  } finally {
    upright?.release();
    loading.release();
  }
}

async function saveWithin(image: ImageRef, edge: number, compress: number) {
  const context = ImageManipulator.manipulate(image);
  if (Math.max(image.width, image.height) > edge) {
    context.resize(image.width > image.height ? { width: edge } : { height: edge });
  }
  const resized = await context.renderAsync();
  try {
    return await resized.saveAsync({ format: SaveFormat.JPEG, compress });
  } finally {
    // A decoded photo is tens of megabytes that the garbage collector doesn't see.
    resized.release();
    context.release();
  }
}
