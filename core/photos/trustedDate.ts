import { dayOf, daysBetween, today, type Day } from '../calendar/days';
import type { Journal } from '../family/journals';
import type { PhotoDate } from './photoDate';

export type JournalSpan = Pick<Journal, 'dates' | 'chapters'>;

// Clocks fall back to 1970, 1980, 2000 or 2001, and some Android cameras to 8 December 2002.
const FIRST_LIKELY_DAY = '2003-01-01';
// Others go to New Year of the year that they were made, in some time zone, and run on from there.
const AROUND_NEW_YEAR = /^\d{4}-(12-31|01-|02-)/;
const JUST_RESET = /^\d{4}-01-01T00:/;

/** Over a year before the journal's first pregnancy, or before today while it has had none. */
export function isLongBefore({ chapters }: JournalSpan, day: Day): boolean {
  const [, afterTrying] = chapters;
  return daysBetween(day, afterTrying?.from ?? today()) > 365;
}

function looksReset({ takenAt }: PhotoDate, journal: JournalSpan): boolean {
  const day = dayOf(takenAt);
  if (day < FIRST_LIKELY_DAY) return true;
  if (isLongBefore(journal, day)) return AROUND_NEW_YEAR.test(takenAt);
  const isBeforeBirth = day < (journal.dates.birthDate ?? today());
  return isBeforeBirth && JUST_RESET.test(takenAt);
}

/** Which of a photo's dates to go by in this journal. Null when the parent has to be asked. */
export function trustedDate(dates: PhotoDate[], journal: JournalSpan): PhotoDate | null {
  const possible = dates.filter((date) => !looksReset(date, journal));
  const likely = possible.find(({ takenAt }) => !isLongBefore(journal, dayOf(takenAt)));
  return likely ?? possible[0] ?? null;
}

/** Among dates that aren't trusted, one that may be right all the same. */
export const dateToConfirm = (dates: PhotoDate[]) =>
  dates.find(({ takenAt }) => takenAt >= FIRST_LIKELY_DAY);
