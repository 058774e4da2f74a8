import { randomUUID } from 'node:crypto';

import { dateWordsFor } from '@plumlet/core/calendar/wording';
import { fullBabyLabel } from '@plumlet/core/care/babies';
import { FIRST_CHILD_ID } from '@plumlet/core/records/ids';

import { VoiceInboxInMemory } from '../../../dev/voiceInbox';
import { sharedServer } from '../../../server/test/testServer';
import { addChildren, addTwin } from '../family/children';
import { TestPhone } from '../test/TestPhone';
import { fileSpokenEntries } from './fileSpokenEntries';
import { readForgottenTimer } from './forgottenTimers';
import { logCare, undoCare } from './logCare';

const server = sharedServer();

let phone, inbox;
beforeEach(async () => {
  phone = await new TestPhone(server.url).startGarden();
  inbox = new VoiceInboxInMemory();
  await inbox.listenFor(phone.account.userId);
});

const at = (time) => `2026-03-23T${time}:00+01:00`;
const file = (device = phone) => fileSpokenEntries(device.account, inbox);
const deliverAgain = (spoken) => inbox.say(spoken.action, spoken);

it('files an entry at the time it was spoken', async () => {
  inbox.say('bottle', { ml: 120, spokenAt: at('02:10') });

  await file();

  expect(await phone.all('careEntry')).toMatchObject([{ ml: 120, start: at('02:10') }]);
  expect(await inbox.notes()).toEqual([]);
});

it('logs nothing unasked from a link that any app could have sent', async () => {
  inbox.say('wet', { needsConfirming: true });

  const { questions } = await file();

  expect(questions).toHaveLength(1);
  expect(await phone.all('careEntry')).toEqual([]);
});

it('logs that link’s entry once a parent confirms it', async () => {
  inbox.say('wet', { needsConfirming: true });
  const [{ name }] = (await file()).questions;

  await fileSpokenEntries(phone.account, inbox, { name, childId: FIRST_CHILD_ID });

  expect(await phone.all('careEntry')).toMatchObject([{ diaper: 'wet' }]);
});

it('makes one nap of a start and a stop, in whichever order they are listed', async () => {
  inbox.say('stopSleep', { spokenAt: at('13:50') });
  inbox.say('nap', { spokenAt: at('13:00') });

  await file();

  expect(await phone.all('careEntry')).toMatchObject([{ start: at('13:00'), end: at('13:50') }]);
});

it('doesn’t stop a timer that began after the words were spoken', async () => {
  inbox.say('stopSleep', { spokenAt: at('13:50') });
  await logCare(phone.account, { childId: FIRST_CHILD_ID, action: 'sleep', at: at('19:30') });

  await file();

  expect(await phone.all('careEntry')).toMatchObject([{ end: null }]);
});

it('files once when the app dies before the note is removed', async () => {
  inbox.say('wet');
  jest.spyOn(inbox, 'remove').mockRejectedValueOnce(new Error('Killed'));
  await expect(file()).rejects.toThrow('Killed');
  await phone.restart();

  const { logged } = await file();

  expect(logged).toEqual([]);
  expect(await phone.all('careEntry')).toHaveLength(1);
});

it('files an entry on the next try when it couldn’t be saved', async () => {
  inbox.say('wet');
  jest.spyOn(phone.account.records, 'saveIn').mockRejectedValueOnce(new Error('Disk full'));
  await expect(file()).rejects.toThrow('Disk full');

  await file();

  expect(await phone.all('careEntry')).toHaveLength(1);
});

it('files once when two filings overlap', async () => {
  inbox.say('wet');

  const filings = await Promise.all([file(), file()]);

  expect(filings.flatMap(({ logged }) => logged)).toHaveLength(1);
});

it('doesn’t bring back an undone entry that is delivered again', async () => {
  const spoken = inbox.say('wet');
  await undoCare(phone.account, (await file()).logged);

  deliverAgain(spoken);
  await file();

  expect(await phone.all('careEntry')).toEqual([]);
});

it('doesn’t repeat an undone stop that is delivered again', async () => {
  await logCare(phone.account, { childId: FIRST_CHILD_ID, action: 'sleep', at: at('19:30') });
  const spoken = inbox.say('stopSleep', { spokenAt: at('20:00') });
  await undoCare(phone.account, (await file()).logged);

  deliverAgain(spoken);
  await file();

  expect(await phone.all('careEntry')).toMatchObject([{ end: null }]);
});

