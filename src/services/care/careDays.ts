import { dayOf, type Day } from '@plumlet/core/calendar/days';
import { CARE_KINDS, type CareEntry } from '@plumlet/core/records/logs';

import type { Queryable } from '../store/Database';
import { endOf } from '../store/RecordStore';
import { selectRecords, type StoredRecord } from '../store/storedRecord';

/** All of a day's feeds, diapers and sleeps, as one item of a list. */
export interface CareDay {
  kind: 'careDay';
  id: string;
  happenedAt: string;
  careKinds: CareEntry['kind'][];
  childIds: string[];
  /** Set when the day has just one entry, which needs no folding. */
  onlyEntry?: StoredRecord<'careEntry'>;
}

/** Where a day's care sorts: before every instant of that day, so that a new entry never moves it. */
export const placeOfCare = (day: Day) => `${day}T00`;

export type Direction = 'earlier' | 'later';

const ONE_LOG = 'records INDEXED BY timeline WHERE child_id = baby AND entry_type = care_kind';

const NEXT_EDGE: Record<Direction, string> = {
  earlier: `substr(max((SELECT max(happened_at) FROM ${ONE_LOG} AND happened_at < edge)), 1, 10)`,
  later: `substr(min((SELECT min(happened_at) FROM ${ONE_LOG} AND happened_at > edge)), 1, 10) || 'T24'`,
};

/** The nearest days with care beyond a place in the list. It hops over each day's entries. */
export async function findDaysWithCare(
  database: Queryable,
  childIds: string[],
  { direction, beyond, limit }: { direction: Direction; beyond: string; limit: number },
): Promise<Day[]> {
  const day = dayOf(beyond);
  const isPastCare =
    direction === 'earlier' ? beyond > placeOfCare(day) : beyond >= placeOfCare(day);
  const edges = await database.query<{ edge: string }>(
    `WITH RECURSIVE
       logs (baby, care_kind) AS MATERIALIZED (
         SELECT babies.value, kinds.value FROM json_each(?) AS babies, json_each(?) AS kinds
       ),
       edges (edge) AS (
         SELECT ?
         UNION ALL
         SELECT (SELECT ${NEXT_EDGE[direction]} FROM logs) FROM edges WHERE edge IS NOT NULL
         LIMIT ? OFFSET 1
       )
     SELECT edge FROM edges WHERE edge IS NOT NULL`,
    [JSON.stringify(childIds), JSON.stringify(CARE_KINDS), isPastCare ? endOf(day) : day, limit],
  );
  return edges.map(({ edge }) => dayOf(edge));
}

interface DayRow {
  day: Day;
  careKinds: string;
  childIds: string;
  onlyId: string | null;
}

/** What each of these days holds, which the index alone can tell. */
export async function readCareDays(
  database: Queryable,
  childIds: string[],
  days: Day[],
): Promise<CareDay[]> {
  const rows = await database.query<DayRow>(
    `SELECT days.value AS day, group_concat(DISTINCT entry_type) AS careKinds,
       group_concat(DISTINCT child_id) AS childIds, iif(count(*) = 1, records.id, NULL) AS onlyId
     FROM json_each(?) AS days CROSS JOIN records INDEXED BY timeline
     WHERE entry_type IS NOT NULL AND child_id IN (SELECT value FROM json_each(?))
       AND entry_type IN (SELECT value FROM json_each(?))
       AND happened_at BETWEEN days.value AND days.value || 'T24'
     GROUP BY day`,
    [days, childIds, CARE_KINDS].map((list) => JSON.stringify(list)),
  );
  const onlyEntries = await selectRecords<'careEntry'>(
    database,
    'WHERE id IN (SELECT value FROM json_each(?)) AND data IS NOT NULL',
    [JSON.stringify(rows.flatMap(({ onlyId }) => onlyId ?? []))],
  );
  return rows.map((row) => ({
    kind: 'careDay',
    id: `care:${row.day}`,
    happenedAt: placeOfCare(row.day),
    careKinds: CARE_KINDS.filter((kind) => row.careKinds.split(',').includes(kind)),
    childIds: row.childIds.split(','),
    onlyEntry: onlyEntries.find(({ id }) => id === row.onlyId),
  }));
}
