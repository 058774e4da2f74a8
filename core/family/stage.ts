import type { Day } from '../calendar/days';
import type { Pregnancy } from '../records/family';

export type DatedPregnancy = Pregnancy & { id: string };

/** Everything that the stage, the garden and the chapters are derived from. */
export interface JournalDates {
  birthDate: Day | null;
  pregnancies: DatedPregnancy[];
  /** Set after the birth, while all of the journal's children rest. */
  restingSince?: Day;
}

export type Stage = 'trying' | 'pregnant' | 'baby';

// The id breaks ties, so that both parents' phones agree.
const byDueDate = (a: DatedPregnancy, b: DatedPregnancy) =>
  `${a.dueDate}${a.id}` < `${b.dueDate}${b.id}` ? -1 : 1;

/** The pregnancy that is under way, or that led to the birth. */
export function currentPregnancy({ pregnancies }: JournalDates): DatedPregnancy | null {
  const open = pregnancies.filter(({ endedOn }) => !endedOn);
  return open.sort(byDueDate).at(-1) ?? null;
}

/** Those that ended without a birth, oldest first. */
export function endedPregnancies({ pregnancies }: JournalDates) {
  return pregnancies
    .flatMap(({ endedOn, ...pregnancy }) => (endedOn ? [{ ...pregnancy, endedOn }] : []))
    .sort(byDueDate);
}

export function stageOf(dates: JournalDates): Stage {
  if (dates.birthDate) return 'baby';
  return currentPregnancy(dates) ? 'pregnant' : 'trying';
}

/** The ended pregnancy that the garden rests for, until a parent chooses what comes next. */
export function restingPregnancy(dates: JournalDates) {
  const latest = endedPregnancies(dates).at(-1);
  return latest && !latest.tryingAgain && stageOf(dates) === 'trying' ? latest : null;
}

/** A born child's tree rests, or the garden does after a pregnancy that ended. */
export const isResting = (dates: JournalDates) =>
  Boolean(dates.restingSince ?? restingPregnancy(dates));

/** The day that the tree began to rest, or else the day that a pregnancy last ended. */
export const dayOfLatestLoss = (dates: JournalDates): Day | undefined =>
  dates.restingSince ?? endedPregnancies(dates).at(-1)?.endedOn;
