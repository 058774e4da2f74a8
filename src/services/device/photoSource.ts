import { PHOTO_EDGES } from '@plumlet/core/api/media';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

export interface PickedPhoto {
  uri: string;
}

/** Upright JPEGs with no metadata, still in the system's cache. */
export interface PreparedPhoto {
  uri: string;
  thumbUri: string;
  width: number;
  height: number;
}

export interface PhotoSource {
  /** Empty when the parent cancels. */
  pickFromLibrary: (limit: number) => Promise<PickedPhoto[]>;
  prepare: (photo: PickedPhoto) => Promise<PreparedPhoto>;
}

export const photoSource: PhotoSource = {
  async pickFromLibrary(limit) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: limit,
    });
    return assets ?? [];
  },

  async prepare(photo) {
    const loading = ImageManipulator.manipulate(photo.uri);
    const upright = await loading.renderAsync();
    try {
      const { uri, width, height } = await saveWithin(upright, PHOTO_EDGES.full, 0.92);
      const thumb = await saveWithin(upright, PHOTO_EDGES.thumb, 0.78);
      return { uri, thumbUri: thumb.uri, width, height };
    } finally {
      upright.release();
      loading.release();
    }
  },
};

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
