import { spaceFor } from '@plumlet/core/records/anyRecord';
import type { Kind } from '@plumlet/core/records/kinds';

import type { Transaction } from '../store/Database';
import { membership } from '../store/membership';
import type { OutboxRow } from '../store/outbox';
import { fromJson } from '../store/rawRecord';
import { noteFilesToOffer } from './offerFiles';
import { pullProgress } from './pullProgress';

/** Queues all that this phone has, for a server that was restored from a backup. */
export async function queueRowsAgain(transaction: Transaction, editId: string) {
  const held = await transaction.query<{ id: string }>('SELECT file_id AS id FROM file_holders');
  await noteFilesToOffer(transaction, held);
  await queueVersionsUnderEdits(transaction, editId);

  const isSent = 'id NOT IN (SELECT record_id FROM outbox)';
  // Part-way through a pull, a tombstone may stand for a record that has only moved.
  if ((await pullProgress.read(transaction))?.hasMore) {
    await transaction.query(`DELETE FROM records WHERE ${isSent} AND data IS NULL`);
  }
  await transaction.query(
    `INSERT INTO outbox (record_id, edit_id, resent_from, family_id, updated_at, synced_at, data)
     SELECT id, ?, space, ?, updated_at, updated_at, data FROM records WHERE ${isSent}`,
    [editId, (await membership.read(transaction))?.family?.id ?? null],
  );
  transaction.announce('queue');
}

/** An edit carries only its own fields, so the version that it was made from goes ahead of it. */
async function queueVersionsUnderEdits(transaction: Transaction, editId: string) {
  // With one `min` in a query, SQLite takes the other columns from the row that has the minimum.
  const firstChanges = await transaction.query<OutboxRow & { kind: Kind }>(
    `SELECT min(position) AS position, kind, resent_from, synced_data
     FROM outbox JOIN records ON id = record_id GROUP BY id`,
  );
  for (const { position, kind, resent_from, synced_data } of firstChanges) {
    const synced = fromJson(synced_data);
    if (resent_from || !synced) continue;
    await transaction.query(
      `INSERT INTO outbox (position, record_id, edit_id, resent_from, family_id, updated_at, synced_at, data)
       SELECT (SELECT min(position) - 1 FROM outbox), record_id, ?, ?, family_id, synced_at, synced_at,
         synced_data
       FROM outbox WHERE position = ?`,
      [editId, spaceFor(kind, synced), position],
    );
  }
}
