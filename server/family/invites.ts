import { randomInt } from 'node:crypto';

import {
  INVITE_ALPHABET,
  INVITE_CODE_LENGTH,
  INVITE_DAYS,
  type Invite,
} from '@plumlet/core/api/family';

import { storableText } from '../database/storableText';
import type { Queryable, Transaction } from '../database/transactions';
import { notFound, Refusal } from '../http/refusals';
import { lockMemberships } from '../records/spaces';
import { familyOf, lockFamily, partnerOf } from './families';

const newCode = () =>
  Array.from({ length: INVITE_CODE_LENGTH }, () =>
    INVITE_ALPHABET.charAt(randomInt(INVITE_ALPHABET.length)),
  ).join('');

/** Replaces the family's earlier invite, if it has one. */
export async function createInvite(transaction: Transaction, userId: string) {
  const family = await lockFamily(transaction, userId);
  if (!family) throw notFound();
  if (partnerOf(family)) throw new Refusal(409, 'family_full', 'A garden has room for two.');

  const { rows } = await transaction.query<Invite>(
    `INSERT INTO invites VALUES ($1, $2, now() + $3 * interval '24 hours')
     ON CONFLICT (family_id) DO UPDATE SET code = excluded.code, expires_at = excluded.expires_at
     RETURNING code, expires_at AS "expiresAt"`,
    [family.id, newCode(), INVITE_DAYS],
  );
  return rows[0];
}

export async function liveInviteOf(database: Queryable, ownerId: string): Promise<Invite | null> {
  const { rows } = await database.query<Invite>(
    `SELECT code, expires_at AS "expiresAt" FROM invites JOIN spaces ON id = family_id
     WHERE owner_id = $1 AND expires_at > now()`,
    [ownerId],
  );
  return rows[0] ?? null;
}

export async function cancelInvite(database: Queryable, ownerId: string) {
  await database.query('DELETE FROM invites USING spaces WHERE id = family_id AND owner_id = $1', [
    ownerId,
  ]);
}

/** Uses up a code, and returns the id of the family that the user may now enter. */
export async function consumeInvite(transaction: Transaction, userId: string, code: string) {
  const ownerId = await senderOf(transaction, code);
  await lockMemberships(transaction, [userId, ownerId]);
  // Of several people with one code, all but the first find it gone by now.
  const { rows } = await transaction.query<{ family_id: string }>(
    'DELETE FROM invites WHERE code = $1 RETURNING family_id',
    [code],
  );
  if (!rows[0]) throw noLongerValid();

  if (ownerId === userId) {
    throw new Refusal(409, 'own_invite', 'This is your own code. It’s for your partner to enter.');
  }
  const currentFamily = await familyOf(transaction, userId);
  if (currentFamily && partnerOf(currentFamily)) {
    throw new Refusal(409, 'already_sharing', 'You already share a garden with someone.');
  }
  return rows[0].family_id;
}

async function senderOf(database: Queryable, code: string): Promise<string> {
  const { rows } = await database.query<{ owner_id: string }>(
    'SELECT owner_id FROM invites JOIN spaces ON id = family_id WHERE code = $1 AND expires_at > now()',
    [storableText(code)],
  );
  if (!rows[0]) throw noLongerValid();
  return rows[0].owner_id;
}

/** The one answer for a code that is expired, used or unknown. */
const noLongerValid = () =>
  new Refusal(404, 'invite_invalid', 'Sorry, invite no longer valid. Ask for a new code.');
