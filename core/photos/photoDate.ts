import { dayOf, instantAt, isInstant, now, today, type Day, type Instant } from '../calendar/days';

export interface PhotoDate {
  takenAt: Instant;
  source: 'photo' | 'fileName';
}

const MIDDAY = '12:00:00';

/** For a photo of which only the day is known. Today's midday may not have come yet. */
export const defaultTimeOn = (day: Day): Instant =>
  day === today() ? now() : instantAt(day, MIDDAY);

/** False for the midday that stands in where only the day is known. */
export const hasOwnTime = (instant: Instant) => !instant.startsWith(`${dayOf(instant)}T${MIDDAY}`);

/**
 * Null for a time that doesn't exist or hasn't come. With no offset, the clock is read as this
 * phone's, which keeps the day and the time as written.
 */
export function pastInstantAt(day: string, time: string, offset = ''): Instant | null {
  if (!isInstant(`${day}T${time}Z`)) return null;
  const withOffset = `${day}T${time}${offset}`;
  const instant = isInstant(withOffset) ? withOffset : instantAt(day, time);
  return Date.parse(instant) > Date.now() ? null : instant;
}
