import type { BookMemory } from '@plumlet/core/book/types';
import { dayOf, type Day } from '@plumlet/core/calendar/days';
import { groupBy } from '@plumlet/core/groupBy';
import { photosOf, type Photo } from '@plumlet/core/records/memory';

import { tickedMemoriesOf } from './choices';
import type { LaidOut } from './OpenBook';

export interface LeftOutDay {
  day: Day;
  photos: Photo[];
}

/** The photos that a shortened book left out. Those that were put back keep their place. */
export function leftOutByDay(laidOut: LaidOut): LeftOutDay[] {
  const { book, input } = laidOut;
  const { keptPhotoIds = [], leftOutIds = [] } = input.draft;
  const unlisted = new Set([...book.thinnedPhotos.map(({ photoId }) => photoId), ...keptPhotoIds]);
  // One that was put back can since have been left out by hand.
  for (const id of leftOutIds) unlisted.delete(id);
  // Two memories can list one photo, and the first has it.
  const takePhotosOf = ({ data }: BookMemory) =>
    photosOf(data)
      .filter(({ id }) => unlisted.delete(id))
      .map((photo) => ({ photo, day: dayOf(data.occurredAt) }));
  const photos = tickedMemoriesOf(laidOut).flatMap(takePhotosOf);
  return [...groupBy(photos, ({ day }) => day)].map(([day, own]) => ({
    day,
    photos: own.map(({ photo }) => photo),
  }));
}
