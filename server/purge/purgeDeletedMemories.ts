import { DAYS_KEPT_AFTER_DELETION } from '@plumlet/core/records/memory';

import { asUser, type Transaction } from '../database/transactions';
import type { Job } from '../jobs/job';
import { selectPages, writeRows } from '../records/recordRows';
import { lockSpaces } from '../records/spaces';
import { editedByServer } from '../records/versions';

const IS_DUE = `deleted_at < now() - interval '${DAYS_KEPT_AFTER_DELETION} days'`;

/** Turns deleted memories into tombstones when their time is up, which phones then pull. */
export const purgeDeletedMemories: Job = {
  name: 'purgeDeletedMemories',
  schedule: '35 * * * *',
  async run(_payload, { pool }) {
    // A deleted memory lies in its author's personal space, which has the author's id.
    const { rows: authors } = await pool.query<{ id: string }>(
      `SELECT DISTINCT space_id AS id FROM records WHERE ${IS_DUE}`,
    );
    for (const { id } of authors) await asUser(pool, id, (transaction) => purge(transaction, id));
  },
};

async function purge(transaction: Transaction, authorId: string) {
  const spaces = await lockSpaces(transaction, authorId);
  const pages = selectPages(transaction, `space_id = $1 AND ${IS_DUE}`, [spaces.personal]);
  for await (const rows of pages) {
    // Stamped just after the deletion, so that a restore made offline still outranks the tombstone.
    const tombstones = rows.map((row) => editedByServer(row, null));
    await writeRows(transaction, spaces, tombstones);
  }
}
