import type { Day } from '@plumlet/core/calendar/days';

import { usePagedRecords } from '../../hooks/usePagedRecords';
import {
  readTimeline,
  readTimelineOnwards,
  TIMELINE_KINDS,
  TIMELINE_PAGE_SIZE,
  type EntryType,
} from '../../services/journal/timeline';

/** The timeline on both sides of the end of a day, each side read on as it is scrolled. */
export function useTimeline(view: { types?: EntryType[]; lastDay?: Day }) {
  const paging = { topics: TIMELINE_KINDS, firstPageSize: TIMELINE_PAGE_SIZE };
  const earlier = usePagedRecords({
    ...paging,
    key: ['timeline', view],
    read: ({ database }, page) => readTimeline(database, { ...page, ...view }),
  });
  const later = usePagedRecords({
    ...paging,
    key: ['timelineOnwards', view],
    read: ({ database }, page) => readTimelineOnwards(database, { ...page, ...view }),
  });

  return {
    data: earlier.data && later.data && { earlier: earlier.data, later: later.data },
    isError: earlier.isError || later.isError,
    refetch: () => Promise.all([earlier.refetch(), later.refetch()]),
    readEarlier: earlier.readMore,
    readLater: later.readMore,
  };
}
