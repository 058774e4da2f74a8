import type { JournalChapter } from '@plumlet/core/family/journals';
import { useMemo } from 'react';

import { useFamily } from '../../../contexts/FamilyContext';
import { useJournal } from '../../../contexts/JournalContext';
import { useInfiniteRecords } from '../../../hooks/useInfiniteRecords';
import {
  PHOTOS_PAGE_SIZE,
  readPhotos,
  readPhotosOnwards,
} from '../../../services/journal/allPhotos';
import { STORY_KINDS } from '../../../services/journal/stories';
import { gridLines } from './gridLines';

/** The grid on both sides of a chapter's heading, each side loading more as it is scrolled. */
export function useGridLines(newestFirst: JournalChapter[], startId?: string) {
  const { journals } = useFamily();
  const journal = useJournal();
  const start = Math.max(
    0,
    newestFirst.findIndex(({ id }) => id === startId),
  );
  const below = { journals, journal, chapters: newestFirst.slice(start) };
  const above = { journals, journal, chapters: newestFirst.slice(0, start).reverse() };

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
    read: ({ database }, batch) => readPhotos(database, below, batch),
  });
  const later = useInfiniteRecords({
    ...bothSides,
    key: ['photosOnwards', ...key],
    read: ({ database }, batch) => readPhotosOnwards(database, above, batch),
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
