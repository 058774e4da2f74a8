import { aMemory } from '@plumlet/core/test/builders';

import { anEdit, at } from '../test/Caller';
import { isStored } from '../test/isStored';
import { testServer } from '../test/testServer';
import { purgeAfterDays } from './test/purgeAfterDays';

const server = testServer();

let owner, photoId, memory;
beforeEach(async () => {
  owner = await server.anOwner();
  photoId = await owner.uploadPhoto();
  memory = await owner.write('memory', aMemory({ type: 'photo', mediaIds: [photoId] }));
});

async function edit(fields, minute) {
  memory = anEdit(memory, fields, at(minute));
  await owner.push(memory);
}

describe('a deleted memory', () => {
  beforeEach(() => edit({ deletedAt: '2001-01-01T00:00:00Z' }, 1));

  it('is kept for 30 days by the server’s clock, whatever the phone’s said', async () => {
    await purgeAfterDays(server, 29);

    expect(await owner.sees('memory')).toHaveLength(1);
    expect(await isStored(server, photoId)).toBe(true);
  });

  it('then reaches its author’s phone as a tombstone', async () => {
    const { cursor } = await owner.pull();

    await purgeAfterDays(server, 30);

    expect((await owner.pull(cursor)).changes).toMatchObject([{ id: memory.id, data: null }]);
  });

  it('takes its files with it', async () => {
    await purgeAfterDays(server, 30);

    expect(await isStored(server, photoId)).toBe(false);
    expect((await owner.get(`/media/${photoId}`)).status).toBe(404);
  });

  it('leaves a file that another memory lists', async () => {
    await owner.write('memory', aMemory({ type: 'photo', mediaIds: [photoId] }));

    await purgeAfterDays(server, 30);

    expect(await isStored(server, photoId)).toBe(true);
  });

  it('loses its files without a wait when it is deleted for good', async () => {
    await edit(null, 2);

    await purgeAfterDays(server, 0);

    expect(await isStored(server, photoId)).toBe(false);
  });

  it('stays whole once it is restored', async () => {
    await edit({ deletedAt: null }, 2);

    await purgeAfterDays(server, 90);

    expect(await owner.sees('memory')).toHaveLength(1);
    expect(await isStored(server, photoId)).toBe(true);
  });

  it('gets 30 new days when it is deleted again', async () => {
    await purgeAfterDays(server, 20);
    await edit({ deletedAt: '2001-01-21T00:00:00Z' }, 2);

    await purgeAfterDays(server, 20);

    expect(await owner.sees('memory')).toHaveLength(1);
  });
});

describe('a photo that was taken out of its memory', () => {
  beforeEach(async () => {
    await edit({ mediaIds: [] }, 1);
    await purgeAfterDays(server, 0);
  });

  it('waits for a phone that may still list it', async () => {
    await purgeAfterDays(server, 29);

    expect(await isStored(server, photoId)).toBe(true);
  });

  it('goes after 30 days', async () => {
    await purgeAfterDays(server, 30);

    expect(await isStored(server, photoId)).toBe(false);
  });

  it('stays once it is listed again', async () => {
    await edit({ mediaIds: [photoId] }, 2);

    await purgeAfterDays(server, 90);

    expect(await isStored(server, photoId)).toBe(true);
  });
});
