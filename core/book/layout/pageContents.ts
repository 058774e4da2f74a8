import { CONTENT, SPARSE_BELOW } from './blocks';
import type { Candidate, PlacedSegment, Segment } from './segments';

const COSTS = {
  page: 10,
  /** Times the square of the fraction of the page that is left empty. */
  emptySpace: 70,
  emptySpaceMidText: 600,
  sparsePage: 400,
  sparseLastPage: 20,
  breakBefore: { start: 0, text: 26, media: 10 },
  partedFromAbove: 200,
  twoPanelsTogether: 14,
  photoPageNotFacing: 40,
  memoryBeforePhotoPage: 200,
};

/** The segments on a page, with running totals of them. */
export interface PageContents {
  segments: PlacedSegment[];
  height: number;
  stretch: number;
  /** The part of `height` that is gaps between memories. */
  memoryGaps: number;
  /** Of the candidates, with penalties for those that go badly together. */
  cost: number;
  /** The first segment's photo pages go before this page, and those of the others after it. */
  photoPagesBefore: number;
  photoPagesAfter: number;
}

export const EMPTY_PAGE: PageContents = {
  segments: [],
  height: 0,
  stretch: 0,
  memoryGaps: 0,
  cost: 0,
  photoPagesBefore: 0,
  photoPagesAfter: 0,
};

export function withSegment(
  page: PageContents,
  segment: Segment,
  candidate: Candidate,
): PageContents {
  const above = page.segments.at(-1)?.candidate;
  const gap = above ? segment.gapAbove : 0;
  const startsMemory = segment.kind === 'start';
  const repeatsPanel = candidate.arrangement === 'panel' && above?.arrangement === 'panel';
  const penalty =
    (startsMemory && page.photoPagesAfter > 0 ? COSTS.memoryBeforePhotoPage : 0) +
    (repeatsPanel ? COSTS.twoPanelsTogether : 0);
  const photoPages = candidate.photoPages?.length ?? 0;
  return {
    segments: [...page.segments, { segment, candidate }],
    height: page.height + gap + candidate.height,
    stretch: page.stretch + candidate.stretch,
    memoryGaps: page.memoryGaps + (startsMemory ? gap : 0),
    cost: page.cost + candidate.cost + penalty,
    photoPagesBefore: above ? page.photoPagesBefore : photoPages,
    photoPagesAfter: above ? page.photoPagesAfter + photoPages : 0,
  };
}

const stretchedHeight = ({ height, stretch }: PageContents) =>
  Math.min(CONTENT.size, height + stretch);

export const isSparse = (page: PageContents) =>
  stretchedHeight(page) - page.memoryGaps < SPARSE_BELOW;

/** `next` begins the following page, unless this one ends the chapter. */
export function costOfPage(page: PageContents, next: Segment | undefined): number {
  const emptyFraction = 1 - stretchedHeight(page) / CONTENT.size;
  const emptyCost = next?.kind === 'text' ? COSTS.emptySpaceMidText : COSTS.emptySpace;
  const sparseCost = next ? COSTS.sparsePage : COSTS.sparseLastPage;
  return (
    COSTS.page +
    page.cost +
    emptyCost * emptyFraction * emptyFraction +
    (isSparse(page) ? sparseCost : 0) +
    (next?.staysWithAbove ? COSTS.partedFromAbove : 0) +
    COSTS.breakBefore[next?.kind ?? 'start']
  );
}

/** A photo page should face its words: before a right-hand page, or after a left-hand one. */
export const costOfSide = (page: PageContents, isOnRight: boolean) =>
  (isOnRight ? page.photoPagesAfter : page.photoPagesBefore) > 0 ? COSTS.photoPageNotFacing : 0;
