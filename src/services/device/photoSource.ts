import { now } from '@plumlet/core/calendar/days';
import { MAX_CLIP_SECONDS } from '@plumlet/core/clips/limits';
import { pickedClip, pickedPhoto, type PickedPhoto } from '@plumlet/core/photos/pickedPhoto';
import { File } from 'expo-file-system';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerAsset,
  type ImagePickerOptions,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import { Problem } from '../problemText';
import { captureDateOf, prepareClip, stillOf } from './clipFiles';
import type { ClipSource } from './ClipView';
import { preparePhoto, type PreparedPhoto } from './jpegs';
import { isStorageError } from './storageErrors';
import { onSystemScreen } from './systemScreens';

/** The phone's photos and clips. */
export interface PhotoSource {
  /** Empty when the parent cancels. The system's picker needs no permission. */
  pickFromLibrary: (limit?: number) => Promise<PickedPhoto[]>;
  takePhoto: () => Promise<PickedPhoto[] | 'denied'>;
  recordClip: () => Promise<PickedPhoto[] | 'denied'>;
  /** What was picked while Android had killed the app to make room for the picker. */
  recoverPicked: () => Promise<PickedPhoto[]>;
  /** Null for a file that can't be decoded. */
  prepare: (photo: PickedPhoto) => Promise<PreparedPhoto | null>;
  /** Null for a clip that can't be read. */
  stillOf: (clip: ClipSource, atMs: number) => Promise<PreparedPhoto | null>;
  /** The picker's copy lies in the cache, which the system may empty. */
  hasCopy: (photo: PickedPhoto) => Promise<boolean>;
  /** Deletes the picker's copy. The original stays in the library. */
  discard: (photo: Pick<PickedPhoto, 'uri' | 'clip'>) => Promise<void>;
}

// One file that can't be had fails its whole trip. At 0, Android keeps to its own limit, commonly 100.
const MOST_IN_A_TRIP = Platform.OS === 'ios' ? 100 : 0;

/** A recovered result doesn't say where it is from, but the picker names the camera's file by a UUID. */
const CAMERA_NAME = /^[0-9a-f-]{36}\.\w+$/;

const NOT_HANDED_OVER =
  'Your phone couldn’t hand over one of those, so it gave us none of them. It may be stored only ' +
  'in the cloud. Check your connection, or open it in your gallery first, then choose again.';

export const photoSource: PhotoSource = {
  async pickFromLibrary(limit = MOST_IN_A_TRIP) {
    const { assets } = await onSystemScreen(
      launchImageLibraryAsync({
        mediaTypes: ['images', 'videos'],
        exif: true,
        allowsMultipleSelection: true,
        orderedSelection: true,
        selectionLimit: limit,
        // iOS then copies each file, and decodes none.
        preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
        // Where the app may read the library, a clip in iCloud would otherwise fail even online.
        shouldDownloadFromNetwork: true,
      }),
    ).catch((cause: unknown) => {
      throw isStorageError(cause) ? cause : new Problem(NOT_HANDED_OVER, { cause });
    });
    return describe(assets);
  },

  takePhoto: () => openCamera({ mediaTypes: 'images', exif: true }),

  // Android's camera offers only one of the two at a time.
  recordClip: () => openCamera({ mediaTypes: 'videos', videoMaxDuration: MAX_CLIP_SECONDS }),

  async recoverPicked() {
    const result = await getPendingResultAsync();
    const assets = (result && 'assets' in result && result.assets) || [];
    const isFromCamera = assets.length === 1 && CAMERA_NAME.test(assets[0]?.fileName ?? '');
    return isFromCamera ? assets.map(describeShot) : describe(assets);
  },

  prepare: (photo) => (photo.clip ? prepareClip(photo.uri, photo.clip) : preparePhoto(photo)),

  stillOf,

  hasCopy: async ({ uri }) => new File(uri).exists,

  async discard({ uri, clip }) {
    const copies = (clip?.previewUri ? [uri, clip.previewUri] : [uri]).map((at) => new File(at));
    for (const copy of copies) if (copy.exists) copy.delete();
  },
};

async function openCamera(options: ImagePickerOptions): Promise<PickedPhoto[] | 'denied'> {
  const { granted } = await onSystemScreen(requestCameraPermissionsAsync());
  if (!granted) return 'denied';
  const { assets } = await onSystemScreen(launchCameraAsync(options));
  return (assets ?? []).map(describeShot);
}

const describeShot = (asset: ImagePickerAsset): PickedPhoto => ({
  ...(asset.type === 'video' ? pickedClip(asset, null) : pickedPhoto(asset)),
  name: asset.type === 'video' ? 'your recording' : 'your photo',
  dates: [{ takenAt: now(), source: 'photo' }],
  isOnlyCopy: true,
});

async function describe(assets: ImagePickerAsset[] | null): Promise<PickedPhoto[]> {
  const picks = [];
  for (const asset of assets ?? []) {
    const isClip = asset.type === 'video';
    picks.push(isClip ? pickedClip(asset, await captureDateOf(asset.uri)) : pickedPhoto(asset));
  }
  return picks;
}
