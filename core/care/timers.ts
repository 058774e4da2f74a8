import { millisecondsInHour } from 'date-fns/constants';

import {
  dayOf,
  millisecondsBetween,
  notBefore,
  plusDays,
  type Day,
  type Instant,
} from '../calendar/days';
import type { CareEntry } from '../records/logs';

/** A sleep and a nap are one topic: a baby has only one of them at a time. */
export type CareTopic = 'feed' | 'diaper' | 'sleep';

export const topicOf = ({ kind }: Pick<CareEntry, 'kind'>): CareTopic =>
  kind === 'nap' ? 'sleep' : kind;

/** A bottle, solids and a diaper have a time but no end. */
export function isTimed({ kind, feedType }: Pick<CareEntry, 'kind' | 'feedType'>): boolean {
  if (kind === 'feed') return feedType === 'breastL' || feedType === 'breastR';
  return kind !== 'diaper';
}

export const isRunning = (entry: CareEntry) => isTimed(entry) && !entry.end;

/** Still running, or from today or yesterday. Anything older is no help with what comes next. */
export const isRecent = (entry: CareEntry, today: Day) =>
  isRunning(entry) || dayOf(entry.end ?? entry.start) >= plusDays(today, -1);

export const stoppedAt = (entry: CareEntry, at: Instant): CareEntry => ({
  ...entry,
  end: notBefore(entry.start, at),
});

/** Nobody has said how long it lasted. */
export const hasNoLength = ({ start, end }: CareEntry) =>
  Boolean(end && millisecondsBetween(start, end) === 0);

const FORGOTTEN_AFTER_HOURS = { feed: 3, nap: 8, sleep: 16 };

/** Whether a timer has run so long by `at` that what it timed must have ended earlier. */
export const isForgotten = ({ kind, start }: Pick<CareEntry, 'kind' | 'start'>, at: Instant) =>
  kind !== 'diaper' &&
  millisecondsBetween(start, at) > FORGOTTEN_AFTER_HOURS[kind] * millisecondsInHour;

/** Two running timers that began further apart may be a forgotten one and a real one. */
export const SAME_TIMER_MS = 30 * 60_000;
/** A timer that ran for less was started by mistake. */
const SHORTEST_TIMER_MS = 60_000;

const timeTheSameThing = (a: CareEntry, b: CareEntry) =>
  topicOf(a) === topicOf(b) &&
  (a.kind !== 'feed' || a.feedType === b.feedType) &&
  Math.abs(millisecondsBetween(a.start, b.start)) <= SAME_TIMER_MS;

/** Whether a later timer only duplicates the first, so that dropping it loses nothing. */
export const isDuplicateTimer = (first: CareEntry, later: CareEntry) =>
  timeTheSameThing(first, later) && !later.note && !later.private && !first.private;

/** Whether `other` timed the same feed or sleep, and has been stopped. */
export function isEndedBy(running: CareEntry, other: CareEntry): boolean {
  if (!other.end || !timeTheSameThing(running, other)) return false;
  const duration = millisecondsBetween(other.start, other.end);
  // One that began in the other's second half is the next, with its start set a little early.
  const isNext = millisecondsBetween(other.start, running.start) >= duration / 2;
  return duration >= SHORTEST_TIMER_MS && !isNext;
}

/** A topic's running timer, or else its last entry. Of two timers, the one started first shows. */
export function currentEntry(topic: CareTopic, entries: CareEntry[]): CareEntry | null {
  const oldestFirst = entries
    .filter((entry) => topicOf(entry) === topic)
    .sort((a, b) => millisecondsBetween(b.start, a.start));
  return oldestFirst.find(isRunning) ?? oldestFirst.at(-1) ?? null;
}
