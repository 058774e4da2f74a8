import type { PushResult } from '@plumlet/core/api/sync';

import { idOfOwnVersion } from '../../records/afterLeaving';
import type { Batch } from '../Batch';
import type { Change } from '../Change';
import { applyEdit } from './edit';
import { storedElsewhere } from './formerFamily';
import { applyFromBeforeRestore } from './restore';

// A former partner may have kept a private version of the family's entry. If they return, it gets
// a new id, which their phones learn only at their next pull.

export function isOfRenamed({ id, space, data, resentFrom }: Change, batch: Batch): boolean {
  const current = batch.current(id);
  if (space !== 'personal' || !data || !current || current.authorId === batch.sender.userId)
    return false;
  // A restore can lose the tombstone that the renaming left behind.
  return resentFrom === 'personal' || batch.inSpace('personal', id)?.withdrawn === true;
}

export const renamedIdOf = ({ id, updatedAt, baseUpdatedAt }: Change, userId: string) =>
  idOfOwnVersion(userId, { id, updatedAt: baseUpdatedAt ?? updatedAt });

export function applyToRenamed(change: Change, batch: Batch): PushResult {
  const apply = change.resentFrom ? applyFromBeforeRestore : applyEdit;
  apply({ ...change, id: renamedIdOf(change, batch.sender.userId) }, batch);
  return storedElsewhere(change, batch);
}
