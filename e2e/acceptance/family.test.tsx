import { aMemory } from '@plumlet/core/test/builders';
import { screen } from '@testing-library/react-native';
import { Client } from 'pg';

import { createInvite } from '../../src/services/family/invites';
import { AppPhone, tap, type } from '../support/AppPhone';
import { mountDrawings } from '../support/drawings';

mountDrawings();

async function makeSevenDaysOlder(code) {
  const database = new Client({ connectionString: process.env.TEST_DATABASE_URL });
  await database.connect();
  await database.query(
    `UPDATE invites SET expires_at = expires_at - interval '168 hours' WHERE code = $1`,
    [code],
  );
  await database.end();
}

it('acceptance 11: a code older than 7 days shows "invite no longer valid"', async () => {
  const { code } = await createInvite((await new AppPhone().registerWithGarden()).account);
  await makeSevenDaysOlder(code);
  await (await new AppPhone().register('Robin')).open();

  await tap('I have an invite code');
  await type('Invite code', code);
  await tap('Join the garden');

  expect(await screen.findByText(/invite no longer valid/)).toBeOnTheScreen();
});

it('acceptance 12: after deleting the account, the same email starts empty at Stage setup', async () => {
  const phone = await new AppPhone().registerWithGarden();
  await phone.save('memory', aMemory());
  await phone.sync();
  await phone.open();
  await tap('Settings', 'tab');
  await tap(/^Delete account/);
  await type('Your password', phone.credentials.password);
  await tap('Delete my account for good');

  await tap('Create an account');
  await type('Your name', 'Sam');
  await type('Email', phone.credentials.email);
  await type('Password', phone.credentials.password);
  await tap('Create account');
  await tap('Later');
  await tap('I understand');

  expect(await screen.findByText('Where are you now?')).toBeOnTheScreen();
  expect(await (await phone.anotherPhone()).all('memory')).toEqual([]);
});
