import { instantAt, plusDays, today, toInstant } from '@plumlet/core/calendar/days';
import { FIRST_CHILD_ID } from '@plumlet/core/records/ids';
import { aCareEntry } from '@plumlet/core/test/builders';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addMinutes } from 'date-fns/addMinutes';

import { pick, tap, type } from '../../../e2e/support/AppPhone';
import { inUnits } from '../../../e2e/support/inUnits';
import { addChildren } from '../../services/family/children';
import { openJournalId } from '../../services/store/journals';
import { phoneWithBaby } from './test/phoneWithBaby';

let phone;
beforeEach(async () => {
  phone = await phoneWithBaby();
});

const minutesFromNow = (minutes) => toInstant(addMinutes(new Date(), minutes));
const aNap = (fields) => aCareEntry({ kind: 'nap', feedType: null, ml: null, ...fields });
const expectEntries = (entries) =>
  waitFor(async () => expect(await phone.all('careEntry')).toMatchObject(entries));

async function openAsPartner() {
  await phone.sync();
  const partner = await inUnits(await phone.addPartner());
  return partner.open();
}

describe('Home', () => {
  async function tapAtOnce(...names) {
    await phone.open();
    await screen.findByLabelText('Wet');
    const buttons = names.map((name) => screen.getByLabelText(name));
    await act(async () => buttons.forEach((button) => fireEvent.press(button)));
  }

  it('logs a diaper with one tap and shows it as the last', async () => {
    await phone.open();

    await tap('Wet');

    expect(await screen.findByText(/^Changed .*\d\d:\d\d, wet$/)).toBeOnTheScreen();
  });

  it('logs a tap that lands while another is being saved', async () => {
    await tapAtOnce('Wet', 'Nap');

    expect(await screen.findByText(/^Changed .*, wet · Asleep since/)).toBeOnTheScreen();
  });

  it('takes an entry back with Undo', async () => {
    await phone.open();
    await tap('Solids');

    await tap('Undo');

    await expectEntries([]);
  });

  it('runs a timer from its stored start', async () => {
    await phone.save('careEntry', aNap({ start: minutesFromNow(-65) }));

    await phone.open();

    expect(await screen.findByText(/^1:0\d:\d\d$/)).toBeOnTheScreen();
  });

  it('lets the partner stop a timer that the owner started', async () => {
    await phone.save('careEntry', aNap({ start: minutesFromNow(-50) }));
    await openAsPartner();

    await tap('Stop the nap');

    expect(await screen.findByText(/^Nap, 5\d min$/)).toBeOnTheScreen();
  });

  it('offers the last bottle’s amount again', async () => {
    await phone.save('careEntry', aCareEntry({ ml: 90 }));
    await phone.open();

    await tap('Bottle');
    await tap('Save');

    await expectEntries([{ ml: 90 }, { ml: 90 }]);
  });
});

it('says in today’s Baby log that a running sleep began yesterday', async () => {
  const start = instantAt(plusDays(today(), -1), '19:30');
  await phone.save('careEntry', aNap({ kind: 'sleep', start }));

  await phone.openScreen('CareLog');

  expect(await screen.findByText('Yesterday · 19:30')).toBeOnTheScreen();
});

describe('stopping a sleep that has run for days', () => {
  const start = instantAt('2026-03-22', '19:30');
  beforeEach(async () => {
    await phone.save('careEntry', aNap({ kind: 'sleep', start }));
    await phone.open();
    await tap('Stop the sleep');
  });

  it('ends it when the parent says', async () => {
    await pick('End time', '06:00');
    await tap('Save');

    await expectEntries([{ end: instantAt('2026-03-23', '06:00') }]);
  });

  it('refuses an end that is days later', async () => {
    await pick('End date', '2026-03-25');
    await tap('Save');

    expect(await screen.findByText('That is a day or more after the start')).toBeOnTheScreen();
  });

  it('keeps it without a length if they don’t know', async () => {
    await tap('I don’t know');

    await expectEntries([{ start, end: start }]);
  });
});

