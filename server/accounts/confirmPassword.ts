import type { User } from '@plumlet/core/api/account';
import type { Pool } from 'pg';

import { countTry, forgetTries } from '../http/rateLimits';
import { Refusal } from '../http/refusals';
import { LIMITS } from './limits';
import { matchesSecret } from './secrets';

/** Checks a signed-in user's password. A wrong one is a 403, since a 401 signs the phone out. */
export async function confirmPassword(pool: Pool, { id }: User, password: string) {
  const { rows } = await pool.query<{ passwordHash: string }>(
    'SELECT password_hash AS "passwordHash" FROM users WHERE id = $1',
    [id],
  );
  const passwordHash = rows[0]?.passwordHash ?? '';
  // As at sign-in, a new password lifts the pause.
  const guessedAt = `${id} ${passwordHash}`;
  await countTry(pool, LIMITS.passwordChecksByUser, guessedAt);
  if (!(await matchesSecret(passwordHash, password))) {
    throw new Refusal(403, 'wrong_password', 'That isn’t your current password.');
  }
  await forgetTries(pool, LIMITS.passwordChecksByUser, guessedAt);
}
