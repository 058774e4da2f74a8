import { instantAt, now, plusDays, plusMonths, today } from '@plumlet/core/calendar/days';
import { aCareEntry, aMemory } from '@plumlet/core/test/builders';
import { screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { AppPhone, tap } from '../../../e2e/support/AppPhone';

const TOOLS = ['Cycle', 'Kicks', 'Weight', 'Week', 'Time contractions', 'Bottle'];

const aGarden = (stage, days) =>
  new AppPhone().startGarden({ stage, date: plusDays(today(), days) });

async function toolsOnHome(phone) {
  await phone.open();
  await screen.findByLabelText('Photo');
  return TOOLS.filter((name) => screen.queryByLabelText(name));
}

it.each([
  ['trying', -8, ['Cycle']],
  ['pregnant', 100, ['Kicks', 'Weight']],
  ['pregnant', 20, ['Kicks', 'Weight', 'Time contractions']],
])('offers an owner who is %s, with a date %d days off, %j', async (stage, days, tools) => {
  expect(await toolsOnHome(await aGarden(stage, days))).toEqual(tools);
});

it.each([
  ['trying', -8, []],
  ['pregnant', 100, ['Kicks', 'Week']],
])('offers the partner of someone %s neither cycle nor weight', async (stage, days, tools) => {
  const partner = await (await aGarden(stage, days)).addPartner();

  expect(await toolsOnHome(partner)).toEqual(tools);
});

it('offers only the journal while the garden rests', async () => {
  const phone = await aGarden('pregnant', 200);
  const [{ id }] = await phone.account.records.latest('pregnancy');
  await phone.account.records.update('pregnancy', id, { endedOn: today() });

  expect(await toolsOnHome(phone)).toEqual([]);
});

describe('with a baby', () => {
  let phone;
  beforeEach(async () => {
    phone = await new AppPhone().startGarden();
  });

  it('keeps only a running timer of a care card that was put away', async () => {
    await phone.save('careEntry', aCareEntry({ feedType: 'breastL', ml: null, start: now() }));
    await phone.open();

    await tap('Put the care card away');

    await waitFor(() => expect(screen.queryByLabelText('Wet')).toBeNull());
    expect(await screen.findByLabelText('Stop the feed')).toBeOnTheScreen();
  });

  it('brings the care card back', async () => {
    await phone.open();
    await tap('Put the care card away');

    await tap('Bring the care card back');

    expect(await screen.findByLabelText('Wet')).toBeOnTheScreen();
  });

  it('opens a day’s care from its one row', async () => {
    for (const feedType of ['bottle', 'solids']) {
      await phone.save('careEntry', aCareEntry({ feedType, ml: null, note: 'In the pram' }));
    }
    await phone.open();

    await tap(/^Feeds/);

    expect(await screen.findAllByText(/In the pram/)).toHaveLength(2);
  });

  it('stops looking back once that is turned off', async () => {
    const occurredAt = instantAt(plusMonths(today(), -48), '12:00');
    await phone.save('memory', aMemory({ occurredAt }));
    await phone.open();
    await screen.findByText('4 years ago today');

    await tap('Settings', 'tab');
    await tap('Looking back', 'switch');
    await tap('Home', 'tab');

    await waitFor(() => expect(screen.queryByText('4 years ago today')).toBeNull());
  });

  it.each([
    ['Home', /^Your garden/],
    ['Settings', /Recently deleted/],
  ])('goes Back to %s from %s', async (tab, link) => {
    await phone.openTab(tab);
    await tap(link);

    await tap('Back');

    expect(await screen.findByRole('tab', { name: tab, selected: true })).toBeOnTheScreen();
  });
});

describe('on a small phone', () => {
  const usual = Dimensions.get('window');
  beforeAll(() => Dimensions.set({ window: { ...usual, width: 320, height: 568 } }));
  afterAll(() => Dimensions.set({ window: usual }));

  it.each([
    [100, 'A flutter'],
    [20, 'Kicks'],
  ])('with %d days to go, %s comes first', async (days, first) => {
    const phone = await aGarden('pregnant', days);
    await phone.save('memory', aMemory({ title: 'A flutter', occurredAt: now() }));
    await phone.open();

    await screen.findByText('A flutter');

    expect(screen.getAllByText(/^(A flutter|Kicks)$/)[0]).toHaveTextContent(first);
  });
});
