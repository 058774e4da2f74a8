import { isOverLimit, pickedClip } from './pickedPhoto';
import { countOfPhotos, overLimitText } from './wording';

const aClip = (file) => pickedClip({ fileName: 'IMG_7.MOV', duration: 9000, ...file }, null);

it.each([
  [[{}, {}], '2 photos'],
  [[aClip()], '1 clip'],
  [[{}, aClip(), aClip()], '1 photo and 2 clips'],
])('counts photos and clips apart', (photos, text) => {
  expect(countOfPhotos(photos)).toBe(text);
});

it.each([
  [{ duration: 60_400 }, false],
  [{ duration: 62_000 }, true],
  [{ fileSize: 600_000_000 }, true],
])('finds a clip of %j over the limit: %s', (file, expected) => {
  expect(isOverLimit(aClip(file))).toBe(expected);
});

it('names a long clip with its length', () => {
  expect(overLimitText([aClip({ duration: 134_000 })])).toContain('IMG_7.MOV (2:14)');
});

it('names a large clip with its size', () => {
  expect(overLimitText([aClip({ fileSize: 612_000_000 })])).toContain('(0:09, 612 MB)');
});
