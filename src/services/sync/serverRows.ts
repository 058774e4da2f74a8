import type { PulledChange } from '@plumlet/core/api/sync';
import { isKind } from '@plumlet/core/records/kinds';

import { wantThumbnailsOf } from '../media/ThumbnailQueue';
import { indexChildren } from '../store/childIndex';
import type { Transaction } from '../store/Database';
import { indexColumnsOf } from '../store/indexColumns';

// A pull can bring back what this phone sent, with its keys in another order. A restore can change
// data under one stamp, so that is compared too: patching either with the other must change nothing.
const IS_UNCHANGED = `
  (records.kind, records.space, records.author_id, records.updated_at, records.is_indexed)
    = (excluded.kind, excluded.space, excluded.author_id, excluded.updated_at, excluded.is_indexed)
  AND json_patch(records.data, excluded.data) = json_patch(records.data, records.data)
  AND json_patch(excluded.data, records.data) = json_patch(excluded.data, excluded.data)`;

// A tombstone applies only to its own space: a record that left one may live on in the other.
// Without MATERIALIZED, SQLite would write each row's JSON out again for each of its columns.
const UPSERT = `
  WITH pulled AS MATERIALIZED (SELECT value FROM json_each(?))
  INSERT INTO records (id, kind, space, author_id, updated_at, is_indexed, happened_at, entry_type, data)
  SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5, value ->> 6,
    value ->> 7, value ->> 8
  FROM pulled WHERE true
  ON CONFLICT DO UPDATE SET
    kind = excluded.kind, space = excluded.space, author_id = excluded.author_id,
    updated_at = excluded.updated_at, is_indexed = excluded.is_indexed,
    happened_at = excluded.happened_at, entry_type = excluded.entry_type, data = excluded.data
  WHERE NOT EXISTS (SELECT 1 FROM outbox WHERE record_id = records.id)
    AND (excluded.data IS NOT NULL OR excluded.space = records.space)
    AND (${IS_UNCHANGED}) IS NOT TRUE`;

function columnsOf(row: PulledChange) {
  const { id, kind, space, authorId, updatedAt, data } = row;
  const { isIndexed, happenedAt, entryType } = indexColumnsOf(row);
  return [id, kind, space, authorId, updatedAt, isIndexed, happenedAt, entryType, data];
}

/** Stores the server's rows, of kinds that this app knows or not. An unsent row is left alone. */
export async function storeServerRows(transaction: Transaction, rows: PulledChange[]) {
  if (rows.length === 0) return;
  await transaction.query(UPSERT, [JSON.stringify(rows.map(columnsOf))]);
  if (rows.some(({ kind }) => kind === 'child')) await indexChildren(transaction);
  await wantThumbnailsOf(transaction, rows);
  transaction.announce(...new Set(rows.map(({ kind }) => kind).filter(isKind)));
}
