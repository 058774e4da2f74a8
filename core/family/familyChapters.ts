import type { ChapterDetails } from '../records/family';
import { chapterDetailsId } from '../records/kinds';
import { chaptersOf, type Chapter } from './chapters';
import type { FamilyDates } from './stage';

/** A chapter with the parents' own title, opening and cover, where they gave any. */
export type FamilyChapter = Chapter & Omit<ChapterDetails, 'title'>;

export function familyChapters(
  dates: FamilyDates,
  allDetails: { id: string; data: ChapterDetails }[],
): FamilyChapter[] {
  return chaptersOf(dates).map((chapter) => {
    const details = allDetails.find(({ id }) => id === chapterDetailsId(chapter.id))?.data ?? {};
    const { title, opening, coverPhotoId } = details;
    return { ...chapter, title: title || chapter.title, opening, coverPhotoId };
  });
}
