import { daysBetween, today } from '../calendar/days';
import { day, instant } from '../records/fields';

// Forms alone check these. The server doesn't refuse a record because a phone's clock is wrong.

export const MAX_DAYS_TO_DUE_DATE = 300;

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
