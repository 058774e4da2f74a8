import { sharedServer } from '../../../server/test/testServer';
import { PhoneValue } from '../store/PhoneValue';
import { saveClipMemory } from '../test/clips';
import { moveClock } from '../test/faults';
import { savePhotoMemory } from '../test/photoMemory';
import { answering, offline, proxyAnswering, TestPhone } from '../test/TestPhone';
import { DAYS_KEPT_AFTER_SENDING, freeSpace, readSpace, trimDownloads } from './space';

const server = sharedServer();

let phone, photoId;
beforeEach(async () => {
  phone = await new TestPhone(server.url).startGarden();
  photoId = await savePhotoMemory(phone);
  await phone.sync();
});

afterEach(() => jest.restoreAllMocks());

const letDaysPass = () => moveClock(DAYS_KEPT_AFTER_SENDING * 86_400_000);

const hasInFull = (owner, id) => owner.mediaFiles().includes(`${id}.jpg`);

it('keeps what was only just sent, which the server’s last backup lacks', async () => {
  await freeSpace(phone.account);

  expect(hasInFull(phone, photoId)).toBe(true);
});

describe('freeing space', () => {
  beforeEach(letDaysPass);

  it('leaves only the thumbnails of what is backed up', async () => {
    await saveClipMemory(phone);
    await phone.sync();
    letDaysPass();

    await freeSpace(phone.account);

    expect(phone.mediaFiles().map((name) => name.slice(36))).toEqual(['.thumb.jpg', '.thumb.jpg']);
  });

  it('frees as much as it offered', async () => {
    const { spareBytes } = await readSpace(phone.account);

    expect(await freeSpace(phone.account)).toEqual({ freedBytes: spareBytes, keptCount: 0 });
  });

  it('gets a photo back when it is opened', async () => {
    await freeSpace(phone.account);

    await phone.account.media.uriOf(photoId, 'photo');

    expect(hasInFull(phone, photoId)).toBe(true);
  });

  it.each([
    ['the server has lost', answering(404)],
    ['a sign-in page answers for', proxyAnswering(200)],
    ['can’t be asked about', offline],
  ])('keeps a file that %s', async (_case, network) => {
    phone.network = network;

    await freeSpace(phone.account).catch(() => {});

    expect(hasInFull(phone, photoId)).toBe(true);
  });

  it('doesn’t offer a file that is still to be sent', async () => {
    await savePhotoMemory(phone);
    await phone.account.sync.records();

    expect((await readSpace(phone.account)).spare).toMatchObject([{ id: photoId }]);
  });

  it('doesn’t offer a draft’s file, which the server may let go', async () => {
    await phone.account.database.write((transaction) =>
      new PhoneValue('draft').write(transaction, { mediaIds: [photoId] }),
    );

    expect((await readSpace(phone.account)).spare).toEqual([]);
  });

  it('doesn’t offer a recently deleted memory’s file', async () => {
    await saveClipMemory(phone, {}, { deletedAt: new Date().toISOString() });
    await phone.sync();
    letDaysPass();

    expect((await readSpace(phone.account)).spare).toMatchObject([{ id: photoId }]);
  });
});

describe('full-size downloads', () => {
  it('make way for those that were opened since', async () => {
    const laterId = await savePhotoMemory(phone);
    await phone.sync();
    const tablet = await phone.anotherPhone();
    for (const id of [photoId, laterId, photoId]) await tablet.account.media.uriOf(id, 'photo');

    await trimDownloads(tablet.account, (await readSpace(tablet.account)).spareBytes - 1);

    expect([photoId, laterId].map((id) => hasInFull(tablet, id))).toEqual([true, false]);
  });

  it('never include the phone’s own photos', async () => {
    await phone.account.media.uriOf(photoId, 'photo');
    letDaysPass();

    await trimDownloads(phone.account, 0);

    expect(hasInFull(phone, photoId)).toBe(true);
  });
});
