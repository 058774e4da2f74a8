import { dayOf, now, plusDays, type Instant } from '@plumlet/core/calendar/days';
import { DAYS_KEPT_AFTER_DELETION } from '@plumlet/core/records/memory';

import { takeBackFromCopies } from '../photos/laterCopies';
import { Problem } from '../problemText';
import type { Account } from '../session/account';
import type { Transaction } from '../store/Database';
import { readRecord } from '../store/RecordStore';
import { selectRecords } from '../store/storedRecord';

/** Most recently deleted first. The server purges them, by its own clock. */
export const readRecentlyDeleted = ({ database }: Account) =>
  selectRecords<'memory'>(
    database,
    `WHERE kind = 'memory' AND data ->> 'deletedAt' IS NOT NULL ORDER BY updated_at DESC`,
  );

export const keptUntil = (deletedAt: Instant) =>
  plusDays(dayOf(deletedAt), DAYS_KEPT_AFTER_DELETION);

export const deleteMemory = ({ database, records }: Account, id: string) =>
  database.write(async (transaction) => {
    await requireMemory(transaction, id);
    await records.saveIn(transaction, { kind: 'memory', id, data: { deletedAt: now() } });
  });

export const restoreMemory = (account: Account, id: string) =>
  account.database.write(async (transaction) => {
    const deleted = await requireMemory(transaction, id);
    if (!deleted.data.deletedAt) return;
    const data = { ...(await takeBackFromCopies(transaction, account, deleted)), deletedAt: null };
    await account.records.saveIn(transaction, { kind: 'memory', id, data });
  });

export const deleteForGood = ({ records }: Account, id: string) =>
  records.save({ kind: 'memory', id, data: null });

async function requireMemory(transaction: Transaction, id: string) {
  const memory = await readRecord(transaction, 'memory', id);
  if (!memory) throw new Problem('That memory was deleted for good.');
  return memory;
}
