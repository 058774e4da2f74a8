import type { Pool } from 'pg';

import { asUser, OWN_SPACES } from '../database/transactions';
import type { Dependencies } from '../dependencies';
import { familyOf } from '../family/families';
import { checkFiles } from '../media/lostFiles';

/** SQL: the file is in a memory that someone else wrote, and didn't get there from the birth story. */
const IS_ANOTHERS_OWN = `EXISTS (
  SELECT FROM record_files JOIN records USING (space_id)
  WHERE file_id = files.id AND records.id = record_id AND records.kind = 'memory'
    AND author_id <> $2 AND coalesce(data ->> 'keptFromId', '') NOT LIKE 'birthStory%'
    AND NOT data ? 'bornAt'
)`;

/** SQL: the family's birth story lists the file, which a partner who has since left may have reserved. */
const IS_IN_BIRTH_STORY = `EXISTS (
  SELECT FROM record_files WHERE space_id = $4 AND record_id LIKE 'birthStory%' AND file_id = files.id
)`;

/**
 * Of the files that a phone has, those that the server lacks and this user may upload. Whoever first
 * sends the birth story again reserves all of its photos, so the other parent may take those over.
 */
export async function claimMissingFiles(dependencies: Dependencies, userId: string, ids: string[]) {
  const { pool } = dependencies;
  await checkFiles(dependencies, ids);
  const family = await familyOf(pool, userId);
  const parentIds = family?.members.map(({ id }) => id) ?? [];
  const { rows } = await pool.query<{ id: string }>(
    `UPDATE files SET owner_id = $2
     WHERE id = ANY($1) AND stored_at IS NULL AND NOT is_lost
       AND (owner_id = $2 OR ((owner_id = ANY($3) OR ${IS_IN_BIRTH_STORY}) AND NOT ${IS_ANOTHERS_OWN}))
     RETURNING id`,
    [ids, userId, parentIds, family?.id],
  );
  const lost = await asUser(pool, userId, (transaction) =>
    transaction.query<{ id: string }>('SELECT id FROM files WHERE id = ANY($1) AND is_lost', [ids]),
  );
  return [...rows, ...lost.rows].map(({ id }) => id);
}

/** The files that the user's journal lists, and that the server once had. */
export async function lostFileIdsOf(pool: Pool, userId: string) {
  const { rows } = await asUser(pool, userId, (transaction) =>
    transaction.query<{ id: string }>(
      `SELECT DISTINCT id FROM record_files JOIN files ON id = file_id
       WHERE space_id = ANY(${OWN_SPACES}) AND is_lost`,
    ),
  );
  return rows.map(({ id }) => id);
}
