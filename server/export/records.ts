import type { PulledChange } from '@plumlet/core/api/sync';
import { ALL_KINDS, rulesOf, type Kind, type RecordData } from '@plumlet/core/records/kinds';

import { OWN_SPACES, type Transaction } from '../database/transactions';
import { PULLED_COLUMNS } from '../records/recordRows';

const PAGE_ROWS = 200;

const DATE_FIELDS = new Set(ALL_KINDS.flatMap((kind) => rulesOf(kind).date ?? []));
const HAPPENED_AT = `coalesce(${[...DATE_FIELDS].map((name) => `data ->> '${name}'`).join()})`;

type ExportedRecord<K extends Kind> = {
  [Each in K]: Omit<PulledChange, 'kind' | 'data'> & { kind: Each; data: RecordData<Each> };
}[K];

/** The acting user's records of these kinds, oldest first, a page at a time. */
export async function* recordPages<K extends Kind>(transaction: Transaction, ...kinds: K[]) {
  await transaction.query(
    `DECLARE exported NO SCROLL CURSOR FOR
     SELECT ${PULLED_COLUMNS} FROM records
     WHERE space_id = ANY(${OWN_SPACES}) AND kind = ANY($1) AND data IS NOT NULL
     ORDER BY ${HAPPENED_AT} COLLATE "C", id`,
    [kinds],
  );
  const nextPage = async () =>
    (await transaction.query<ExportedRecord<K>>(`FETCH ${PAGE_ROWS} FROM exported`)).rows;

  for (let page = await nextPage(); page.length > 0; page = await nextPage()) yield page;
  await transaction.query('CLOSE exported');
}

/** For the kinds that a family has only a few of. */
export async function allRecords<K extends Kind>(transaction: Transaction, kinds: readonly K[]) {
  const records: ExportedRecord<K>[] = [];
  for await (const page of recordPages(transaction, ...kinds)) records.push(...page);
  return records;
}
