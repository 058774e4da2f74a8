import { namesOf, storiesOf, type FamilyChild } from '../family/children';
import {
  childOf,
  JOURNAL_KINDS,
  journalsOf,
  journalsOfMemory,
  journalWithId,
  ofKind,
  type LiveRecord,
} from '../family/journals';
import { plumletCount } from '../garden/plantOn';
import { groupBy } from '../groupBy';
import { byTimeWritten } from '../records/addedLines';
import { bookDraftId } from '../records/ids';
import { withStillIds } from './clipChoices';
import type { BookInput, BookMemory } from './types';

/** The only kinds that are read for a book. */
export const BOOK_KINDS = [
  ...JOURNAL_KINDS,
  'memory',
  'addedLines',
  'birthStory',
  'growthEntry',
  'bookDraft',
] as const;

export type BookKind = (typeof BOOK_KINDS)[number];

const isShared = ({ space }: LiveRecord) => space === 'shared';

/** Gathers the input for a journal's book from the live records that its maker may see. */
export function bookInputOf(
  records: LiveRecord[],
  makerId: string,
  journalId?: string,
  parents: BookInput['parents'] = [],
): BookInput {
  const journals = journalsOf(records);
  const journal = journalWithId(journals, journalId);
  const { children } = journal;
  const memories = ofKind(records, 'memory').filter(({ data }) =>
    journalsOfMemory(journals, data).includes(journal),
  );
  const growth = ofKind(records, 'growthEntry').filter(isShared);
  const growthOf = (child: FamilyChild) =>
    growth.filter(({ data }) => childOf(journals, data.childId).id === child.id);
  const named = <Data>(child: FamilyChild, own: { id: string; data: Data }[]) =>
    own.map(({ id, data }) => ({ id, name: children.length > 1 ? child.name : '', data }));
  const stories = ofKind(records, 'birthStory');
  const draft = ofKind(records, 'bookDraft').find(({ id }) => id === bookDraftId(journal.id));
  return {
    journalId: journal.id,
    // A twin who was born stays in the book when they rest.
    babyName: namesOf(children.filter((child) => child.birthDate || !child.restingSince)),
    plumlets: plumletCount(journal),
    dates: journal.dates,
    chapters: journal.chapters,
    makerId,
    parents,
    memories: withAddedLines(memories, ofKind(records, 'addedLines').filter(isShared)),
    birthStories: children.flatMap((child) => named(child, storiesOf(child, stories))),
    growth: children.map((child) => named(child, growthOf(child))),
    draft: withStillIds(draft?.data ?? {}, [...memories, ...stories]),
  };
}

function withAddedLines(
  memories: LiveRecord<'memory'>[],
  allLines: LiveRecord<'addedLines'>[],
): BookMemory[] {
  const byMemory = groupBy(allLines.sort(byTimeWritten), ({ data }) => data.memoryId);
  return memories.map(({ id, authorId, data }) => ({
    id,
    authorId,
    data,
    addedLines: byMemory
      .get(id)
      ?.map((lines) => ({ id: lines.id, authorId: lines.authorId, text: lines.data.text })),
  }));
}
