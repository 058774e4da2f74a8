import type { Pool } from 'pg';

import { Refusal } from '../http/refusals';
import { takeTurns } from '../jobs/takeTurns';
import type { PreparedFile } from './PreparedFile';

/** For each user. Ten photos a day of each of three children, for four years, are 44,000 and 130 GB. */
export const FILE_QUOTA = { count: 200_000, bytes: 500 * 1024 ** 3 };

const inUsersTurn = takeTurns();

/** Prepares an upload when its turn comes, unless the account has no room for it. */
export async function admitUpload(
  pool: Pool,
  { userId, id }: { userId: string; id: string },
  prepare: () => Promise<PreparedFile>,
): Promise<PreparedFile> {
  if ((await isFull(pool, userId)) && !(await wasAccepted(pool, id))) {
    throw new Refusal(
      507,
      'storage_full',
      'Your backup has no room for more photos, clips or recordings, so this one is only on your phone for now. Deleting some for good makes room.',
    );
  }
  return inUsersTurn(userId, prepare);
}

/** What was deleted for good counts no more, though it is erased only within the hour. */
async function isFull(pool: Pool, userId: string) {
  const { rowCount } = await pool.query(
    `SELECT FROM files WHERE owner_id = $1 AND (expires_at IS NULL OR expires_at > now())
     HAVING count(stored_at) >= $2 OR sum(bytes) >= $3`,
    [userId, FILE_QUOTA.count, FILE_QUOTA.bytes],
  );
  return rowCount === 1;
}

/** A repeat, or a file that the server has lost, needs no new room. */
async function wasAccepted(pool: Pool, id: string) {
  const { rowCount } = await pool.query(
    'SELECT FROM files WHERE id = $1 AND (stored_at IS NOT NULL OR is_lost)',
    [id],
  );
  return rowCount === 1;
}
