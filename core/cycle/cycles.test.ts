import fc from 'fast-check';

import { plusDays } from '../calendar/days';
import { aPregnancy, bornOn, dueOn, familyDates, SEEDED } from '../test/builders';
import { cyclesOf } from './cycles';

const day = (offset) => plusDays('2025-01-01', offset);
const cyclesFrom = (offsets, dates = familyDates()) => cyclesOf(offsets.map(day), [dates]);
const startsFrom = (offsets, dates) => cyclesFrom(offsets, dates).map(({ from }) => from);

function meanOf(lengths) {
  const starts = lengths.reduce((days, length) => [...days, days.at(-1) + length], [0]);
  return cyclesFrom(starts).at(-1).length;
}

describe('a period', () => {
  it('starts on the first of several days of flow', () => {
    expect(startsFrom([0, 1, 2, 28, 29])).toEqual([day(0), day(28)]);
  });

  it('does not start with flow on cycle day 14', () => {
    expect(startsFrom([0, 13])).toEqual([day(0)]);
  });

  it.each([
    [17, 1],
    [18, 2],
  ])('with flow %i days after its start makes %i in all', (offset, count) => {
    expect(startsFrom([0, offset])).toHaveLength(count);
  });

  it('does not start after a single day without flow', () => {
    expect(startsFrom([0, 17, 19])).toEqual([day(0)]);
  });

  it('starts after two days without flow', () => {
    expect(startsFrom([0, 17, 20])).toEqual([day(0), day(20)]);
  });
});

describe('the expected length', () => {
  it('is 28 days until a cycle is complete', () => {
    expect(meanOf([])).toBe(28);
  });

  it('is the rounded mean', () => {
    expect(meanOf([29, 30])).toBe(30);
  });

  it('counts only the last six cycles', () => {
    expect(meanOf([60, 26, 26, 26, 26, 26, 26])).toBe(26);
  });

  it('is 30 after cycles of 30, 30 and 400 days', () => {
    expect(meanOf([30, 30, 400])).toBe(30);
  });

  it.each([
    [99, 65],
    [100, 31],
  ])('after 31 days and a gap of %i is %i', (gap, mean) => {
    expect(meanOf([31, gap])).toBe(mean);
  });

  it('leaves out a gap that holds a pregnancy', () => {
    const dates = familyDates({ pregnancies: [aPregnancy(day(310), { endedOn: day(80) })] });

    expect(cyclesFrom([0, 30, 115], dates).at(-1)).toMatchObject({ from: day(115), length: 30 });
  });
});

describe('around a pregnancy', () => {
  it('the last period still completes the cycle before it', () => {
    expect(cyclesFrom([0, 31], dueOn(day(311)))).toEqual([
      { from: day(0), to: day(30), length: 31 },
    ]);
  });

  it('flow while pregnant is no period', () => {
    expect(startsFrom([0, 50, 150], dueOn(day(280)))).toEqual([]);
  });

  it('bleeding just after a loss is no period', () => {
    const dates = familyDates({ pregnancies: [aPregnancy(day(280), { endedOn: day(60) })] });

    expect(startsFrom([0, 62, 63, 95], dates)).toEqual([day(95)]);
  });

  it('weeks of bleeding after a birth are no period', () => {
    const afterBirth = Array.from({ length: 35 }, (_, index) => 281 + index);

    expect(startsFrom([...afterBirth, 400], bornOn(day(280)))).toEqual([day(400)]);
  });
});

it('never puts a day in two cycles', () => {
  const anyFlow = fc.uniqueArray(fc.integer({ min: 0, max: 500 }), { maxLength: 40 });
  fc.assert(
    fc.property(anyFlow, (offsets) => {
      const cycles = cyclesFrom(offsets.sort((a, b) => a - b));
      expect(cycles.slice(1).filter(({ from }, index) => from <= cycles[index].to)).toEqual([]);
    }),
    SEEDED,
  );
});
