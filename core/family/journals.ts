import { chapterIdIn, FIRST_CHILD_ID, partsOfId } from '../records/ids';
import type { Kind, RecordData, Space } from '../records/kinds';
import type { Memory } from '../records/memory';
import { withOwnDetails, type JournalChapter } from './chapterDetails';
import { chaptersOf, LATEST_DAY } from './chapters';
import { childrenOf, namesOf, type FamilyChild } from './children';
import { journalDatesOf } from './journalDates';
import { currentPregnancy, stageOf, type JournalDates, type Stage } from './stage';

/** The kinds that `journalsOf` needs. */
export const JOURNAL_KINDS = ['child', 'pregnancy', 'chapterDetails'] as const;

export type { JournalChapter };

/** There is one for each birth, from Trying onwards. Screens, the book and the export all read it. */
export interface Journal {
  id: string;
  children: [FamilyChild, ...FamilyChild[]];
  /** Twins' names are joined, without one who rests. Empty until the parents give one. */
  babyName: string;
  stage: Stage;
  dates: JournalDates;
  chapters: JournalChapter[];
}

export interface LiveRecord<K extends Kind = Kind> {
  id: string;
  kind: K;
  space: Space;
  authorId: string | null;
  data: RecordData<K>;
}

export const ofKind = <K extends Kind>(records: LiveRecord[], kind: K) =>
  records.filter((record): record is LiveRecord<K> => record.kind === kind);

/** A family's journals, the eldest child's first. There is always at least one. */
export function journalsOf(records: LiveRecord[]): Journal[] {
  // Those in the personal space were kept from a former family.
  const shared = records.filter(({ space }) => space === 'shared');
  const births = new Map<string, Journal['children']>();
  for (const child of childrenOf(ofKind(shared, 'child'))) {
    const twins = births.get(child.journalId);
    births.set(child.journalId, twins ? [...twins, child] : [child]);
  }
  return [...births.values()].map((children) => journalFor(children, shared)).sort(byAge);
}

function journalFor([first, ...twins]: Journal['children'], records: LiveRecord[]): Journal {
  const id = first.journalId;
  const pregnancies = ofKind(records, 'pregnancy')
    .filter(({ data }) => (data.journalId ?? FIRST_CHILD_ID) === id)
    .map(({ id, data }) => ({ ...data, id }));
  const dates = journalDatesOf([first, ...twins], pregnancies);
  const restingWithTree = (child: FamilyChild) => ({
    ...child,
    restingSince: child.restingSince ?? dates.restingSince ?? null,
  });
  const children: Journal['children'] = [restingWithTree(first), ...twins.map(restingWithTree)];
  const growing = children.filter(({ restingSince }) => !restingSince);
  return {
    id,
    children,
    babyName: namesOf(growing.length > 0 ? growing : children),
    stage: stageOf(dates),
    dates,
    chapters: withOwnDetails(chaptersOf(dates, id), detailsOf(id, records)),
  };
}

function detailsOf(journalId: string, records: LiveRecord[]) {
  const details = ofKind(records, 'chapterDetails').map(
    ({ id, data }) => [chapterIdIn(id), data] as const,
  );
  return new Map(details.filter(([chapterId]) => partsOfId(chapterId).childId === journalId));
}

/** Those that hold words of the parents' own, and so stay in sight even without a memory. */
export function chaptersWithWords({ id, dates, chapters }: Journal) {
  const untouched = chaptersOf(dates, id);
  return chapters.filter(
    ({ title, opening, strayWords }, index) =>
      opening || strayWords || title !== untouched[index]?.title,
  );
}

const ageKey = ({ id, dates }: Journal) =>
  `${dates.birthDate ?? currentPregnancy(dates)?.dueDate ?? LATEST_DAY} ${id}`;

const byAge = (a: Journal, b: Journal) => (ageKey(a) < ageKey(b) ? -1 : 1);

/** The child that a record names, or the first child if the family has no such one. */
export function childOf(journals: Journal[], childId = FIRST_CHILD_ID): FamilyChild {
  const children = journals.flatMap((journal) => journal.children);
  const withId = (id: string) => children.find(({ ids }) => ids.includes(id));
  const child = withId(childId) ?? withId(FIRST_CHILD_ID);
  if (!child) throw new RangeError('Every family has a first child');
  return child;
}

export function journalOf<J extends Journal>(journals: J[], childId?: string): J {
  const { journalId } = childOf(journals, childId);
  const journal = journals.find(({ id }) => id === journalId);
  if (!journal) throw new RangeError('Every child has a journal');
  return journal;
}

/** Once all of a journal's children have been removed, it is the one that their entries moved to. */
export const journalWithId = (journals: Journal[], id?: string) =>
  journals.find((journal) => journal.id === id) ?? journalOf(journals, id);

/** The journals that a memory shows in. There is always at least one. */
export function journalsOfMemory<J extends Journal>(
  journals: J[],
  { childIds }: Pick<Memory, 'childIds'>,
) {
  const named = (childIds?.length ? childIds : [FIRST_CHILD_ID]).map((id) =>
    journalOf(journals, id),
  );
  return journals.filter((journal) => named.includes(journal));
}

/** The open journal if the memory is in it, and otherwise the first that it is in. */
export function journalToShow(
  journals: Journal[],
  memory: Pick<Memory, 'childIds'>,
  open: Journal,
) {
  const own = journalsOfMemory(journals, memory);
  return own.includes(open) ? open : (own[0] ?? open);
}

export const childIdsOf = ({ children }: Journal) => children.map(({ id }) => id);
