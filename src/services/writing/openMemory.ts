import type { MemoryType } from '@plumlet/core/records/memory';
import { valuesOf, type MemoryValues } from '@plumlet/core/writing/memoryValues';

import type { Account } from '../session/account';
import { Draft, DRAFT_PREFIX } from '../store/Draft';

/** What the editor starts from. */
export interface OpenedMemory {
  id: string;
  /** Null for a new memory. */
  saved: MemoryValues | null;
  draft: Draft<MemoryValues>;
}

// A memory's draft is named after its id, which a new memory has before it is saved.
const DRAFT_NAME = 'memory:';
const STORED_PREFIX = DRAFT_PREFIX + DRAFT_NAME;
const IS_MEMORY_DRAFT = `name GLOB '${STORED_PREFIX}*'`;
const MEMORY_ID = `substr(name, ${STORED_PREFIX.length + 1})`;

const draftOf = ({ database }: Account, id: string) =>
  Draft.open<MemoryValues>(database, DRAFT_NAME + id);

export async function openBlankMemory(account: Account): Promise<OpenedMemory> {
  const id = account.newId();
  return { id, saved: null, draft: await draftOf(account, id) };
}

/** Carries on with the newest unsaved memory, one of this type if there is any, or starts one. */
export async function openNewMemory(
  account: Account,
  type: MemoryType | null,
): Promise<OpenedMemory> {
  await dropDraftsOfPurgedMemories(account);
  const [unsaved] = await account.database.query<{ id: string }>(
    `SELECT ${MEMORY_ID} AS id FROM phone_values
     WHERE ${IS_MEMORY_DRAFT} AND value ->> '$.values.madeFrom' IS NULL
     ORDER BY value ->> '$.values.type' = ? DESC, rowid DESC LIMIT 1`,
    [type],
  );
  if (!unsaved) return openBlankMemory(account);
  return { id: unsaved.id, saved: null, draft: await draftOf(account, unsaved.id) };
}

/** Null unless the memory is here and is the user's own. */
export async function openSavedMemory(account: Account, id: string): Promise<OpenedMemory | null> {
  const record = await account.records.get('memory', id);
  if (record?.authorId !== account.userId) return null;
  return { id, saved: valuesOf(record.data, record.updatedAt), draft: await draftOf(account, id) };
}

/** An unfinished edit would otherwise hold a purged memory's words and files for ever. */
function dropDraftsOfPurgedMemories({ database }: Account) {
  return database.query(
    `DELETE FROM phone_values WHERE ${IS_MEMORY_DRAFT}
       AND EXISTS (SELECT 1 FROM records WHERE id = ${MEMORY_ID} AND data IS NULL)`,
  );
}
