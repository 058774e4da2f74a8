import { now, today } from '@plumlet/core/calendar/days';
import { aCareEntry, aMemory } from '@plumlet/core/test/builders';
import { screen, waitFor } from '@testing-library/react-native';

import { pick, tap, type } from '../../../e2e/support/AppPhone';
import { addTwin } from '../../services/family/children';
import { phoneWithBaby } from './test/phoneWithBaby';

let phone, ada, ben;
beforeEach(async () => {
  phone = await phoneWithBaby();
  await addTwin(phone.account, await phone.journal(), 'Ben');
  [ada, ben] = (await phone.journal()).children.map(({ id }) => id);
  await change(ada, { name: 'Ada' });
});

const change = (childId, fields) => phone.account.records.update('child', childId, fields);
const button = (name) => screen.queryByRole('button', { name });
const expectStored = (kind, entries) =>
  waitFor(async () => expect(await phone.all(kind)).toMatchObject(entries));

it('logs the second twin’s diaper with one tap', async () => {
  await phone.open();

  await tap('Wet, Ben');

  await expectStored('careEntry', [{ childId: ben, diaper: 'wet' }]);
});

it('shows the latest memories on Home before the twins’ buttons', async () => {
  await phone.save('memory', aMemory({ title: 'Both asleep', occurredAt: now() }));
  await phone.open();

  await screen.findByLabelText('Wet, Ben');
  await screen.findByText('Both asleep');

  expect(screen.getAllByText(/^(Both asleep|Wet)$/)[0]).toHaveTextContent('Both asleep');
});

it('gives a triplet their own buttons too', async () => {
  await addTwin(phone.account, await phone.journal(), 'Cleo');
  await phone.open();

  await tap('Wet, Cleo');

  await expectStored('careEntry', [{ childId: (await phone.journal()).children[2].id }]);
});

it('stops one half of a tandem feed and leaves the other running', async () => {
  await phone.open();
  await tap('Left, Ada');
  await tap('Right, Ben');

  await tap('Stop the feed, Ada');

  await screen.findByRole('button', { name: 'Left, Ada' });
  expect(await screen.findByRole('button', { name: 'Stop the feed, Ben' })).toBeOnTheScreen();
});

it('shows only the chosen twin’s entries in Baby log', async () => {
  await phone.save('careEntry', aCareEntry({ childId: ada, start: now(), ml: 60 }));
  await phone.save('careEntry', aCareEntry({ childId: ben, start: now(), ml: 90 }));
  await phone.openScreen('CareLog');

  await tap('Ben', 'radio');

  await screen.findByText('Bottle, 90 ml');
  expect(screen.queryByText('Bottle, 60 ml')).toBeNull();
});

it('moves an entry to the other twin', async () => {
  await phone.save('careEntry', aCareEntry({ start: now() }));
  await phone.openScreen('CareLog');
  await tap(/Bottle, /);
  await screen.findByText('Edit entry');

  await tap('Ben', 'radio');
  await tap('Save');

  await expectStored('careEntry', [{ childId: ben }]);
});

describe('a measurement added from the second twin’s Growth', () => {
  beforeEach(async () => {
    await change(ben, { birthDate: '2026-03-15' });
    await phone.openScreen('GrowthLog');
    await tap('Ben', 'radio');
    await tap('Add a measurement');
    await type('Weight in kg', '2.6');
  });

  it('is theirs', async () => {
    await tap('Save');

    await expectStored('growthEntry', [{ childId: ben, weightG: 2600 }]);
  });

  it('can’t be from before their own birth', async () => {
    await pick('Date', '2026-03-14');
    await tap('Save');

    expect(await screen.findByText('That is before the birth')).toBeOnTheScreen();
  });
});

describe('a spoken entry that names nobody', () => {
  beforeEach(async () => {
    await phone.hardware.voiceInbox.listenFor(phone.account.userId);
    phone.hardware.voiceInbox.say('wet');
    await phone.open();
  });

  it('goes to the twin that the parent picks', async () => {
    await tap('Ben');

    expect(await screen.findByText('Saved for Ben: Wet diaper')).toBeOnTheScreen();
  });

  it('is asked about again after the question was closed', async () => {
    await tap('Close');

    await phone.open();

    expect(await screen.findByText('Who was this for?')).toBeOnTheScreen();
  });
});

describe('when the first twin rests', () => {
  beforeEach(() => change(ada, { restingSince: today() }));

  it('the buttons are the other’s alone', async () => {
    await phone.open();

    await tap('Wet');

    await expectStored('careEntry', [{ childId: ben }]);
  });

  it('their log can be read, and not added to', async () => {
    await phone.save('careEntry', aCareEntry({ childId: ada, start: now() }));
    await phone.openScreen('CareLog');

    await tap('Ada', 'radio');

    await screen.findByText('Bottle, 120 ml');
    expect(button('Add an entry')).toBeNull();
  });

  it('a new entry can’t be given to them', async () => {
    await phone.openScreen('CareEditor', { childId: ben });

    await screen.findByText('New entry');
    expect(screen.queryByRole('radio', { name: 'Ada' })).toBeNull();
  });
});

it('leaves only the ways to the logs on the Log tab when both rest', async () => {
  for (const childId of [ada, ben]) await change(childId, { restingSince: today() });

  await phone.openTab('Log');

  await screen.findByText('Baby log');
  expect(button(/^Wet/)).toBeNull();
  expect(screen.queryByText(/ old$|Hands full/)).toBeNull();
});

it('gives neither twin a first that was kept before the second was added', async () => {
  await phone.save('memory', aMemory({ title: 'First scan', childIds: [ada] }));
  await phone.openTab('Memories');

  await tap('Firsts', 'radio');

  expect(await screen.findByRole('button', { name: /^First scan/ })).not.toHaveTextContent(/Ada/);
});
