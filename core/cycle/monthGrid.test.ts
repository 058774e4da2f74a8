import { weeksOfMonth } from './monthGrid';

it.each([
  ['Sunday', 0, '2026-03-01', '2026-04-04'],
  ['Monday', 1, '2026-02-23', '2026-04-05'],
])('lays out March 2026 in whole weeks from %s', (_, weekStartsOn, first, last) => {
  const days = weeksOfMonth('2026-03-01', weekStartsOn).flat();

  expect([days[0], days.at(-1)]).toEqual([first, last]);
});
