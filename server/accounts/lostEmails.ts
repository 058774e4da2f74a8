import { prepared } from '../database/prepared';
import type { Queryable, Transaction } from '../database/transactions';
import type { Operation } from '../jobs/followUps';
import { addToLedger, type EmailInLedger } from '../ledger/ledger';
import { voidCodes } from './codes';
import { wasDeleted } from './deletedAccounts';
import { addKnownPhones, knownPhonesOf, phoneKeyHash, type EmailOnPhone } from './knownPhones';
import { createPlaceholderUser } from './lostAccounts';

// A backup may hold an address that its account has given up since, and the ledger has only a digest
// of the new one. A restore takes the old address away, and the digest recognises the new one when
// it is next typed.

const digestOf = (email: string) =>
  `encode(sha256(convert_to(users.id || ' ' || ${email}, 'UTF8')), 'hex')`;

const isFree = (email: string, isConfirmed: string) => `NOT EXISTS (
  SELECT FROM users AS other
  WHERE other.id <> users.id AND other.email = ${email} AND other.is_email_confirmed = ${isConfirmed}
)`;

export async function addEmailToLedger(operation: Operation, userId: string) {
  const { rows } = await operation.transaction.query<{ digest: string; isConfirmed: boolean }>(
    `SELECT ${digestOf('email')} AS digest, is_email_confirmed AS "isConfirmed"
     FROM users WHERE id = $1`,
    [userId],
  );
  const knownPhones = await knownPhonesOf(operation.transaction, userId);
  for (const row of rows)
    await addToLedger(operation, { type: 'setEmail', userId, knownPhones, ...row });
}

export async function replayEmail(transaction: Transaction, event: EmailInLedger) {
  const { userId, digest, isConfirmed, knownPhones } = event;
  if (await wasDeleted(transaction, userId)) return;
  await createPlaceholderUser(transaction, userId);
  await transaction.query(
    `UPDATE users SET email = NULL
     WHERE id = $1 AND email <> id::text
       AND NOT (${digestOf('email')} = $2 AND ${isFree('users.email', '$3')})`,
    [userId, digest, isConfirmed],
  );
  await transaction.query(
    `UPDATE users SET lost_email_digest = nullif($2, ${digestOf('email')}),
       is_email_confirmed = $3, new_email = NULL
     WHERE id = $1`,
    [userId, digest, isConfirmed],
  );
  await addKnownPhones(transaction, userId, knownPhones);
  await voidCodes(transaction, userId);
}

/** Gives this address back to the account that lost it in a restore, if there is one. */
export async function recoverEmail(database: Queryable, email: string) {
  await database.query(
    prepared(
      `UPDATE users SET email = $1, lost_email_digest = NULL
     WHERE email IS NULL AND lost_email_digest = ${digestOf('$1')}
       AND ${isFree('$1', 'users.is_email_confirmed')}`,
      [email],
    ),
  );
}

/** The id of an account newer than the backup, which had this address and knew this phone. */
export async function placeholderAt(transaction: Transaction, { email, phoneKey }: EmailOnPhone) {
  const { rows } = await transaction.query<{ id: string }>(
    prepared(
      `SELECT id FROM users JOIN known_phones ON user_id = id
     WHERE email = id::text AND lost_email_digest = ${digestOf('$1')} AND key_hash = $2`,
      [email, phoneKeyHash(phoneKey)],
    ),
  );
  return rows[0]?.id;
}
