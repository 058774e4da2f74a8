import type { PushResult } from '@plumlet/core/api/sync';
import { isSameData } from '@plumlet/core/merge/fields';
import { isImported } from '@plumlet/core/records/anyRecord';
import { rulesOf } from '@plumlet/core/records/kinds';

import type { RecordRow } from '../../records/RecordRow';
import { baseOf } from '../baseOf';
import type { Batch, Sender } from '../Batch';
import type { Change } from '../Change';
import { refusalOf } from '../refusalOf';
import { asPrivate } from '../amendChange';
import { createRecord, mergeIntoRecord, replaceRecord } from '../storeChange';
import { stale } from '../verdicts';

// After a restore from backup, phones hold versions that the server once accepted and has lost.
// Those and the backup's rows are one line of history, in which the later version replaces the
// earlier and nothing has crossed. Only what was edited since the restore can cross them.

/** A version that is sent again, or an edit of a record that the server has lost altogether. */
export const isFromBeforeRestore = (change: Change, batch: Batch) =>
  change.resentFrom !== null || (change.baseUpdatedAt !== null && !batch.current(change.id));

export function applyFromBeforeRestore(sent: Change, batch: Batch): PushResult {
  const { sender } = batch;
  const current = batch.current(sent.id);
  const refusal = current && refusalOf(sent, current, sender);
  if (refusal) return refusal;
  if (current?.withdrawn && current.authorId !== sender.userId) return stale(current);

  const change = wasWithdrawnLater(sent, batch) ? asPrivate(sent) : sent;
  const isResent = change.resentFrom !== null;
  const restoredVersion = isResent ? change.updatedAt : change.baseUpdatedAt;
  const restored = { restoredVersion, isFromBeforeRestore: isResent };

  if (!current || current.withdrawn) {
    return createRecord(change, batch, { ...restored, authorId: authorOf(change, sender) });
  }
  if (isContainedIn(current, change)) return stale(current);
  if (current.isFromBeforeRestore) return replaceRecord(change, current, batch, restored);

  const base = baseOf({ ...change, baseUpdatedAt: current.restoredVersion }, current);
  return mergeIntoRecord(change, { current: { ...current, restoredVersion }, base }, batch);
}

/** The restore step has put back the tombstone that the record left when it turned private. */
function wasWithdrawnLater(change: Change, batch: Batch): boolean {
  const tombstone = batch.inSpace('shared', change.id);
  return (
    change.space === 'shared' && !!tombstone?.withdrawn && change.updatedAt < tombstone.updatedAt
  );
}

function isContainedIn(current: RecordRow, change: Change): boolean {
  if (isImported(change) && !isImported(current)) return true;
  if (change.updatedAt !== current.restoredVersion)
    return change.updatedAt < (current.restoredVersion ?? '');
  // The restore step's own edit of a row can have the stamp of a version that was lost.
  return !current.isFromBeforeRestore || isSameData(change.kind, change.data, current.data);
}

/** Either parent can bring back an entry that the other began. */
function authorOf({ kind, space, firstAuthorId }: Change, { userId, memberIds }: Sender) {
  if (space === 'personal' || rulesOf(kind).onlyAuthorEdits) return userId;
  return memberIds.find((id) => id === firstAuthorId) ?? null;
}
