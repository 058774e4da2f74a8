import { photosOf, proseOf, type Memory, type MemoryType } from '@plumlet/core/records/memory';
import { fold } from '@plumlet/core/search/fold';

import { ignoreStorageError } from '../device/storageErrors';
import type { Database, Transaction } from '../store/Database';
import { NEWEST_FIRST, selectMerged, type ListRange } from '../store/pages';
import { selectRecords } from '../store/storedRecord';
import { memoryOf, type StoryKind } from './stories';

export const SEARCH_PAGE_SIZE = 20;

export interface SearchFilters {
  type: MemoryType | null;
  authorId: string | null;
  journalId: string | null;
  specialOnly: boolean;
}

export const NO_FILTERS: SearchFilters = {
  type: null,
  authorId: null,
  journalId: null,
  specialOnly: false,
};

export interface Passage {
  text: string;
  /** Set for a caption. */
  photoId?: string;
}

/** Everything that is written in a memory beneath its title. */
export const passagesOf = (memory: Memory): Passage[] => [
  { text: proseOf(memory).join('\n') },
  ...photosOf(memory).map(({ id, caption = '' }) => ({ text: caption, photoId: id })),
];

const IN_ONE_JOURNAL = `journal_stories JOIN stories USING (id, happened_at, type, special)
  WHERE journal_id = ? AND`;

/** A page of the memories that hold every term, from all journals, newest first. Terms come from `termsOf`. */
export async function searchStories(
  database: Database,
  { terms, type, authorId, journalId, specialOnly }: SearchFilters & { terms: string[] },
  { limit, after }: ListRange,
) {
  const unfoldedIds = terms.length > 0 ? await foldOrMatch(database, terms) : [];
  // Unlike LIKE, `instr` gives no character a meaning of its own.
  const matching = {
    from: `${journalId ? IN_ONE_JOURNAL : 'stories WHERE'} (happened_at, id) < (?, ?)
      AND type = coalesce(?, type) AND author_id IS coalesce(?, author_id) AND special >= ?
      AND (true ${'AND instr(search_text, ?) '.repeat(terms.length)}
        OR id IN (SELECT value FROM json_each(?)))`,
    values: [
      ...(journalId ? [journalId] : []),
      after?.happenedAt ?? '9999',
      after?.id ?? '',
      type,
      authorId,
      Number(specialOnly),
      ...terms,
      JSON.stringify(unfoldedIds),
    ],
  };
  return selectMerged<StoryKind>(database, [matching], NEWEST_FIRST, limit);
}

const ALL_UNFOLDED = 'SELECT id FROM stories WHERE search_text IS NULL';
const UNFOLDED = `${ALL_UNFOLDED} LIMIT 200`;

/** Returns the matches among the stories whose folded words a full phone couldn't store. */
async function foldOrMatch(database: Database, terms: string[]): Promise<string[]> {
  await prepareSearch(database).catch(ignoreStorageError);
  const stories = await selectRecords<StoryKind>(database, `WHERE id IN (${ALL_UNFOLDED})`);
  const matches = (text: string) => terms.every((term) => text.includes(term));
  return stories.filter((story) => matches(searchTextOf(memoryOf(story)))).map(({ id }) => id);
}

/** Folds the words that are new since the last search. Doing it here keeps sync and saving quick. */
export async function prepareSearch(database: Database) {
  while ((await database.query(UNFOLDED)).length > 0) await database.write(foldNextStories);
}

async function foldNextStories(transaction: Transaction) {
  const stories = await selectRecords<StoryKind>(transaction, `WHERE id IN (${UNFOLDED})`);
  const folded = stories.map((story) => [story.id, searchTextOf(memoryOf(story))]);
  await transaction.query(
    `UPDATE stories SET search_text = folded.value ->> 1
     FROM json_each(?) AS folded WHERE stories.id = folded.value ->> 0`,
    [JSON.stringify(folded)],
  );
}

const searchTextOf = (memory: Memory) =>
  fold([memory.title, ...passagesOf(memory).map(({ text }) => text)].join('\n'));
