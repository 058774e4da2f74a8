import { dayOf, millisecondsBetween, type Day } from '@plumlet/core/calendar/days';
import { CARE_KINDS } from '@plumlet/core/records/logs';

import type { Account } from '../session/account';
import { NEWEST_FIRST } from '../store/pages';
import { endOf } from '../store/RecordStore';
import { selectRecords } from '../store/storedRecord';
import { readRunningTimers } from './careStatus';

/** What began on a day or is still running from before it. Newest first, even when clocks go back. */
export async function readCareOnDay({ database }: Account, childId: string, day: Day) {
  const begun = await selectRecords<'careEntry'>(
    database,
    `WHERE child_id = ? AND entry_type IN (SELECT value FROM json_each(?))
       AND happened_at BETWEEN ? AND ? ${NEWEST_FIRST}`,
    [childId, JSON.stringify(CARE_KINDS), day, endOf(day)],
  );
  const running = (await readRunningTimers(database, childId)).filter(
    ({ data }) => dayOf(data.start) < day,
  );
  return [...begun, ...running].sort((a, b) => millisecondsBetween(a.data.start, b.data.start));
}
