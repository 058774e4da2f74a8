import { randomUUID } from 'node:crypto';

import type { Registration } from '@plumlet/core/api/account';

import { idDerivedFrom } from '../database/derivedId';
import type { Transaction } from '../database/transactions';
import { createSpace } from '../records/spaces';
import { wasDeleted } from './deletedAccounts';

// An account made after a backup is gone with the restore, while its journal is still on its phone,
// filed under its id. Creating the account again on that phone gives it the same id.

/** The same for one email from one phone, unless an account has that id or had it. */
export async function idForAccount(transaction: Transaction, registration: Registration) {
  let id = idDerivedFrom('account', registration.phoneKey ?? randomUUID(), registration.email);
  while (await isUsed(transaction, id)) id = idDerivedFrom('next account', id);
  return id;
}

async function isUsed(transaction: Transaction, id: string) {
  const { rowCount } = await transaction.query(
    'SELECT FROM users WHERE id = $1 AND email IS DISTINCT FROM id::text',
    [id],
  );
  return rowCount === 1 || wasDeleted(transaction, id);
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
