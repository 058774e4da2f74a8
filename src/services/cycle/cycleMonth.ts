import { plusDays, plusMonths, type Day } from '@plumlet/core/calendar/days';
import { cyclesOf, containsDay, overlap, type Cycle } from '@plumlet/core/cycle/cycles';
import { fertileWindow, type FertileWindow } from '@plumlet/core/cycle/fertileWindow';
import type { JournalDates } from '@plumlet/core/family/stage';
import type { CycleDay } from '@plumlet/core/records/personal';

import type { Account } from '../session/account';

export type EstimatedCycle = Cycle & { fertile: FertileWindow };

export interface CycleMonth {
  firstDay: Day;
  days: CycleDay[];
  /** Those that touch the month, and the one that holds today. */
  cycles: EstimatedCycle[];
}

export async function readCycleMonth(
  account: Account,
  { dates, firstDay, today }: { dates: JournalDates[]; firstDay: Day; today: Day },
): Promise<CycleMonth> {
  const month = { from: firstDay, to: plusDays(plusMonths(firstDay, 1), -1) };
  const inView = cyclesOf(await readFlowDays(account), dates).filter(
    (cycle) => overlap(cycle, month) || containsDay(cycle, today),
  );
  const cycles = await Promise.all(
    inView.map(async (cycle) => ({
      ...cycle,
      fertile: fertileWindow(cycle, await readDays(account, cycle)),
    })),
  );
  return { firstDay, days: await readDays(account, month), cycles };
}

/** Oldest first. They come as one row, which costs far less than a row for each. */
async function readFlowDays({ database }: Account): Promise<Day[]> {
  const [row] = await database.query<{ days: string | null }>(
    `SELECT group_concat(happened_at) AS days FROM records INDEXED BY flow_days
     WHERE kind = 'cycleDay' AND data ->> 'flow' <> 'none'`,
  );
  return row?.days?.split(',').sort() ?? [];
}

async function readDays({ records }: Account, { from, to }: { from: Day; to: Day }) {
  const newestFirst = await records.between('cycleDay', from, to);
  return newestFirst.map(({ data }) => data).reverse();
}
