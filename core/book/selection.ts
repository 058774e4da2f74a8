import { dateWordsFor } from '../calendar/wording';
import { chosenCover } from '../family/chapterCover';
import { ENDED_PREGNANCY } from '../family/chapterOutlines';
import {
  chapterDates,
  chapterOfMemory,
  chapterOn,
  chaptersOf,
  type Chapter,
} from '../family/chapters';
import type { JournalChapter } from '../family/journals';
import type { BookDraft } from '../records/bookDraft';
import { birthStoryAsMemory } from '../records/family';
import { entryMaker, isWordless, type BookPhoto, type Entry } from './entries';
import { oneLine, tidyText } from './text/lines';
import { type BookInput, type BookMemory } from './types';

export interface BookChapter extends Chapter {
  /** "15 March – 13 April 2026". */
  dates: string;
  opening: string;
  coverPhoto: BookPhoto | null;
  entries: Entry[];
}

export interface Selection {
  chapters: BookChapter[];
  coverPhoto: BookPhoto | null;
}

export const isChapterTicked = (draft: BookDraft, chapter: Pick<Chapter, 'id' | 'topic'>) =>
  draft.chapters?.find(({ id }) => id === chapter.id)?.included ??
  chapter.topic !== ENDED_PREGNANCY.topic;

// By the clock where each happened, which agrees with the dates printed beside them.
const byTime = (a: BookMemory, b: BookMemory) =>
  `${a.data.occurredAt} ${a.id}` < `${b.data.occurredAt} ${b.id}` ? -1 : 1;

/** All that could be printed, in the book's order: the birth story leads its chapter's memories. */
export function printableMemories({ memories, birthStories, journalId }: BookInput): BookMemory[] {
  const stories = birthStories.map(({ id, data }) => ({
    id,
    authorId: null,
    data: birthStoryAsMemory(data, journalId),
  }));
  return [...stories, ...memories.filter(({ data }) => !data.deletedAt).sort(byTime)];
}

function chosenMemories(input: BookInput): BookMemory[] {
  const leftOut = new Set(input.draft.leftOutIds);
  const added = new Set(input.draft.addedPrivateIds);
  return printableMemories(input).filter(
    ({ id, authorId, data }) =>
      !leftOut.has(id) && (!data.private || (authorId === input.makerId && added.has(id))),
  );
}

/** Decides what is in the book. Later steps see only what this lets through. */
export function selectContents(input: BookInput): Selection {
  const { chapters } = input;
  const ticked = chapters.filter((chapter) => isChapterTicked(input.draft, chapter));
  const entriesOf = new Map(ticked.map((chapter) => [chapter, [] as Entry[]]));
  const entryFor = entryMaker(input);

  for (const memory of chosenMemories(input)) {
    const chapter = chapterOfMemory(chapters, memory.data);
    const entries = entriesOf.get(chapter);
    if (!entries) continue;
    const entry = entryFor(memory, chapter);
    if (entry.photos.length > 0 || !isWordless(entry)) entries.push(entry);
  }

  const photos = [...entriesOf.values()].flat().flatMap((entry) => entry.photos);
  function coverOf(chapter: JournalChapter, entries: Entry[]) {
    if (input.isFormat1) return photos.find(({ id }) => id === chapter.coverPhotoId);
    const own = entries.flatMap((entry) => entry.photos);
    return chosenCover(chapters, chapter, own);
  }
  const withEntries = ([chapter, entries]: [JournalChapter, Entry[]]): BookChapter => ({
    ...chapter,
    // A parent's title can come out empty here, as the placeholder that dictation leaves does.
    title: oneLine(chapter.title) || chapterOn(chaptersOf(input.dates), chapter.from).title,
    dates: chapterDates(chapter, dateWordsFor(input.draft)),
    opening: tidyText(chapter.opening ?? ''),
    coverPhoto: coverOf(chapter, entries) ?? null,
    entries,
  });
  return {
    chapters: [...entriesOf]
      .map(withEntries)
      .filter(({ entries, opening }) => entries.length > 0 || opening),
    coverPhoto: photos.find(({ id }) => id === input.draft.coverPhotoId) ?? null,
  };
}
