import { isUuid } from '@plumlet/core/records/fields';

import { BOOKS_ROOT, userBooksFolder } from '../files/keys';
import type { Storage } from '../jobs/followUps';
import type { Job } from '../jobs/job';
import { IS_AVAILABLE_TO_USER } from './builds/buildRows';
import { abandonUnpaidOrders } from './orders/orderRows';

/** SQL. The longer time is for an order that the shop never reports the end of. */
const IS_HELD_BY_ORDER = `EXISTS (
  SELECT FROM book_orders WHERE build_id = book_builds.id AND now() - status_at <
    CASE WHEN status IN ('paid', 'printing') THEN interval '180 days' ELSE interval '30 days' END
)`;

/** SQL. The row of a lapsed build stays a while to say why, but only a paid order keeps its files. */
const BUILDS_WITH_FILES = `(
  SELECT id FROM book_builds WHERE lapse IS NULL
    OR EXISTS (SELECT FROM book_orders WHERE build_id = book_builds.id AND status <> 'cancelled')
) AS builds`;

/** Deletes the press files that neither their user nor an order needs any more. */
export const clearBookFiles: Job = {
  name: 'clearBookFiles',
  schedule: '*/10 * * * *',
  async run(_payload, storage) {
    const { pool } = storage;
    await abandonUnpaidOrders(pool);
    await pool.query(
      `DELETE FROM book_builds WHERE NOT ${IS_AVAILABLE_TO_USER} AND NOT ${IS_HELD_BY_ORDER}`,
    );

    // Going by the folders also finds what a killed server or a deleted account left behind.
    for (const userId of await removeFoldersWithoutRows(storage, BOOKS_ROOT, 'users')) {
      await removeFoldersWithoutRows(storage, userBooksFolder(userId), BUILDS_WITH_FILES);
    }
  },
};

/** Removes each folder that is named for a row that has gone, and returns the others' names. */
async function removeFoldersWithoutRows(
  { pool, files }: Storage,
  parent: string,
  table: 'users' | typeof BUILDS_WITH_FILES,
) {
  const ids = (await files.list(parent)).filter(isUuid);
  if (ids.length === 0) return [];
  const { rows } = await pool.query<{ id: string }>(`SELECT id FROM ${table} WHERE id = ANY($1)`, [
    ids,
  ]);
  const kept = new Set(rows.map(({ id }) => id));
  for (const id of ids) if (!kept.has(id)) await files.removeFolder(`${parent}/${id}`);
  return [...kept];
}
