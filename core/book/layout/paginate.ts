import { CONTENT } from './blocks';
import { costOfPage, costOfSide } from './pageCost';
import type { PlacedSegment, Segment } from './segments';

const MAX_MEMORIES_ON_PAGE = 4;
const ROUNDING_ERROR = 0.001;

/** Calls `visit` with each page that could begin at `start`, and the index of the segment after it. */
function forEachPossiblePage(
  segments: Segment[],
  start: number,
  visit: (page: PlacedSegment[], next: number) => void,
) {
  function extend(page: PlacedSegment[], index: number, height: number, memoriesAbove: number) {
    const segment = segments[index];
    if (!segment) return;
    const memories = memoriesAbove + (segment.kind === 'text' ? 0 : 1);
    if (memories > MAX_MEMORIES_ON_PAGE) return;

    const isFirst = page.length === 0;
    const top = isFirst ? 0 : height + segment.gapAbove;
    for (const candidate of segment.candidates) {
      const bottom = top + candidate.height;
      if (!isFirst && bottom > CONTENT.size + ROUNDING_ERROR) continue;
      const longer = [...page, { segment, candidate }];
      const next = index + (candidate.albumEntries?.length ?? 1);
      visit(longer, next);
      extend(longer, next, bottom, memories);
    }
  }
  extend([], start, 0, 0);
}

/** The photo pages of a page's first segment go before it, and those of the others after it. */
function countPhotoPages(page: PlacedSegment[]) {
  const before = page[0]?.candidate.photoPages?.length ?? 0;
  let total = 0;
  for (const { candidate } of page) total += candidate.photoPages?.length ?? 0;
  return { before, after: total - before };
}

/** The pages from some segment to the end of the chapter, as a linked list. */
interface PageList {
  page: PlacedSegment[];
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
export function paginate(segments: Segment[], firstPageNumber: number): PlacedSegment[][] {
  // By first segment, then by the side that it begins on: 0 for the left and 1 for the right.
  const cheapest: PageList[][] = segments.map(() => []);

  for (let start = segments.length - 1; start >= 0; start--) {
    const bySide: PageList[] = [];
    forEachPossiblePage(segments, start, (page, next) => {
      const pageCost = costOfPage(page, segments[next]);
      const photoPages = countPhotoPages(page);
      for (const side of [0, 1]) {
        const isOnRight = (side + photoPages.before) % 2 === 1;
        const nextSide = (side + photoPages.before + 1 + photoPages.after) % 2;
        const rest = next === segments.length ? null : cheapest[next]?.[nextSide];
        if (rest === undefined) throw new Error('A segment of the book has no candidates');

        const totalCost = pageCost + costOfSide(isOnRight, photoPages) + (rest?.totalCost ?? 0);
        if (totalCost < (bySide[side]?.totalCost ?? Infinity))
          bySide[side] = { page, rest, totalCost };
      }
    });
    cheapest[start] = bySide;
  }

  const pages: PlacedSegment[][] = [];
  for (let list = cheapest[0]?.[firstPageNumber % 2] ?? null; list; list = list.rest) {
    pages.push(list.page);
  }
  return pages;
}
