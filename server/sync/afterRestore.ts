import type { Change } from './readChange';
import type { RecordRow } from './recordRows';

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
