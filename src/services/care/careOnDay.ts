import { dayOf, millisecondsBetween, type Day } from '@plumlet/core/calendar/days';

import type { Account } from '../session/account';
import { readRunningTimers } from './careStatus';

/** What began on a day or is still running from before it. Newest first, even when clocks go back. */
export async function readCareOnDay({ database, records }: Account, childId: string, day: Day) {
  const begun = (await records.between('careEntry', day, day)).filter(
    (entry) => entry.childId === childId,
  );
  const running = (await readRunningTimers(database, childId)).filter(
    ({ data }) => dayOf(data.start) < day,
  );
  return [...begun, ...running].sort((a, b) => millisecondsBetween(a.data.start, b.data.start));
}
