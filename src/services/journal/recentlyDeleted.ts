import { dayOf, now, plusDays, type Instant } from '@plumlet/core/calendar/days';
import { DAYS_KEPT_AFTER_DELETION } from '@plumlet/core/records/memory';

import { Problem } from '../problemText';
import type { Account } from '../session/account';
import type { Transaction } from '../store/Database';
import { readRecord } from '../store/RecordStore';
import { selectRecords } from '../store/storedRecord';

/** Most recently deleted first. The server ends their stay, by its own clock. */
export const readRecentlyDeleted = ({ database }: Account) =>
  selectRecords<'memory'>(
    database,
    `WHERE kind = 'memory' AND data ->> 'deletedAt' IS NOT NULL ORDER BY updated_at DESC`,
  );

export const keptUntil = (deletedAt: Instant) =>
  plusDays(dayOf(deletedAt), DAYS_KEPT_AFTER_DELETION);

export const deleteMemory = (account: Account, id: string) =>
  account.database.write((transaction) => setDeletedAt(account, transaction, id, now()));

export const restoreMemory = (account: Account, id: string) =>
  account.database.write((transaction) => setDeletedAt(account, transaction, id, null));

export const deleteForGood = ({ records }: Account, id: string) =>
  records.save({ kind: 'memory', id, data: null });

async function setDeletedAt(
  { records }: Account,
  transaction: Transaction,
  id: string,
  deletedAt: Instant | null,
) {
  const memory = await readRecord(transaction, 'memory', id);
  if (!memory) throw new Problem('That memory was deleted for good.');
  await records.saveIn(transaction, { kind: 'memory', id, data: { deletedAt } });
}
