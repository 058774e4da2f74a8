import { onClockOf, overnightEnd, pickedEnd } from './pickedTimes';

/** New York's clock around 1 November 2026, when 02:00 becomes 01:00 again. */
function inNewYork(date) {
  const hoursBehind = date < new Date('2026-11-01T06:00:00Z') ? 4 : 5;
  const clock = new Date(date.getTime() - hoursBehind * 3_600_000).toISOString().slice(0, 19);
  return `${clock}-0${hoursBehind}:00`;
}

it('takes an end of 01:10 after a start of 01:50 as the second 01:10 when clocks go back', () => {
  const end = pickedEnd('2026-11-01T01:50:00-04:00', '2026-11-01T01:10:00-04:00', inNewYork);

  expect(end).toBe('2026-11-01T01:10:00-05:00');
});

it('leaves an end before the start as it is on any other night', () => {
  const end = pickedEnd('2026-10-31T01:50:00-04:00', '2026-10-31T01:10:00-04:00', inNewYork);

  expect(end).toBe('2026-10-31T01:10:00-04:00');
});

it('ends a sleep from 19:30 to 06:00 on the next morning', () => {
  const end = overnightEnd('2026-10-20T19:30:00+02:00', '2026-10-20T06:00:00+02:00');

  expect(end).toBe('2026-10-21T06:00:00+02:00');
});

it('lets an entry end in the minute that it began', () => {
  const end = pickedEnd('2026-10-31T01:50:42-04:00', '2026-10-31T01:50:00-04:00', inNewYork);

  expect(end).toBe('2026-10-31T01:50:42-04:00');
});

it('keeps a time from Berlin on Berlin’s clock when it is corrected in New York', () => {
  const start = onClockOf('2026-10-20T22:00:00+02:00', '2026-10-20T22:05:00-04:00', inNewYork);

  expect(start).toBe('2026-10-20T22:05:00+02:00');
});

it('follows the change of clocks when a time logged here moves to another day', () => {
  const start = onClockOf('2026-11-02T20:00:00-05:00', '2026-10-31T20:00:00-04:00', inNewYork);

  expect(start).toBe('2026-10-31T20:00:00-04:00');
});
