import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { DateStyle } from './dateStyle';
import { daysBetween, timeOf, type Day, type Instant } from './days';

/** "1 memory", "14 memories". */
export const countOf = (count: number, one: string, many = `${one}s`) =>
  `${count} ${count === 1 ? one : many}`;

/** "Ada", "Ada and Ben" or "Ada, Ben and Cleo". */
export const listText = (words: string[]) =>
  [words.slice(0, -1).join(', '), words.at(-1)].filter(Boolean).join(' and ');

const PATTERNS = {
  dayFirst: { full: 'd MMMM yyyy', brief: 'd MMM yyyy', withoutYear: 'd MMMM' },
  monthFirst: { full: 'MMMM d, yyyy', brief: 'MMM d, yyyy', withoutYear: 'MMMM d' },
};

/** "March 2026". */
export const monthAndYear = (day: Day) => format(parseISO(day), 'MMMM yyyy');

const inSameYear = (a: Day, b: Day) => a.slice(0, 4) === b.slice(0, 4);

function onTwelveHourClock(time: string) {
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** Words every date and time that people read. Unless told, it writes "23 March" and "16:00". */
export function dateWordsFor({ dateOrder = 'dayFirst', clock = '24h' }: Partial<DateStyle>) {
  const patterns = PATTERNS[dateOrder];
  const fullDate = (day: Day) => format(parseISO(day), patterns.full);
  const dayAndMonth = (day: Day) => format(parseISO(day), patterns.withoutYear);

  return {
    style: { dateOrder, clock },
    /** "23 March 2026" or "March 23, 2026". */
    fullDate,
    /** "23 March" or "March 23". */
    dayAndMonth,
    /** "23 Mar 2026" or "Mar 23, 2026". */
    briefDate: (day: Day) => format(parseISO(day), patterns.brief),
    /** "Today", "Yesterday", "Monday", "23 March" or "23 March 2025": never a count of days away. */
    friendlyDate: (day: Day, today: Day) => {
      const daysAgo = daysBetween(day, today);
      if (daysAgo === 0) return 'Today';
      if (daysAgo === 1) return 'Yesterday';
      if (daysAgo > 1 && daysAgo < 7) return format(parseISO(day), 'EEEE');
      return inSameYear(day, today) ? dayAndMonth(day) : fullDate(day);
    },
    /** "15 March – 13 April 2026". */
    dateRange: (from: Day, to: Day) => {
      if (from === to) return fullDate(from);
      return `${inSameYear(from, to) ? dayAndMonth(from) : fullDate(from)} – ${fullDate(to)}`;
    },
    /** "16:00" or "4:00 PM", on the clock where it happened. */
    time: (instant: Instant) =>
      clock === '12h' ? onTwelveHourClock(timeOf(instant)) : timeOf(instant),
  };
}

export type DateWords = ReturnType<typeof dateWordsFor>;

/** "45 s", "50 min", "9 h" or "1 h 20 min". */
export function durationText(milliseconds: number): string {
  const seconds = Math.round(milliseconds / 1000);
  if (seconds < 60) return `${seconds} s`;
  const minutes = Math.round(seconds / 60);
  if (minutes < 60) return `${minutes} min`;
  const hours = Math.floor(minutes / 60);
  return minutes % 60 === 0 ? `${hours} h` : `${hours} h ${minutes % 60} min`;
}

/** A stopwatch's face: "0:42", "12:05" or "1:02:05". */
export function stopwatchText(milliseconds: number): string {
  const seconds = Math.max(0, Math.floor(milliseconds / 1000));
  const minutes = Math.floor(seconds / 60);
  const twoDigits = (value: number) => String(value % 60).padStart(2, '0');
  if (minutes < 60) return `${minutes}:${twoDigits(seconds)}`;
  return `${Math.floor(minutes / 60)}:${twoDigits(minutes)}:${twoDigits(seconds)}`;
}
