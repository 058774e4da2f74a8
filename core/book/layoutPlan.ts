import { bind } from './binding';
import type { BookPlan } from './bookPlan';
import { sum } from './layout/blocks';
import type { LayoutCache } from './LayoutCache';
import { layoutChoicesOf } from './layoutChoices';
import { layoutRuns, planRuns, sectionsOf, type LaidOutRun } from './runs';
import type { Book } from './types';

/** Work that yields its progress, from 0 to 1, so that a phone can draw in between. */
export type Steps<Result> = Generator<number, Result>;

export const pageCountOf = ({ volumes }: Book) => sum(volumes.map(({ pages }) => pages.length));

function bookOf(runs: LaidOutRun[], plan: BookPlan): Book {
  const { input, design } = plan;
  const setup = { design, gutter: 0, plumlets: input.plumlets };
  return {
    ...bind(sectionsOf(runs), plan),
    style: design.hasDrawings ? 'illustrated' : 'photographic',
    thinnedPhotos: [],
    isOverLength: false,
    layoutsOf: (memoryId) => layoutChoicesOf(memoryId, runs, setup),
  };
}

/** Stops after the run that passes `maxPages`. */
function* runsUpTo(maxPages: number, plan: BookPlan, cache: LayoutCache): Steps<LaidOutRun[]> {
  const planned = planRuns(plan.chapters, cache);
  const runs: LaidOutRun[] = [];
  let pageCount = 0;
  for (const run of layoutRuns(planned, plan.design, cache, plan.roomyRuns)) {
    runs.push(run);
    pageCount += run.pages.length;
    if (pageCount > maxPages) break;
    yield runs.length / planned.length;
  }
  return runs;
}

export function* layoutPlan(plan: BookPlan, cache: LayoutCache): Steps<Book> {
  return bookOf(yield* runsUpTo(Infinity, plan, cache), plan);
}

/** Null as soon as it is known to take more than `maxPages`. */
export function* layoutWithin(
  maxPages: number,
  plan: BookPlan,
  cache: LayoutCache,
): Steps<Book | null> {
  const runs = yield* runsUpTo(maxPages, plan, cache);
  if (sum(runs.map(({ pages }) => pages.length)) > maxPages) return null;
  const book = bookOf(runs, plan);
  return pageCountOf(book) > maxPages ? null : book;
}
