import type { PushResult } from '@plumlet/core/api/sync';
import type { Pool } from 'pg';

import { asUser } from '../database/transactions';
import { lockSpaces } from '../family/spaces';
import { fileIdsOf, reserveFiles, type FileOwners } from '../media/fileRows';
import { queueSpecialMoments } from '../notifications/specialMoments';
import { Batch } from './Batch';
import { keptFromFormerFamily } from './formerFamily';
import { copyToKeep, keepCopy } from './keptCopies';
import { readChange, rejection, type Change } from './readChange';
import { asPulled, readRows, writeRows, type RecordRow } from './recordRows';
import { settle } from './settle';

interface Push {
  userId: string;
  familyId: string | null;
  batch: Batch;
  fileOwners: FileOwners;
  copies: RecordRow[];
}

/** Applies a phone's changes in one transaction, and gives a verdict on each. */
export function push(pool: Pool, userId: string, sent: unknown[]): Promise<PushResult[]> {
  const items = sent.map(readChange);
  const changes = items.filter((item) => 'kind' in item);

  return asUser(pool, userId, async (transaction) => {
    const spaces = await lockSpaces(transaction, userId);
    const ids = changes.flatMap((change) => [change.id, asKept(change).id]);
    const stored = await readRows(transaction, spaces, ids);
    const state: Push = {
      userId,
      familyId: spaces.shared,
      batch: new Batch(stored),
      fileOwners: await reserveFiles(transaction, [...changes, ...stored].flatMap(fileIdsOf)),
      copies: [],
    };

    const results = items.map((item) => ('kind' in item ? receive(item, state) : item));

    await writeRows(transaction, spaces, state.batch.changedRows());
    for (const copy of state.copies) await keepCopy(transaction, copy, userId);
    const changed = { before: stored, after: state.batch.changedRows() };
    await queueSpecialMoments(transaction, userId, changed);
    return results;
  });
}

function receive(change: Change, state: Push): PushResult {
  const writtenIn = change.familyId ?? state.familyId;
  if (!state.familyId || writtenIn !== state.familyId) return keepPrivately(change, state);

  if (change.space === 'shared' && fileIdsOf(change).some((id) => !state.fileOwners.has(id))) {
    return rejection(change.id, 'file_not_shared', 'One of its photos is no longer yours to share');
  }
  return apply(change, state.batch.current(change.id), state);
}

function apply(change: Change, current: RecordRow | undefined, state: Push): PushResult {
  const { result, row, crossing } = settle(change, current, state.userId);
  if (row) state.batch.replace(current, row);
  const copy = crossing && copyToKeep(crossing.winner, crossing.loser, state.fileOwners);
  if (copy) state.copies.push(copy);
  return result;
}

function asKept(change: Change): Change {
  const kept = keptFromFormerFamily(change, change.familyId);
  const amended = change.amended || change.space === 'shared';
  return { ...change, ...kept, space: 'personal', amended };
}

function keepPrivately(change: Change, state: Push): PushResult {
  const kept = asKept(change);
  const result = apply(kept, state.batch.current(kept.id, ['personal']), state);
  if (kept.id === change.id) return result;

  // It is kept under a new id, so the phone's row under the old one gives way to the new family's.
  const gone = { ...change, space: 'shared', authorId: state.userId, data: null } as const;
  const current = asPulled(state.batch.current(change.id) ?? gone);
  return { id: change.id, status: 'applied', current };
}
