import { plusDays } from '@plumlet/core/calendar/days';
import { belongsToEndedPregnancy } from '@plumlet/core/family/endedPregnancy';
import { childOf, type Journal } from '@plumlet/core/family/journals';
import { dayOfLatestLoss } from '@plumlet/core/family/stage';

import type { Queryable } from '../store/Database';
import { readFirstMatching } from '../store/pages';
import { KINDS_OF_ONE_TWIN, readTimeline, type TimelineEntry } from './timeline';

const LATELY_COUNT = 3;

/** What Home shows. After a loss it begins afresh, and never reaches back to the days before. */
export function readLately(database: Queryable, journals: Journal[], journal: Journal) {
  const lossDay = dayOfLatestLoss(journal.dates);
  const firstDay = lossDay && plusDays(lossDay, 1);
  const isOfRestingTwin = ({ kind, childId }: TimelineEntry) =>
    KINDS_OF_ONE_TWIN.includes(kind) && childOf(journals, childId).restingSince;
  return readFirstMatching(
    (range) => readTimeline(database, journal, { ...range, firstDay }),
    (entry) => !belongsToEndedPregnancy(journals, entry) && !isOfRestingTwin(entry),
    LATELY_COUNT,
  );
}
