import { aPregnancy, bornOn, dueOn, familyDates } from '../test/builders';
import { ageLabel } from './ageLabel';

it.each([
  ['2026-03-13', 'Week 40'],
  ['2026-03-14', 'Newly born'],
  ['2026-03-15', '1 day old'],
  ['2026-03-23', '9 days old'],
  ['2026-04-11', '4 weeks old'],
  ['2026-06-14', '3 months old'],
  ['2027-03-14', '1 year old'],
  ['2027-09-20', '18 months old'],
  ['2028-04-14', '2 years, 1 month old'],
])('calls %s "%s" for a baby born on 14 March 2026', (day, label) => {
  expect(ageLabel(bornOn('2026-03-14'), day)).toBe(label);
});

it('has no label for a day before the pregnancy', () => {
  expect(ageLabel(dueOn('2026-10-08'), '2025-12-31')).toBeNull();
});

describe('a pregnancy that ended', () => {
  const dates = familyDates({ pregnancies: [aPregnancy('2026-10-08', { endedOn: '2026-03-01' })] });

  it('counts weeks up to its last day', () => {
    expect(ageLabel(dates, '2026-03-01')).toBe('Week 9');
  });

  it('gives the next day no label', () => {
    expect(ageLabel(dates, '2026-03-02')).toBeNull();
  });
});
