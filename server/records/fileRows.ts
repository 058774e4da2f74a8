import type { MediaKind } from '@plumlet/core/api/media';
import { fileIdsOf, type AnyRecord } from '@plumlet/core/records/anyRecord';
import { rulesOf } from '@plumlet/core/records/kinds';

import type { Transaction } from '../database/transactions';

/** The owner of each file that the acting user may see, by the file's id. */
export type FileOwners = Map<string, string>;

/**
 * Makes the acting user the owner of the ids that nobody has yet. Text syncs before its photos,
 * and this keeps anyone else from listing or uploading an id in between.
 */
export async function reserveFiles(transaction: Transaction, ids: string[]): Promise<FileOwners> {
  if (ids.length === 0) return new Map();
  await transaction.query(
    `INSERT INTO files (id, owner_id) SELECT DISTINCT unnest($1::uuid[]), acting_user() ORDER BY 1
     ON CONFLICT DO NOTHING`,
    [ids],
  );
  const { rows } = await transaction.query<{ id: string; owner_id: string }>(
    'SELECT id, owner_id FROM files WHERE id = ANY($1)',
    [ids],
  );
  return new Map(rows.map((row) => [row.id, row.owner_id]));
}

/** Notes which files these records list now, which is what decides who may see each file. */
export async function listFiles(
  transaction: Transaction,
  spaceId: string,
  rows: (AnyRecord & { id: string })[],
) {
  const recordIds = rows.filter(({ kind }) => rulesOf(kind).hasFiles).map(({ id }) => id);
  if (recordIds.length === 0) return;
  const listings = rows.flatMap((row) => fileIdsOf(row).map((fileId) => ({ id: row.id, fileId })));
  await transaction.query(
    `WITH listed AS (
       SELECT record_id, file_id, type = 'shared' AS is_shared
       FROM spaces, unnest($3::text[], $4::uuid[]) AS listing (record_id, file_id)
       WHERE spaces.id = $1
     ), unlisted AS (
       DELETE FROM record_files WHERE space_id = $1 AND record_id = ANY($2)
         AND (record_id, file_id) NOT IN (SELECT record_id, file_id FROM listed)
     )
     INSERT INTO record_files (space_id, record_id, file_id, is_shared)
     SELECT $1, listed.* FROM listed WHERE EXISTS (SELECT FROM files WHERE id = file_id)
     ON CONFLICT DO NOTHING`,
    [spaceId, recordIds, listings.map(({ id }) => id), listings.map(({ fileId }) => fileId)],
  );
}

/** The file's kind, or null unless it has been uploaded and the acting user may see it. */
export async function kindOfStoredFile(transaction: Transaction, id: string) {
  const { rows } = await transaction.query<{ kind: MediaKind }>(
    'SELECT kind FROM files WHERE id = $1 AND stored_at IS NOT NULL',
    [id],
  );
  return rows[0]?.kind ?? null;
}
