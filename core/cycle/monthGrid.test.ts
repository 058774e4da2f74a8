import { weeksOfMonth } from './monthGrid';

describe.each([
  ['Sunday', 0, '2026-03-01', '2026-04-04'],
  ['Monday', 1, '2026-02-23', '2026-04-05'],
])('March 2026 in whole weeks from %s', (_, weekStartsOn, first, last) => {
  const days = weeksOfMonth('2026-03-01', weekStartsOn).flat();

  it(`begins on ${first}`, () => {
    expect(days[0]).toBe(first);
  });

  it(`ends on ${last}`, () => {
    expect(days.at(-1)).toBe(last);
  });
});
