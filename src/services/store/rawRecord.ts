import type { ChangeData } from '@plumlet/core/api/sync';
import type { Space } from '@plumlet/core/records/kinds';

import type { Queryable } from './Database';

/** A row as SQLite has it, which may be a tombstone. */
export interface RawRecord {
  space: Space;
  updated_at: string;
  rejection: string | null;
  data: string | null;
}

export const toJson = (data: ChangeData) => data && JSON.stringify(data);

export const fromJson = (json: string | null = null) => JSON.parse(json ?? 'null') as ChangeData;

export async function readRawRecord(
  database: Queryable,
  id: string,
): Promise<RawRecord | undefined> {
  const [row] = await database.query<RawRecord>('SELECT * FROM records WHERE id = ?', [id]);
  return row;
}
