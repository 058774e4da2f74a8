import {
  MAX_CHANGES_PER_PUSH,
  type ChangeData,
  type PulledChange,
  type PushedChange,
  type PushReply,
  type PushResult,
} from '@plumlet/core/api/sync';
import { isKind } from '@plumlet/core/records/kinds';

import { failedAs } from '../api/ApiFailure';
import type { Api } from '../api/client';
import type { Database, Transaction } from '../store/Database';
import { tiedStampOf } from '../store/tiedStamp';
import { noteFilesToOffer } from './offerFiles';
import { storeServerRows } from './serverRows';

/** Sends the queue until it is empty. A failure leaves what wasn't answered for next time. */
export async function pushChanges(database: Database, api: Api) {
  for (let batch = await nextBatch(database); batch.length > 0; batch = await nextBatch(database)) {
    const changes = batch;
    const results = await send(api, changes);
    await database.write((transaction) => recordResults(transaction, changes, results));
  }
}

async function nextBatch(database: Database): Promise<PushedChange[]> {
  const rows = await database.query<Omit<PushedChange, 'data'> & { data: string | null }>(
    `SELECT kind, id, updated_at AS updatedAt, base_updated_at AS baseUpdatedAt,
       edit_id AS editId, family_id AS familyId, author_id AS firstAuthorId, data,
       iif(base_updated_at = updated_at, space, NULL) AS resentFrom
     FROM records WHERE edit_id IS NOT NULL AND rejection IS NULL
     ORDER BY updated_at LIMIT ${MAX_CHANGES_PER_PUSH}`,
  );
  return rows.map((row) => ({ ...row, data: JSON.parse(row.data ?? 'null') as ChangeData }));
}

async function send(api: Api, changes: PushedChange[]): Promise<PushResult[]> {
  try {
    return (await api.post<PushReply>('/sync/push', { changes })).data.results;
  } catch (error) {
    if (!failedAs(error, 'tooLarge')) throw error;
    if (changes.length === 1) {
      const message = 'This is too long to send in one piece';
      return changes.map(({ id }) => ({ id, status: 'rejected', code: 'too_large', message }));
    }
    const half = Math.ceil(changes.length / 2);
    return [
      ...(await send(api, changes.slice(0, half))),
      ...(await send(api, changes.slice(half))),
    ];
  }
}

// A row edited since it was sent has a later stamp, so it doesn't match and stays in the queue.
const AS_SENT = `FROM json_each(?) AS sent
  WHERE records.id = sent.value ->> 'id' AND updated_at = sent.value ->> 'updatedAt'`;

const MARK_SENT = `
  UPDATE records SET edit_id = NULL, base_updated_at = NULL, family_id = NULL,
    space = coalesce(sent.value ->> 'space', space)
  ${AS_SENT}`;

const MARK_REJECTED = `UPDATE records SET rejection = sent.value ->> 'message' ${AS_SENT}`;

// CROSS JOIN has SQLite start from the few sent rows, and not from every file.
const FILES_UPLOADED_EARLIER = `
  SELECT file_id AS id FROM json_each(?) AS sent
  CROSS JOIN file_holders ON holder = sent.value ->> 'id'
  WHERE file_id NOT IN (SELECT id FROM uploads)`;

async function recordResults(
  transaction: Transaction,
  changes: PushedChange[],
  results: PushResult[],
) {
  const taken: object[] = [];
  const rejected: object[] = [];
  const serverRows: PulledChange[] = [];
  for (const [index, { kind, id, updatedAt }] of changes.entries()) {
    const result = results[index];
    if (result?.id !== id) throw new Error('The server answered another push');
    if (result.status === 'rejected') {
      rejected.push({ id, updatedAt, message: result.message });
      if (isKind(kind)) transaction.announce(kind);
    } else {
      taken.push({ id, updatedAt, space: result.current?.space });
      if (result.current) serverRows.push(result.current);
      if ('isTie' in result) await tiedStampOf(id).write(transaction, updatedAt);
    }
  }

  const files = await transaction.query<{ id: string }>(FILES_UPLOADED_EARLIER, [
    JSON.stringify(taken),
  ]);
  await noteFilesToOffer(transaction, files);
  await transaction.query(MARK_SENT, [JSON.stringify(taken)]);
  await transaction.query(MARK_REJECTED, [JSON.stringify(rejected)]);
  await storeServerRows(transaction, serverRows);
  transaction.announce('queue');
}
