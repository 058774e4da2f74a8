import { emailToConfirm, type User } from '@plumlet/core/api/account';
import type { Pool } from 'pg';

import { inTransaction, type Transaction } from '../database/transactions';
import { countTry } from '../http/rateLimits';
import { withFollowUps, type Operation, type Storage } from '../jobs/followUps';
import { voidCodes } from './codes';
import { checkEmailCode, sendEmailCode, consumeEmailCode, userAsRequester } from './emailCodes';
import { LIMITS } from './limits';
import { addEmailToLedger } from './lostEmails';
import { emailTaken, lockAccountsAt, lockUser } from './users';

/**
 * An unconfirmed address is replaced at once. A confirmed one stays in force until the new one's
 * code is entered, and so does any while the new one is another account's.
 */
export async function changeEmail(storage: Storage, userId: string, email: string) {
  await countTry(storage.pool, LIMITS.confirmationsByEmail, email);
  await withFollowUps(storage, async (operation) => {
    const { transaction } = operation;
    const user = await lockUser(transaction, userId);
    if (email === user.email) return dropNewEmail(transaction, user);

    const holders = await lockAccountsAt(transaction, { email });
    if (holders.some((holder) => !holder.user.isUnconfirmed)) throw emailTaken();
    if (user.isUnconfirmed && holders.length === 0) {
      await setEmail(operation, { userId, email, isConfirmed: false });
    } else {
      await transaction.query('UPDATE users SET new_email = $2 WHERE id = $1', [userId, email]);
    }
    await sendEmailCode(transaction, userAsRequester(userId), email);
  });
}

export const cancelEmailChange = (pool: Pool, userId: string) =>
  inTransaction(pool, async (transaction) =>
    dropNewEmail(transaction, await lockUser(transaction, userId)),
  );

export async function resendEmailCode(pool: Pool, user: User) {
  const email = emailToConfirm(user);
  if (!email) return;
  await countTry(pool, LIMITS.confirmationsByEmail, email);
  await inTransaction(pool, async (transaction) => {
    const isStillAwaited = emailToConfirm(await lockUser(transaction, user.id)) === email;
    if (isStillAwaited) await sendEmailCode(transaction, userAsRequester(user.id), email);
  });
}

export async function confirmEmail(storage: Storage, userId: string, code: string) {
  const codeId = await checkEmailCode(storage.pool, userAsRequester(userId), code);
  await withFollowUps(storage, async (operation) => {
    const { transaction } = operation;
    await lockUser(transaction, userId);
    const email = await consumeEmailCode(transaction, codeId);
    const holders = await lockAccountsAt(transaction, { email });
    if (holders.some((holder) => !holder.user.isUnconfirmed)) throw emailTaken();
    await setEmail(operation, { userId, email, isConfirmed: true });
  });
}

async function dropNewEmail(transaction: Transaction, { id, newEmail }: User) {
  await transaction.query('UPDATE users SET new_email = NULL WHERE id = $1', [id]);
  await transaction.query('DELETE FROM email_codes WHERE user_id = $1 AND email = $2', [
    id,
    newEmail,
  ]);
}

async function setEmail(
  operation: Operation,
  { userId, email, isConfirmed }: { userId: string; email: string; isConfirmed: boolean },
) {
  const { transaction } = operation;
  await transaction.query(
    'UPDATE users SET email = $2, is_email_confirmed = $3, new_email = NULL WHERE id = $1',
    [userId, email, isConfirmed],
  );
  await voidCodes(transaction, userId);
  await addEmailToLedger(operation, userId);
}
