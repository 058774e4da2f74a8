import type { Credentials, Registration, User } from '@plumlet/core/api/account';
import type { Pool } from 'pg';

import { storableText } from '../database/storableText';
import { inTransaction, type Queryable } from '../database/transactions';
import { notFound, Refusal } from '../http/refusals';
import type { Operation } from '../jobs/followUps';
import { addToLedger } from '../ledger/ledger';
import { createSpace } from '../records/spaces';
import { idForAccount, claimPlaceholderUser } from './lostAccounts';
import { hashSecret, matchesSecret } from './secrets';

const USER_COLUMNS = 'id, email, display_name AS "displayName"';

export async function createUser(pool: Pool, registration: Registration): Promise<User> {
  const passwordHash = await hashSecret(registration.password);
  return inTransaction(pool, async (transaction) => {
    const id = await idForAccount(transaction, registration);
    const user = {
      id,
      email: registration.email,
      displayName: storableText(registration.displayName),
    };
    if (await claimPlaceholderUser(transaction, user, passwordHash)) return user;

    const { rowCount } = await transaction.query(
      `INSERT INTO users (id, email, password_hash, display_name) VALUES ($1, $2, $3, $4)
       ON CONFLICT DO NOTHING`,
      [id, user.email, passwordHash, user.displayName],
    );
    if (!rowCount)
      throw new Refusal(409, 'email_taken', 'This email address already has an account.');
    await createSpace(transaction, { id: user.id, type: 'personal', ownerId: user.id });
    return user;
  });
}

/** The user, and the hash that their password matched. Null unless it did. */
export async function checkCredentials(database: Queryable, { email, password }: Credentials) {
  const { rows } = await database.query<User & { passwordHash: string }>(
    `SELECT ${USER_COLUMNS}, password_hash AS "passwordHash" FROM users WHERE email = $1`,
    [email],
  );
  const [row] = rows;
  const isRight = await matchesSecret(row?.passwordHash, password);
  if (!row || !isRight) return null;
  const { passwordHash, ...user } = row;
  return { user, passwordHash };
}

export async function renameUser(database: Queryable, userId: string, displayName: string) {
  await database.query('UPDATE users SET display_name = $2 WHERE id = $1', [
    userId,
    storableText(displayName),
  ]);
}

interface NewPassword {
  userId: string;
  passwordHash: string;
  /** The one session that stays signed in. */
  keptTokenHash?: Buffer;
}

/** Also ends whatever the old password led to: other sessions, and codes that are still out. */
export async function replacePassword(
  operation: Operation,
  { userId, passwordHash, keptTokenHash }: NewPassword,
): Promise<User> {
  const { transaction } = operation;
  const { rows } = await transaction.query<User>(
    `UPDATE users SET password_hash = $2 WHERE id = $1 RETURNING ${USER_COLUMNS}`,
    [userId, passwordHash],
  );
  if (!rows[0]) throw notFound();
  await transaction.query(
    'DELETE FROM sessions WHERE user_id = $1 AND token_hash IS DISTINCT FROM $2',
    [userId, keptTokenHash],
  );
  await transaction.query('DELETE FROM password_resets WHERE user_id = $1', [userId]);
  await addToLedger(operation, { type: 'changedPassword', userId });
  return rows[0];
}
