import { aMemory } from '@plumlet/core/test/builders';
import { screen, waitFor } from '@testing-library/react-native';

import { AppPhone, tap } from '../../e2e/support/AppPhone';
import { Draft } from '../services/store/Draft';
import { saveClipMemory } from '../services/test/clips';
import { moveClock } from '../services/test/faults';
import { answering, offline, online, onlyFor } from '../services/test/TestPhone';

let phone;
beforeEach(async () => {
  phone = await new AppPhone().startGarden();
  const photo = await phone.addPhoto();
  await phone.save('memory', aMemory({ type: 'photo', photos: [photo], mediaIds: [photo.id] }));
});

async function openSettings() {
  await phone.openTab('Settings');
}

function failNextUpload(network) {
  phone.network = onlyFor('/media', jest.fn(online).mockImplementationOnce(network));
}

/** The third fails at the next launch, which tries every file again. */
async function failThreeUploads() {
  for (let attempt = 0; attempt < 2; attempt++) {
    await phone.restart();
    await phone.trySync(onlyFor('/media', answering(500)));
  }
  failNextUpload(answering(500));
}

it('says how much is only on this phone while it is offline', async () => {
  phone.network = offline;

  await openSettings();

  expect(await screen.findByText(/You’re offline/)).toBeOnTheScreen();
  expect(screen.getByText('1 change and 1 file (0.1 MB) only on this phone')).toBeOnTheScreen();
});

it('says that everything is backed up once the phone is online again', async () => {
  phone.network = offline;
  await openSettings();

  await phone.reconnect();

  expect(await screen.findByText('Everything is backed up')).toBeOnTheScreen();
});

describe('with a draft', () => {
  beforeEach(async () => {
    const draft = await Draft.open(phone.account.database, 'birthStory');
    await draft.keep({ values: { text: 'It began in the bakery queue' }, mediaIds: [] });
    await openSettings();
  });

  it('says that it is only on this phone', async () => {
    expect(await screen.findByText('1 draft only on this phone')).toBeOnTheScreen();
  });

  it('warns before signing out', async () => {
    await tap('Sign out');

    expect(await screen.findByText('1 draft is only on this phone')).toBeOnTheScreen();
  });
});

it('opens a rejected memory from its reason', async () => {
  await phone.trySync(onlyFor('/sync/push', answering(413)));
  await openSettings();

  await tap(/too long to send/);

  expect(await screen.findByRole('heading', { name: 'First bath' })).toBeOnTheScreen();
  expect(screen.getByText(/too long to send/)).toBeOnTheScreen();
});

it('doesn’t say that it is backing up once an upload has broken off', async () => {
  failNextUpload(offline);

  await openSettings();

  expect(await screen.findByText(/The upload stopped part-way/)).toBeOnTheScreen();
  expect(screen.queryByText('Backing up now.')).toBeNull();
});

it('retries a failed upload from Settings', async () => {
  failNextUpload(answering(500));
  await openSettings();

  await tap('Retry backup');

  expect(await screen.findByText('Everything is backed up')).toBeOnTheScreen();
});

it('retries a failed upload from the badge on its memory', async () => {
  await failThreeUploads();
  await phone.open();

  await tap(/Not backed up yet/);

  await waitFor(async () => expect((await phone.account.uploads.waiting()).count).toBe(0));
});

it('says that a clip waits for Wi-Fi, and sends it when asked', async () => {
  phone.isOnMobileData = true;
  await saveClipMemory(phone);
  await openSettings();
  await screen.findByText('Clips and large batches of photos wait for Wi-Fi.');

  await tap('Send now');

  expect(await screen.findByText('Everything is backed up')).toBeOnTheScreen();
});

it('frees the space of what was backed up last week', async () => {
  const clock = moveClock(-7 * 86_400_000);
  await phone.sync();
  clock.mockRestore();
  await phone.openScreen('Storage');

  await tap('Free up 0.1 MB');

  await screen.findByText('0.1 MB freed.');
  expect(screen.queryByText(/^Free up/)).toBeNull();
});
