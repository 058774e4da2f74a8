import { randomUUID } from 'node:crypto';

import { aMemory } from '@plumlet/core/test/builders';

import { aChange, anEdit } from '../test/Caller';
import { aJpeg } from '../test/pictures';
import { sharedServer } from '../test/testServer';

const server = sharedServer();

let owner, partner, photoId;
beforeEach(async () => {
  ({ owner, partner } = await server.aFamily());
  photoId = await owner.uploadPhoto();
});

const withPhoto = (fields) => aMemory({ type: 'photo', mediaIds: [photoId], ...fields });
const statusFor = async (user) => (await user.get(`/media/${photoId}`)).status;

it('keeps an upload that nothing lists from the partner', async () => {
  expect(await statusFor(partner)).toBe(404);
});

it('gives the partner an upload that a shared record lists', async () => {
  await owner.write('memory', withPhoto());

  expect(await statusFor(partner)).toBe(200);
});

it('keeps a shared photo from another family', async () => {
  await owner.write('memory', withPhoto());

  expect(await statusFor(await server.anOwner())).toBe(404);
});

describe.each([
  ['turns private', { private: true }],
  ['is deleted', { deletedAt: '2026-03-24T10:00:00Z' }],
  ['no longer lists it', { mediaIds: [] }],
])('a photo whose memory %s', (_, fields) => {
  beforeEach(async () => {
    const memory = await owner.write('memory', withPhoto());
    await owner.push(anEdit(memory, fields));
  });

  it('is hidden from the partner', async () => {
    expect(await statusFor(partner)).toBe(404);
  });

  it('is still served to its owner', async () => {
    expect(await statusFor(owner)).toBe(200);
  });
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
