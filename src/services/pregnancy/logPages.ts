import { LATEST_DAY } from '@plumlet/core/family/chapters';

import type { Queryable } from '../store/Database';
import { NEWEST_FIRST, type ListRange } from '../store/pages';
import { selectRecords } from '../store/storedRecord';

export type PregnancyLogKind = 'kickSession' | 'contraction' | 'weightEntry';

/** More than an hour's contractions, which the averages need. */
export const FIRST_PAGE_SIZE = 100;

/** A page of one log, newest first. */
export const readLogPage = <K extends PregnancyLogKind>(
  database: Queryable,
  kind: K,
  { limit, after }: ListRange = { limit: FIRST_PAGE_SIZE },
) =>
  selectRecords<K>(
    database,
    `WHERE kind = ? AND data IS NOT NULL AND (happened_at, id) < (?, ?) ${NEWEST_FIRST} LIMIT ?`,
    [kind, after?.happenedAt ?? LATEST_DAY, after?.id ?? '', limit],
  );
