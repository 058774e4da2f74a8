import type { BookPhoto, Entry } from '../contents/entries';
import type { Design } from '../design';
import { EMPTY_BLOCK } from '../layout/blocks';
import { entrySegment, GAP_IN_MEMORY, wholePhotoPage, type Segment } from '../layout/segments';
import { photoPage } from './bleeds';
import { isForAlbums, startOf, type Place, type Start } from './entryStart';
import { looseStartOf } from './looseStart';
import { withCaption, withLabel } from './notes';
import { heightLeftAbove, sizeWeightOf } from './photoCandidates';
import { photosInRow, splitIntoGroups } from './photoGroups';
import { laterCandidates } from './photoLayouts';

const MAX_IN_GROUP = { birth: 3, prominent: 4 };

function wholePageSegment(entry: Entry, photo: BookPhoto, design: Design): Segment {
  const page = wholePhotoPage(photoPage(photo, [], design), design.contentSize);
  return entrySegment('media', entry, [{ ...page, isBare: true }]);
}

interface Grouping {
  maxCount: number;
  /** Groups between paragraphs need no date, and join no album. */
  isInText?: boolean;
}

function groupSegments(
  entry: Entry,
  photos: BookPhoto[],
  { maxCount, isInText }: Grouping,
  design: Design,
): Segment[] {
  if (photos.length === 0) return [];
  const { contentSize: size } = design;
  const date = withLabel(isInText ? [] : [entry.date], () => EMPTY_BLOCK, design);
  const space = { width: size, height: heightLeftAbove(date({ width: size }), size) };
  return splitIntoGroups(photos, maxCount, space).map((group) => {
    const words = withCaption(group.length === 1 ? group[0].photo.caption : '', date, design);
    const under = words({ width: size });
    const subject = {
      group,
      under,
      words,
      sizeWeight: sizeWeightOf(entry, group),
      room: size,
      design,
    };
    return {
      ...entrySegment('media', entry, laterCandidates(subject, entry)),
      albumPhotos: isInText ? undefined : group.map(({ photo }) => photo),
    };
  });
}

function maxInGroup({ isProminent, birth }: Entry, design: Design): number {
  return isProminent ? MAX_IN_GROUP[birth ? 'birth' : 'prominent'] : photosInRow(design);
}

/** Shares photos evenly among the paragraphs of a start that runs on. The last share is `left` for its end. */
function withPhotosInText(
  { segments, laterPlaces = 0 }: Start,
  entry: Entry,
  photos: BookPhoto[],
  design: Design,
) {
  const shares = Math.min(laterPlaces, photos.length);
  if (shares < 2) return { segments, left: photos };
  const grouping = { maxCount: maxInGroup(entry, design), isInText: true };
  // Nothing may come between the segments that one candidate stands for.
  const earliest = Math.max(...(segments[0]?.candidates ?? []).map(({ span = 1 }) => span));

  const mixed: Segment[] = [];
  let placed = 0;
  for (const [index, segment] of segments.entries()) {
    const sharesDue = Math.floor((shares * index) / segments.length);
    const due = Math.floor((photos.length * sharesDue) / shares);
    const beginsParagraph = segment.gapAbove > 0;
    if (index >= earliest && beginsParagraph && due > placed) {
      mixed.push(...groupSegments(entry, photos.slice(placed, due), grouping, design));
      mixed.push({ ...segment, gapAbove: GAP_IN_MEMORY });
      placed = due;
    } else {
      mixed.push(segment);
    }
  }
  return { segments: mixed, left: photos.slice(placed) };
}

/**
 * A memory cut into segments. Its photos are in even groups, unless it `isLoose`: then each is a
 * segment, and a page can end after any of them.
 */
export function entrySegments(entry: Entry, place: Place, isLoose: boolean): Segment[] {
  const { design } = place;
  const start = (isLoose ? looseStartOf : startOf)(entry, place);
  const later = entry.photos.filter((photo) => !start.photos.includes(photo));
  const grouped = later.filter(({ wholePage }) => !wholePage);
  const words = withPhotosInText(start, entry, grouped, design);
  const maxCount = isLoose ? 1 : maxInGroup(entry, design);
  const segments = [
    ...words.segments,
    ...later
      .filter(({ wholePage }) => wholePage)
      .map((photo) => wholePageSegment(entry, photo, design)),
    ...groupSegments(entry, words.left, { maxCount }, design),
  ];
  const [first] = segments;
  if (first && isForAlbums(entry) && !start.photos[0]?.wholePage) first.albumPhotos = start.photos;
  return segments;
}
