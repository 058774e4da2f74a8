import {
  MAX_CHANGES_PER_PUSH,
  type PushedChange,
  type PushReply,
  type PushRequest,
  type PushResult,
} from '@plumlet/core/api/sync';

import { failedAs, failedWith } from '../api/ApiFailure';
import type { Api } from '../api/client';
import type { Database } from '../store/Database';
import { fromJson } from '../store/rawRecord';
import { pullProgress } from './pullProgress';
import { storeVerdicts } from './storeVerdicts';

/** Sends the outbox until it is empty. A failure leaves what wasn't answered for next time. */
export async function pushChanges(database: Database, api: Api) {
  for (let batch = await nextBatch(database); batch.length > 0; batch = await nextBatch(database)) {
    const request = { changes: batch, since: (await pullProgress.read(database))?.cursor };
    try {
      const results = await send(api, request);
      await database.write((transaction) => storeVerdicts(transaction, request.changes, results));
    } catch (error) {
      // The pull that follows learns of the restore, and pushing then starts again.
      if (failedWith(error, 'pull_first')) return;
      throw error;
    }
  }
}

// CROSS JOIN has SQLite start from the outbox, and not from every record.
const FIRST_OF_EACH_RECORD = `
  SELECT kind, id, author_id AS firstAuthorId, edit_id AS editId, resent_from AS resentFrom,
    family_id AS familyId, outbox.updated_at AS updatedAt, synced_at AS baseUpdatedAt, base, outbox.data
  FROM outbox CROSS JOIN records ON id = record_id
  WHERE rejection IS NULL AND position = (SELECT min(position) FROM outbox WHERE record_id = id)
  ORDER BY position LIMIT ${MAX_CHANGES_PER_PUSH}`;

type QueuedChange = Omit<PushedChange, 'base' | 'data'> & Record<'base' | 'data', string | null>;

async function nextBatch(database: Database): Promise<PushedChange[]> {
  const rows = await database.query<QueuedChange>(FIRST_OF_EACH_RECORD);
  return rows.map((row) => ({ ...row, base: fromJson(row.base), data: fromJson(row.data) }));
}

async function send(api: Api, { changes, since }: PushRequest): Promise<PushResult[]> {
  try {
    return (await api.post<PushReply>('/sync/push', { changes, since })).data.results;
  } catch (error) {
    if (!failedAs(error, 'tooLarge')) throw error;
    if (changes.length === 1) {
      const message = 'This is too long to send in one piece';
      return changes.map(({ id }) => ({ id, status: 'rejected', code: 'too_large', message }));
    }
    const half = Math.ceil(changes.length / 2);
    return [
      ...(await send(api, { changes: changes.slice(0, half), since })),
      ...(await send(api, { changes: changes.slice(half), since })),
    ];
  }
}
