import { execFileSync } from 'node:child_process';

import { photoDate } from './photoDate';

const clockOf = (date) => date?.takenAt.slice(0, 19) ?? null;

it('keeps the offset that the camera wrote', () => {
  const exif = { DateTimeOriginal: '2022:08:14 14:12:31', OffsetTimeOriginal: '+03:00' };

  expect(photoDate(exif, 'a.jpg')).toEqual({
    takenAt: '2022-08-14T14:12:31+03:00',
    source: 'photo',
  });
});

it('keeps a photo with no zone on its day, on a phone at UTC+8', () => {
  // A process keeps the time zone that it started with under Jest.
  const script = `require('./photoDate').photoDate({ DateTimeOriginal: '2025:12:30 23:04:00' }, '').takenAt`;
  const inSingapore = { cwd: __dirname, env: { ...process.env, TZ: 'Asia/Singapore' } };

  const takenAt = execFileSync(process.execPath, ['-r', 'tsx/cjs', '-p', script], inSingapore);

  expect(String(takenAt).trim()).toBe('2025-12-30T23:04:00+08:00');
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
  '1970:01:01 00:00:07',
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
  ['2026.01.03 995959.png', '2026-01-03T12:00:00'],
])('reads the date in the name %s', (name, expected) => {
  expect(clockOf(photoDate({}, name))).toBe(expected);
});

it.each([
  'IMG_5195.HEIC',
  '1000020260103.jpg',
  'IMG_20261345.jpg',
  '20260103-7c1e-4b0a-9f2d-3a5b8c7d6e4f.jpeg',
])('finds no date in the name %s', (name) => {
  expect(photoDate({}, name)).toBeNull();
});
