import type { Entry } from '../contents/entries';
import type { Design } from '../design';
import type { Candidate, PlacedSegment, Segment } from './segments';

const COSTS = {
  /** Times the square of the fraction of the page that is left empty. */
  emptySpace: 70,
  emptySpaceMidText: 12000,
  sparsePage: 90,
  sparseAtChapterEnd: 20,
  breakBefore: { opening: 0, heading: 0, start: 0, text: 26, media: 4 },
  prominentWordsByOthersPhoto: 1200,
  headingMidPage: 50,
  headingOnItsOwnPage: 3600,
  fewChapterWordsAlone: 800,
  lastLinesAlone: 300,
  headingAtFoot: 5000,
  twoPanelsTogether: 14,
  twoCollagesOfOneMemory: 8,
  openingOnRight: 200,
  dayAcrossSpreads: { ofOneSpread: 900, ofMore: 260 },
  fillerPage: 2300,
};

/** Of one more page, by the book's spacing. Any page is better than a ruled one in its place. */
const PAGE_COSTS: Record<Design['spacing'], { withPhoto: number; without: number }> = {
  usual: { withPhoto: 10, without: 110 },
  morePhotoPages: { withPhoto: -300, without: 1400 },
  largerPhotos: { withPhoto: 10, without: 110 },
  morePages: { withPhoto: -45, without: -45 },
};

export const GAP_UNDER_HEADING = 16;
/** Content shorter than this share of the page leaves it looking empty. */
const SPARSE_BELOW = 0.55;
/** Running text shorter than this share is only a few lines. */
const FEW_LINES_BELOW = 0.25;

/** The segments on a page, from the last upwards, with running totals of them. */
export interface PageContents extends PlacedSegment {
  above: PageContents | null;
  height: number;
  stretch: number;
  /** Of the candidates, with penalties for those that go badly together. */
  cost: number;
  hasPhoto: boolean;
  /** A prominent memory that begins here with neither a photo nor a panel of its own. */
  bareProminent: Entry | null;
}

export function gapAbove(segment: Segment, above: PageContents | null): number {
  if (!above) return 0;
  const isUnderHeading = above.segment.kind === 'heading' && segment.kind !== 'heading';
  return isUnderHeading ? GAP_UNDER_HEADING : segment.gapAbove;
}

const isBareProminent = ({ kind, entry }: Segment, { look }: Candidate) =>
  kind === 'start' && entry?.isProminent === true && (look === 'words' || look === 'prose');

/** Whether a prominent memory's words could then be taken for the caption of another's photo. */
function readsAsCaption(above: PageContents, segment: Segment, candidate: Candidate): boolean {
  if (candidate.look !== 'photos') return above.hasPhoto && isBareProminent(segment, candidate);
  return above.bareProminent !== null && above.bareProminent !== segment.entry;
}

function costUnder(above: PageContents, segment: Segment, candidate: Candidate): number {
  const repeatsPanel = candidate.look === 'panel' && above.candidate.look === 'panel';
  const repeatsCollage = segment.kind === 'media' && above.candidate.look === 'photos';
  return (
    (segment.kind === 'heading' ? COSTS.headingMidPage : 0) +
    (repeatsCollage ? COSTS.twoCollagesOfOneMemory : 0) +
    (repeatsPanel ? COSTS.twoPanelsTogether : 0) +
    (readsAsCaption(above, segment, candidate) ? COSTS.prominentWordsByOthersPhoto : 0)
  );
}

export function withSegment(
  above: PageContents | null,
  segment: Segment,
  candidate: Candidate,
): PageContents {
  const gap = gapAbove(segment, above);
  const penalty = above ? costUnder(above, segment, candidate) : 0;
  return {
    above,
    segment,
    candidate,
    gap,
    height: (above?.height ?? 0) + gap + candidate.height,
    stretch: (above?.stretch ?? 0) + candidate.stretch,
    cost: (above?.cost ?? 0) + candidate.cost + penalty,
    hasPhoto: candidate.look === 'photos' || (above?.hasPhoto ?? false),
    bareProminent: isBareProminent(segment, candidate)
      ? segment.entry
      : (above?.bareProminent ?? null),
  };
}

