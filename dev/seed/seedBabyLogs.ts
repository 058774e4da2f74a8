import {
  instantAt,
  plusDays,
  plusMonths,
  today,
  toInstant,
  type Day,
} from '@plumlet/core/calendar/days';
import { entryAddedBy, type CareAction } from '@plumlet/core/care/actions';
import { FIRST_CHILD_ID } from '@plumlet/core/records/ids';
import { addMinutes } from 'date-fns/addMinutes';
import { isFuture } from 'date-fns/isFuture';

import type { Account } from '../../src/services/session/account';
import type { Write } from '../../src/services/store/RecordStore';

export interface Habit {
  time: string;
  action: CareAction;
  minutes?: number;
  ml?: number;
  note?: string;
  byPartner?: boolean;
}

const A_DAY: Habit[] = [
  { time: '06:25', action: 'wet', byPartner: true },
  { time: '06:35', action: 'left', minutes: 12 },
  { time: '07:50', action: 'solids', note: 'Porridge and pear', byPartner: true },
  { time: '09:15', action: 'dirty' },
  { time: '09:40', action: 'nap', minutes: 45 },
  { time: '12:05', action: 'solids' },
  { time: '13:30', action: 'nap', minutes: 80, byPartner: true },
  { time: '15:20', action: 'bottle', ml: 150, byPartner: true },
  { time: '18:40', action: 'both', byPartner: true },
  { time: '19:00', action: 'right', minutes: 14 },
  { time: '19:30', action: 'sleep', minutes: 635 },
];

const DAYS_OF_CARE = 4;

const MONTHLY_GROWTH = [
  [4250, 54, 36.5],
  [5180, 57.5, 38.2],
  [5900, 60, 39.6],
  [6480, 62.5, 40.7],
  [6950, null, null],
  [7380, 66, 42.3],
  [7700, null, null],
  [7890, 69, null],
  [8270, 70.5, 43.9],
  [8540, null, null],
  [8760, null, null],
  [9050, 74.5, 45],
];

export async function seedBabyLogs(owner: Account, partner: Account, birthDate: Day) {
  await seedGrowth(owner, FIRST_CHILD_ID, birthDate, MONTHLY_GROWTH);
  await seedCare({ owner, partner }, FIRST_CHILD_ID, A_DAY);
}

/** `months` has the weight, length and head at each monthly birthday. */
export function seedGrowth(
  { records, newId }: Account,
  childId: string,
  birthDate: Day,
  months: (number | null)[][],
) {
  return records.save(
    ...months.map(([weightG, lengthCm, headCm], index): Write => ({
      kind: 'growthEntry',
      id: newId(),
      data: { childId, date: plusMonths(birthDate, index + 1), weightG, lengthCm, headCm },
    })),
  );
}

/** The same habits on each of the last few days. */
export async function seedCare(
  { owner, partner = owner }: { owner: Account; partner?: Account },
  childId: string,
  habits: Habit[],
) {
  for (let daysAgo = 0; daysAgo < DAYS_OF_CARE; daysAgo++) {
    for (const habit of habits) {
      await seedHabit(habit.byPartner ? partner : owner, childId, habit, daysAgo);
    }
  }
}

async function seedHabit(parent: Account, childId: string, habit: Habit, daysAgo: number) {
  const { time, action, minutes, ml, note = '' } = habit;
  // No two days run quite alike.
  const drift = daysAgo * 3;
  const start = addMinutes(instantAt(plusDays(today(), -daysAgo), time), drift);
  const entry = entryAddedBy({ childId, action, ml, at: toInstant(start) });
  if (!entry || isFuture(start)) return;

  const finish = minutes ? addMinutes(start, minutes + drift) : null;
  const end = finish && !isFuture(finish) ? toInstant(finish) : null;
  await parent.records.save({
    kind: 'careEntry',
    id: parent.newId(),
    data: { ...entry, end, note },
  });
}
