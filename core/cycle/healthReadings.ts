import type { Day } from '../calendar/days';
import { RANGES } from '../records/fields';
import { MUCUS_TYPES, OVULATION_TEST_RESULTS, type CycleDay } from '../records/personal';
import { blankDay } from './blankDay';

/** Lightest first. A store can say that there was flow without saying how much. */
const HEALTH_FLOWS = ['none', 'unspecified', 'light', 'medium', 'heavy'] as const;

/** One sample from the phone's health store. A value that we have no word for is left out. */
export interface HealthReading {
  date: Day;
  flow?: (typeof HEALTH_FLOWS)[number];
  bbtC?: number;
  mucus?: (typeof MUCUS_TYPES)[number];
  ovulationTest?: (typeof OVULATION_TEST_RESULTS)[number];
}

/**
 * The days that an import has to write, given readings oldest first. `stored` holds null for a
 * day that the user deleted. Such a day, a typed one and an unchanged one are all left alone.
 */
export function daysToImport(
  readings: HealthReading[],
  stored: ReadonlyMap<Day, CycleDay | null>,
): CycleDay[] {
  const byDate = new Map<Day, HealthReading[]>(readings.map(({ date }) => [date, []]));
  for (const reading of readings) byDate.get(reading.date)?.push(reading);

  return [...byDate].flatMap(([date, ofDay]) => {
    const before = stored.has(date) ? stored.get(date) : blankDay(date, 'health');
    if (before?.source !== 'health') return [];
    const after = withReadings(before, ofDay);
    return SIGNS.some((sign) => after[sign] !== before[sign]) ? [after] : [];
  });
}

const SIGNS = ['flow', 'bbtC', 'mucus', 'ovulationTest'] as const;

function withReadings(day: CycleDay, readings: HealthReading[]): CycleDay {
  const strongest = <Value>(sign: keyof HealthReading, scale: readonly Value[]) =>
    scale.findLast((value) => readings.some((reading) => reading[sign] === value));

  const flow = strongest('flow', HEALTH_FLOWS) ?? day.flow;
  // The basal temperature is the day's first.
  const bbtC = readings.map((reading) => reading.bbtC).find(isBodyTemperature);
  return {
    ...day,
    flow: flow === 'unspecified' ? 'medium' : flow,
    bbtC: bbtC ? Math.round(bbtC * 100) / 100 : day.bbtC,
    mucus: strongest('mucus', MUCUS_TYPES) ?? day.mucus,
    ovulationTest: strongest('ovulationTest', OVULATION_TEST_RESULTS) ?? day.ovulationTest,
  };
}

const isBodyTemperature = (celsius: number | undefined) =>
  celsius !== undefined && celsius >= RANGES.bbtC.min && celsius <= RANGES.bbtC.max;
