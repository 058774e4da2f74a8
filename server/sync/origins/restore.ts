import type { PushResult } from '@plumlet/core/api/sync';
import { isImported } from '@plumlet/core/records/anyRecord';
import { rulesOf } from '@plumlet/core/records/kinds';

import { asVersion, hasHadVersion } from '../../records/history';
import type { RecordRow } from '../../records/RecordRow';
import { withoutFiles } from '../../records/withoutFiles';
import { baseOf } from '../baseOf';
import type { Batch, Sender } from '../Batch';
import type { Change } from '../Change';
import {
  addNewerPhotos,
  isOthersMemory,
  keepNewerVersionForAuthor,
  mayBringBack,
} from '../othersMemory';
import { refusalOf } from '../refusalOf';
import { asPrivate, hiddenFileIdsOf } from '../amendChange';
import { createRecord, mergeIntoRecord, replaceRecord } from '../storeChange';
import { stale } from '../verdicts';

// After a restore from backup, phones hold versions that the server once accepted and has lost.
// Those and the backup's rows are one line of history, in which the later version replaces the
// earlier and nothing has crossed. Only what was edited since the restore can cross them.

/** A version that is sent again, or an edit of a record that the server has lost altogether. */
export const isFromBeforeRestore = (change: Change, batch: Batch) =>
  change.resentFrom !== null || (change.baseUpdatedAt !== null && !batch.current(change.id));

export function applyFromBeforeRestore(sent: Change, batch: Batch): PushResult {
  const current = batch.current(sent.id);
  const refuse = isOthersMemory(sent, batch.sender) ? refusalOfOthersMemory : refusalOfVersion;
  const refusal = refuse(sent, current, batch);
  if (refusal) return refusal;

  const change = wasWithdrawnLater(sent, batch) ? asPrivate(sent) : sent;
  const hiddenIds = change.space === 'shared' ? hiddenFileIdsOf(change, batch) : [];
  if (hiddenIds.length === 0) return storeVersion(change, restoreMarksOf(change), batch);

  // Without a photo that only the other parent can list again, it doesn't stand for their versions.
  const partial = { ...change, data: withoutFiles(change, hiddenIds), isAmended: true };
  const restoredVersion = current?.restoredVersion ?? null;
  return storeVersion(partial, { restoredVersion, isFromBeforeRestore: false }, batch);
}

type RestoreMarks = Pick<RecordRow, 'restoredVersion' | 'isFromBeforeRestore'>;

function storeVersion(change: Change, marks: RestoreMarks, batch: Batch): PushResult {
  const current = batch.current(change.id);
  if (!current || current.withdrawn) {
    return createRecord(change, batch, { ...marks, authorId: authorOf(change, batch.sender) });
  }
  if (alreadyIncludes(current, change)) return stale(current);
  if (current.isFromBeforeRestore) return replaceRecord(change, current, batch, marks);

  const base = baseOf({ ...change, baseUpdatedAt: current.restoredVersion }, current);
  const { restoredVersion } = marks;
  return mergeIntoRecord(change, { current: { ...current, restoredVersion }, base }, batch);
}

const restoreMarksOf = (change: Change): RestoreMarks =>
  change.resentFrom
    ? { restoredVersion: change.updatedAt, isFromBeforeRestore: true }
    : { restoredVersion: change.baseUpdatedAt, isFromBeforeRestore: false };

function refusalOfVersion(change: Change, current: RecordRow | undefined, { sender }: Batch) {
  if (!current) return null;
  return wasWithdrawnByOtherParent(change, current, sender)
    ? stale(current)
    : refusalOf(change, current, sender.userId);
}

/** The other parent can bring back a memory or a photo that is missing, but can't change what is there. */
function refusalOfOthersMemory(change: Change, current: RecordRow | undefined, batch: Batch) {
  if (!mayBringBack(change, batch.sender))
    return stale(current ?? { ...change, authorId: change.firstAuthorId, data: null });
  if (!current || (current.withdrawn && !wasWithdrawnByOtherParent(change, current, batch.sender)))
    return null;
  keepNewerVersionForAuthor(change, current, batch);
  return stale(addNewerPhotos(change, current, batch));
}

/** The other parent took it out of the family's space, and it wasn't shared again after that. */
function wasWithdrawnByOtherParent(
  change: Change,
  current: RecordRow,
  { userId }: Sender,
): boolean {
  const wasSharedAgain = current.isFromBeforeRestore && change.updatedAt > current.updatedAt;
  return current.withdrawn && current.authorId !== userId && !wasSharedAgain;
}

/** The restore step has put back the tombstone that the record left when it turned private. */
function wasWithdrawnLater(change: Change, batch: Batch): boolean {
  const tombstone = batch.inSpace('shared', change.id);
  return (
    change.space === 'shared' && !!tombstone?.withdrawn && change.updatedAt < tombstone.updatedAt
  );
}

function alreadyIncludes(current: RecordRow, change: Change): boolean {
  if (isImported(change) && !isImported(current)) return true;
  if (change.updatedAt < (current.restoredVersion ?? '')) return true;
  // An equal stamp isn't enough: the restore step's own edit of a row can have that of a lost one.
  return hasHadVersion(current, asVersion(change));
}

/** Either parent can bring back a record that the other began. */
function authorOf(change: Change, sender: Sender): string | null {
  const isOwnMemory = rulesOf(change.kind).onlyAuthorEdits && !isOthersMemory(change, sender);
  if (change.space === 'personal' || isOwnMemory) return sender.userId;
  return sender.memberIds.find((id) => id === change.firstAuthorId) ?? null;
}
