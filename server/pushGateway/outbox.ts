import type { PushMessage } from '@plumlet/core/api/notifications';

import type { Queryable } from '../database/transactions';
import type { PushGateway } from './PushGateway';

/** Push with no vendor: a message waits for each of the user's phones until that phone collects it. */
export const outboxGateway = (database: Queryable): PushGateway => ({
  async register(token) {
    await database.query(
      `INSERT INTO push_phones SELECT token_hash FROM sessions WHERE token_hash = decode($1, 'hex')
       ON CONFLICT DO NOTHING`,
      [token],
    );
  },

  async send(userId, { memoryIds }) {
    await database.query(
      `INSERT INTO push_outbox (token_hash, memory_ids)
       SELECT token_hash, $2 FROM push_phones JOIN sessions USING (token_hash) WHERE user_id = $1`,
      [userId, memoryIds],
    );
  },
});

/** One phone's messages, oldest first. */
export async function readOutbox(database: Queryable, token: string) {
  const { rows } = await database.query<PushMessage & { id: string }>(
    `SELECT id::text, memory_ids AS "memoryIds" FROM push_outbox
     WHERE token_hash = decode($1, 'hex') ORDER BY push_outbox.id FOR UPDATE`,
    [token],
  );
  return rows;
}

export async function deleteMessages(database: Queryable, token: string, ids: string[]) {
  if (ids.length === 0) return;
  await database.query(
    `DELETE FROM push_outbox WHERE token_hash = decode($1, 'hex') AND id::text = ANY($2)`,
    [token, ids],
  );
}

export async function removeFromOutboxes(database: Queryable, userId: string, memoryIds: string[]) {
  await database.query(
    `UPDATE push_outbox SET memory_ids = ARRAY(SELECT each FROM unnest(memory_ids) AS each WHERE each <> ALL($2))
     WHERE memory_ids && $2 AND token_hash IN (SELECT token_hash FROM sessions WHERE user_id = $1)`,
    [userId, memoryIds],
  );
}
