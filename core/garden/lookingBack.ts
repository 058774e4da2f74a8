import { dayOf, monthsBetween, plusDays, type Day } from '../calendar/days';
import { countOf } from '../calendar/wording';
import { isMemoryOfEndedPregnancy } from '../family/endedPregnancy';
import { childOf, journalsOfMemory, type Journal } from '../family/journals';
import { dayOfLatestLoss, isResting } from '../family/stage';
import type { Memory } from '../records/memory';

/** The days of an earlier month that are "this day". A month's last day stands in for those it lacks. */
export function daysOfMonthLike(today: Day) {
  const first = today.slice(8);
  return { first, last: plusDays(today, 1).endsWith('-01') ? '31' : first };
}

/** "A month ago today", "14 months ago today" or "2 years ago today". */
export function agoText(day: Day, today: Day): string {
  const months = monthsBetween(day, today);
  if (months === 1) return 'A month ago today';
  if (months === 12) return 'A year ago today';
  if (months < 24) return `${months} months ago today`;
  const years = `${Math.floor(months / 12)} years`;
  if (months % 12 === 0) return `${years} ago today`;
  return `${years}, ${countOf(months % 12, 'month')} ago today`;
}

/** Whether Home may show a memory unasked. Anyone nearby can see Home, so a private one stays out. */
export function canLookBackOn(journals: Journal[], memory: Memory): boolean {
  if (memory.private || memory.deletedAt || memory.keptFromId) return false;
  return !recallsLoss(journals, memory);
}

function recallsLoss(journals: Journal[], memory: Memory): boolean {
  const day = dayOf(memory.occurredAt);
  // Twins share their memories, so any from before one of them rested may show that twin.
  const isFromBeforeLoss = ({ dates, children }: Journal) =>
    [dayOfLatestLoss(dates), ...children.map(({ restingSince }) => restingSince)].some(
      (lossDay) => lossDay && day <= lossDay,
    );
  const named = (memory.childIds ?? []).map((id) => childOf(journals, id));
  const isOfRestingAlone = named.length > 0 && named.every(({ restingSince }) => restingSince);

  return (
    isOfRestingAlone ||
    isMemoryOfEndedPregnancy(journals, memory) ||
    journalsOfMemory(journals, memory).some(
      (journal) => isResting(journal.dates) || isFromBeforeLoss(journal),
    )
  );
}
