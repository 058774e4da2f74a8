import { daysBetween, plusDays, type Day } from '../calendar/days';

export const PREGNANCY_DAYS = 280;
const LAST_WEEK = 42;

export const firstDayOfWeek = (dueDate: Day, week: number): Day =>
  plusDays(dueDate, (week - 1) * 7 - PREGNANCY_DAYS);

/** Days completed on `day`: 280 on the due date. */
export const daysAlong = (dueDate: Day, day: Day) => PREGNANCY_DAYS + daysBetween(dueDate, day);

/** The week that `day` falls in, from 1 to 42. */
export function pregnancyWeek(dueDate: Day, day: Day): number {
  const week = Math.floor(daysAlong(dueDate, day) / 7) + 1;
  return Math.min(Math.max(week, 1), LAST_WEEK);
}

export const isAnyDayNow = (dueDate: Day, day: Day) => daysAlong(dueDate, day) >= LAST_WEEK * 7;
