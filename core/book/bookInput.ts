import type { Family } from '../api/sync';
import { namesOf, storiesOf } from '../family/children';
import {
  JOURNAL_KINDS,
  journalsOf,
  journalsOfMemory,
  journalWithId,
  ofKind,
  type Journal,
  type LiveRecord,
} from '../family/journals';
import { plumletCount } from '../garden/plantOn';
import { groupBy } from '../groupBy';
import { byTimeWritten, headingOfLines } from '../records/addedLines';
import { bookDraftId } from '../records/ids';
import { recordingOf } from '../records/memory';
import type { BookInput, BookMemory } from './types';

/** The only kinds that are read for a book, on the phone and on the server. */
export const BOOK_KINDS = [
  ...JOURNAL_KINDS,
  'memory',
  'addedLines',
  'birthStory',
  'bookDraft',
] as const;

export type BookKind = (typeof BOOK_KINDS)[number];

/** What a code says until the server makes the press files, and puts a real link in its place. */
export const CODE_IN_PREVIEW = 'In the finished book, this code plays the voice note.';

/** Gathers the input for a journal's book from the live records that its maker may see. */
export function bookInputOf(
  records: LiveRecord[],
  makerId: string,
  journalId?: string,
  parents: Family['members'] = [],
): BookInput {
  const journals = journalsOf(records);
  const journal = journalWithId(journals, journalId);
  const memories = ofKind(records, 'memory').filter(({ data }) =>
    journalsOfMemory(journals, data).includes(journal),
  );
  // A private voice note gets no code, since its link would never play.
  const voiceNotes = memories.filter(({ space, data }) => space === 'shared' && recordingOf(data));
  const draft = ofKind(records, 'bookDraft').find(({ id }) => id === bookDraftId(journal.id));
  return {
    journalId: journal.id,
    // A twin who was born stays in the book when they rest.
    babyName: namesOf(journal.children.filter((child) => child.birthDate || !child.restingSince)),
    plumlets: plumletCount(journal),
    dates: journal.dates,
    chapters: journal.chapters,
    makerId,
    memories: withAddedLines(memories, ofKind(records, 'addedLines'), parents),
    birthStories: birthStoriesIn(journal, ofKind(records, 'birthStory')),
    draft: draft?.data ?? {},
    listeningLinks: Object.fromEntries(voiceNotes.map(({ id }) => [id, CODE_IN_PREVIEW])),
  };
}

function withAddedLines(
  memories: LiveRecord<'memory'>[],
  allLines: LiveRecord<'addedLines'>[],
  parents: Family['members'],
): BookMemory[] {
  const shared = allLines.filter(({ space }) => space === 'shared').sort(byTimeWritten);
  const byMemory = groupBy(shared, ({ data }) => data.memoryId);
  return memories.map(({ id, authorId, data }) => ({
    id,
    authorId,
    data,
    addedLines: byMemory.get(id)?.map((lines) => ({
      id: lines.id,
      heading: headingOfLines(lines.authorId, parents),
      text: lines.data.text,
    })),
  }));
}

function birthStoriesIn({ children }: Journal, stories: LiveRecord<'birthStory'>[]) {
  return children.flatMap((child) =>
    storiesOf(child, stories).map(({ id, data }) => ({
      id,
      name: children.length > 1 ? child.name : '',
      data,
    })),
  );
}
