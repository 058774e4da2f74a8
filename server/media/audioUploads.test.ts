import { BufferSource, Input, MP4 } from 'mediabunny';

import { aJpeg } from '../test/pictures';
import { anM4a } from '../test/recordings';
import { sharedServer } from '../test/testServer';

const server = sharedServer();

let owner;
beforeAll(async () => {
  owner = await server.anOwner();
});

const upload = (bytes) => owner.upload(bytes, { kind: 'audio' });
const storedCopyOf = async (bytes) => (await owner.get(`/media/${(await upload(bytes)).id}`)).body;

it('keeps all five minutes of a recording', async () => {
  const stored = await storedCopyOf(await anM4a({ seconds: 300 }));

  const input = new Input({ source: new BufferSource(stored), formats: [MP4] });
  expect(await input.computeDuration()).toBeCloseTo(300, 1);
});

it('strips a recording’s location', async () => {
  const place = '+52.5200+013.4050/';
  const tagged = await anM4a({ tags: { raw: { '©xyz': place } } });

  const stored = await storedCopyOf(tagged);

  expect(tagged.includes(place)).toBe(true);
  expect(stored.includes(place)).toBe(false);
});

it.each([
  ['last', false],
  ['first', 'in-memory'],
  ['in fragments', 'fragmented'],
])('refuses a cut-off recording whose index comes %s', async (_, fastStart) => {
  const whole = await anM4a({ seconds: 120, fastStart });

  const reply = await upload(whole.subarray(0, whole.length - 1000));

  expect(reply).toMatchObject({
    status: 415,
    body: { message: 'This recording is cut off or damaged.' },
  });
});

it('refuses a file that isn’t a recording', async () => {
  const reply = await upload(await aJpeg());

  expect(reply).toMatchObject({ status: 415, body: { code: 'unsupported_format' } });
});

it('refuses a recording with no sound in it', async () => {
  const reply = await upload(await anM4a({ seconds: 0 }));

  expect(reply.status).toBe(415);
});

it('refuses a recording of six minutes', async () => {
  const reply = await upload(await anM4a({ seconds: 360 }));

  expect(reply).toMatchObject({
    status: 413,
    body: { message: 'A recording can last up to 5 minutes.' },
  });
});
