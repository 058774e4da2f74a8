import { millisecondsBetween, type Day } from '@plumlet/core/calendar/days';

import type { Account } from '../session/account';

/** The entries that began on a day, newest first, even on a night when the clocks go back. */
export async function readCareOnDay({ records }: Account, day: Day) {
  const entries = await records.between('careEntry', day, day);
  return entries.sort((a, b) => millisecondsBetween(a.data.start, b.data.start));
}
