import type { Pool } from 'pg';

import { actAsServer, asUser } from '../database/transactions';

/** Of the files that a phone has, those that the server lacks and this user may upload. */
export function claimMissingFiles(pool: Pool, userId: string, ids: string[]): Promise<string[]> {
  return asUser(pool, userId, async (transaction) => {
    const missing = await transaction.query<{ id: string }>(
      'SELECT id FROM files WHERE id = ANY($1) AND stored_at IS NULL',
      [ids],
    );
    // Whoever first sends the birth story again reserves all of its photos, the other parent's too.
    await actAsServer(transaction);
    const claimed = await transaction.query<{ id: string }>(
      `UPDATE files SET owner_id = $2 WHERE id = ANY($1) AND stored_at IS NULL AND (
         owner_id = $2 OR NOT EXISTS (
           SELECT FROM record_files JOIN records USING (space_id)
           WHERE file_id = files.id AND records.id = record_id
             AND records.kind = 'memory' AND author_id <> $2
         )
       ) RETURNING id`,
      [missing.rows.map(({ id }) => id), userId],
    );
    return claimed.rows.map(({ id }) => id);
  });
}
