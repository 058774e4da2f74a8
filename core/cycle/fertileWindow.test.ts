import { plusDays } from '../calendar/days';
import { aCycleDay } from '../test/builders';
import { dayOfCycle } from './cycles';
import { fertileWindow } from './fertileWindow';

const onDay = (number, fields) => aCycleDay({ date: plusDays('2025-04-30', number), ...fields });
const positiveOn = (number) => onDay(number, { ovulationTest: 'pos' });
const SIX_COOL_DAYS = Array(6).fill(36.6);

/** One reading a day from cycle day 5. Null skips a morning. */
const temperatures = (values) => values.map((bbtC, index) => onDay(5 + index, { bbtC }));

function estimate(days, length = 30) {
  const cycle = { from: '2025-05-01', to: '2025-05-30', length };
  const { from, to, basis } = fertileWindow(cycle, days);
  return { days: [dayOfCycle(cycle, from), dayOfCycle(cycle, to)], basis };
}

it.each([
  [30, [11, 17]],
  [28, [9, 15]],
  [18, [1, 5]],
])('gives a cycle of %i days the window %j', (length, days) => {
  expect(estimate([], length)).toEqual({ days, basis: 'length' });
});

it('puts ovulation on the day after the first positive test', () => {
  expect(estimate([positiveOn(19), positiveOn(20)])).toEqual({ days: [15, 21], basis: 'test' });
});

it('ignores a positive test from another cycle', () => {
  expect(estimate([positiveOn(-10), positiveOn(45)]).basis).toBe('length');
});

describe('a temperature rise', () => {
  it('counts 36.8 after six days of 36.6, with ovulation on the day before', () => {
    const days = temperatures([...SIX_COOL_DAYS, 36.8, 36.8, 36.8]);

    expect(estimate(days)).toEqual({ days: [5, 11], basis: 'temperature' });
  });

  it('outranks a positive test', () => {
    const days = [...temperatures([...SIX_COOL_DAYS, 36.8, 36.9, 36.9]), positiveOn(20)];

    expect(estimate(days).basis).toBe('temperature');
  });

  it.each([
    ['four readings before it', [36.6, null, 36.6, null, 36.6, 36.6, 36.8, 36.8, 36.8]],
    ['a skipped morning within it', [...SIX_COOL_DAYS, 36.8, null, 36.8, 36.8]],
  ])('counts with %s', (_, values) => {
    expect(estimate(temperatures(values)).basis).toBe('temperature');
  });

  it.each([
    ['is only 0.19', [...SIX_COOL_DAYS, 36.79, 36.79, 36.79]],
    ['has two readings so far', [...SIX_COOL_DAYS, 36.9, 36.9]],
    ['dips again', [...SIX_COOL_DAYS, 36.9, 36.6, 36.9, 36.9]],
    ['follows only three readings', [36.6, null, null, null, 36.6, 36.6, 36.9, 36.9, 36.9]],
  ])('does not count when it %s', (_, values) => {
    expect(estimate(temperatures(values)).basis).toBe('length');
  });
});
