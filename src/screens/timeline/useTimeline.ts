import type { Day } from '@plumlet/core/calendar/days';
import { childIdsOf } from '@plumlet/core/family/journals';

import { useJournal } from '../../contexts/JournalContext';
import { useInfiniteRecords } from '../../hooks/useInfiniteRecords';
import {
  readTimeline,
  readTimelineOnwards,
  TIMELINE_KINDS,
  TIMELINE_PAGE_SIZE,
  type EntryType,
} from '../../services/journal/timeline';

/** The timeline on both sides of the end of a day, each side loading more as it is scrolled. */
export function useTimeline(view: { types?: EntryType[]; lastDay?: Day }) {
  const journal = useJournal();
  const bothSides = { topics: TIMELINE_KINDS, firstBatchSize: TIMELINE_PAGE_SIZE };
  const earlier = useInfiniteRecords({
    ...bothSides,
    key: ['timeline', childIdsOf(journal), view],
    read: ({ database }, batch) => readTimeline(database, journal, { ...batch, ...view }),
  });
  const later = useInfiniteRecords({
    ...bothSides,
    key: ['timelineOnwards', childIdsOf(journal), view],
    read: ({ database }, batch) => readTimelineOnwards(database, journal, { ...batch, ...view }),
  });

  return {
    data: earlier.data && later.data && { earlier: earlier.data, later: later.data },
    error: earlier.error ?? later.error,
    refetch: () => Promise.all([earlier.refetch(), later.refetch()]),
    readEarlier: earlier.readMore,
    readLater: later.readMore,
  };
}
