import { collageIn, forCollage, type CollagePhoto } from '../collage/collage';
import { MAX_IN_COLLAGE } from '../collage/grids';
import { isWordless, type Entry } from '../contents/entries';
import type { Design } from '../design';
import type { Candidate, Segment } from '../layout/segments';
import { datedCaption, labelBlock } from '../layout/textBlocks';
import type { Words } from './notes';
import {
  above,
  costOfCollage,
  halfPageOf,
  heightsFor,
  MAX_ON_HALF_PAGE,
  SIZE_WEIGHTS,
} from './photoCandidates';
import { MAX_CAPTION_HEIGHT, withOwnCaption } from './photoGroups';

// An album is one collage of neighbouring segments that have only photos, as catching up makes
// them. One day's has its date underneath. In one of several days, each photo has its own.

/** A segment that can join an album. */
export interface AlbumRow {
  entry: Entry;
  /** Each above its date. */
  photos: CollagePhoto[];
}

interface Album {
  entries: [Entry, ...Entry[]];
  photos: CollagePhoto[];
  sizeWeight: number;
}

export function albumRowOf(
  { kind, entry, albumPhotos }: Segment,
  { theme }: Design,
): AlbumRow | null {
  if (!entry || !albumPhotos) return null;
  const photos = albumPhotos.map((photo, index) => {
    const label = kind === 'start' && index === 0 ? [entry.date, entry.age] : [entry.date];
    return forCollage(photo, (bounds) => datedCaption(label, photo.caption, theme, bounds));
  });
  const hasShortCaptions = photos.every(({ captionHeight }) => captionHeight <= MAX_CAPTION_HEIGHT);
  return hasShortCaptions ? { entry, photos } : null;
}

function ofOneDay(
  { entries, photos, sizeWeight }: Album,
  room: number,
  design: Design,
): Candidate[] {
  const [{ date, age }] = entries;
  const [first, ...others] = photos.map(({ photo }) => withOwnCaption(photo));
  if (!first) return [];
  const words: Words = (bounds) => labelBlock([date, age], design.theme, bounds);
  const under = words({ width: design.contentSize });
  return heightsFor(photos.length, room, design).flatMap((height) =>
    above({ group: [first, ...others], under, words, sizeWeight, room, design }, height),
  );
}

function ofSeveralDays({ photos, sizeWeight }: Album, room: number, design: Design): Candidate[] {
  const width = design.contentSize;
  const candidates: Candidate[] = [];
  for (const height of photos.length <= MAX_ON_HALF_PAGE ? [room, halfPageOf(design)] : [room]) {
    const collage = collageIn(photos, { width, height });
    if (!collage) continue;
    const spareWidth = width - collage.width;
    candidates.push({
      look: 'photos',
      height: collage.height,
      stretch: collage.stretch,
      cost: costOfCollage(collage, sizeWeight, spareWidth * collage.height, design),
      draw: (x, y, drawnHeight) => collage.draw(x + spareWidth / 2, y, drawnHeight),
    });
  }
  return candidates;
}

/** Albums of `first` and the next row, of it and the next two, and so on, within `room`. */
export function albumCandidates(
  first: AlbumRow,
  next: (AlbumRow | null)[],
  room: number,
  design: Design,
): Candidate[] {
  const candidates: Candidate[] = [];
  let entries: Album['entries'] = [first.entry];
  let { photos } = first;
  for (const row of next) {
    if (!row || photos.length + row.photos.length > MAX_IN_COLLAGE) break;
    // A prominent memory's photos keep to themselves.
    if (row.entry !== first.entry && (row.entry.isProminent || first.entry.isProminent)) break;
    entries = [...entries, row.entry];
    photos = [...photos, ...row.photos];

    const kind = entries.every(isWordless) ? 'wordless' : 'everyday';
    const sizeWeight = SIZE_WEIGHTS[first.entry.isProminent ? 'prominent' : kind];
    const arrange = entries.every(({ day }) => day === row.entry.day) ? ofOneDay : ofSeveralDays;
    for (const candidate of arrange({ entries, photos, sizeWeight }, room, design)) {
      candidates.push({ ...candidate, span: entries.length, albumEntries: entries });
    }
  }
  return candidates;
}
