import type { Transaction } from '../database/transactions';

/**
 * Which of these memories the acting user may hear about now: those that are still special and
 * shared with them, and none if they have turned notifications off.
 */
export async function stillWanted(transaction: Transaction, memoryIds: string[]) {
  const { rows } = await transaction.query<{ id: string }>(
    `SELECT records.id FROM members JOIN records USING (space_id)
     WHERE members.space_type = 'shared' AND records.id = ANY($1) AND data -> 'special' = 'true'
       AND NOT EXISTS (
         SELECT FROM records
         WHERE space_id = acting_user() AND id = 'settings' AND data -> 'notifications' = 'false'
       )`,
    [memoryIds],
  );
  return new Set(rows.map(({ id }) => id));
}
