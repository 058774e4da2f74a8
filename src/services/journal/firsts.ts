import { belongsToEndedPregnancy } from '@plumlet/core/family/endedPregnancy';
import type { Journal } from '@plumlet/core/family/journals';

import type { Queryable } from '../store/Database';
import { OLDEST_FIRST, readFirstMatching, selectMerged, type ListRange } from '../store/pages';

/** Fills a tall phone. */
export const FIRSTS_PAGE_SIZE = 12;

const FIRSTS = 'firsts WHERE journal_id = ? AND (happened_at, id) > (?, ?)';

function selectFirsts(database: Queryable, journal: Journal, { limit, after }: ListRange) {
  const values = [journal.id, after?.happenedAt ?? '', after?.id ?? ''];
  return selectMerged<'memory'>(database, [{ from: FIRSTS, values }], OLDEST_FIRST, limit);
}

/** A page of a journal's firsts, oldest first. An ended pregnancy's stay in its chapter. */
export const readFirsts = (
  database: Queryable,
  journals: Journal[],
  journal: Journal,
  range: ListRange,
) =>
  readFirstMatching(
    (page) => selectFirsts(database, journal, page),
    (first) => !belongsToEndedPregnancy(journals, first),
    range.limit,
    range,
  );

export async function readAllFirsts(database: Queryable, journals: Journal[], journal: Journal) {
  const firsts = await selectFirsts(database, journal, { limit: -1 });
  return firsts.filter((first) => !belongsToEndedPregnancy(journals, first));
}
