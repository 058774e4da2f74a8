import { plusDays, today } from '@plumlet/core/calendar/days';
import { cycleDayId } from '@plumlet/core/records/ids';
import { aCycleDay, aMemory } from '@plumlet/core/test/builders';
import { screen } from '@testing-library/react-native';

import { tap, type } from '../support/AppPhone';
import { mountDrawings } from '../support/drawings';
import { pregnantPhone, tryingPhone } from '../support/expecting';

mountDrawings();

afterEach(() => jest.useRealTimers());

/** Holds the clock at one moment. Timers keep running, since the database and server are real. */
function holdClockAt(now) {
  const timers = [
    'setTimeout',
    'clearTimeout',
    'setInterval',
    'clearInterval',
    'setImmediate',
    'clearImmediate',
  ];
  const frames = ['requestAnimationFrame', 'cancelAnimationFrame'];
  jest.useFakeTimers({
    now,
    doNotFake: [...timers, ...frames, 'nextTick', 'queueMicrotask', 'performance', 'hrtime'],
  });
}

async function launchAndOpenLogRow(phone, row) {
  await phone.open();
  await tap('Log', 'tab');
  await tap(row);
}

it('acceptance 2: three periods 30 days apart put the fertile window on days 11–17', async () => {
  const phone = await tryingPhone();
  for (const daysAgo of [63, 33, 3]) {
    const date = plusDays(today(), -daysAgo);
    await phone.save('cycleDay', aCycleDay({ date }), cycleDayId(date));
  }

  await launchAndOpenLogRow(phone, /Cycle log/);

  expect(await screen.findByText(/a cycle of 30 days.*\(days 11–17\)/)).toBeOnTheScreen();
  expect(screen.getByText(/not birth control/)).toBeOnTheScreen();
});

describe('acceptance 3: the partner of someone who logs her cycle', () => {
  const CYCLE_WORDS = /cycle|period|flow|fertile/i;
  let partner;

  beforeEach(async () => {
    const owner = await tryingPhone(plusDays(today(), -3));
    await owner.save('memory', aMemory({ title: 'We decided' }));
    partner = await owner.addPartner();
  });

  it('finds no cycle data in the Timeline', async () => {
    await partner.open();

    await tap('Timeline', 'tab');

    await screen.findByText('We decided');
    expect(screen.queryByText(CYCLE_WORDS)).toBeNull();
  });

  it('is offered no cycle log', async () => {
    await partner.open();

    await tap('Log', 'tab');

    await screen.findByText('We’re expecting');
    expect(screen.queryByText(CYCLE_WORDS)).toBeNull();
  });

  it('has no cycle day on their phone', async () => {
    await partner.sync();

    expect(await partner.all('cycleDay')).toEqual([]);
  });
});

it('acceptance 6: three contractions show their durations, intervals and averages', async () => {
  await launchAndOpenLogRow(await pregnantPhone(2), /Contraction timer/);
  const began = Date.now();

  for (const [start, end] of [
    [0, 40],
    [300, 350],
    [540, 600],
  ]) {
    holdClockAt(began + start * 1000);
    await tap('Start contraction');
    await screen.findByText('Stop contraction');
    holdClockAt(began + end * 1000);
    await tap('Stop contraction');
    await screen.findByText('Start contraction');
  }

  for (const text of ['Lasted 40 s', 'Lasted 50 s', 'Lasted 1 min', /5 min apart/, /4 min apart/]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
  expect(screen.getByLabelText('Average length: 50 s')).toBeOnTheScreen();
  expect(screen.getByLabelText('Average start to start: 4 min 30 s')).toBeOnTheScreen();
});

it('acceptance 7: saving the birth story brings the baby stage, and fruit', async () => {
  const phone = await pregnantPhone(2);
  await launchAndOpenLogRow(phone, /Contraction timer/);

  await tap('Baby is here');
  await type('The story', 'You came with the first birds.');
  await tap('Save');

  expect(await screen.findByRole('img', { name: /A plum tree bearing fruit/ })).toBeOnTheScreen();
  expect(await phone.all('child')).toMatchObject([{ birthDate: today() }]);
});
