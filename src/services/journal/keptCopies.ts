import type { Database, Queryable } from '../store/Database';
import { PhoneValue } from '../store/PhoneValue';
import { selectRecords } from '../store/storedRecord';

export const seenCopyIds = new PhoneValue<string[]>('seenCopyIds');

/** A private memory that keeps what lost a merge in this record, until the parent has been led to it. */
export async function readUnseenCopy(database: Queryable, recordId: string) {
  const seenIds = (await seenCopyIds.read(database)) ?? [];
  const copies = await selectRecords<'memory'>(
    database,
    `INDEXED BY kept_copies WHERE kind = 'memory' AND data ->> 'keptFromId' = ?
       AND space = 'personal' AND entry_type IS NOT NULL`,
    [recordId],
  );
  return copies.find(({ id }) => !seenIds.includes(id)) ?? null;
}

export const markCopySeen = (database: Database, id: string) =>
  database.write(async (transaction) =>
    seenCopyIds.write(transaction, [...((await seenCopyIds.read(transaction)) ?? []), id]),
  );

/** The record that a copy was kept from, of whatever kind. */
export async function readOriginal(database: Queryable, keptFromId: string) {
  const [record] = await selectRecords(database, 'WHERE id = ? AND data IS NOT NULL', [keptFromId]);
  return record ?? null;
}
