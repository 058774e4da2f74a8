import {
  NOTIFICATIONS_PER_DAY,
  type CollectReply,
  type PushMessage,
} from '@plumlet/core/api/notifications';
import type { FastifyInstance } from 'fastify';
import type { Pool } from 'pg';
import { array, object, string } from 'yup';

import { tokenHashOf } from '../accounts/sessions';
import { inTransaction } from '../database/transactions';
import type { Dependencies } from '../dependencies';
import { readInput } from '../http/readInput';
import { collectMessages, idsIn } from './collect';

const collectBody = object({
  timeZone: string().max(100),
  receivedIds: array(string().matches(/^\d+$/).required()),
});

export function notificationRoutes(app: FastifyInstance, { pool, pushGateway }: Dependencies) {
  app.post('/notifications/collect', async (request): Promise<CollectReply> => {
    const { timeZone, receivedIds } = readInput(collectBody, request.body);
    const token = tokenHashOf(request).toString('hex');
    await pushGateway.register(token);
    // A phone can know a zone that this server doesn't yet, and it still gets its messages.
    if (timeZone && isKnownTimeZone(timeZone)) await saveTimeZone(pool, request.user.id, timeZone);

    const { ids, messages } = await inTransaction(pool, (transaction) =>
      collectMessages(transaction, { userId: request.user.id, token }, receivedIds),
    );
    return { ids, messages: mergedIfMany(messages) };
  });
}

function isKnownTimeZone(timeZone: string): boolean {
  try {
    new Date().toLocaleString('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

async function saveTimeZone(pool: Pool, userId: string, timeZone: string) {
  await pool.query('UPDATE users SET time_zone = $2 WHERE id = $1 AND time_zone <> $2', [
    userId,
    timeZone,
  ]);
}

/** A phone that was off for days gets one message for them all. */
const mergedIfMany = (messages: PushMessage[]) =>
  messages.length > NOTIFICATIONS_PER_DAY ? [{ memoryIds: idsIn(messages) }] : messages;
