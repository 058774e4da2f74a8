import { plusDays } from '@plumlet/core/calendar/days';
import { belongsToEndedPregnancy } from '@plumlet/core/family/endedPregnancy';
import type { Journal } from '@plumlet/core/family/journals';
import { dayOfLatestLoss } from '@plumlet/core/family/stage';

import type { Queryable } from '../store/Database';
import { readFirstMatching, type ListRange } from '../store/pages';
import { readFoldedTimeline, type TimelineItem } from './foldedTimeline';
import { KINDS_OF_ONE_TWIN, readTimeline, STORY_TYPES } from './timeline';

export const LATELY_COUNT = 3;

/**
 * The latest memories, which days of logging never push out, then whatever else is among the
 * timeline's latest items. After a loss it begins afresh, and never reaches back to the days before.
 */
export async function readLately(
  database: Queryable,
  journals: Journal[],
  journal: Journal,
): Promise<TimelineItem[]> {
  const lossDay = dayOfLatestLoss(journal.dates);
  const firstDay = lossDay && plusDays(lossDay, 1);
  const childIds = journal.children.filter((child) => !child.restingSince).map(({ id }) => id);

  function isShown(item: TimelineItem) {
    if (item.kind === 'careDay') return true;
    if (KINDS_OF_ONE_TWIN.includes(item.kind)) return childIds.includes(item.childId);
    return !belongsToEndedPregnancy(journals, item);
  }
  const readStories = (range: ListRange) =>
    readTimeline(database, journal, { ...range, firstDay, types: STORY_TYPES });
  const readItems = (range: ListRange) =>
    readFoldedTimeline(database, journal, { ...range, firstDay, childIds, direction: 'earlier' });

  const [stories, items] = await Promise.all([
    readFirstMatching(readStories, isShown, LATELY_COUNT),
    readFirstMatching(readItems, isShown, LATELY_COUNT),
  ]);
  return [...stories, ...items.filter((item) => !stories.some(({ id }) => id === item.id))];
}
