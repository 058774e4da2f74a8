import {
  MAX_CHANGES_PER_PUSH,
  type ChangeData,
  type PushedChange,
  type PushReply,
  type PushResult,
} from '@plumlet/core/api/sync';
import { isKind } from '@plumlet/core/records/kinds';

import { failedAs } from '../api/ApiFailure';
import type { Api } from '../api/client';
import type { Database, Transaction } from '../store/Database';
import { storeServerRows } from './serverRows';

/** Sends the queue until it is empty. A failure leaves what wasn't answered for next time. */
export async function pushChanges(database: Database, api: Api) {
  for (let batch = await nextBatch(database); batch.length > 0; batch = await nextBatch(database)) {
    const changes = batch;
    const results = await send(api, changes);
    await database.write(async (transaction) => {
      for (const [index, change] of changes.entries()) {
        const result = results[index];
        if (result?.id !== change.id) throw new Error('The server answered another push');
        await recordResult(transaction, change, result);
      }
    });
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

async function recordResult(transaction: Transaction, change: PushedChange, result: PushResult) {
  // A row edited since it was sent has a later stamp, so it doesn't match and stays in the queue.
  const asSent = [change.id, change.updatedAt];
  transaction.announce('queue');

  if (result.status === 'rejected') {
    await transaction.query('UPDATE records SET rejection = ? WHERE id = ? AND updated_at = ?', [
      result.message,
      ...asSent,
    ]);
    if (isKind(change.kind)) transaction.announce(change.kind);
    return;
  }

  await transaction.query(
    `UPDATE records
     SET edit_id = NULL, base_updated_at = NULL, family_id = NULL, space = coalesce(?, space)
     WHERE id = ? AND updated_at = ?`,
    [result.current?.space ?? null, ...asSent],
  );
  if (result.current) await storeServerRows(transaction, [result.current]);
}
