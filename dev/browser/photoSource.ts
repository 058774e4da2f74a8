import { pickedPhoto, type PickedPhoto } from '@plumlet/core/photos/pickedPhoto';

import { photoSource as onPhone, type PhotoSource } from '../../src/services/device/photoSource';
import { exifOf } from '../exifOf';
import { describeClip, prepareClip, stillOf } from './clips';

function chooseFiles(accept: string): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept,
    multiple: true,
  });
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve([...(input.files ?? [])]);
    input.click();
  });
}

/** Zero by zero for a file that the browser can't decode. */
function sizeOf(uri: string): Promise<{ width: number; height: number }> {
  const image = Object.assign(new Image(), { src: uri });
  return new Promise((resolve) => {
    image.onload = image.onerror = () =>
      resolve({ width: image.naturalWidth, height: image.naturalHeight });
  });
}

/** In a browser the library's picker reads no EXIF, and one file of an unknown type fails them all. */
export const photoSource: PhotoSource = {
  ...onPhone,
  async pickFromLibrary() {
    const picked: PickedPhoto[] = [];
    for (const file of await chooseFiles('image/*,video/*')) {
      if (file.type.startsWith('video/')) {
        picked.push(await describeClip(file));
        continue;
      }
      const uri = URL.createObjectURL(file);
      const exif = await exifOf(new Uint8Array(await file.arrayBuffer()));
      const size = await sizeOf(uri);
      picked.push(pickedPhoto({ uri, ...size, exif, fileName: file.name, fileSize: file.size }));
    }
    return picked;
  },
  // A computer has no camera app, so a file stands in for the recording.
  async recordClip() {
    const clips = await Promise.all((await chooseFiles('video/*')).map(describeClip));
    return clips.map((clip) => ({ ...clip, isOnlyCopy: true }));
  },
  prepare: (photo) => (photo.clip ? prepareClip(photo.uri, photo.clip) : onPhone.prepare(photo)),
  stillOf,
  hasCopy: ({ uri }) =>
    fetch(uri).then(
      ({ ok }) => ok,
      () => false,
    ),
  discard: async ({ uri }) => URL.revokeObjectURL(uri),
};
