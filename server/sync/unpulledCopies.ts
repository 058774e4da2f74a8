import type { PulledChange } from '@plumlet/core/api/sync';

import type { Transaction } from '../database/transactions';
import { asPulled, PULLED_COLUMNS } from '../records/recordRows';
import type { Cursor } from './cursor';

const MAX_BYTES = 4 * 1024 * 1024;

// A row has no `edit_id` when the server wrote it.
const UNPULLED_COPIES = `
  SELECT * FROM (
    SELECT ${PULLED_COLUMNS}, sum(data_bytes) OVER (ORDER BY revision DESC) - data_bytes AS bytes_before
    FROM records
    WHERE space_id = $1 AND revision > 0 AND data IS NOT NULL AND (edit_id IS NULL OR id = ANY($3))
      AND revision > (SELECT ($2::jsonb ->> membership_id::text)::bigint FROM members WHERE space_id = $1)
  ) AS copies WHERE bytes_before < ${MAX_BYTES}`;

/**
 * The private records that the server has made for a user since their phone's last pull. A verdict
 * can take words off that phone, and until it has these, only the server would hold them.
 */
export async function readUnpulledCopies(
  transaction: Transaction,
  userId: string,
  { cursor, newIds }: { cursor: Cursor; newIds: string[] },
): Promise<PulledChange[]> {
  const values = [userId, Object.fromEntries(cursor.revisions), newIds];
  return (await transaction.query<PulledChange>(UNPULLED_COPIES, values)).rows.map(asPulled);
}
