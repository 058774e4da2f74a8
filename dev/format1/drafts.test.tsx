import { screen } from '@testing-library/react-native';

import { AppPhone, tap } from '../../e2e/support/AppPhone';
import { openFromLog } from '../../e2e/support/expecting';
import { offline } from '../../src/services/test/TestPhone';
import { openStoredPhone } from './test/storedPhone';

let phone;
beforeEach(async () => {
  phone = new AppPhone();
  phone.network = offline;
  await openStoredPhone(phone);
});

it('saves the birth story’s draft, with the story’s photo', async () => {
  await openFromLog(phone, /Birth story/);
  await tap('Edit');
  await screen.findByText('Your draft is back, as you left it.');

  await tap('Save');

  await screen.findByText('You came just before the first birds, and the rain.');
  expect(await phone.all('birthStory')).toMatchObject([{ photos: [{ caption: 'An hour old' }] }]);
});

it('opens the draft of a new memory', async () => {
  await phone.open();

  await tap('Photo');

  expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
});
