import { plusDays, today } from '@plumlet/core/calendar/days';
import { screen } from '@testing-library/react-native';

import { AppPhone } from '../../../e2e/support/AppPhone';

const TOOLS = ['Cycle', 'Kicks', 'Weight', 'Week', 'Time contractions', 'Growth', 'Bottle'];

const aGarden = (stage, days) =>
  new AppPhone().startGarden({ stage, date: plusDays(today(), days) });

async function toolsBesideMemory(phone) {
  await phone.open();
  await screen.findByLabelText('Memory');
  return TOOLS.filter((name) => screen.queryByLabelText(name));
}

it.each([
  ['trying', -8, ['Cycle']],
  ['pregnant', 100, ['Kicks', 'Weight']],
  ['pregnant', 20, ['Kicks', 'Weight', 'Time contractions']],
])('offers an owner who is %s, with a date %d days off, %j', async (stage, days, tools) => {
  expect(await toolsBesideMemory(await aGarden(stage, days))).toEqual(tools);
});

it.each([
  ['trying', -8, []],
  ['pregnant', 100, ['Kicks', 'Week']],
])('offers the partner of someone %s neither cycle nor weight', async (stage, days, tools) => {
  const partner = await (await aGarden(stage, days)).addPartner();

  expect(await toolsBesideMemory(partner)).toEqual(tools);
});

it('offers only the journal while the garden rests', async () => {
  const phone = await aGarden('pregnant', 200);
  const [{ id }] = await phone.account.records.latest('pregnancy');
  await phone.account.records.update('pregnancy', id, { endedOn: today() });

  expect(await toolsBesideMemory(phone)).toEqual([]);
});
