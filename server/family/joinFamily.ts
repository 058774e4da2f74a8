import type { Transaction } from '../database/transactions';
import { keptFromFormerFamily } from '../sync/formerFamily';
import { selectRows, writeRows, type RecordRow } from '../sync/recordRows';
import { familyOf } from './families';

/** Makes a user the family's partner. Both parents must be held. */
export async function joinFamily(transaction: Transaction, userId: string, familyId: string) {
  const ownGarden = await familyOf(transaction, userId);
  if (ownGarden) await closeOwnGarden(transaction, userId, ownGarden.id);
  await transaction.query(
    `INSERT INTO members (user_id, space_id, space_type) VALUES ($1, $2, 'shared')`,
    [userId, familyId],
  );
}

/** Someone who began alone keeps all of that garden, as private. */
async function closeOwnGarden(transaction: Transaction, userId: string, gardenId: string) {
  const rows = await selectRows(transaction, 'space_id = $1 AND data IS NOT NULL', [gardenId]);
  const kept = rows.map((row): RecordRow => ({
    ...row,
    ...keptFromFormerFamily(row, gardenId),
    space: 'personal',
    authorId: userId,
    editorId: userId,
  }));
  await writeRows(transaction, { personal: userId, shared: null }, kept);
  await transaction.query('DELETE FROM spaces WHERE id = $1', [gardenId]);
}
