import { photoCountOf, type PlannedMemory } from '@plumlet/core/photos/catchUpChoices';
import type { AddedMemory } from '@plumlet/core/photos/fullestDays';
import { MAX_PHOTOS, type Photo } from '@plumlet/core/records/memory';

import type { PhotoSource } from '../device/photoSource';
import type { Account } from '../session/account';
import { importPhoto } from './importPhoto';

/** Identifies every photo in the journal. One that was deleted can be brought in again. */
export async function fingerprintsInJournal({ database }: Account): Promise<Set<string>> {
  const rows = await database.query<{ fingerprint: string }>(
    `SELECT photo.value ->> 'fingerprint' AS fingerprint
     FROM records, json_each(data, '$.photos') AS photo
     WHERE kind IN ('memory', 'birthStory') AND data IS NOT NULL
       AND data ->> 'deletedAt' IS NULL AND fingerprint IS NOT NULL`,
  );
  return new Set(rows.map(({ fingerprint }) => fingerprint));
}

export interface CatchUpProgress {
  photosTried: number;
  added: AddedMemory[];
  /** The names of the files that couldn't be decoded. */
  unreadable: string[];
}

export const NO_PROGRESS: CatchUpProgress = {
  photosTried: 0,
  added: [],
  unreadable: [],
};

interface CatchUp {
  memories: PlannedMemory[];
  childIds?: string[];
  isPrivate: boolean;
  signal: AbortSignal;
  onProgress: (progress: CatchUpProgress) => void;
}

/**
 * Decodes one photo at a time, and saves each memory as soon as it is whole. Stopping, a failure
 * or a killed app therefore costs only the memory that was under way.
 */
export async function catchUp(
  account: Account,
  source: Pick<PhotoSource, 'prepare' | 'discard'>,
  { memories, childIds, isPrivate, signal, onProgress }: CatchUp,
) {
  const progress = { ...NO_PROGRESS };
  const isBulk = photoCountOf(memories) > MAX_PHOTOS;

  for (const memory of memories) {
    const photos: Photo[] = [];
    for (const picked of memory.photos) {
      if (signal.aborted) return 'stopped';
      const photo = await importPhoto(source, account.media, picked, { isBulk });
      if (photo) photos.push(photo);
      else progress.unreadable = [...progress.unreadable, picked.name];
      progress.photosTried++;
      onProgress({ ...progress });
    }
    if (photos.length === 0) continue;

    const id = account.newId();
    await account.records.save({
      kind: 'memory',
      id,
      data: {
        type: 'photo',
        title: '',
        text: '',
        photos,
        mediaIds: photos.map((photo) => photo.id),
        occurredAt: memory.occurredAt,
        childIds,
        chapterId: null,
        private: isPrivate,
        special: false,
      },
    });
    progress.added = [...progress.added, { id, occurredAt: memory.occurredAt, photos }];
    onProgress({ ...progress });
    await Promise.allSettled(memory.photos.map(source.discard));
  }
  return 'finished';
}
