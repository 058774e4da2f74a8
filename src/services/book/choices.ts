import { printableMemories } from '@plumlet/core/book/contents/memories';
import { isChapterTicked } from '@plumlet/core/book/contents/spans';
import { withListed } from '@plumlet/core/book/draftEdits';
import type { BookInput, BookMemory } from '@plumlet/core/book/types';
import { chapterOfMemory } from '@plumlet/core/family/chapters';
import type { JournalChapter } from '@plumlet/core/family/journals';
import type { BookDraft } from '@plumlet/core/records/bookDraft';

export interface ChapterChoice {
  chapter: JournalChapter;
  isTicked: boolean;
  /** All that the parent could print, in the book's order. */
  memories: BookMemory[];
}

/** The chapters that have anything to print. */
export function chapterChoices(input: BookInput, chapters: JournalChapter[]): ChapterChoice[] {
  const byChapter = new Map(chapters.map((chapter) => [chapter, [] as BookMemory[]]));
  for (const memory of printableMemories(input)) {
    byChapter.get(chapterOfMemory(chapters, memory.data))?.push(memory);
  }
  return [...byChapter]
    .filter(([chapter, memories]) => memories.length > 0 || chapter.opening)
    .map(([chapter, memories]) => ({
      chapter,
      memories,
      isTicked: isChapterTicked(input.draft, chapter),
    }));
}

/** A shared memory is in until it is left out, and a private one is out until it is added. */
export function isMemoryChosen(draft: BookDraft, { id, data }: BookMemory): boolean {
  const { leftOutIds = [], addedPrivateIds = [] } = draft;
  return !leftOutIds.includes(id) && (!data.private || addedPrivateIds.includes(id));
}

export function withMemory(draft: BookDraft, { id, data }: BookMemory, isChosen: boolean) {
  const added = withListed(draft, 'addedPrivateIds', id, isChosen && data.private);
  return withListed(added, 'leftOutIds', id, !isChosen);
}
