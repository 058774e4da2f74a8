import type { Day } from '@plumlet/core/calendar/days';
import { LATEST_DAY } from '@plumlet/core/family/chapters';
import type { Journal } from '@plumlet/core/family/journals';
import type { Kind } from '@plumlet/core/records/kinds';
import { CARE_KINDS } from '@plumlet/core/records/logs';
import { MEMORY_TYPES } from '@plumlet/core/records/memory';

import type { Queryable } from '../store/Database';
import {
  NEWEST_FIRST,
  OLDEST_FIRST,
  selectMerged,
  type IndexRange,
  type ListRange,
} from '../store/pages';
import { endOf } from '../store/RecordStore';
import type { StoredRecord } from '../store/storedRecord';

/** Cycle days and a parent's weight are never among them. */
export const TIMELINE_KINDS = [
  'memory',
  'careEntry',
  'growthEntry',
  'birthStory',
  'kickSession',
  'contraction',
] as const;

/** Twins share the other kinds. */
export const KINDS_OF_ONE_TWIN: Kind[] = ['careEntry', 'growthEntry', 'birthStory'];

/** The values of the `entry_type` column, for each kind that has one. */
const ENTRY_TYPES = {
  memory: MEMORY_TYPES,
  birthStory: ['birthStory'],
  careEntry: CARE_KINDS,
  growthEntry: ['growthEntry'],
  kickSession: ['kickSession'],
  contraction: ['contraction'],
} as const;

export type EntryType = (typeof ENTRY_TYPES)[keyof typeof ENTRY_TYPES][number];
export type TimelineKind = (typeof TIMELINE_KINDS)[number];
export type TimelineEntry = StoredRecord<TimelineKind>;

const EVERY_TYPE = TIMELINE_KINDS.flatMap<EntryType>((kind) => ENTRY_TYPES[kind]);

export const STORY_TYPES: EntryType[] = [...ENTRY_TYPES.memory, ...ENTRY_TYPES.birthStory];
export const TYPES_OTHER_THAN_CARE = EVERY_TYPE.filter(
  (type) => !CARE_KINDS.some((kind) => kind === type),
);

export const TIMELINE_PAGE_SIZE = 20;

export interface TimelinePage extends ListRange {
  /** Every type, if left out. */
  types?: readonly EntryType[];
  /** The day that the first page starts from. */
  lastDay?: Day;
  /** Nothing from before this day is read. */
  firstDay?: Day;
}

/** A page of memories and entries, newest first. */
export const readTimeline = (database: Queryable, journal: Journal, page: TimelinePage) =>
  selectMerged<TimelineKind>(database, rangesOf(journal, page, '<'), NEWEST_FIRST, page.limit);

/** A page of what came after `lastDay`, oldest first. */
export const readTimelineOnwards = (database: Queryable, journal: Journal, page: TimelinePage) =>
  selectMerged<TimelineKind>(database, rangesOf(journal, page, '>'), OLDEST_FIRST, page.limit);

/** A journal's rows of one type. A memory is the journal's, and a log's entry is one child's. */
export function rowsOfType({ id, children }: Journal, type: EntryType): IndexRange[] {
  return MEMORY_TYPES.some((memoryType) => memoryType === type)
    ? [{ from: 'journal_stories WHERE journal_id = ? AND type = ?', values: [id, type] }]
    : children.map((child) => ({
        from: 'records WHERE child_id = ? AND entry_type = ?',
        values: [child.id, type],
      }));
}

function rangesOf(journal: Journal, page: TimelinePage, side: '<' | '>') {
  const { after, types = EVERY_TYPE, firstDay, lastDay = LATEST_DAY } = page;
  const sinceFirstDay = (rows: IndexRange) =>
    firstDay
      ? { from: `${rows.from} AND happened_at >= ?`, values: [...rows.values, firstDay] }
      : rows;
  return types
    .flatMap((type) => rowsOfType(journal, type))
    .map(sinceFirstDay)
    .map(({ from, values }) => ({
      from: `${from} AND (happened_at, id) ${side} (?, ?)`,
      values: [...values, after?.happenedAt ?? endOf(lastDay), after?.id ?? ''],
    }));
}

/** The types that this journal has at least one of. */
export async function readTypesInUse(database: Queryable, journal: Journal): Promise<EntryType[]> {
  const ranges = EVERY_TYPE.flatMap((type) =>
    rowsOfType(journal, type).map((rows) => ({ type, ...rows })),
  );
  const found = await database.query<{ type: EntryType }>(
    ranges
      .map(({ from }) => `SELECT ? AS type WHERE EXISTS (SELECT 1 FROM ${from})`)
      .join(' UNION ALL '),
    ranges.flatMap(({ type, values }) => [type, ...values]),
  );
  return [...new Set(found.map(({ type }) => type))];
}
