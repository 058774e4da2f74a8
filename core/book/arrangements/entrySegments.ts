import { MAX_IN_COLLAGE } from '../collage/grids';
import { isWordless, type BookPhoto, type Entry } from '../contents/entries';
import type { Design } from '../design';
import { EMPTY_BLOCK, inMiddleOf, type Block } from '../layout/blocks';
import {
  fixedHeight,
  MEMORY_GAP,
  wholePhotoPage,
  type Candidate,
  type Segment,
} from '../layout/segments';
import { WORDLESS_SIZE_WEIGHT } from './albums';
import { photoPage } from './bleeds';
import { hashOf } from './hash';
import { labelOf, noteWords, withCaption, withLabel, type Words } from './notes';
import { heightLeftAbove, type Subject } from './photoCandidates';
import { firstGroupOf, splitIntoGroups, type PhotoGroup } from './photoGroups';
import {
  automaticCandidates,
  laterCandidates,
  onOnePage,
  PHOTO_LAYOUTS,
  type Layout,
} from './photoLayouts';
import { proseOf } from './prose';
import { automaticWordCandidates, WORD_LAYOUTS } from './wordLayouts';

/** Longer words are set as prose. The share is of the content's height. */
const MAX_NOTE = { characters: 700, share: 0.42 };
/** Prose within this share of a page is never broken. */
const MAX_UNBROKEN_SHARE = { alone: 0.6, underPhotos: 0.45 };
/** With less than this above its words, a memory's photos follow them. */
const MIN_HEIGHT_FOR_PHOTOS = 200;
const PROMINENT_TITLE_SIZE = { large: 28, modest: 21 };
const MAX_IN_GROUP = { birth: 3, prominent: 4, everyday: MAX_IN_COLLAGE };

/** How a memory begins. */
interface Start {
  segments: Segment[];
  /** The photos that it holds. The memory's others follow it. */
  photos: BookPhoto[];
  /** Those that the parent can pick from, each with its place in its list. */
  layouts: () => { variant: number; name: string }[];
}

const segment = (kind: Segment['kind'], entry: Entry, candidates: Candidate[]): Segment => ({
  kind,
  entry,
  gapAbove: kind === 'start' ? MEMORY_GAP : 16,
  candidates,
});

function sizeWeightOf(entry: Entry, [{ photo }, ...others]: PhotoGroup): number {
  if (entry.isProminent) return 3;
  if (isWordless(entry)) return WORDLESS_SIZE_WEIGHT;
  // Some everyday photos are drawn larger than others, so that the pages vary.
  return others.length > 0 ? 0.9 : 1.2 + 2 * hashOf(photo.id);
}

/** The layout that the parent picked while it still suits, and otherwise the automatic ones. */
function startFrom<Of>(
  entry: Entry,
  subject: Of,
  layouts: Layout<Of>[],
  automatic: Layout<Of>['candidates'],
) {
  const picked = layouts[entry.variant ?? -1]?.candidates(subject, entry) ?? [];
  return {
    segments: [segment('start', entry, picked.length > 0 ? picked : automatic(subject, entry))],
    layouts: () =>
      layouts.flatMap(({ name, candidates }, variant) =>
        candidates(subject, entry).length > 0 ? { variant, name } : [],
      ),
  };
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
  // A prominent memory's first photo has the page, unless it is upright under a heading.
  const isNarrow = room < width && first.width < first.height && !first.wholePage;
  const prominentCount = isNarrow ? 2 : 1;
  const maxCount = entry.isProminent ? prominentCount : MAX_IN_GROUP.everyday;
  const group = firstGroupOf([first, ...others], maxCount, space);

  const captioned = withCaption(group.length === 1 ? first.caption : '', words, design);
  const under = captioned === words ? plain : captioned({ width });
  if (heightLeftAbove(under, room) < MIN_HEIGHT_FOR_PHOTOS && !isWordless(entry)) return null;
  const subject: Subject = {
    ...{ group, under, room, design },
    words: words === text ? captioned : null,
    sizeWeight: sizeWeightOf(entry, group),
  };
  const photos = group.map(({ photo }) => photo);
  return { ...startFrom(entry, subject, PHOTO_LAYOUTS, automaticCandidates), photos };
}

function labelledNote(entry: Entry, size: 'large' | 'modest', design: Design): Words {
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
    return { segments: [segment('start', entry, [dated])], photos: [photo], layouts: () => [] };
  }
  return {
    ...startFrom(entry, { room, design }, WORD_LAYOUTS, automaticWordCandidates),
    photos: [],
  };
}

