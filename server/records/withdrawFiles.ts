import { originalsIn } from '@plumlet/core/merge/losses';

import type { Transaction } from '../database/transactions';
import { selectRows, writeRows } from './recordRows';
import type { Member } from './spaces';
import { lastEditOf } from './fieldEdits';
import { editedByServer } from './versions';
import { withoutFiles } from './withoutFiles';

/**
 * A memory that leaves the family's space takes its author's files along, even out of a record in
 * which the other parent has listed them.
 */
export async function withdrawFiles(
  transaction: Transaction,
  { userId, familyId }: Member,
  fileIds: string[],
) {
  if (fileIds.length === 0) return;
  const { rows: listings } = await transaction.query<{ recordId: string; fileId: string }>(
    `SELECT record_id AS "recordId", file_id AS "fileId" FROM record_files JOIN files ON id = file_id
     WHERE space_id = $1 AND file_id = ANY($2) AND owner_id = $3`,
    [familyId, fileIds, userId],
  );
  if (listings.length === 0) return;

  const recordIds = listings.map(({ recordId }) => recordId);
  const holders = await selectRows(transaction, 'space_id = $1 AND id = ANY($2)', [
    familyId,
    recordIds,
  ]);
  const edited = holders.flatMap((row) => {
    const borrowedIds = originalsIn(row.kind, row.data)
      .filter(({ id }) => listings.some(({ fileId }) => fileId === id))
      .filter(({ key }) => lastEditOf(row, key).by !== userId)
      .map(({ id }) => id);
    return borrowedIds.length > 0 ? editedByServer(row, withoutFiles(row, borrowedIds)) : [];
  });
  await writeRows(transaction, { personal: userId, shared: familyId }, edited);
}
