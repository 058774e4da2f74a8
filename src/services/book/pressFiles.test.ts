import { randomUUID } from 'node:crypto';

import { layoutBook } from '@plumlet/core/book/layoutBook';
import { FIRST_CHILD_ID } from '@plumlet/core/records/ids';
import { aBirthStory, aCycleDay, aMemory } from '@plumlet/core/test/builders';

import { readBookInput as readOnServer } from '../../../server/book/readBookInput';
import { testServer } from '../../../server/test/testServer';
import { offline, TestPhone } from '../test/TestPhone';
import { IncrementalLayout } from './IncrementalLayout';
import { editBookDraft, readBookInput, sharedJournalStamp } from './journal';
import { makePressFiles, PagesChanged, pdfName } from './pressFiles';

const server = testServer();

const aPhone = () => new TestPhone(server.url).startGarden({ babyName: 'Zoë' });

async function previewOn({ account }) {
  const input = await readBookInput(account);
  const [volume] = (await new IncrementalLayout().layOut(input)).volumes;
  return { volume, input, journalStamp: await sharedJournalStamp(account) };
}

async function withPhotos(phone, count) {
  const photos = await Promise.all(Array.from({ length: count }, () => phone.addPhoto()));
  return { photos, mediaIds: photos.map(({ id }) => id) };
}

/** Both parents' memories, private and shared, and every kind of choice. */
async function aPhoneWithEverything() {
  const phone = await aPhone();
  const partner = await phone.addPartner();
  await partner.save('memory', aMemory({ type: 'letter', text: 'Zoë Таня 👶🏽 宝宝 '.repeat(300) }));
  await partner.save('memory', aMemory({ title: 'Theirs alone', private: true }));
  await partner.save('bookDraft', { title: 'Their own book' }, 'bookDraft');
  await partner.sync();

  const album = await withPhotos(phone, 3);
  const [first, second, third] = album.mediaIds;
  const albumId = await phone.save('memory', aMemory({ type: 'photo', ...album }));
  const addedId = await phone.save('memory', aMemory({ title: 'Mine, added', private: true }));
  await phone.save('memory', aMemory({ deletedAt: '2026-03-24T10:00:00+01:00' }));
  await phone.save('birthStory', aBirthStory(await withPhotos(phone, 1)), 'birthStory');
  await phone.save('pregnancy', { dueDate: '2026-03-20', endedOn: null });
  await phone.save('chapterDetails', { title: 'Ours', coverPhotoId: first }, 'chapter:month-1');
  await editBookDraft(phone.account, FIRST_CHILD_ID, () => ({
    title: '<b>&"',
    theme: 'plum',
    coverPhotoId: first,
    leftOutIds: [second],
    addedPrivateIds: [addedId],
    fullPagePhotoIds: [third],
    arrangements: [{ id: albumId, variant: 1 }],
    crops: [{ id: first, y: 0.1, x: 1 / 3 }],
  }));
  await phone.sync();
  return phone;
}

it('lays out the same pages on the phone and on the server', async () => {
  const phone = await aPhoneWithEverything();

  const { volume } = await previewOn(phone);
  const onServer = layoutBook(await readOnServer(server.dependencies.pool, phone.account.userId));

  expect(JSON.stringify(onServer.volumes)).toBe(JSON.stringify([volume]));
});

it('previews a private memory that the parent added', async () => {
  const phone = await aPhone();
  const id = await phone.save('memory', aMemory({ title: 'Mine, added', private: true }));
  await editBookDraft(phone.account, FIRST_CHILD_ID, () => ({ addedPrivateIds: [id] }));

  const { volume } = await previewOn(phone);

  expect(JSON.stringify(volume)).toContain('Mine, added');
});

it.each([
  ['phone', (account) => readBookInput(account)],
  ['server', (account) => readOnServer(server.dependencies.pool, account.userId)],
])('reads no cycle data for the book on the %s', async (_, readInput) => {
  const phone = await aPhone();
  await phone.save('cycleDay', aCycleDay({ note: 'Cramps' }), 'cycleDay:2025-05-01');
  await phone.sync();

  expect(JSON.stringify(await readInput(phone.account))).not.toContain('Cramps');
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

it('asks for another look when the partner added a memory after the preview', async () => {
  const phone = await aPhone();
  const partner = await phone.addPartner();
  const previewed = await previewOn(phone);
  await partner.save('memory', aMemory());
  await partner.sync();

  await expect(makePressFiles(phone.account, previewed)).rejects.toThrow(PagesChanged);
});

it('asks for another look when the choices changed on the parent’s other phone', async () => {
  const phone = await aPhone();
  await phone.sync();
  const other = await phone.anotherPhone();
  const previewed = await previewOn(phone);
  await editBookDraft(other.account, FIRST_CHILD_ID, () => ({ theme: 'plum' }));
  await other.sync();

  await expect(makePressFiles(phone.account, previewed)).rejects.toThrow(PagesChanged);
});

it('asks for an update when the server lays the same journal out differently', async () => {
  const phone = await aPhone();
  phone.network = (request, send) => {
    if (request.url === '/book/builds') {
      request.data = JSON.stringify({ volume: 1, fingerprint: '0'.repeat(64) });
    }
    return send();
  };

  const making = makePressFiles(phone.account, await previewOn(phone));

  await expect(making).rejects.toThrow('Update the app');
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
  ['../Zoë & 宝宝', 2, 'Zoë 宝宝 2 - pages.pdf'],
  ['👶🏽', 1, 'Keepsake book - pages.pdf'],
])('names the file of "%s", volume %i', (title, number, name) => {
  expect(pdfName({ title, number }, 'pages')).toBe(name);
});
