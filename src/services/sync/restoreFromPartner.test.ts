import { randomUUID } from 'node:crypto';

import { aBirthStory, someLines } from '@plumlet/core/test/builders';

import { mediaFolder } from '../../../server/files/keys';
import { restorableServer } from '../../../server/restore/test/restorableServer';
import { endPartnership } from '../family/changeFamily';
import { offline, onlyFor, TestPhone } from '../test/TestPhone';
import { addRecording, aSyncedMemory, edit, signInAgain, sync, textsOn } from './test/restoreSteps';

const server = restorableServer();

let owner, partner;
beforeEach(async () => {
  owner = await new TestPhone(server.url).startGarden();
  partner = await owner.addPartner();
});

describe('a memory newer than the backup, whose author’s phone is lost', () => {
  let id, photo;
  beforeEach(async () => {
    await server.backUp();
    photo = await owner.addPhoto();
    id = await aSyncedMemory(owner, { text: 'The last copy', mediaIds: [photo.id] });
    await partner.sync();
    await partner.account.media.uriOf(photo.id, 'photo');
  });

  async function restoreWithPartnersPhone() {
    await server.restore();
    await signInAgain(partner);
    return owner.anotherPhone();
  }

  it('comes back from the other parent’s phone as its author’s', async () => {
    const newPhone = await restoreWithPartnersPhone();

    expect(await newPhone.account.records.get('memory', id)).toMatchObject({
      authorId: newPhone.account.userId,
      data: { text: 'The last copy' },
    });
  });

  it('comes back though it had been deleted and brought back', async () => {
    for (const deletedAt of [new Date().toISOString(), null]) {
      await edit(owner, id, { deletedAt });
      await sync(owner, partner);
    }

    expect(await textsOn(await restoreWithPartnersPhone())).toEqual(['The last copy']);
  });

  it('comes back with its photo', async () => {
    const newPhone = await restoreWithPartnersPhone();

    expect(newPhone.mediaFiles()).toEqual([`${photo.id}.thumb.jpg`]);
  });

  it('takes that photo along when its author then makes it private', async () => {
    const newPhone = await restoreWithPartnersPhone();

    await edit(newPhone, id, { private: true });
    await newPhone.sync();

    await expect(partner.account.api.get(`/media/${photo.id}`)).rejects.toThrow('couldn’t find');
  });

  it.each([
    ['made private', () => edit(owner, id, { private: true })],
    ['deleted', () => edit(owner, id, { deletedAt: new Date().toISOString() })],
    ['deleted for good', () => owner.save('memory', null, id)],
  ])('stays away from the other parent if it was %s', async (_, withdraw) => {
    await withdraw();
    await owner.sync();

    await restoreWithPartnersPhone();

    expect(await partner.all('memory')).toEqual([]);
  });
});

it('doesn’t let the owner’s phone share again a memory that left with a returning partner', async () => {
  await server.backUp();
  await aSyncedMemory(partner);
  await owner.sync();
  await endPartnership(partner.account);
  await partner.join(await owner.anotherPhone());

  await server.restore();
  await signInAgain(owner);

  expect(await owner.all('memory')).toEqual([]);
});

it('gives an author whose phone is lost the words that they added since the backup', async () => {
  const id = await aSyncedMemory(owner, { text: 'Draft' });
  await server.backUp();
  await edit(owner, id, { text: 'Edited' });
  await sync(owner, partner);

  await server.restore();
  await signInAgain(partner);

  expect(await textsOn(await owner.anotherPhone())).toEqual(['Draft', 'Edited']);
});

it('keeps a photo added since the backup, though the other parent’s phone is back first', async () => {
  const id = await aSyncedMemory(owner);
  await server.backUp();
  const photo = await owner.addPhoto();
  await edit(owner, id, { mediaIds: [photo.id] });
  await sync(owner, partner);

  await server.restore();
  await signInAgain(partner);
  await signInAgain(owner);

  expect(await owner.all('memory')).toMatchObject([{ mediaIds: [photo.id] }]);
});