export function segmentsOn(page: PageContents): PlacedSegment[] {
  const segments: PlacedSegment[] = [];
  for (let placed: PageContents | null = page; placed; placed = placed.above) segments.push(placed);
  return segments.reverse();
}

const fullnessOf = ({ height, stretch }: PageContents, contentSize: number) =>
  Math.min(1, (height + stretch) / contentSize);

export const isSparse = (page: PageContents, contentSize: number) =>
  fullnessOf(page, contentSize) < SPARSE_BELOW;

const isLonePhoto = ({ above, segment, candidate }: PageContents) =>
  !above && !candidate.span && segment.albumPhotos?.length === 1;

const hasOnlyHeadings = (page: PageContents | null): boolean =>
  !page || (page.segment.kind === 'heading' && hasOnlyHeadings(page.above));

const hasOnlyChapterWords = (page: PageContents | null): boolean =>
  !page || (!page.hasPhoto && !page.segment.entry && hasOnlyChapterWords(page.above));

/** It has a chapter's heading or opening words, which are too few for a page, and nothing else. */
export const isNearlyEmpty = (page: PageContents, contentSize: number) =>
  hasOnlyChapterWords(page) && isSparse(page, contentSize);

/** It has a few lines that ran over from the page before, and nothing else. */
function hasOnlyLastLines(page: PageContents, contentSize: number): boolean {
  return (
    page.height < FEW_LINES_BELOW * contentSize &&
    segmentsOn(page).every(({ segment }) => segment.kind === 'text')
  );
}

/** `next` begins the following page, unless this one is the last. */
export function costOfPage(page: PageContents, next: Segment | undefined, design: Design) {
  const { contentSize, spacing } = design;
  const { withPhoto, without } = PAGE_COSTS[spacing];
  const { opposite, pageOfWords } = page.candidate;
  const endsChapter = !next || next.chapterId !== undefined;
  if (hasOnlyHeadings(page)) return without + COSTS.headingOnItsOwnPage;
  if (page.segment.kind === 'heading' && !endsChapter) return COSTS.headingAtFoot;
  const empty = 1 - fullnessOf(page, contentSize);
  const emptyCost = next?.kind === 'text' ? COSTS.emptySpaceMidText : COSTS.emptySpace;
  const sparseCost =
    endsChapter && !isLonePhoto(page) ? COSTS.sparseAtChapterEnd : COSTS.sparsePage;
  return (
    (page.hasPhoto ? withPhoto : without) +
    (opposite ? (pageOfWords ? without : withPhoto) : 0) +
    page.cost +
    emptyCost * empty * empty +
    (1 - empty < SPARSE_BELOW ? sparseCost : 0) +
    (isNearlyEmpty(page, contentSize) ? COSTS.fewChapterWordsAlone : 0) +
    (hasOnlyLastLines(page, contentSize) ? COSTS.lastLinesAlone : 0) +
    COSTS.breakBefore[next?.kind ?? 'start']
  );
}

/** A spread that would begin on the right is moved on by a filler page. */
export const needsFillerBefore = ({ candidate }: PageContents, isOnRight: boolean) =>
  isOnRight && candidate.needsLeftPage === true;

export function endsOnRight({ candidate }: PageContents, isOnRight: boolean): boolean {
  return candidate.needsLeftPage ? candidate.opposite !== undefined : isOnRight;
}

export const splitsDay = (page: PageContents, isOnRight: boolean, next: Segment | undefined) =>
  next?.continuesDay === 'ofOneSpread' && endsOnRight(page, isOnRight);

export const costOfSide = (page: PageContents, isOnRight: boolean, next: Segment | undefined) =>
  (needsFillerBefore(page, isOnRight) ? COSTS.fillerPage : 0) +
  (isOnRight && page.segment.kind === 'opening' ? COSTS.openingOnRight : 0) +
  (next?.continuesDay && endsOnRight(page, isOnRight)
    ? COSTS.dayAcrossSpreads[next.continuesDay]
    : 0);
