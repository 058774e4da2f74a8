import type { JournalChapter } from '@plumlet/core/family/journals';
import { useMemo } from 'react';

import { useFamily } from '../../../contexts/FamilyContext';
import { useJournal } from '../../../contexts/JournalContext';
import { useInfiniteRecords } from '../../../hooks/useInfiniteRecords';
import {
  PHOTOS_PAGE_SIZE,
  readChapterIdsWithPhotos,
  readPhotos,
  readPhotosOnwards,
} from '../../../services/journal/allPhotos';
import { STORY_KINDS } from '../../../services/journal/stories';
import type { Queryable } from '../../../services/store/Database';
import { gridLines } from './gridLines';

/** The grid on both sides of a chapter's heading, each side loading more as it is scrolled. */
export function useGridLines(newestFirst: JournalChapter[], startId?: string) {
  const { journals } = useFamily();
  const journal = useJournal();
  const start = Math.max(
    0,
    newestFirst.findIndex(({ id }) => id === startId),
  );
  const below = newestFirst.slice(start);
  const above = newestFirst.slice(0, start).reverse();

  // Not part of the key, or a chapter's first photo would drop the pages that were scrolled through.
  async function withPhotos(database: Queryable, chapters: JournalChapter[]) {
    const ids = await readChapterIdsWithPhotos(database, journal);
    return { journals, journal, chapters: chapters.filter(({ id }) => ids.includes(id)) };
  }

  const key = [
    journal.id,
    journals.map(({ dates }) => dates),
    newestFirst.map(({ id }) => id),
    start,
  ];
  const bothSides = { topics: STORY_KINDS, firstBatchSize: PHOTOS_PAGE_SIZE, keepsPrevious: true };
  const earlier = useInfiniteRecords({
    ...bothSides,
    key: ['photos', ...key],
    read: async ({ database }, batch) =>
      readPhotos(database, await withPhotos(database, below), batch),
  });
  const later = useInfiniteRecords({
    ...bothSides,
    key: ['photosOnwards', ...key],
    read: async ({ database }, batch) =>
      readPhotosOnwards(database, await withPhotos(database, above), batch),
  });

  const data = useMemo(
    () =>
      earlier.data &&
      later.data && {
        later: gridLines(newestFirst, [...later.data].reverse(), later.data.at(-1)?.above),
        earlier: gridLines(newestFirst, earlier.data),
      },
    [newestFirst, earlier.data, later.data],
  );
  return {
    data,
    error: earlier.error ?? later.error,
    refetch: () => Promise.all([earlier.refetch(), later.refetch()]),
    hasEarlier: earlier.hasMore,
    readEarlier: earlier.readMore,
    readLater: later.readMore,
  };
}
