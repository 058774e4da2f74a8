import type { Design } from '../design';
import {
  costOfPage,
  costOfSide,
  endsOnRight,
  gapAbove,
  withSegment,
  type PageContents,
} from './pageContents';
import type { Segment } from './segments';

const MAX_MEMORIES_ON_PAGE = 4;
/** A last page on the left leaves half of its spread to what follows. */
const COST_OF_ENDING_ON_LEFT = 70;
const ROUNDING_ERROR = 0.001;

/** Calls `visit` with each page that could begin at `start`, and the index of the segment after it. */
function forEachPossiblePage(
  segments: Segment[],
  start: number,
  contentSize: number,
  visit: (page: PageContents, next: number) => void,
) {
  function extend(page: PageContents | null, index: number, memoriesAbove: number) {
    const segment = segments[index];
    if (!segment || (page && segment.beginsPage)) return;
    const memories = memoriesAbove + (segment.kind === 'start' ? 1 : 0);
    if (memories > MAX_MEMORIES_ON_PAGE) return;

    const heightLeft = contentSize + ROUNDING_ERROR - (page?.height ?? 0) - gapAbove(segment, page);
    for (const candidate of segment.candidates) {
      if (page && candidate.height > heightLeft) continue;
      const longer = withSegment(page, segment, candidate);
      const next = index + (candidate.span ?? 1);
      visit(longer, next);
      if (!candidate.needsLeftPage) extend(longer, next, memories);
    }
  }
  extend(null, start, 0);
}

export interface ChosenPage {
  contents: PageContents;
  /** Before any filler page moves it on. */
  isOnRight: boolean;
  /** What begins the following page. */
  next: Segment | undefined;
}

export interface Pagination {
  pages: ChosenPage[];
  cost: number;
}

/** The pages from some segment to the last, as a linked list. */
interface PageList {
  page: ChosenPage | null;
  rest: PageList | null;
  totalCost: number;
}

/**
 * Chooses a candidate for each segment, and the page breaks, so that the whole costs least.
 *
 * This is dynamic programming, from the last segment to the first: the cheapest pages from a
 * segment on are some first page, then the cheapest pages from the segment after it. Only so many
 * pages can begin at one segment, so the time is linear in the number of segments.
 */
export function paginate(segments: Segment[], design: Design, startsOnRight: boolean): Pagination {
  // By first segment, for when it begins on the left and for when it begins on the right.
  const fromLeft: PageList[] = [];
  const fromRight: PageList[] = [];
  fromLeft[segments.length] = { page: null, rest: null, totalCost: 0 };
  fromRight[segments.length] = { page: null, rest: null, totalCost: COST_OF_ENDING_ON_LEFT };

  for (let start = segments.length - 1; start >= 0; start--) {
    forEachPossiblePage(segments, start, design.contentSize, (contents, nextIndex) => {
      const next = segments[nextIndex];
      const pageCost = costOfPage(contents, next, design);
      for (const cheapest of [fromLeft, fromRight]) {
        const isOnRight = cheapest === fromRight;
        const rest = (endsOnRight(contents, isOnRight) ? fromLeft : fromRight)[nextIndex];
        if (!rest) throw new Error('A segment of the book has no candidates');

        const totalCost = pageCost + costOfSide(contents, isOnRight, next) + rest.totalCost;
        const costToBeat = cheapest[start]?.totalCost ?? Infinity;
        if (totalCost < costToBeat)
          cheapest[start] = { page: { contents, isOnRight, next }, rest, totalCost };
      }
    });
  }

  const pages: ChosenPage[] = [];
  const first = (startsOnRight ? fromRight : fromLeft)[0];
  for (let list = first ?? null; list?.page; list = list.rest) pages.push(list.page);
  return { pages, cost: first?.totalCost ?? 0 };
}
