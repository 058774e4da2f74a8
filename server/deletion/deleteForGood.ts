import { withFollowUps, type Storage } from '../jobs/followUps';
import { addToLedger } from '../ledger/ledger';
import { SetupError } from '../settings';
import { deleteAccount } from './deleteAccount';

/** Deletes an account so that not even a restore brings it back. */
export function deleteForGood(storage: Storage, userId: string) {
  return withFollowUps(storage, async (operation) => {
    await deleteAccount(operation, userId);
    await addToLedger(operation, { type: 'deletedAccount', userId });
  });
}

/** For a request that reaches the operator. An unconfirmed address may be a stranger's. */
export async function deleteByEmail(storage: Storage, email: string) {
  const { rows } = await storage.pool.query<{ id: string }>(
    'SELECT id FROM users WHERE email = $1 AND is_email_confirmed',
    [email.trim().toLowerCase()],
  );
  if (!rows[0]) throw new SetupError('No account has confirmed that email address.');
  await deleteForGood(storage, rows[0].id);
}
