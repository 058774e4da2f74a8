import { daysBetween, plusDays, type Day } from '../calendar/days';
import { LATEST_DAY } from '../family/chapters';
import { firstDayOfWeek } from '../family/pregnancyWeek';
import { currentPregnancy, endedPregnancies, type JournalDates } from '../family/stage';

const DRY_DAYS_BEFORE_PERIOD = 2;
const SHORTEST_CYCLE = 18;
/** A longer gap between two periods is a break in logging. */
const LONGEST_CYCLE = 99;
const CYCLES_IN_MEAN = 6;
const LENGTH_WITHOUT_HISTORY = 28;
/** A pregnancy's first two weeks are counted from the last period, which is still a period. */
const WEEK_OF_CONCEPTION = 3;

export interface Cycle {
  /** The first day of flow: cycle day 1. */
  from: Day;
  /** The day before the next period or, with none in time, the last day of the longest cycle. */
  to: Day;
  /** Its own length once it is complete, and the user's mean until then. */
  length: number;
}

interface Span {
  from: Day;
  to: Day;
}

/** The cycles that days of flow make, both oldest first. One that led to a pregnancy is left out. */
export function cyclesOf(flowDays: Day[], journals: JournalDates[]): Cycle[] {
  const pregnancies = journals.flatMap(pregnancySpans);
  const starts = periodStarts(flowDays, pregnancies);

  const cycles = starts
    .map((from, index) => {
      const length = completeLength(from, starts[index + 1]);
      return { from, to: plusDays(from, (length ?? LONGEST_CYCLE) - 1), length };
    })
    .filter((cycle) => !pregnancies.some((pregnancy) => overlap(cycle, pregnancy)));

  const mean = meanLength(cycles.flatMap(({ length }) => length ?? []));
  return cycles.map((cycle) => ({ ...cycle, length: cycle.length ?? mean }));
}

export const containsDay = ({ from, to }: Span, day: Day) => from <= day && day <= to;

export const overlap = (a: Span, b: Span) => a.from <= b.to && b.from <= a.to;

export const dayOfCycle = (cycle: Cycle, day: Day) => daysBetween(cycle.from, day) + 1;

function periodStarts(flowDays: Day[], pregnancies: Span[]): Day[] {
  const starts: Day[] = [];
  flowDays.forEach((day, index) => {
    const [lastFlow, lastStart] = [flowDays[index - 1], starts.at(-1)];
    if (lastFlow && daysBetween(lastFlow, day) <= DRY_DAYS_BEFORE_PERIOD) return;
    if (lastStart && daysBetween(lastStart, day) < SHORTEST_CYCLE) return;
    if (!pregnancies.some((pregnancy) => containsDay(pregnancy, day))) starts.push(day);
  });
  return starts;
}

function completeLength(start: Day, nextStart: Day | undefined): number | null {
  const gap = nextStart ? daysBetween(start, nextStart) : Infinity;
  return gap <= LONGEST_CYCLE ? gap : null;
}

function meanLength(lengths: number[]): number {
  const recent = lengths.slice(-CYCLES_IN_MEAN);
  if (recent.length === 0) return LENGTH_WITHOUT_HISTORY;
  return Math.round(recent.reduce((sum, length) => sum + length) / recent.length);
}

/** When flow is no period: in each pregnancy, and in the days of bleeding that follow its end. */
function pregnancySpans(dates: JournalDates): Span[] {
  const span = (dueDate: Day, end: Day | null) => ({
    from: firstDayOfWeek(dueDate, WEEK_OF_CONCEPTION),
    to: end ? plusDays(end, SHORTEST_CYCLE - 1) : LATEST_DAY,
  });
  const ended = endedPregnancies(dates).map(({ dueDate, endedOn }) => span(dueDate, endedOn));
  const dueDate = currentPregnancy(dates)?.dueDate ?? dates.birthDate;
  return dueDate ? [...ended, span(dueDate, dates.birthDate)] : ended;
}
