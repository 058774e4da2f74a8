import { hash } from 'node:crypto';

import type { Queryable } from '../database/transactions';

const hashOf = (userId: string) => hash('sha256', userId, 'buffer');

export async function markDeleted(database: Queryable, userId: string) {
  await database.query('INSERT INTO deleted_accounts VALUES ($1) ON CONFLICT DO NOTHING', [
    hashOf(userId),
  ]);
}

export async function wasDeleted(database: Queryable, userId: string): Promise<boolean> {
  const { rowCount } = await database.query('SELECT FROM deleted_accounts WHERE id_hash = $1', [
    hashOf(userId),
  ]);
  return rowCount === 1;
}
