import { BOOK_KINDS, bookInputOf, type BookKind } from '@plumlet/core/book/bookInput';
import type { BookInput } from '@plumlet/core/book/types';
import type { BookDraft } from '@plumlet/core/records/bookDraft';

import type { Account } from '../session/account';
import { countUnsent } from '../store/outbox';
import { readRecord } from '../store/RecordStore';
import { selectRecords } from '../store/storedRecord';

export type DraftEdit = (draft: BookDraft) => BookDraft;

const IN_BOOK = `WHERE kind IN (${BOOK_KINDS.map(() => '?').join()}) AND data IS NOT NULL`;

export async function readBookInput({ database, userId }: Account): Promise<BookInput> {
  return bookInputOf(await selectRecords<BookKind>(database, IN_BOOK, [...BOOK_KINDS]), userId);
}

/** Changes the draft as it is now, so that quick taps don't undo each other. */
export function editDraft({ database, records }: Account, edit: DraftEdit): Promise<void> {
  return database.write(async (transaction) => {
    const draft = await readRecord(transaction, 'bookDraft', 'bookDraft');
    const data = edit(draft?.data ?? {});
    await records.saveIn(transaction, { kind: 'bookDraft', id: 'bookDraft', data });
  });
}

/** Differs after any change to the part of the book's input that both parents can write. */
export async function sharedJournalStamp({ database }: Account): Promise<string> {
  const [row] = await database.query<{ stamp: string | null }>(
    `SELECT group_concat(updated_at) AS stamp FROM records ${IN_BOOK} AND space = 'shared'`,
    [...BOOK_KINDS],
  );
  return row?.stamp ?? '';
}

export const MANY_MEMORIES = 300;

/** Stops one past `MANY_MEMORIES`, so that it costs no more in the third year than in the first. */
export async function countSharedMemories({ database }: Account): Promise<number> {
  const [row] = await database.query<{ count: number }>(
    `SELECT count(*) AS count FROM (
       SELECT 1 FROM records WHERE kind = 'memory' AND data IS NOT NULL AND space = 'shared' LIMIT ?
     )`,
    [MANY_MEMORIES + 1],
  );
  return row?.count ?? 0;
}

export async function hasUnsentChanges({ database }: Account): Promise<boolean> {
  return (await countUnsent(database, BOOK_KINDS)) > 0;
}

export async function filesOnlyOnThisPhone({ database }: Account): Promise<string[]> {
  return (await database.query<{ id: string }>('SELECT id FROM uploads')).map(({ id }) => id);
}
