import { screen, waitFor } from '@testing-library/react-native';

import { phoneWithBaby } from '../../src/screens/baby/test/phoneWithBaby';
import { offline } from '../../src/services/test/TestPhone';
import { tap, type } from '../support/AppPhone';
import { mountDrawings } from '../support/drawings';
import { inUnits } from '../support/inUnits';

mountDrawings();

async function logBottle(ml) {
  await tap('Bottle');
  await type('Amount in ml', ml);
  await tap('Save');
}

it('acceptance 4: a bottle logged offline shows at once, and reaches the partner later', async () => {
  const phone = await phoneWithBaby();
  const partner = await inUnits(await phone.addPartner());
  phone.network = offline;
  await phone.open();

  await logBottle('120');
  expect(await screen.findByText('Bottle, 120 ml')).toBeOnTheScreen();

  await phone.reconnect();
  await waitFor(async () => {
    await partner.sync();
    expect(await partner.all('careEntry')).toHaveLength(1);
  });
  await partner.open();
  expect(await screen.findByText('Bottle, 120 ml')).toBeOnTheScreen();
});

it('acceptance 5: a bottle of 500 ml is blocked with the range', async () => {
  const phone = await phoneWithBaby();
  await phone.open();

  await logBottle('500');

  expect(await screen.findByText('Enter a value from 1 to 400 ml')).toBeOnTheScreen();
  expect(await phone.all('careEntry')).toEqual([]);
});
