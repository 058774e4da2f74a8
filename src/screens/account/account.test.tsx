import { plusDays, today } from '@plumlet/core/calendar/days';
import { aMemory } from '@plumlet/core/test/builders';
import { screen, waitFor } from '@testing-library/react-native';

import { AppPhone, pick, tap, type } from '../../../e2e/support/AppPhone';
import { onlyOnThisPhone } from '../../services/session/onlyOnThisPhone';
import { answering, offline } from '../../services/test/TestPhone';

async function signIn({ email, password }) {
  await tap('I have an account');
  await type('Email', email);
  await type('Password', password);
  await tap('Sign in');
}

it('takes a returning parent straight to the garden', async () => {
  const { credentials } = await new AppPhone().registerWithGarden({ babyName: 'Juno' });
  await new AppPhone().open();

  await signIn(credentials);

  expect(await screen.findByText('Juno')).toBeOnTheScreen();
});

it('says when the password is wrong', async () => {
  const { credentials } = await new AppPhone().register();
  await new AppPhone().open();

  await signIn({ ...credentials, password: 'not this one' });

  expect(await screen.findByText('That email and password don’t match.')).toBeOnTheScreen();
});

it('refuses a due date over 300 days ahead', async () => {
  await (await new AppPhone().register()).open();

  await pick('Due date', plusDays(today(), 301));
  await tap('Plant our garden');

  expect(await screen.findByText('Choose a due date within the next 300 days')).toBeOnTheScreen();
});

it('stores the last period as the owner’s own cycle day', async () => {
  const phone = await (await new AppPhone().register()).open();

  await tap('Trying', 'radio');
  await pick('First day of your last period', '2026-12-20');
  await tap('Plant our garden');
  await screen.findByText('Seeds in warm soil');

  const days = await phone.account.records.latest('cycleDay');
  expect(days).toMatchObject([{ space: 'personal', data: { date: '2026-12-20' } }]);
});

describe('with a memory that is only on this phone', () => {
  let phone;
  beforeEach(async () => {
    phone = await new AppPhone().registerWithGarden();
    await phone.save('memory', aMemory({ title: 'First bath' }));
    phone.network = offline;
  });

  it('opens on it offline', async () => {
    await phone.open();

    expect(await screen.findByText('First bath')).toBeOnTheScreen();
  });

  it('sends it on reconnecting', async () => {
    await phone.open();
    await screen.findByText('First bath');

    await phone.reconnect();

    await waitFor(async () => expect((await onlyOnThisPhone(phone.account)).entries).toBe(0));
  });

  it('warns with a count before signing out', async () => {
    await phone.openTab('Settings');
    await tap('Sign out');

    expect(await screen.findByText('1 item is only on this phone')).toBeOnTheScreen();
  });

  it('returns to Welcome on a 401', async () => {
    phone.network = answering(401);

    await phone.open();

    expect(await screen.findByText(/Everything you wrote is still here/)).toBeOnTheScreen();
  });
});
