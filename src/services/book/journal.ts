import { BOOK_KINDS, bookInputOf, type BookKind } from '@plumlet/core/book/bookInput';
import type { BookInput } from '@plumlet/core/book/types';
import { JOURNAL_KINDS } from '@plumlet/core/family/journals';
import type { BookDraft } from '@plumlet/core/records/bookDraft';
import { bookDraftId, FIRST_CHILD_ID } from '@plumlet/core/records/ids';

import type { Account } from '../session/account';
import { countUnsent } from '../store/outbox';
import { readRecord } from '../store/RecordStore';
import { selectRecords } from '../store/storedRecord';

export type DraftEdit = (draft: BookDraft) => BookDraft;

const IN_BOOK = `WHERE kind IN (${BOOK_KINDS.map(() => '?').join()}) AND data IS NOT NULL`;

const IN_JOURNALS_BOOK = `WHERE id IN (
  SELECT id FROM journal_stories WHERE journal_id = ?
  UNION ALL
  SELECT id FROM records WHERE kind IN (SELECT value FROM json_each(?)) AND data IS NOT NULL
)`;

export async function readBookInput(
  { database, userId }: Account,
  journalId = FIRST_CHILD_ID,
): Promise<BookInput> {
  const otherKinds = JSON.stringify([...JOURNAL_KINDS, 'bookDraft']);
  const records = await selectRecords<BookKind>(database, IN_JOURNALS_BOOK, [
    journalId,
    otherKinds,
  ]);
  return bookInputOf(records, userId, journalId);
}

/** Changes the draft as it is now, so that quick taps don't undo each other. */
export function editDraft(
  { database, records }: Account,
  journalId: string,
  edit: DraftEdit,
): Promise<void> {
  const id = bookDraftId(journalId);
  return database.write(async (transaction) => {
    const draft = await readRecord(transaction, 'bookDraft', id);
    const data = edit(draft?.data ?? {});
    await records.saveIn(transaction, { kind: 'bookDraft', id, data });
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
export async function countSharedMemories(
  { database }: Account,
  journalId: string,
): Promise<number> {
  const [row] = await database.query<{ count: number }>(
    `SELECT count(*) AS count FROM (
       SELECT 1 FROM journal_stories JOIN records USING (id)
       WHERE journal_id = ? AND kind = 'memory' AND space = 'shared' LIMIT ?
     )`,
    [journalId, MANY_MEMORIES + 1],
  );
  return row?.count ?? 0;
}

export async function hasUnsentChanges({ database }: Account): Promise<boolean> {
  return (await countUnsent(database, BOOK_KINDS)) > 0;
}

export async function filesOnlyOnThisPhone({ database }: Account): Promise<string[]> {
  return (await database.query<{ id: string }>('SELECT id FROM uploads')).map(({ id }) => id);
}
