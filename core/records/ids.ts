import { isDay, type Day } from '../calendar/days';
import { isUuid } from './fields';

/** Fixed, so that two phones which are apart write to the same record. */
export const FIRST_CHILD_ID = 'child';

export const isChildId = (id: string) => id === FIRST_CHILD_ID || isUuid(id);

/** For what each child or journal has its own of. The first child's goes by its name alone. */
export const idFor = (name: string, childId: string) =>
  childId === FIRST_CHILD_ID ? name : `${name}:${childId}`;

/** Takes apart what `idFor` made. */
export function partsOfId(id: string): { name: string; childId: string } {
  const suffix = id.slice(id.lastIndexOf(':') + 1);
  return id.includes(':') && isUuid(suffix)
    ? { name: id.slice(0, -suffix.length - 1), childId: suffix }
    : { name: id, childId: FIRST_CHILD_ID };
}

export const birthStoryId = (childId: string) => idFor('birthStory', childId);

export const bookDraftId = (journalId: string) => idFor('bookDraft', journalId);

export const isBirthStoryId = (id: string, story: { childId?: string } | null = null) =>
  story
    ? id === birthStoryId(story.childId ?? FIRST_CHILD_ID)
    : partsOfId(id).name === 'birthStory';

export const isBookDraftId = (id: string) => partsOfId(id).name === 'bookDraft';

export const cycleDayId = (date: Day) => `cycleDay:${date}`;

export const chapterDetailsId = (chapterId: string) => `chapter:${chapterId}`;

export const chapterIdIn = (detailsId: string) => detailsId.replace(chapterDetailsId(''), '');

export function isCycleDayId(id: string, day: { date: Day } | null): boolean {
  const date = day?.date ?? id.slice(-10);
  return id === cycleDayId(date) && isDay(date);
}

export const isChapterDetailsId = (id: string) => /^chapter:[a-z0-9:-]{1,80}$/.test(id);
