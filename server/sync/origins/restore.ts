import type { PushResult } from '@plumlet/core/api/sync';
import { isImported } from '@plumlet/core/records/anyRecord';

import { asVersion, hasHadVersion } from '../../records/history';
import type { RecordRow } from '../../records/RecordRow';
import { withoutFiles } from '../../records/withoutFiles';
import { asPrivate, hiddenFileIdsOf } from '../amendChange';
import { baseOf } from '../baseOf';
import type { Batch, Sender } from '../Batch';
import { isOwnMemory, type Change } from '../Change';
import { refusalOf } from '../refusalOf';
import { createRecord, mergeIntoRecord, replaceImport, replaceRecord } from '../storeChange';
import { stale } from '../verdicts';

// After a restore from backup, phones hold versions that the server once accepted and has lost.
// Those and the backup's rows are one line of history, in which the later version replaces the
// earlier and nothing has crossed. Only what was edited since the restore can cross them.

/** A version that is sent again, or an edit of a record that the server has lost altogether. */
export const isFromBeforeRestore = (change: Change, batch: Batch) =>
  change.resentFrom !== null || (change.baseUpdatedAt !== null && !batch.current(change.id));

export function applyFromBeforeRestore(change: Change, batch: Batch): PushResult {
  const current = batch.current(change.id);
  if (current && wasWithdrawnByOtherParent(change, current, batch.sender)) return stale(current);

  const refusal = current && refusalOf(change, current, batch.sender.userId);
  return refusal ?? storeLostVersion(change, batch);
}

/** The other parent took it out of the family's space, and it wasn't shared again after that. */
export function wasWithdrawnByOtherParent(change: Change, current: RecordRow, sender: Sender) {
  const wasSharedAgain = current.isFromBeforeRestore && change.updatedAt > current.updatedAt;
  return current.withdrawn && current.authorId !== sender.userId && !wasSharedAgain;
}

/** Gives a version that the sender may store its place in the record's history. */
export function storeLostVersion(sent: Change, batch: Batch): PushResult {
  const current = batch.current(sent.id);
  const { change, marks } = asStorable(sent, batch);

  if (!current || current.withdrawn) {
    return createRecord(change, batch, { ...marks, authorId: authorOf(change, batch.sender) });
  }
  if (isImported(current) && !isImported(change)) {
    return replaceImport(change, current, batch, marks);
  }
  if (alreadyIncludes(current, change)) return stale(current);
  if (current.isFromBeforeRestore) return replaceRecord(change, current, batch, marks);

  // The row was edited since the restore. Both went on from the version that the restore left.
  const base = baseOf({ ...change, baseUpdatedAt: current.restoredVersion }, current);
  const marked = { ...current, restoredVersion: marks.restoredVersion };
  return mergeIntoRecord(change, { current: marked, base }, batch);
}

interface Storable {
  change: Change;
  /** What its row tells the versions that other phones have yet to send. */
  marks: Pick<RecordRow, 'restoredVersion' | 'isFromBeforeRestore'>;
}

/** The version without whatever has stopped being shared since it was written. */
function asStorable(sent: Change, batch: Batch): Storable {
  const change = wasWithdrawnLater(sent, batch) ? asPrivate(sent) : sent;

  const hiddenIds = change.space === 'shared' ? hiddenFileIdsOf(change, batch) : [];
  if (hiddenIds.length > 0) {
    // The other parent's phone can list those photos again, so this mustn't replace its version.
    const restoredVersion = batch.current(change.id)?.restoredVersion ?? null;
    return {
      change: { ...change, data: withoutFiles(change, hiddenIds), isAmended: true },
      marks: { restoredVersion, isFromBeforeRestore: false },
    };
  }

  const marks = change.resentFrom
    ? { restoredVersion: change.updatedAt, isFromBeforeRestore: true }
    : { restoredVersion: change.baseUpdatedAt, isFromBeforeRestore: false };
  return { change, marks };
}

/** The restore step has put back the tombstone that the record left when it turned private. */
function wasWithdrawnLater({ id, space, updatedAt }: Change, batch: Batch): boolean {
  const tombstone = batch.inSpace('shared', id);
  return space === 'shared' && !!tombstone?.withdrawn && updatedAt < tombstone.updatedAt;
}

/** Either parent can bring back a record that the other began. */
function authorOf(change: Change, { userId, memberIds }: Sender): string | null {
  if (change.space === 'personal' || isOwnMemory(change, userId)) return userId;
  return memberIds.find((id) => id === change.firstAuthorId) ?? null;
}

function alreadyIncludes(current: RecordRow, change: Change): boolean {
  // What was typed or deleted beats an import, whatever the clocks say.
  if (isImported(change) && !isImported(current)) return true;
  if (change.updatedAt < (current.restoredVersion ?? '')) return true;
  // An equal stamp isn't enough: the restore step's own edit of a row can have that of a lost one.
  return hasHadVersion(current, asVersion(change));
}
