import { PHOTO_EDGES } from '@plumlet/core/api/media';
import { now } from '@plumlet/core/calendar/days';
import { pickedPhoto, type PickedPhoto } from '@plumlet/core/photos/pickedPhoto';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

import { onSystemScreen } from './systemScreens';

/** Upright JPEGs with no metadata, still in the system's cache. */
export interface PreparedPhoto {
  uri: string;
  thumbUri: string;
  width: number;
  height: number;
}

export interface PhotoSource {
  /** Empty when the parent cancels. The system's picker needs no permission. */
  pickFromLibrary: (limit?: number) => Promise<PickedPhoto[]>;
  takePhoto: () => Promise<PickedPhoto[] | 'denied'>;
  /** What was picked while Android had killed the app to make room for the picker. */
  recoverPicked: () => Promise<PickedPhoto[]>;
  /** Null for a file that can't be decoded. */
  prepare: (photo: PickedPhoto) => Promise<PreparedPhoto | null>;
  /** The picker's copy lies in the cache, which the system may empty. */
  hasCopy: (photo: PickedPhoto) => Promise<boolean>;
  /** Deletes the picker's copy. The original stays in the library. */
  discard: (photo: PickedPhoto) => Promise<void>;
}

const UNLIMITED = 0;

export const photoSource: PhotoSource = {
  async pickFromLibrary(limit = UNLIMITED) {
    const { assets } = await onSystemScreen(
      launchImageLibraryAsync({
        mediaTypes: 'images',
        exif: true,
        allowsMultipleSelection: true,
        orderedSelection: true,
        selectionLimit: limit,
        // iOS then copies each file, and decodes none.
        preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
      }),
    );
    return (assets ?? []).map(pickedPhoto);
  },

  async takePhoto() {
    const { granted } = await onSystemScreen(requestCameraPermissionsAsync());
    if (!granted) return 'denied';
    const { assets } = await onSystemScreen(
      launchCameraAsync({ mediaTypes: 'images', exif: true }),
    );
    return (assets ?? []).map((asset) => ({
      ...pickedPhoto(asset),
      dates: [{ takenAt: now(), source: 'photo' }],
    }));
  },

  async recoverPicked() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? (result.assets ?? []).map(pickedPhoto) : [];
  },

  async prepare(photo) {
    const loading = ImageManipulator.manipulate(photo.uri);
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
  },

  hasCopy: async ({ uri }) => new File(uri).exists,

  async discard({ uri }) {
    const copy = new File(uri);
    if (copy.exists) copy.delete();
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
