import { aClipFile } from '../test/clips';
import { readClipDate } from './clipDate';

const dateOf = (bytes) =>
  readClipDate({ size: bytes.length, read: (start, end) => bytes.slice(start, end) });

it('dates an iPhone’s clip by the clock where it was filmed', async () => {
  const raw = { 'com.apple.quicktime.creationdate': '2026-03-23T23:30:09-0800' };

  const clip = await aClipFile({ isQuickTime: true, tags: { raw } });

  expect(await dateOf(clip)).toBe('2026-03-23T23:30:09-08:00');
});

it('dates an Android clip by its creation time', async () => {
  const creationTime = new Date('2026-03-23T12:00:00Z');

  const date = await dateOf(await aClipFile({ tags: { creationTime } }));

  expect(new Date(date)).toEqual(creationTime);
});

it.each([
  ['no date', null],
  ['a clock that was never set', new Date(0)],
  ['a date that hasn’t come', new Date('2039-01-01')],
])('gives no date for a clip with %s', async (_, creationTime) => {
  expect(await dateOf(await aClipFile({ tags: { creationTime } }))).toBeNull();
});

it('gives no date for a file that isn’t a clip', async () => {
  expect(await dateOf(new Uint8Array(100))).toBeNull();
});

it('reads only a clip’s index', async () => {
  const clip = await aClipFile({ width: 640, height: 480 });
  let bytesRead = 0;

  await readClipDate({
    size: clip.length,
    read(start, end) {
      bytesRead += end - start;
      return clip.slice(start, end);
    },
  });

  expect(bytesRead).toBeLessThan(clip.length / 100);
});
