import { screen } from '@testing-library/react-native';

import { AppPhone, tap, type } from '../../../e2e/support/AppPhone';
import { confirmationCode, confirmEmail } from './test/mailedCode';

async function signUp(phone, { email, password } = phone.credentials) {
  await phone.openScreen('CreateAccount');
  await type('Your name', 'Sam');
  await type('Email', email);
  await type('Password', password);
  await tap('Create account');
}

async function saveAddress(phone) {
  const email = `new.${phone.credentials.email}`;
  await type('Email', email);
  await type('Your password', phone.credentials.password);
  await tap('Save');
  await screen.findByText(email);
  return email;
}

it('lets a parent correct their address at sign-up, and confirm it', async () => {
  const phone = new AppPhone();
  await signUp(phone);

  await tap('Change');
  await type('Code', await confirmationCode(phone, { email: await saveAddress(phone) }));
  await tap('Confirm');

  expect(await screen.findByText('Before you begin')).toBeOnTheScreen();
});

it('makes an account for the owner of an address that another took by mistake', async () => {
  const first = await new AppPhone().register();
  await confirmationCode(first);
  await signUp(new AppPhone(), { ...first.credentials, password: 'a different pear' });

  await tap('My address, but not my account');
  await tap('Email me a code');
  await type('Code', await confirmationCode(first, { index: 1 }));
  await tap('Create account');

  expect(await screen.findByText('Before you begin')).toBeOnTheScreen();
});

it('says beside the backup what an unconfirmed address means', async () => {
  const phone = await new AppPhone().registerWithGarden();

  await phone.openTab('Settings');

  expect(await screen.findByText(/reset your password only on a phone/)).toBeOnTheScreen();
});

it('says that a confirmed address still signs in while the new one waits', async () => {
  const phone = await new AppPhone().registerWithGarden();
  await confirmEmail(phone);
  await phone.openScreen('Email');

  await tap('Change');
  await saveAddress(phone);

  expect(
    await screen.findByText(new RegExp(`you sign in with ${phone.credentials.email}`)),
  ).toBeOnTheScreen();
});
