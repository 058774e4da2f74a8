import type { PulledChange } from '@plumlet/core/api/sync';
import { isKind } from '@plumlet/core/records/kinds';

import { wantThumbnailsOf } from '../media/thumbnails';
import type { Transaction } from '../store/Database';

// A tombstone speaks only for its own space: a record that left one may live on in the other.
const UPSERT = `
  INSERT INTO records (id, kind, space, author_id, updated_at, data)
  SELECT value ->> 'id', value ->> 'kind', value ->> 'space', value ->> 'authorId',
    value ->> 'updatedAt', value ->> 'data'
  FROM json_each(?) WHERE true
  ON CONFLICT DO UPDATE SET
    kind = excluded.kind, space = excluded.space, author_id = excluded.author_id,
    updated_at = excluded.updated_at, data = excluded.data
  WHERE edit_id IS NULL AND (excluded.data IS NOT NULL OR excluded.space = records.space)`;

/** Stores the server's rows, of kinds that this app knows or not. An unsent row is left alone. */
export async function storeServerRows(transaction: Transaction, rows: PulledChange[]) {
  if (rows.length === 0) return;
  await transaction.query(UPSERT, [JSON.stringify(rows)]);
  await wantThumbnailsOf(transaction, rows);
  transaction.announce(...new Set(rows.map(({ kind }) => kind).filter(isKind)));
}
