import { dayOf, type Day } from '@plumlet/core/calendar/days';
import { LATEST_DAY } from '@plumlet/core/family/chapters';
import { belongsToEndedPregnancy } from '@plumlet/core/family/endedPregnancy';
import { childIdsOf } from '@plumlet/core/family/journals';
import { endedPregnancies } from '@plumlet/core/family/stage';
import { useState } from 'react';

import { useFamily } from '../../contexts/FamilyContext';
import { useJournal } from '../../contexts/JournalContext';
import { useInfiniteRecords } from '../../hooks/useInfiniteRecords';
import type { Direction } from '../../services/care/careDays';
import { readFoldedTimeline, type TimelineItem } from '../../services/journal/foldedTimeline';
import {
  readTimeline,
  readTimelineOnwards,
  TIMELINE_KINDS,
  TIMELINE_PAGE_SIZE,
  type EntryType,
} from '../../services/journal/timeline';

interface View {
  /** Left out for everything, with each day's care as one item. */
  types?: EntryType[];
  lastDay?: Day;
}

/** The timeline on both sides of the end of a day, each side loading more as it is scrolled. */
export function useTimeline(view: View) {
  const earlier = useSide('earlier', view);
  const later = useSide('later', view);
  const sides = earlier.data && later.data && { earlier: earlier.data, later: later.data };
  const { shown, showEarlier } = useUpToEndedPregnancy(sides, view.lastDay);

  return {
    data: shown,
    showEarlier,
    error: earlier.error ?? later.error,
    refetch: () => Promise.all([earlier.refetch(), later.refetch()]),
    readEarlier: earlier.readMore,
    readLater: later.readMore,
  };
}

function useSide(direction: Direction, view: View) {
  const journal = useJournal();
  const readEntries = direction === 'earlier' ? readTimeline : readTimelineOnwards;
  return useInfiniteRecords<TimelineItem>({
    key: ['timeline', childIdsOf(journal), direction, view],
    topics: TIMELINE_KINDS,
    firstBatchSize: TIMELINE_PAGE_SIZE,
    read: ({ database }, batch) =>
      view.types
        ? readEntries(database, journal, { ...batch, ...view })
        : readFoldedTimeline(database, journal, { ...batch, ...view, direction }),
  });
}

type Sides = Record<Direction, TimelineItem[]>;

/** The list stops short of the journal's ended pregnancy, until the parent asks or jumps that far. */
function useUpToEndedPregnancy(sides: Sides | undefined, jumpedTo: Day = LATEST_DAY) {
  const { journals } = useFamily();
  const { dates } = useJournal();
  const [wasAsked, setAsked] = useState(false);
  const lastDay = endedPregnancies(dates).at(-1)?.endedOn;
  if (!sides || !lastDay || wasAsked || jumpedTo <= lastDay) return { shown: sides };

  const isShown = (entry: TimelineItem) =>
    entry.kind === 'careDay' || !belongsToEndedPregnancy(journals, entry);
  // A letter added to its chapter years later is skipped, so that it doesn't hide those years.
  const end = sides.earlier.findIndex(
    (entry) => dayOf(entry.happenedAt ?? lastDay) <= lastDay && !isShown(entry),
  );
  const earlier = (end < 0 ? sides.earlier : sides.earlier.slice(0, end)).filter(isShown);
  return {
    shown: { earlier, later: sides.later.filter(isShown) },
    showEarlier: earlier.length < sides.earlier.length ? () => setAsked(true) : undefined,
  };
}
