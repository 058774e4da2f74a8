import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';

import type { DateWords } from '../calendar/wording';
import { EARLIEST_DAY, LATEST_DAY, type Chapter } from './chapters';

/** `chapterDates` for a narrow place: "Mar – Apr 2026". */
export function briefChapterDates(
  { from, to }: Pick<Chapter, 'from' | 'to'>,
  dateWords: DateWords,
): string {
  const [first, last] = [parseISO(from), parseISO(to)];
  const [firstMonth, lastMonth] = [format(first, 'MMM yyyy'), format(last, 'MMM yyyy')];
  if (from === EARLIEST_DAY) return to === LATEST_DAY ? '' : `Until ${lastMonth}`;
  if (to === LATEST_DAY) return `From ${firstMonth}`;
  if (from === to) return dateWords.briefDate(from);
  if (firstMonth === lastMonth) return firstMonth;
  return `${isSameYear(first, last) ? format(first, 'MMM') : firstMonth} – ${lastMonth}`;
}
