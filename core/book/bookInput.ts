import { chaptersOf } from '../family/chapters';
import { chapterDetailsId, type RecordData, type Space } from '../records/kinds';
import { recordingOf } from '../records/memory';
import type { BookInput } from './types';

/** The only kinds that are read for a book, on the phone and on the server. */
export const BOOK_KINDS = [
  'memory',
  'birthStory',
  'chapterDetails',
  'babyName',
  'birthDate',
  'pregnancy',
  'bookDraft',
] as const;

export type BookKind = (typeof BOOK_KINDS)[number];

export interface BookRecord<K extends BookKind = BookKind> {
  id: string;
  kind: K;
  space: Space;
  authorId: string | null;
  data: RecordData<K>;
}

/** What a code says until the server makes the press files, and puts a real link in its place. */
export const CODE_IN_PREVIEW = 'In the finished book, this code plays the voice note.';

/** Gathers a book's input from the live records that its maker may see. */
export function bookInputOf(records: BookRecord[], makerId: string): BookInput {
  const all = <K extends BookKind>(kind: K) =>
    records.filter((record): record is BookRecord<K> => record.kind === kind);
  const shared = <K extends BookKind>(kind: K) =>
    all(kind).filter(({ space }) => space === 'shared');

  const dates = {
    birthDate: shared('birthDate')[0]?.data.date ?? null,
    pregnancies: shared('pregnancy').map(({ id, data }) => ({ ...data, id })),
  };
  const details = new Map(shared('chapterDetails').map(({ id, data }) => [id, data]));
  // A private voice note gets no code, since its link would never play.
  const voiceNotes = shared('memory').filter(({ data }) => recordingOf(data));

  return {
    makerId,
    dates,
    babyName: shared('babyName')[0]?.data.name ?? '',
    chapterDetails: Object.fromEntries(
      chaptersOf(dates).map(({ id }) => [id, details.get(chapterDetailsId(id)) ?? {}]),
    ),
    memories: all('memory').map(({ id, authorId, data }) => ({ id, authorId, data })),
    birthStory: shared('birthStory')[0]?.data ?? null,
    draft: all('bookDraft')[0]?.data ?? {},
    listeningLinks: Object.fromEntries(voiceNotes.map(({ id }) => [id, CODE_IN_PREVIEW])),
  };
}
