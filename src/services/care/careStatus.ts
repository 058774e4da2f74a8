import { currentEntry, type CareTopic } from '@plumlet/core/care/timers';
import { CARE_KINDS, type CareEntry } from '@plumlet/core/records/logs';

import type { Queryable } from '../store/Database';
import { selectRecords } from '../store/storedRecord';

// Each names its index, so that a query fails rather than quietly reading years of entries.
const RUNNING = `
  INDEXED BY running_care WHERE kind = 'careEntry' AND child_id = coalesce(?, child_id)
    AND data ->> 'end' IS NULL
    AND (data ->> 'kind' IN ('sleep', 'nap') OR data ->> 'feedType' IN ('breastL', 'breastR'))`;

const lastIn = (index: string, condition: string) => `
  INDEXED BY ${index} WHERE kind = 'careEntry' AND child_id = ? AND ${condition}
  ORDER BY unixepoch(happened_at) DESC, updated_at DESC LIMIT 1`;

const RUNNING_AND_LAST = [
  RUNNING,
  lastIn('bottles_by_instant', `data ->> 'ml' IS NOT NULL`),
  ...CARE_KINDS.map((kind) => lastIn('care_by_instant', `data ->> 'kind' = '${kind}'`)),
];

const RUNNING_AND_LAST_IDS = RUNNING_AND_LAST.map(
  (clauses) => `SELECT id FROM (SELECT id FROM records ${clauses})`,
).join(' UNION ALL ');

export interface CareStatus extends Record<CareTopic, CareEntry | null> {
  lastBottleMl: number | null;
}

/** One child's, or every child's. */
export const readRunningTimers = (database: Queryable, childId: string | null = null) =>
  selectRecords<'careEntry'>(database, RUNNING, [childId]);

/** Each topic's running timer or last entry, by the true instant whatever the time zones. */
export async function readCareStatus(database: Queryable, childId: string): Promise<CareStatus> {
  const records = await selectRecords<'careEntry'>(
    database,
    `WHERE id IN (${RUNNING_AND_LAST_IDS}) ORDER BY updated_at`,
    RUNNING_AND_LAST.map(() => childId),
  );
  const entries = records.map(({ data }) => data);
  const bottles = entries.filter(({ ml }) => ml);
  return {
    feed: currentEntry('feed', entries),
    diaper: currentEntry('diaper', entries),
    sleep: currentEntry('sleep', entries),
    lastBottleMl: currentEntry('feed', bottles)?.ml ?? null,
  };
}
