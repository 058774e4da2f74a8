import { BOOK_KINDS, bookInputOf, type BookKind } from '@plumlet/core/book/bookInput';
import { isChapterTicked } from '@plumlet/core/book/contents/spans';
import type { BookInput } from '@plumlet/core/book/types';
import type { Chapter } from '@plumlet/core/family/chapters';
import { JOURNAL_KINDS, type Journal } from '@plumlet/core/family/journals';
import type { BookDraft } from '@plumlet/core/records/bookDraft';
import { bookDraftId, FIRST_CHILD_ID } from '@plumlet/core/records/ids';

import { readAddedLines } from '../journal/addedLines';
import { readChapter } from '../journal/chapterContents';
import type { Account } from '../session/account';
import { membership } from '../store/membership';
import { countUnsent } from '../store/outbox';
import { endOf, readRecord } from '../store/RecordStore';
import { selectRecords } from '../store/storedRecord';

export type BookDraftEdit = (draft: BookDraft) => BookDraft;

/** `stories` selects the ids of the memories and birth stories to read. */
async function readInput(
  { database, userId }: Account,
  journalId: string,
  stories: { sql: string; value: string },
): Promise<BookInput> {
  const records = await selectRecords<BookKind>(
    database,
    `WHERE id IN (
      ${stories.sql}
      UNION ALL
      SELECT id FROM records WHERE kind IN (SELECT value FROM json_each(?)) AND data IS NOT NULL
    )`,
    [stories.value, JSON.stringify([...JOURNAL_KINDS, 'growthEntry', 'bookDraft'])],
  );
  const lines = await readAddedLines(
    database,
    records.map(({ id }) => id),
  );
  const parents = (await membership.read(database))?.family?.members;
  return bookInputOf([...records, ...lines], userId, journalId, parents);
}

export function readBookInput(account: Account, journalId = FIRST_CHILD_ID) {
  const sql = 'SELECT id FROM journal_stories WHERE journal_id = ?';
  return readInput(account, journalId, { sql, value: journalId });
}

/** The book's input with only one chapter's memories. */
export async function readChapterInput(account: Account, journal: Journal, chapter: Chapter) {
  const stories = await readChapter(account.database, journal, chapter, { limit: -1 });
  const value = JSON.stringify(stories.map(({ id }) => id));
  return readInput(account, journal.id, { sql: 'SELECT value FROM json_each(?)', value });
}

/** Changes the draft as it is now, so that quick taps don't undo each other. */
export function editBookDraft(
  { database, records }: Account,
  journalId: string,
  edit: BookDraftEdit,
): Promise<void> {
  const id = bookDraftId(journalId);
  return database.write(async (transaction) => {
    const draft = await readRecord(transaction, 'bookDraft', id);
    const data = edit(draft?.data ?? {});
    await records.saveIn(transaction, { kind: 'bookDraft', id, data });
  });
}

export const MANY_MEMORIES = 300;

// This follows `selectContents`. Each unticked chapter is its id, its start and its end.
const MEMORIES_IN_BOOK = `
  SELECT 1 FROM journal_stories JOIN records USING (id)
  WHERE journal_id = ? AND kind = 'memory'
    AND (space = 'shared' OR records.id IN (SELECT value FROM json_each(?)))
    AND records.id NOT IN (SELECT value FROM json_each(?))
    AND NOT EXISTS (
      SELECT 1 FROM json_each(?) AS unticked WHERE iif(
        chosen_chapter IN (SELECT value FROM json_each(?)),
        chosen_chapter = unticked.value ->> 0,
        records.happened_at BETWEEN unticked.value ->> 1 AND unticked.value ->> 2
      )
    )`;

/** Stops one past `MANY_MEMORIES`, so that it costs no more in the third year than in the first. */
export async function countMemoriesInBook(
  { database, records }: Account,
  { id, chapters }: Journal,
): Promise<number> {
  const draft = (await records.get('bookDraft', bookDraftId(id)))?.data ?? {};
  const unticked = chapters
    .filter((chapter) => !isChapterTicked(draft, chapter))
    .map((chapter) => [chapter.id, chapter.from, endOf(chapter.to)]);
  const chapterIds = chapters.map((chapter) => chapter.id);
  const lists = [draft.addedPrivateIds ?? [], draft.leftOutIds ?? [], unticked, chapterIds];
  const [row] = await database.query<{ count: number }>(
    `SELECT count(*) AS count FROM (${MEMORIES_IN_BOOK} LIMIT ?)`,
    [id, ...lists.map((list) => JSON.stringify(list)), MANY_MEMORIES + 1],
  );
  return row?.count ?? 0;
}

export async function hasUnsentChanges({ database }: Account): Promise<boolean> {
  return (await countUnsent(database, BOOK_KINDS)) > 0;
}

export async function filesOnlyOnThisPhone({ database }: Account): Promise<string[]> {
  return (await database.query<{ id: string }>('SELECT id FROM uploads')).map(({ id }) => id);
}
