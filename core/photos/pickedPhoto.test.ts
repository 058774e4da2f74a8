import { execFileSync } from 'node:child_process';

import { pickedPhoto } from './pickedPhoto';

const photoDate = (exif, fileName) => pickedPhoto({ exif, fileName }).dates[0] ?? null;
const clockOf = (date) => date?.takenAt.slice(0, 19) ?? null;

// A process keeps the time zone that it started with under Jest.
function takenAtIn(TZ, file) {
  const script = `require('./pickedPhoto').pickedPhoto(${JSON.stringify(file)}).dates[0].takenAt`;
  const options = { cwd: __dirname, env: { ...process.env, TZ } };
  return String(execFileSync(process.execPath, ['-r', 'tsx/cjs', '-p', script], options)).trim();
}

it('keeps the offset that the camera wrote', () => {
  const exif = { DateTimeOriginal: '2022:08:14 14:12:31', OffsetTimeOriginal: '+03:00' };

  expect(photoDate(exif, 'a.jpg')).toEqual({
    takenAt: '2022-08-14T14:12:31+03:00',
    source: 'photo',
  });
});

it('keeps a photo with no zone on its day, on a phone at UTC+8', () => {
  const exif = { DateTimeOriginal: '2025:12:30 23:04:00' };

  expect(takenAtIn('Asia/Singapore', { exif })).toBe('2025-12-30T23:04:00+08:00');
});

it('reads milliseconds since 1970 by the phone’s own clock', () => {
  const fileName = 'FB_IMG_1783135121791.jpg';

  expect(takenAtIn('America/New_York', { fileName })).toBe('2026-07-03T23:18:41-04:00');
});

it.each([
  'mmexport1783135121791.jpg',
  'wx_camera_1783135121791.jpg',
  '1783135121791.jpg',
  'FB_IMG_1783135121791 (1).jpg',
  'Screenshot_1783135121791.png',
  'PXL_20260704_031841791.PORTRAIT.jpg',
])('reads the name %s as universal time', (name) => {
  expect(new Date(photoDate({}, name).takenAt)).toEqual(new Date('2026-07-04T03:18:41Z'));
});

it('believes the camera before the file’s name', () => {
  const date = photoDate({ DateTimeOriginal: '2025:12:30 23:04:00' }, 'IMG-20260103-WA0007.jpg');

  expect(clockOf(date)).toBe('2025-12-30T23:04:00');
});

it('ignores a blank offset', () => {
  const date = photoDate({ DateTimeOriginal: '2025:12:30 23:04:00', OffsetTime: '   :  ' }, '');

  expect(clockOf(date)).toBe('2025-12-30T23:04:00');
});

it.each([
  '0000:00:00 00:00:00',
  '    :  :     :  :  ',
  '2026:02:30 10:00:00',
  '2999:01:01 10:00:00',
])('takes no date from a camera that wrote "%s"', (DateTimeOriginal) => {
  expect(photoDate({ DateTimeOriginal }, 'a.jpg')).toBeNull();
});

it.each([
  ['IMG-20260103-WA0007.jpg', '2026-01-03T12:00:00'],
  ['IMG_20260103_181502.jpg', '2026-01-03T18:15:02'],
  ['IMG20260103181502.jpg', '2026-01-03T18:15:02'],
  ['20260103_181502123(1).jpg', '2026-01-03T18:15:02'],
  ['signal-2026-01-03-181502.jpeg', '2026-01-03T18:15:02'],
  ['photo_2026-01-03_18-15-02.jpg', '2026-01-03T18:15:02'],
  ['WhatsApp Image 2026-01-03 at 6.15.02 PM.jpeg', '2026-01-03T18:15:02'],
  ['WhatsApp Image 2026-01-03 at 6.15.02 p. m..jpeg', '2026-01-03T18:15:02'],
  ['Bildschirmfoto 2026-01-03 um 18.15.02.png', '2026-01-03T18:15:02'],
  ['Screenshot_20260103-181502_Chrome.jpg', '2026-01-03T18:15:02'],
  ['Screenshot_2026-01-03-18-15-02-12_6012fa4d4ddec268fc5c7112cbb265e7.jpg', '2026-01-03T18:15:02'],
  ['viber_image_2026-01-03_18-15-02-123.jpg', '2026-01-03T18:15:02'],
  ['KakaoTalk_20260103_181502123_01.jpg', '2026-01-03T18:15:02'],
  ['微信图片_20260103181502.jpg', '2026-01-03T18:15:02'],
  ['2026.01.03 995959.png', '2026-01-03T12:00:00'],
])('reads the date in the name %s', (name, expected) => {
  expect(clockOf(photoDate({}, name))).toBe(expected);
});

it.each([
  'IMG_5195.HEIC',
  '1000020260103.jpg',
  '1000000033.jpg',
  'IMG_20261345.jpg',
  'IMG-20990103-WA0007.jpg',
  'FB_IMG_1999999999999.jpg',
  'FB_IMG_17831351217915.jpg',
  '1000012345678.jpg',
  'order_1783135121791.jpg',
  'received_1783135121791.jpeg',
  'received_20260103181502123.jpeg',
  'Snapchat-20260103.jpg',
  '20260103_1783135121791_4471935120364_n.jpg',
  'photo_5783135121791234567_y.jpg',
  '20260103-7c1e-4b0a-9f2d-3a5b8c7d6e4f.jpeg',
])('finds no date in the name %s', (name) => {
  expect(photoDate({}, name)).toBeNull();
});
