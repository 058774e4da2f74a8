import { isCopyOf, takeBackPhotos } from '@plumlet/core/photos/takeBackPhotos';
import type { Memory } from '@plumlet/core/records/memory';

import { readAddedLines } from '../journal/addedLines';
import type { Account } from '../session/account';
import type { Transaction } from '../store/Database';
import { readMemoryDrafts } from '../store/memoryDrafts';
import { selectRecords, type StoredRecord } from '../store/storedRecord';

/**
 * Takes a deleted memory's photos out of the copies that its author has saved since, and returns
 * it with the words that came along. A photo that was in two memories before then stays in both.
 */
export async function takeBackFromCopies(
  transaction: Transaction,
  { records, userId }: Account,
  deleted: StoredRecord<'memory'>,
): Promise<Memory> {
  const savedSince = await selectRecords<'memory'>(
    transaction,
    `WHERE kind = 'memory' AND entry_type = 'photo' AND author_id = ? AND updated_at > ?
     ORDER BY happened_at`,
    [userId, deleted.updatedAt],
  );

  let memory = deleted.data;
  for (const { id, data } of savedSince) {
    if (!isCopyOf(memory, data) || (await hasWordsElsewhere(transaction, id))) continue;
    const { restored, copy } = takeBackPhotos(memory, data);
    await records.saveIn(transaction, { kind: 'memory', id, data: copy });
    memory = restored;
  }
  return memory;
}

/** An unfinished edit and the other parent's lines both need the memory that they were written for. */
async function hasWordsElsewhere(transaction: Transaction, memoryId: string) {
  const drafts = await readMemoryDrafts(transaction);
  const lines = await readAddedLines(transaction, [memoryId]);
  return lines.length > 0 || drafts.some(({ id }) => id === memoryId);
}
