import { wordsIn } from '@plumlet/core/merge/losses';
import { fileIdsOf } from '@plumlet/core/records/anyRecord';

import type { Transaction } from '../database/transactions';
import type { CopyInLedger } from '../ledger/ledger';
import type { Batch } from './Batch';
import type { Change } from './Change';
import { copyOf } from './keptCopies';

// A phone that hadn't pulled its kept copy before a restore still has the version that lost. Sent
// again, that looks like any older version, so the ledger says which of them had a copy.

export async function noteLostCopies(transaction: Transaction, copies: CopyInLedger[]) {
  await transaction.query(
    `INSERT INTO lost_copies SELECT users.id, copy
     FROM jsonb_array_elements($1) AS copy JOIN users ON users.id = (copy ->> 'keeperId')::uuid`,
    [JSON.stringify(copies)],
  );
}

export async function remakeLostCopies(transaction: Transaction, changes: Change[], batch: Batch) {
  const { userId, isAfterRestore } = batch.sender;
  if (!isAfterRestore) return;
  const { rows } = await transaction.query<{ copy: CopyInLedger }>(
    'SELECT copy FROM lost_copies WHERE keeper_id = $1',
    [userId],
  );
  for (const { id, recordId, updatedAt, keys, fileIds } of rows.map(({ copy }) => copy)) {
    const version = changes.find((change) => change.id === recordId && change.data);
    if (!version) continue;
    const words = wordsIn(version.kind, version.data);
    const part = {
      words: keys.flatMap((key) => words.get(key) ?? []),
      fileIds: fileIds.filter((fileId) => fileIdsOf(version).includes(fileId)),
    };
    const row = copyOf({ ...version, updatedAt }, part, userId);
    // Marked so, it gives way to what another phone has done with it since.
    if (row.id === id)
      batch.keptCopies.push({ keeperId: userId, row: { ...row, isFromBeforeRestore: true } });
  }
}
