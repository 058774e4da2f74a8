import { plusDays, toDay, today } from '@plumlet/core/calendar/days';
import type { HealthReading } from '@plumlet/core/cycle/healthReadings';

import type { HealthAccess, HealthSource } from '../src/services/device/health/HealthSource';

/** A health store in memory, for the browser preview and for tests. */
export class FakeHealthSource implements HealthSource {
  name = 'Sample Health';
  access: HealthAccess = 'granted';

  constructor(public readings: HealthReading[] = []) {}

  requestAccess = () => Promise.resolve(this.access);
  checkAccess = () => Promise.resolve(this.access);
  read = (since: Date) => Promise.resolve(this.readings.filter(({ date }) => date >= toDay(since)));
}

/** Six periods of four days, 29 days apart, with a temperature on each of those days. */
export function sampleReadings(): HealthReading[] {
  return [5, 4, 3, 2, 1, 0].flatMap((cyclesAgo) =>
    (['medium', 'heavy', 'medium', 'light'] as const).map((flow, index) => ({
      date: plusDays(today(), index - 8 - 29 * cyclesAgo),
      flow,
      bbtC: 36.4,
    })),
  );
}
