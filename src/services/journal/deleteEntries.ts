import type { Kind } from '@plumlet/core/records/kinds';

import type { Account } from '../session/account';

/** Deletes entries of a log, and returns the function that brings them back. */
export async function deleteEntries({ records }: Account, kind: Kind, ids: string[]) {
  const found = await Promise.all(ids.map((id) => records.get(kind, id)));
  const entries = found.filter((entry) => entry !== null);
  await records.save(...entries.map((entry) => ({ ...entry, data: null })));
  return () => records.save(...entries);
}