describe('files added to an older memory, whose author’s phone is lost', () => {
  const addPhotos = async (count) =>
    (await Promise.all(Array.from({ length: count }, () => owner.addPhoto()))).map(({ id }) => id);
  const withRecording = (recording) => ({ recording, mediaIds: [recording.id] });
  const fileIdsOf = async (phone, id) =>
    (await phone.account.records.get('memory', id)).data.mediaIds;

  /** Backs up, changes the memory's files, and restores. The other parent has opened them all. */
  async function changeAndRestore(id, fields) {
    await server.backUp();
    await edit(owner, id, fields);
    await sync(owner, partner);
    for (const fileId of fields.mediaIds) {
      await partner.account.media.uriOf(fileId, fields.recording ? 'audio' : 'photo');
    }
    await server.restore();
  }

  async function authorsNewPhone() {
    await signInAgain(partner);
    return owner.anotherPhone();
  }

  it('gets a photo back', async () => {
    const mediaIds = await addPhotos(1);
    await changeAndRestore(await aSyncedMemory(owner), { mediaIds });

    expect((await authorsNewPhone()).mediaFiles()).toEqual([`${mediaIds[0]}.thumb.jpg`]);
  });

  it('gets a photo back that the store has lost too, with its receipt', async () => {
    const mediaIds = await addPhotos(1);
    await changeAndRestore(await aSyncedMemory(owner), { mediaIds });
    await server.dependencies.files.removeFolder(mediaFolder(mediaIds[0]));

    expect((await authorsNewPhone()).mediaFiles()).toEqual([`${mediaIds[0]}.thumb.jpg`]);
  });

  it('gets a recording back', async () => {
    const recording = await addRecording(owner);
    await changeAndRestore(await aSyncedMemory(owner), withRecording(recording));

    const newPhone = await authorsNewPhone();

    const [memory] = await newPhone.all('memory');
    expect(await newPhone.account.media.uriOf(memory.recording.id, 'audio')).toMatch(recording.id);
  });

  it('keeps the recording that a new one replaced in a private copy', async () => {
    const [first, second] = [await addRecording(owner), await addRecording(owner)];
    await changeAndRestore(await aSyncedMemory(owner, withRecording(first)), withRecording(second));

    const memories = await (await authorsNewPhone()).all('memory');

    expect(memories.toSorted((a, b) => a.private - b.private)).toMatchObject([
      { recording: second, private: false },
      { recording: first, private: true },
    ]);
  });

  it('makes room for new photos by moving those that they replaced to a private copy', async () => {
    const [replaced, added, ...others] = await addPhotos(11);
    const id = await aSyncedMemory(owner, { mediaIds: [replaced, ...others] });
    await changeAndRestore(id, { mediaIds: [...others, added] });

    const memories = await (await authorsNewPhone()).all('memory');

    expect(memories.toSorted((a, b) => a.private - b.private)).toMatchObject([
      { mediaIds: [...others, added], private: false },
      { mediaIds: [replaced], private: true },
    ]);
  });

  describe('with a clip', () => {
    let clip;
    beforeEach(() => {
      clip = { id: randomUUID(), durationMs: 4000 };
    });
    const withClip = (still) => ({ photos: [{ ...still, clip }], mediaIds: [still.id] });

    it('gets it back with its still', async () => {
      const fields = withClip(await owner.addPhoto());
      await changeAndRestore(await aSyncedMemory(owner), fields);

      expect(await (await authorsNewPhone()).all('memory')).toMatchObject([fields]);
    });

    it('doesn’t list it twice for having another still', async () => {
      const id = await aSyncedMemory(owner, withClip(await owner.addPhoto()));
      await changeAndRestore(id, withClip(await owner.addPhoto()));

      expect(await fileIdsOf(await authorsNewPhone(), id)).toHaveLength(1);
    });
  });

  it('adds a photo though the author has edited the memory since the restore', async () => {
    const [id, mediaIds] = [await aSyncedMemory(owner), await addPhotos(1)];
    await changeAndRestore(id, { mediaIds });
    const newPhone = await owner.anotherPhone();
    await edit(newPhone, id, { special: true });
    await newPhone.sync();

    await signInAgain(partner);

    expect(await fileIdsOf(partner, id)).toEqual(mediaIds);
  });

  it('leaves out a photo that the author has removed since the restore', async () => {
    const [removed, added] = await addPhotos(2);
    const id = await aSyncedMemory(owner, { mediaIds: [removed] });
    await changeAndRestore(id, { mediaIds: [removed, added] });
    const newPhone = await owner.anotherPhone();
    await edit(newPhone, id, { mediaIds: [] });
    await newPhone.sync();

    await signInAgain(partner);

    expect(await fileIdsOf(partner, id)).toEqual([added]);
  });
});

it('brings back added lines from the other parent’s phone as their writer’s', async () => {
  await server.backUp();
  const id = await partner.save('addedLines', someLines(await aSyncedMemory(owner)));
  await sync(partner, owner);

  await server.restore();
  await signInAgain(owner);

  const { account } = await partner.anotherPhone();
  expect(await account.records.get('addedLines', id)).toMatchObject({ authorId: account.userId });
});

it('keeps the birth story when a returning partner’s phone had edited it while away', async () => {
  await owner.save('birthStory', aBirthStory(), 'birthStory');
  await sync(owner, partner);
  const tablet = await partner.anotherPhone();
  await server.backUp();
  await endPartnership(owner.account);
  await partner.account.records.update('birthStory', 'birthStory', { text: 'From afar' });
  await partner.trySync(onlyFor('/sync/pull', offline));
  await tablet.join(owner);

  await server.restore();
  await signInAgain(partner, owner);

  expect(await owner.all('birthStory')).toHaveLength(1);
});
