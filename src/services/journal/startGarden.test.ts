import { sharedServer } from '../../../server/test/testServer';
import { createInvite } from '../family/invites';
import { losingReplies, offline, online, onlyFor, TestPhone } from '../test/TestPhone';
import { readFamilyProfile } from './familyProfile';
import { startGarden } from './startGarden';

const server = sharedServer();

const BORN = { stage: 'baby', date: '2026-03-14', babyName: 'Otto' };
const PREGNANT = { stage: 'pregnant', date: '2026-10-01', babyName: '' };

let phone;
beforeEach(async () => {
  phone = await new TestPhone(server.url).register();
});

async function failToPlant(network) {
  phone.network = network;
  await expect(startGarden(phone.account, BORN)).rejects.toThrow();
  phone.network = online;
}

it('keeps nothing of a try that failed', async () => {
  await failToPlant(onlyFor('/sync/pull', offline));
  await phone.sync();

  await startGarden(phone.account, PREGNANT);

  expect(await phone.journal()).toMatchObject({ stage: 'pregnant', babyName: '' });
});

it('stays at Stage setup when a later sync brings the family of a try that failed', async () => {
  await failToPlant(onlyFor('/family', losingReplies));

  await phone.sync();

  expect((await readFamilyProfile(phone.account)).family).toBeNull();
});

it('leaves the inviter’s garden alone after a join whose reply was lost', async () => {
  const inviter = await new TestPhone(server.url).startGarden({ ...PREGNANT, babyName: 'Juno' });
  await phone.account.api.post('/invites/redeem', await createInvite(inviter.account));

  await startGarden(phone.account, BORN);

  expect(await phone.journal()).toMatchObject({
    stage: 'pregnant',
    babyName: 'Juno',
  });
});
