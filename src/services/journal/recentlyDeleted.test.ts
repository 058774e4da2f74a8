import { aMemory } from '@plumlet/core/test/builders';

import { purgeAfterDays } from '../../../server/purge/test/purgeAfterDays';
import { testServer } from '../../../server/test/testServer';
import { offline, onlyFor, TestPhone } from '../test/TestPhone';
import { deleteForGood, deleteMemory, readRecentlyDeleted, restoreMemory } from './recentlyDeleted';

const server = testServer();

let phone, partner, id;
beforeEach(async () => {
  phone = await new TestPhone(server.url).startGarden();
  const photo = await phone.addPhoto();
  id = await phone.save(
    'memory',
    aMemory({ type: 'photo', photos: [photo], mediaIds: [photo.id] }),
  );
  partner = await phone.addPartner();
  await deleteMemory(phone.account, id);
  await syncBoth();
});

async function syncBoth() {
  await phone.sync();
  await partner.sync();
}

it('takes a deleted memory and its photo off the partner’s phone at once', async () => {
  expect(await partner.all('memory')).toEqual([]);
  expect(partner.mediaFiles()).toEqual([]);
});

it('keeps it, with its photo, for its author', async () => {
  expect(await readRecentlyDeleted(phone.account)).toMatchObject([{ id }]);
  expect(phone.mediaFiles()).toHaveLength(2);
});

it('takes it and its photo off its author’s phone after 30 days', async () => {
  await purgeAfterDays(server, 30);
  await phone.sync();

  expect(await readRecentlyDeleted(phone.account)).toEqual([]);
  expect(phone.mediaFiles()).toEqual([]);
});

it('shares it again when it is restored', async () => {
  await restoreMemory(phone.account, id);
  await syncBoth();

  expect(await partner.all('memory')).toHaveLength(1);
});

it('brings it back whole from a phone that was offline while the server purged it', async () => {
  await restoreMemory(phone.account, id);
  await purgeAfterDays(server, 30);

  await syncBoth();

  const newPhone = await phone.anotherPhone();
  expect(await newPhone.all('memory')).toMatchObject([{ deletedAt: null }]);
  expect(newPhone.mediaFiles()).toHaveLength(1);
});

it('says so when Undo comes after deleting for good', async () => {
  await deleteForGood(phone.account, id);

  await expect(restoreMemory(phone.account, id)).rejects.toThrow('deleted for good');
});

it('knows the size of a photo that has to be uploaded again', async () => {
  await restoreMemory(phone.account, id);
  await purgeAfterDays(server, 30);

  await phone.trySync(onlyFor('/media', offline));

  expect((await phone.account.uploads.waiting()).bytes).toBeGreaterThan(0);
});
