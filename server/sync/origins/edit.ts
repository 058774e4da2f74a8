import type { PushResult } from '@plumlet/core/api/sync';
import { isImported } from '@plumlet/core/records/anyRecord';

import type { RecordRow } from '../../records/RecordRow';
import { baseOf } from '../baseOf';
import type { Batch } from '../Batch';
import type { Change } from '../Change';
import { keepLosses } from '../keptCopies';
import { refusalOf } from '../refusalOf';
import { asPrivate } from '../amendChange';
import { createRecord, mergeIntoRecord, replaceImport } from '../storeChange';
import { stale } from '../verdicts';

/** A parent saved something, in the family that they are in now. */
export function applyEdit(change: Change, batch: Batch): PushResult {
  const current = batch.current(change.id);
  if (!current) return createRecord(change, batch);

  const refusal = refusalOf(change, current, batch.sender.userId);
  if (refusal) return refusal;

  // What was typed or deleted beats an import, whatever the clocks say.
  if (isImported(change) && !isImported(current)) return stale(current);
  if (isImported(current) && !isImported(change)) return replaceImport(change, current, batch);

  if (isRepeat(change, current)) return stale(current);

  const base = baseOf(change, current);
  if (!current.withdrawn) return mergeIntoRecord(change, { current, base }, batch);

  // The record has moved to a space that the sender can't see. Only its author may begin it again.
  if (current.authorId === batch.sender.userId) return createRecord(asPrivate(change), batch);
  keepLosses(change, { current, base, merged: null }, batch);
  return stale(current);
}

/** The server has had this edit or a later form of it, or it is no later than the base it names. */
function isRepeat({ editId, updatedAt, base, baseUpdatedAt }: Change, current: RecordRow): boolean {
  if (!base && baseUpdatedAt && updatedAt <= baseUpdatedAt) return true;
  return [...current.history, current].some(
    (version) => version.editId === editId && version.updatedAt >= updatedAt,
  );
}
