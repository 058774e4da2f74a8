import { BIRTH, ENDED_PREGNANCY } from '../family/chapterOutlines';
import { chapterOfMemory, chaptersOf, type Chapter } from '../family/chapters';
import type { BookDraft } from '../records/bookDraft';
import type { BirthStory } from '../records/family';
import { entryMaker, isWordless, type BookPhoto, type Entry } from './entries';
import { oneLine, tidied } from './text/lines';
import { BIRTH_STORY_ID, type BookInput, type BookMemory } from './types';

export interface BookChapter extends Chapter {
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

export const asMemory = ({ bornAt, text, mediaIds, photos }: BirthStory): BookMemory => ({
  id: BIRTH_STORY_ID,
  authorId: null,
  data: {
    type: 'moment',
    title: 'How you arrived',
    text,
    mediaIds,
    photos,
    chapterId: BIRTH.topic,
    private: false,
    special: true,
    occurredAt: bornAt,
  },
});

// By the clock where each happened, which agrees with the dates printed beside them.
const byTime = (a: BookMemory, b: BookMemory) =>
  `${a.data.occurredAt} ${a.id}` < `${b.data.occurredAt} ${b.id}` ? -1 : 1;

/** In the order of the book, with the birth story ahead of its chapter's memories. */
function chosenMemories({ makerId, memories, birthStory, draft }: BookInput): BookMemory[] {
  const leftOut = new Set(draft.leftOutIds);
  const added = new Set(draft.addedPrivateIds);
  const mayPrint = ({ id, authorId, data }: BookMemory) =>
    !data.deletedAt && (!data.private || (authorId === makerId && added.has(id)));
  const story = birthStory ? [asMemory(birthStory)] : [];
  return [...story, ...memories.filter(mayPrint).sort(byTime)].filter(({ id }) => !leftOut.has(id));
}

/** Decides what is in the book. Later steps see only what this lets through. */
export function selectContents(input: BookInput): Selection {
  const chapters = chaptersOf(input.dates);
  const ticked = chapters.filter((chapter) => isChapterTicked(input.draft, chapter));
  const entriesOf = new Map(ticked.map((chapter) => [chapter, [] as Entry[]]));
  const entryFor = entryMaker(input);

  for (const { id, data } of chosenMemories(input)) {
    const chapter = chapterOfMemory(chapters, data);
    const entries = entriesOf.get(chapter);
    if (!entries) continue;
    const entry = entryFor(id, data, chapter);
    if (entry.photos.length > 0 || !isWordless(entry)) entries.push(entry);
  }

  const photos = [...entriesOf.values()].flat().flatMap((entry) => entry.photos);
  const printedPhoto = (photoId?: string | null) => photos.find(({ id }) => id === photoId) ?? null;
  const withDetails = ([chapter, entries]: [Chapter, Entry[]]): BookChapter => {
    const { title = '', opening = '', coverPhotoId } = input.chapterDetails[chapter.id] ?? {};
    return {
      ...chapter,
      title: oneLine(title) || chapter.title,
      opening: tidied(opening),
      coverPhoto: printedPhoto(coverPhotoId),
      entries,
    };
  };
  return {
    chapters: [...entriesOf]
      .map(withDetails)
      .filter(({ entries, opening }) => entries.length > 0 || opening),
    coverPhoto: printedPhoto(input.draft.coverPhotoId),
  };
}
