import { randomUUID } from 'node:crypto';

import { layoutBook } from '@plumlet/core/book/layoutBook';
import { FIRST_CHILD_ID } from '@plumlet/core/records/ids';
import { aCycleDay, aMemory } from '@plumlet/core/test/builders';

import { sharedServer } from '../../../server/test/testServer';
import { saveClipMemory } from '../test/clips';
import { offline, TestPhone } from '../test/TestPhone';
import { editBookDraft, filesOnlyOnThisPhone, readBookInput } from './journal';
import { makePressFiles, NeedsAnotherLook, pdfName } from './pressFiles';

const server = sharedServer();

const aPhone = () => new TestPhone(server.url).startGarden({ babyName: 'Zoë' });

async function previewOn({ account }) {
  const input = await readBookInput(account);
  const [volume] = layoutBook(input).volumes;
  return { volume, input };
}

async function withPhotos(phone, count) {
  const photos = await Promise.all(Array.from({ length: count }, () => phone.addPhoto()));
  return { photos, mediaIds: photos.map(({ id }) => id) };
}

it('previews a private memory that the parent added', async () => {
  const phone = await aPhone();
  const id = await phone.save('memory', aMemory({ title: 'Mine, added', private: true }));
  await editBookDraft(phone.account, FIRST_CHILD_ID, () => ({ addedPrivateIds: [id] }));

  const { volume } = await previewOn(phone);

  expect(JSON.stringify(volume)).toContain('Mine, added');
});

it('reads no cycle data for the book', async () => {
  const phone = await aPhone();
  await phone.save('cycleDay', aCycleDay({ note: 'Cramps' }), 'cycleDay:2025-05-01');
  await phone.sync();

  expect(JSON.stringify(await readBookInput(phone.account))).not.toContain('Cramps');
});

it('sends only the files that the book needs over mobile data', async () => {
  const phone = await aPhone();
  phone.isOnMobileData = true;
  await saveClipMemory(phone);
  await editBookDraft(phone.account, FIRST_CHILD_ID, () => ({ voicesInPrint: true }));
  const unprinted = await saveClipMemory(phone, {}, { private: true });

  await makePressFiles(phone.account, await previewOn(phone));

  expect(await filesOnlyOnThisPhone(phone.account)).toEqual([unprinted.clipId]);
});

describe('with a memory and its photo only on the phone', () => {
  const steps = new Set();
  let build;

  beforeAll(async () => {
    const phone = await aPhone();
    await phone.save('memory', aMemory({ type: 'photo', ...(await withPhotos(phone, 1)) }));
    build = await makePressFiles(phone.account, await previewOn(phone), {
      onStep: ({ name }) => steps.add(name),
    });
  });

  it('syncs and uploads before it builds', () => {
    expect([...steps]).toEqual(['syncing', 'uploading', 'building']);
  });

  it('makes the files', () => {
    expect(build.status).toBe('ready');
  });
});

it('makes the previewed pages though the partner has added a memory since', async () => {
  const phone = await aPhone();
  const partner = await phone.addPartner();
  const previewed = await previewOn(phone);
  await partner.save('memory', aMemory());
  await partner.sync();

  expect(await makePressFiles(phone.account, previewed)).toMatchObject({ status: 'ready' });
});

it('asks for another look when a memory on the pages has since turned private', async () => {
  const phone = await aPhone();
  const partner = await phone.addPartner();
  const id = await partner.save('memory', aMemory());
  await partner.sync();
  await phone.sync();
  const previewed = await previewOn(phone);
  await partner.account.records.update('memory', id, { private: true });
  await partner.sync();

  await expect(makePressFiles(phone.account, previewed)).rejects.toThrow(NeedsAnotherLook);
});

it('points to Backup when the book holds a memory that the server refused', async () => {
  const phone = await aPhone();
  await phone.save('memory', aMemory());
  await phone.account.database.write((transaction) =>
    transaction.query(`UPDATE records SET rejection = 'Refused' WHERE kind = 'memory'`),
  );

  const making = makePressFiles(phone.account, await previewOn(phone));

  await expect(making).rejects.toThrow('Backup, in Settings');
});

it('says where a photo is when no phone has uploaded it', async () => {
  const phone = await aPhone();
  await phone.save('memory', aMemory({ type: 'photo', mediaIds: [randomUUID()] }));

  const making = makePressFiles(phone.account, await previewOn(phone));

  await expect(making).rejects.toThrow('only on the phone that added them');
});

it('keeps following a build through a break in the connection', async () => {
  const phone = await aPhone();
  let drops = 2;
  phone.network = (request, send) =>
    request.url.startsWith('/book/builds/') && drops-- > 0 ? offline(request) : send();

  const build = await makePressFiles(phone.account, await previewOn(phone));

  expect(build.status).toBe('ready');
});

it.each([
  ['The story of you', 1, 'The story of you - pages.pdf'],
  ['../Zoë & 宝宝', 2, 'Zoë 宝宝 - Volume 1 of 2 - pages.pdf'],
  ['👶🏽', 1, 'Keepsake book - pages.pdf'],
])('names the file of "%s" in %i volumes', (title, volumeCount, name) => {
  expect(pdfName({ title, number: 1, volumeCount }, 'pages')).toBe(name);
});
