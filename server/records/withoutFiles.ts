import type { AnyRecord } from '@plumlet/core/records/anyRecord';
import type { AnyData } from '@plumlet/core/records/KindRules';
import { filesOfPhoto, type Memory } from '@plumlet/core/records/memory';

/**
 * A memory or birth story without files that it may not keep. A clip and its still go together.
 * Captions join the text.
 */
export function withoutFiles(record: AnyRecord, fileIds: string[]): AnyData {
  const { text, mediaIds, photos, recording, ...rest } = record.data as Memory;
  const removed = (photos ?? []).filter((photo) =>
    filesOfPhoto(photo).some(({ id }) => fileIds.includes(id)),
  );
  const removedIds = [...fileIds, ...removed.map(({ id }) => id)];
  const isKept = ({ id }: { id: string }) => !removedIds.includes(id);
  return {
    ...rest,
    text: [text, ...removed.map(({ caption }) => caption)].filter(Boolean).join('\n\n'),
    mediaIds: mediaIds.filter((id) => isKept({ id })),
    photos: photos?.filter(isKept),
    recording: recording && (isKept(recording) ? recording : null),
  };
}
