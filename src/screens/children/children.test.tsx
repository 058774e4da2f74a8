import { now, plusDays, plusMonths, today } from '@plumlet/core/calendar/days';
import { dateWordsFor } from '@plumlet/core/calendar/wording';
import { FIRST_CHILD_ID } from '@plumlet/core/records/ids';
import { aCareEntry, aMemory } from '@plumlet/core/test/builders';
import { screen, waitFor } from '@testing-library/react-native';

import { AppPhone, pick, tap, type } from '../../../e2e/support/AppPhone';
import { addChildren } from '../../services/family/children';
import { openJournalId, readJournals } from '../../services/store/journals';

const pill = (name) => `${name}: switch or add a child`;
const inDays = (days) => plusDays(today(), days);
let phone;

const addBen = () =>
  addChildren(phone.account, { stage: 'baby', date: inDays(-3), names: ['Ben'] });
const names = async () =>
  (await readJournals(phone.account.database)).map(({ babyName }) => babyName);

beforeEach(async () => {
  phone = await new AppPhone().startGarden({ date: plusMonths(today(), -20), babyName: 'Ada' });
});

describe('adding a child from the name pill', () => {
  beforeEach(async () => {
    await phone.open();
    await tap(pill('Ada'));
    await tap(/Add a child/);
  });

  it('opens the new pregnancy’s own journal', async () => {
    await pick('Due date', inDays(200));
    await type('Name or nickname', 'Bean');
    await tap('Save');
    await tap('Go to your garden');

    expect(await screen.findByText('Week 12, first shoots')).toBeOnTheScreen();
  });

  it('gives twins one journal', async () => {
    await tap('Baby born', 'radio');
    await pick('Birth date', inDays(-3));
    await tap('Twins', 'radio');
    await type('Name or nickname, baby 1', 'Ben');
    await type('Name or nickname, baby 2', 'Cleo');
    await tap('Save');

    await waitFor(async () => expect(await names()).toEqual(['Ada', 'Ben and Cleo']));
  });

  it('adds a twin to the open journal', async () => {
    await tap('A twin of Ada', 'switch');
    await type('Name or nickname', 'Ben');
    await tap('Save');

    await waitFor(async () => expect(await names()).toEqual(['Ada and Ben']));
  });
});

it('opens the journal that was open last, after a restart', async () => {
  await addBen();
  await phone.open();
  await tap(pill('Ada'));
  await tap('Ben', 'radio');
  await screen.findByRole('button', { name: pill('Ben') });

  await phone.open();

  expect(await screen.findByRole('button', { name: pill('Ben') })).toBeOnTheScreen();
});

describe('a sibling’s due date under Name and dates', () => {
  beforeEach(async () => {
    await phone.openScreen('NameAndDates');
    await pick('Due date', inDays(200));
  });

  it('is refused', async () => {
    await tap('Save');

    expect(await screen.findByText('That is over 20 weeks after the birth')).toBeOnTheScreen();
  });

  it('is carried over to Add a child', async () => {
    await tap('Add a child');

    await screen.findByText('Room for one more');
    expect(screen.getByText(dateWordsFor({}).fullDate(inDays(200)))).toBeOnTheScreen();
  });
});

describe('the memory editor', () => {
  it('asks a family with one child nothing about children', async () => {
    await phone.openScreen('MemoryEditor', { type: 'moment' });

    await screen.findByText('Special moment');
    expect(screen.queryByText('Who is it about?')).toBeNull();
  });

  it('saves a memory about two children', async () => {
    const ben = await addBen();
    await phone.open();
    await tap('Photo');
    await type('Title', 'They met');

    await tap('Ben', 'checkbox');
    await tap('Save');

    await screen.findByText(/^Kept in/);
    expect(await phone.all('memory')).toMatchObject([{ childIds: [FIRST_CHILD_ID, ben] }]);
  });
});

it('opens a sibling’s journal with their memory', async () => {
  const ben = await addBen();
  const id = await phone.save('memory', aMemory({ childIds: [ben], occurredAt: now() }));

  await phone.openScreen('Memory', { id });

  await waitFor(async () => expect(await openJournalId.read(phone.account.database)).toBe(ben));
});

it('asks whose a removed child’s entries become', async () => {
  await addBen();
  await phone.save('careEntry', aCareEntry());
  await phone.openScreen('NameAndDates');

  await tap('Remove Ada');
  await tap('Move them, and remove');

  expect(await screen.findByText('Choose whose they become.')).toBeOnTheScreen();
});
