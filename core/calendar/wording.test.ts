import { dateOrderIn } from './dateStyle';
import { dateWordsFor, durationText, stopwatchText } from './wording';

const british = dateWordsFor({ dateOrder: 'dayFirst', clock: '24h' });
const american = dateWordsFor({ dateOrder: 'monthFirst', clock: '12h' });

it.each([
  ['2026-03-27', 'Today'],
  ['2026-03-26', 'Yesterday'],
  ['2026-03-23', 'Monday'],
  ['2026-03-20', '20 March'],
  ['2025-12-31', '31 December 2025'],
])('on Friday 27 March 2026 calls %s "%s"', (day, words) => {
  expect(british.friendlyDate(day, '2026-03-27')).toBe(words);
});

it.each([
  ['US', 'August 14, 2026'],
  ['JP', 'August 14, 2026'],
  ['GB', '14 August 2026'],
  ['MX', '14 August 2026'],
  [null, '14 August 2026'],
])('in the region %s writes "%s"', (region, words) => {
  expect(dateWordsFor({ dateOrder: dateOrderIn(region) }).fullDate('2026-08-14')).toBe(words);
});

it('puts the month first at both ends of an American range', () => {
  expect(american.dateRange('2026-03-15', '2026-04-13')).toBe('March 15 – April 13, 2026');
});

it.each([
  ['00:05', '12:05 AM'],
  ['03:10', '3:10 AM'],
  ['12:00', '12:00 PM'],
  ['16:00', '4:00 PM'],
])('writes %s in Tokyo as "%s" on a 12-hour clock anywhere', (time, words) => {
  expect(american.time(`2026-03-23T${time}:00+09:00`)).toBe(words);
});

it.each([
  [45, '45 s'],
  [3000, '50 min'],
  [3590, '1 h'],
  [4800, '1 h 20 min'],
])('writes a duration of %i seconds as "%s"', (seconds, words) => {
  expect(durationText(seconds * 1000)).toBe(words);
});

it.each([
  [42, '0:42'],
  [725, '12:05'],
  [3725, '1:02:05'],
])('shows %i seconds on a stopwatch as "%s"', (seconds, face) => {
  expect(stopwatchText(seconds * 1000)).toBe(face);
});
