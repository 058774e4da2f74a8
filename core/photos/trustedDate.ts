import { dayOf, daysBetween, today, type Day } from '../calendar/days';
import type { Journal } from '../family/journals';
import type { PhotoDate } from './photoDate';

export type JournalSpan = Pick<Journal, 'dates' | 'chapters'>;

// Clocks fall back to 1970, 1980, 2000 or 2001, and some Android cameras to 8 December 2002.
const FIRST_LIKELY_DAY = '2003-01-01';
// Others go to New Year of the year that they were made.
const JUST_RESET = /^\d{4}-01-01T00:/;

/** Over a year before the journal's first pregnancy, or before today while it has had none. */
function isLongBefore({ chapters }: JournalSpan, day: Day): boolean {
  const [, afterTrying] = chapters;
  return daysBetween(day, afterTrying?.from ?? today()) > 365;
}

// A reset clock runs on, so it can show any day of a year long ago.
function isInDoubt({ takenAt }: PhotoDate, journal: JournalSpan): boolean {
  const day = dayOf(takenAt);
  const isBeforeBirth = day < (journal.dates.birthDate ?? today());
  return isLongBefore(journal, day) || (isBeforeBirth && JUST_RESET.test(takenAt));
}

/** Which of a photo's dates to go by in this journal. Null when the parent has to be asked. */
export const trustedDate = (dates: PhotoDate[], journal: JournalSpan): PhotoDate | null =>
  dates.find((date) => !isInDoubt(date, journal)) ?? null;

/** Among dates that aren't trusted, one that may be right all the same. */
export const dateToConfirm = (dates: PhotoDate[]) =>
  dates.find(({ takenAt }) => takenAt >= FIRST_LIKELY_DAY);
