import { randomUUID } from 'node:crypto';

import type { PushMessage } from '@plumlet/core/api/notifications';

import { actAs, inTransaction, type Transaction } from '../database/transactions';
import type { Dependencies } from '../dependencies';
import { planMessages } from './planMessages';
import { stillWanted } from './stillWanted';

/** Sends a user what their day has room for. A message that fails to go is dropped. */
export async function sendWaitingMoments(dependencies: Dependencies, userId: string, now: Date) {
  const { pool, pushGateway } = dependencies;
  const messages = await inTransaction(pool, (transaction) =>
    claimMessages(transaction, userId, now),
  );
  await Promise.all(messages.map((message) => pushGateway.send(userId, message)));
}

async function claimMessages(
  transaction: Transaction,
  userId: string,
  now: Date,
): Promise<PushMessage[]> {
  // The lock keeps two jobs from both taking the day's last place.
  const { rows: users } = await transaction.query<{ timeZone: string }>(
    'SELECT time_zone AS "timeZone" FROM users WHERE id = $1 FOR NO KEY UPDATE',
    [userId],
  );
  if (!users[0]) return [];

  const messages = planMessages({
    now,
    timeZone: users[0].timeZone,
    sentTimes: await recentSentTimes(transaction, userId),
    waiting: await waitingMoments(transaction, userId),
  });
  for (const { memoryIds } of messages) {
    await transaction.query(
      `UPDATE special_moments SET message_id = $3, sent_at = $4
       WHERE user_id = $1 AND memory_id = ANY($2)`,
      [userId, memoryIds, randomUUID(), now],
    );
  }
  return messages;
}

async function recentSentTimes(transaction: Transaction, userId: string): Promise<Date[]> {
  const { rows } = await transaction.query<{ sentAt: Date }>(
    `SELECT DISTINCT message_id, sent_at AS "sentAt" FROM special_moments
     WHERE user_id = $1 AND sent_at > now() - interval '2 days'`,
    [userId],
  );
  return rows.map(({ sentAt }) => sentAt);
}

/** Forgets the moments that were withdrawn while they waited, and returns the rest. */
async function waitingMoments(transaction: Transaction, userId: string) {
  const { rows } = await transaction.query<{ memoryId: string; notedAt: Date }>(
    `SELECT memory_id AS "memoryId", noted_at AS "notedAt" FROM special_moments
     WHERE user_id = $1 AND sent_at IS NULL ORDER BY noted_at`,
    [userId],
  );
  const ids = rows.map(({ memoryId }) => memoryId);

  const wanted = await actAs(transaction, userId, () => stillWanted(transaction, ids));

  await transaction.query(
    'DELETE FROM special_moments WHERE user_id = $1 AND memory_id = ANY($2)',
    [userId, ids.filter((id) => !wanted.has(id))],
  );
  return rows.filter(({ memoryId }) => wanted.has(memoryId));
}
