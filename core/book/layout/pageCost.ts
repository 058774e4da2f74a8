import { CONTENT, SPARSE_BELOW } from './blocks';
import type { PlacedSegment, Segment } from './segments';

const COSTS = {
  page: 10,
  /** Times the square of the share of the page that is left empty. */
  emptySpace: 70,
  emptySpaceMidText: 600,
  sparsePage: 400,
  sparseLastPage: 20,
  breakBefore: { start: 0, text: 26, media: 10 },
  twoPanelsTogether: 14,
  photoPageNotFacing: 40,
  memoryBeforePhotoPage: 200,
};

/** The cost of a page's candidates, and of those that go badly together. */
function costOfCandidates(page: PlacedSegment[]): number {
  let cost = 0;
  let isAfterPanel = false;
  let photoPageFollows = false;
  page.forEach(({ segment, candidate }, index) => {
    const isPanel = candidate.arrangement === 'panel';
    const penalty =
      (segment.kind === 'start' && photoPageFollows ? COSTS.memoryBeforePhotoPage : 0) +
      (isPanel && isAfterPanel ? COSTS.twoPanelsTogether : 0);
    cost = cost + candidate.cost + penalty;
    isAfterPanel = isPanel;
    if (index > 0 && candidate.photoPages?.length) photoPageFollows = true;
  });
  return cost;
}

/** How much of its height a page fills, with everything on it stretched. */
export function fillOf(page: PlacedSegment[]) {
  let height = 0;
  let stretch = 0;
  let betweenMemories = 0;
  page.forEach(({ segment, candidate }, index) => {
    const gap = index === 0 ? 0 : segment.gapAbove;
    height = height + gap + candidate.height;
    stretch += candidate.stretch;
    if (segment.kind === 'start') betweenMemories += gap;
  });
  const filled = Math.min(CONTENT.size, height + stretch);
  return {
    emptyShare: 1 - filled / CONTENT.size,
    isSparse: filled - betweenMemories < SPARSE_BELOW,
  };
}

/** `next` begins the following page, unless this one ends the chapter. */
export function costOfPage(page: PlacedSegment[], next: Segment | undefined): number {
  const { emptyShare, isSparse } = fillOf(page);
  const emptyCost = next?.kind === 'text' ? COSTS.emptySpaceMidText : COSTS.emptySpace;
  const sparseCost = next ? COSTS.sparsePage : COSTS.sparseLastPage;
  return (
    COSTS.page +
    costOfCandidates(page) +
    emptyCost * emptyShare * emptyShare +
    (isSparse ? sparseCost : 0) +
    COSTS.breakBefore[next?.kind ?? 'start']
  );
}

/** A photo page should face its words: before a right-hand page, or after a left-hand one. */
export const costOfSide = (isOnRight: boolean, photoPages: { before: number; after: number }) =>
  (isOnRight ? photoPages.after : photoPages.before) > 0 ? COSTS.photoPageNotFacing : 0;
