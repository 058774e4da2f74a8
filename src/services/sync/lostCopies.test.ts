import { aBirthStory } from '@plumlet/core/test/builders';

import { restorableServer } from '../../../server/restore/test/restorableServer';
import { endPartnership } from '../family/changeFamily';
import { losingReplies, offline, onlyFor, TestPhone } from '../test/TestPhone';

const server = restorableServer();

let owner, partner;
beforeEach(async () => {
  owner = await new TestPhone(server.url).startGarden();
  await owner.save('birthStory', aBirthStory({ text: '' }), 'birthStory');
  partner = await owner.addPartner();
  await server.backUp();
  await write(owner, 'It snowed.');
});

async function write(phone, text) {
  await phone.account.records.update('birthStory', 'birthStory', { text });
  await phone.sync();
}

async function restoreAndSignIn(...phones) {
  await server.restore();
  for (const phone of phones) {
    await phone.session.signOut();
    await phone.session.signIn(phone.credentials);
    await phone.sync();
  }
}

it('brings back words that lost to a crossed edit, though no phone had pulled their copy', async () => {
  await write(partner, 'It rained.');

  await restoreAndSignIn(partner, owner);

  expect(await owner.all('memory')).toMatchObject([{ text: 'It snowed.', private: true }]);
});

it('makes no copy of words that the other parent saw and replaced', async () => {
  await partner.sync();
  await write(partner, 'It rained.');

  await restoreAndSignIn(partner, owner);

  expect(await owner.all('memory')).toEqual([]);
});

it('doesn’t bring back a copy that its writer deleted on another phone', async () => {
  await write(partner, 'It rained.');
  const tablet = await owner.anotherPhone();
  const [copy] = await tablet.account.records.latest('memory');
  await tablet.save('memory', null, copy.id);
  await tablet.sync();

  await restoreAndSignIn(owner, tablet);

  expect(await tablet.all('memory')).toEqual([]);
});

describe('a phone that stopped between a push and its pull', () => {
  const pushOnly = (phone) => phone.trySync(onlyFor('/sync/pull', offline));
  const type = (phone, fields) => phone.account.records.update('birthStory', 'birthStory', fields);
  const keptTextsOn = async (phone) => (await phone.all('memory')).map(({ text }) => text);

  beforeEach(() => partner.sync());

  it('brings back the words of that push that lost', async () => {
    await type(owner, { text: 'It hailed.' });
    await write(partner, 'It rained.');
    await pushOnly(owner);

    await restoreAndSignIn(owner);

    expect(await keptTextsOn(owner)).toEqual(['It hailed.']);
  });

  it('brings them back though the first reply to that push was lost', async () => {
    await type(owner, { text: 'It hailed.' });
    await write(partner, 'It rained.');
    await owner.trySync(losingReplies);
    await pushOnly(owner);

    await restoreAndSignIn(owner);

    expect(await keptTextsOn(owner)).toEqual(['It hailed.']);
  });

  it('brings back words that had lost before that push', async () => {
    await write(owner, 'It hailed.');
    await write(partner, 'It rained.');
    await type(owner, { placeType: 'Home' });
    await pushOnly(owner);

    await restoreAndSignIn(owner);

    expect(await keptTextsOn(owner)).toEqual(['It hailed.']);
  });

  it('brings back what it wrote for a family that its user had left', async () => {
    await type(partner, { text: 'It rained.' });
    await endPartnership(owner.account);
    await pushOnly(partner);

    await restoreAndSignIn(partner);

    expect(await keptTextsOn(partner)).toEqual(['It rained.']);
  });
});
