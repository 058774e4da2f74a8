import { pickedPhoto, type PickedPhoto } from '@plumlet/core/photos/pickedPhoto';
import ExifReader from 'exifreader';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { photoSource as onPhone, type PhotoSource } from '../../src/services/device/photoSource';

async function exifOf(file: File) {
  const { exif = {} } = await ExifReader.load(file, { expanded: true });
  const tags = Object.entries(exif as Record<string, { description?: string }>);
  return Object.fromEntries(tags.map(([name, tag]) => [name, tag.description]));
}

/** In a browser the picker reads no EXIF, so this reads it from each file. */
export const photoSource: PhotoSource = {
  ...onPhone,
  async pickFromLibrary() {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
    });
    const picked: PickedPhoto[] = [];
    for (const asset of assets ?? []) {
      const exif = asset.file && (await exifOf(asset.file).catch(() => null));
      picked.push(pickedPhoto({ ...asset, exif }));
    }
    return picked;
  },
  discard: async ({ uri }) => URL.revokeObjectURL(uri),
};
