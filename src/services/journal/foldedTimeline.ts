import { EARLIEST_DAY, LATEST_DAY } from '@plumlet/core/family/chapters';
import { childIdsOf, type Journal } from '@plumlet/core/family/journals';

import {
  findDaysWithCare,
  placeOfCare,
  readCareDays,
  type CareDay,
  type Direction,
} from '../care/careDays';
import type { Queryable } from '../store/Database';
import { endOf } from '../store/RecordStore';
import {
  readTimeline,
  readTimelineOnwards,
  TYPES_OTHER_THAN_CARE,
  type TimelineEntry,
  type TimelinePage,
} from './timeline';

export type TimelineItem = TimelineEntry | CareDay;

interface FoldedPage extends Omit<TimelinePage, 'types'> {
  direction: Direction;
  /** Whose care it shows. Every child's, if left out. */
  childIds?: string[];
}

/** A page of everything, in which a day's care is one item however many entries it has. */
export async function readFoldedTimeline(
  database: Queryable,
  journal: Journal,
  { direction, childIds = childIdsOf(journal), ...page }: FoldedPage,
): Promise<TimelineItem[]> {
  const { limit, after, firstDay = EARLIEST_DAY, lastDay = LATEST_DAY } = page;
  const readEntries = direction === 'earlier' ? readTimeline : readTimelineOnwards;
  const beyond = after?.happenedAt ?? endOf(lastDay);
  const [entries, days] = await Promise.all([
    readEntries(database, journal, { ...page, types: TYPES_OTHER_THAN_CARE }),
    findDaysWithCare(database, childIds, { direction, beyond, limit }),
  ]);

  const places = days
    .filter((day) => day >= firstDay)
    .map((day) => ({ day, happenedAt: placeOfCare(day) }));
  const daysOnPage = inOrder([...entries, ...places], direction)
    .slice(0, limit)
    .flatMap((item) => ('day' in item ? item.day : []));
  const careDays = await readCareDays(database, childIds, daysOnPage);
  return inOrder([...entries, ...careDays], direction).slice(0, limit);
}

/** Entries of the same moment stay in the order that they were read in. */
function inOrder<Item extends { happenedAt: string | null }>(items: Item[], direction: Direction) {
  const sign = direction === 'earlier' ? -1 : 1;
  return items.sort((a, b) => {
    if (a.happenedAt === b.happenedAt) return 0;
    return (a.happenedAt ?? '') > (b.happenedAt ?? '') ? sign : -sign;
  });
}
