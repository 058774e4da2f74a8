import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { isUuid } from '@plumlet/core/records/fields';
import type { Pool } from 'pg';

import type { Job } from '../jobs/job';
import { removeFolder } from '../media/storage';
import { IS_OPEN_TO_MAKER } from './builds/buildRows';
import { abandonUnpaidOrders } from './orders/orders';
import { booksFolder } from './storage';

/** SQL. The longer time is for an order that the shop never reports the end of. */
const IS_HELD_BY_ORDER = `EXISTS (
  SELECT FROM book_orders WHERE build_id = book_builds.id AND now() - status_at <
    CASE WHEN status IN ('paid', 'printing') THEN interval '180 days' ELSE interval '30 days' END
)`;

/** Deletes the press files that neither their maker nor an order needs any more. */
export const clearBookFiles: Job = {
  name: 'clearBookFiles',
  schedule: '*/10 * * * *',
  async run(_payload, { pool, settings }) {
    await abandonUnpaidOrders(pool);
    await pool.query(
      `DELETE FROM book_builds WHERE NOT ${IS_OPEN_TO_MAKER} AND NOT ${IS_HELD_BY_ORDER}`,
    );

    // Going by the folders also finds what a killed server or a deleted account left behind.
    const books = booksFolder(settings.mediaDir);
    for (const userId of await keepFoldersWithRows(pool, books, 'users')) {
      await keepFoldersWithRows(pool, path.join(books, userId), 'book_builds');
    }
  },
};

/** Removes each folder that is named for a row that has gone, and returns the others' names. */
async function keepFoldersWithRows(pool: Pool, parent: string, table: 'users' | 'book_builds') {
  const ids = (await namesIn(parent)).filter(isUuid);
  if (ids.length === 0) return [];
  const { rows } = await pool.query<{ id: string }>(`SELECT id FROM ${table} WHERE id = ANY($1)`, [
    ids,
  ]);
  const kept = new Set(rows.map(({ id }) => id));
  for (const id of ids) if (!kept.has(id)) await removeFolder(path.join(parent, id));
  return [...kept];
}

const namesIn = (folder: string) =>
  readdir(folder).catch((error: NodeJS.ErrnoException) => {
    if (error.code === 'ENOENT') return [];
    throw error;
  });
