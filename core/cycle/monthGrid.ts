import { addDays } from 'date-fns/addDays';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { parseISO } from 'date-fns/parseISO';
import type { Day as Weekday } from 'date-fns';

import { calendarDay, type Day } from '../calendar/days';

export const firstOfMonth = (day: Day): Day => `${day.slice(0, 7)}-01`;

/** The whole weeks that a month touches. `weekStartsOn` is 0 for Sunday. */
export function weeksOfMonth(firstDay: Day, weekStartsOn: Weekday): Day[][] {
  const start = parseISO(firstDay);
  return eachWeekOfInterval({ start, end: endOfMonth(start) }, { weekStartsOn }).map((week) =>
    Array.from({ length: 7 }, (_, index) => calendarDay(addDays(week, index))),
  );
}
