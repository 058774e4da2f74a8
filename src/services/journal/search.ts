import { groupBy } from '@plumlet/core/groupBy';
import { photosOf, proseOf, type MemoryType } from '@plumlet/core/records/memory';
import { fold, holdsAll, spellingsOf } from '@plumlet/core/search/fold';

import { ignoreStorageError } from '../device/storageErrors';
import type { Database, Queryable, Transaction } from '../store/Database';
import { NEWEST_FIRST, selectMerged, type ListRange } from '../store/pages';
import { selectRecords, type StoredRecord } from '../store/storedRecord';
import { readAddedLines } from './addedLines';
import { memoryOf, type Story, type StoryKind } from './stories';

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
  /** Set for the other parent's lines. */
  addedBy?: string | null;
}

export type FoundStory = Story & { addedLines: StoredRecord<'addedLines'>[] };

/** Everything that is written in a memory beneath its title. */
export const passagesOf = (story: FoundStory): Passage[] => [
  { text: proseOf(memoryOf(story)).join('\n') },
  ...photosOf(memoryOf(story)).map(({ id, caption = '' }) => ({ text: caption, photoId: id })),
  ...story.addedLines.map(({ authorId, data }) => ({ text: data.text, addedBy: authorId })),
];

async function withAddedLines(database: Queryable, stories: Story[]): Promise<FoundStory[]> {
  if (stories.length === 0) return [];
  const lines = await readAddedLines(
    database,
    stories.map(({ id }) => id),
  );
  const byMemory = groupBy(lines, ({ data }) => data.memoryId);
  return stories.map((story) => ({ ...story, addedLines: byMemory.get(story.id) ?? [] }));
}

// Unlike LIKE, `instr` gives no character a meaning of its own.
const holdsTerm = (term: string) =>
  spellingsOf(term)
    .map(() => 'instr(search_text, ?)')
    .join(' OR ');

const IN_ONE_JOURNAL = `journal_stories JOIN stories USING (id, happened_at, type, special)
  WHERE journal_id = ? AND`;

/** A page of the memories that hold every term, from all journals, newest first. Terms come from `termsOf`. */
export async function searchStories(
  database: Database,
  { terms, type, authorId, journalId, specialOnly }: SearchFilters & { terms: string[] },
  { limit, after }: ListRange,
) {
  const unfoldedIds = terms.length > 0 ? await foldOrMatch(database, terms) : [];
  const matching = {
    from: `${journalId ? IN_ONE_JOURNAL : 'stories WHERE'} (happened_at, id) < (?, ?)
      AND type = coalesce(?, type) AND author_id IS coalesce(?, author_id) AND special >= ?
      AND (true ${terms.map((term) => `AND (${holdsTerm(term)})`).join(' ')}
        OR id IN (SELECT value FROM json_each(?)))`,
    values: [
      ...(journalId ? [journalId] : []),
      after?.happenedAt ?? '9999',
      after?.id ?? '',
      type,
      authorId,
      Number(specialOnly),
      ...terms.flatMap(spellingsOf),
      JSON.stringify(unfoldedIds),
    ],
  };
  const stories = await selectMerged<StoryKind>(database, [matching], NEWEST_FIRST, limit);
  return withAddedLines(database, stories);
}

const ALL_UNFOLDED = 'SELECT id FROM stories WHERE search_text IS NULL';
const UNFOLDED = `${ALL_UNFOLDED} LIMIT 200`;

const readStories = async (database: Queryable, selectIds: string) =>
  withAddedLines(database, await selectRecords<StoryKind>(database, `WHERE id IN (${selectIds})`));

/** Returns the matches among the stories whose folded words a full phone couldn't store. */
async function foldOrMatch(database: Database, terms: string[]): Promise<string[]> {
  await prepareSearch(database).catch(ignoreStorageError);
  const stories = await readStories(database, ALL_UNFOLDED);
  return stories.filter((story) => holdsAll(searchTextOf(story), terms)).map(({ id }) => id);
}

/** Folds the words that are new since the last search. Doing it here keeps sync and saving quick. */
export async function prepareSearch(database: Database) {
  while ((await database.query(UNFOLDED)).length > 0) await database.write(foldNextStories);
}

async function foldNextStories(transaction: Transaction) {
  const stories = await readStories(transaction, UNFOLDED);
  const folded = stories.map((story) => [story.id, searchTextOf(story)]);
  await transaction.query(
    `UPDATE stories SET search_text = folded.value ->> 1
     FROM json_each(?) AS folded WHERE stories.id = folded.value ->> 0`,
    [JSON.stringify(folded)],
  );
}

const searchTextOf = (story: FoundStory) =>
  fold([memoryOf(story).title, ...passagesOf(story).map(({ text }) => text)].join('\n'));
