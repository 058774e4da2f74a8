import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import * as picker from 'expo-image-picker';

import { photoSource } from './photoSource';

jest.mock('expo-image', () => ({ Image: { loadAsync: jest.fn(), clearDiskCache: jest.fn() } }));
jest.mock('expo-image-picker');
jest.mock('./clipFiles', () => ({ captureDateOf: async () => '2026-03-23T14:05:09+01:00' }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const CANCELLED = { canceled: true, assets: null };
const asset = {
  uri: 'file:///cache/a.heic',
  width: 4,
  height: 3,
  exif: { DateTimeOriginal: '2026:01:03 10:00:00', GPSLatitude: 52.52 },
};

function decodeAs(original, save = async (size) => ({ uri: 'file:///cache/a.jpg', ...size })) {
  ImageManipulator.manipulate.mockImplementation(() => {
    let size = original;
    return {
      resize({ width, height }) {
        const scale = width ? width / size.width : height / size.height;
        size = { width: size.width * scale, height: size.height * scale };
      },
      renderAsync: async () => ({ ...size, saveAsync: () => save(size), release: () => {} }),
      release: () => {},
    };
  });
}

it('picks nothing when the parent cancels', async () => {
  picker.launchImageLibraryAsync.mockResolvedValue(CANCELLED);

  expect(await photoSource.pickFromLibrary(10)).toEqual([]);
});

it('points to the cloud when the picker can’t read one of the selection', async () => {
  picker.launchImageLibraryAsync.mockRejectedValue(new Error('Failed to read picked image'));

  await expect(photoSource.pickFromLibrary()).rejects.toThrow('only in the cloud');
});

it('doesn’t blame the cloud for a full phone', async () => {
  picker.launchImageLibraryAsync.mockRejectedValue(new Error('write failed: ENOSPC'));

  await expect(photoSource.pickFromLibrary()).rejects.toThrow('ENOSPC');
});

it('holds on to no location', async () => {
  picker.launchImageLibraryAsync.mockResolvedValue({ assets: [asset] });

  const [photo] = await photoSource.pickFromLibrary();

  expect(JSON.stringify(photo)).not.toContain('52.52');
});

it('dates a clip by its own file, since the picker gives no date', async () => {
  picker.launchImageLibraryAsync.mockResolvedValue({ assets: [{ type: 'video', duration: 900 }] });

  const [clip] = await photoSource.pickFromLibrary();

  expect(clip.dates).toEqual([{ takenAt: '2026-03-23T14:05:09+01:00', source: 'photo' }]);
});

it('says when the camera is denied', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await photoSource.takePhoto()).toBe('denied');
});

it('takes nothing when the parent closes the camera', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  picker.launchCameraAsync.mockResolvedValue(CANCELLED);

  expect(await photoSource.takePhoto()).toEqual([]);
});

it('recovers a photo that was picked while the app was killed', async () => {
  picker.getPendingResultAsync.mockResolvedValue({ assets: [asset] });

  expect(await photoSource.recoverPicked()).toMatchObject([{ uri: asset.uri }]);
});

it.each([
  ['the camera', '3f2b8c1e-5d4a-4f6b-9c7d-0a1b2c3d4e5f.jpg', true],
  ['the library', '1000004321.jpg', undefined],
])('tells that a recovered photo is from %s', async (_, fileName, isOnlyCopy) => {
  picker.getPendingResultAsync.mockResolvedValue({ assets: [{ ...asset, fileName }] });

  expect((await photoSource.recoverPicked())[0].isOnlyCopy).toBe(isOnlyCopy);
});

it('recovers nothing from a picker that failed', async () => {
  picker.getPendingResultAsync.mockResolvedValue({ code: 'E_FAILED', message: 'Failed' });

  expect(await photoSource.recoverPicked()).toEqual([]);
});

it.each([
  [
    { width: 6144, height: 8192 },
    { width: 3072, height: 4096 },
  ],
  [
    { width: 100, height: 68 },
    { width: 100, height: 68 },
  ],
])('prepares a photo of %j as %j', async (original, expected) => {
  decodeAs(original);

  expect(await photoSource.prepare(asset)).toMatchObject(expected);
});

it('decodes a huge photo no larger than it is stored', async () => {
  const smaller = { release: () => {} };
  Image.loadAsync.mockResolvedValue(smaller);
  decodeAs({ width: 4096, height: 3072 });
  ImageManipulator.manipulate.mockClear();

  await photoSource.prepare({ ...asset, width: 16_320, height: 12_240 });

  expect(Image.loadAsync.mock.lastCall[1]).toEqual({ maxWidth: 4096, maxHeight: 4096 });
  expect(ImageManipulator.manipulate).not.toHaveBeenCalledWith(asset.uri);
});

it('prepares nothing from a file that can’t be decoded', async () => {
  const renderAsync = () => Promise.reject(new Error('Corrupted'));
  ImageManipulator.manipulate.mockReturnValue({ renderAsync, release: () => {} });

  expect(await photoSource.prepare(asset)).toBeNull();
});

it('doesn’t blame the photo for a full disk', async () => {
  decodeAs({ width: 4, height: 3 }, () => Promise.reject(new Error('No space')));

  await expect(photoSource.prepare(asset)).rejects.toThrow('No space');
});
