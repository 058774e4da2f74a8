import { randomUUID } from 'node:crypto';

import { BARE_FILE } from '@plumlet/core/api/media';

import { aJpeg } from '../test/pictures';
import { sharedServer } from '../test/testServer';

const server = sharedServer();

let owner;
beforeAll(async () => {
  owner = await server.anOwner();
});

const upload = (query, body, type = BARE_FILE) =>
  fetch(`${server.url}/media?${new URLSearchParams(query)}`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${owner.token}`, 'Content-Type': type },
    body,
  });

it('stores a photo that comes without a form', async () => {
  const id = randomUUID();

  await upload({ id, kind: 'photo' }, await aJpeg());

  expect((await owner.get(`/media/${id}`)).status).toBe(200);
});

it('refuses one that names no kind', async () => {
  expect((await upload({ id: randomUUID() }, await aJpeg())).status).toBe(400);
});

it('refuses one that is too large', async () => {
  const reply = await upload({ id: randomUUID(), kind: 'photo' }, Buffer.alloc(32_000_000));

  expect(reply.status).toBe(413);
});

it('refuses a body of another type', async () => {
  const reply = await upload({ id: randomUUID(), kind: 'photo' }, '{}', 'application/json');

  expect(reply.status).toBe(400);
});
