import { randomUUID } from 'node:crypto';

import { EMAIL_CODE_HOURS, MAILED_CODE } from '@plumlet/core/api/account';
import type { Pool } from 'pg';

import { idDerivedFrom } from '../database/derivedId';
import type { Queryable, Transaction } from '../database/transactions';
import { enqueue, type Job } from '../jobs/job';
import { confirmationMail } from '../mail/accountMails';
import { sendMail } from '../mail/sendMail';
import { newCode, wrongCode } from './codes';
import type { EmailOnPhone } from './knownPhones';
import { matchesSecret } from './secrets';

/** A code works only for the user or phone that asked, so a stranger who reads it can't use it. */
interface Requester {
  id: string;
  userId: string | null;
}

export const userAsRequester = (userId: string): Requester => ({ id: userId, userId });

export const phoneAsRequester = ({ email, phoneKey }: EmailOnPhone): Requester => ({
  id: idDerivedFrom('sign-up code', phoneKey, email),
  userId: null,
});

/** Replaces the requester's earlier code. */
export async function sendEmailCode(database: Queryable, requester: Requester, email: string) {
  const codeId = randomUUID();
  await database.query(
    `INSERT INTO email_codes (id, asker_id, user_id, email, expires_at)
     VALUES ($1, $2, $3, $4, now() + make_interval(hours => $5))
     ON CONFLICT (asker_id) DO UPDATE
     SET id = $1, email = $4, expires_at = excluded.expires_at, code_hash = NULL, tries = 0`,
    [codeId, requester.id, requester.userId, email, EMAIL_CODE_HOURS],
  );
  await enqueue(database, mailEmailCode, { codeId });
}

export const mailEmailCode: Job<{ codeId: string }> = {
  name: 'mailEmailCode',
  async run({ codeId }, { pool, settings, hashSecret }) {
    const code = newCode();
    const { rows } = await pool.query<{ email: string }>(
      'UPDATE email_codes SET code_hash = $2 WHERE id = $1 AND expires_at > now() RETURNING email',
      [codeId, await hashSecret(code)],
    );
    if (rows[0]) await sendMail(settings, { to: rows[0].email, ...confirmationMail(code) });
  },
};

/** Counts a try, and returns the code's id if it was right. */
export async function checkEmailCode(
  pool: Pool,
  requester: Requester,
  code: string,
): Promise<string> {
  const { rows } = await pool.query<{ id: string; codeHash: string }>(
    `UPDATE email_codes SET tries = tries + 1
     WHERE asker_id = $1 AND tries < $2 AND expires_at > now() AND code_hash IS NOT NULL
     RETURNING id, code_hash AS "codeHash"`,
    [requester.id, MAILED_CODE.tries],
  );
  const [sent] = rows;
  if (!sent || !(await matchesSecret(sent.codeHash, code))) throw wrongCode();
  return sent.id;
}

/** Returns the address that a checked code was mailed to, unless the code was voided meanwhile. */
export async function consumeEmailCode(transaction: Transaction, codeId: string): Promise<string> {
  const { rows } = await transaction.query<{ email: string }>(
    'DELETE FROM email_codes WHERE id = $1 RETURNING email',
    [codeId],
  );
  if (!rows[0]) throw wrongCode();
  return rows[0].email;
}
