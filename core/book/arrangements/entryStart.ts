import { MAX_IN_COLLAGE } from '../collage/grids';
import { isWordless, type BookPhoto, type Entry } from '../contents/entries';
import type { Design } from '../design';
import type { Block } from '../layout/blocks';
import {
  entrySegment,
  fixedHeight,
  wholePhotoPage,
  type Candidate,
  type Segment,
} from '../layout/segments';
import { photoPage } from './bleeds';
import { labelOf, noteWords, withCaption, withLabel, type Words } from './notes';
import { heightLeftAbove, sizeWeightOf, type Subject } from './photoCandidates';
import { firstGroupOf, photosInRow } from './photoGroups';
import { automaticCandidates, PHOTO_LAYOUTS, type Layout } from './photoLayouts';
import { proseOf, textSegments } from './prose';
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

/** How a memory begins. */
interface Start {
  segments: Segment[];
  /** The photos that it holds. The memory's others follow it. */
  photos: BookPhoto[];
  /** Those that the parent can pick from, each with its place in its list. */
  layouts: () => { variant: number; name: string }[];
}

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
function startWithPhotos(entry: Entry, text: Words | Block, room: number, design: Design) {
  const [first, ...others] = entry.photos.filter(
    ({ wholePage }, index) => !wholePage || (entry.isProminent && index === 0),
  );
  if (!first) return null;
  const width = design.contentSize;
  const words = typeof text === 'function' ? text : () => text;
  const plain = words({ width });
  const space = { width, height: heightLeftAbove(plain, room) };
  const maxCount = maxInFirstGroup(entry, first, room, design);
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

export function labelledNote(entry: Entry, size: 'large' | 'modest', design: Design): Words {
  const titleSize = entry.isProminent ? PROMINENT_TITLE_SIZE[size] : undefined;
  return withLabel(labelOf(entry), noteWords(entry, design, titleSize), design);
}

function noteStart(entry: Entry, room: number, design: Design): Start {
  // Under a chapter's heading, a title mustn't be the larger of the two.
  const words = labelledNote(entry, room < design.contentSize ? 'modest' : 'large', design);
  const withPhotos = startWithPhotos(entry, words, room, design);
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

function proseStart(entry: Entry, room: number, design: Design): Start {
  const { contentSize } = design;
  const [photo] = entry.photos;
  const share = MAX_UNBROKEN_SHARE[photo ? 'underPhotos' : 'alone'];
  const { head, rest } = proseOf(entry, design, share * contentSize);
  const startingWith = (candidate: Candidate, photos: BookPhoto[]): Start => ({
    segments: [entrySegment('start', entry, [candidate]), ...textSegments(rest, entry)],
    photos,
    layouts: () => [],
  });
  if (photo && entry.birth) return startingWith(proseSpread(photo, head, rest, design), [photo]);

  const start = startWithPhotos(entry, head, room, design);
  if (!start) return startingWith(fixedHeight('prose', head), []);
  const [first] = start.photos;
  if (first && entry.isProminent && entry.variant === undefined && room === contentSize) {
    start.segments[0]?.candidates.push(proseSpread(first, head, rest, design));
  }
  return { ...start, segments: [...start.segments, ...textSegments(rest, entry)] };
}

export function isNote(entry: Entry, design: Design): boolean {
  if (isWordless(entry)) return true;
  const length = entry.addedLines.reduce((all, { text }) => all + text.length, entry.text.length);
  if (entry.isLetter || entry.birth || length > MAX_NOTE.characters) return false;
  const { contentSize } = design;
  return noteWords(entry, design)({ width: contentSize }).height <= MAX_NOTE.share * contentSize;
}

export const startOf = (entry: Entry, room: number, design: Design) =>
  (isNote(entry, design) ? noteStart : proseStart)(entry, room, design);

/** Those that a parent can pick. Any pick takes a memory out of albums, which changes its first group. */
export const layoutsFor = (entry: Entry, room: number, design: Design) =>
  startOf({ ...entry, variant: 0 }, room, design).layouts();
