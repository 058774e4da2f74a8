import { addHours } from 'date-fns/addHours';

import {
  dayOf,
  instantAt,
  millisecondsBetween,
  plusDays,
  timeOf,
  toInstant,
  type Instant,
} from './days';

const OFFSET = /Z|[+-]\d\d:\d\d$/;

const showSameTime = (a: Instant, b: Instant) => dayOf(a) === dayOf(b) && timeOf(a) === timeOf(b);

/**
 * The end that a parent means by a picked time. A picker knows no seconds, and gives the first of
 * the two moments that a time stands for on the night that clocks go back.
 */
export function pickedEnd(start: Instant, picked: Instant, onLocalClock = toInstant): Instant {
  if (millisecondsBetween(start, picked) >= 0) return picked;
  if (showSameTime(start, picked)) return start;
  const anHourLater = onLocalClock(addHours(picked, 1));
  return showSameTime(anHourLater, picked) ? anHourLater : picked;
}

/** An end picked for earlier on the day that a sleep began is on the next morning. */
export function overnightEnd(start: Instant, picked: Instant): Instant {
  const end = pickedEnd(start, picked);
  const isEarlierThatDay = dayOf(end) === dayOf(start) && millisecondsBetween(start, end) < 0;
  if (!isEarlierThatDay) return end;
  const nextMorning = onClockOf(end, instantAt(plusDays(dayOf(end), 1), timeOf(end)));
  return Date.parse(nextMorning) <= Date.now() ? nextMorning : end;
}

/** A picker answers in the phone's time zone, but a time logged elsewhere stays on that clock. */
export function onClockOf(previous: Instant, picked: Instant, onLocalClock = toInstant): Instant {
  const wasLoggedHere = showSameTime(previous, onLocalClock(new Date(previous)));
  return wasLoggedHere ? picked : picked.replace(OFFSET, OFFSET.exec(previous)?.[0] ?? 'Z');
}
