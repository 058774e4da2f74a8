import { sharedServer } from '../../../server/test/testServer';
import { readBackup } from '../journal/backup';
import { moveClock } from '../test/faults';
import { savePhotoMemory } from '../test/photoMemory';
import { offline, onlyFor, TestPhone } from '../test/TestPhone';

const server = sharedServer();

let phone, tablet;
beforeEach(async () => {
  phone = await new TestPhone(server.url).startGarden();
  tablet = await phone.anotherPhone();
  await savePhotoMemory(phone);
  await phone.account.sync.records();
});
afterEach(() => jest.restoreAllMocks());

const filesElsewhere = async ({ account }) => (await readBackup(account)).filesElsewhere;

it('knows, also after a restart, of a photo that another phone has yet to upload', async () => {
  await tablet.sync();

  await tablet.restart();

  expect(await filesElsewhere(tablet)).toBe(1);
});

it('doesn’t call a photo backed up before the server has said so', async () => {
  await tablet.trySync(onlyFor('/book/awaited-files', offline));

  expect(await filesElsewhere(tablet)).toBe(1);
});

it('never takes its own upload for another phone’s', async () => {
  await phone.account.uploads.sendAll();

  expect(await filesElsewhere(phone)).toBe(0);
});

it('learns when the photo has arrived', async () => {
  await tablet.sync();
  await phone.sync();
  moveClock(15_000);

  await tablet.sync();

  expect(await filesElsewhere(tablet)).toBe(0);
});
