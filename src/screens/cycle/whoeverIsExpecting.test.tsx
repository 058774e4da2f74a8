import { plusDays, today } from '@plumlet/core/calendar/days';
import { screen } from '@testing-library/react-native';

import { AppPhone, pick, tap, type } from '../../../e2e/support/AppPhone';
import { pregnantPhone, tryingPhone } from '../../../e2e/support/expecting';
import { createInvite } from '../../services/family/invites';
import { readFamilyProfile } from '../../services/journal/familyProfile';

const QUESTION = 'Show cycle and weight';

const newPhone = () => new AppPhone().register();
const showsThem = async (phone) => (await readFamilyProfile(phone.account)).showsCycleAndWeight;

describe('a parent who starts the garden and says no', () => {
  beforeEach(async () => (await newPhone()).open());

  it('has the week’s tile in place of Weight', async () => {
    await tap(QUESTION, 'switch');
    await pick('Due date', plusDays(today(), 100));
    await tap('Plant our garden');

    expect(await screen.findByLabelText('Week')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Weight')).toBeNull();
  });

  it('isn’t asked for a last period', async () => {
    await tap('Trying', 'radio');
    await tap(QUESTION, 'switch');

    expect(screen.queryByText(/last period/)).toBeNull();
  });
});

describe('a parent who joins', () => {
  async function enterCode(phone) {
    const { code } = await createInvite((await pregnantPhone()).account);
    await phone.open();
    await tap('I have an invite code');
    await type('Invite code', code);
  }

  it('has Weight after saying yes', async () => {
    await enterCode(await newPhone());

    await tap(QUESTION, 'switch');
    await tap('Join the garden');

    expect(await screen.findByLabelText('Weight')).toBeOnTheScreen();
  });

  it.each([
    ['off without such logs', null, false],
    ['on with a period logged', plusDays(today(), -3), true],
  ])('finds the switch %s', async (_name, lastPeriod, checked) => {
    await (await tryingPhone(lastPeriod)).openScreen('JoinGarden');

    expect(await screen.findByRole('switch', { name: QUESTION, checked })).toBeOnTheScreen();
  });

  it('keeps their setting when the code is refused', async () => {
    const phone = await (await tryingPhone()).openScreen('JoinGarden');

    await type('Invite code', 'ABCD2345');
    await tap('Join the garden');

    await screen.findByText(/no longer valid/);
    expect(await showsThem(phone)).toBe(true);
  });
});

describe('a partner who logged a period before joining, and was never asked', () => {
  let owner, partner;
  beforeEach(async () => {
    [owner, partner] = [await tryingPhone(), await tryingPhone(plusDays(today(), -3))];
    await partner.join(owner);
  });

  it('still has the logs', async () => {
    expect(await showsThem(partner)).toBe(true);
  });

  it('shares none of it with the owner', async () => {
    await owner.sync();

    expect(await owner.all('cycleDay')).toEqual([]);
  });
});

it('gives a partner the cycle log from Settings', async () => {
  const partner = await (await tryingPhone()).addPartner();
  await partner.openTab('Settings');

  await tap(QUESTION, 'switch');
  await tap('Log', 'tab');
  await tap(/Cycle log/);

  expect(await screen.findByText('Log today')).toBeOnTheScreen();
});
