import { MAX_IN_COLLAGE } from '../collage/grids';
import type { BookPhoto, Entry } from '../contents/entries';
import type { Design } from '../design';
import { EMPTY_BLOCK } from '../layout/blocks';
import { entrySegment, wholePhotoPage, type Candidate, type Segment } from '../layout/segments';
import { photoPage } from './bleeds';
import { isForAlbums, isNote, labelledNote, startOf } from './entryStart';
import { withCaption, withLabel } from './notes';
import { heightLeftAbove, sizeWeightOf } from './photoCandidates';
import { firstGroupOf, photosInRow, splitIntoGroups } from './photoGroups';
import { laterCandidates, onOnePage } from './photoLayouts';

const MAX_IN_GROUP = { birth: 3, prominent: 4 };

function wholePageSegment(entry: Entry, photo: BookPhoto, design: Design): Segment {
  const page = wholePhotoPage(photoPage(photo, [], design), design.contentSize);
  return entrySegment('media', entry, [{ ...page, isBare: true }]);
}

/** For the photos that follow a memory's words, each group with its date. */
function groupSegments(entry: Entry, photos: BookPhoto[], design: Design): Segment[] {
  if (photos.length === 0) return [];
  const { contentSize: size } = design;
  const date = withLabel([entry.date], () => EMPTY_BLOCK, design);
  const space = { width: size, height: heightLeftAbove(date({ width: size }), size) };
  const maxCount = entry.isProminent
    ? MAX_IN_GROUP[entry.birth ? 'birth' : 'prominent']
    : photosInRow(design);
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
      albumPhotos: entry.isProminent ? undefined : group.map(({ photo }) => photo),
    };
  });
}

function allOnOnePage(entry: Entry, span: number, room: number, design: Design): Candidate[] {
  const [first, ...others] = entry.photos;
  const isAutomatic =
    entry.variant === undefined && !entry.photos.some(({ wholePage }) => wholePage);
  if (!first || !isAutomatic || !isNote(entry, design)) return [];
  const words = labelledNote(entry, 'modest', design);
  const under = words({ width: design.contentSize });
  const space = { width: design.contentSize, height: heightLeftAbove(under, room) };
  const group = firstGroupOf([first, ...others], MAX_IN_COLLAGE, space);
  const holdsAll = group.length > 1 && group.length === entry.photos.length;
  return holdsAll ? onOnePage({ group, under, words, sizeWeight: 0, room, design }, span) : [];
}

/** A memory cut into segments. Its first takes at most `room` if it can. */
export function entrySegments(entry: Entry, room: number, design: Design): Segment[] {
  const start = startOf(entry, room, design);
  const later = entry.photos.filter((photo) => !start.photos.includes(photo));
  const segments = [
    ...start.segments,
    ...later
      .filter(({ wholePage }) => wholePage)
      .map((photo) => wholePageSegment(entry, photo, design)),
    ...groupSegments(
      entry,
      later.filter(({ wholePage }) => !wholePage),
      design,
    ),
  ];
  const [first] = segments;
  if (first && isForAlbums(entry) && !start.photos[0]?.wholePage) first.albumPhotos = start.photos;
  if (first && entry.isProminent && later.length > 0) {
    first.candidates.push(...allOnOnePage(entry, segments.length, room, design));
  }
  return segments;
}
