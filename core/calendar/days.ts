import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { memoize } from '../memoize';
import { localOffset } from './localClock';

/** A calendar day, `YYYY-MM-DD`. Days compare and sort as plain strings. */
export type Day = string;

/** A moment with the UTC offset of the place where it happened: `2026-11-03T23:30:00+01:00`. */
export type Instant = string;

const DAY_PATTERN = /^[12]\d{3}-\d\d-\d\d$/;
const INSTANT_PATTERN =
  /^[12]\d{3}-\d\d-\d\dT([01]\d|2[0-3]):[0-5]\d:[0-5]\d(\.\d{1,9})?(Z|[+-](0\d|1[0-4]):[0-5]\d)$/;

// A push holds thousands of instants from a few days.
const isInCalendar = memoize((day) => isValid(parseISO(day)));

export const isDay = (text: string) => DAY_PATTERN.test(text) && isInCalendar(text);

export const isInstant = (text: string) =>
  INSTANT_PATTERN.test(text) && isInCalendar(text.slice(0, 10));

/** The day that the moment `date` falls on in this device's time zone. */
export const toDay = (date: Date): Day => dayOf(toInstant(date));

/** The day that comes out of date-fns's calendar arithmetic, which stands for no moment. */
export const calendarDay = (date: Date): Day => lightFormat(date, 'yyyy-MM-dd');

/** `date` with this device's UTC offset. */
export function toInstant(date: Date): Instant {
  const offset = localOffset(date);
  const onClock = new Date(date.getTime() + offset * millisecondsInMinute).toISOString();
  const distance = new Date(Math.abs(offset) * millisecondsInMinute).toISOString();
  return `${onClock.slice(0, 19)}${offset < 0 ? '-' : '+'}${timeOf(distance)}`;
}

/**
 * A day and a clock time, `HH:mm` or `HH:mm:ss`, in this device's time zone. When the clocks change, a
 * time that comes twice is the first, and one that is skipped moves forward.
 */
export function instantAt(day: Day, time: string): Instant {
  const onClock = parseISO(`${day}T${time}Z`).getTime();
  const momentAt = (offset: number) => new Date(onClock - offset * millisecondsInMinute);
  const before = localOffset(new Date(onClock - millisecondsInDay));
  const after = localOffset(new Date(onClock + millisecondsInDay));
  const offset = [before, after].find((each) => localOffset(momentAt(each)) === each);
  return toInstant(momentAt(offset ?? before));
}

export const today = (): Day => toDay(new Date());

export const now = (): Instant => toInstant(new Date());

/** The day where it happened, whatever the reader's time zone. */
export const dayOf = (instant: Instant): Day => instant.slice(0, 10);

/** The time on the clock where it happened, `HH:mm`. */
export const timeOf = (instant: Instant): string => instant.slice(11, 16);

/** The same time on the same clock, on another day. */
export const onDay = (instant: Instant, day: Day): Instant => day + instant.slice(10);

// A plain date parses as midnight in UTC, where every day is as long as the next.
export const plusDays = (day: Day, count: number): Day =>
  dayOf(new Date(Date.parse(day) + count * millisecondsInDay).toISOString());

/** Month ends clamp: 31 January plus one month is 28 February. */
export const plusMonths = (day: Day, count: number): Day =>
  calendarDay(addMonths(parseISO(day), count));

export const daysBetween = (from: Day, to: Day): number =>
  (Date.parse(to) - Date.parse(from)) / millisecondsInDay;

/** Whole months, counted as `plusMonths` counts them. */
export function monthsBetween(from: Day, to: Day): number {
  const months = differenceInCalendarMonths(parseISO(to), parseISO(from));
  return plusMonths(from, months) > to ? months - 1 : months;
}

/** Elapsed time, which a change of clocks doesn't alter. */
export const millisecondsBetween = (from: Instant, to: Instant): number =>
  Date.parse(to) - Date.parse(from);

/** `instant`, unless the clock that gave `earliest` ran ahead of it. */
export const notBefore = (earliest: Instant, instant: Instant): Instant =>
  millisecondsBetween(earliest, instant) < 0 ? earliest : instant;

export const laterOf = (a: Day, b: Day) => (a > b ? a : b);
