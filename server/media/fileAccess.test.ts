import { randomUUID } from 'node:crypto';

import { aMemory } from '@plumlet/core/test/builders';

import { aChange, anEdit } from '../test/Caller';
import { aJpeg } from '../test/pictures';
import { testServer } from '../test/testServer';

const server = testServer();

let owner, partner, photoId;
beforeEach(async () => {
  ({ owner, partner } = await server.aFamily());
  photoId = await owner.uploadPhoto();
});

const withPhoto = (fields) => aMemory({ type: 'photo', mediaIds: [photoId], ...fields });
const statusFor = async (user) => (await user.get(`/media/${photoId}`)).status;

it('keeps an upload from the partner until a shared record lists it', async () => {
  const before = await statusFor(partner);

  await owner.write('memory', withPhoto());

  expect([before, await statusFor(partner)]).toEqual([404, 200]);
});

it('keeps a shared photo from another family', async () => {
  await owner.write('memory', withPhoto());

  expect(await statusFor(await server.anOwner())).toBe(404);
});

it.each([
  ['turns private', { private: true }],
  ['is deleted', { deletedAt: '2026-03-24T10:00:00Z' }],
  ['no longer lists it', { mediaIds: [] }],
])('hides a photo from the partner when its memory %s', async (_, fields) => {
  const memory = await owner.write('memory', withPhoto());

  await owner.push(anEdit(memory, fields));

  expect([await statusFor(partner), await statusFor(owner)]).toEqual([404, 200]);
});

it('goes on sharing a photo that another shared memory lists', async () => {
  const memory = await owner.write('memory', withPhoto());
  await owner.write('memory', withPhoto());

  await owner.push(anEdit(memory, { private: true }));

  expect(await statusFor(partner)).toBe(200);
});

it.each([false, true])('gives nobody a file for listing its id (private: %s)', async (flag) => {
  await partner.push(aChange('memory', withPhoto({ private: flag })));

  expect(await statusFor(partner)).toBe(404);
});

describe('a photo whose memory arrived first', () => {
  beforeEach(async () => {
    photoId = randomUUID();
    await owner.write('memory', withPhoto());
  });

  it('is shared as soon as it is uploaded', async () => {
    await owner.upload(await aJpeg(), { id: photoId });

    expect(await statusFor(partner)).toBe(200);
  });

  it('can’t be uploaded by anyone else', async () => {
    const reply = await partner.upload(await aJpeg(), { id: photoId });

    expect(reply.status).toBe(404);
  });
});
