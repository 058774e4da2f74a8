import { crc32 } from 'node:zlib';

import sharp from 'sharp';

import { aGeotaggedJpeg, aJpeg, aPicture } from '../test/pictures';
import { sharedServer } from '../test/testServer';

const server = sharedServer();

let owner;
beforeAll(async () => {
  owner = await server.anOwner();
});

const metadataOf = async (id, query = '') =>
  sharp((await owner.get(`/media/${id}${query}`)).body).metadata();

it('strips a photo’s location', async () => {
  const { id } = await owner.upload(await aGeotaggedJpeg());

  expect((await metadataOf(id)).exif).toBeUndefined();
});

it('stores a sideways photo upright', async () => {
  const sideways = await aPicture(120, 80).withMetadata({ orientation: 6 }).jpeg().toBuffer();

  const { id } = await owner.upload(sideways);

  expect(await metadataOf(id)).toMatchObject({ width: 80, height: 120 });
});

it('serves a small copy as the thumbnail', async () => {
  const { id } = await owner.upload(await aJpeg(1600, 1200));

  expect(await metadataOf(id, '?size=thumb')).toMatchObject({ width: 800, height: 600 });
});

it('answers a repeated upload as it did the first', async () => {
  const first = await owner.upload(await aJpeg(120, 80));

  const repeat = await owner.upload(await aJpeg(50, 50), { id: first.id });

  expect(repeat.body).toEqual(first.body);
});

it('keeps the first copy when an upload is repeated', async () => {
  const first = await owner.upload(await aJpeg(120, 80));

  await owner.upload(await aJpeg(50, 50), { id: first.id });

  expect(await metadataOf(first.id)).toMatchObject({ width: 120 });
});

it('refuses a range past the end in the usual shape', async () => {
  const reply = await owner.get(`/media/${await owner.uploadPhoto()}`, { range: 'bytes=999999-' });

  expect(reply).toMatchObject({ status: 416, body: { code: 'invalid' } });
});

it('names a format that it doesn’t take', async () => {
  const reply = await owner.upload(await aPicture().gif().toBuffer());

  expect(reply).toMatchObject({ status: 415, body: { message: expect.stringContaining('GIF') } });
});

it('refuses a photo that was cut off', async () => {
  const whole = await aJpeg(1600, 1200);

  const reply = await owner.upload(whole.subarray(0, whole.length / 2));

  expect(reply).toMatchObject({ status: 415, body: { code: 'unreadable' } });
});

it('refuses a file over 30 MB', async () => {
  const reply = await owner.upload(Buffer.alloc(30 * 1024 * 1024 + 1));

  expect(reply).toMatchObject({ status: 413, body: { message: 'A file can be up to 30 MB.' } });
});

it('refuses a photo over 210 megapixels', async () => {
  const jpeg = await aJpeg();
  const frameHeader = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
  jpeg.writeUInt16BE(21_001, frameHeader + 5);
  jpeg.writeUInt16BE(10_000, frameHeader + 7);

  const { body } = await owner.upload(jpeg);

  expect(body.message).toBe('A photo can have up to 210 megapixels.');
});

describe('a photo whose header says that it would take too much memory', () => {
  async function aProgressiveJpeg(width, height) {
    const jpeg = await aPicture().jpeg({ progressive: true }).toBuffer();
    const frameHeader = jpeg.indexOf(Buffer.from([0xff, 0xc2]));
    jpeg.writeUInt16BE(height, frameHeader + 5);
    jpeg.writeUInt16BE(width, frameHeader + 7);
    return jpeg;
  }

  async function aPng(width, height, { progressive = false, space = 'srgb' } = {}) {
    const png = await aPicture().toColourspace(space).png({ progressive }).toBuffer();
    const header = png.subarray(png.indexOf('IHDR'));
    header.writeUInt32BE(width, 4);
    header.writeUInt32BE(height, 8);
    header.writeUInt32BE(crc32(header.subarray(0, 17)), 17);
    return png;
  }

  it.each([
    ['a progressive JPEG', () => aProgressiveJpeg(10_000, 10_000)],
    ['an interlaced 16-bit PNG', () => aPng(8_000, 8_000, { progressive: true, space: 'rgb16' })],
    ['a wide 16-bit PNG', () => aPng(60_000, 1_500, { space: 'rgb16' })],
    ['a PNG a million pixels wide', () => aPng(1_000_000, 60)],
  ])('is refused as %s', async (_, aPhoto) => {
    const { body } = await owner.upload(await aPhoto());

    expect(body).toMatchObject({
      code: 'too_large',
      message: expect.stringContaining('smaller copy'),
    });
  });
});

it('takes a progressive JPEG of an ordinary size', async () => {
  const reply = await owner.upload(await aPicture().jpeg({ progressive: true }).toBuffer());

  expect(reply.status).toBe(200);
});
