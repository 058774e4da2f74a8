import type { Registration, SessionReply, User } from '@plumlet/core/api/account';
import type { Pool } from 'pg';

import { storableText } from '../database/storableText';
import { inTransaction, type Transaction } from '../database/transactions';
import type { Dependencies } from '../dependencies';
import { countTry } from '../http/rateLimits';
import { createSpace } from '../records/spaces';
import {
  checkEmailCode,
  phoneAsRequester,
  sendEmailCode,
  consumeEmailCode,
  userAsRequester,
} from './emailCodes';
import { LIMITS } from './limits';
import { idForAccount } from './lostAccounts';
import { placeholderAt } from './lostEmails';
import { matchesSecret } from './secrets';
import { startSession } from './sessions';
import { emailTaken, lockAccountsAt, USER_COLUMNS } from './users';

export async function register(
  { pool, hashSecret }: Dependencies,
  registration: Registration,
  network: string,
): Promise<SessionReply> {
  await countTry(pool, LIMITS.signUpsByNetwork, network);
  const account = { ...registration, passwordHash: await hashSecret(registration.password) };
  return account.code
    ? registerConfirmed(pool, account, account.code)
    : registerUnconfirmed(pool, account);
}

type NewAccount = Registration & { passwordHash: string };

async function registerUnconfirmed(pool: Pool, account: NewAccount) {
  await countTry(pool, LIMITS.confirmationsByEmail, account.email);
  return inTransaction(pool, async (transaction) => {
    if ((await lockAccountsAt(transaction, account)).length > 0) throw emailTaken();
    const user = await createUser(transaction, account, { isConfirmed: false });
    await sendEmailCode(transaction, userAsRequester(user.id), user.email);
    return { token: await startSession(transaction, user.id, account.phoneKey), user };
  });
}

/** For a mailbox's owner. An account that took their address by mistake stays just as it is. */
async function registerConfirmed(pool: Pool, account: NewAccount, code: string) {
  const codeId = await checkEmailCode(pool, phoneAsRequester(account), code);
  return inTransaction(pool, async (transaction) => {
    await consumeEmailCode(transaction, codeId);
    for (const held of await lockAccountsAt(transaction, account)) {
      // A second account would hide a parent's first at sign-in, or at a reset.
      const isTheirs =
        !held.user.isUnconfirmed ||
        held.knowsPhone ||
        (await matchesSecret(held.passwordHash, account.password));
      if (isTheirs)
        throw emailTaken('You already have an account. Sign in, or reset its password.');
    }
    const user = await createUser(transaction, account, { isConfirmed: true });
    return { token: await startSession(transaction, user.id, account.phoneKey), user };
  });
}

/** Fills in the placeholder, if a restore has left one for this account. */
async function createUser(
  transaction: Transaction,
  account: NewAccount,
  { isConfirmed }: { isConfirmed: boolean },
) {
  const id =
    (await placeholderAt(transaction, account)) ?? (await idForAccount(transaction, account));
  const { rows } = await transaction.query<User>(
    `INSERT INTO users (id, email, password_hash, display_name, is_email_confirmed)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (id) DO UPDATE
     SET email = $2, password_hash = $3, display_name = $4, is_email_confirmed = $5,
       lost_email_digest = NULL
     WHERE users.email = users.id::text
     RETURNING ${USER_COLUMNS}`,
    [id, account.email, account.passwordHash, storableText(account.displayName), isConfirmed],
  );
  if (!rows[0]) throw emailTaken();
  await createSpace(transaction, { id, type: 'personal', ownerId: id });
  return rows[0];
}
