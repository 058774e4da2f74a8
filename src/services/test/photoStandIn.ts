import { pickedClip, pickedPhoto } from '@plumlet/core/photos/pickedPhoto';

import { prepareClip } from './clips';

let photoCount = 0;

/**
 * A file in the phone's library. `taken` is its EXIF date, and a name ending `.raw` won't decode.
 * With a `duration` it is a clip, whose date is `takenAt`.
 */
export const aLibraryPhoto = ({ taken, ...file } = {}) => ({
  width: 120,
  height: 80,
  fileName: 'IMG.jpg',
  fileSize: ++photoCount,
  exif: { DateTimeOriginal: taken },
  ...file,
});

/** Picks `phone.library`, and takes `phone.camera`, which may be `'denied'`. */
export function photoStandIn(phone) {
  const describe = (file) => (file.duration ? pickedClip(file, file.takenAt) : pickedPhoto(file));
  const pick = (files = []) =>
    files.map(aLibraryPhoto).map((file) => ({ ...describe(file), file }));
  const shoot = (files) =>
    Promise.all(
      pick(files).map(async (picked) => ({
        ...picked,
        uri: (await phone.preparePhoto()).uri,
        isOnlyCopy: true,
      })),
    );
  const openCamera = async () => (phone.camera === 'denied' ? 'denied' : shoot(phone.camera));
  return {
    pickFromLibrary: async () => pick(phone.library),
    takePhoto: openCamera,
    recordClip: openCamera,
    recoverPicked: async () => [
      ...pick(phone.pickedWhileKilled?.splice(0)),
      ...(await shoot(phone.shotWhileKilled?.splice(0))),
    ],
    async prepare({ name, file, clip }) {
      if (name.endsWith('.raw')) return null;
      return clip ? prepareClip(phone, clip) : phone.preparePhoto(file.width, file.height);
    },
    stillOf: () => phone.preparePhoto(),
    hasCopy: async () => true,
    discard: async () => {},
  };
}
