import { rename, rm, truncate } from 'node:fs/promises';
import path from 'node:path';

import { aMemory } from '@plumlet/core/test/builders';

import { mediaFolder, mediaKey } from '../files/keys';
import { removeFolder } from '../files/removeFolder';
import { findLostFiles } from '../media/lostFiles';
import { startServer } from '../startServer';
import { anEdit } from '../test/Caller';
import { aJpeg } from '../test/pictures';
import { testServer } from '../test/testServer';

const server = testServer({}, { log: { level: 'silent' } });

let owner, partner, id, memory;
beforeEach(async () => {
  ({ owner, partner } = await server.aFamily());
  id = await owner.uploadPhoto();
  memory = await owner.write('memory', aMemory({ mediaIds: [id] }));
});

const onDisk = (key = '') => path.join(server.dependencies.settings.mediaDir, key);
const wantedFrom = async (user) => (await user.post('/sync/files', { ids: [id] })).body.ids;
const downloadStatus = async (user, query = '') => (await user.get(`/media/${id}${query}`)).status;
const runDailyCheck = () => findLostFiles.run({}, server.dependencies);

describe('a file that has gone from the store', () => {
  beforeEach(() => rename(onDisk(mediaFolder(id)), onDisk(id)));

  it('is wanted when a phone offers it', async () => {
    expect(await wantedFrom(owner)).toEqual([id]);
  });

  it('is stored when it is sent again', async () => {
    await owner.upload(await aJpeg(), { id });

    expect(await downloadStatus(owner)).toBe(200);
  });

  it('stays its owner’s when the other parent sends it', async () => {
    await partner.upload(await aJpeg(), { id });

    await owner.push(anEdit(memory, { private: true }));

    expect(await downloadStatus(owner)).toBe(200);
    expect(await downloadStatus(partner)).toBe(404);
  });

  it('can’t be sent by a stranger', async () => {
    const stranger = await server.aUser();

    expect((await stranger.upload(await aJpeg(), { id })).status).toBe(404);
  });

  it('is named in the next pull once a download has missed it', async () => {
    const { cursor } = await owner.pull();

    await downloadStatus(partner);

    expect((await owner.pull(cursor)).lostFileIds).toEqual([id]);
  });

  it('isn’t named in the pull after that', async () => {
    await downloadStatus(partner);
    const { cursor } = await owner.pull();
    await wantedFrom(owner);

    expect(await owner.pull(cursor)).not.toHaveProperty('lostFileIds');
  });

  it('is named again after each daily check', async () => {
    await runDailyCheck();
    const { cursor } = await partner.pull();

    await runDailyCheck();

    expect((await partner.pull(cursor)).lostFileIds).toEqual([id]);
  });

  it('isn’t named to the other parent once its memory is private', async () => {
    await runDailyCheck();

    await owner.push(anEdit(memory, { private: true }));

    expect((await partner.pull()).lostFileIds).toEqual([]);
  });

  it('is served again when the operator has put it back', async () => {
    await runDailyCheck();
    await rename(onDisk(id), onDisk(mediaFolder(id)));

    await runDailyCheck();

    expect(await downloadStatus(partner)).toBe(200);
  });
});

it('wants a file again that was cut short', async () => {
  await truncate(onDisk(mediaKey(id, 'full')), 10);

  expect(await wantedFrom(owner)).toEqual([id]);
});

it('makes a missing thumbnail again', async () => {
  await rm(onDisk(mediaKey(id, 'thumb')));

  expect(await downloadStatus(partner, '?size=thumb')).toBe(200);
});

describe('while the media volume is unmounted', () => {
  beforeEach(() => rename(onDisk(), `${onDisk()}-unmounted`));
  afterEach(async () => {
    await removeFolder(onDisk());
    await rename(`${onDisk()}-unmounted`, onDisk());
  });

  it('no server starts', async () => {
    const settings = { ...server.dependencies.settings, storeId: undefined };

    await expect(startServer(settings)).rejects.toThrow('Check that MEDIA_DIR is mounted');
  });

  it('a running server isn’t healthy', async () => {
    expect((await owner.get('/health')).status).toBe(500);
  });

  it('an upload fails', async () => {
    expect((await owner.upload(await aJpeg())).status).toBe(500);
  });

  it('an export fails, and doesn’t pass for whole', async () => {
    expect((await owner.get('/export')).status).toBe(500);
  });

  it('no file is taken for lost', async () => {
    await downloadStatus(owner);

    expect(await owner.pull()).not.toHaveProperty('lostFileIds');
  });

  it('words still sync', async () => {
    await owner.write('memory', aMemory());

    expect(await partner.sees('memory')).toHaveLength(2);
  });
});
