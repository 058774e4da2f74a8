import { aClipFile } from '@plumlet/core/test/clips';
import { BufferSource, EncodedPacketSink, Input, MP4, QTFF } from 'mediabunny';

import { blankTags } from './blankTags';

const PLACE = '+52.5200+013.4050/';

const opened = (bytes) => ({
  size: bytes.length,
  read: jest.fn((start, end) => Uint8Array.from(bytes.subarray(start, end))),
  write: (start, piece) => bytes.set(piece, start),
});

const aClip = async (options) => Buffer.from(await aClipFile(options));

async function packetsOf(bytes) {
  const input = new Input({
    source: new BufferSource(Uint8Array.from(bytes)),
    formats: [MP4, QTFF],
  });
  const packets = [];
  for (const track of await input.getTracks()) {
    for await (const { data } of new EncodedPacketSink(track).packets()) packets.push(data);
  }
  return packets;
}

it.each([
  [
    'an iPhone',
    { isQuickTime: true, tags: { raw: { 'com.apple.quicktime.location.ISO6709': PLACE } } },
  ],
  ['an Android phone', { tags: { raw: { '©xyz': PLACE } } }],
])('removes the location that %s writes', async (_phone, options) => {
  const clip = await aClip(options);
  expect(clip.includes(PLACE)).toBe(true);

  blankTags(opened(clip));

  expect(clip.includes(PLACE)).toBe(false);
});

it('removes what a camera appended', async () => {
  const clip = Buffer.concat([await aClip(), Buffer.from(PLACE)]);

  blankTags(opened(clip));

  expect(clip.includes(PLACE)).toBe(false);
});

it('removes what lies unlisted among the samples', async () => {
  const clip = Buffer.concat([await aClip({ fastStart: 'in-memory' }), Buffer.from(PLACE)]);
  const sizeAt = clip.indexOf('mdat') - 4;
  clip.writeUInt32BE(clip.length - sizeAt, sizeAt);

  blankTags(opened(clip));

  expect(clip.includes(PLACE)).toBe(false);
});

it('removes the samples of a track that is neither picture nor sound', async () => {
  const clip = await aClip();
  const sample = Buffer.from((await packetsOf(clip))[3]);
  clip.write('meta', clip.indexOf('vide'));

  blankTags(opened(clip));

  expect(clip.includes(sample)).toBe(false);
});

it.each([false, 'in-memory', 'fragmented'])(
  'keeps picture and sound, with fastStart %s',
  async (fastStart) => {
    const clip = await aClip({ fastStart, tags: { title: 'First steps' } });
    const before = await packetsOf(clip);

    blankTags(opened(clip));

    expect(await packetsOf(clip)).toEqual(before);
  },
);

it('reads no samples', async () => {
  const clip = await aClip({ width: 320, height: 240 });
  const file = opened(clip);

  blankTags(file);

  const bytesRead = file.read.mock.calls.reduce((sum, [start, end]) => sum + end - start, 0);
  expect(bytesRead).toBeLessThan(4000);
});

it('refuses a clip whose index is damaged', async () => {
  const clip = await aClip();
  clip.writeUInt32BE(1_000_000, clip.indexOf('stco') + 8);

  expect(blankTags(opened(clip))).toBe(false);
});

it('refuses a clip in fragments with a track that it can’t blank', async () => {
  const clip = await aClip({ fastStart: 'fragmented' });
  clip.write('meta', clip.indexOf('soun'));

  expect(blankTags(opened(clip))).toBe(false);
});

it('refuses a clip that was cut off', async () => {
  const clip = await aClip({ fastStart: 'in-memory' });

  expect(blankTags(opened(clip.subarray(0, -100)))).toBe(false);
});

it('refuses a file that is no clip', () => {
  expect(blankTags(opened(Buffer.from('<html>Welcome to the Wi-Fi</html>')))).toBe(false);
});
