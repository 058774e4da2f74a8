import { countOf } from '@plumlet/core/calendar/wording';

import { NotUploadedYet, type MediaLibrary } from '../media/MediaLibrary';
import { problemText } from '../problemText';

/** The full photo, or its thumbnail when that can't be fetched. */
export const sharpestUri = (media: MediaLibrary, id: string) =>
  media.uriOf(id, 'photo').catch(() => media.uriOf(id, 'thumb'));

export interface MissingPhotos {
  ids: string[];
  /** What to tell the parent, if any is missing. */
  explanation: string | null;
}

const causeText = (cause: unknown) =>
  cause instanceof NotUploadedYet
    ? 'Another phone has yet to back up.'
    : problemText(cause, 'Please try again in a moment.');

/** The photos of which this phone can't get even a thumbnail. */
export async function findMissingPhotos(
  media: MediaLibrary,
  photoIds: string[],
): Promise<MissingPhotos> {
  const causes = new Map<string, string>();
  await Promise.all(
    photoIds.map((id) =>
      media.uriOf(id, 'thumb').catch((cause: unknown) => causes.set(id, causeText(cause))),
    ),
  );
  if (causes.size === 0) return { ids: [], explanation: null };
  const leftOut = `We left out ${countOf(causes.size, 'photo')} that this phone doesn’t have yet.`;
  return { ids: [...causes.keys()], explanation: [leftOut, ...new Set(causes.values())].join(' ') };
}
