import { aBirthStory } from '@plumlet/core/test/builders';
import { screen } from '@testing-library/react-native';

import { tap, type } from '../../../e2e/support/AppPhone';
import { phoneWithBaby } from './test/phoneWithBaby';

async function addMeasurement(units, typed) {
  const phone = await (await phoneWithBaby(units)).openScreen('GrowthLog');
  await tap('Add a measurement');
  for (const [label, text] of Object.entries(typed)) await type(label, text);
  await tap('Save');
  return phone;
}

it('saves a weight typed with a decimal comma', async () => {
  const phone = await addMeasurement('metric', { 'Weight in kg': '3,45' });

  await screen.findByText('Last measured');

  expect(await phone.all('growthEntry')).toMatchObject([{ weightG: 3450, lengthCm: null }]);
});

it('reopens pounds and ounces as they were typed', async () => {
  await addMeasurement('imperial', { 'Weight in lb': '7', 'Weight in oz': '8' });

  await tap(/7 lb 8 oz/);

  expect(await screen.findByLabelText('Weight in lb')).toHaveDisplayValue('7');
  expect(screen.getByLabelText('Weight in oz')).toHaveDisplayValue('8');
});

it('asks for at least one measurement', async () => {
  await addMeasurement('metric', {});

  expect(await screen.findByText('Enter at least one measurement')).toBeOnTheScreen();
});

it('begins the line with the weight in the birth story', async () => {
  const phone = await phoneWithBaby();
  await phone.save('birthStory', aBirthStory({ weightG: 3450 }), 'birthStory');
  await phone.save('growthEntry', { date: '2026-04-14', weightG: 4250 });

  await phone.openScreen('GrowthLog');

  expect(await screen.findByLabelText('A line between 3.45 kg and 4.25 kg')).toBeOnTheScreen();
});

it('opens on a measure that has values', async () => {
  const phone = await phoneWithBaby();
  await phone.save('growthEntry', { date: '2026-04-14', headCm: 37 });

  await phone.openScreen('GrowthLog');

  expect(await screen.findByRole('radio', { name: 'Head' })).toBeChecked();
});
