import type { User } from '@plumlet/core/api/account';

import { prepared } from '../database/prepared';
import { storableText } from '../database/storableText';
import type { Queryable, Transaction } from '../database/transactions';
import { notFound, Refusal } from '../http/refusals';
import type { Operation } from '../jobs/followUps';
import { addToLedger } from '../ledger/ledger';
import { knownPhonesOf, phoneKeyHash, type EmailOnPhone } from './knownPhones';
import { recoverEmail } from './lostEmails';

export const USER_COLUMNS = `id, email, display_name AS "displayName",
  NOT is_email_confirmed AS "isUnconfirmed", new_email AS "newEmail"`;

export const emailTaken = (message = 'This email address already has an account.') =>
  new Refusal(409, 'email_taken', message);

/** At most one that confirmed this address and one that didn't. This phone's own comes first. */
export async function accountsAt(database: Queryable, { email, phoneKey }: EmailOnPhone) {
  await recoverEmail(database, email);
  const { rows } = await database.query<User & { passwordHash: string; knowsPhone: boolean }>(
    prepared(
      `SELECT ${USER_COLUMNS}, password_hash AS "passwordHash",
       EXISTS (SELECT FROM known_phones WHERE user_id = id AND key_hash = $2) AS "knowsPhone"
     FROM users WHERE email = $1 ORDER BY "knowsPhone" DESC, is_email_confirmed DESC`,
      [email, phoneKeyHash(phoneKey)],
    ),
  );
  return rows.map(({ passwordHash, knowsPhone, ...user }) => ({ user, passwordHash, knowsPhone }));
}

/** `accountsAt`, and no other account takes the address until the transaction ends. */
export async function lockAccountsAt(transaction: Transaction, asked: EmailOnPhone) {
  await transaction.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [asked.email]);
  return accountsAt(transaction, asked);
}

export async function lockUser(transaction: Transaction, userId: string): Promise<User> {
  const { rows } = await transaction.query<User>(
    `SELECT ${USER_COLUMNS} FROM users WHERE id = $1 FOR NO KEY UPDATE`,
    [userId],
  );
  if (!rows[0]) throw notFound();
  return rows[0];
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
  // After a restore it takes a reset to get in, which may take one of these phones.
  const knownPhones = await knownPhonesOf(transaction, userId);
  await addToLedger(operation, { type: 'changedPassword', userId, knownPhones });
  return rows[0];
}
