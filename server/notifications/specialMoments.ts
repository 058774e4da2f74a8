import type { PulledChange } from '@plumlet/core/api/sync';

import type { Transaction } from '../database/transactions';
import { familyOf } from '../family/families';
import { enqueue, type Job } from '../jobs/job';
import { sendWaitingMoments } from './sendWaitingMoments';

const sharedSpecialIds = (rows: PulledChange[]) =>
  rows
    .filter(({ kind, space, data }) => kind === 'memory' && space === 'shared' && data?.special)
    .map(({ id }) => id);

/** Queues word of the memories that a push made special and shared. Nothing is sent in the push. */
export async function queueSpecialMoments(
  transaction: Transaction,
  authorId: string,
  { before, after }: { before: PulledChange[]; after: PulledChange[] },
) {
  const alreadySpecial = new Set(sharedSpecialIds(before));
  const memoryIds = sharedSpecialIds(after).filter((id) => !alreadySpecial.has(id));
  if (memoryIds.length === 0) return;

  const partner = (await familyOf(transaction, authorId))?.members.find(
    ({ id }) => id !== authorId,
  );
  if (partner) {
    await enqueue(transaction, announceSpecialMoments, { userId: partner.id, authorId, memoryIds });
  }
}

interface Announcement {
  userId: string;
  authorId: string;
  memoryIds: string[];
}

export const announceSpecialMoments: Job<Announcement> = {
  name: 'announceSpecialMoments',
  async run({ userId, authorId, memoryIds }, dependencies) {
    const now = new Date();
    // Joining the users leaves nothing to do once either has deleted their account.
    await dependencies.pool.query(
      `INSERT INTO special_moments (user_id, author_id, memory_id, noted_at)
       SELECT reader.id, author.id, unnest($3::text[]), $4 FROM users AS reader, users AS author
       WHERE reader.id = $1 AND author.id = $2
       ON CONFLICT DO NOTHING`,
      [userId, authorId, memoryIds, now],
    );
    await sendWaitingMoments(dependencies, userId, now);
  },
};

export const sendLeftOverMoments: Job = {
  name: 'sendLeftOverMoments',
  schedule: '*/15 * * * *',
  async run(_payload, dependencies) {
    const { rows } = await dependencies.pool.query<{ userId: string }>(
      'SELECT DISTINCT user_id AS "userId" FROM special_moments WHERE sent_at IS NULL',
    );
    for (const { userId } of rows) await sendWaitingMoments(dependencies, userId, new Date());
  },
};
