import { COVER_CANDIDATES, suitsCover } from '@plumlet/core/book/contents/coverPhotos';
import { chaptersInBook } from '@plumlet/core/book/contents/spans';
import { FIRST_MEMORIES } from '@plumlet/core/book/layoutBeginning';
import type { Journal } from '@plumlet/core/family/journals';

import { chapterValues, WITH_CHAPTERS } from '../journal/chapterRanges';
import type { Account } from '../session/account';
import { readBookDraft, readInputWith } from './journal';

// What the shelf and a book's first screen need, without reading the journal. Each list has a limit
// and follows an index, so it costs about the same in the third year as in the first.

export const MANY_MEMORIES = 300;

/** `chapters` holds those that are in the book. */
const WITH_BOOK = `${WITH_CHAPTERS},
  book AS (SELECT ? AS journal, ? AS born_on),
  all_chapters AS MATERIALIZED (SELECT value FROM json_each(?)),
  left_out AS MATERIALIZED (SELECT value FROM json_each(?)),
  added_private AS MATERIALIZED (SELECT value FROM json_each(?)),
  chosen_covers AS (SELECT value FROM json_each(?)),
  cover_chapters AS MATERIALIZED (
    SELECT * FROM chapters WHERE chapter_id IN (SELECT value FROM json_each(?))
  )`;

async function selectFromBook<Row>({ database }: Account, journal: Journal, sql: string) {
  const draft = await readBookDraft(database, journal.id);
  const lists = [
    journal.chapters.map(({ id }) => id),
    draft.leftOutIds ?? [],
    draft.addedPrivateIds ?? [],
    [draft, ...journal.chapters].flatMap(({ coverPhotoId }) => coverPhotoId ?? []),
    journal.chapters.filter(suitsCover).map(({ id }) => id),
  ];
  return database.query<Row>(`${WITH_BOOK} ${sql}`, [
    ...chapterValues({ ...journal, chapters: chaptersInBook(journal.chapters, draft) }),
    journal.id,
    journal.dates.birthDate ?? null,
    ...lists.map((list) => JSON.stringify(list)),
  ]);
}

const IN_JOURNAL = 'story.journal_id = (SELECT journal FROM book)';
const WITH_RECORD = 'CROSS JOIN records ON records.id = story.id';
const IS_CHOSEN = `story.id NOT IN left_out AND (space = 'shared' OR story.id IN added_private)`;
const HAS_WORDS = `(data ->> 'title' <> '' OR data ->> 'text' <> '' OR story.type = 'voice')`;
const HAS_FILE_LEFT = `EXISTS (
  SELECT 1 FROM file_holders WHERE holder = story.id AND file_id NOT IN left_out
)`;
const rowIn = (table: 'photo_stories' | 'firsts') => `EXISTS (
  SELECT 1 FROM ${table}
  WHERE (journal_id, happened_at, id) = (story.journal_id, story.happened_at, story.id)
)`;
const SHOWS_SHARED_PHOTO = `${rowIn('photo_stories')} AND space = 'shared' AND ${HAS_FILE_LEFT}`;

/**
 * The first or last stories in the book that meet a condition. Those whose chapter was chosen by
 * hand are out of their date's order, so as many of them are listed besides.
 */
const inBook = (end: 'first' | 'last', limit: number, condition: string, chapters = 'chapters') => {
  const direction = end === 'first' ? 'ASC' : 'DESC';
  const rest = `story.happened_at ${direction}, story.id ${direction} LIMIT ${limit}`;
  const byDate = `
    SELECT story.id FROM journal_stories AS story INDEXED BY journal_by_date ${WITH_RECORD}
    WHERE ${IN_JOURNAL} AND ${condition} AND ${IS_CHOSEN}
      AND story.happened_at >= (SELECT min(starts_at) FROM ${chapters})
      AND story.happened_at <= (SELECT max(ends_at) FROM ${chapters})
      AND (chosen_chapter IS NULL OR chosen_chapter NOT IN all_chapters)
      AND EXISTS (SELECT 1 FROM ${chapters} WHERE story.happened_at BETWEEN starts_at AND ends_at)
    ORDER BY ${rest}`;
  const byHand = `
    SELECT story.id FROM ${chapters}
      CROSS JOIN journal_stories AS story INDEXED BY journal_placed_by_hand
        ON chosen_chapter = chapter_id AND story.journal_id = journal
      ${WITH_RECORD}
    WHERE ${condition} AND ${IS_CHOSEN}
    ORDER BY starts_at ${direction}, ${rest}`;
  return `SELECT id FROM (${byDate}) UNION ALL SELECT id FROM (${byHand})`;
};

