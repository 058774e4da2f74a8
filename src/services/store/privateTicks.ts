import type { PulledChange } from '@plumlet/core/api/sync';

import type { Transaction } from './Database';
import { selectRecords } from './storedRecord';

// A private memory is in a book only while its author's tick stands, and a tick doesn't outlast
// sharing: a memory that is made private again is out. These give the edits that see to it.

async function withoutTicks(
  transaction: Transaction,
  isOver: (memoryId: string, draftUpdatedAt: string) => boolean,
) {
  const drafts = await selectRecords<'bookDraft'>(
    transaction,
    `WHERE kind = 'bookDraft' AND data IS NOT NULL`,
  );
  return drafts.flatMap(({ kind, id, updatedAt, data: { addedPrivateIds: ticks = [] } }) => {
    const addedPrivateIds = ticks.filter((memoryId) => !isOver(memoryId, updatedAt));
    return addedPrivateIds.length < ticks.length ? { kind, id, data: { addedPrivateIds } } : [];
  });
}

/** For a memory that this phone has just shared or made private, in every child's book. */
export const untick = (transaction: Transaction, memoryId: string) =>
  withoutTicks(transaction, (id) => id === memoryId);

/** For when the phone that did it hadn't heard of the tick, or has a format 1 app. */
export async function untickPulled(transaction: Transaction, changes: PulledChange[]) {
  // One that has turned private leaves a tombstone in the family's space.
  const shared = changes.filter(({ kind, space }) => kind === 'memory' && space === 'shared');
  if (shared.length === 0) return [];
  const sharedAt = new Map(shared.map(({ id, updatedAt }) => [id, Date.parse(updatedAt)]));
  const edits = await withoutTicks(
    transaction,
    (id, draftUpdatedAt) => (sharedAt.get(id) ?? 0) > Date.parse(draftUpdatedAt),
  );
  return edits.map((edit) => ({ ...edit, isAutomatic: true }));
}
