import type { Day } from '@plumlet/core/calendar/days';
import { chosenCover } from '@plumlet/core/family/chapterCover';
import { ENDED_PREGNANCY } from '@plumlet/core/family/chapterOutlines';
import { chapterOfMemory, type Chapter } from '@plumlet/core/family/chapters';
import {
  chaptersWithWords,
  type Journal,
  type JournalChapter,
} from '@plumlet/core/family/journals';
import { originalIdOf, photosOf } from '@plumlet/core/records/memory';

import type { Queryable } from '../store/Database';
import { OLDEST_FIRST, selectMerged, type ListRange } from '../store/pages';
import { chapterRanges, chapterValues, WITH_CHAPTERS } from './chapterRanges';
import { memoryOf, type StoryKind } from './stories';

/** Fills a tall phone even with the shortest cards. */
export const CHAPTER_PAGE_SIZE = 12;

/** A page of a chapter's memories, in the order that they happened. */
export function readChapter(
  database: Queryable,
  journal: Journal,
  chapter: Chapter,
  { limit, after }: ListRange,
) {
  const ranges = chapterRanges('journal_stories', journal, chapter, { after });
  return selectMerged<StoryKind>(database, ranges, OLDEST_FIRST, limit);
}

/** The photos that a chapter's cover can be. Both parents see the cover, so none is private. */
export async function readCoverChoices(database: Queryable, journal: Journal, chapter: Chapter) {
  const stories = await readChapter(database, journal, chapter, { limit: -1 });
  const shared = stories.filter(({ space }) => space === 'shared').map(memoryOf);
  // Two memories can list one photo.
  const choices = shared.flatMap((memory) =>
    photosOf(memory).map((photo) => ({ coverId: originalIdOf(photo), photoId: photo.id, memory })),
  );
  return [...new Map(choices.map((choice) => [choice.coverId, choice])).values()];
}

export interface ShelvedChapter {
  chapter: JournalChapter;
  count: number;
  /** The chosen cover while it is shared and here, or else the first special photo, or else the first. */
  photoId: string | null;
}

// With one `min` in a query, SQLite takes the other columns from the row that has the minimum.
const SHELF = `${WITH_CHAPTERS}, placed AS (
    SELECT chapter_id, happened_at, special, cover_photo_id
    FROM chapters CROSS JOIN journal_stories INDEXED BY journal_placed_by_hand
      ON journal_id = journal AND chosen_chapter = chapter_id
    UNION ALL
    SELECT chapter_id, happened_at, special, cover_photo_id
    FROM chapters CROSS JOIN journal_stories
      ON journal_id = journal AND happened_at BETWEEN starts_at AND ends_at
    WHERE chosen_chapter IS NULL OR chosen_chapter NOT IN (SELECT chapter_id FROM chapters)
  )
  SELECT chapter_id AS id, count(*) AS count, cover_photo_id AS photoId,
    min(iif(cover_photo_id IS NULL, NULL, (NOT special) || happened_at))
  FROM placed GROUP BY chapter_id`;

const CHOSEN_COVERS = `
  SELECT file_id AS fileId, journal_stories.happened_at AS occurredAt, chosen_chapter AS chapterId, (
      SELECT photo.value ->> 'id' FROM json_each(records.data, '$.photos') AS photo
      WHERE photo.value ->> '$.clip.id' = file_id
    ) AS stillId
  FROM file_holders CROSS JOIN records ON records.id = holder
    CROSS JOIN journal_stories ON journal_stories.id = holder AND journal_id = ?
  WHERE file_id IN (SELECT value FROM json_each(?)) AND space = 'shared'`;

/** The shared photos that were chosen as covers, each with the chapter that its memory is in now. */
async function readChosenCovers(database: Queryable, { id, chapters }: Journal) {
  const rows = await database.query<{
    fileId: string;
    stillId: string | null;
    occurredAt: string;
    chapterId: string | null;
  }>(CHOSEN_COVERS, [
    id,
    JSON.stringify(chapters.flatMap(({ coverPhotoId }) => coverPhotoId ?? [])),
  ]);
  return rows.map(({ fileId, stillId, ...memory }) => ({
    ...(stillId ? { id: stillId, clipId: fileId } : { id: fileId }),
    chapter: chapterOfMemory(chapters, memory),
  }));
}

/** Every chapter with its count and cover. */
export async function readShelf(database: Queryable, journal: Journal): Promise<ShelvedChapter[]> {
  const rows = await database.query<{ id: string; count: number; photoId: string | null }>(
    SHELF,
    chapterValues(journal),
  );
  const covers = await readChosenCovers(database, journal);
  return journal.chapters.map((chapter) => {
    const row = rows.find(({ id }) => id === chapter.id);
    const own = covers.filter((cover) => cover.chapter === chapter);
    // An ended pregnancy's chapter shows a photo only if the parents chose it.
    const unchosen = chapter.topic === ENDED_PREGNANCY.topic ? null : row?.photoId;
    const photoId = chosenCover(journal.chapters, chapter, own)?.id ?? unchosen ?? null;
    return { chapter, count: row?.count ?? 0, photoId };
  });
}

/** The chapters that have begun, or that hold a memory or words, newest first. */
export async function readShelfOn(database: Queryable, journal: Journal, today: Day) {
  const withWords = chaptersWithWords(journal);
  return (await readShelf(database, journal))
    .filter(
      ({ chapter, count }) => chapter.from <= today || count > 0 || withWords.includes(chapter),
    )
    .reverse();
}
