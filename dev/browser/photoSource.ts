import { pickedPhoto, type PickedPhoto } from '@plumlet/core/photos/pickedPhoto';
import ExifReader from 'exifreader';

import { photoSource as onPhone, type PhotoSource } from '../../src/services/device/photoSource';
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

async function exifOf(file: File) {
  const { exif = {} } = await ExifReader.load(file, { expanded: true });
  const tags = Object.entries(exif as Record<string, { description?: string }>);
  return Object.fromEntries(tags.map(([name, tag]) => [name, tag.description]));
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
      const exif = await exifOf(file).catch(() => null);
      const size = await sizeOf(uri);
      picked.push(pickedPhoto({ uri, ...size, exif, fileName: file.name, fileSize: file.size }));
    }
    return picked;
  },
  // A computer has no camera app, so a file stands in for the recording.
  recordClip: async () => Promise.all((await chooseFiles('video/*')).map(describeClip)),
  prepare: (photo) => (photo.clip ? prepareClip(photo.uri, photo.clip) : onPhone.prepare(photo)),
  stillOf,
  hasCopy: ({ uri }) =>
    fetch(uri).then(
      ({ ok }) => ok,
      () => false,
    ),
  discard: async ({ uri }) => URL.revokeObjectURL(uri),
};
