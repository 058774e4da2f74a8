import type { Queryable } from '../store/Database';
import { selectRecords } from '../store/storedRecord';

/** The newest private memory that keeps what lost a merge in this record, unless it was deleted. */
export async function readLatestKeptCopy(database: Queryable, recordId: string) {
  const [copy] = await selectRecords<'memory'>(
    database,
    `INDEXED BY kept_copies WHERE kind = 'memory' AND data ->> 'keptFromId' = ?
       AND space = 'personal' AND entry_type IS NOT NULL ORDER BY updated_at DESC LIMIT 1`,
    [recordId],
  );
  return copy ?? null;
}
