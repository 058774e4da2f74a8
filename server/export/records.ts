import type { PulledChange } from '@plumlet/core/api/sync';
import type { Kind, RecordData } from '@plumlet/core/records/kinds';

import { OWN_SPACES, type Transaction } from '../database/transactions';
import { PULLED_COLUMNS } from '../sync/recordRows';

const PAGE_ROWS = 200;

export type LiveRecord<K extends Kind> = {
  [Each in K]: Omit<PulledChange, 'kind' | 'data'> & { kind: Each; data: RecordData<Each> };
}[K];

/** The acting user's records of these kinds, oldest first, a page at a time. */
export async function* recordPages<K extends Kind>(transaction: Transaction, ...kinds: K[]) {
  await transaction.query(
    `DECLARE exported NO SCROLL CURSOR FOR
     SELECT ${PULLED_COLUMNS} FROM records
     WHERE space_id = ANY(${OWN_SPACES}) AND kind = ANY($1) AND data IS NOT NULL
     ORDER BY
       coalesce(data ->> 'occurredAt', data ->> 'start', data ->> 'bornAt', data ->> 'date') COLLATE "C",
       id`,
    [kinds],
  );
  const nextPage = async () =>
    (await transaction.query<LiveRecord<K>>(`FETCH ${PAGE_ROWS} FROM exported`)).rows;

  for (let page = await nextPage(); page.length > 0; page = await nextPage()) yield page;
  await transaction.query('CLOSE exported');
}

/** For the kinds that a family has only a few of. */
export async function allRecords<K extends Kind>(transaction: Transaction, kind: K) {
  const records: LiveRecord<K>[] = [];
  for await (const page of recordPages(transaction, kind)) records.push(...page);
  return records;
}
