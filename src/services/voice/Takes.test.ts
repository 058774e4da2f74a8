import { blankValues, mediaIdsOf } from '@plumlet/core/writing/memoryValues';

import { sharedServer } from '../../../server/test/testServer';
import { openMemoryDraft, readMemoryDrafts } from '../store/memoryDrafts';
import { TestMicrophone } from '../test/audioStandIns';
import { fillUp } from '../test/faults';
import { TestPhone } from '../test/TestPhone';

const server = sharedServer();

let phone, microphone;
beforeEach(async () => {
  phone = await new TestPhone(server.url).startGarden();
  microphone = new TestMicrophone(phone.folder);
});

async function beginTake({ isPrivate = false } = {}) {
  const { takeName } = await microphone.start();
  await phone.account.takes.begin(takeName, { memoryId: 'lullaby', isPrivate });
  microphone.hear({ durationMs: 130_000 });
  return takeName;
}

async function keepDraft(fields) {
  const draft = await openMemoryDraft(phone.account.database, 'lullaby');
  const values = { ...blankValues('voice'), ...fields };
  await draft.keep({ base: null, values, mediaIds: mediaIdsOf(values) });
}

async function recoveredDrafts() {
  await phone.account.takes.recover(microphone.takeFiles);
  return (await readMemoryDrafts(phone.account.database)).map(({ values }) => values);
}

it('makes one draft of a take that was cut off', async () => {
  await beginTake();
  await phone.restart();

  await recoveredDrafts();

  expect(await recoveredDrafts()).toMatchObject([{ recording: { durationMs: 130_000 } }]);
});

it('puts it with the words that were typed for it', async () => {
  await keepDraft({ title: 'The hiccups' });
  await beginTake();

  await phone.restart();

  expect(await recoveredDrafts()).toMatchObject([
    { title: 'The hiccups', recording: { durationMs: 130_000 } },
  ]);
});

it('keeps the recording that it was to replace too', async () => {
  await keepDraft({ recording: { id: 'first', durationMs: 9000 } });
  await beginTake();

  await phone.restart();

  const drafts = await recoveredDrafts();
  expect(drafts.map(({ recording }) => recording.durationMs)).toEqual([130_000, 9000]);
});

it('recovers a take that follows an unreadable one', async () => {
  await beginTake();
  await beginTake();
  await phone.restart();
  jest.spyOn(microphone.takeFiles, 'toM4a').mockRejectedValueOnce(new Error('Unreadable'));

  await expect(recoveredDrafts()).rejects.toThrow('Unreadable');

  expect(await readMemoryDrafts(phone.account.database)).toHaveLength(1);
});

it('keeps a private take private', async () => {
  await beginTake({ isPrivate: true });

  await phone.restart();

  expect(await recoveredDrafts()).toMatchObject([{ private: true }]);
});

it('makes a take from a former family private', async () => {
  await beginTake();
  await phone.restart();

  await phone.join(await new TestPhone(server.url).startGarden());

  expect(await recoveredDrafts()).toMatchObject([{ private: true }]);
});

it('leaves a take that is under way alone', async () => {
  await beginTake();

  expect(await recoveredDrafts()).toEqual([]);
});

it('recovers a take that was finished just before a crash', async () => {
  await phone.account.takes.finish(microphone.takeFiles, await beginTake());

  await phone.restart();

  expect(await recoveredDrafts()).toHaveLength(1);
});

it('doesn’t offer a take that its form kept and the parent then removed', async () => {
  const recording = await phone.account.takes.finish(microphone.takeFiles, await beginTake());
  await keepDraft({ recording });
  await keepDraft({ recording: null });

  await phone.restart();

  expect(await recoveredDrafts()).toMatchObject([{ recording: null }]);
});

it('holds on to a take until a full phone has room', async () => {
  await beginTake();
  const makeRoom = await fillUp(phone);
  await recoveredDrafts().catch(() => {});

  await makeRoom();

  expect(await recoveredDrafts()).toHaveLength(1);
});

it('leaves no second copy of a take on a full phone', async () => {
  await beginTake();
  await fillUp(phone);

  await recoveredDrafts().catch(() => {});

  expect(phone.mediaFiles()).toEqual([]);
});

describe('deleting one of a phone’s two accounts', () => {
  let othersTake, ownTake;
  beforeEach(async () => {
    phone.services.microphone = microphone;
    othersTake = await beginTake();
    await phone.session.signOut();
    phone.credentials.email = `second.${phone.credentials.email}`;
    await phone.register();
    ownTake = await beginTake();

    await phone.session.deleteAccount(phone.credentials.password);
  });

  it('removes its take', () => {
    expect(microphone.takes.has(ownTake)).toBe(false);
  });

  it('leaves the other account’s take', () => {
    expect(microphone.takes.has(othersTake)).toBe(true);
  });
});
