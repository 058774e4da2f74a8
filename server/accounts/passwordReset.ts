import { randomUUID } from 'node:crypto';

import { MAILED_CODE } from '@plumlet/core/api/account';
import {
  RESET_CODE_MINUTES,
  type CodeRequestReply,
  type PasswordReset,
} from '@plumlet/core/api/passwords';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import type { Pool } from 'pg';

import type { Dependencies } from '../dependencies';
import { countTry } from '../http/rateLimits';
import type { Operation } from '../jobs/followUps';
import { enqueue, type Job } from '../jobs/job';
import { noResetMail, resetMail } from '../mail/accountMails';
import { sendMail } from '../mail/sendMail';
import { newCode, wrongCode } from './codes';
import type { EmailOnPhone } from './knownPhones';
import { LIMITS } from './limits';
import { matchesSecret } from './secrets';
import { accountsAt, lockUser, replacePassword } from './users';

interface CodeRequest {
  resetId: string;
  /** Null for an address that has no account. */
  userId: string | null;
  requestedAt: number;
}

/** Does the same work, and gives the same answer, whatever accounts the address has. */
export async function requestReset(pool: Pool, asked: EmailOnPhone): Promise<CodeRequestReply> {
  const accounts = await accountsAt(pool, asked);
  // An unconfirmed address may be a stranger's, so it counts only on one of the account's phones.
  const allowed = accounts.find(({ user, knowsPhone }) => knowsPhone || !user.isUnconfirmed);
  if (accounts.length > 0 && !allowed) {
    await enqueue(pool, mailNoReset, { email: asked.email });
    return { resetId: randomUUID() };
  }
  return sendResetCode(pool, allowed?.user.id ?? null);
}

export async function sendResetCode(pool: Pool, userId: string | null): Promise<CodeRequestReply> {
  const resetId = randomUUID();
  await enqueue(pool, mailResetCode, { resetId, userId, requestedAt: Date.now() });
  return { resetId };
}

export const mailResetCode: Job<CodeRequest> = {
  name: 'mailResetCode',
  async run({ resetId, userId, requestedAt }, { pool, settings, hashSecret }) {
    const isStillAwaited = Date.now() - requestedAt < minutesToMilliseconds(RESET_CODE_MINUTES);
    if (!isStillAwaited) return;

    const code = newCode();
    // With the lock, a change of address either voids this code or gets it.
    const { rows } = await pool.query<{ email: string }>(
      `WITH account AS (SELECT id, email FROM users WHERE id = $2 AND email IS NOT NULL FOR SHARE)
       INSERT INTO password_resets (id, user_id, code_hash, expires_at)
       SELECT $1, id, $3, now() + make_interval(mins => $4) FROM account
       ON CONFLICT (id) DO UPDATE SET code_hash = excluded.code_hash, expires_at = excluded.expires_at
       RETURNING (SELECT email FROM account)`,
      [resetId, userId, await hashSecret(code), RESET_CODE_MINUTES],
    );
    if (rows[0]) await sendMail(settings, { to: rows[0].email, ...resetMail(code) });
  },
};

export const mailNoReset: Job<{ email: string }> = {
  name: 'mailNoReset',
  run: ({ email }, { settings }) => sendMail(settings, { to: email, ...noResetMail }),
};

interface CheckedReset {
  resetId: string;
  userId: string;
  passwordHash: string;
}

export async function checkReset(
  { pool, hashSecret }: Dependencies,
  { resetId, code, newPassword }: PasswordReset,
  network: string,
): Promise<CheckedReset> {
  await countTry(pool, LIMITS.resetsByNetwork, network);

  // One statement both checks and counts, so guesses sent together get no extra tries.
  const { rows } = await pool.query<{ userId: string; codeHash: string }>(
    `UPDATE password_resets SET tries = tries + 1 WHERE id = $1 AND tries < $2 AND expires_at > now()
     RETURNING user_id AS "userId", code_hash AS "codeHash"`,
    [resetId, MAILED_CODE.tries],
  );
  const [reset] = rows;
  const isRight = await matchesSecret(reset?.codeHash, code);
  if (!reset || !isRight) throw wrongCode();
  return { resetId, userId: reset.userId, passwordHash: await hashSecret(newPassword) };
}

/** Sets the new password, unless the code was used or voided since it was checked. */
export async function applyReset(
  operation: Operation,
  { resetId, userId, passwordHash }: CheckedReset,
  keptTokenHash?: Buffer,
) {
  const { transaction } = operation;
  await lockUser(transaction, userId);
  const spent = await transaction.query('DELETE FROM password_resets WHERE id = $1', [resetId]);
  if (!spent.rowCount) throw wrongCode();
  return replacePassword(operation, { userId, passwordHash, keptTokenHash });
}
