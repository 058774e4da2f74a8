import { sharedServer } from '../../../server/test/testServer';
import { backUpAgain, backUpOnAnyNetwork } from '../journal/backup';
import { catchUp } from '../photos/catchUp';
import { saveClipMemory } from '../test/clips';
import { exportFrom } from '../test/exportFrom';
import { savePhotoMemory } from '../test/photoMemory';
import { photoStandIn } from '../test/photoStandIn';
import { answering, online, onlyFor, TestPhone } from '../test/TestPhone';
import { usesMobileData } from './UploadQueue';

const server = sharedServer();

let phone;
beforeEach(async () => {
  phone = await new TestPhone(server.url).startGarden();
  phone.isOnMobileData = true;
});

async function countLeftAfterSync() {
  await phone.sync();
  return (await phone.account.uploads.waiting()).count;
}

async function catchUpWith(count) {
  phone.library = Array.from({ length: count }, () => ({}));
  const source = photoStandIn(phone);
  const memories = (await source.pickFromLibrary()).map((photo) => ({
    occurredAt: '2026-03-23T10:00:00+01:00',
    photos: [photo],
  }));
  const { signal } = new AbortController();
  await catchUp(phone.account, source, {
    memories,
    isPrivate: false,
    signal,
    onProgress: () => {},
  });
}

it('sends the words and a new photo, past a batch that waits', async () => {
  await catchUpWith(11);
  await savePhotoMemory(phone);

  expect(await countLeftAfterSync()).toBe(11);
  expect(await phone.account.pusher.countUnsent()).toBe(0);
});

it('sends a small catching up at once', async () => {
  await catchUpWith(2);

  expect(await countLeftAfterSync()).toBe(0);
});

it('stops a batch when the Wi-Fi is left behind', async () => {
  await catchUpWith(11);
  phone.isOnMobileData = false;
  phone.network = onlyFor('/media', (_request, send) => {
    phone.isOnMobileData = true;
    return send();
  });

  expect(await countLeftAfterSync()).toBe(10);
});

describe('a clip', () => {
  beforeEach(() => saveClipMemory(phone));

  it('waits, while its still goes', async () => {
    expect(await countLeftAfterSync()).toBe(1);
  });

  it('goes once there is Wi-Fi', async () => {
    await phone.sync();
    phone.isOnMobileData = false;

    expect(await countLeftAfterSync()).toBe(0);
  });

  it('goes when the parent allows mobile data', async () => {
    await phone.account.database.write((transaction) => usesMobileData.write(transaction, true));

    expect(await countLeftAfterSync()).toBe(0);
  });

  it('goes for an export', async () => {
    expect((await exportFrom(phone)).fromPhone).toEqual([]);
  });

  it('still waits when the backup is retried', async () => {
    phone.isOnMobileData = false;
    await phone.trySync(onlyFor('/media', answering(500)));
    Object.assign(phone, { isOnMobileData: true, network: online });

    await backUpAgain(phone.account);

    expect(await countLeftAfterSync()).toBe(1);
  });

  it('waits again once “Send now” has kept failing', async () => {
    await phone.account.uploads.stopWaitingForWifi();
    await phone.trySync(onlyFor('/media', answering(507, { code: 'storage_full' })));

    await phone.sync();

    expect(phone.account.uploads.awaitsWifi.get()).toBe(true);
  });

  it('still waits if it was added after “Send now”', async () => {
    await backUpOnAnyNetwork(phone.account);
    await saveClipMemory(phone);

    expect(await countLeftAfterSync()).toBe(1);
  });
});
