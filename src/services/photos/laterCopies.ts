import { repeatsPhotosOf, takeBackPhotos } from '@plumlet/core/photos/takeBackPhotos';
import type { Memory } from '@plumlet/core/records/memory';

import type { Account } from '../session/account';
import type { Transaction } from '../store/Database';
import { readMemoryDrafts } from '../store/memoryDrafts';
import { selectRecords, type StoredRecord } from '../store/storedRecord';

/**
 * Takes a deleted memory's photos out of the memories that its author has saved since, and returns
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
  const drafts = await readMemoryDrafts(transaction);

  let memory = deleted.data;
  for (const { id, data } of savedSince) {
    if (!repeatsPhotosOf(memory, data)) continue;
    const hasWordsElsewhere = drafts.some((draft) => draft.id === id);
    const { restored, copy } = takeBackPhotos(memory, data, hasWordsElsewhere);
    await records.saveIn(transaction, { kind: 'memory', id, data: copy });
    memory = restored;
  }
  return memory;
}
