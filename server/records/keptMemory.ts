import { isDay } from '@plumlet/core/calendar/days';
import { dateOf, type AnyRecord } from '@plumlet/core/records/anyRecord';
import { chapterIdIn, partsOfId } from '@plumlet/core/records/ids';
import { rulesOf } from '@plumlet/core/records/kinds';
import { originalIdOf, photosOf, privateMemory, type Memory } from '@plumlet/core/records/memory';

/** One parent's words and files in a version of a record. */
export interface Part {
  words: string[];
  fileIds: string[];
}

/** A private memory that holds that part, for a parent who would otherwise lose it. */
export function keptMemory(
  version: AnyRecord & { id: string; updatedAt: string },
  part: Part,
): Memory {
  if (version.kind === 'memory') return copyOfMemory(version.data as Memory, part);

  // The rest of a shared record, a photo's caption included, may be the other parent's.
  const photos = (part.fileIds.length > 0 ? photosOf(version.data as Memory) : [])
    .filter((photo) => part.fileIds.includes(originalIdOf(photo)))
    .map(({ id, width, height, focalPoint, clip }) => ({ id, width, height, focalPoint, clip }));
  const date = dateOf(version) ?? version.updatedAt;
  return privateMemory({
    title: rulesOf(version.kind).keptAs,
    text: part.words.join('\n\n'),
    photos,
    occurredAt: isDay(date) ? `${date}T12:00:00Z` : date,
    childIds: [childIdOf(version)],
    chapterId: version.kind === 'chapterDetails' ? chapterIdIn(version.id) : null,
  });
}

function childIdOf({ kind, id, data }: AnyRecord & { id: string }) {
  if (kind === 'child') return id;
  return (data?.childId ?? data?.journalId ?? partsOfId(id).childId) as string;
}

/** A memory is all one parent's, so its copy keeps every word, and only the files that need it. */
function copyOfMemory(memory: Memory, { words, fileIds }: Part): Memory {
  const needed = photosOf(memory).filter(
    (photo) => fileIds.includes(originalIdOf(photo)) || words.includes(photo.caption ?? ''),
  );
  const mediaIds = memory.mediaIds.filter(
    (id) => fileIds.includes(id) || needed.some((photo) => photo.id === id),
  );
  return {
    ...memory,
    mediaIds,
    photos: memory.photos?.filter(({ id }) => mediaIds.includes(id)),
    recording: memory.recording && mediaIds.includes(memory.recording.id) ? memory.recording : null,
    deletedAt: null,
    cameAlong: undefined,
    private: true,
    special: false,
    first: false,
  };
}
