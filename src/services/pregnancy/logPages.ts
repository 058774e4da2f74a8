import { LATEST_DAY } from '@plumlet/core/family/chapters';
import type { Journal } from '@plumlet/core/family/journals';

import { rowsOfType } from '../journal/timeline';
import type { Queryable } from '../store/Database';
import { NEWEST_FIRST, selectMerged, type ListRange } from '../store/pages';

export type PregnancyLogKind = 'kickSession' | 'contraction' | 'weightEntry';

/** More than an hour's contractions, which the averages need. */
export const FIRST_PAGE_SIZE = 100;

/** A page of one log, newest first. Weight is the parent's own, whichever journal is open. */
export function readLogPage<K extends PregnancyLogKind>(
  database: Queryable,
  journal: Journal,
  kind: K,
  { limit, after }: ListRange = { limit: FIRST_PAGE_SIZE },
) {
  const logs =
    kind === 'weightEntry'
      ? [{ from: 'records WHERE kind = ? AND data IS NOT NULL', values: [kind] }]
      : rowsOfType(journal, kind);
  const ranges = logs.map(({ from, values }) => ({
    from: `${from} AND (happened_at, id) < (?, ?)`,
    values: [...values, after?.happenedAt ?? LATEST_DAY, after?.id ?? ''],
  }));
  return selectMerged<K>(database, ranges, NEWEST_FIRST, limit);
}
