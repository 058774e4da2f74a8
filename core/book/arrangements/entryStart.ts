import { MAX_IN_COLLAGE } from '../collage/grids';
import { isWordless, type BookPhoto, type Entry } from '../contents/entries';
import type { Design } from '../design';
import type { Block } from '../layout/blocks';
import {
  entrySegment,
  fixedHeight,
  wholePhotoPage,
  withExtraCost,
  type Candidate,
  type Segment,
} from '../layout/segments';
import { photoPage } from './bleeds';
import { labelOf, noteWords, withCaption, withLabel, type Words } from './notes';
import { heightLeftAbove, sizeWeightOf, type Subject } from './photoCandidates';
import { firstGroupOf, photosInRow } from './photoGroups';
import { automaticCandidates, PHOTO_LAYOUTS, type Layout } from './photoLayouts';
import { keepTogether, laterPlacesIn, proseOf, textSegments, type Prose } from './prose';
import { proseSpread } from './proseSpread';
import { automaticWordCandidates, WORD_LAYOUTS } from './wordLayouts';

/** Longer words are set as prose. The share is of the content's height. */
const MAX_NOTE = { characters: 700, share: 0.42 };
/** Prose within this share of a page is never broken. */
const MAX_UNBROKEN_SHARE = { alone: 0.6, underPhotos: 0.45 };
/** With less than this above its words, a memory's photos follow them. */
const MIN_HEIGHT_FOR_PHOTOS = { usual: 150, prominentOrUpright: 200 };
const PROMINENT_TITLE_SIZE = { large: 28, modest: 21 };
/** Where the variants for words begin when their memory has photos too, clear of those for photos. */
const WORDS_BEFORE_PHOTOS = 100;
/** A second twin has a spread too, unless that would need a filler page after the first's story. */
const COST_OF_TWIN_ON_ONE_PAGE = 900;

/** Where a memory begins. */
export interface Place {
  /** The height that its first segment takes at most, if it can. */
  room: number;
  design: Design;
  /** How many photos to begin with if they fit, in place of the usual number. */
  photoCount?: number;
}

/** How a memory begins. */
export interface Start {
  segments: Segment[];
  /** The photos that it holds. The memory's others follow it. */
  photos: BookPhoto[];
  /** How many groups those others are best shared among, where its words run on. */
  laterPlaces?: number;
  /** Those that the parent can pick from, each with its place in its list. */
  layouts: () => { variant: number; name: string }[];
}

const candidatesOf = ({ segments }: Start) => segments[0]?.candidates ?? [];

/** Its first segment's candidates, each standing for so many segments. */
export const spanning = (span: number, start: Start): Candidate[] =>
  candidatesOf(start).map((candidate) => ({ ...candidate, span }));

/** Its photos are cut into rows, which albums then gather. */
export const isForAlbums = (entry: Entry) =>
  isWordless(entry) && !entry.isProminent && entry.variant === undefined;

/** The layout that the parent picked while it still suits, and otherwise the automatic ones. */
function startFrom<Of>(
  entry: Entry,
  subject: Of,
  layouts: Layout<Of>[],
  automatic: Layout<Of>['candidates'],
  firstVariant = 0,
) {
  const picked = layouts[(entry.variant ?? -1) - firstVariant]?.candidates(subject, entry) ?? [];
  return {
    segments: [
      entrySegment('start', entry, picked.length > 0 ? picked : automatic(subject, entry)),
    ],
    layouts: () =>
      layouts.flatMap(({ name, candidates }, index) =>
        candidates(subject, entry).length > 0 ? { variant: firstVariant + index, name } : [],
      ),
  };
}

function maxInFirstGroup(entry: Entry, first: BookPhoto, room: number, design: Design): number {
  if (isForAlbums(entry)) return photosInRow(design);
  if (!entry.isProminent) return MAX_IN_COLLAGE;
  // A prominent memory's first photo has the page, unless it is upright under a heading.
  const isNarrow = room < design.contentSize && first.width < first.height && !first.wholePage;
  return isNarrow ? 2 : 1;
}

/** The first photos above the words, or null if there are none or the words leave no room. */
function startWithPhotos(entry: Entry, text: Words | Block, { room, design, photoCount }: Place) {
  const [first, ...others] = entry.photos
    .filter(({ wholePage }, index) => !wholePage || (entry.isProminent && index === 0))
    .slice(0, photoCount);
  if (!first) return null;
  const width = design.contentSize;
  const words = typeof text === 'function' ? text : () => text;
  const plain = words({ width });
  const space = { width, height: heightLeftAbove(plain, room) };
  const maxCount = photoCount ?? maxInFirstGroup(entry, first, room, design);
  const group = firstGroupOf([first, ...others], maxCount, space);

  const captioned = withCaption(group.length === 1 ? first.caption : '', words, design);
  const under = captioned === words ? plain : captioned({ width });
  const needsMore = entry.isProminent || (group.length === 1 && first.width < first.height);
  const minHeight = MIN_HEIGHT_FOR_PHOTOS[needsMore ? 'prominentOrUpright' : 'usual'];
  if (heightLeftAbove(under, room) < minHeight && !isWordless(entry)) return null;
  const subject: Subject = {
    group,
    under,
    room,
    design,
    words: words === text ? captioned : null,
    sizeWeight: sizeWeightOf(entry, group),
  };
  const photos = group.map(({ photo }) => photo);
  return { ...startFrom(entry, subject, PHOTO_LAYOUTS, automaticCandidates), photos };
}

