import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { daysBetween, type Day } from './days';

/** "1 memory", "14 memories". */
export const countOf = (count: number, one: string, many = `${one}s`) =>
  `${count} ${count === 1 ? one : many}`;

/** "23 March 2026". */
export const fullDate = (day: Day) => format(parseISO(day), 'd MMMM yyyy');

/** "23 March". */
export const dayAndMonth = (day: Day) => format(parseISO(day), 'd MMMM');

const inSameYear = (a: Day, b: Day) => a.slice(0, 4) === b.slice(0, 4);

/** "Today", "Yesterday", "Monday", "23 March" or "23 March 2025": never a count of days away. */
export function friendlyDate(day: Day, today: Day): string {
  const daysAgo = daysBetween(day, today);
  if (daysAgo === 0) return 'Today';
  if (daysAgo === 1) return 'Yesterday';
  if (daysAgo > 1 && daysAgo < 7) return format(parseISO(day), 'EEEE');
  return inSameYear(day, today) ? dayAndMonth(day) : fullDate(day);
}

/** "15 March – 13 April 2026". */
export function dateRange(from: Day, to: Day): string {
  if (from === to) return fullDate(from);
  return `${inSameYear(from, to) ? dayAndMonth(from) : fullDate(from)} – ${fullDate(to)}`;
}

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
