import type { AddedLines } from '@plumlet/core/records/addedLines';
import { rulesOf } from '@plumlet/core/records/kinds';
import { privateMemory } from '@plumlet/core/records/memory';

import type { Queryable, Transaction } from './Database';
import { DRAFT_PREFIX } from './Draft';
import { readRecord, type RecordStore } from './RecordStore';

export interface LinesValues extends AddedLines {
  /** Null for new lines. */
  id: string | null;
  /** For the private memory that keeps them if theirs goes. Fixed, so that there is only ever one. */
  keptId: string;
}

/** New lines go by their memory's id, and an edit by its own. */
export const linesDraftName = (id: string) => `addedLines:${id}`;

export const LINES_DRAFT_PREFIX = DRAFT_PREFIX + linesDraftName('');

export async function readLinesDraft(database: Queryable, memoryId: string) {
  const [row] = await database.query<{ json: string }>(
    `SELECT value ->> 'values' AS json FROM phone_values
     WHERE name GLOB '${LINES_DRAFT_PREFIX}*' AND value ->> '$.values.memoryId' = ?`,
    [memoryId],
  );
  return row ? (JSON.parse(row.json) as LinesValues) : null;
}

/** No screen leads to a draft once its memory has gone, or the lines that it edits. */
export async function isOutOfReach(database: Queryable, { id, memoryId }: LinesValues) {
  if (!(await readRecord(database, 'memory', memoryId))) return true;
  return id !== null && !(await readRecord(database, 'addedLines', id));
}

export function keepAsPrivateMemory(
  transaction: Transaction,
  records: RecordStore,
  { keptId, text, writtenAt, childId }: Omit<LinesValues, 'id'>,
) {
  const data = privateMemory({
    title: rulesOf('addedLines').keptAs,
    text: text.trim(),
    occurredAt: writtenAt,
    childIds: childId ? [childId] : [],
  });
  return records.saveIn(transaction, { kind: 'memory', id: keptId, data });
}
