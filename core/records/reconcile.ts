import { millisecondsBetween } from '../calendar/days';
import type { BirthStory } from './family';
import type { CareEntry, Contraction } from './logs';
import { MAX_PHOTOS, withStill, type Memory } from './memory';

// Each edit is sound by itself, but fields taken from two of them may disagree.

/** One edit may have moved the start past the other's end. */
export function reconcileTimes<Span extends Contraction>(merged: Span, later: Span): Span {
  const endsBeforeStart = merged.end && millisecondsBetween(merged.start, merged.end) < 0;
  return endsBeforeStart ? { ...merged, start: later.start, end: later.end } : merged;
}

/** One edit may have made a feed into a diaper while the other changed its amount. */
export function reconcileCare(merged: CareEntry, later: CareEntry): CareEntry {
  const entry = { ...reconcileTimes(merged, later) };
  if (entry.feedType && entry.kind !== 'feed') entry.feedType = null;
  if (entry.ml && entry.feedType !== 'bottle') entry.ml = null;
  if (entry.diaper && entry.kind !== 'diaper') entry.diaper = null;
  return entry;
}

type Files = Pick<Memory, 'mediaIds' | 'photos' | 'focalPoints' | 'recording'>;

/** One edit may have given a clip a new still while the other captioned it, chose one too or removed it. */
function withOneStillEach(merged: Files, versions: Files[]) {
  const stills = versions.flatMap(({ photos = [] }) => photos.filter(({ clip }) => clip));
  const listedStills = stills.filter(({ id }) => merged.mediaIds.includes(id));
  const photos = merged.photos?.map((photo) => {
    const still = listedStills.find(({ clip }) => clip?.id === photo.clip?.id);
    return still && !merged.mediaIds.includes(photo.id) ? withStill(photo, still) : photo;
  });
  const spareIds = stills
    .map(({ id }) => id)
    .filter((id) => !photos?.some((photo) => photo.id === id));
  return { photos, mediaIds: merged.mediaIds.filter((id) => !spareIds.includes(id)) };
}

/** Together, two edits may have added a second recording or too many photos. */
function reconcileFiles<Data extends Files>(merged: Data, later: Data, earlier: Data): Data {
  const { photos, mediaIds } = withOneStillEach(merged, [later, earlier]);
  const recordingIds = [later.recording?.id, earlier.recording?.id];
  const photoIds = mediaIds.filter((id) => !recordingIds.includes(id)).slice(0, MAX_PHOTOS);
  const { focalPoints, recording } = merged;
  return {
    ...merged,
    mediaIds: recording ? [...photoIds, recording.id] : photoIds,
    photos: photos && photoIds.flatMap((id) => photos.filter((photo) => photo.id === id)),
    focalPoints: focalPoints?.filter(({ id }) => photoIds.includes(id)),
  };
}

/** An edit that is later than a deletion brings the memory back, though only for its author. */
export function reconcileMemory(merged: Memory, later: Memory, earlier: Memory): Memory {
  const memory = reconcileFiles(merged, later, earlier);
  const comesBack = memory.deletedAt && !later.deletedAt;
  return comesBack ? { ...memory, deletedAt: null, private: true } : memory;
}

/** One edit may have given only the day, and the other a time as well. */
export function reconcileBirthStory(merged: BirthStory, later: BirthStory, earlier: BirthStory) {
  const story = reconcileFiles(merged, later, earlier);
  if (later.bornAt === earlier.bornAt) return story;
  const { isTimeUnknown } = story.bornAt === later.bornAt ? later : earlier;
  return { ...story, isTimeUnknown };
}
