import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { Platform } from 'react-native';

import { leftovers } from './leftovers';

jest.mock('expo-image', () => ({
  Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() },
}));

function aFile(root, folderName, name) {
  const folder = new Directory(root, folderName);
  folder.create({ idempotent: true, intermediates: true });
  const file = new File(folder, name);
  file.write('contents');
  return file;
}

it.each(['ImagePicker', 'ImageManipulator'])('empties the cache’s %s', async (folder) => {
  const file = aFile(Paths.cache, folder, 'a.heic');

  await leftovers.clearCaches();

  expect(file.exists).toBe(false);
});

it('deletes the recordings that an iPhone’s camera leaves in tmp', async () => {
  const file = aFile(Paths.document.parentDirectory, 'tmp/capture', 'capturedvideo.MOV');

  await leftovers.clearCaches();

  expect(file.exists).toBe(Platform.OS !== 'ios');
});

it('empties the image library’s disk cache', async () => {
  await leftovers.clearCaches();

  expect(Image.clearDiskCache).toHaveBeenCalled();
});

it('takes only the app’s own files from the top of the cache', async () => {
  const files = ['a.jpg.partial', 'font.ttf'].map((name) => new File(Paths.cache, name));
  files.forEach((file) => file.write('contents'));

  await leftovers.clearCaches();

  expect(files.map(({ exists }) => exists)).toEqual([false, true]);
});

it.each(['ExpoAudio', 'Audio'])('deletes the takes in %s that aren’t spared', async (folder) => {
  const takes = ['failed.aac', 'noted.aac'].map((name) => aFile(Paths.document, folder, name));

  await leftovers.clearTakes((name) => name === 'noted.aac');

  expect(takes.map(({ exists }) => exists)).toEqual([false, true]);
});
