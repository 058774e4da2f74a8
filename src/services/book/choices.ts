import { sortedMemoriesOf } from '@plumlet/core/book/contents/chapters';
import {
  chaptersInSpan,
  isChapterTicked,
  type SpannedChapter,
} from '@plumlet/core/book/contents/spans';
import { styleOf } from '@plumlet/core/book/design';
import { withListed } from '@plumlet/core/book/draftEdits';
import { LayoutCache } from '@plumlet/core/book/LayoutCache';
import type { BookInput, BookMemory } from '@plumlet/core/book/types';
import { dayOf } from '@plumlet/core/calendar/days';
import { TRIMESTERS } from '@plumlet/core/family/chapterOutlines';
import {
  BOOK_SPANS,
  wantsGardenCover,
  type BookDraft,
  type BookSpan,
  type BookStyle,
} from '@plumlet/core/records/bookDraft';
import { photosOf } from '@plumlet/core/records/memory';

import { Selection } from './Selection';

export interface ChapterChoice {
  chapter: SpannedChapter;
  isTicked: boolean;
  /** All that the parent could print, in the book's order. */
  memories: BookMemory[];
}

/** What the parent chooses among. It needs no layout. */
export interface Contents {
  input: BookInput;
  /** Those of the span that have anything to print. */
  chapters: ChapterChoice[];
  /** Those that have memories, and the one that is chosen. */
  spans: BookSpan[];
  style: BookStyle;
}

const isTrimester = ({ topic }: SpannedChapter) =>
  TRIMESTERS.some(({ outline }) => outline.topic === topic);

export function contentsOf(input: BookInput, cache = new LayoutCache()): Contents {
  const { draft } = input;
  const { byChapter, hasPhotos } = sortedMemoriesOf(input, cache);

  function choiceOf(chapter: SpannedChapter): ChapterChoice {
    const all = byChapter.get(chapter.id) ?? [];
    const memories = chapter.isFirstDayOnly
      ? all.filter(({ data }) => dayOf(data.occurredAt) === chapter.from)
      : all;
    return { chapter, memories, isTicked: isChapterTicked(draft, chapter) };
  }

  // A birthday alone doesn't make a year, and neither trying nor a loss makes a pregnancy.
  const hasMemories = (span: BookSpan) =>
    chaptersInSpan(input.chapters, { span })
      .filter((chapter) => (span === 'pregnancy' ? isTrimester(chapter) : !chapter.isFirstDayOnly))
      .some(({ id }) => byChapter.has(id));

  return {
    input,
    style: styleOf(draft, hasPhotos),
    chapters: chaptersInSpan(input.chapters, draft)
      .map(choiceOf)
      .filter(({ chapter, memories }) => memories.length > 0 || chapter.opening),
    spans: BOOK_SPANS.filter(
      (span) => span === 'everything' || span === draft.span || hasMemories(span),
    ),
  };
}

export function tickedMemoriesOf({ input, chapters }: Contents): BookMemory[] {
  const selection = new Selection(input.draft);
  return chapters
    .flatMap(({ isTicked, memories }) => (isTicked ? memories : []))
    .filter((memory) => selection.isTicked(memory));
}

/** The photos that the cover can have, newest first. A shortened book keeps the one that is chosen. */
export function coverChoicesOf(contents: Contents) {
  const leftOutIds = new Set(contents.input.draft.leftOutIds);
  const photos = tickedMemoriesOf(contents)
    .reverse()
    .flatMap((memory) => photosOf(memory.data).map((photo, index) => ({ photo, index, memory })))
    .filter(({ photo }) => !leftOutIds.has(photo.id));
  // Two memories can list one photo.
  return [...new Map(photos.map((each) => [each.photo.id, each])).values()];
}

/** A chosen photo that has left the book gives way to the automatic one. */
export function coverPictureOf(contents: Contents): 'automatic' | 'garden' | 'chosen' {
  const { coverPhotoId, leftOutIds } = contents.input.draft;
  if (wantsGardenCover(contents.input.draft) && contents.style === 'illustrated') return 'garden';
  const isInBook =
    coverPhotoId &&
    !leftOutIds?.includes(coverPhotoId) &&
    tickedMemoriesOf(contents).some(({ data }) => data.mediaIds.includes(coverPhotoId));
  return isInBook ? 'chosen' : 'automatic';
}

/** A memory that is ticked into a book of a chosen length keeps a photo, which may be all it has. */
export function withMemory(draft: BookDraft, { id, data }: BookMemory, isChosen: boolean) {
  const added = withListed(draft, 'addedPrivateIds', id, isChosen && data.private);
  const ticked = withListed(added, 'leftOutIds', id, !isChosen);
  const photo = photosOf(data).find((each) => !draft.leftOutIds?.includes(each.id));
  return isChosen && draft.length && photo ? withPhoto(ticked, photo.id, true) : ticked;
}

/** A photo that is ticked into a book of a chosen length is kept, whatever else has to go. */
export function withPhoto(draft: BookDraft, photoId: string, isChosen: boolean) {
  const kept = withListed(draft, 'keptPhotoIds', photoId, isChosen && Boolean(draft.length));
  return withListed(kept, 'leftOutIds', photoId, !isChosen);
}
