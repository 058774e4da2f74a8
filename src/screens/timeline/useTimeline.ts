import { dayOf, type Day } from '@plumlet/core/calendar/days';
import { belongsToEndedPregnancy } from '@plumlet/core/family/endedPregnancy';
import { childIdsOf } from '@plumlet/core/family/journals';
import { endedPregnancies } from '@plumlet/core/family/stage';
import { useState } from 'react';

import { useFamily } from '../../contexts/FamilyContext';
import { useJournal } from '../../contexts/JournalContext';
import { useInfiniteRecords } from '../../hooks/useInfiniteRecords';
import {
  readTimeline,
  readTimelineOnwards,
  TIMELINE_KINDS,
  TIMELINE_PAGE_SIZE,
  type EntryType,
  type TimelineEntry,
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
  const { shown, showEarlier } = useUpToEndedPregnancy(earlier.data, Boolean(view.lastDay));

  return {
    data: shown && later.data && { earlier: shown, later: later.data },
    showEarlier,
    error: earlier.error ?? later.error,
    refetch: () => Promise.all([earlier.refetch(), later.refetch()]),
    readEarlier: earlier.readMore,
    readLater: later.readMore,
  };
}

/** The list stops short of the journal's ended pregnancy, until the parent asks or jumps back. */
function useUpToEndedPregnancy(entries: TimelineEntry[] | undefined, hasJumped: boolean) {
  const { journals } = useFamily();
  const { dates } = useJournal();
  const [wasAsked, setAsked] = useState(false);
  const lastDay = endedPregnancies(dates).at(-1)?.endedOn;
  if (!entries || !lastDay || wasAsked || hasJumped) return { shown: entries };

  const isHeldBack = (entry: TimelineEntry) => belongsToEndedPregnancy(journals, entry);
  // A letter added to its chapter years later is skipped, so that it doesn't hide those years.
  const end = entries.findIndex(
    (entry) => dayOf(entry.happenedAt ?? lastDay) <= lastDay && isHeldBack(entry),
  );
  const shown = (end < 0 ? entries : entries.slice(0, end)).filter((entry) => !isHeldBack(entry));
  return { shown, showEarlier: shown.length < entries.length ? () => setAsked(true) : undefined };
}
