import { dayOf, millisecondsBetween, type Day, type Instant } from '../calendar/days';
import { countOf, durationText, type DateWords } from '../calendar/wording';
import { daysAlong, isAnyDayNow, pregnancyWeek } from '../family/pregnancyWeek';
import type { KickSession } from '../records/logs';

/** A midwife counts what is complete: "25 weeks, 5 days" falls in week 26. */
export function weeksAndDays(dueDate: Day, day: Day): string {
  const days = Math.max(0, daysAlong(dueDate, day));
  return `${countOf(Math.floor(days / 7), 'week')}, ${countOf(days % 7, 'day')}`;
}

/** "12 kicks in 18 min", or "12 kicks" for a session with no end. */
export function kickSessionText({ kicks, start, end }: KickSession): string {
  // "0 kicks" would alarm a partner, when all that happened is that the count was opened.
  if (!end && kicks === 0) return 'Kick count started';
  const count = countOf(kicks, 'kick');
  return end ? `${count} in ${durationText(millisecondsBetween(start, end))}` : count;
}

/** "Yesterday, 21:40". */
export const startText = (start: Instant, today: Day, dateWords: DateWords) =>
  `${dateWords.friendlyDate(dayOf(start), today)}, ${dateWords.time(start)}`;

export const weekTitle = (dueDate: Day, day: Day) =>
  isAnyDayNow(dueDate, day) ? 'Any day now' : `Week ${pregnancyWeek(dueDate, day)}`;
