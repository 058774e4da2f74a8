import type { PushResult } from '@plumlet/core/api/sync';

import { fileIdsOf, type FileOwners } from '../media/fileRows';
import { precedesWithdrawal } from './afterRestore';
import type { Batch } from './Batch';
import { idOfOwnVersion, keptFromFormerFamily } from './formerFamily';
import { copiesToKeep } from './keptCopies';
import { rejection, type Change } from './readChange';
import { asPulled, type RecordRow } from './recordRows';
import { madePrivate, settle, type Sender } from './settle';

export interface Push extends Sender {
  familyId: string | null;
  batch: Batch;
  fileOwners: FileOwners;
  copies: RecordRow[];
}

/** Gives the verdict on one change, and leaves what it does in the batch. */
export function receive(change: Change, push: Push): PushResult {
  const { familyId, batch } = push;
  if (isOfRenamedVersion(change, push)) {
    apply({ ...change, id: idOfOwnVersion(push.userId, change) }, push);
    return givingWay(change, push);
  }
  if (change.resentFrom === 'personal') return apply(change, push);
  if (!familyId || (change.familyId ?? familyId) !== familyId) return keepPrivately(change, push);

  const wouldShare = change.data !== null && change.space === 'shared';
  if (wouldShare && precedesWithdrawal(change, batch.inSpace('shared', change.id))) {
    return apply({ ...madePrivate(change), amended: true }, push);
  }
  return apply(withoutLostPhotos(change, push), push);
}

/** The birth story can list a photo that the other parent has since taken out. The words still count. */
function withoutLostPhotos(change: Change, { fileOwners }: Push): Change {
  const listed = fileIdsOf(change);
  const mediaIds = listed.filter((id) => fileOwners.has(id));
  if (change.kind !== 'birthStory' || mediaIds.length === listed.length) return change;
  return { ...change, data: { ...change.data, mediaIds }, amended: true };
}

/** The ids whose rows `receive` may need for this change. */
export const idsTouchedBy = (change: Change, userId: string) => [
  change.id,
  keptFormOf(change, userId).id,
  ...(change.space === 'personal' ? [idOfOwnVersion(userId, change)] : []),
];

const keptFormOf = (change: Change, userId: string) =>
  keptFromFormerFamily(change, {
    userId,
    familyId: change.familyId,
    version: change.baseUpdatedAt,
  });

/** From a returning partner's phone that has yet to learn the new id of their own version. */
function isOfRenamedVersion({ id, space, data, resentFrom }: Change, { userId, batch }: Push) {
  const current = batch.current(id);
  if (space !== 'personal' || !data || !current || current.authorId === userId) return false;
  // A restore can lose the row that the renaming left behind.
  return resentFrom === 'personal' || batch.inSpace('personal', id)?.withdrawn === true;
}

function apply(change: Change, push: Push): PushResult {
  const current = push.batch.current(change.id);
  const { result, row, crossing } = settle(change, current, push);
  if (row?.space === 'shared' && fileIdsOf(row).some((id) => !push.fileOwners.has(id))) {
    return rejection(change.id, 'file_not_shared', 'One of its photos is no longer yours to share');
  }

  if (row) push.batch.replace(current, row);
  if (crossing) push.copies.push(...copiesToKeep(crossing, push));
  return result;
}

function keepPrivately(change: Change, push: Push): PushResult {
  // What was sent before a restore has stayed with that family, unless it went with its author.
  if (change.resentFrom && change.kind !== 'memory') return givingWay(change, push);

  const kept = asKept(withoutLostPhotos(change, push), push.userId);
  const result = apply(kept, push);
  return kept.id === change.id ? result : givingWay(change, push);
}

function asKept(change: Change, userId: string): Change {
  const kept = keptFormOf(change, userId);
  const amended = change.amended || kept.data !== change.data;
  return { ...change, ...kept, space: 'personal', amended };
}

/** Has the phone drop its row for the present family's under that id, if there is one. */
function givingWay(change: Change, { userId, batch }: Push): PushResult {
  const gone = { ...change, space: 'shared', authorId: userId, data: null } as const;
  return { id: change.id, status: 'applied', current: asPulled(batch.current(change.id) ?? gone) };
}
