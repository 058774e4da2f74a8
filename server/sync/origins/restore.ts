import type { PushResult } from '@plumlet/core/api/sync';
import { isImported } from '@plumlet/core/records/anyRecord';
import { rulesOf } from '@plumlet/core/records/kinds';

import { asVersion, hasHadVersion } from '../../records/history';
import type { RecordRow } from '../../records/RecordRow';
import { withoutFiles } from '../../records/withoutFiles';
import { baseOf } from '../baseOf';
import type { Batch, Sender } from '../Batch';
import type { Change } from '../Change';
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

/** The other parent's phone may hold the last copy of a memory. */
export const isOthersMemory = ({ kind, resentFrom, firstAuthorId }: Change, { userId }: Sender) =>
  resentFrom === 'shared' && rulesOf(kind).onlyAuthorEdits === true && firstAuthorId !== userId;

/** It can give the memory back as it was shared, but only its author can hide or delete it. */
export const mayBringBack = ({ data, space, firstAuthorId }: Change, sender: Sender) =>
  sender.isAfterRestore &&
  data !== null &&
  space === 'shared' &&
  sender.memberIds.some((id) => id === firstAuthorId);

export function applyFromBeforeRestore(sent: Change, batch: Batch): PushResult {
  const { sender } = batch;
  const current = batch.current(sent.id);
  const authorId = authorOf(sent, sender);
  if (isOthersMemory(sent, sender) && !mayBringBack(sent, sender))
    return stale(current ?? { ...sent, authorId, data: null });

  const editorId = isOthersMemory(sent, sender) ? authorId : sender.userId;
  const refusal = current && refusalOf(sent, current, editorId);
  if (refusal) return refusal;
  if (current?.withdrawn && current.authorId !== sender.userId) return stale(current);

  const whole = wasWithdrawnLater(sent, batch) ? asPrivate(sent) : sent;
  const hiddenIds = whole.space === 'shared' ? hiddenFileIdsOf(whole, batch) : [];
  const isWhole = hiddenIds.length === 0;
  const change = isWhole
    ? whole
    : { ...whole, data: withoutFiles(whole, hiddenIds), isAmended: true };
  // Without a photo that only the other parent can list again, it doesn't stand for their versions.
  const marks = isWhole
    ? restoreMarksOf(change)
    : { restoredVersion: current?.restoredVersion ?? null, isFromBeforeRestore: false };

  if (!current || current.withdrawn) {
    return createRecord(change, batch, { ...marks, authorId });
  }
  if (isContainedIn(current, change)) return stale(current);
  if (current.isFromBeforeRestore) return replaceRecord(change, current, batch, marks);

  const base = baseOf({ ...change, baseUpdatedAt: current.restoredVersion }, current);
  const { restoredVersion } = marks;
  return mergeIntoRecord(change, { current: { ...current, restoredVersion }, base }, batch);
}

function restoreMarksOf(change: Change) {
  return change.resentFrom
    ? { restoredVersion: change.updatedAt, isFromBeforeRestore: true }
    : { restoredVersion: change.baseUpdatedAt, isFromBeforeRestore: false };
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
