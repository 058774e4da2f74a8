import { screen } from '@testing-library/react-native';

import { AppPhone, tap } from '../../e2e/support/AppPhone';

it.each([
  ['dedication', 'BookWords', 'bookDraft'],
  ['name', 'NameAndDates', 'child'],
])('leads to a %s that another phone replaced, from %s', async (field, screenName, kind) => {
  const phone = await new AppPhone().startGarden();
  await phone.sync();
  const other = await phone.anotherPhone();
  await phone.account.records.update(kind, kind, { [field]: 'Earlier' });
  await phone.sync();
  await other.account.records.update(kind, kind, { [field]: 'Later' });
  for (const device of [other, phone]) await device.sync();
  await phone.openScreen(screenName);

  await tap('See what we kept');

  expect(await screen.findByText('Earlier')).toBeOnTheScreen();
});
