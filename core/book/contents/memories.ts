import { chapterOfMemory } from '../../family/chapters';
import { groupBy } from '../../groupBy';
import { birthStoryAsMemory } from '../../records/family';
import { photosOf } from '../../records/memory';
import type { BookInput, BookMemory } from '../types';

// By the clock where each happened, which agrees with the dates printed beside them.
function byTime(a: BookMemory, b: BookMemory) {
  if (a.data.occurredAt === b.data.occurredAt) return a.id < b.id ? -1 : 1;
  return a.data.occurredAt < b.data.occurredAt ? -1 : 1;
}

/** All that could be printed, in the book's order: the birth story leads its chapter's memories. */
export function printableMemories(input: BookInput): BookMemory[] {
  const stories = input.birthStories.map(({ id, data }) => ({
    id,
    authorId: null,
    data: birthStoryAsMemory(data, input.journalId),
  }));
  const memories = input.memories.filter(
    ({ authorId, data }) => !data.deletedAt && (!data.private || authorId === input.makerId),
  );
  return [...stories, ...memories.sort(byTime)];
}

/** A journal's memories, before any of the parent's choices for the book. */
export interface SortedMemories {
  byChapter: Map<string, BookMemory[]>;
  hasPhotos: boolean;
  haveBothWritten: boolean;
}

const writersOf = ({ authorId, data, addedLines = [] }: BookMemory) => [
  ...(authorId && (data.title || data.text || data.recording) ? [authorId] : []),
  ...addedLines.flatMap((lines) => lines.authorId ?? []),
];

export function sortMemories(input: BookInput): SortedMemories {
  const memories = printableMemories(input);
  return {
    byChapter: groupBy(memories, ({ data }) => chapterOfMemory(input.chapters, data).id),
    hasPhotos: memories.some(({ data }) => !data.private && photosOf(data).length > 0),
    haveBothWritten: new Set(memories.flatMap(writersOf)).size > 1,
  };
}
