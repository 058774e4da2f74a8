import { aCareEntry } from '../test/builders';
import { isEndedBy, isRecent } from './timers';

const at = (time) => time && `2026-03-23T${time}:00+01:00`;
const aFeed = (start, end = null, feedType = 'breastL') =>
  aCareEntry({ feedType, ml: null, start: at(start), end: at(end) });

describe('a feed that has been running since 02:10', () => {
  const running = aFeed('02:10');

  it.each([
    ['began a little before', aFeed('02:08', '02:30')],
    ['began a little after', aFeed('02:12', '02:30')],
  ])('is ended by one that %s', (_, other) => {
    expect(isEndedBy(running, other)).toBe(true);
  });

  it.each([
    ['is running too', aFeed('02:12')],
    ['timed the other side', aFeed('02:12', '02:30', 'breastR')],
    ['was all but over by then', aFeed('01:50', '02:12')],
    ['was stopped at once', aFeed('02:12', '02:12')],
    ['began hours later', aFeed('05:00', '05:20')],
  ])('isn’t ended by one that %s', (_, other) => {
    expect(isEndedBy(running, other)).toBe(false);
  });
});

it.each([
  ['a feed', '2026-03-24', true, aFeed('02:10', '02:30')],
  ['a feed', '2026-03-25', false, aFeed('02:10', '02:30')],
  ['a running timer', '2026-09-01', true, aFeed('02:10')],
])('takes %s of 23 March for recent on %s: %s', (_, today, expected, entry) => {
  expect(isRecent(entry, today)).toBe(expected);
});
