import type { Memory } from '@plumlet/core/records/memory';
import type { MemoryValues } from '@plumlet/core/writing/memoryValues';

import type { Database, Queryable } from './Database';
import { Draft, DRAFT_PREFIX } from './Draft';

export interface MemoryDraft {
  /** The memory's id, which a new memory has before it is saved. */
  id: string;
  isOfSavedMemory: boolean;
  values: MemoryValues;
}

const DRAFT_NAME = 'memory:';
const STORED_PREFIX = DRAFT_PREFIX + DRAFT_NAME;
const IS_MEMORY_DRAFT = `name GLOB '${STORED_PREFIX}*'`;
const MEMORY_ID = `substr(name, ${STORED_PREFIX.length + 1})`;

const itsMemory = (condition: string) =>
  `EXISTS (SELECT 1 FROM records WHERE records.id = ${MEMORY_ID} AND ${condition})`;

// Such a draft waits out of sight, in case the memory is restored.
const EDITS_DELETED_MEMORY = itsMemory('entry_type IS NULL');

export const memoryDraftName = (id: string) => DRAFT_NAME + id;

export const openMemoryDraft = (database: Database, id: string) =>
  Draft.open<Memory, MemoryValues>(database, memoryDraftName(id));

/** Unsaved memories and unfinished edits, the last begun first. */
export async function readMemoryDrafts(database: Queryable): Promise<MemoryDraft[]> {
  const rows = await database.query<{ id: string; isSaved: number; json: string }>(
    `SELECT ${MEMORY_ID} AS id, ${itsMemory('true')} AS isSaved, value ->> 'values' AS json
     FROM phone_values WHERE ${IS_MEMORY_DRAFT} AND NOT ${EDITS_DELETED_MEMORY} ORDER BY rowid DESC`,
  );
  return rows.map(({ id, isSaved, json }) => ({
    id,
    isOfSavedMemory: Boolean(isSaved),
    values: JSON.parse(json) as MemoryValues,
  }));
}

/** Counts those of the birth story, chapters and added lines too. */
export async function countDrafts(database: Queryable): Promise<number> {
  const [drafts] = await database.query<{ count: number }>(
    `SELECT count(*) AS count FROM phone_values
     WHERE name GLOB '${DRAFT_PREFIX}*' AND NOT ${EDITS_DELETED_MEMORY}`,
  );
  return drafts?.count ?? 0;
}

/** An unfinished edit would otherwise hold a purged memory's words and files. Call at launch. */
export async function dropDraftsOfPurgedMemories(database: Queryable) {
  await database.query(
    `DELETE FROM phone_values WHERE ${IS_MEMORY_DRAFT} AND ${itsMemory('data IS NULL')}`,
  );
}
