import { ENDED_PREGNANCY } from '@plumlet/core/family/chapterOutlines';
import { chapterOn } from '@plumlet/core/family/chapters';
import { dayOf } from '@plumlet/core/calendar/days';
import { belongsToEndedPregnancy } from '@plumlet/core/family/endedPregnancy';
import type { Journal, JournalChapter } from '@plumlet/core/family/journals';
import { photosOf, type Photo } from '@plumlet/core/records/memory';

import type { Queryable } from '../store/Database';
import { NEWEST_FIRST, OLDEST_FIRST, type IndexRange, type ListRange } from '../store/pages';
import { selectRecords } from '../store/storedRecord';
import { chapterRanges, chapterValues, WITH_CHAPTERS } from './chapterRanges';
import { memoryOf, type Story, type StoryKind } from './stories';

/** Eight rows, which fill a tall phone. */
export const PHOTOS_PAGE_SIZE = 24;

/** Its `id` and `happenedAt` are its story's, which is where the next page starts. */
export interface PlacedPhoto extends Pick<Story, 'id' | 'happenedAt'> {
  photo: Photo;
  story: Story;
  chapterId: string;
}

export interface PhotoScope {
  journals: Journal[];
  journal: Journal;
  /** Those to read, in the order to read them. */
  chapters: JournalChapter[];
}

const CHAPTERS_WITH_PHOTOS = `${WITH_CHAPTERS}
  SELECT chapter_id AS id FROM chapters
  WHERE EXISTS (
    SELECT 1 FROM photo_stories
    WHERE journal_id = journal AND happened_at BETWEEN starts_at AND ends_at
      AND (chosen_chapter IS NULL OR chosen_chapter NOT IN (SELECT chapter_id FROM chapters))
  ) OR EXISTS (
    SELECT 1 FROM photo_stories INDEXED BY photos_placed_by_hand
    WHERE journal_id = journal AND chosen_chapter = chapter_id
  )`;

export async function readChapterIdsWithPhotos(database: Queryable, journal: Journal) {
  const rows = await database.query<{ id: string }>(CHAPTERS_WITH_PHOTOS, chapterValues(journal));
  return rows.map(({ id }) => id);
}

/** A page of photos, newest memory first. It may run past its limit, to end with a whole memory. */
export const readPhotos = (database: Queryable, scope: PhotoScope, range: ListRange) =>
  readPage(database, scope, range, NEWEST_FIRST);

/** The same list read upwards from a jump. The last says how many of its chapter's photos lie above it. */
export async function readPhotosOnwards(database: Queryable, scope: PhotoScope, range: ListRange) {
  const photos: (PlacedPhoto & { above?: number })[] = await readPage(
    database,
    scope,
    range,
    OLDEST_FIRST,
  );
  const last = photos.at(-1);
  const chapter = scope.chapters.find(({ id }) => id === last?.chapterId);
  if (!last || !chapter) return photos;

  const { from, values } = together(
    chapterRanges('photo_stories', scope.journal, chapter, { after: last }),
  );
  const [counted] = await database.query<{ above: number }>(
    `SELECT coalesce(sum(photo_count), 0) AS above FROM (${from})`,
    values,
  );
  return [...photos.slice(0, -1), { ...last, ...counted }];
}

type Order = typeof NEWEST_FIRST | typeof OLDEST_FIRST;

async function readPage(database: Queryable, scope: PhotoScope, range: ListRange, order: Order) {
  const photos: PlacedPhoto[] = [];
  let cursor = range.after;
  for (const chapter of await chaptersFrom(database, scope, cursor)) {
    while (photos.length < range.limit) {
      const bounds = order === NEWEST_FIRST ? { before: cursor } : { after: cursor };
      const ranges = chapterRanges('photo_stories', scope.journal, chapter, bounds);
      const wanted = range.limit - photos.length;
      const stories = await selectEnough(database, ranges, order, wanted);
      photos.push(...stories.flatMap((story) => shownPhotos(scope, chapter, story, order)));
      const isChapterRead = stories.map(memoryOf).flatMap(photosOf).length < wanted;
      if (isChapterRead) break;
      cursor = stories.at(-1);
    }
    cursor = undefined;
  }
  return photos;
}

/** The chapter that a page ended in, and those after it. */
async function chaptersFrom(database: Queryable, scope: PhotoScope, last: ListRange['after']) {
  const { journal, chapters } = scope;
  if (!last?.happenedAt) return chapters;
  const [row] = await database.query<{ chosen: string | null }>(
    'SELECT chosen_chapter AS chosen FROM journal_stories WHERE id = ? AND journal_id = ?',
    [last.id, journal.id],
  );
  const chapter =
    journal.chapters.find(({ id }) => id === row?.chosen) ??
    chapterOn(journal.chapters, dayOf(last.happenedAt));
  const index = chapters.findIndex(({ id }) => id === chapter.id);
  return index < 0 ? [] : chapters.slice(index);
}

const together = (ranges: IndexRange[]): IndexRange => ({
  from: ranges
    .map(({ from }) => `SELECT happened_at, id, photo_count FROM ${from}`)
    .join(' UNION ALL '),
  values: ranges.flatMap(({ values }) => values),
});

/** The fewest stories from the start of the ranges that hold this many photos. */
function selectEnough(database: Queryable, ranges: IndexRange[], order: Order, wanted: number) {
  const { from, values } = together(ranges);
  return selectRecords<StoryKind>(
    database,
    `WHERE id IN (
       SELECT id FROM (
         SELECT id, sum(photo_count) OVER (${order}) - photo_count AS photos_before
         FROM (${from} ${order} LIMIT ?)
       ) WHERE photos_before < ?
     ) ${order}`,
    [...values, wanted, wanted],
  );
}

function shownPhotos(
  { journals }: PhotoScope,
  chapter: JournalChapter,
  story: Story,
  order: Order,
) {
  // Such a memory can be about a sibling too, in whose chapters nobody has asked for it.
  if (chapter.topic !== ENDED_PREGNANCY.topic && belongsToEndedPregnancy(journals, story))
    return [];
  const { id, happenedAt } = story;
  const photos = photosOf(memoryOf(story)).map((photo): PlacedPhoto => ({
    id,
    happenedAt,
    photo,
    story,
    chapterId: chapter.id,
  }));
  return order === NEWEST_FIRST ? photos : photos.reverse();
}
