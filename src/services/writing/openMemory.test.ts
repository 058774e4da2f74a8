import { aMemory } from '@plumlet/core/test/builders';
import { blankValues, memoryOf, valuesOf } from '@plumlet/core/writing/memoryValues';

import { sharedServer } from '../../../server/test/testServer';
import { deleteMemory, restoreMemory } from '../journal/recentlyDeleted';
import { TestPhone } from '../test/TestPhone';
import { countDrafts } from '../store/memoryDrafts';
import { openMemory, openNewMemory, openSavedMemory } from './openMemory';

const server = sharedServer();

let phone;
beforeEach(async () => {
  phone = await new TestPhone(server.url).startGarden();
});

async function leaveDraft(type) {
  const { id, draft } = await openMemory(phone.account, phone.account.newId());
  await draft.keep({ base: null, values: blankValues(type), mediaIds: [] });
  return id;
}

async function leaveEdit(mediaIds = []) {
  const id = await phone.save('memory', aMemory({ mediaIds }));
  const { saved, draft } = await openSavedMemory(phone.account, id);
  await draft.keep({ base: saved, values: valuesOf(saved), mediaIds });
  return id;
}

it('prefers the draft of the type that was asked for', async () => {
  const letter = await leaveDraft('letter');
  await leaveDraft('photo');

  expect((await openNewMemory(phone.account, { type: 'letter' })).id).toBe(letter);
});

it('starts a photo memory at once, with an unfinished letter on offer', async () => {
  const letter = await leaveDraft('letter');

  expect(await openNewMemory(phone.account, { type: 'photo' })).toMatchObject({
    draft: { restored: null },
    offeredDraft: { id: letter },
  });
});

it('starts afresh in a chapter, with another chapter’s draft on offer', async () => {
  const id = await leaveDraft('photo');

  expect(await openNewMemory(phone.account, { type: 'photo', chapterId: 'month-1' })).toMatchObject(
    {
      draft: { restored: null },
      offeredDraft: { id },
    },
  );
});

it('doesn’t count an unfinished edit of a deleted memory', async () => {
  await deleteMemory(phone.account, await leaveEdit());

  expect(await countDrafts(phone.account.database)).toBe(0);
});

it('offers an unfinished edit again once its memory is restored', async () => {
  const id = await leaveEdit();
  await deleteMemory(phone.account, id);
  await phone.restart();

  await restoreMemory(phone.account, id);

  expect((await openNewMemory(phone.account, { type: 'moment' })).otherDrafts).toMatchObject([
    { id },
  ]);
});

it('brings an unfinished edit back as private once its memory has turned private', async () => {
  const id = await leaveEdit();
  await phone.account.records.update('memory', id, { private: true });

  const { draft, saved } = await openSavedMemory(phone.account, id);
  const { values } = draft.resume(saved, { toValues: valuesOf, toData: memoryOf });

  expect(values.private).toBe(true);
});

it('brings an unfinished edit back with Private unticked, as it was left', async () => {
  const id = await phone.save('memory', aMemory({ private: true }));
  const { saved, draft } = await openSavedMemory(phone.account, id);
  await draft.keep({ base: saved, values: { ...valuesOf(saved), private: false }, mediaIds: [] });

  const reopened = await openSavedMemory(phone.account, id);
  const { values } = reopened.draft.resume(saved, { toValues: valuesOf, toData: memoryOf });

  expect(values.private).toBe(false);
});

it('doesn’t offer an unfinished edit as a new memory', async () => {
  await leaveEdit();

  expect((await openNewMemory(phone.account, { type: 'moment' })).draft.restored).toBeNull();
});

it('lets go of the photos in an unfinished edit once its memory is purged', async () => {
  const id = await leaveEdit([(await phone.addPhoto()).id]);
  await phone.save('memory', null, id);

  await phone.restart();
  await phone.sync();

  expect(phone.mediaFiles()).toEqual([]);
});
