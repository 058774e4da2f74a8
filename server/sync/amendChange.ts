import type { ChangeData } from '@plumlet/core/api/sync';
import { fileIdsOf, type AnyRecord } from '@plumlet/core/records/anyRecord';
import { rulesOf } from '@plumlet/core/records/kinds';
import type { Photo } from '@plumlet/core/records/memory';

import type { Batch } from './Batch';
import type { Change } from './Change';

export const asPrivate = (change: Change): Change => ({
  ...change,
  space: 'personal',
  data: change.data && { ...change.data, private: true },
  isAmended: true,
});

/** A record that both parents edit can list a photo that the other has since taken back. */
export function withoutHiddenPhotos(record: AnyRecord, { fileOwners }: Batch): ChangeData {
  const listed = fileIdsOf(record);
  const mediaIds = listed.filter((id) => fileOwners.has(id));
  if (rulesOf(record.kind).onlyAuthorEdits || mediaIds.length === listed.length) return record.data;
  const photos = (record.data?.photos as Photo[] | undefined)?.filter(({ id }) =>
    fileOwners.has(id),
  );
  return { ...record.data, mediaIds, photos };
}