describe('an entry’s form', () => {
  async function openBottle(fields) {
    await phone.save('careEntry', aCareEntry(fields));
    await phone.open();
    await tap(/Bottle, /);
  }

  async function addSleep(endDay) {
    await phone.openTab('Log');
    await tap(/Baby log/);
    await tap('Add an entry');
    await tap('Sleep', 'radio');
    await pick('Start date', '2026-03-22');
    await pick('Start time', '23:30');
    await pick('End date', endDay);
    await pick('End time', '00:20');
    await tap('Save');
  }

  it('adds a sleep across midnight as one entry on the day it began', async () => {
    await addSleep('2026-03-23');

    await pick('Today.*', '2026-03-22');

    expect(await screen.findByText('Sleep, 50 min')).toBeOnTheScreen();
    expect(await phone.all('careEntry')).toHaveLength(1);
  });

  it('refuses an end before the start', async () => {
    await addSleep('2026-03-21');

    expect(await screen.findByText('The end can’t be before the start')).toBeOnTheScreen();
  });

  it('refuses a time that hasn’t come', async () => {
    await addSleep('2999-01-01');

    expect(await screen.findByText('That time hasn’t come yet')).toBeOnTheScreen();
  });

  it('corrects an amount on an entry from a phone whose clock is ahead', async () => {
    await openBottle({ start: minutesFromNow(10) });

    await type('Amount in ml', '90');
    await tap('Save');

    await expectEntries([{ ml: 90 }]);
  });

  it('keeps the millilitres when only the note changes in imperial units', async () => {
    await inUnits(phone, 'imperial');
    await openBottle({ ml: 400 });

    await type('Note', 'All of it');
    await tap('Save');

    await expectEntries([{ ml: 400, note: 'All of it' }]);
  });

  it('lets the author make an entry private', async () => {
    await openBottle();

    await tap('Private', 'switch');
    await tap('Save');

    await expectEntries([{ private: true }]);
  });

  it('offers the other parent no way to make it private', async () => {
    await phone.save('careEntry', aCareEntry());
    await openAsPartner();

    await tap(/Bottle, /);

    expect(await screen.findByLabelText('Amount in ml')).toBeOnTheScreen();
    expect(screen.queryByRole('switch', { name: 'Private' })).toBeNull();
  });

  it('deletes an entry without asking about unsaved changes', async () => {
    await openBottle();
    await type('Note', 'Logged twice');

    await tap('Delete');

    expect(await screen.findByRole('button', { name: 'Wet' })).toBeOnTheScreen();
    await expectEntries([]);
  });
});

describe('the voice assistant', () => {
  it('has its entry shown with Undo when the app opens', async () => {
    const { voiceInbox } = phone.hardware;
    await voiceInbox.listenFor(phone.account.userId);
    voiceInbox.say('dirty');

    await phone.open();

    expect(await screen.findByText('Saved: Dirty diaper')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });

  it('files for the baby while a sibling’s pregnancy is open', async () => {
    const { account, hardware } = phone;
    const sibling = { stage: 'pregnant', date: plusDays(today(), 200), names: ['Bean'] };
    const journalId = await addChildren(account, sibling);
    await account.database.write((transaction) => openJournalId.write(transaction, journalId));
    await phone.open();
    await waitFor(() => expect(hardware.voiceInbox.listener).toBe(account.userId));
    hardware.voiceInbox.say('wet');

    await phone.open();

    await expectEntries([{ childId: FIRST_CHILD_ID }]);
  });

  it('has its entry wait while the journal is locked', async () => {
    const { voiceInbox, biometrics } = phone.hardware;
    await phone.services.secrets.set('app-lock', 'on');
    biometrics.confirmOwner.mockResolvedValue('notConfirmed');
    await voiceInbox.listenFor(phone.account.userId);
    voiceInbox.say('dirty');

    await phone.open();

    await screen.findByLabelText('Wet', { includeHiddenElements: true });
    expect(await voiceInbox.notes()).toHaveLength(1);
  });

  it('listens for the parent who is signed in', async () => {
    await phone.open();

    await waitFor(() => expect(phone.hardware.voiceInbox.listener).toBe(phone.account.userId));
  });

  it('listens for nobody once they have signed out', async () => {
    await phone.hardware.voiceInbox.listenFor(phone.account.userId);
    await phone.session.signOut();

    await phone.open();

    await waitFor(() => expect(phone.hardware.voiceInbox.listener).toBeNull());
  });
});
