import type { PushReply, PushResult } from '@plumlet/core/api/sync';
import { fileIdsOf } from '@plumlet/core/records/anyRecord';
import { rulesOf } from '@plumlet/core/records/kinds';

import { actAs, type Transaction } from '../database/transactions';
import { familyOf } from '../family/families';
import { withFollowUps, type Operation, type Storage } from '../jobs/followUps';
import { addToLedger } from '../ledger/ledger';
import { queueSpecialMoments } from '../notifications/specialMoments';
import { reserveFiles } from '../records/fileRows';
import { readRows, writeRows } from '../records/recordRows';
import { lockSpaces, type SpaceIds } from '../records/spaces';
import { withdrawFiles } from '../records/withdrawFiles';
import { hiddenFromNewPartner, memoryIdsOf } from './amendChange';
import { Batch, type Sender } from './Batch';
import { isOthersMemory, type Change } from './Change';
import { wasRestored, type Cursor } from './cursor';
import { idsToLoad } from './idsToLoad';
import { storeKeptCopies } from './keptCopies';
import { remakeLostCopies } from './lostCopies';
import { applyEdit } from './origins/edit';
import { applyFromFormerFamily, isFromFormerFamily, keptIdOf } from './origins/formerFamily';
import { applyOthersMemory } from './origins/othersMemory';
import { applyToRenamed, isOfRenamed, renamedIdOf } from './origins/renamed';
import { applyFromBeforeRestore, isFromBeforeRestore } from './origins/restore';
import { readChange } from './readChange';
import { readLostTombstones } from './readLostTombstones';
import { withinQuota } from './recordQuota';
import { lookForFilesInStore, releaseUnlistedFiles, returnFilesToAuthor } from './resentFiles';
import { readUnpulledCopies } from './unpulledCopies';
import { withSyncId } from './withSyncId';

/** Applies a phone's changes in one transaction, and gives a verdict on each. */
export function push(
  storage: Storage,
  userId: string,
  sent: unknown[],
  { cursor, syncId }: { cursor?: Cursor | null; syncId?: string } = {},
): Promise<PushReply> {
  const items = sent.map((item) => readChange(item, userId));
  const changes = items.filter((item) => 'kind' in item);

  return withFollowUps(storage, async (operation) => {
    const { transaction } = operation;
    const spaces = await lockSpaces(transaction, userId);
    const batch = await readBatch(transaction, spaces, changes);
    const apply = await withinQuota(transaction, spaces, applyByOrigin);

    const results = items.map((item) =>
      'kind' in item ? apply(hiddenFromNewPartner(item, batch), batch) : item,
    );

    const written = withSyncId(batch, changes, syncId);
    await actAs(transaction, userId, () => writeRows(transaction, spaces, written));
    await returnFilesToAuthor(transaction, batch);
    await remakeLostCopies(transaction, changes, batch);
    await storeKeptCopies(operation, batch);
    await releaseUnlistedFiles(transaction, changes, batch);
    await lookForFilesInStore(operation, changes, batch);
    const edited = written.filter((row) => !row.isFromBeforeRestore);
    await queueSpecialMoments(transaction, userId, { before: batch.storedRows, after: edited });
    await finishWithdrawals(operation, batch);

    if (!cursor || !results.some((result) => 'current' in result)) return { results };
    const newIds = changes.flatMap((change) => newIdsOf(change, batch.sender));
    const kept = await actAs(transaction, userId, () =>
      readUnpulledCopies(transaction, userId, { cursor, newIds }),
    );
    return { results, kept };
  });
}

/** Each origin has one handler, in `origins/`. Nearly every change is an ordinary edit. */
function applyByOrigin(change: Change, batch: Batch): PushResult {
  if (isOfRenamed(change, batch)) return applyToRenamed(change, batch);
  if (isFromFormerFamily(change, batch.sender)) return applyFromFormerFamily(change, batch);
  if (isOthersMemory(change, batch.sender.userId)) return applyOthersMemory(change, batch);
  if (isFromBeforeRestore(change, batch)) return applyFromBeforeRestore(change, batch);
  return applyEdit(change, batch);
}

/** The ids that a change may be stored under, in place of its own. */
const newIdsOf = (change: Change, sender: Sender) => [
  ...(isFromFormerFamily(change, sender) ? [keptIdOf(change, sender.userId)] : []),
  ...(change.space === 'personal' ? [renamedIdOf(change, sender.userId)] : []),
];

async function readBatch(transaction: Transaction, spaces: SpaceIds, changes: Change[]) {
  const { personal: userId, shared: familyId } = spaces;
  const memberIds = (await familyOf(transaction, userId))?.members.map(({ id }) => id) ?? [];
  const isAfterRestore =
    changes.some(({ resentFrom }) => resentFrom) && (await wasRestored(transaction));
  const sender = { userId, familyId, memberIds, isAfterRestore };
  const ids = changes.flatMap((change) => [
    change.id,
    ...memoryIdsOf(change),
    ...newIdsOf(change, sender),
  ]);
  // Whatever its size, a record can be deleted.
  const isOneDeletion = changes.length === 1 && !changes[0]?.data;
  const storedIds = isOneDeletion ? ids : await idsToLoad(transaction, spaces, ids);

  const { rows, fileOwners } = await actAs(transaction, userId, async () => {
    const rows = await readRows(transaction, spaces, storedIds);
    const fileOwners = await reserveFiles(transaction, [...changes, ...rows].flatMap(fileIdsOf));
    return { rows, fileOwners };
  });
  const lostTombstones = await readLostTombstones(transaction, sender, { changes, rows });
  return new Batch(sender, [...rows, ...lostTombstones], fileOwners);
}

/** For the records that left the family's space: their files follow, and a restore mustn't undo it. */
async function finishWithdrawals(operation: Operation, batch: Batch) {
  const { userId, familyId } = batch.sender;
  const records = batch
    .changedRows()
    .filter(
      ({ kind, space, data, withdrawn }) =>
        space === 'shared' && (withdrawn || (rulesOf(kind).onlyAuthorEdits && !data)),
    )
    .map(({ kind, id, updatedAt }) => ({ kind, id, updatedAt }));
  if (!familyId || records.length === 0) return;
  // A record that this push deleted lists its files only in the row that was stored.
  const versions = records.flatMap(({ id }) =>
    batch.storedRows.filter((row) => row.id === id).concat(batch.current(id) ?? []),
  );
  const fileIds = [...new Set(versions.flatMap(fileIdsOf))];
  await withdrawFiles(operation.transaction, { userId, familyId }, fileIds);
  await addToLedger(operation, { type: 'withdrew', userId, familyId, records, fileIds });
}
