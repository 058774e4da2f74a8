import type { AnyRecord } from '@plumlet/core/records/anyRecord';
import type { AnyData } from '@plumlet/core/records/KindRules';
import type { Memory } from '@plumlet/core/records/memory';

/** A memory or birth story without files that it may not keep. Their captions join its text. */
export function withoutFiles(record: AnyRecord, fileIds: string[]): AnyData {
  const { text, mediaIds, photos, recording, ...rest } = record.data as Memory;
  const isKept = ({ id }: { id: string }) => !fileIds.includes(id);
  const captions = (photos ?? []).filter((photo) => !isKept(photo)).map(({ caption }) => caption);
  return {
    ...rest,
    text: [text, ...captions].filter(Boolean).join('\n\n'),
    mediaIds: mediaIds.filter((id) => isKept({ id })),
    photos: photos?.filter(isKept),
    recording: recording && (isKept(recording) ? recording : null),
  };
}
