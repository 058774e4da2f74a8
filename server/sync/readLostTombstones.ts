import { rulesOf } from '@plumlet/core/records/kinds';

import { actAs, type Transaction } from '../database/transactions';
import type { RecordRow } from '../records/RecordRow';
import { readRows } from '../records/recordRows';
import { lostTombstone } from '../records/versions';
import type { Sender } from './Batch';
import type { Change } from './Change';

/**
 * Tombstones for the other parent's entries that a restore lost, and that have come back as private.
 * They hold only what the sender said, and keep the sender's old versions from being shared again.
 */
export async function readLostTombstones(
  transaction: Transaction,
  { userId, memberIds }: Sender,
  { changes, rows }: { changes: Change[]; rows: RecordRow[] },
): Promise<RecordRow[]> {
  const otherId = memberIds.find((id) => id !== userId);
  const storedIds = new Set(rows.filter(({ withdrawn }) => !withdrawn).map(({ id }) => id));
  const lost = changes.filter(
    ({ id, kind, firstAuthorId, resentFrom }) =>
      (resentFrom || !rows.some((row) => row.id === id)) &&
      firstAuthorId === otherId &&
      !storedIds.has(id) &&
      rulesOf(kind).space === 'sharedUnlessPrivate',
  );
  if (!otherId || lost.length === 0) return [];

  const ids = lost.map(({ id }) => id);
  const theirs = await actAs(transaction, otherId, () =>
    readRows(transaction, { personal: otherId, shared: null }, ids),
  );
  return lost.flatMap((change) => {
    const row = theirs.find(({ id, kind }) => id === change.id && kind === change.kind);
    if (!row) return [];
    const restoredVersion = row.data && !row.data.deletedAt ? row.restoredVersion : null;
    return { ...lostTombstone(change, otherId), restoredVersion };
  });
}
