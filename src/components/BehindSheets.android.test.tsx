import { screen } from '@testing-library/react-native';

import { AppPhone, tap } from '../../e2e/support/AppPhone';

beforeEach(async () => {
  await (await new AppPhone().startGarden()).open();
  await tap(/Bottle/);
  await screen.findByRole('button', { name: 'Close' });
});

it('keeps a screen reader off the screen behind an open sheet', () => {
  expect(screen.queryByRole('tab', { name: 'Home' })).toBeNull();
});

it('gives the screen back when the sheet closes', async () => {
  await tap('Close');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});
