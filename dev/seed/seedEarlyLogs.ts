import { instantAt, plusDays, today, toInstant, type Day } from '@plumlet/core/calendar/days';
import { blankDay } from '@plumlet/core/cycle/blankDay';
import { firstDayOfWeek } from '@plumlet/core/family/pregnancyWeek';
import { cycleDayId } from '@plumlet/core/records/ids';
import type { CycleDay } from '@plumlet/core/records/personal';

import type { Account } from '../../src/services/session/account';
import type { Write } from '../../src/services/store/RecordStore';

/** What is noted on each day of a demo cycle, counted from its first. */
const NOTED_ON_DAY: Record<number, Partial<CycleDay>> = {
  1: { flow: 'medium', symptoms: ['Cramps'] },
  2: { flow: 'heavy', symptoms: ['Tired'], note: 'Hot water bottle and an early night.' },
  3: { flow: 'medium' },
  4: { flow: 'light' },
  7: { bbtC: 36.4 },
  8: { bbtC: 36.45, mucus: 'sticky' },
  12: { mucus: 'creamy', ovulationTest: 'neg' },
  14: { mucus: 'eggwhite', ovulationTest: 'pos' },
};

const DAYS_BEFORE_LAST_PERIOD = [117, 88, 58, 29, 0];

export function seedCycles({ records }: Account, lastPeriod: Day) {
  const days = DAYS_BEFORE_LAST_PERIOD.flatMap((daysBefore) =>
    Object.entries(NOTED_ON_DAY).map(([cycleDay, noted]) => ({
      ...blankDay(plusDays(lastPeriod, Number(cycleDay) - 1 - daysBefore), 'manual'),
      ...noted,
    })),
  );
  return records.save(
    ...days
      .filter(({ date }) => date <= today())
      .map((data): Write => ({ kind: 'cycleDay', id: cycleDayId(data.date), data })),
  );
}

/** Weights and kick sessions from the weeks before `until`. */
export function seedPregnancyLogs({ records, newId }: Account, dueDate: Day, until: Day) {
  const passed = (weeks: number[]) =>
    weeks
      .map((week) => ({ week, date: firstDayOfWeek(dueDate, week) }))
      .filter(({ date }) => date < until);

  const weights = passed([9, 13, 17, 21, 25, 30, 35, 39]).map(({ week, date }): Write => ({
    kind: 'weightEntry',
    id: newId(),
    data: { date, kg: (600 + week * 4) / 10 },
  }));
  const kicks = passed([23, 24, 25, 26, 29, 32, 35, 38]).map(({ week, date }): Write => ({
    kind: 'kickSession',
    id: newId(),
    data: {
      ...spanFrom(date, `21:${week + 10}`, (12 + (week % 7) * 2) * 60),
      kicks: 10 + (week % 4),
    },
  }));
  return records.save(...weights, ...kicks);
}

export function seedContractions({ records, newId }: Account, birthDate: Day) {
  const starts = ['22:14', '22:26', '22:36', '22:45', '22:53', '23:00', '23:06', '23:11'];
  return records.save(
    ...starts.map((time, index): Write => ({
      kind: 'contraction',
      id: newId(),
      data: spanFrom(plusDays(birthDate, -1), time, 35 + index * 4),
    })),
  );
}

function spanFrom(day: Day, time: string, seconds: number) {
  const start = instantAt(day, time);
  return { start, end: toInstant(new Date(Date.parse(start) + seconds * 1000)) };
}
