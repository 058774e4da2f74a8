import type { ChangeData } from '@plumlet/core/api/sync';
import type { Fields } from '@plumlet/core/merge/fields';
import { lossesOf } from '@plumlet/core/merge/losses';

import { idDerivedFrom } from '../database/derivedId';
import { actAs, type Transaction } from '../database/transactions';
import { keptMemory } from '../records/keptMemory';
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
      const part = {
        words: lost.words.filter(({ key }) => writerOf(key) === keeperId).map(({ text }) => text),
        fileIds: lost.fileIds.filter((id) => batch.fileOwners.get(id) === keeperId),
      };
      const id = idDerivedFrom(version.id, keeperId, part);
      const data = { ...keptMemory(version, part), keptFromId: version.id };
      const copy = { ...version, kind: 'memory', id, space: 'personal', data } as const;
      batch.keptCopies.push({ keeperId, row: firstVersion(copy, keeperId) });
    }
  }

  keepFrom(change, () => userId);
  keepFrom(merge.current, (key) => lastEditOf(merge.current, key).by ?? userId);
}

export async function storeKeptCopies(transaction: Transaction, { keptCopies }: Batch) {
  for (const { keeperId, row } of keptCopies) {
    const spaces = { personal: keeperId, shared: null };
    await actAs(transaction, keeperId, async () => {
      const [alreadyKept] = await readRows(transaction, spaces, [row.id]);
      if (!alreadyKept) await writeRows(transaction, spaces, [row]);
    });
  }
}
