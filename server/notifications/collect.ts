import type { CollectReply, PushMessage } from '@plumlet/core/api/notifications';

import { actAs, type Transaction } from '../database/transactions';
import { deleteMessages, readOutbox, removeFromOutboxes } from '../pushGateway/outbox';
import { stillWanted } from './stillWanted';

export const idsIn = (messages: PushMessage[]) => messages.flatMap(({ memoryIds }) => memoryIds);

/** A phone's messages. A reply can be lost, so they wait until the phone says that it has them. */
export async function collectMessages(
  transaction: Transaction,
  { userId, token }: { userId: string; token: string },
  receivedIds?: string[],
): Promise<CollectReply> {
  if (receivedIds) await deleteMessages(transaction, token, receivedIds);
  const waiting = await readOutbox(transaction, token);
  const ids = waiting.map(({ id }) => id);
  // A format 1 app never says so.
  if (!receivedIds) await deleteMessages(transaction, token, ids);
  return { ids, messages: await withoutWithdrawn(transaction, userId, waiting) };
}

async function withoutWithdrawn(transaction: Transaction, userId: string, messages: PushMessage[]) {
  if (messages.length === 0) return [];

  const wanted = await actAs(transaction, userId, () => stillWanted(transaction, idsIn(messages)));
  await transaction.query(
    'UPDATE special_moments SET is_collected = true WHERE user_id = $1 AND memory_id = ANY($2)',
    [userId, [...wanted]],
  );
  await forgetWithdrawn(
    transaction,
    userId,
    idsIn(messages).filter((id) => !wanted.has(id)),
  );

  return messages
    .map(({ memoryIds }) => ({ memoryIds: memoryIds.filter((id) => wanted.has(id)) }))
    .filter(({ memoryIds }) => memoryIds.length > 0);
}

/** One that no phone has shown is announced afresh if it is shared again. */
async function forgetWithdrawn(transaction: Transaction, userId: string, memoryIds: string[]) {
  await transaction.query(
    'DELETE FROM special_moments WHERE user_id = $1 AND memory_id = ANY($2) AND NOT is_collected',
    [userId, memoryIds],
  );
  await removeFromOutboxes(transaction, userId, memoryIds);
}
