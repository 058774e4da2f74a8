import { pagesAfterTitle, volumeOf } from './binding';
import { bookPlanOf } from './bookPlan';
import { bookChaptersOf } from './contents/chapters';
import { ENTRIES_IN_PART } from './contents/parts';
import { LayoutCache } from './LayoutCache';
import { layoutRuns, planRuns, type LaidOutRun } from './runs';
import type { BookInput, Cover, Volume } from './types';

// A book's cover and first pages depend on only a few of its memories, so they can be shown before
// the rest is read. These functions give the same result for the whole input as for one with:
//
// - the birth stories, and the memories that hold the book's or a chapter's chosen cover;
// - of the shared memories that have photos, in the book's chapters that `suitsCover`, the newest
//   `COVER_CANDIDATES`, and as many of the newest that are special or firsts;
// - for the pages, the book's first `FIRST_MEMORIES`, and one with words by each parent.

export const FIRST_MEMORIES = ENTRIES_IN_PART.min + ENTRIES_IN_PART.max + 1;

const ONLY_VOLUME = { number: 1, volumeCount: 1 };

/** For showing its front, which lacks only a long book's "Volume 1 of 2". */
export function layoutCover(input: BookInput): Cover {
  const cache = new LayoutCache();
  const plan = bookPlanOf(input, [...bookChaptersOf(input, cache)], cache);
  return volumeOf(plan, plan.chapters, ONLY_VOLUME, []).cover;
}

/** The cover and pages 1 to 3. A book of a chosen length has only page 1, since the rest is thinned. */
export function layoutBeginning(input: BookInput, cache = new LayoutCache()): Volume {
  const plan = bookPlanOf(input, [...bookChaptersOf(input, cache)], cache);
  const runs = input.draft.length ? [] : planRuns(plan.chapters, cache);
  const first: LaidOutRun[] = [];
  for (const run of layoutRuns(runs, plan.design, cache)) {
    first.push(run);
    if (first.flatMap(({ pages }) => pages).length >= 2) break;
  }
  return volumeOf(plan, plan.chapters, ONLY_VOLUME, pagesAfterTitle(first, plan).slice(0, 2));
}
