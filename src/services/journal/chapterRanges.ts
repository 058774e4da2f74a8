import { LATEST_DAY, type Chapter } from '@plumlet/core/family/chapters';
import type { Journal } from '@plumlet/core/family/journals';

import type { IndexRange, ListRange } from '../store/pages';
import { endOf } from '../store/RecordStore';

const PLACED_BY_HAND = {
  journal_stories: 'journal_placed_by_hand',
  photo_stories: 'photos_placed_by_hand',
};

export interface Bounds {
  after?: ListRange['after'];
  before?: ListRange['after'];
}

/** A chapter's rows. As in `chapterOfMemory`, one chosen by hand holds while the journal has it. */
export function chapterRanges(
  table: keyof typeof PLACED_BY_HAND,
  { id: journalId, chapters }: Journal,
  chapter: Chapter,
  { after, before }: Bounds = {},
): IndexRange[] {
  const lower = [after?.happenedAt ?? '', after?.id ?? ''] as const;
  const upper = [before?.happenedAt ?? endOf(LATEST_DAY), before?.id ?? ''] as const;
  const within = 'journal_id = ? AND (happened_at, id) > (?, ?) AND (happened_at, id) < (?, ?)';
  const placedByHand = {
    from: `${table} INDEXED BY ${PLACED_BY_HAND[table]} WHERE ${within} AND chosen_chapter = ?`,
    values: [journalId, ...lower, ...upper, chapter.id],
  };
  const placedByDate = {
    from: `${table} WHERE ${within}
      AND (chosen_chapter IS NULL OR chosen_chapter NOT IN (SELECT value FROM json_each(?)))`,
    values: [
      journalId,
      ...(lower[0] < chapter.from ? [chapter.from, ''] : lower),
      ...(upper[0] > endOf(chapter.to) ? [endOf(chapter.to), ''] : upper),
      JSON.stringify(chapters.map(({ id }) => id)),
    ],
  };
  return [placedByHand, placedByDate];
}

/** SQL that names a journal's chapters, and its values. */
export const WITH_CHAPTERS = `
  WITH chapters AS MATERIALIZED (
    SELECT ? AS journal, value ->> 0 AS chapter_id, value ->> 1 AS starts_at, value ->> 2 AS ends_at
    FROM json_each(?)
  )`;

export const chapterValues = ({ id, chapters }: Journal) => [
  id,
  JSON.stringify(chapters.map((chapter) => [chapter.id, chapter.from, endOf(chapter.to)])),
];
