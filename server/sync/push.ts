import type { PushResult } from '@plumlet/core/api/sync';

import { actAs, actAsServer } from '../database/transactions';
import { familyOf } from '../family/families';
import { lockSpaces, type SpaceIds } from '../family/spaces';
import { withFollowUps, type Operation, type Storage } from '../jobs/followUps';
import { fileIdsOf, reserveFiles } from '../media/fileRows';
import { queueSpecialMoments } from '../notifications/specialMoments';
import { addToLedger } from '../restore/ledger';
import { predatesRestore } from './afterRestore';
import { Batch } from './Batch';
import { keepCopy } from './keptCopies';
import { readChange } from './readChange';
import { idsTouchedBy, receive, type Push } from './receive';
import { readRows, writeRows, type RecordRow } from './recordRows';

/** Applies a phone's changes in one transaction, and gives a verdict on each. */
export function push(storage: Storage, userId: string, sent: unknown[]): Promise<PushResult[]> {
  const items = sent.map(readChange);
  const changes = items.filter((item) => 'kind' in item);

  return withFollowUps(storage, async (operation) => {
    const { transaction } = operation;
    const spaces = await lockSpaces(transaction, userId);
    const family = await familyOf(transaction, userId);
    await actAs(transaction, userId);

    const ids = changes.flatMap((change) => idsTouchedBy(change, userId));
    const stored = await readRows(transaction, spaces, ids);
    const state: Push = {
      userId,
      memberIds: family?.members.map(({ id }) => id) ?? [],
      familyId: spaces.shared,
      batch: new Batch(stored),
      fileOwners: await reserveFiles(transaction, [...changes, ...stored].flatMap(fileIdsOf)),
      copies: [],
    };

    const results = items.map((item) => ('kind' in item ? receive(item, state) : item));

    const written = state.batch.changedRows();
    await writeRows(transaction, spaces, written);
    for (const copy of state.copies) await keepCopy(transaction, copy, userId);
    const news = written.filter((row) => !predatesRestore(row));
    await queueSpecialMoments(transaction, userId, { before: stored, after: news });
    await noteWithdrawals(operation, spaces, written);
    return results;
  });
}

async function noteWithdrawals(operation: Operation, spaces: SpaceIds, rows: RecordRow[]) {
  const { personal: userId, shared: familyId } = spaces;
  const records = rows
    .filter(({ space, withdrawn }) => space === 'shared' && withdrawn)
    .map(({ kind, id, updatedAt }) => ({ kind, id, updatedAt }));
  if (!familyId || records.length === 0) return;
  await actAsServer(operation.transaction);
  await addToLedger(operation, { type: 'withdrew', userId, familyId, records });
}
