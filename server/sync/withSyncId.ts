import type { RecordRow } from '../records/RecordRow';
import type { Batch } from './Batch';
import type { Change } from './Change';

/**
 * The rows to write, with the sync's id on those that its pull can leave out: new records that the
 * phone has exactly as they are stored. The next write of such a row clears it.
 */
export function withSyncId(batch: Batch, changes: Change[], syncId?: string): RecordRow[] {
  const storedIds = new Set(batch.storedRows.map(({ id }) => id));
  const creations = new Map(
    changes
      .filter(({ id, data, baseUpdatedAt }) => data && !baseUpdatedAt && !storedIds.has(id))
      .map((change) => [change.id, change]),
  );
  return batch.changedRows().map((row) => {
    const change = creations.get(row.id);
    return change && isAsSent(row, change) ? { ...row, syncId } : row;
  });
}

const isAsSent = (row: RecordRow, change: Change) =>
  !change.isAmended &&
  row.data === change.data &&
  row.updatedAt === change.updatedAt &&
  row.space === change.space &&
  row.authorId === change.firstAuthorId;
