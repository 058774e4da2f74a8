import type { PushResult } from '@plumlet/core/api/sync';

import type { Transaction } from '../database/transactions';
import type { RecordRow } from '../records/RecordRow';
import type { SpaceIds } from '../records/spaces';
import { Batch } from './Batch';
import type { Change } from './Change';
import { rejected } from './verdicts';

/** For a user's own records and their family's together. Three children's four years take 60 MB. */
export const RECORD_QUOTA_BYTES = 500 * 1024 * 1024;

const STORAGE_FULL = 'Your backup is full. Deleting some entries for good makes room.';

type Apply = (change: Change, batch: Batch) => PushResult;
type BytesOf = (row?: RecordRow) => number;

const jsonBytes = (value: object | null | undefined) =>
  value ? Buffer.byteLength(JSON.stringify(value)) : 0;

/** Without the marks that deleting a record or making it private adds. */
const contentBytes: BytesOf = (row) =>
  jsonBytes(row?.data && { ...row.data, private: null, deletedAt: null, cameAlong: null });

/** `apply` itself while there is room. In a full account, it rejects each change that would add more. */
export async function withinQuota(
  transaction: Transaction,
  { personal, shared }: SpaceIds,
  apply: Apply,
): Promise<Apply> {
  const { rows } = await transaction.query<{ sum: string | null }>(
    'SELECT sum(stored_bytes) FROM spaces WHERE id IN ($1, $2)',
    [personal, shared],
  );
  const usedBytes = Number(rows[0]?.sum);
  if (usedBytes < RECORD_QUOTA_BYTES) return apply;

  return (change, batch) => {
    // Only applying it tells, since a merge can add words or keep a copy of those that lost.
    const trial = new Batch(
      batch.sender,
      [...batch.storedRows, ...batch.changedRows()],
      batch.fileOwners,
    );
    apply(change, trial);
    return fits(trial, batch, usedBytes)
      ? apply(change, batch)
      : rejected(change.id, 'storage_full', STORAGE_FULL);
  };
}

function fits(after: Batch, before: Batch, usedBytes: number): boolean {
  // A memory that is made private or deleted must leave the partner's sight, even with new words.
  const stopsSharing = after
    .changedRows()
    .some(({ space, id, data }) => space === 'shared' && !data && before.inSpace(space, id)?.data);
  if (usedBytes < 2 * RECORD_QUOTA_BYTES) {
    return stopsSharing || growthOf(after, before, contentBytes) <= 0;
  }
  // Such words, tombstones and the history of edits take room too, so they can't be free without end.
  return growthOf(after, before, stopsSharing ? contentBytes : jsonBytes) <= 0;
}

function growthOf(after: Batch, before: Batch, bytesOf: BytesOf): number {
  const written = [...after.changedRows(), ...after.keptCopies.map(({ row }) => row)];
  return written.reduce(
    (growth, row) => growth + bytesOf(row) - bytesOf(before.inSpace(row.space, row.id)),
    0,
  );
}
