import type { Family } from '@plumlet/core/api/sync';

import { prepared } from '../database/prepared';
import type { Queryable, Transaction } from '../database/transactions';
import { lockMemberships } from '../records/spaces';

export async function familyOf(database: Queryable, userId: string): Promise<Family | null> {
  const { rows } = await database.query<Family>(
    prepared(
      `SELECT spaces.id, owner_id AS "ownerId", (
       SELECT json_agg(json_build_object('id', id, 'displayName', display_name) ORDER BY created_at)
       FROM members JOIN users ON users.id = user_id WHERE space_id = spaces.id
     ) AS members
     FROM members JOIN spaces ON spaces.id = space_id
     WHERE user_id = $1 AND space_type = 'shared'`,
      [userId],
    ),
  );
  return rows[0] ?? null;
}

/** The id of the member who isn't the owner. */
export const partnerOf = ({ members, ownerId }: Family) =>
  members.find(({ id }) => id !== ownerId)?.id ?? null;

/** The user's family, in which nobody can write, join or leave until the transaction ends. */
export async function lockFamily(transaction: Transaction, userId: string): Promise<Family | null> {
  const idsIn = (family: Family | null) => family?.members.map(({ id }) => id) ?? [userId];
  const locked = idsIn(await familyOf(transaction, userId));
  await lockMemberships(transaction, locked);

  const family = await familyOf(transaction, userId);
  const someoneJoinedMeanwhile = idsIn(family).some((id) => !locked.includes(id));
  return someoneJoinedMeanwhile ? lockFamily(transaction, userId) : family;
}
