import type { Queryable } from '../store/Database';
import { selectRecords, type StoredRecord } from '../store/storedRecord';

export const TIMELINE_KINDS = ['memory'] as const;

export type TimelineKind = (typeof TIMELINE_KINDS)[number];
export type TimelineEntry = StoredRecord<TimelineKind>;

interface TimelinePage {
  limit: number;
  /** The last entry of the page before. */
  after?: Pick<TimelineEntry, 'happenedAt' | 'id'>;
}

/** A page of memories and entries, newest first. It costs the same however long the journal is. */
export function readTimeline(database: Queryable, { limit, after }: TimelinePage) {
  return selectRecords<TimelineKind>(
    database,
    `WHERE kind IN (${TIMELINE_KINDS.map(() => '?').join()}) AND data IS NOT NULL
       AND (happened_at, id) < (?, ?) AND data ->> 'deletedAt' IS NULL
     ORDER BY happened_at DESC, id DESC LIMIT ?`,
    [...TIMELINE_KINDS, after?.happenedAt ?? '9999', after?.id ?? '', limit],
  );
}
