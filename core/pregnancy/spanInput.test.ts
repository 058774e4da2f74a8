import { millisecondsBetween } from '../calendar/days';
import { kickSessionInputSchema, spanInput, storedSpan } from './spanInput';

const opened = spanInput(
  { start: '2026-03-01T21:00:10+01:00', end: '2026-03-01T21:18:30+01:00' },
  'minutes',
);

function secondsStored(input) {
  const { start, end } = storedSpan(input);
  return millisecondsBetween(start, end) / 1000;
}

const accepts = (fields) =>
  kickSessionInputSchema.isValidSync({ ...opened, kicks: '10', ...fields });

it('keeps the measured seconds of a length that nobody changed', () => {
  expect(secondsStored(opened)).toBe(1100);
});

it('takes a typed length', () => {
  expect(secondsStored({ ...opened, length: ' 20 ' })).toBe(1200);
});

it.each(['', '-1', '1.5', '99999999'])('refuses the length "%s"', (length) => {
  expect(accepts({ length })).toBe(false);
});

it.each([
  ['-1', false],
  ['0', true],
  ['999', true],
  ['1000', false],
])('answers %s kicks with %s', (kicks, isAccepted) => {
  expect(accepts({ kicks })).toBe(isAccepted);
});
