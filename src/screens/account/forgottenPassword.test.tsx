import { screen } from '@testing-library/react-native';

import { AppPhone, tap, type } from '../../../e2e/support/AppPhone';
import { resetCode } from './test/mailedCode';

const NEW_PASSWORD = 'a ripe plum';

let phone;
beforeEach(async () => {
  phone = await new AppPhone().registerWithGarden({ babyName: 'Juno' });
});

async function enterFirstCode(button) {
  await type('Code', await resetCode(phone));
  await type('New password', NEW_PASSWORD);
  await tap(button);
}

it.each([
  ['Back', () => tap('Back')],
  ['a restart', () => phone.open()],
])('takes a code after %s', async (_, leave) => {
  await phone.session.signOut();
  await phone.openScreen('AskForCode', phone.credentials);
  await tap('Email me a code');
  await screen.findByText('Check your email');

  await leave();
  await tap('Enter the code');
  await enterFirstCode('Save and sign in');

  expect(await screen.findByText('Juno')).toBeOnTheScreen();
});

it('returns from Change password to Settings once a code has set the password', async () => {
  await phone.openTab('Settings');
  await tap('Change password');
  await type('Current password', 'a guess');

  await tap('I can’t remember it');
  await enterFirstCode('Save password');

  expect(await screen.findByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
});

it('deletes an account whose password was forgotten', async () => {
  await phone.openScreen('DeleteAccount');

  await tap('I can’t remember it');
  await enterFirstCode('Save password');
  await type('Your password', NEW_PASSWORD);
  await tap('Delete my account for good');

  expect(await screen.findByText(/Your account is deleted/)).toBeOnTheScreen();
});
