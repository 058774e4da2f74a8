import { inTransaction, type Transaction } from '../database/transactions';
import type { FileStore } from '../files/FileStore';
import { mediaFolder } from '../files/keys';
import type { Job } from '../jobs/job';

/** A phone that has been offline may yet send an edit that lists the file. */
const DAYS_KEPT_UNLISTED = 30;
const FILES_AT_A_TIME = 200;

const IS_LISTED = 'EXISTS (SELECT FROM record_files WHERE file_id = files.id)';

export const removeUnlistedFiles: Job = {
  name: 'removeUnlistedFiles',
  schedule: '40 * * * *',
  async run(_payload, { pool, files }) {
    await pool.query(
      `UPDATE files SET expires_at = NULL WHERE expires_at IS NOT NULL AND ${IS_LISTED}`,
    );
    await pool.query(
      `UPDATE files SET expires_at = now() + interval '${DAYS_KEPT_UNLISTED} days'
       WHERE expires_at IS NULL AND NOT ${IS_LISTED}`,
    );

    let removedCount: number;
    do {
      removedCount = await inTransaction(pool, (transaction) => removeExpired(transaction, files));
    } while (removedCount > 0);
  },
};

async function removeExpired(transaction: Transaction, files: FileStore): Promise<number> {
  const expired = await transaction.query<{ id: string }>(
    `SELECT id FROM files WHERE expires_at <= now() AND NOT ${IS_LISTED}
     LIMIT ${FILES_AT_A_TIME} FOR UPDATE SKIP LOCKED`,
  );
  // Asked again under the lock, since a push may have listed one just before it.
  const removed = await transaction.query<{ id: string }>(
    `DELETE FROM files WHERE id = ANY($1) AND NOT ${IS_LISTED} RETURNING id`,
    [expired.rows.map(({ id }) => id)],
  );
  for (const { id } of removed.rows) await files.removeFolder(mediaFolder(id));
  return removed.rows.length;
}
