import { recordingOf } from '../records/memory';
import { placedPhotos, type Place } from './checkVolume';
import type { BookInput, Volume } from './types';

export interface NeededFile {
  fileId: string;
  memoryId: string;
  page: Place;
}

/** The recordings that have a code printed beside them. */
export function codedRecordings({ pages }: Volume, { memories }: BookInput): NeededFile[] {
  const recordingIds = new Map(memories.map(({ id, data }) => [id, recordingOf(data)?.id]));
  return pages.flatMap(({ number: page, items }) =>
    items.flatMap(({ kind, memoryId = '' }) => {
      const fileId = kind === 'code' && recordingIds.get(memoryId);
      return fileId ? [{ fileId, memoryId, page }] : [];
    }),
  );
}

/** What the server must have before it can make a volume's press files. */
export const neededFiles = (volume: Volume, input: BookInput): NeededFile[] => [
  ...placedPhotos(volume).map(({ photoId, memoryId, page }) => ({
    fileId: photoId,
    memoryId,
    page,
  })),
  ...codedRecordings(volume, input),
];
