import { plusDays, type Day } from '../calendar/days';
import type { CycleDay } from '../records/personal';
import { containsDay, type Cycle } from './cycles';

const DAYS_FROM_OVULATION_TO_PERIOD = 14;
const FERTILE_DAYS = { before: 5, after: 1 };
const RISE = { hundredths: 20, readings: 3, baselineDays: 6, baselineReadings: 4 };

export interface FertileWindow {
  from: Day;
  to: Day;
  /** What the day of ovulation was estimated from. */
  basis: 'temperature' | 'test' | 'length';
}

/** `days` are the user's logs, oldest first. */
export function fertileWindow(cycle: Cycle, days: CycleDay[]): FertileWindow {
  const ownDays = days.filter(({ date }) => containsDay(cycle, date));
  const { day, basis } = ovulationIn(cycle, ownDays);
  const from = plusDays(day, -FERTILE_DAYS.before);
  return {
    // In a very short cycle the window would otherwise open before day 1.
    from: from < cycle.from ? cycle.from : from,
    to: plusDays(day, FERTILE_DAYS.after),
    basis,
  };
}

function ovulationIn(cycle: Cycle, days: CycleDay[]): { day: Day; basis: FertileWindow['basis'] } {
  const rise = firstDayOfSustainedRise(days);
  if (rise) return { day: plusDays(rise, -1), basis: 'temperature' };

  const positive = days.find(({ ovulationTest }) => ovulationTest === 'pos');
  if (positive) return { day: plusDays(positive.date, 1), basis: 'test' };

  const cycleDay = cycle.length - DAYS_FROM_OVULATION_TO_PERIOD;
  return { day: plusDays(cycle.from, cycleDay - 1), basis: 'length' };
}

function firstDayOfSustainedRise(days: CycleDay[]): Day | undefined {
  // In floating point, 36.8 − 36.6 falls just short of 0.2.
  const readings = days.flatMap(({ date, bbtC }) =>
    bbtC ? [{ date, hundredths: Math.round(bbtC * 100) }] : [],
  );

  return readings.find((first, index) => {
    const since = plusDays(first.date, -RISE.baselineDays);
    const before = readings.slice(0, index).filter(({ date }) => date >= since);
    const run = readings.slice(index, index + RISE.readings);
    if (before.length < RISE.baselineReadings || run.length < RISE.readings) return false;

    const total = before.reduce((sum, { hundredths }) => sum + hundredths, 0);
    const baseline = Math.round(total / before.length);
    return run.every(({ hundredths }) => hundredths - baseline >= RISE.hundredths);
  })?.date;
}
