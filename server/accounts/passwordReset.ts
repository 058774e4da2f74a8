import { randomInt, randomUUID } from 'node:crypto';

import type { SessionReply } from '@plumlet/core/api/account';
import { RESET_CODE, type CodeRequestReply, type PasswordReset } from '@plumlet/core/api/passwords';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import type { Pool } from 'pg';

import { countTry } from '../http/rateLimits';
import { Refusal } from '../http/refusals';
import { withFollowUps, type Storage } from '../jobs/followUps';
import { enqueue, type Job } from '../jobs/job';
import { sendMail } from '../mail/sendMail';
import { LIMITS } from './limits';
import { hashSecret, matchesSecret } from './secrets';
import { startSession } from './sessions';
import { replacePassword } from './users';

interface CodeRequest {
  resetId: string;
  /** Null for an address that has no account. */
  userId: string | null;
  requestedAt: number;
}

/** Does the same work, and gives the same answer, whether or not the address has an account. */
export async function requestCode(
  pool: Pool,
  email: string,
  network: string,
): Promise<CodeRequestReply> {
  await countTry(pool, LIMITS.resetsByNetwork, network);
  await countTry(pool, LIMITS.codesByEmailAndNetwork, `${email} ${network}`);
  await countTry(pool, LIMITS.codesByEmail, email);

  const { rows } = await pool.query<{ id: string }>('SELECT id FROM users WHERE email = $1', [
    email,
  ]);
  const resetId = randomUUID();
  await enqueue(pool, mailResetCode, {
    resetId,
    userId: rows[0]?.id ?? null,
    requestedAt: Date.now(),
  });
  return { resetId };
}

/** The code is made here, so that it never rests in the queue. */
export const mailResetCode: Job<CodeRequest> = {
  name: 'mailResetCode',
  async run({ resetId, userId, requestedAt }, { pool, settings }) {
    const isStillAwaited = Date.now() - requestedAt < minutesToMilliseconds(RESET_CODE.minutes);
    if (!isStillAwaited) return;

    const code = String(randomInt(10 ** RESET_CODE.digits)).padStart(RESET_CODE.digits, '0');
    const { rows } = await pool.query<{ email: string }>(
      `INSERT INTO password_resets (id, user_id, code_hash, expires_at)
       SELECT $1, id, $3, now() + make_interval(mins => $4) FROM users WHERE id = $2
       ON CONFLICT (id) DO UPDATE SET code_hash = excluded.code_hash, expires_at = excluded.expires_at
       RETURNING (SELECT email FROM users WHERE id = $2)`,
      [resetId, userId, await hashSecret(code), RESET_CODE.minutes],
    );
    if (rows[0]) await sendMail(settings, { to: rows[0].email, ...codeMail(code) });
  },
};

const codeMail = (code: string) => ({
  subject: 'Your Plumlet code',
  text: [
    'Here is your code for choosing a new Plumlet password:',
    code,
    `Type it into the app within ${RESET_CODE.minutes} minutes, and keep it to yourself.`,
    'If you did not ask for it, there is nothing to do.',
  ].join('\n\n'),
});

const wrongCode = () =>
  new Refusal(
    400,
    'wrong_code',
    'That code didn’t work. Check the newest email, or send a new code.',
  );

/** Sets the new password, ends every session, and starts one for the phone that asked. */
export async function resetPassword(
  storage: Storage,
  { resetId, code, newPassword }: PasswordReset,
  network: string,
): Promise<SessionReply> {
  const { pool } = storage;
  await countTry(pool, LIMITS.resetsByNetwork, network);

  // One statement both checks and counts, so guesses sent together get no extra tries.
  const { rows } = await pool.query<{ userId: string; codeHash: string }>(
    `UPDATE password_resets SET tries = tries + 1 WHERE id = $1 AND tries < $2 AND expires_at > now()
     RETURNING user_id AS "userId", code_hash AS "codeHash"`,
    [resetId, RESET_CODE.tries],
  );
  const [reset] = rows;
  const isRight = await matchesSecret(reset?.codeHash, code);
  if (!reset || !isRight) throw wrongCode();

  const passwordHash = await hashSecret(newPassword);
  return withFollowUps(storage, async (operation) => {
    const { transaction } = operation;
    const spent = await transaction.query('DELETE FROM password_resets WHERE id = $1', [resetId]);
    if (!spent.rowCount) throw wrongCode();
    const user = await replacePassword(operation, { userId: reset.userId, passwordHash });
    return { token: await startSession(transaction, user.id), user };
  });
}

export const clearExpiredCodes: Job = {
  name: 'clearExpiredCodes',
  schedule: '23 * * * *',
  async run(_payload, { pool }) {
    await pool.query('DELETE FROM password_resets WHERE expires_at < now()');
  },
};
