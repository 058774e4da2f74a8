import type { Day } from '../calendar/days';
import type { Journal } from '../family/journals';
import { journalLabel } from '../family/labels';
import { isAnyDayNow, pregnancyWeek } from '../family/pregnancyWeek';
import { currentPregnancy, restingPregnancy } from '../family/stage';
import { MAX_SIBLINGS } from './layout';

/** Those whose plants stand beside the open one: the nearest in age, and no ended pregnancy. */
export function siblingsBeside(open: Journal, journals: Journal[]): Journal[] {
  const shown = journals.filter(({ id, dates }) => id === open.id || !restingPregnancy(dates));
  const position = shown.findIndex(({ id }) => id === open.id);
  const first = Math.max(Math.min(position - MAX_SIBLINGS / 2, shown.length - 1 - MAX_SIBLINGS), 0);
  return shown.slice(first, first + MAX_SIBLINGS + 1).filter(({ id }) => id !== open.id);
}

/** "Bean is in week 9", while a sibling is on the way. */
export function siblingNews(siblings: Journal[], day: Day): string | null {
  const journal = siblings.find(({ stage }) => stage === 'pregnant');
  const dueDate = journal && currentPregnancy(journal.dates)?.dueDate;
  if (!journal || !dueDate) return null;

  const growing = journal.children.filter(({ restingSince }) => !restingSince);
  const news = isAnyDayNow(dueDate, day) ? 'nearly here' : `in week ${pregnancyWeek(dueDate, day)}`;
  return `${journalLabel(journal, siblings)} ${growing.length > 1 ? 'are' : 'is'} ${news}`;
}
