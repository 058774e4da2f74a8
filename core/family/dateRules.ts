import { daysBetween, plusDays, today, type Day } from '../calendar/days';
import { day, instant } from '../records/fields';
import { PREGNANCY_DAYS } from './pregnancyWeek';

// Forms alone check these. The server doesn't refuse a record because a phone's clock is wrong.

export const MAX_DAYS_TO_DUE_DATE = 300;
export const MAX_DAYS_OVERDUE = 28;
export const MAX_DAYS_EARLY = 20 * 7;

export const pastDay = () =>
  day()
    .required('Choose a date')
    .test('past', 'Choose today or an earlier day', (value) => !value || value <= today());

export const pastInstant = () =>
  instant()
    .required('Choose a date and time')
    .test(
      'past',
      'That time hasn’t come yet',
      (value) => !value || Date.parse(value) <= Date.now(),
    );

export const dueDay = () =>
  day()
    .required('Choose a date')
    .test(
      'near',
      `Choose a due date within the next ${MAX_DAYS_TO_DUE_DATE} days`,
      (value) => !value || daysBetween(today(), value) <= MAX_DAYS_TO_DUE_DATE,
    );

/** For a pregnancy that is under way. */
export const ongoingDueDay = () =>
  dueDay().test(
    notBeforeDay(
      () => plusDays(today(), -MAX_DAYS_OVERDUE),
      'That due date is over four weeks ago. Check its year',
    ),
  );

export const lastPeriodDay = () =>
  pastDay().test(
    notBeforeDay(
      () => plusDays(today(), -MAX_DAYS_OVERDUE - PREGNANCY_DAYS),
      'That is over 44 weeks ago. Check its year',
    ),
  );

/** Refuses a day before the first, if there is a first. */
export const notBeforeDay = (firstDay: () => Day | null, message: string) => ({
  name: 'not-before',
  message,
  test: (value?: Day | null) => !value || value >= (firstDay() ?? value),
});

/** So long after a birth that it has to be a sibling's. */
export const isSiblingsDueDate = (dueDate: Day, birthDate: Day) =>
  daysBetween(birthDate, dueDate) > MAX_DAYS_EARLY;

/** Why a due date can't be that of a child who was born on `birthDate`, or null if it can. */
export function problemWithDueDate(dueDate: Day, birthDate: Day): string | null {
  if (isSiblingsDueDate(dueDate, birthDate)) return 'That is over 20 weeks after the birth';
  const isLongBefore = daysBetween(dueDate, birthDate) > MAX_DAYS_OVERDUE;
  return isLongBefore ? 'That is over four weeks before the birth. Check its year' : null;
}
