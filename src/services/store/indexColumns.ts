import type { ChangeData } from '@plumlet/core/api/sync';
import { dateOf, entryTypeOf } from '@plumlet/core/records/anyRecord';
import { ALL_KINDS, isKind } from '@plumlet/core/records/kinds';

import type { Database } from './Database';
import { selectRecords } from './storedRecord';

/** What lists sort and filter by. `happenedAt` sorts by the day and the clock where it happened. */
export function indexColumnsOf({ kind, data }: { kind: string; data: ChangeData }) {
  if (!isKind(kind)) return { isIndexed: data === null, happenedAt: null, entryType: null };
  const record = { kind, data };
  return { isIndexed: true, happenedAt: dateOf(record), entryType: entryTypeOf(record) };
}

/** Indexes the records that this phone pulled before an update taught it their kind. */
export async function indexNewKinds(database: Database) {
  const records = await selectRecords(
    database,
    `INDEXED BY records_to_index WHERE NOT is_indexed AND kind IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(ALL_KINDS)],
  );
  if (records.length === 0) return;
  await database.query(
    `UPDATE records SET is_indexed = true, happened_at = value ->> 'happenedAt',
       entry_type = value ->> 'entryType'
     FROM json_each(?) WHERE records.id = value ->> 'id'`,
    [JSON.stringify(records.map((record) => ({ id: record.id, ...indexColumnsOf(record) })))],
  );
}
