import type { PushResult } from '@plumlet/core/api/sync';

import { actAs, actAsServer, type Transaction } from '../database/transactions';
import { familyOf } from '../family/families';
import { lockSpaces, type SpaceIds } from '../family/spaces';
import { withFollowUps, type Operation, type Storage } from '../jobs/followUps';
import { fileIdsOf, reserveFiles } from '../media/fileRows';
import { queueSpecialMoments } from '../notifications/specialMoments';
import { addToLedger } from '../restore/ledger';
import { predatesRestore, tombstonesForLostLogs } from './afterRestore';
import { Batch } from './Batch';
import { keepCopy } from './keptCopies';
import { readChange, type Change } from './readChange';
import { idsTouchedBy, receive, type Push } from './receive';
import { readRows, writeRows, type RecordRow } from './recordRows';

/** Applies a phone's changes in one transaction, and gives a verdict on each. */
export function push(storage: Storage, userId: string, sent: unknown[]): Promise<PushResult[]> {
  const items = sent.map(readChange);
  const changes = items.filter((item) => 'kind' in item);

  return withFollowUps(storage, async (operation) => {
    const { transaction } = operation;
    const spaces = await lockSpaces(transaction, userId);
    const { state, stored } = await readState(transaction, spaces, changes);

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

/** Reads all that the verdicts depend on. From here on the transaction acts as the user. */
async function readState(transaction: Transaction, spaces: SpaceIds, changes: Change[]) {
  const { personal: userId, shared: familyId } = spaces;
  const memberIds = (await familyOf(transaction, userId))?.members.map(({ id }) => id) ?? [];
  await actAs(transaction, userId);

  const ids = changes.flatMap((change) => idsTouchedBy(change, userId));
  const stored = await readRows(transaction, spaces, ids);
  const storedIds = new Set(stored.map(({ id }) => id));
  const withoutRows = changes.filter(({ id }) => !storedIds.has(id));
  for (const otherId of memberIds.filter((id) => id !== userId)) {
    stored.push(...(await tombstonesForLostLogs(transaction, withoutRows, { userId, otherId })));
  }

  const fileOwners = await reserveFiles(transaction, [...changes, ...stored].flatMap(fileIdsOf));
  const state: Push = {
    userId,
    memberIds,
    familyId,
    fileOwners,
    batch: new Batch(stored),
    copies: [],
  };
  return { state, stored };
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
