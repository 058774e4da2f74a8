import type { ChangeData } from '@plumlet/core/api/sync';
import { fileIdsOf, type AnyRecord } from '@plumlet/core/records/anyRecord';
import { rulesOf } from '@plumlet/core/records/kinds';

import { withoutFiles } from '../records/withoutFiles';
import type { Batch } from './Batch';
import type { Change } from './Change';

export const asPrivate = (change: Change): Change => ({
  ...change,
  space: 'personal',
  data: change.data && { ...change.data, private: true },
  isAmended: true,
});

/** The files that a record lists and the sender may not see. */
export const hiddenFileIdsOf = (record: AnyRecord, { fileOwners }: Batch) =>
  fileIdsOf(record).filter((id) => !fileOwners.has(id));

/** A record that both parents edit can list a photo that the other has since taken back. */
export function withoutHiddenPhotos(record: AnyRecord, batch: Batch): ChangeData {
  const hiddenIds = rulesOf(record.kind).onlyAuthorEdits ? [] : hiddenFileIdsOf(record, batch);
  return hiddenIds.length > 0 ? withoutFiles(record, hiddenIds) : record.data;
}
