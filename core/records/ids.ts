import { isDay, type Day } from '../calendar/days';

/** Fixed, so that two phones which are apart write to the same record. */
export const FIRST_CHILD_ID = 'child';

export const cycleDayId = (date: Day) => `cycleDay:${date}`;

export const chapterDetailsId = (chapterId: string) => `chapter:${chapterId}`;

export const chapterIdIn = (detailsId: string) => detailsId.replace(chapterDetailsId(''), '');

export function isCycleDayId(id: string, day: { date: Day } | null): boolean {
  const date = day?.date ?? id.slice(-10);
  return id === cycleDayId(date) && isDay(date);
}

export const isChapterDetailsId = (id: string) => /^chapter:[a-z0-9:-]{1,80}$/.test(id);

/** For a kind that a space holds only one of. */
export const isExactly = (onlyId: string) => (id: string) => id === onlyId;
