import { dayOf, millisecondsBetween, type Day } from '@plumlet/core/calendar/days';

import type { Account } from '../session/account';
import { readRunningTimers } from './careStatus';

/** What began on a day or is still running from before it. Newest first, even when clocks go back. */
export async function readCareOnDay({ database, records }: Account, day: Day) {
  const begun = await records.between('careEntry', day, day);
  const running = (await readRunningTimers(database)).filter(({ data }) => dayOf(data.start) < day);
  return [...begun, ...running].sort((a, b) => millisecondsBetween(a.data.start, b.data.start));
}
