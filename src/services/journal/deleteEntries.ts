import type { Kind, RecordData } from '@plumlet/core/records/kinds';

import type { Account } from '../session/account';
import type { Write } from '../store/RecordStore';

/** Deletes entries of a log. Returns the function that brings them back, with any fields it is given. */
export async function deleteEntries({ records }: Account, kind: Kind, ids: string[]) {
  const found = await Promise.all(ids.map((id) => records.get(kind, id)));
  const entries = found.filter((entry) => entry !== null);
  await records.save(...entries.map((entry) => ({ ...entry, data: null })));
  return (fields?: Partial<RecordData<Kind>>) =>
    records.save(
      ...entries.map((entry) => ({ ...entry, data: { ...entry.data, ...fields } }) as Write),
    );
}
