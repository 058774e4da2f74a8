import { dayOf, laterOf, plusDays, plusMonths, type Day } from '../calendar/days';
import type { DateWords } from '../calendar/wording';
import { memoize } from '../memoize';
import { FIRST_CHILD_ID, idFor, partsOfId } from '../records/ids';
import type { Memory } from '../records/memory';
import * as outlines from './chapterOutlines';
import { firstDayOfWeek } from './pregnancyWeek';
import { currentPregnancy, endedPregnancies, type JournalDates } from './stage';

/** The first chapter has no beginning and the last no end. */
export const EARLIEST_DAY: Day = '0001-01-01';
export const LATEST_DAY: Day = '9999-12-31';

export interface Chapter extends outlines.ChapterOutline {
  id: string;
  from: Day;
  /** The chapter's last day. */
  to: Day;
}

type ChapterStart = Omit<Chapter, 'to'>;

function chapterStart(
  outline: outlines.ChapterOutline,
  from: Day,
  pregnancyNumber = 1,
): ChapterStart {
  // A later pregnancy has its own ids, so that it inherits no title or memory from an earlier one.
  const id = pregnancyNumber === 1 ? outline.topic : `${outline.topic}:${pregnancyNumber}`;
  return { ...outline, id, from };
}

function startsBeforeBirth(dates: JournalDates): ChapterStart[] {
  const starts = [chapterStart(outlines.TRYING, EARLIEST_DAY)];
  const ended = endedPregnancies(dates);
  let firstFreeDay = EARLIEST_DAY;

  ended.forEach(({ dueDate, endedOn, name }, index) => {
    const from = laterOf(firstFreeDay, firstDayOfWeek(dueDate, 1));
    firstFreeDay = laterOf(from, plusDays(endedOn, 1));
    starts.push(
      chapterStart(outlines.endedPregnancyOf(name), from, index + 1),
      chapterStart(outlines.IN_BETWEEN, firstFreeDay, index + 1),
    );
  });

  // Those aren't shelved as a wait for the next baby.
  if (ended.length > 0) for (const start of starts) start.part = 'earlier';

  const dueDate = currentPregnancy(dates)?.dueDate ?? dates.birthDate;
  if (!dueDate) return starts;
  const trimesters = outlines.TRIMESTERS.map(({ outline, firstWeek }) =>
    chapterStart(
      outline,
      laterOf(firstFreeDay, firstDayOfWeek(dueDate, firstWeek)),
      ended.length + 1,
    ),
  );
  return [...starts, ...trimesters];
}

const startsFromBirth = memoize((birthDate: Day): ChapterStart[] => {
  const atMonths = (age: number) =>
    age === 0 ? plusDays(birthDate, 1) : plusMonths(birthDate, age);
  return [
    chapterStart(outlines.BIRTH, birthDate),
    ...outlines.MONTHS.map((outline, index) => chapterStart(outline, atMonths(index))),
    ...outlines.QUARTERS.map((outline, index) => chapterStart(outline, atMonths(12 + index * 3))),
    chapterStart(outlines.LATER, atMonths(36)),
  ];
});

const dayBefore = memoize((day: Day) => plusDays(day, -1));

/** A journal's chapters in order, those still to come included. Every day falls in exactly one. */
export function chaptersOf(dates: JournalDates, journalId = FIRST_CHILD_ID): Chapter[] {
  const starts = [
    ...startsBeforeBirth(dates),
    ...(dates.birthDate ? startsFromBirth(dates.birthDate) : []),
    ...(dates.restingSince
      ? [chapterStart(outlines.RESTING, plusDays(dates.restingSince, 1))]
      : []),
  ];

  // Walking backwards lets an early birth, or a rest, shorten or drop the chapters before it.
  const chapters: Chapter[] = [];
  for (const start of starts.reverse()) {
    const [next] = chapters;
    if (!next) chapters.unshift({ ...start, to: LATEST_DAY });
    else if (start.from < next.from) chapters.unshift({ ...start, to: dayBefore(next.from) });
  }
  return chapters.map((chapter) => ({ ...chapter, id: idFor(chapter.id, journalId) }));
}

const REPLACED_BY_TOPIC = {
  [outlines.ENDED_PREGNANCY.topic]: outlines.TRIMESTERS.map(({ outline }) => outline),
  [outlines.RESTING.topic]: [...outlines.MONTHS, ...outlines.QUARTERS, outlines.LATER],
};

/** The chapters whose place an ended pregnancy's, or a resting tree's, has taken. */
export const replacedChapterIds = (chapters: Chapter[], { id, topic }: Chapter) =>
  (REPLACED_BY_TOPIC[topic] ?? [])
    .map((outline) => id.replace(topic, outline.topic))
    .filter((replacedId) => !chapters.some((chapter) => chapter.id === replacedId));

/** The chapter of a pregnancy that ended, or of the days from then until the next. */
export const isEndedOrBetween = ({ topic }: Chapter) =>
  topic === outlines.ENDED_PREGNANCY.topic || topic === outlines.IN_BETWEEN.topic;

export function chapterOn<C extends Chapter>(chapters: C[], day: Day): C {
  const chapter = chapters.find(({ from, to }) => from <= day && day <= to);
  if (!chapter) throw new RangeError('A day is written YYYY-MM-DD');
  return chapter;
}

type ChosenChapters = Pick<Memory, 'chapterId' | 'otherChapterIds'>;

/** The one among a journal's chapters that was chosen by hand for a memory. */
export const chosenChapter = <C extends Chapter>(
  chapters: C[],
  { chapterId, otherChapterIds }: ChosenChapters,
) => chapters.find(({ id }) => id === chapterId || otherChapterIds?.includes(id));

/** Changes the choice among one journal's chapters, and keeps those made in other journals. */
export function chooseChapter(
  memory: ChosenChapters,
  chapters: Chapter[],
  chosenId: string | null,
) {
  const elsewhere = [memory.chapterId, ...(memory.otherChapterIds ?? [])].filter(
    (id) => !chapters.some((chapter) => chapter.id === id),
  );
  const ids = [...elsewhere, chosenId].flatMap((id) => id ?? []);
  const chapterId = ids.find((id) => partsOfId(id).childId === FIRST_CHILD_ID) ?? null;
  return { chapterId, otherChapterIds: ids.filter((id) => id !== chapterId) };
}

/** The chapter chosen by hand while the journal has it, and otherwise the one that the date gives. */
export const chapterOfMemory = <C extends Chapter>(
  chapters: C[],
  memory: ChosenChapters & Pick<Memory, 'occurredAt'>,
): C => chosenChapter(chapters, memory) ?? chapterOn(chapters, dayOf(memory.occurredAt));

/** "15 March – 13 April 2026", or "" for a journal's only chapter. */
export function chapterDates({ from, to }: Chapter, dateWords: DateWords): string {
  if (from === EARLIEST_DAY) return to === LATEST_DAY ? '' : `Until ${dateWords.fullDate(to)}`;
  return to === LATEST_DAY ? `From ${dateWords.fullDate(from)}` : dateWords.dateRange(from, to);
}

/** Whether `chapterDates` tells a day's year, which can then be left out beneath it. */
export const isYearKnown = ({ from, to }: Chapter, day: Day) =>
  from !== EARLIEST_DAY && from <= day && day <= to && to < plusMonths(from, 12);
