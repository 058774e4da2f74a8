import { hash } from 'node:crypto';

import type { Queryable } from '../database/transactions';

/** An address as it was typed on one phone. */
export interface EmailOnPhone {
  email: string;
  phoneKey?: string;
}

// A key is 122 random bits, so a fast hash is enough.
export const phoneKeyHash = (phoneKey?: string) => (phoneKey ? hash('sha256', phoneKey) : null);

/** Notes that this phone has been signed in to the account. Signing out doesn't undo it. */
export async function rememberPhone(database: Queryable, userId: string, phoneKey?: string) {
  const keyHash = phoneKeyHash(phoneKey);
  if (keyHash) await addKnownPhones(database, userId, [keyHash]);
}

export async function addKnownPhones(database: Queryable, userId: string, keyHashes: string[]) {
  await database.query(
    `INSERT INTO known_phones SELECT id, unnest($2::text[]) FROM users WHERE id = $1
     ON CONFLICT DO NOTHING`,
    [userId, keyHashes],
  );
}

export async function knownPhonesOf(database: Queryable, userId: string): Promise<string[]> {
  const { rows } = await database.query<{ keyHash: string }>(
    'SELECT key_hash AS "keyHash" FROM known_phones WHERE user_id = $1',
    [userId],
  );
  return rows.map(({ keyHash }) => keyHash);
}
