import { readFile } from 'node:fs/promises';

import { aMemory } from '@plumlet/core/test/builders';

import { jsonIn, namesIn, unzip } from '../../../server/export/test/unzip';
import { sharedServer } from '../../../server/test/testServer';
import { Draft } from '../store/Draft';
import { exportFrom } from '../test/exportFrom';
import { answering, offline, onlyFor, TestPhone } from '../test/TestPhone';

const server = sharedServer();

const aPhone = () => new TestPhone(server.url).startGarden();
const open = async ({ uri }) => unzip(await readFile(uri));

async function saveWithPhoto(phone) {
  const photo = await phone.addPhoto();
  await phone.save('memory', aMemory({ mediaIds: [photo.id] }));
  return photo;
}

it('syncs first, so that one zip holds everything', async () => {
  const phone = await aPhone();
  await saveWithPhoto(phone);

  const { fromServer, fromPhone } = await exportFrom(phone);

  expect(namesIn(await open(fromServer), 'media')).toHaveLength(1);
  expect(fromPhone).toEqual([]);
});

it('packs a photo that couldn’t be uploaded', async () => {
  const phone = await aPhone();
  phone.network = onlyFor('/media', answering(500));
  const { id } = await saveWithPhoto(phone);

  const files = await open((await exportFrom(phone)).fromPhone[0]);

  const original = await readFile(await phone.account.media.uriOf(id, 'photo'));
  expect(files[`media/2026-03-23-first-bath-${id}.jpg`]).toEqual(original);
});

it('packs a draft with its photo', async () => {
  const phone = await aPhone();
  const { id } = await phone.addPhoto();
  const draft = await Draft.open(phone.account.database, 'memory');
  await draft.keep({ values: { text: 'Dear Zoë 👶🏽' }, mediaIds: [id] });

  const files = await open((await exportFrom(phone)).fromPhone[0]);

  expect(String(files['read-me.txt'])).toContain('Dear Zoë 👶🏽');
  expect(namesIn(files, 'media')).toEqual([`media/${id}.jpg`]);
});

it('packs a record that the server rejected', async () => {
  const [phone, stranger] = await Promise.all([aPhone(), server.anOwner()]);
  await phone.save('memory', aMemory({ mediaIds: [await stranger.uploadPhoto()] }));

  const files = await open((await exportFrom(phone)).fromPhone[0]);

  expect(jsonIn(files, 'unsent')).toMatchObject([
    { rejection: expect.any(String), data: { title: 'First bath' } },
  ]);
});

it('still packs what is unsent when offline', async () => {
  const phone = await aPhone();
  phone.network = offline;
  await phone.save('memory', aMemory());

  const { fromServer, fromPhone } = await exportFrom(phone);

  expect(fromServer).toBeNull();
  expect(jsonIn(await open(fromPhone[0]), 'unsent')).toHaveLength(1);
});

it('stops after the backup once it is cancelled', async () => {
  const phone = await aPhone();

  await expect(exportFrom(phone, AbortSignal.abort())).rejects.toThrow('cancelled');
});

it('starts another zip after 2 GB', async () => {
  const phone = await aPhone();
  phone.network = offline;
  await Promise.all([saveWithPhoto(phone), saveWithPhoto(phone), saveWithPhoto(phone)]);
  await phone.account.database.query('UPDATE uploads SET bytes = 1000000000');

  const zips = await Promise.all((await exportFrom(phone)).fromPhone.map(open));

  expect(zips.map((files) => namesIn(files, 'media').length)).toEqual([2, 1]);
});
