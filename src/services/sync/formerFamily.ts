import { indexChildren } from '../store/childIndex';
import type { Transaction } from '../store/Database';

/** Drops what the user may no longer see. Unsent work stays, for the server to keep as private. */
export async function forgetFormerFamily(
  transaction: Transaction,
  familyId: string | null,
  editId: string,
) {
  const unsentIds = '(SELECT record_id FROM outbox)';
  // The birth story counts as unsent while one of its photos is only on this phone.
  await transaction.query(
    `INSERT INTO outbox (record_id, edit_id, family_id, updated_at, data)
     SELECT id, ?, ?, updated_at, data FROM records
     WHERE kind = 'birthStory' AND id NOT IN ${unsentIds} AND EXISTS (
       SELECT 1 FROM file_holders JOIN uploads ON uploads.id = file_id WHERE holder = records.id
     )`,
    [editId, familyId],
  );
  await transaction.query(`UPDATE records SET rejection = NULL WHERE id IN ${unsentIds}`);
  await transaction.query(`DELETE FROM records WHERE space = 'shared' AND id NOT IN ${unsentIds}`);
  await indexChildren(transaction);
}
