import type { Credentials, SessionReply } from '@plumlet/core/api/account';
import type { Pool } from 'pg';

import { inTransaction } from '../database/transactions';
import { countTry, forgetTries } from '../http/rateLimits';
import { Refusal } from '../http/refusals';
import { LIMITS } from './limits';
import { startSession } from './sessions';
import { checkCredentials } from './users';

const wrongCredentials = () =>
  new Refusal(401, 'wrong_credentials', 'That email and password don’t match.');

export async function signIn(
  pool: Pool,
  credentials: Credentials,
  network: string,
): Promise<SessionReply> {
  const emailAndNetwork = `${credentials.email} ${network}`;
  await countTry(pool, LIMITS.signInsByNetwork, network);
  await countTry(pool, LIMITS.signInsByEmailAndNetwork, emailAndNetwork);
  await countTry(pool, LIMITS.signInsByEmail, credentials.email);

  const checked = await checkCredentials(pool, credentials);
  if (!checked) throw wrongCredentials();
  await forgetTries(pool, LIMITS.signInsByEmailAndNetwork, emailAndNetwork);

  const { user, passwordHash } = checked;
  return inTransaction(pool, async (transaction) => {
    // A password that was replaced while it was being checked mustn't leave a session behind.
    const { rowCount } = await transaction.query(
      'SELECT FROM users WHERE id = $1 AND password_hash = $2 FOR SHARE',
      [user.id, passwordHash],
    );
    if (!rowCount) throw wrongCredentials();
    return { token: await startSession(transaction, user.id), user };
  });
}
