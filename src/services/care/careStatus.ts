import { currentEntry, type CareTopic } from '@plumlet/core/care/timers';
import { CARE_KINDS, type CareEntry } from '@plumlet/core/records/logs';

import type { Queryable } from '../store/Database';
import { selectRecords } from '../store/storedRecord';

// Each query names its index, so that it fails rather than quietly reading years of entries.
const RUNNING = `
  INDEXED BY running_care WHERE kind = 'careEntry' AND data ->> 'end' IS NULL
    AND (data ->> 'kind' IN ('sleep', 'nap') OR data ->> 'feedType' IN ('breastL', 'breastR'))`;

const LATEST = 'ORDER BY unixepoch(happened_at) DESC, updated_at DESC LIMIT 1';

const LAST_OF_KIND = `
  INDEXED BY care_by_instant WHERE kind = 'careEntry' AND data ->> 'kind' = ? ${LATEST}`;

const LAST_BOTTLE = `
  INDEXED BY bottles_by_instant WHERE kind = 'careEntry' AND data ->> 'ml' IS NOT NULL ${LATEST}`;

export interface CareStatus extends Record<CareTopic, CareEntry | null> {
  lastBottleMl: number | null;
}

export const readRunningTimers = (database: Queryable) =>
  selectRecords<'careEntry'>(database, RUNNING);

/** Each topic's running timer or last entry, by the true instant whatever the time zones. */
export async function readCareStatus(database: Queryable): Promise<CareStatus> {
  const [[lastBottle], ...candidates] = await Promise.all([
    selectRecords<'careEntry'>(database, LAST_BOTTLE),
    readRunningTimers(database),
    ...CARE_KINDS.map((kind) => selectRecords<'careEntry'>(database, LAST_OF_KIND, [kind])),
  ]);
  const entries = candidates.flat().map(({ data }) => data);
  return {
    feed: currentEntry('feed', entries),
    diaper: currentEntry('diaper', entries),
    sleep: currentEntry('sleep', entries),
    lastBottleMl: lastBottle?.data.ml ?? null,
  };
}
