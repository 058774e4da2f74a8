import type { Kind } from '@plumlet/core/records/kinds';

import type { SqlValue } from '../device/databases';
import type { Queryable } from './Database';
import { selectRecords, type StoredRecord } from './storedRecord';

export interface ListRange {
  limit: number;
  /** The last record of the page before. */
  after?: Pick<StoredRecord, 'happenedAt' | 'id'>;
}

/** Rows that one index holds in order of `happened_at` and `id`. */
export interface IndexRange {
  /** A table and its `WHERE` clause. */
  from: string;
  values: SqlValue[];
}

export const NEWEST_FIRST = 'ORDER BY happened_at DESC, id DESC';
export const OLDEST_FIRST = 'ORDER BY happened_at, id';

/**
 * The first records of several ranges taken together. SQLite merges the ranges and stops at the
 * limit, so a page costs the same however long the journal is.
 */
export function selectMerged<K extends Kind>(
  database: Queryable,
  ranges: IndexRange[],
  order: typeof NEWEST_FIRST | typeof OLDEST_FIRST,
  limit: number,
) {
  const merged = ranges
    .map(({ from }) => `SELECT happened_at, id FROM ${from}`)
    .join(' UNION ALL ');
  return selectRecords<K>(
    database,
    `WHERE id IN (SELECT id FROM (${merged} ${order} LIMIT ?)) ${order}`,
    [...ranges.flatMap(({ values }) => values), limit],
  );
}

const LATER_PAGE_SIZE = 100;

/** The first records of a list that pass a test. It reads on only for as long as too few have. */
export async function readFirstMatching<Item extends Pick<StoredRecord, 'happenedAt' | 'id'>>(
  readPage: (range: ListRange) => Promise<Item[]>,
  matches: (item: Item) => boolean,
  count: number,
  range: ListRange = { limit: count },
): Promise<Item[]> {
  const page = await readPage(range);
  const found = page.filter(matches).slice(0, count);
  if (found.length === count || page.length < range.limit) return found;
  const next = { limit: LATER_PAGE_SIZE, after: page.at(-1) };
  return [...found, ...(await readFirstMatching(readPage, matches, count - found.length, next))];
}
