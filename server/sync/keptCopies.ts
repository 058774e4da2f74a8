import type { ChangeData } from '@plumlet/core/api/sync';
import type { Fields } from '@plumlet/core/merge/fields';
import { lossesOf } from '@plumlet/core/merge/losses';

import { idDerivedFrom } from '../database/derivedId';
import { actAs } from '../database/transactions';
import type { Operation } from '../jobs/followUps';
import { addToLedger, type CopyInLedger } from '../ledger/ledger';
import { keptMemory, type Part } from '../records/keptMemory';
import type { RecordRow } from '../records/RecordRow';
import { readRows, writeRows } from '../records/recordRows';
import { lastEditOf } from '../records/fieldEdits';
import { firstVersion } from '../records/versions';
import type { Batch } from './Batch';
import type { Change } from './Change';

interface Merge {
  current: RecordRow;
  base: Fields;
  merged: ChangeData;
}

/** Gives each parent a private memory of the words and files of theirs that a merge leaves out. */
export function keepLosses(change: Change, merge: Merge, batch: Batch) {
  const { userId } = batch.sender;

  function keepFrom(version: Change | RecordRow, writerOf: (key: string) => string) {
    const lost = lossesOf(version.kind, version.data, merge);
    const ownerIds = lost.fileIds.flatMap((id) => batch.fileOwners.get(id) ?? []);
    for (const keeperId of new Set([...lost.words.map(({ key }) => writerOf(key)), ...ownerIds])) {
      const words = lost.words.filter(({ key }) => writerOf(key) === keeperId);
      const fileIds = lost.fileIds.filter((id) => batch.fileOwners.get(id) === keeperId);
      const row = copyOf(version, { words: words.map(({ text }) => text), fileIds }, keeperId);
      const keys = words.map(({ key }) => key);
      const { id, updatedAt } = row;
      const inLedger = { id, updatedAt, keeperId, recordId: version.id, keys, fileIds };
      batch.keptCopies.push({ keeperId, row, inLedger });
    }
  }

  keepFrom(change, () => userId);
  keepFrom(merge.current, (key) => lastEditOf(merge.current, key).by ?? userId);
}

export function copyOf(version: Change | RecordRow, part: Part, keeperId: string): RecordRow {
  const id = idDerivedFrom(version.id, keeperId, part);
  const data = { ...keptMemory(version, part), keptFromId: version.id };
  return firstVersion({ ...version, kind: 'memory', id, space: 'personal', data }, keeperId);
}

export async function storeKeptCopies(operation: Operation, { keptCopies }: Batch) {
  const { transaction } = operation;
  const stored: CopyInLedger[] = [];
  for (const { keeperId, row, inLedger } of keptCopies) {
    const spaces = { personal: keeperId, shared: null };
    await actAs(transaction, keeperId, async () => {
      const [alreadyKept] = await readRows(transaction, spaces, [row.id]);
      if (alreadyKept) return;
      await writeRows(transaction, spaces, [row]);
      if (inLedger) stored.push(inLedger);
    });
  }
  if (stored.length > 0) await addToLedger(operation, { type: 'keptCopies', copies: stored });
}
