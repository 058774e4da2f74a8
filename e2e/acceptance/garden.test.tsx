import { instantAt, plusDays, today } from '@plumlet/core/calendar/days';
import { aMemory } from '@plumlet/core/test/builders';
import { screen } from '@testing-library/react-native';

import { AppPhone, pick, tap, type } from '../support/AppPhone';
import { mountDrawings } from '../support/drawings';

mountDrawings();

const LEAVES = 'A young plum tree full of leaves';

it('acceptance 1: a due date 100 days ahead shows week 26 and the leaves', async () => {
  const phone = await new AppPhone().open();
  await tap('Create an account');
  await type('Your name', 'Sam');
  await type('Email', phone.credentials.email);
  await type('Password', phone.credentials.password);
  await tap('Create account');
  await tap('Later');
  await tap('I understand');

  await tap('Pregnant', 'radio');
  await pick('Due date', plusDays(today(), 100));
  await tap('Plant our garden');

  expect(await screen.findByText('Week 26, in full leaf')).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: LEAVES })).toBeOnTheScreen();
});

it('acceptance 8: ten days without a log leave the garden as it was, with no scolding', async () => {
  const phone = await new AppPhone().startGarden({
    stage: 'pregnant',
    date: plusDays(today(), 100),
  });
  const tenDaysAgo = instantAt(plusDays(today(), -10), '12:00');
  await phone.save('memory', aMemory({ title: 'The cot is up', occurredAt: tenDaysAgo }));

  await phone.open();

  expect(await screen.findByText('The cot is up')).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: LEAVES })).toBeOnTheScreen();
  expect(screen.queryByText(/miss|forg[eo]t|should|streak|a while|\d+ days|haven’t/i)).toBeNull();
});
