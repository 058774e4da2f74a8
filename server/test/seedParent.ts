import { idForAccount } from '../accounts/lostAccounts';
import { startSession } from '../accounts/sessions';
import { USER_COLUMNS } from '../accounts/users';
import { inTransaction } from '../database/transactions';
import { joinFamily } from '../family/joinFamily';
import { createSpace } from '../records/spaces';
import { hashQuickly } from './hashQuickly';

/**
 * Stores a signed-in user, who may start a family or join one. That is several times quicker than
 * the routes, since it mails no code and writes no ledger entry, which only a restore would read.
 */
export async function seedParent(pool, { email, password, displayName, phoneKey, starts, joins }) {
  const passwordHash = await hashQuickly(password);
  return inTransaction(pool, async (transaction) => {
    const id = await idForAccount(transaction, { email, phoneKey });
    const { rows } = await transaction.query(
      `INSERT INTO users (id, email, password_hash, display_name, is_email_confirmed)
       VALUES ($1, $2, $3, $4, false) RETURNING ${USER_COLUMNS}`,
      [id, email, passwordHash, displayName],
    );
    await createSpace(transaction, { id, type: 'personal', ownerId: id });
    if (starts) await createSpace(transaction, { id: starts, type: 'shared', ownerId: id });
    if (joins) await joinFamily(transaction, { userId: id, familyId: joins });
    return { token: await startSession(transaction, id, phoneKey), user: rows[0] };
  });
}
