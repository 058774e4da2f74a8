import { MAY_BE_PRIVATE } from '@plumlet/core/records/kinds';

import { actAs, type Transaction } from '../database/transactions';
import type { Withdrawal } from '../restore/ledger';
import type { Change } from './readChange';
import { readRows, type RecordRow } from './recordRows';

// After a restore from backup, phones hold versions that the server once accepted and has lost.
// Those and the backup's rows are one line of history, in which the later version replaces the
// earlier and nothing has crossed. Only what was written since can cross them.

export const predatesRestore = (row: RecordRow) => row.inheritedAt === row.updatedAt;

const baseOf = (change: Change) => change.baseUpdatedAt ?? '';

/** The `inheritedAt` of the row that this change makes. */
export function inheritedBy(change: Change, current: RecordRow | undefined): string | null {
  if (change.resentFrom || !current || followsLostVersions(change, current)) {
    return change.baseUpdatedAt;
  }
  return current.inheritedAt;
}

/** Whether one of the two came from the other, by way of versions that the restore lost. */
export function sharesHistory(change: Change, current: RecordRow): boolean {
  const isAncestor = change.resentFrom !== null && change.updatedAt <= (current.inheritedAt ?? '');
  return isAncestor || followsLostVersions(change, current);
}

function followsLostVersions(change: Change, current: RecordRow): boolean {
  return predatesRestore(current) && baseOf(change) > current.updatedAt;
}

/** Whether a change is older than the private version that the server is still waiting for. */
export function precedesWithdrawal(change: Change, familysRow: RecordRow | undefined): boolean {
  if (!familysRow?.withdrawn || !predatesRestore(familysRow)) return false;
  return baseOf(change) < familysRow.updatedAt;
}

/**
 * Tombstones for the other parent's logs that a restore lost, and that have come back as private.
 * They hold only what the sender said, and keep the sender's old versions from being shared again.
 */
export async function tombstonesForLostLogs(
  transaction: Transaction,
  changesWithoutRows: Change[],
  { userId, otherId }: { userId: string; otherId: string },
): Promise<RecordRow[]> {
  const theirs = changesWithoutRows.filter(
    ({ kind, firstAuthorId }) =>
      firstAuthorId === otherId && kind !== 'memory' && MAY_BE_PRIVATE.includes(kind),
  );
  if (theirs.length === 0) return [];

  await actAs(transaction, otherId);
  const ids = theirs.map(({ id }) => id);
  const personal = await readRows(transaction, { personal: otherId, shared: null }, ids);
  await actAs(transaction, userId);

  return theirs
    .filter(({ id, kind }) => personal.some((row) => row.id === id && row.kind === kind))
    .map((change) => tombstoneOf(change, otherId));
}

/** What a record left in the family's space, made anew since the restore lost it. */
export const tombstoneOf = ({ kind, id, updatedAt }: Withdrawal, authorId: string): RecordRow => ({
  kind,
  id,
  updatedAt,
  space: 'shared',
  authorId,
  editorId: authorId,
  data: null,
  editId: null,
  withdrawn: true,
  recentVersions: [],
  inheritedAt: null,
});
