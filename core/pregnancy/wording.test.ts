import { plusDays } from '../calendar/days';
import { kickSessionText, weeksAndDays } from './wording';

it.each([
  [100, '25 weeks, 5 days'],
  [272, '1 week, 1 day'],
  [0, '40 weeks, 0 days'],
  [-15, '42 weeks, 1 day'],
  [300, '0 weeks, 0 days'],
])('counts a due date %i days ahead as %s', (ahead, text) => {
  expect(weeksAndDays(plusDays('2026-03-01', ahead), '2026-03-01')).toBe(text);
});

it('times a kick session across a change of clocks', () => {
  const [start, end] = ['2026-11-01T01:50:00-04:00', '2026-11-01T01:10:00-05:00'];

  expect(kickSessionText({ kicks: 12, start, end })).toBe('12 kicks in 20 min');
});

it('gives no number for a count that was only started', () => {
  const start = '2026-11-01T21:00:00+01:00';

  expect(kickSessionText({ kicks: 0, start, end: null })).toBe('Kick count started');
});
