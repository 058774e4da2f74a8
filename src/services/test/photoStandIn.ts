import { pickedPhoto } from '@plumlet/core/photos/pickedPhoto';

let photoCount = 0;

/** A file in the phone's library. `taken` is its EXIF date, and a name ending `.raw` won't decode. */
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
  const pick = (files = []) =>
    files.map(aLibraryPhoto).map((file) => ({ ...pickedPhoto(file), file }));
  return {
    pickFromLibrary: async () => pick(phone.library),
    takePhoto: async () => (phone.camera === 'denied' ? 'denied' : pick(phone.camera)),
    recoverPicked: async () => pick(phone.pickedWhileKilled?.splice(0)),
    prepare: async ({ name, file }) =>
      name.endsWith('.raw') ? null : phone.preparePhoto(file.width, file.height),
    hasCopy: async () => true,
    discard: async () => {},
  };
}
