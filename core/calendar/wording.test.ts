import { durationText, friendlyDate, stopwatchText } from './wording';

it.each([
  ['2026-03-27', 'Today'],
  ['2026-03-26', 'Yesterday'],
  ['2026-03-23', 'Monday'],
  ['2026-03-20', '20 March'],
  ['2025-12-31', '31 December 2025'],
])('on Friday 27 March 2026 calls %s "%s"', (day, words) => {
  expect(friendlyDate(day, '2026-03-27')).toBe(words);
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
