import type { Credentials, SessionReply } from '@plumlet/core/api/account';
import type { Pool } from 'pg';

import { inTransaction } from '../database/transactions';
import { countTry, forgetTries } from '../http/rateLimits';
import { Refusal } from '../http/refusals';
import { LIMITS } from './limits';
import { matchesSecret } from './secrets';
import { startSession } from './sessions';
import { accountsAt } from './users';

const wrongCredentials = () =>
  new Refusal(401, 'wrong_credentials', 'That email and password don’t match.');

export async function signIn(
  pool: Pool,
  credentials: Credentials,
  network: string,
): Promise<SessionReply> {
  await countTry(pool, LIMITS.signInsByNetwork, network);
  const { user, passwordHash } = await matchingAccount(pool, credentials, network);

  return inTransaction(pool, async (transaction) => {
    // A password that was replaced while it was being checked mustn't leave a session behind.
    const { rowCount } = await transaction.query(
      'SELECT FROM users WHERE id = $1 AND password_hash = $2 FOR SHARE',
      [user.id, passwordHash],
    );
    if (!rowCount) throw wrongCredentials();
    return { token: await startSession(transaction, user.id, credentials.phoneKey), user };
  });
}

async function matchingAccount(pool: Pool, credentials: Credentials, network: string) {
  // Guesses count against one password, so a new one lifts the pause on every network.
  async function matches(passwordHash?: string) {
    const guessedAt = `${credentials.email} ${passwordHash ?? ''}`;
    const fromNetwork = `${guessedAt} ${network}`;
    await countTry(pool, LIMITS.signInsByEmailAndNetwork, fromNetwork);
    await countTry(pool, LIMITS.signInsByEmail, guessedAt);
    const isRight = await matchesSecret(passwordHash, credentials.password);
    if (isRight) await forgetTries(pool, LIMITS.signInsByEmailAndNetwork, fromNetwork);
    return isRight;
  }

  const accounts = await accountsAt(pool, credentials);
  for (const account of accounts) {
    if (await matches(account.passwordHash)) return account;
  }
  // An unknown address takes as long, and is paused as soon.
  if (accounts.length === 0) await matches();
  throw wrongCredentials();
}
