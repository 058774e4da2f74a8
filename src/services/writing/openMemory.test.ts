import { aMemory } from '@plumlet/core/test/builders';
import { blankValues } from '@plumlet/core/writing/memoryValues';

import { testServer } from '../../../server/test/testServer';
import { TestPhone } from '../test/TestPhone';
import { openBlankMemory, openNewMemory, openSavedMemory } from './openMemory';

const server = testServer();

let phone;
beforeEach(async () => {
  phone = await new TestPhone(server.url).startGarden();
});

async function leaveDraft(type) {
  const { id, draft } = await openBlankMemory(phone.account);
  await draft.keep({ values: blankValues(type), mediaIds: [] });
  return id;
}

async function leaveEdit(mediaIds = []) {
  const id = await phone.save('memory', aMemory({ mediaIds }));
  const { saved, draft } = await openSavedMemory(phone.account, id);
  await draft.keep({ values: saved, mediaIds });
  return id;
}

it('prefers the draft of the type that was asked for', async () => {
  const letter = await leaveDraft('letter');
  await leaveDraft('photo');

  expect((await openNewMemory(phone.account, 'letter')).id).toBe(letter);
});

it('falls back on the newest draft of any type', async () => {
  await leaveDraft('letter');
  const newest = await leaveDraft('voice');

  expect((await openNewMemory(phone.account, 'photo')).id).toBe(newest);
});

it('doesn’t offer an unfinished edit as a new memory', async () => {
  await leaveEdit();

  expect((await openNewMemory(phone.account, null)).draft.restored).toBeNull();
});

it('lets go of the photos in an unfinished edit once its memory is purged', async () => {
  const id = await leaveEdit([(await phone.addPhoto()).id]);
  await phone.save('memory', null, id);

  await openNewMemory(phone.account, null);
  await phone.sync();

  expect(phone.mediaFiles()).toEqual([]);
});
