import type { ChangeData } from '@plumlet/core/api/sync';
import type { AddedLines } from '@plumlet/core/records/addedLines';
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

/** The memory that a change adds lines to, if any. */
export const memoryIdsOf = ({ kind, data }: Change) =>
  kind === 'addedLines' && data ? [(data as AddedLines).memoryId] : [];

/** Joining hides the lines for an earlier partner's memories. This hides those that arrive later. */
export function hiddenFromNewPartner(change: Change, batch: Batch): Change {
  const { memberIds } = batch.sender;
  const [memory] = memoryIdsOf(change).map((id) => batch.inSpace('shared', id));
  const hasAuthorLeft = memory && !memberIds.some((id) => id === memory.authorId);
  return hasAuthorLeft && memberIds.length > 1 ? asPrivate(change) : change;
}

/** The files that a record lists and the sender may not see. */
export const hiddenFileIdsOf = (record: AnyRecord, { fileOwners }: Batch) =>
  fileIdsOf(record).filter((id) => !fileOwners.has(id));

/** A record that both parents edit can list a photo that the other has since taken back. */
export function withoutHiddenPhotos(record: AnyRecord, batch: Batch): ChangeData {
  const hiddenIds = rulesOf(record.kind).onlyAuthorEdits ? [] : hiddenFileIdsOf(record, batch);
  return hiddenIds.length > 0 ? withoutFiles(record, hiddenIds) : record.data;
}
