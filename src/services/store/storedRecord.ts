import type { Kind, RecordData, Space } from '@plumlet/core/records/kinds';

import type { SqlValue } from '../device/databases';
import type { Queryable } from './Database';

/** A live record. Given several kinds, `kind` tells which `data` it has. */
export type StoredRecord<K extends Kind = Kind> = {
  [Each in K]: {
    id: string;
    kind: Each;
    space: Space;
    authorId: string | null;
    updatedAt: string;
    /** The record's own instant or day, for kinds that have one. */
    happenedAt: string | null;
    /** For an entry of a log or a birth story: the child whose it is now. */
    childId: string;
    /** Why the server refused this phone's change, if it did. */
    rejection: string | null;
    data: RecordData<Each>;
  };
}[K];

/** Reads records. `clauses` is the SQL after `FROM records`, and must leave tombstones out. */
export async function selectRecords<K extends Kind>(
  database: Queryable,
  clauses: string,
  values: SqlValue[] = [],
): Promise<StoredRecord<K>[]> {
  const rows = await database.query<{ data: string }>(
    `SELECT records.id, kind, space, author_id AS authorId, updated_at AS updatedAt,
       happened_at AS happenedAt, child_id AS childId, rejection, data
     FROM records ${clauses}`,
    values,
  );
  return rows.map((row) => ({ ...row, data: JSON.parse(row.data) as unknown }) as StoredRecord<K>);
}
