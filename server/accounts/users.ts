import { hash, verify } from '@node-rs/argon2';
import type { Credentials, Registration, User } from '@plumlet/core/api/account';
import type { Pool } from 'pg';

import { storableText } from '../database/storableText';
import { inTransaction, type Queryable } from '../database/transactions';
import { createSpace } from '../family/spaces';
import { Refusal } from '../http/refusals';

// Keyboards differ in how they compose an accented letter.
const normalized = (password: string) => password.normalize('NFKC');

/** Argon2id, the library's default. */
export const hashPassword = (password: string) => hash(normalized(password));

export async function createUser(pool: Pool, registration: Registration): Promise<User> {
  const passwordHash = await hashPassword(registration.password);
  return inTransaction(pool, async (transaction) => {
    const { rows } = await transaction.query<User>(
      `INSERT INTO users (email, password_hash, display_name) VALUES ($1, $2, $3)
       ON CONFLICT (email) DO NOTHING
       RETURNING id, email, display_name AS "displayName"`,
      [registration.email, passwordHash, storableText(registration.displayName)],
    );
    const [user] = rows;
    if (!user) throw new Refusal(409, 'email_taken', 'This email address already has an account.');
    await createSpace(transaction, { id: user.id, type: 'personal', ownerId: user.id });
    return user;
  });
}

export async function userWithCredentials(
  database: Queryable,
  { email, password }: Credentials,
): Promise<User | null> {
  const { rows } = await database.query<User & { passwordHash: string }>(
    `SELECT id, email, display_name AS "displayName", password_hash AS "passwordHash"
     FROM users WHERE email = $1`,
    [email],
  );
  if (!rows[0]) {
    // An unknown address takes as long to refuse as a wrong password.
    await hashPassword(password);
    return null;
  }
  const { passwordHash, ...user } = rows[0];
  return (await verify(passwordHash, normalized(password))) ? user : null;
}