it('doesn’t file a note again that a backup brought to a new phone', async () => {
  const spoken = inbox.say('wet');
  await file();
  await phone.sync();
  const newPhone = await phone.anotherPhone();

  deliverAgain(spoken);

  expect((await file(newPhone)).logged).toEqual([]);
});

it('leaves what another account said for that account', async () => {
  inbox.say('wet', { userId: randomUUID() });

  await file();

  expect(await phone.all('careEntry')).toEqual([]);
  expect(await inbox.notes()).toHaveLength(1);
});

it.each([
  ['a bottle of 500 ml', { action: 'bottle', ml: 500 }],
  ['an unknown action', { action: 'constructor' }],
  ['a time with no offset', { spokenAt: '2026-03-23T02:10:00' }],
])('reports %s as unclear and files the rest', async (_name, fields) => {
  inbox.say('dirty', fields);
  inbox.say('wet');

  const { unclear } = await file();

  expect(unclear).toBe(1);
  expect(await phone.all('careEntry')).toMatchObject([{ diaper: 'wet' }]);
});

it('asks when a sleep ended that words stop days after it began', async () => {
  const start = '2026-03-20T19:30:00+01:00';
  await logCare(phone.account, { childId: FIRST_CHILD_ID, action: 'sleep', at: start });
  inbox.say('stopSleep', { spokenAt: at('06:00') });

  await file();

  expect(await readForgottenTimer(phone.account.database)).toMatchObject({ data: { end: start } });
});

it('asks whose an entry is when siblings are both in care', async () => {
  await addChildren(phone.account, { stage: 'baby', date: '2024-05-01', names: [''] });
  inbox.say('wet');

  const [{ choices }] = (await file()).questions;

  expect(choices.map((baby) => fullBabyLabel(baby, dateWordsFor({})))).toEqual([
    'Little one, born 1 May 2024',
    'Little one, born 14 March 2026',
  ]);
});

describe('with twins', () => {
  let zoe;
  beforeEach(async () => {
    await addTwin(phone.account, await phone.journal(), 'Zoë');
    zoe = (await phone.journal()).children[1].id;
  });

  const answer = ({ id }, childId) =>
    fileSpokenEntries(phone.account, inbox, { name: `${id}.json`, childId });
  const restFirstTwin = (restingSince) =>
    phone.account.records.update('child', FIRST_CHILD_ID, { restingSince });

  it('files an entry for the twin that it names, whatever the capitals and accents', async () => {
    inbox.say('wet', { childName: ' zoe' });

    await file();

    expect(await phone.all('careEntry')).toMatchObject([{ childId: zoe }]);
  });

  it.each([undefined, 'Joey'])('keeps one with the name %s in the inbox', async (childName) => {
    inbox.say('wet', { childName });

    await file();

    expect(await phone.all('careEntry')).toEqual([]);
    expect(await inbox.notes()).toHaveLength(1);
  });

  it('files one for the twin that a parent picks, at the time it was spoken', async () => {
    await answer(inbox.say('wet', { spokenAt: at('02:10') }), zoe);

    expect(await phone.all('careEntry')).toMatchObject([{ childId: zoe, start: at('02:10') }]);
  });

  it('throws away one that the parent doesn’t want', async () => {
    await answer(inbox.say('wet'), null);

    expect(await inbox.notes()).toEqual([]);
    expect(await phone.all('careEntry')).toEqual([]);
  });

  it('holds a named stop until the start before it has a child', async () => {
    const start = inbox.say('nap', { spokenAt: at('13:00') });
    inbox.say('stopSleep', { spokenAt: at('13:50'), childName: 'Zoë' });
    await file();

    await answer(start, zoe);

    expect(await phone.all('careEntry')).toMatchObject([{ start: at('13:00'), end: at('13:50') }]);
  });

  it('needs no name once the other twin rests', async () => {
    await restFirstTwin('2026-03-20');
    inbox.say('wet', { spokenAt: at('02:10') });

    await file();

    expect(await phone.all('careEntry')).toMatchObject([{ childId: zoe }]);
  });

  it('asks about one from the day that the other twin began to rest', async () => {
    inbox.say('wet', { spokenAt: at('02:10') });
    await restFirstTwin('2026-03-23');

    expect((await file()).questions).toMatchObject([{ choices: [{ id: zoe }] }]);
  });

  it('doesn’t guess about one that was spoken before the other twin rested', async () => {
    inbox.say('wet', { spokenAt: at('02:10') });
    await restFirstTwin('2026-03-25');

    expect((await file()).logged).toEqual([]);
  });
});
