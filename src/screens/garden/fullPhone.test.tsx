import { aMemory } from '@plumlet/core/test/builders';
import { screen } from '@testing-library/react-native';

import { AppPhone, tap } from '../../../e2e/support/AppPhone';
import { fillUp } from '../../services/test/faults';

let phone;
beforeEach(async () => {
  phone = await new AppPhone().startGarden();
  await phone.save('memory', aMemory({ title: 'First bath' }));
  await fillUp(phone);
});

it('launches into its journal', async () => {
  await phone.open();

  await tap(/First bath/);

  expect(await screen.findByRole('heading', { name: 'First bath' })).toBeOnTheScreen();
});

it('says in Backup that it is full', async () => {
  await phone.openTab('Settings');

  expect(await screen.findByText(/This phone is full. It still backs up/)).toBeOnTheScreen();
});
