import { millisecondsBetween, notBefore, type Instant } from '../calendar/days';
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

export const stoppedAt = (entry: CareEntry, at: Instant): CareEntry => ({
  ...entry,
  end: notBefore(entry.start, at),
});

/** Two running timers that began further apart may be a forgotten one and a real one. */
const SAME_TIMER_MS = 30 * 60_000;

/** Whether a later timer of the same topic only duplicates the first, so that dropping it loses nothing. */
export const isDuplicateTimer = (first: CareEntry, later: CareEntry) =>
  millisecondsBetween(first.start, later.start) <= SAME_TIMER_MS &&
  (later.kind !== 'feed' || later.feedType === first.feedType) &&
  !later.note &&
  !later.private &&
  !first.private;

/** A topic's running timer, or else its last entry. Of two timers, the one started first shows. */
export function currentEntry(topic: CareTopic, entries: CareEntry[]): CareEntry | null {
  const oldestFirst = entries
    .filter((entry) => topicOf(entry) === topic)
    .sort((a, b) => millisecondsBetween(b.start, a.start));
  return oldestFirst.find(isRunning) ?? oldestFirst.at(-1) ?? null;
}
