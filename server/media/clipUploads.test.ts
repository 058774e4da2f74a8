import { randomUUID } from 'node:crypto';

import { aClipFile } from '@plumlet/core/test/clips';
import { BufferSource, EncodedPacketSink, Input, MP4, QTFF } from 'mediabunny';

import { aJpeg } from '../test/pictures';
import { anM4a } from '../test/recordings';
import { sharedServer } from '../test/testServer';

const server = sharedServer();

let owner;
beforeAll(async () => {
  owner = await server.anOwner();
});

const upload = (bytes) => owner.upload(bytes, { kind: 'video' });
const storedCopyOf = async (bytes) => (await owner.get(`/media/${(await upload(bytes)).id}`)).body;
const opened = (bytes) => new Input({ source: new BufferSource(bytes), formats: [MP4, QTFF] });

async function packetsIn(bytes) {
  const packets = [];
  for (const track of await opened(bytes).getTracks()) {
    for await (const { timestamp, data } of new EncodedPacketSink(track).packets()) {
      packets.push([track.type, timestamp.toFixed(3), Buffer.from(data).toString('hex')]);
    }
  }
  return packets;
}

it.each([
  ['an MP4', {}],
  ['a QuickTime file', { isQuickTime: true }],
  ['a file in fragments', { fastStart: 'fragmented' }],
  ['a silent clip', { hasSound: false }],
  ['a full minute', { seconds: 60.5, framesPerSecond: 2, width: 16, height: 16 }],
])('keeps every frame and all the sound of %s', async (_, options) => {
  const clip = await aClipFile(options);

  expect(await packetsIn(await storedCopyOf(clip))).toEqual(await packetsIn(clip));
});

it('keeps a picture whose frames the library can’t tell for key frames', async () => {
  const clip = Buffer.from(await aClipFile({ seconds: 1, framesPerSecond: 1 }));
  const [KEY_FRAME, OTHER_FRAME] = [0x65, 0x61];
  clip[clip.indexOf(KEY_FRAME, clip.indexOf('mdat'))] = OTHER_FRAME;

  expect(await packetsIn(await storedCopyOf(clip))).toEqual(await packetsIn(clip));
});

it('keeps a Live Photo’s sound in the form that older phones play', async () => {
  const clip = await aClipFile({ isQuickTime: true, isSoundUncompressed: true });

  const sound = await opened(await storedCopyOf(clip)).getPrimaryAudioTrack();

  expect(await sound.getInternalCodecId()).toBe('sowt');
});

it('keeps an upright clip upright', async () => {
  const stored = await storedCopyOf(await aClipFile({ track: { rotation: 90 } }));

  expect(await (await opened(stored).getPrimaryVideoTrack()).getRotation()).toBe(90);
});

it('puts the index first, so that a clip starts before it has all arrived', async () => {
  const stored = await storedCopyOf(await aClipFile());

  expect(stored.indexOf('moov')).toBeLessThan(stored.indexOf('mdat'));
});

const PLACE = '+52.5200+013.4050/';

it.each([
  ['Android’s location', { tags: { raw: { '©xyz': PLACE } } }],
  [
    'an iPhone’s location',
    { isQuickTime: true, tags: { raw: { 'com.apple.quicktime.location.ISO6709': PLACE } } },
  ],
  ['a track’s name', { track: { name: PLACE } }],
])('strips %s', async (_, options) => {
  const tagged = Buffer.from(await aClipFile(options));

  const stored = await storedCopyOf(tagged);

  expect(tagged.includes(PLACE)).toBe(true);
  expect(stored.includes(PLACE)).toBe(false);
});

it('serves a part of a clip', async () => {
  const { id } = await upload(await aClipFile());

  const reply = await owner.get(`/media/${id}`, { range: 'bytes=4-7' });

  expect([reply.status, reply.headers.get('content-type')]).toEqual([206, 'video/mp4']);
  expect(reply.body.toString()).toBe('ftyp');
});

it('takes a clip that is larger than a photo may be', async () => {
  const clip = await aClipFile({ seconds: 5, width: 1280, height: 720 });

  expect(clip.length).toBeGreaterThan(30 * 1024 * 1024);
  expect((await upload(clip)).status).toBe(200);
});

it('holds a photo to its own limit when the form names its kind last', async () => {
  const form = new FormData();
  form.append('file', new Blob([Buffer.alloc(31 * 1024 * 1024)]), 'upload');
  form.append('id', randomUUID());
  form.append('kind', 'photo');

  expect((await owner.post('/media', form)).status).toBe(413);
});

it.each([
  ['last', false],
  ['first', 'in-memory'],
  ['in fragments', 'fragmented'],
])('refuses a cut-off clip whose index comes %s', async (_, fastStart) => {
  const whole = await aClipFile({ fastStart });

  const reply = await upload(whole.subarray(0, whole.length - 3000));

  expect(reply).toMatchObject({
    status: 415,
    body: { message: 'This clip is cut off or damaged.' },
  });
});

it.each([
  ['a photo', aJpeg],
  ['a recording', anM4a],
  ['an empty file', () => Buffer.alloc(0)],
])('refuses %s', async (_, make) => {
  const reply = await upload(await make());

  expect(reply).toMatchObject({ status: 415, body: { code: 'unsupported_format' } });
});

it('refuses a clip whose sound it would have to drop', async () => {
  const clip = Buffer.from(await aClipFile());
  clip.write('samr', clip.indexOf('mp4a'));
  clip.write('free', clip.indexOf('esds'));

  expect((await upload(clip)).body.message).toBe(
    'This clip’s sound is in a format that we can’t keep.',
  );
});

it('refuses a clip of seventy seconds', async () => {
  const reply = await upload(await aClipFile({ seconds: 70, framesPerSecond: 1 }));

  expect(reply).toMatchObject({
    status: 413,
    body: { message: 'A clip can last up to 60 seconds.' },
  });
});
