import type { RecordData } from '@plumlet/core/records/kinds';

import type { Account } from '../session/account';
import type { Queryable } from '../store/Database';
import type { Write } from '../store/RecordStore';
import { selectRecords, type StoredRecord } from '../store/storedRecord';

export type BabyLogKind = 'careEntry' | 'growthEntry';

export async function readEntry<K extends BabyLogKind>(database: Queryable, kind: K, id: string) {
  const where = 'WHERE id = ? AND kind = ? AND data IS NOT NULL';
  const [entry] = await selectRecords<K>(database, where, [id, kind]);
  return entry ?? null;
}

/**
 * Saves a form. Of an entry that it opened, only the fields that were changed are written, so that
 * adding a note can't restart a timer which the other parent has stopped meanwhile.
 */
export function saveEntry<K extends BabyLogKind>(
  { database, records, newId }: Account,
  kind: K,
  opened: StoredRecord<K> | null,
  edited: RecordData<K>,
): Promise<void> {
  if (!opened) return records.save({ kind, id: newId(), data: edited } as Write);

  const before: Record<string, unknown> = opened.data;
  // A form gives null, '' or false for a field that the record left out.
  const changes = Object.entries(edited).filter(
    ([field, value]) => (value || null) !== (before[field] || null),
  );
  return database.write(async (transaction) => {
    const current = (await readEntry(transaction, kind, opened.id)) ?? opened;
    const data = { ...current.data, ...Object.fromEntries(changes) };
    await records.saveIn(transaction, { kind, id: opened.id, data } as Write);
  });
}
