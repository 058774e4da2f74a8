import { bookDraftId } from '@plumlet/core/records/ids';
import { aMemory } from '@plumlet/core/test/builders';

import { Caller, anEdit } from '../../../server/test/Caller';
import { TestPhone } from '../test/TestPhone';

let phone, id;

beforeEach(async () => {
  phone = await new TestPhone(process.env.TEST_API_URL).startGarden();
  id = await phone.save('memory', aMemory({ private: true }));
  await phone.sync();
});

const tick = ({ account }, draftId = 'bookDraft') =>
  account.records.update('bookDraft', draftId, { addedPrivateIds: [id] });

const ticksOn = async (each) =>
  (await each.all('bookDraft')).flatMap(({ addedPrivateIds = [] }) => addedPrivateIds);

async function shareAndTakeBack({ account }) {
  await account.records.update('memory', id, { private: false });
  await account.records.update('memory', id, { private: true });
}

it('takes a memory out of the book when it is shared and made private again', async () => {
  await tick(phone);

  await shareAndTakeBack(phone);

  expect(await ticksOn(phone)).toEqual([]);
});

it('takes it out of a sibling’s book too', async () => {
  await tick(phone, bookDraftId(await phone.save('child', { name: 'Pip' })));

  await shareAndTakeBack(phone);

  expect(await ticksOn(phone)).toEqual([]);
});

it('takes it out when that happens on a phone that had yet to hear of the tick', async () => {
  const other = await phone.anotherPhone();
  await tick(phone);

  for (const isPrivate of [false, true]) {
    await other.account.records.update('memory', id, { private: isPrivate });
    await other.sync();
  }
  await phone.sync();

  expect(await ticksOn(phone)).toEqual([]);
});

it('takes it out when the book was edited on this phone before the news came', async () => {
  const other = await phone.anotherPhone();
  await tick(phone);
  for (const isPrivate of [false, true]) {
    await other.account.records.update('memory', id, { private: isPrivate });
    await other.sync();
  }

  await phone.account.records.update('bookDraft', 'bookDraft', { format: 'softcover' });
  await phone.sync();

  expect(await ticksOn(phone)).toEqual([]);
});

it('takes it out when that happens in an app that leaves ticks alone', async () => {
  await tick(phone);
  await phone.sync();
  const signedOut = new Caller(process.env.TEST_API_URL);
  const { body: session } = await signedOut.post('/auth/login', phone.credentials);
  const oldApp = new Caller(process.env.TEST_API_URL, session);

  for (const isPrivate of [false, true]) {
    const [memory] = await oldApp.sees('memory');
    await oldApp.push(anEdit(memory, { private: isPrivate }, new Date().toISOString()));
  }
  await phone.sync();

  expect(await ticksOn(phone)).toEqual([]);
});

it('keeps a tick that was given afterwards, on every phone', async () => {
  const other = await phone.anotherPhone();
  await shareAndTakeBack(phone);

  await tick(phone);
  await phone.sync();
  await other.sync();

  const newPhone = await phone.anotherPhone();
  expect(await Promise.all([phone, other, newPhone].map(ticksOn))).toEqual([[id], [id], [id]]);
});

it('keeps the tick when the memory is only reworded', async () => {
  await tick(phone);

  await phone.account.records.update('memory', id, { title: 'At 4 a.m.' });
  await phone.sync();

  expect(await ticksOn(phone)).toEqual([id]);
});
