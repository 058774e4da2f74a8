import { randomUUID } from 'node:crypto';

import type { Family } from '@plumlet/core/api/sync';
import type { Pool } from 'pg';

import { inTransaction, type Queryable } from '../database/transactions';
import { createSpace } from './spaces';

export async function familyOf(database: Queryable, userId: string): Promise<Family | null> {
  const { rows } = await database.query<Family>(
    `SELECT spaces.id, owner_id AS "ownerId", (
       SELECT json_agg(json_build_object('id', id, 'displayName', display_name) ORDER BY created_at)
       FROM members JOIN users ON users.id = user_id WHERE space_id = spaces.id
     ) AS members
     FROM members JOIN spaces ON spaces.id = space_id
     WHERE user_id = $1 AND space_type = 'shared'`,
    [userId],
  );
  return rows[0] ?? null;
}

/** Safe to repeat: a user who has a family gets that one. */
export function startFamily(pool: Pool, userId: string) {
  return inTransaction(pool, async (transaction) => {
    const existing = await familyOf(transaction, userId);
    if (existing) return existing;
    await createSpace(transaction, { id: randomUUID(), type: 'shared', ownerId: userId });
    return familyOf(transaction, userId);
  });
}
