import type { ChangeData, PushResult } from '@plumlet/core/api/sync';
import { fileIdsOf, problemWithData } from '@plumlet/core/records/anyRecord';
import { rulesOf } from '@plumlet/core/records/kinds';

import { recordAfterLeaving } from '../../records/afterLeaving';
import { withoutFiles } from '../../records/withoutFiles';
import type { Batch, Sender } from '../Batch';
import { isOwnMemory, type Change } from '../Change';
import { withoutHiddenPhotos } from '../amendChange';
import { appliedAs } from '../verdicts';
import { applyEdit } from './edit';
import { applyFromBeforeRestore } from './restore';

/** It was written for a family that the sender has since left. */
export function isFromFormerFamily(change: Change, { familyId }: Sender): boolean {
  if (rulesOf(change.kind).space === 'personal' || change.resentFrom === 'personal') return false;
  return !familyId || (change.familyId ?? familyId) !== familyId;
}

export const keptIdOf = (change: Change, userId: string) =>
  recordAfterLeaving(change, { userId, familyId: change.familyId }).id;

/** Stores it as private, for the sender alone. */
export function applyFromFormerFamily(change: Change, batch: Batch): PushResult {
  // What was sent before a restore has stayed with that family, unless it left with its author.
  if (change.resentFrom && !isOwnMemory(change, batch.sender.userId)) {
    return storedElsewhere(change, batch);
  }

  const kept = asKept(change, batch);
  const result = change.resentFrom ? applyFromBeforeRestore(kept, batch) : applyEdit(kept, batch);
  return kept.id === change.id ? result : storedElsewhere(change, batch);
}

function asKept(change: Change, batch: Batch): Change {
  const { kind, base } = change;
  const keeper = { userId: batch.sender.userId, familyId: change.familyId };
  // An entry that the other parent began may hold their words, so it is never offered for sharing.
  const privacy =
    change.firstAuthorId === batch.sender.userId || rulesOf(kind).space === 'shared'
      ? {}
      : { private: true };
  const keep = (data: ChangeData) =>
    recordAfterLeaving(
      {
        ...change,
        data: withoutHiddenPhotos({ kind, data: data && { ...data, ...privacy } }, batch),
      },
      keeper,
    );
  return {
    ...change,
    ...keep(change.data),
    base:
      base &&
      (problemWithData(kind, base) ? {} : (keep(withoutOwnPhotos(base, change, batch)).data ?? {})),
    space: 'personal',
    isAmended: true,
  };
}

/** The sender's photos in a birth story count as added, so that the kept story has them all. */
function withoutOwnPhotos(base: ChangeData, change: Change, { fileOwners, sender }: Batch) {
  if (change.kind !== 'birthStory') return base;
  const ownIds = fileIdsOf(change).filter((id) => fileOwners.get(id) === sender.userId);
  return { ...withoutFiles({ kind: change.kind, data: base }, ownIds), text: base?.text };
}

/** Has the phone drop its row, or take the present family's under that id. */
export function storedElsewhere(change: Change, batch: Batch): PushResult {
  const tombstone = {
    ...change,
    space: 'shared',
    authorId: batch.sender.userId,
    // After a restore the phone may send it back, and it mustn't then delete the family's record.
    updatedAt: new Date(0).toISOString(),
    data: null,
  } as const;
  return appliedAs(batch.current(change.id) ?? tombstone);
}
