import { FAMILY_KINDS, familyFactsOf, ofKind, type LiveRecord } from '../family/familyFacts';
import { recordingOf } from '../records/memory';
import type { BookInput } from './types';

/** The only kinds that are read for a book, on the phone and on the server. */
export const BOOK_KINDS = [...FAMILY_KINDS, 'memory', 'birthStory', 'bookDraft'] as const;

export type BookKind = (typeof BOOK_KINDS)[number];

/** What a code says until the server makes the press files, and puts a real link in its place. */
export const CODE_IN_PREVIEW = 'In the finished book, this code plays the voice note.';

/** Gathers a book's input from the live records that its maker may see. */
export function bookInputOf(records: LiveRecord[], makerId: string): BookInput {
  const shared = records.filter(({ space }) => space === 'shared');
  // A private voice note gets no code, since its link would never play.
  const voiceNotes = ofKind(shared, 'memory').filter(({ data }) => recordingOf(data));

  return {
    ...familyFactsOf(records),
    makerId,
    memories: ofKind(records, 'memory').map(({ id, authorId, data }) => ({ id, authorId, data })),
    birthStory: ofKind(shared, 'birthStory')[0]?.data ?? null,
    draft: ofKind(records, 'bookDraft')[0]?.data ?? {},
    listeningLinks: Object.fromEntries(voiceNotes.map(({ id }) => [id, CODE_IN_PREVIEW])),
  };
}
