import { CONTENT } from './blocks';
import { costOfPage, costOfSide, EMPTY_PAGE, withSegment, type PageContents } from './pageContents';
import type { Segment } from './segments';

const MAX_MEMORIES_ON_PAGE = 4;
const ROUNDING_ERROR = 0.001;

/** Calls `visit` with each page that could begin at `start`, and the index of the segment after it. */
function forEachPossiblePage(
  segments: Segment[],
  start: number,
  visit: (page: PageContents, next: number) => void,
) {
  function extend(page: PageContents, index: number, memoriesAbove: number) {
    const segment = segments[index];
    if (!segment) return;
    const memories = memoriesAbove + (segment.kind === 'text' ? 0 : 1);
    if (memories > MAX_MEMORIES_ON_PAGE) return;

    const heightLeft = CONTENT.size + ROUNDING_ERROR - page.height - segment.gapAbove;
    for (const candidate of segment.candidates) {
      if (index > start && candidate.height > heightLeft) continue;
      const longer = withSegment(page, segment, candidate);
      const next = index + (candidate.albumEntries?.length ?? 1);
      visit(longer, next);
      extend(longer, next, memories);
    }
  }
  extend(EMPTY_PAGE, start, 0);
}

/** The pages from some segment to the end of the chapter, as a linked list. */
interface PageList {
  page: PageContents;
  rest: PageList | null;
  totalCost: number;
}

/**
 * Chooses a candidate for each segment, and the page breaks, so that the chapter costs least.
 *
 * This is dynamic programming, from the last segment to the first: the cheapest pages from a
 * segment on are some first page, then the cheapest pages from the segment after it. Only so many
 * pages can begin at one segment, so the time is linear in the length of the chapter.
 */
export function paginate(segments: Segment[], firstPageNumber: number): PageContents[] {
  // By first segment, then by the side that it begins on: 0 for the left and 1 for the right.
  const cheapest: PageList[][] = segments.map(() => []);

  for (let start = segments.length - 1; start >= 0; start--) {
    const bySide: PageList[] = [];
    forEachPossiblePage(segments, start, (page, next) => {
      const pageCost = costOfPage(page, segments[next]);
      for (const side of [0, 1]) {
        const isOnRight = (side + page.photoPagesBefore) % 2 === 1;
        const nextSide = (side + page.photoPagesBefore + 1 + page.photoPagesAfter) % 2;
        const rest = next === segments.length ? null : cheapest[next]?.[nextSide];
        if (rest === undefined) throw new Error('A segment of the book has no candidates');

        const totalCost = pageCost + costOfSide(page, isOnRight) + (rest?.totalCost ?? 0);
        const costToBeat = bySide[side]?.totalCost ?? Infinity;
        if (totalCost < costToBeat) bySide[side] = { page, rest, totalCost };
      }
    });
    cheapest[start] = bySide;
  }

  const pages: PageContents[] = [];
  for (let list = cheapest[0]?.[firstPageNumber % 2] ?? null; list; list = list.rest) {
    pages.push(list.page);
  }
  return pages;
}
