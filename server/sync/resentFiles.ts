import { fileIdsOf } from '@plumlet/core/records/anyRecord';

import type { Transaction } from '../database/transactions';
import type { Operation } from '../jobs/followUps';
import { adoptStoredFiles } from './adoptStoredFiles';
import type { Batch } from './Batch';
import type { Change } from './Change';

/** The files of a memory that the other parent brings back are its author's, whoever uploads them. */
export async function returnFilesToAuthor(transaction: Transaction, batch: Batch) {
  const { userId } = batch.sender;
  const broughtBack = batch
    .changedRows()
    .filter(({ kind, authorId }) => kind === 'memory' && authorId !== userId);
  const [first] = broughtBack;
  if (!first) return;
  await transaction.query(
    `UPDATE files SET owner_id = $3, is_lost = true
     WHERE id = ANY($1) AND owner_id = $2 AND stored_at IS NULL`,
    [broughtBack.flatMap(fileIdsOf), userId, first.authorId],
  );
}

/** A resent version that wasn't stored may list the other parent's files, which they must be able to list. */
export async function releaseUnlistedFiles(
  transaction: Transaction,
  changes: Change[],
  batch: Batch,
) {
  const ids = changes.filter(({ resentFrom }) => resentFrom === 'shared').flatMap(fileIdsOf);
  if (ids.length === 0) return;
  await transaction.query(
    `DELETE FROM files WHERE id = ANY($1) AND owner_id = $2 AND stored_at IS NULL
       AND NOT EXISTS (SELECT FROM record_files WHERE file_id = files.id)`,
    [ids, batch.sender.userId],
  );
}

export async function lookForFilesInStore(operation: Operation, changes: Change[], batch: Batch) {
  const { userId, isAfterRestore } = batch.sender;
  const ids = isAfterRestore ? changes.flatMap(fileIdsOf) : [];
  if (ids.length > 0) await operation.followWith(adoptStoredFiles, { userId, ids });
}
