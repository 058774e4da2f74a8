import { BOOK_KINDS, bookInputOf, type BookKind } from '@plumlet/core/book/bookInput';
import { chosenFileIds, withClipIds, withStillIds } from '@plumlet/core/book/clipChoices';
import type { BookInput } from '@plumlet/core/book/types';
import type { Chapter } from '@plumlet/core/family/chapters';
import { JOURNAL_KINDS, type Journal } from '@plumlet/core/family/journals';
import type { BookDraft } from '@plumlet/core/records/bookDraft';
import { bookDraftId, FIRST_CHILD_ID } from '@plumlet/core/records/ids';

import { readAddedLines } from '../journal/addedLines';
import { readChapter } from '../journal/chapterContents';
import type { Account } from '../session/account';
import type { Queryable } from '../store/Database';
import { membership } from '../store/membership';
import { countUnsent } from '../store/outbox';
import { readRecord } from '../store/RecordStore';
import { selectRecords } from '../store/storedRecord';
import type { DraftChange } from './draftChange';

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

/** The book's input with only these memories and birth stories. */
export function readInputWith(account: Account, journalId: string, stories: { id: string }[]) {
  const value = JSON.stringify(stories.map(({ id }) => id));
  return readInput(account, journalId, { sql: 'SELECT value FROM json_each(?)', value });
}

export async function readChapterInput(account: Account, journal: Journal, chapter: Chapter) {
  const stories = await readChapter(account.database, journal, chapter, { limit: -1 });
  return readInputWith(account, journal.id, stories);
}

/** The memories and birth stories with clips, among those whose files the draft names. */
const readChosenClips = (database: Queryable, draft: BookDraft) =>
  selectRecords<'memory' | 'birthStory'>(
    database,
    `WHERE id IN (SELECT holder FROM file_holders WHERE file_id IN (SELECT value FROM json_each(?)))
      AND data LIKE '%"clip":%'`,
    [JSON.stringify(chosenFileIds(draft))],
  );

export async function readBookDraft(database: Queryable, journalId: string): Promise<BookDraft> {
  const stored = (await readRecord(database, 'bookDraft', bookDraftId(journalId)))?.data ?? {};
  return withStillIds(stored, await readChosenClips(database, stored));
}

/** Changes the draft as it is now, so that quick taps don't undo each other. */
export function editBookDraft(
  { database, records }: Account,
  journalId: string,
  edit: BookDraftEdit,
): Promise<DraftChange> {
  return database.write(async (transaction) => {
    const before = await readBookDraft(transaction, journalId);
    const after = edit(before);
    const data = withClipIds(after, await readChosenClips(transaction, after));
    await records.saveIn(transaction, { kind: 'bookDraft', id: bookDraftId(journalId), data });
    return { before, after };
  });
}

export async function hasUnsentChanges({ database }: Account): Promise<boolean> {
  return (await countUnsent(database, BOOK_KINDS)) > 0;
}

export async function filesOnlyOnThisPhone({ database }: Account): Promise<string[]> {
  return (await database.query<{ id: string }>('SELECT id FROM uploads')).map(({ id }) => id);
}
