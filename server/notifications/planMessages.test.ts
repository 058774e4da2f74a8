import { planMessages } from './planMessages';

const inLosAngeles = (time) => new Date(`2026-11-${time}:00-08:00`);

function plan({ now, sent = [], waiting }) {
  const messages = planMessages({
    timeZone: 'America/Los_Angeles',
    now: inLosAngeles(now),
    sentTimes: sent.map(inLosAngeles),
    waiting: Object.entries(waiting).map(([memoryId, time]) => ({
      memoryId,
      notedAt: inLosAngeles(time),
    })),
  });
  return messages.map(({ memoryIds }) => memoryIds);
}

const THREE_THAT_MORNING = ['03T09:00', '03T10:00', '03T11:00'];

it('gives each of the day’s first three moments a message', () => {
  const waiting = { a: '03T12:00', b: '03T12:00', c: '03T12:00', d: '03T12:00' };

  expect(plan({ now: '03T12:00', waiting })).toEqual([['a'], ['b'], ['c']]);
});

it('holds a fourth moment through the reader’s evening, when UTC is already a day on', () => {
  expect(plan({ now: '03T23:59', sent: THREE_THAT_MORNING, waiting: { d: '03T23:59' } })).toEqual(
    [],
  );
});

it('has room again from the reader’s midnight', () => {
  const waiting = { d: '04T00:00' };

  expect(plan({ now: '04T00:00', sent: THREE_THAT_MORNING, waiting })).toEqual([['d']]);
});

it('keeps what was left over until morning', () => {
  expect(plan({ now: '04T07:59', waiting: { d: '03T20:00', e: '03T21:00' } })).toEqual([]);
});

it('sends what was left over as one message', () => {
  expect(plan({ now: '04T08:00', waiting: { d: '03T20:00', e: '03T21:00' } })).toEqual([
    ['d', 'e'],
  ]);
});

it('counts the batch among the day’s three', () => {
  const waiting = { d: '03T20:00', e: '03T21:00', f: '04T09:00', g: '04T09:00', h: '04T09:00' };

  expect(plan({ now: '04T09:00', waiting })).toEqual([['d', 'e'], ['f'], ['g']]);
});
