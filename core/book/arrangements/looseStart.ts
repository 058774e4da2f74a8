import { MAX_IN_COLLAGE } from '../collage/grids';
import type { Entry } from '../contents/entries';
import type { Candidate } from '../layout/segments';
import { isForAlbums, spanning, startOf, type Place, type Start } from './entryStart';

/** Prose with more places for photos than this can't share a spread with them. */
const MAX_PLACES_ON_SPREAD = 3;

/** The ways to begin with more photos than one, each of which stands for their segments too. */
const widerStarts = (entry: Entry, place: Place): Candidate[] =>
  entry.photos.slice(1, MAX_IN_COLLAGE).flatMap((_, index) => {
    const span = index + 2;
    const start = startOf(entry, { ...place, photoCount: span });
    return start.photos.length === span ? spanning(span, start) : [];
  });

/**
 * How a memory begins when each of its later photos is a segment: with any number of them, or with
 * all if its words run on to a second page. The birth and the parent's choices stay as they are.
 */
export function looseStartOf(entry: Entry, place: Place): Start {
  const usual = startOf(entry, place);
  const { laterPlaces = 0 } = usual;
  const isChosen = entry.variant !== undefined || entry.photos.some(({ wholePage }) => wholePage);
  if (isChosen || entry.birth || laterPlaces > MAX_PLACES_ON_SPREAD) return usual;
  if (laterPlaces > 0) {
    return { ...startOf(entry, { ...place, photoCount: MAX_IN_COLLAGE }), laterPlaces: 0 };
  }

  const start = startOf(entry, { ...place, photoCount: 1 });
  if (start.photos.length === 0) return usual;
  if (!isForAlbums(entry)) start.segments[0]?.candidates.push(...widerStarts(entry, place));
  return start;
}
