import type { User } from '@plumlet/core/api/account';
import type { Pool } from 'pg';

import { countTry, forgetTries } from '../http/rateLimits';
import { Refusal } from '../http/refusals';
import { LIMITS } from './limits';
import { checkCredentials } from './users';

/** Checks a signed-in user's password. A wrong one is a 403, since a 401 signs the phone out. */
export async function confirmPassword(pool: Pool, { id, email }: User, password: string) {
  await countTry(pool, LIMITS.passwordChecksByUser, id);
  if (!(await checkCredentials(pool, { email, password }))) {
    throw new Refusal(403, 'wrong_password', 'That isn’t your current password.');
  }
  await forgetTries(pool, LIMITS.passwordChecksByUser, id);
}
