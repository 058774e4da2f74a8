import type { ChapterDetails } from '../records/family';
import * as outlines from './chapterOutlines';
import { replacedChapterIds, type Chapter } from './chapters';

/** What was written for a chapter that the journal's dates no longer give. */
export interface StrayWords {
  chapterId: string;
  label: string;
  text: string;
}

/** A chapter with the parents' own title, opening and cover, where they gave any. */
export type JournalChapter = Chapter &
  Omit<ChapterDetails, 'title'> & { strayWords?: StrayWords[]; isOpeningInherited?: true };

const OUTLINES_IN_ORDER = [
  outlines.TRYING,
  outlines.ENDED_PREGNANCY,
  outlines.IN_BETWEEN,
  ...outlines.TRIMESTERS.map(({ outline }) => outline),
  outlines.BIRTH,
  ...outlines.MONTHS,
  ...outlines.QUARTERS,
  outlines.LATER,
  outlines.RESTING,
];

const placeOf = (chapterId: string) =>
  OUTLINES_IN_ORDER.findIndex(({ topic }) => topic === chapterId.split(':')[0]);

const wordsIn = (...details: (ChapterDetails | undefined)[]) =>
  details
    .flatMap((each) => [each?.title, each?.opening])
    .filter(Boolean)
    .join('\n\n');

export function withDetails(chapter: Chapter, details: ChapterDetails = {}): JournalChapter {
  const { title, opening, coverPhotoId } = details;
  return { ...chapter, title: title?.trim() || chapter.title, opening, coverPhotoId };
}

/** Gives a journal's chapters its details, by chapter id. No words are left without a chapter. */
export function withOwnDetails(chapters: Chapter[], details: Map<string, ChapterDetails>) {
  const homeOf = (chapterId: string) =>
    chapters.find((chapter) => replacedChapterIds(chapters, chapter).includes(chapterId)) ??
    chapters.findLast(({ id }) => placeOf(id) <= placeOf(chapterId)) ??
    chapters[0];
  const strays = [...details].flatMap(([chapterId, written]) => {
    const label = OUTLINES_IN_ORDER[placeOf(chapterId)]?.label;
    const text = wordsIn(written);
    const isGone = !chapters.some(({ id }) => id === chapterId);
    return label && text && isGone ? { chapterId, label, text } : [];
  });

  return chapters.map((chapter): JournalChapter => {
    // An ended pregnancy's chapter, or a resting tree's, opens with the words of those it replaced.
    const inheritedIds = details.has(chapter.id) ? [] : replacedChapterIds(chapters, chapter);
    const opening = wordsIn(...inheritedIds.map((id) => details.get(id))) || undefined;
    const shown = withDetails(chapter, details.get(chapter.id) ?? { opening });
    if (opening) shown.isOpeningInherited = true;
    const strayWords = strays.filter(
      ({ chapterId, text }) => homeOf(chapterId) === chapter && !shown.opening?.includes(text),
    );
    return strayWords.length > 0 ? { ...shown, strayWords } : shown;
  });
}
