import type { Transaction } from '../store/Database';
import { membership } from '../store/membership';
import { noteFilesToOffer } from './offerFiles';

interface Resending {
  userId: string;
  editId: string;
  /** Part-way through a pull, a tombstone may stand for a record that has only moved. */
  trustsTombstones: boolean;
}

/** Queues what this phone can give back to a server that was restored from a backup. */
export async function queueOwnRows(transaction: Transaction, resending: Resending) {
  const { userId, editId, trustsTombstones } = resending;
  const held = await transaction.query<{ id: string }>('SELECT file_id AS id FROM file_holders');
  await noteFilesToOffer(transaction, held);
  // Only its author can send a memory. The pull brings back those that the server has.
  await transaction.query(
    `DELETE FROM records WHERE edit_id IS NULL AND kind = 'memory' AND author_id IS NOT ?`,
    [userId],
  );
  if (!trustsTombstones) {
    await transaction.query('DELETE FROM records WHERE edit_id IS NULL AND data IS NULL');
  }
  // A row that is its own base is being sent again. Editing it makes it an ordinary change.
  await transaction.query(
    `UPDATE records SET edit_id = ?, base_updated_at = updated_at, family_id = ?
     WHERE edit_id IS NULL`,
    [editId, (await membership.read(transaction))?.family?.id ?? null],
  );
  transaction.announce('queue');
}
