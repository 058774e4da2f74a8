import type { Space } from '@plumlet/core/records/kinds';

import { prepared } from '../database/prepared';
import type { Transaction } from '../database/transactions';

/** A user's spaces: their own, and their family's if they have one. */
export interface SpaceIds {
  personal: string;
  shared: string | null;
}

export interface Member {
  userId: string;
  familyId: string;
}

/** Does nothing if the user already owns a space of this type. */
export async function createSpace(
  transaction: Transaction,
  { id, type, ownerId }: { id: string; type: Space; ownerId: string },
) {
  await transaction.query(
    `WITH space AS (
       INSERT INTO spaces (id, type, owner_id) VALUES ($1, $2, $3)
       ON CONFLICT (owner_id, type) DO NOTHING RETURNING *
     )
     INSERT INTO members (user_id, space_id, space_type) SELECT owner_id, id, type FROM space`,
    [id, type, ownerId],
  );
}

/** Keeps these users from pushing, joining or leaving until the transaction ends. */
export async function lockMemberships(transaction: Transaction, userIds: string[]) {
  for (const userId of userIds.toSorted()) {
    await transaction.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [userId]);
  }
}

/**
 * Holds a user's spaces until the transaction ends, so that revisions commit in order. Every writer
 * takes the family's first, which keeps two parents from deadlocking.
 */
export async function lockSpaces(transaction: Transaction, userId: string): Promise<SpaceIds> {
  // Waiting for a removal inside the next statement would return the family that the user just left.
  await lockMemberships(transaction, [userId]);
  const { rows } = await transaction.query<{ id: string; type: Space }>(
    prepared(
      `SELECT id, type FROM spaces
     WHERE id IN (SELECT space_id FROM members WHERE user_id = $1)
     ORDER BY type = 'personal' FOR NO KEY UPDATE`,
      [userId],
    ),
  );
  return { personal: userId, shared: rows.find(({ type }) => type === 'shared')?.id ?? null };
}
