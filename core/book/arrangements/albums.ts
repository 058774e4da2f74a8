import { collageIn, forCollage, type CollagePhoto } from '../collage/collage';
import { MAX_IN_COLLAGE } from '../collage/grids';
import { isWordless, type Entry } from '../contents/entries';
import type { Design } from '../design';
import type { Candidate } from '../layout/segments';
import { datedCaption } from '../layout/textBlocks';
import { costOfCollage, halfPageOf } from './photoCandidates';
import { MAX_CAPTION_HEIGHT } from './photoGroups';

// An album is one collage of several wordless memories, as catching up makes them. Each photo is
// above its own date.

const MAX_PHOTOS_OF_ENTRY = 3;
const MAX_ON_HALF_PAGE = 3;
export const WORDLESS_SIZE_WEIGHT = 0.55;

/** An entry's photos with their dates, or null if it can't join an album. */
export function albumPhotosOf(entry: Entry, { theme }: Design): CollagePhoto[] | null {
  const { photos, date, age } = entry;
  const isPlain = isWordless(entry) && !entry.isProminent && entry.variant === undefined;
  if (!isPlain || photos.length > MAX_PHOTOS_OF_ENTRY) return null;
  const dated = photos.map((photo) =>
    forCollage(photo, (bounds) => datedCaption([date, age], photo.caption, theme, bounds)),
  );
  const fits = ({ photo, captionHeight }: CollagePhoto) =>
    !photo.wholePage && captionHeight <= MAX_CAPTION_HEIGHT;
  return dated.every(fits) ? dated : null;
}

export interface AlbumEntry {
  entry: Entry;
  photos: CollagePhoto[] | null;
}

/** Albums of the first two of `entries`, the first three, and so on, within `room`. */
export function albumCandidates(entries: AlbumEntry[], room: number, design: Design): Candidate[] {
  const width = design.contentSize;
  const candidates: Candidate[] = [];
  let photos: CollagePhoto[] = [];
  for (const [index, next] of entries.entries()) {
    if (!next.photos || photos.length + next.photos.length > MAX_IN_COLLAGE) break;
    photos = [...photos, ...next.photos];
    if (index === 0) continue;

    const heights = photos.length <= MAX_ON_HALF_PAGE ? [room, halfPageOf(design)] : [room];
    for (const height of heights) {
      const collage = collageIn(photos, { width, height });
      if (!collage) continue;
      const spareWidth = width - collage.width;
      candidates.push({
        look: 'photos',
        height: collage.height,
        stretch: collage.stretch,
        cost: costOfCollage(collage, WORDLESS_SIZE_WEIGHT, spareWidth * collage.height, design),
        span: index + 1,
        albumEntries: entries.slice(0, index + 1).map(({ entry }) => entry),
        draw: (x, y, drawnHeight) => collage.draw(x + spareWidth / 2, y, drawnHeight),
      });
    }
  }
  return candidates;
}
