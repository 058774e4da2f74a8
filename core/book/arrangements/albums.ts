import { collageMaker, type CollagePhoto } from '../collage/collage';
import { isWordless, type Entry } from '../entries';
import { CONTENT } from '../layout/blocks';
import type { Candidate } from '../layout/segments';
import { datedCaption } from '../layout/textBlocks';
import type { Theme } from '../themes';
import { NO_TEXT } from './entryText';
import { hashOf } from './hash';
import { collageAboveText, HALF_PAGE } from './photoCandidates';

// An album is one collage of several memories, each photo above its own date.

export const MAX_IN_ALBUM = 4;

/** Only a memory that is one photo and a date, as an import makes them, can join an album. */
function albumPhoto(entry: Entry, theme: Theme): CollagePhoto | null {
  const [photo] = entry.photos;
  if (!photo || entry.photos.length > 1 || photo.wholePage) return null;
  if (!isWordless(entry) || entry.special || entry.variant !== null) return null;
  return {
    ...photo,
    captionBlock: (bounds) => datedCaption([entry.date, entry.age], photo.caption, theme, bounds),
  };
}

/** Albums of the first two of `entries`, the first three, and so on. */
export function albumCandidates(entries: Entry[], theme: Theme): Candidate[] {
  const photos: CollagePhoto[] = [];
  const candidates: Candidate[] = [];
  for (const entry of entries) {
    const photo = albumPhoto(entry, theme);
    if (!photo) break;
    photos.push(photo);
    if (photos.length === 1) continue;

    const collagesIn = collageMaker([...photos]);
    const sizeWeight = (0.9 + hashOf(entry.id)) * Math.sqrt(photos.length);
    for (const height of [CONTENT.size, HALF_PAGE]) {
      for (const collage of collagesIn({ width: CONTENT.size, height })) {
        candidates.push({
          ...collageAboveText('album', collage, NO_TEXT, sizeWeight),
          albumEntries: entries.slice(0, photos.length),
          nextVariant: 0,
        });
      }
    }
  }
  return candidates;
}
