import type { ChapterDetails } from '../records/family';
import { chapterDetailsId } from '../records/ids';
import type { Kind, RecordData, Space } from '../records/kinds';
import { chaptersOf, type Chapter } from './chapters';
import type { FamilyDates } from './stage';

/** The kinds that `familyFactsOf` needs. */
export const FAMILY_KINDS = ['child', 'pregnancy', 'chapterDetails'] as const;

/** A chapter with the parents' own title, opening and cover, where they gave any. */
export type FamilyChapter = Chapter & Omit<ChapterDetails, 'title'>;

/** What the screens, the book and the export all know about a family. */
export interface FamilyFacts {
  /** Empty until the parents give one. */
  babyName: string;
  dates: FamilyDates;
  chapters: FamilyChapter[];
}

export interface LiveRecord<K extends Kind = Kind> {
  id: string;
  kind: K;
  space: Space;
  authorId: string | null;
  data: RecordData<K>;
}

export const ofKind = <K extends Kind>(records: LiveRecord[], kind: K) =>
  records.filter((record): record is LiveRecord<K> => record.kind === kind);

export function familyFactsOf(records: LiveRecord[]): FamilyFacts {
  // Those in the personal space were kept from a former family.
  const shared = records.filter(({ space }) => space === 'shared');
  const [child] = ofKind(shared, 'child');
  const dates = {
    birthDate: child?.data.birthDate ?? null,
    pregnancies: ofKind(shared, 'pregnancy').map(({ id, data }) => ({ ...data, id })),
  };
  const details = new Map(ofKind(shared, 'chapterDetails').map(({ id, data }) => [id, data]));
  const chapters = chaptersOf(dates).map((chapter) =>
    withDetails(chapter, details.get(chapterDetailsId(chapter.id))),
  );
  return { babyName: child?.data.name ?? '', dates, chapters };
}

export function withDetails(chapter: Chapter, details: ChapterDetails = {}): FamilyChapter {
  const { title, opening, coverPhotoId } = details;
  return { ...chapter, title: title?.trim() || chapter.title, opening, coverPhotoId };
}
