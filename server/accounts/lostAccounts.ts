import { randomUUID } from 'node:crypto';

import type { Registration, User } from '@plumlet/core/api/account';

import { idDerivedFrom } from '../database/derivedId';
import type { Transaction } from '../database/transactions';
import { createSpace } from '../records/spaces';
import { wasDeleted } from './deletedAccounts';

// An account made after a backup is gone with the restore, while its journal is still on its phone,
// filed under its id. Creating the account again on that phone gives it the same id.

/** The same for one email from one phone, until that account is deleted. */
export async function idForAccount(transaction: Transaction, registration: Registration) {
  let id = idDerivedFrom('account', registration.phoneKey ?? randomUUID(), registration.email);
  while (await wasDeleted(transaction, id)) id = idDerivedFrom('next account', id);
  return id;
}

/** Keeps a lost account's membership. With its id for an email, nobody can sign in to it. */
export async function createPlaceholderUser(transaction: Transaction, userId: string) {
  await transaction.query(
    `INSERT INTO users (id, email, password_hash, display_name)
     VALUES ($1::uuid, $1, '', 'Your partner') ON CONFLICT DO NOTHING`,
    [userId],
  );
  await createSpace(transaction, { id: userId, type: 'personal', ownerId: userId });
}

/** False unless this user has a placeholder. */
export async function claimPlaceholderUser(
  transaction: Transaction,
  user: User,
  passwordHash: string,
) {
  const { rowCount } = await transaction.query(
    `UPDATE users SET email = $2, display_name = $3, password_hash = $4
     WHERE id = $1 AND email = id::text AND NOT EXISTS (SELECT FROM users WHERE email = $2)`,
    [user.id, user.email, user.displayName, passwordHash],
  );
  return rowCount === 1;
}