function noteStart(entry: Entry, place: Place): Start {
  const { room, design, photoCount = 1 } = place;
  // Under a chapter's heading, a title mustn't be the larger of the two.
  const size = room < design.contentSize || photoCount > 1 ? 'modest' : 'large';
  const titleSize = entry.isProminent ? PROMINENT_TITLE_SIZE[size] : undefined;
  const words = withLabel(labelOf(entry), noteWords(entry, design, titleSize), design);
  const withPhotos = startWithPhotos(entry, words, place);
  if (withPhotos) return withPhotos;

  const [photo] = entry.photos;
  if (photo && isWordless(entry)) {
    const dated = wholePhotoPage(photoPage(photo, labelOf(entry), design), design.contentSize);
    return {
      segments: [entrySegment('start', entry, [dated])],
      photos: [photo],
      layouts: () => [],
    };
  }
  return {
    ...startFrom(
      entry,
      { room, design },
      WORD_LAYOUTS,
      automaticWordCandidates,
      photo ? WORDS_BEFORE_PHOTOS : 0,
    ),
    photos: [],
  };
}

/** The birth has a spread. A second twin may take one page instead. */
function birthCandidates(entry: Entry, photo: BookPhoto, { head, rest }: Prose, place: Place) {
  // Only the first story takes the chapter's label.
  const isSecondTwin = !entry.birth?.label;
  const onOnePage = isSecondTwin ? startWithPhotos(entry, head, place) : null;
  return [
    proseSpread(photo, head, rest, place.design),
    ...withExtraCost(COST_OF_TWIN_ON_ONE_PAGE, onOnePage ? candidatesOf(onOnePage) : []),
  ];
}

/** Other ways to begin with the same photos: above all of the words, or opposite them. */
function otherProseCandidates(
  entry: Entry,
  photos: BookPhoto[],
  { head, rest }: Prose,
  place: Place,
) {
  const { room, design } = place;
  const whole = keepTogether([{ ...head, gapAbove: 0 }, ...rest]);
  const aboveAll =
    rest.length > 0 && startWithPhotos(entry, whole, { ...place, photoCount: photos.length });
  const [first, second] = photos;
  const maySpread = first && !second && entry.isProminent && room === design.contentSize;
  return [
    ...(aboveAll && aboveAll.photos.length === photos.length
      ? spanning(1 + rest.length, aboveAll)
      : []),
    ...(maySpread ? [proseSpread(first, head, rest, design)] : []),
  ];
}

function proseStart(entry: Entry, place: Place): Start {
  const { design } = place;
  const [photo] = entry.photos;
  const share = MAX_UNBROKEN_SHARE[photo ? 'underPhotos' : 'alone'];
  const prose = proseOf(entry, design, share * design.contentSize);
  const laterPlaces = laterPlacesIn(prose.rest, design);
  const startingWith = (candidates: Candidate[], photos: BookPhoto[]): Start => ({
    segments: [entrySegment('start', entry, candidates), ...textSegments(prose.rest, entry)],
    photos,
    laterPlaces,
    layouts: () => [],
  });
  if (photo && entry.birth)
    return startingWith(birthCandidates(entry, photo, prose, place), [photo]);

  // Prose that runs on keeps photos back for its later pages.
  const ownShare = Math.min(MAX_IN_COLLAGE, Math.ceil(entry.photos.length / (1 + laterPlaces)));
  const usualCount = laterPlaces > 0 && !entry.isProminent ? ownShare : undefined;
  const start = startWithPhotos(entry, prose.head, { photoCount: usualCount, ...place });
  if (!start) return startingWith([fixedHeight('prose', prose.head)], []);
  const others =
    entry.variant === undefined ? otherProseCandidates(entry, start.photos, prose, place) : [];
  return {
    ...startingWith([...candidatesOf(start), ...others], start.photos),
    layouts: start.layouts,
  };
}

export function isNote(entry: Entry, design: Design): boolean {
  if (isWordless(entry)) return true;
  const length = entry.addedLines.reduce((all, { text }) => all + text.length, entry.text.length);
  if (entry.isLetter || entry.birth || length > MAX_NOTE.characters) return false;
  const { contentSize } = design;
  return noteWords(entry, design)({ width: contentSize }).height <= MAX_NOTE.share * contentSize;
}

export const startOf = (entry: Entry, place: Place) =>
  (isNote(entry, place.design) ? noteStart : proseStart)(entry, place);

/** Those that a parent can pick. Any pick takes a memory out of albums, which changes its first group. */
export const layoutsFor = (entry: Entry, room: number, design: Design) =>
  startOf({ ...entry, variant: 0 }, { room, design }).layouts();
