import { aBirthStory, someLines } from '@plumlet/core/test/builders';

import { restorableServer } from '../../../server/restore/test/restorableServer';
import { endPartnership } from '../family/changeFamily';
import { offline, onlyFor, TestPhone } from '../test/TestPhone';
import { aSyncedMemory, edit, signInAgain, sync, textsOn } from './test/restoreSteps';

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

it('gives an author whose phone is lost the photo that they added since the backup', async () => {
  const id = await aSyncedMemory(owner);
  await server.backUp();
  const photo = await owner.addPhoto();
  await edit(owner, id, { mediaIds: [photo.id] });
  await sync(owner, partner);
  await partner.account.media.uriOf(photo.id, 'photo');

  await server.restore();
  await signInAgain(partner);

  expect((await owner.anotherPhone()).mediaFiles()).toEqual([`${photo.id}.thumb.jpg`]);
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
