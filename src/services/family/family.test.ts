import { readdirSync } from 'node:fs';

import { aBirthStory, aCareEntry, aMemory } from '@plumlet/core/test/builders';

import { sharedServer } from '../../../server/test/testServer';
import { answering, losingReplies, offline, online, onlyFor, TestPhone } from '../test/TestPhone';
import { endPartnership, presentFamily } from './changeFamily';

const server = sharedServer();

let owner, partner;
beforeEach(async () => {
  owner = await new TestPhone(server.url).registerWithGarden({ babyName: 'Juno' });
  partner = await owner.addPartner();
});

const deleteAccountOn = (phone) => phone.session.deleteAccount(phone.credentials.password);

async function saveWithPhoto(phone, fields) {
  const { id } = await phone.addPhoto();
  await phone.save('memory', aMemory({ mediaIds: [id], ...fields }));
}

describe('a former partner’s phone', () => {
  it('drops the family’s records and photos', async () => {
    await saveWithPhoto(owner);
    await owner.sync();
    await partner.sync();

    await endPartnership(owner.account);
    await partner.sync();

    expect(await partner.all('memory')).toEqual([]);
    expect(await partner.all('child')).toEqual([]);
    expect(partner.mediaFiles()).toEqual([]);
  });

  it.each([
    ['removes them', () => endPartnership(owner.account)],
    ['deletes the account', () => deleteAccountOn(owner)],
  ])('keeps its unsent work when the owner %s', async (_, part) => {
    await saveWithPhoto(partner, { text: 'Written offline' });
    await partner.save('careEntry', aCareEntry());

    await part();
    await partner.sync();

    const tablet = await partner.anotherPhone();
    expect(await tablet.all('memory')).toMatchObject([{ text: 'Written offline', private: true }]);
    expect(await tablet.all('careEntry')).toMatchObject([{ private: true }]);
    expect(tablet.mediaFiles()).toHaveLength(1);
  });

  it('still uploads a photo that it had added to the birth story', async () => {
    const { id } = await partner.addPhoto();
    await partner.save('birthStory', aBirthStory({ mediaIds: [id] }), 'birthStory');

    await endPartnership(partner.account);
    await partner.sync();

    await owner.sync();
    expect(owner.mediaFiles()).toEqual([`${id}.thumb.jpg`]);
  });
});

it('leaves the family though the reply was lost', async () => {
  partner.network = onlyFor('/family/partner', losingReplies);

  await endPartnership(partner.account);

  expect(await presentFamily(partner.account)).toBeNull();
});

it('joins, in place of a garden started alone, though the reply was lost', async () => {
  await endPartnership(owner.account);
  const guest = await new TestPhone(server.url).registerWithGarden({ babyName: 'Otto' });
  guest.network = onlyFor('/invites/redeem', losingReplies);

  await guest.join(owner);

  expect((await guest.account.records.get('child', 'child')).data.name).toBe('Juno');
});

it('doesn’t take a hotel’s sign-in page for the end of the family', async () => {
  await partner.trySync(async () => ({ status: 200, data: '<html>Welcome</html>' }));

  expect(await partner.all('child')).toHaveLength(1);
});

describe('deleting the account', () => {
  let userId;
  beforeEach(async () => {
    userId = owner.account.userId;
    await saveWithPhoto(owner);
    await owner.sync();
  });

  async function tracesOn(phone) {
    const files = readdirSync(phone.folder, { recursive: true });
    const key = await phone.services.secrets.get(`database-key.${userId}`);
    return [...files.filter((name) => name.includes(userId)), ...(key ? ['the key'] : [])];
  }

  const untilWiped = ({ session }) =>
    new Promise((resolve) =>
      session.state.subscribe(() => session.state.get().wasDeleted && resolve()),
    );

  it('removes its database, key and photos from the phone', async () => {
    await deleteAccountOn(owner);

    expect(await tracesOn(owner)).toEqual([]);
  });

  it('clears the copies that were made for sharing', async () => {
    owner.services.sharing = { clear: jest.fn() };

    await deleteAccountOn(owner);

    expect(owner.services.sharing.clear).toHaveBeenCalled();
  });

  it('removes what the user had said to the voice assistant, and nobody else’s', async () => {
    const notes = [
      { name: 'theirs', content: { userId } },
      { name: 'another’s', content: { userId: partner.account.userId } },
    ];
    owner.services.voiceInbox = { notes: async () => notes, remove: jest.fn() };

    await deleteAccountOn(owner);

    expect(owner.services.voiceInbox.remove.mock.calls).toEqual([['theirs']]);
  });

  it('finishes on the phone though the reply was lost', async () => {
    owner.network = onlyFor('/account', losingReplies);

    await deleteAccountOn(owner);

    expect(await tracesOn(owner)).toEqual([]);
  });

  it('removes nothing while the server is out of reach', async () => {
    owner.network = offline;

    await expect(deleteAccountOn(owner)).rejects.toThrow('We can’t reach Plumlet');

    expect(await owner.all('memory')).toHaveLength(1);
  });

  it('wipes the user’s other phone when it next syncs', async () => {
    const tablet = await owner.anotherPhone();
    await deleteAccountOn(owner);

    await Promise.all([untilWiped(tablet), tablet.trySync(online)]);

    expect(await tracesOn(tablet)).toEqual([]);
  });

  it('wipes a phone that was signed out when it is next opened', async () => {
    const tablet = await owner.anotherPhone();
    await tablet.session.signOut();
    await deleteAccountOn(owner);

    await tablet.restart();
    await untilWiped(tablet);

    expect(await tracesOn(tablet)).toEqual([]);
  });

  it('leaves another account on the same phone alone', async () => {
    await owner.session.signOut();
    await owner.session.signIn(partner.credentials);

    await deleteAccountOn(owner);

    expect(await tracesOn(owner)).toContain('the key');
  });

  it('isn’t what a phone concludes from a 401', async () => {
    await owner.trySync(answering(401));

    await owner.session.wipeDeletedAccounts();

    expect(await tracesOn(owner)).toContain('the key');
  });
});
