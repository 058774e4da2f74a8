import type { PulledChange } from '@plumlet/core/api/sync';
import { ALL_KINDS, rulesOf, type Kind, type RecordData } from '@plumlet/core/records/kinds';

import { OWN_SPACES, type Transaction } from '../database/transactions';
import { PULLED_COLUMNS } from '../records/recordRows';

// Nothing else is served while a page is parsed and written, so it is small.
const MAX_PAGE = { rows: 200, bytes: 512 * 1024 };
const MAX_HELD = { rows: 1_000, bytes: 8 * 1024 * 1024 };

const RECORDS_OF_KINDS = `records
  WHERE space_id = ANY(${OWN_SPACES}) AND kind = ANY($1) AND data IS NOT NULL`;

const DATE_FIELDS = new Set(ALL_KINDS.flatMap((kind) => rulesOf(kind).date ?? []));
const HAPPENED_AT = `coalesce(${[...DATE_FIELDS].map((name) => `data ->> '${name}'`).join()})`;

type ExportedRecord<K extends Kind> = {
  [Each in K]: Omit<PulledChange, 'kind' | 'data'> & { kind: Each; data: RecordData<Each> };
}[K];

/** The acting user's records of these kinds, oldest first, a page at a time. */
export async function* recordPages<K extends Kind>(transaction: Transaction, ...kinds: K[]) {
  const largestBytes = await bytesOfLargest(transaction, kinds);
  if (!largestBytes) return;
  const pageRows = Math.min(MAX_PAGE.rows, Math.ceil(MAX_PAGE.bytes / largestBytes));

  await transaction.query(
    `DECLARE exported NO SCROLL CURSOR FOR
     SELECT ${PULLED_COLUMNS} FROM ${RECORDS_OF_KINDS}
     ORDER BY ${HAPPENED_AT} COLLATE "C", id`,
    [kinds],
  );
  const nextPage = async () =>
    (await transaction.query<ExportedRecord<K>>(`FETCH ${pageRows} FROM exported`)).rows;

  for (let page = await nextPage(); page.length > 0; page = await nextPage()) yield page;
  await transaction.query('CLOSE exported');
}

async function bytesOfLargest(transaction: Transaction, kinds: Kind[]) {
  const { rows } = await transaction.query<{ max: number | null }>(
    `SELECT max(data_bytes) FROM ${RECORDS_OF_KINDS}`,
    [kinds],
  );
  return rows[0]?.max;
}

/** For the kinds that a family has only a few dozen of. It stops far beyond that, to bound memory. */
export async function readBoundedRecords<K extends Kind>(
  transaction: Transaction,
  kinds: readonly K[],
) {
  const { rows } = await transaction.query<ExportedRecord<K>>(
    `SELECT ${PULLED_COLUMNS} FROM (
       SELECT *, sum(data_bytes) OVER (ORDER BY data_bytes, id) AS bytes_so_far FROM ${RECORDS_OF_KINDS}
     ) AS counted
     WHERE bytes_so_far <= ${MAX_HELD.bytes} ORDER BY bytes_so_far LIMIT ${MAX_HELD.rows}`,
    [kinds],
  );
  return rows;
}
