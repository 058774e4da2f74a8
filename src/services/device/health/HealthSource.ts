import { daysBetween, plusDays, toDay, type Day } from '@plumlet/core/calendar/days';
import type { HealthReading } from '@plumlet/core/cycle/healthReadings';
import { max } from 'date-fns/max';
import { subMilliseconds } from 'date-fns/subMilliseconds';

/** `nothingFound` comes from a store that reports a refusal as having no data. */
export type HealthAccess = 'granted' | 'denied' | 'nothingFound' | 'unavailable';

/** The cycle data in the phone's health store. Plumlet only ever reads it. */
export interface HealthSource {
  /** What the phone calls its store. */
  name: string;
  /** May show the system's permission dialog. */
  requestAccess: () => Promise<HealthAccess>;
  /** Whether access that was given is still granted. Shows no dialog. */
  checkAccess: () => Promise<HealthAccess>;
  /** The readings of each sign come oldest first. */
  read: (since: Date) => Promise<HealthReading[]>;
}

/** The days that a sample covers. One that ends at midnight doesn't reach into the next day. */
export function daysCovered(start: Date, end: Date): Day[] {
  const first = toDay(start);
  const last = toDay(max([start, subMilliseconds(end, 1)]));
  return Array.from({ length: daysBetween(first, last) + 1 }, (_, index) => plusDays(first, index));
}

/** Both stores number these alike. 4 is "watery", for which egg white is our nearest word. */
export const MUCUS_BY_CODE: Record<number, HealthReading['mucus']> = {
  1: 'dry',
  2: 'sticky',
  3: 'creamy',
  4: 'eggwhite',
  5: 'eggwhite',
};
