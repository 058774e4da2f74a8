import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import { dayOf, millisecondsBetween, type Day, type Instant } from '../calendar/days';
import { durationText } from '../calendar/wording';
import type { Contraction } from '../records/logs';
import { firstDayOfRunningTimers } from './timers';

/** The other parent's start this soon after one that is under way is of the same contraction. */
const SAME_CONTRACTION_MS = 60_000;

export interface TimedContraction {
  /** More than one when both parents timed it before their phones could sync. */
  ids: [string, ...string[]];
  start: Instant;
  end: Instant | null;
  /** From the start of the one before, if that was within a day. */
  intervalMs: number | null;
}

interface ContractionRecord {
  id: string;
  authorId: string | null;
  data: Contraction;
}

const endTime = ({ end }: Contraction) => (end ? Date.parse(end) : Number.MAX_SAFE_INTEGER);

const inTimeOrder = ({ data: a }: ContractionRecord, { data: b }: ContractionRecord) =>
  millisecondsBetween(b.start, a.start) || endTime(a) - endTime(b);

function isSameContraction(
  first: ContractionRecord,
  { authorId, data }: ContractionRecord,
): boolean {
  const hasEnded = first.data.end && millisecondsBetween(first.data.end, data.start) >= 0;
  const isSoonAfter = millisecondsBetween(first.data.start, data.start) < SAME_CONTRACTION_MS;
  return authorId !== first.authorId && isSoonAfter && !hasEnded;
}

/** Newest first. One that both parents timed shows once, as whoever started first has it. */
export function timeContractions(records: ContractionRecord[]): TimedContraction[] {
  const sorted = [...records].sort(inTimeOrder);
  const timed: TimedContraction[] = [];
  for (const [index, record] of sorted.entries()) {
    const { start, end = null } = record.data;
    const [last, previous] = [timed.at(-1), sorted[index - 1]];
    if (last?.ids.length === 1 && previous && isSameContraction(previous, record)) {
      last.ids.push(record.id);
      last.end ??= end;
    } else {
      const gap = last ? millisecondsBetween(last.start, start) : Infinity;
      timed.push({
        ids: [record.id],
        start,
        end,
        intervalMs: gap < millisecondsInDay ? gap : null,
      });
    }
  }
  return timed.reverse();
}

/** Only the newest can be open. An older one without an end was simply never stopped. */
export const openContraction = ([newest]: TimedContraction[], today: Day) =>
  newest && !newest.end && dayOf(newest.start) >= firstDayOfRunningTimers(today) ? newest : null;

/** Of the contractions that started in the hour before `now`. An average of nothing is null. */
export function lastHourAverages(contractions: TimedContraction[], now: number) {
  const recent = contractions.filter(({ start }) => now - Date.parse(start) <= millisecondsInHour);
  const durations = recent.flatMap(({ start, end }) =>
    end ? [millisecondsBetween(start, end)] : [],
  );
  // The oldest one's interval reaches back to a contraction outside the hour.
  const intervals = recent.slice(0, -1).flatMap(({ intervalMs }) => intervalMs ?? []);
  return { count: recent.length, durationMs: mean(durations), intervalMs: mean(intervals) };
}

const mean = (values: number[]) =>
  values.length > 0 ? values.reduce((sum, value) => sum + value) / values.length : null;

/** "45 s", "1 min 10 s" or "5 min". From an hour on, seconds no longer matter. */
export function minutesAndSeconds(milliseconds: number): string {
  const seconds = Math.round(milliseconds / 1000);
  const needsBoth = seconds > 60 && seconds < 3600 && seconds % 60 > 0;
  return needsBoth
    ? `${Math.floor(seconds / 60)} min ${seconds % 60} s`
    : durationText(milliseconds);
}
