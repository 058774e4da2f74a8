import { screen } from '@testing-library/react-native';

import { AppPhone, tap, type } from '../../../e2e/support/AppPhone';
import { confirmEmail, resetCode } from './test/mailedCode';

/** Asks for a code on a new phone, and returns a way to read the codes that were mailed. */
async function askForCode() {
  const phone = await new AppPhone().registerWithGarden({ babyName: 'Juno' });
  await confirmEmail(phone);
  await new AppPhone().open();
  await tap('I have an account');
  await type('Email', phone.credentials.email);
  await tap('I can’t remember my password');
  await tap('Email me a code');

  return (index) => resetCode(phone, { index });
}

async function enter(code) {
  await type('Code', code);
  await type('New password', 'a ripe plum');
  await tap('Save and sign in');
}

it('takes a parent back to their garden with the emailed code', async () => {
  const mailedCode = await askForCode();

  await enter(await mailedCode(0));

  expect(await screen.findByText('Juno')).toBeOnTheScreen();
});

it('takes the second code after a new one is sent', async () => {
  const mailedCode = await askForCode();
  await mailedCode(0);

  await tap('Send a new code');
  await enter(await mailedCode(1));

  expect(await screen.findByText('Juno')).toBeOnTheScreen();
});
