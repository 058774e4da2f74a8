import type { Day } from '@plumlet/core/calendar/days';
import type { Journal } from '@plumlet/core/family/journals';
import { isResting } from '@plumlet/core/family/stage';
import { canLookBackOn, daysOfMonthLike } from '@plumlet/core/garden/lookingBack';

import type { Account } from '../session/account';
import type { StoredRecord } from '../store/storedRecord';

// The nearest month comes first, or else one old favourite would come back every month.
const ON_THIS_DAY_BEST_FIRST = `
  WITH RECURSIVE months (months_ago, month) AS (
    SELECT 0, substr(?, 1, 8)
    UNION ALL
    SELECT months_ago + 1, strftime('%Y-%m-', month || '01', '-1 month') FROM months
    WHERE month > (SELECT min(happened_at) FROM journal_stories WHERE journal_id = ?)
  )
  SELECT id FROM months CROSS JOIN journal_stories INDEXED BY journal_by_date
  WHERE months_ago > 0 AND journal_id = ? AND happened_at BETWEEN month || ? AND month || ? || 'T24'
  ORDER BY months_ago % 12 = 0 DESC, cover_photo_id IS NOT NULL DESC, months_ago, special DESC,
    happened_at, id`;

/** A memory from this day in an earlier year or month. It is the same all day, and for both parents. */
export async function readLookBack(
  { database, records }: Account,
  journals: Journal[],
  journal: Journal,
  today: Day,
): Promise<StoredRecord<'memory'> | null> {
  if (isResting(journal.dates)) return null;
  const { first, last } = daysOfMonthLike(today);
  const values = [today, journal.id, journal.id, first, last];
  for (const { id } of await database.query<{ id: string }>(ON_THIS_DAY_BEST_FIRST, values)) {
    const memory = await records.get('memory', id);
    if (memory && canLookBackOn(journals, memory.data)) return memory;
  }
  return null;
}
