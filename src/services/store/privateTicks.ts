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

/** When each memory was last in the family's space. One that turned private leaves a tombstone there. */
const sharingTimesIn = (changes: PulledChange[]) =>
  new Map(
    changes
      .filter(({ kind, space }) => kind === 'memory' && space === 'shared')
      .map(({ id, updatedAt }) => [id, Date.parse(updatedAt)]),
  );

/** The memories ticked on this phone whose sharing is news to it. Ask before storing `changes`. */
export async function ticksOvertakenBy(transaction: Transaction, changes: PulledChange[]) {
  const sharedAt = sharingTimesIn(changes);
  if (sharedAt.size === 0) return [];
  const ticked = await transaction.query<{ id: string; updatedAt: string }>(
    `SELECT memory.id, memory.updated_at AS updatedAt
     FROM records AS draft, json_each(draft.data, '$.addedPrivateIds') AS tick
       CROSS JOIN records AS memory ON memory.id = tick.value
     WHERE draft.kind = 'bookDraft' AND draft.data IS NOT NULL`,
  );
  return ticked.flatMap(({ id, updatedAt }) =>
    (sharedAt.get(id) ?? 0) > Date.parse(updatedAt) ? id : [],
  );
}

/** For when the phone that did it hadn't heard of the tick, or has a format 1 app. */
export async function untickPulled(
  transaction: Transaction,
  changes: PulledChange[],
  overtakenIds: string[],
) {
  const sharedAt = sharingTimesIn(changes);
  if (sharedAt.size === 0) return [];
  const edits = await withoutTicks(
    transaction,
    (id, draftUpdatedAt) =>
      overtakenIds.includes(id) || (sharedAt.get(id) ?? 0) > Date.parse(draftUpdatedAt),
  );
  return edits.map((edit) => ({ ...edit, isAutomatic: true }));
}
