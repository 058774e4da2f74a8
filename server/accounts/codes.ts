import { randomInt } from 'node:crypto';

import { MAILED_CODE } from '@plumlet/core/api/account';
import type { Pool } from 'pg';

import type { Queryable } from '../database/transactions';
import { countTry } from '../http/rateLimits';
import { Refusal } from '../http/refusals';
import type { Job } from '../jobs/job';
import { LIMITS } from './limits';

/** The job that mails a code makes it, so that the queue never stores it. */
export const newCode = () =>
  String(randomInt(10 ** MAILED_CODE.digits)).padStart(MAILED_CODE.digits, '0');

export const wrongCode = () =>
  new Refusal(
    400,
    'wrong_code',
    'That code didn’t work. Check the newest email, or send a new code.',
  );

export async function countCodeRequest(pool: Pool, email: string, network: string) {
  await countTry(pool, LIMITS.resetsByNetwork, network);
  await countTry(pool, LIMITS.codesByEmailAndNetwork, `${email} ${network}`);
  await countTry(pool, LIMITS.codesByEmail, email);
}

export async function voidCodes(database: Queryable, userId: string) {
  await database.query('DELETE FROM password_resets WHERE user_id = $1', [userId]);
  await database.query('DELETE FROM email_codes WHERE user_id = $1', [userId]);
}

export const clearExpiredCodes: Job = {
  name: 'clearExpiredCodes',
  schedule: '23 * * * *',
  async run(_payload, { pool }) {
    await pool.query('DELETE FROM password_resets WHERE expires_at < now()');
    await pool.query('DELETE FROM email_codes WHERE expires_at < now()');
  },
};
