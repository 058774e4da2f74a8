import { ENDED_PREGNANCY } from '@plumlet/core/family/chapterOutlines';
import type { Chapter } from '@plumlet/core/family/chapters';
import type { Journal, JournalChapter } from '@plumlet/core/family/journals';
import { photosOf } from '@plumlet/core/records/memory';

import type { Queryable } from '../store/Database';
import { OLDEST_FIRST, selectMerged, type ListRange } from '../store/pages';
import { endOf } from '../store/RecordStore';
import { memoryOf, type StoryKind } from './stories';

/** Fills a tall phone even with the shortest cards. */
export const CHAPTER_PAGE_SIZE = 12;

// These queries follow `chapterOfMemory`: a chapter chosen by hand holds while the journal has it.

/** A page of a chapter's memories, in the order that they happened. */
export function readChapter(
  database: Queryable,
  { id: journalId, chapters }: Journal,
  chapter: Chapter,
  { limit, after }: ListRange,
) {
  const cursor = [after?.happenedAt ?? '', after?.id ?? ''];
  const cursorInChapter = (after?.happenedAt ?? '') < chapter.from ? [chapter.from, ''] : cursor;
  const placedByHand = {
    from: `journal_stories INDEXED BY journal_placed_by_hand
      WHERE journal_id = ? AND chosen_chapter = ? AND (happened_at, id) > (?, ?)`,
    values: [journalId, chapter.id, ...cursor],
  };
  const placedByDate = {
    from: `journal_stories WHERE journal_id = ? AND (happened_at, id) > (?, ?) AND happened_at < ?
      AND (chosen_chapter IS NULL OR chosen_chapter NOT IN (SELECT value FROM json_each(?)))`,
    values: [
      journalId,
      ...cursorInChapter,
      endOf(chapter.to),
      JSON.stringify(chapters.map(({ id }) => id)),
    ],
  };
  return selectMerged<StoryKind>(database, [placedByHand, placedByDate], OLDEST_FIRST, limit);
}

/** The photos that a chapter's cover can be. Both parents see the cover, so none is private. */
export async function readCoverChoices(database: Queryable, journal: Journal, chapter: Chapter) {
  const stories = await readChapter(database, journal, chapter, { limit: -1 });
  const shared = stories.filter(({ space }) => space === 'shared').map(memoryOf);
  // Two memories can list one photo.
  const memoriesByPhoto = new Map(
    shared.flatMap((memory) => photosOf(memory).map(({ id }) => [id, memory] as const)),
  );
  return [...memoriesByPhoto].map(([photoId, memory]) => ({ photoId, memory }));
}

export interface ShelvedChapter {
  chapter: JournalChapter;
  count: number;
  /** The chosen cover while it is shared, or else the first special photo, or else the first. */
  photoId: string | null;
}

// With one `min` in a query, SQLite takes the other columns from the row that has the minimum.
const SHELF = `
  WITH chapters AS MATERIALIZED (
    SELECT value ->> 0 AS chapter_id, value ->> 1 AS starts_at, value ->> 2 AS ends_at,
      value ->> 3 AS chosen_cover, ? AS journal
    FROM json_each(?)
  ), placed AS (
    SELECT chapter_id, chosen_cover, happened_at, special, cover_photo_id
    FROM chapters CROSS JOIN journal_stories INDEXED BY journal_placed_by_hand
      ON journal_id = journal AND chosen_chapter = chapter_id
    UNION ALL
    SELECT chapter_id, chosen_cover, happened_at, special, cover_photo_id
    FROM chapters CROSS JOIN journal_stories
      ON journal_id = journal AND happened_at BETWEEN starts_at AND ends_at
    WHERE chosen_chapter IS NULL OR chosen_chapter NOT IN (SELECT chapter_id FROM chapters)
  )
  SELECT chapter_id AS id, count(*) AS count,
    min(iif(cover_photo_id IS NULL, NULL, (NOT special) || happened_at)),
    coalesce(
      (SELECT file_id FROM file_holders JOIN records ON records.id = holder
       WHERE file_id = chosen_cover AND space = 'shared'),
      cover_photo_id
    ) AS photoId
  FROM placed GROUP BY chapter_id`;

/** Every chapter with its count and cover. */
export async function readShelf(
  database: Queryable,
  { id: journalId, chapters }: Journal,
): Promise<ShelvedChapter[]> {
  const spans = chapters.map(({ id, from, to, coverPhotoId }) => [
    id,
    from,
    endOf(to),
    coverPhotoId,
  ]);
  const rows = await database.query<{ id: string; count: number; photoId: string | null }>(SHELF, [
    journalId,
    JSON.stringify(spans),
  ]);
  return chapters.map((chapter) => {
    const row = rows.find(({ id }) => id === chapter.id);
    const photoId = row?.photoId ?? null;
    // An ended pregnancy's chapter shows a photo only if the parents chose it.
    const isUnasked = chapter.topic === ENDED_PREGNANCY.topic && photoId !== chapter.coverPhotoId;
    return { chapter, count: row?.count ?? 0, photoId: isUnasked ? null : photoId };
  });
}