const newestForCover = (condition: string) =>
  inBook('last', COVER_CANDIDATES, condition, 'cover_chapters');

/** Stops soon after `MANY_MEMORIES`. */
export async function countMemoriesInBook(account: Account, journal: Journal): Promise<number> {
  const memories = inBook('first', MANY_MEMORIES + 1, `kind = 'memory'`);
  const sql = `SELECT count(*) AS count FROM (${memories})`;
  const [row] = await selectFromBook<{ count: number }>(account, journal, sql);
  return row?.count ?? 0;
}

// These follow what layoutBeginning.ts says that it needs.

const FOR_FRONT = [
  `SELECT id FROM journal_stories AS story INDEXED BY journal_placed_by_hand
   WHERE ${IN_JOURNAL} AND chosen_chapter IN ('birth', 'birth:' || (SELECT journal FROM book))`,
  'SELECT holder FROM file_holders WHERE file_id IN chosen_covers',
  newestForCover(SHOWS_SHARED_PHOTO),
  newestForCover(`(special OR ${rowIn('firsts')}) AND ${SHOWS_SHARED_PHOTO}`),
  // The garden on a cover is that of the last chapter.
  inBook('last', 1, 'true'),
  // One photo anywhere in the journal decides the style.
  `SELECT id FROM (
    SELECT story.id FROM photo_stories AS story ${WITH_RECORD}
    WHERE ${IN_JOURNAL} AND space = 'shared' LIMIT 1
  )`,
];

/** A thin first chapter may leave room for the next one's first memories. */
const FOR_PAGES = [
  inBook('first', 2 * FIRST_MEMORIES, `(${HAS_WORDS} OR ${HAS_FILE_LEFT})`),
  inBook('first', COVER_CANDIDATES, SHOWS_SHARED_PHOTO),
  // The back of the cover shows the birth.
  inBook('first', 2, `story.happened_at >= (SELECT born_on FROM book) AND ${SHOWS_SHARED_PHOTO}`),
  // Writers are named if both parents have written, be it only in added lines.
  `SELECT (
    SELECT story.id FROM stories AS written
      CROSS JOIN journal_stories AS story ON story.id = written.id AND ${IN_JOURNAL} ${WITH_RECORD}
    WHERE written.author_id = parent.value ->> 'id' AND kind = 'memory' AND ${HAS_WORDS}
  ) FROM phone_values, json_each(phone_values.value, '$.family.members') AS parent
  WHERE name = 'membership'`,
  `SELECT id FROM (
    SELECT story.id FROM records
      CROSS JOIN journal_stories AS story ON story.id = data ->> 'memoryId' AND ${IN_JOURNAL}
    WHERE kind = 'addedLines' AND data IS NOT NULL LIMIT 1
  )`,
];

async function readSample(account: Account, journal: Journal, lists: string[]) {
  const stories = await selectFromBook<{ id: string }>(account, journal, lists.join(' UNION '));
  return readInputWith(account, journal.id, stories);
}

/** Enough of the book's input for the front of `layoutCover`. */
export const readCoverSample = (account: Account, journal: Journal) =>
  readSample(account, journal, FOR_FRONT);

/** Enough of the book's input for `layoutBeginning`. */
export const readBeginningSample = (account: Account, journal: Journal) =>
  readSample(account, journal, [...FOR_FRONT, ...FOR_PAGES]);
