import { renameSync } from 'node:fs';

import { aMemory } from '@plumlet/core/test/builders';

import { nodeServices } from '../../../dev/node/nodeServices';
import { sharedServer } from '../../../server/test/testServer';
import { PhoneValue } from '../store/PhoneValue';
import { answering, offline, online, onlyFor, TestPhone } from '../test/TestPhone';

const server = sharedServer();

let phone, photo;
beforeEach(async () => {
  phone = await new TestPhone(server.url).startGarden();
  photo = await phone.addPhoto();
});
afterEach(() => jest.restoreAllMocks());

const saveMemory = () =>
  phone.save('memory', aMemory({ type: 'photo', mediaIds: [photo.id], photos: [photo] }));

const saveDraft = () =>
  phone.account.database.write((transaction) =>
    new PhoneValue('draft').write(transaction, { mediaIds: [photo.id] }),
  );

async function tryUploading(times, network) {
  phone.network = network;
  for (let attempt = 0; attempt < times; attempt++) {
    const aMinuteOn = Date.now() + 60_000;
    jest.spyOn(Date, 'now').mockReturnValue(aMinuteOn);
    await phone.account.uploads.sendAll().catch(() => {});
  }
}

describe('a new phone', () => {
  let id, tablet;
  beforeEach(async () => {
    id = await saveMemory();
    await phone.sync();
    tablet = await phone.anotherPhone();
  });

  it('fetches thumbnails but no full photos', () => {
    expect(tablet.mediaFiles()).toEqual([`${photo.id}.thumb.jpg`]);
  });

  it('fetches a full photo when it is asked for', async () => {
    await tablet.account.media.uriOf(photo.id, 'photo');

    expect(tablet.mediaFiles()).toContain(`${photo.id}.jpg`);
  });

  it('drops a photo whose memory went while it was being fetched', async () => {
    tablet.network = async (_request, send) => {
      tablet.network = online;
      const reply = await send();
      await phone.save('memory', null, id);
      await phone.sync();
      await tablet.sync();
      return reply;
    };
    await tablet.account.media.uriOf(photo.id, 'photo');

    await tablet.sync();

    expect(tablet.mediaFiles()).toEqual([]);
  });
});

describe('the retry badge', () => {
  beforeEach(saveMemory);

  it.each([
    [2, 0],
    [3, 1],
  ])('after %i failed attempts shows on %i files', async (attempts, files) => {
    await tryUploading(attempts, answering(500));

    expect(await phone.account.uploads.failed()).toHaveLength(files);
  });

  it('never shows for being offline', async () => {
    await tryUploading(5, offline);

    expect(await phone.account.uploads.failed()).toEqual([]);
  });

  it('shows when only the upload keeps breaking off', async () => {
    await tryUploading(3, onlyFor('/media', offline));

    expect(await phone.account.uploads.failed()).toHaveLength(1);
  });
});

it('uploads a photo that was saved before the documents folder moved', async () => {
  await saveMemory();
  const moved = `${phone.folder}-moved`;
  renameSync(phone.folder, moved);
  phone.folder = moved;
  phone.services = { ...nodeServices(server.url, moved), secrets: phone.services.secrets };

  await phone.restart();
  await phone.sync();

  expect((await phone.account.api.get(`/media/${photo.id}`)).status).toBe(200);
});

it('doesn’t upload a photo that only a draft holds', async () => {
  await saveDraft();

  await phone.sync();

  await expect(phone.account.api.get(`/media/${photo.id}`)).rejects.toMatchObject({
    code: 'not_found',
  });
});

it('keeps a draft’s photo through a restart and a sync', async () => {
  await saveDraft();

  await phone.restart();
  await phone.sync();

  expect(phone.mediaFiles()).toHaveLength(2);
});

it('drops a photo that no record lists any more', async () => {
  const id = await saveMemory();

  await phone.save('memory', null, id);
  await phone.sync();

  expect(phone.mediaFiles()).toEqual([]);
});

it('keeps a photo that another record still lists', async () => {
  const [id] = [await saveMemory(), await saveMemory()];

  await phone.save('memory', null, id);
  await phone.sync();

  expect(phone.mediaFiles()).toHaveLength(2);
});

it('drops a photo that nothing came to hold before the app was killed', async () => {
  await phone.restart();

  await phone.sync();

  expect(phone.mediaFiles()).toEqual([]);
});