/** The photo on the left page, and the words on the right. */
function spreadStart(entry: Entry, photo: BookPhoto, design: Design): Start {
  const { contentSize } = design;
  const { head, rest } = proseOf(entry, design, contentSize);
  const picture = wholePhotoPage(photoPage(photo, [], design), contentSize);
  const words = fixedHeight('prose', rest.length > 0 ? head : inMiddleOf(contentSize, head));
  return {
    segments: [
      segment('start', entry, [{ ...picture, needsLeftPage: true }]),
      segment('text', entry, [words]),
      ...rest,
    ],
    photos: [photo],
    layouts: () => [],
  };
}

function proseStart(entry: Entry, room: number, design: Design): Start {
  const { contentSize } = design;
  const [photo] = entry.photos;
  if (photo && entry.isProminent && room === contentSize) return spreadStart(entry, photo, design);

  const share = MAX_UNBROKEN_SHARE[photo ? 'underPhotos' : 'alone'];
  const { head, rest } = proseOf(entry, design, share * contentSize);
  const start = startWithPhotos(entry, head, room, design) ?? {
    segments: [segment('start', entry, [fixedHeight('prose', head)])],
    photos: [],
    layouts: () => [],
  };
  return { ...start, segments: [...start.segments, ...rest] };
}

function isNote(entry: Entry, design: Design): boolean {
  if (isWordless(entry)) return true;
  const length = entry.addedLines.reduce((all, { text }) => all + text.length, entry.text.length);
  if (entry.isLetter || entry.birth || length > MAX_NOTE.characters) return false;
  const { contentSize } = design;
  return noteWords(entry, design)({ width: contentSize }).height <= MAX_NOTE.share * contentSize;
}

export const startOf = (entry: Entry, room: number, design: Design) =>
  (isNote(entry, design) ? noteStart : proseStart)(entry, room, design);

/** Those that follow a memory's words, each group with its date. */
function laterPhotoSegments(entry: Entry, photos: BookPhoto[], design: Design): Segment[] {
  const { contentSize: size } = design;
  const wholePages = photos
    .filter(({ wholePage }) => wholePage)
    .map((photo) => ({ ...wholePhotoPage(photoPage(photo, [], design), size), isBare: true }))
    .map((candidate) => segment('media', entry, [candidate]));
  const others = photos.filter(({ wholePage }) => !wholePage);
  if (others.length === 0) return wholePages;

  const date = withLabel([entry.date], () => EMPTY_BLOCK, design);
  const space = { width: size, height: heightLeftAbove(date({ width: size }), size) };
  const prominentMax = entry.birth ? MAX_IN_GROUP.birth : MAX_IN_GROUP.prominent;
  const groups = splitIntoGroups(
    others,
    entry.isProminent ? prominentMax : MAX_IN_GROUP.everyday,
    space,
  );
  const collages = groups.map((group) => {
    const words = withCaption(group.length === 1 ? group[0].photo.caption : '', date, design);
    const under = words({ width: size });
    const sizeWeight = sizeWeightOf(entry, group);
    return segment(
      'media',
      entry,
      laterCandidates({ group, under, words, sizeWeight, room: size, design }, entry),
    );
  });
  return [...wholePages, ...collages];
}

function allOnOnePage(entry: Entry, span: number, room: number, design: Design): Candidate[] {
  const [first, ...others] = entry.photos;
  const isAutomatic =
    entry.variant === undefined && !entry.photos.some(({ wholePage }) => wholePage);
  if (!first || !isAutomatic || !isNote(entry, design)) return [];
  const words = labelledNote(entry, 'modest', design);
  const under = words({ width: design.contentSize });
  const space = { width: design.contentSize, height: heightLeftAbove(under, room) };
  const group = firstGroupOf([first, ...others], MAX_IN_GROUP.prominent, space);
  const holdsAll = group.length > 1 && group.length === entry.photos.length;
  return holdsAll ? onOnePage({ group, under, words, sizeWeight: 0, room, design }, span) : [];
}

/** A memory cut into segments. Its first takes at most `room` if it can. */
export function entrySegments(entry: Entry, room: number, design: Design): Segment[] {
  const { segments, photos } = startOf(entry, room, design);
  const later = entry.photos.filter((photo) => !photos.includes(photo));
  const all = [...segments, ...laterPhotoSegments(entry, later, design)];
  if (entry.isProminent && later.length > 0)
    all[0]?.candidates.push(...allOnOnePage(entry, all.length, room, design));
  return all;
}
