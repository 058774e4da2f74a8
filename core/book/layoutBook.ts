import { bookPlanOf, type BookPlan } from './bookPlan';
import type { BookChapter } from './contents/BookChapter';
import { bookChaptersOf } from './contents/chapters';
import { fitLength } from './fitLength';
import { layoutPlan, layoutWithin, pageCountOf, type Steps } from './layoutPlan';
import { LayoutCache } from './LayoutCache';
import { withEnoughPhotoPages } from './photoPages';
import type { Book, BookInput } from './types';

/** In a book too thin to bind, the photos spread out before ruled pages make up the rest. */
function* filledOut(book: Book, plan: BookPlan, cache: LayoutCache): Steps<Book> {
  const { minPages } = plan.design.format;
  if (pageCountOf(book) > minPages || book.thinnedPhotos.length > 0) return book;
  for (const spacing of ['morePages', 'largerPhotos'] as const) {
    const design = { ...plan.design, spacing };
    const filled = yield* layoutWithin(minPages, { ...plan, design }, cache);
    if (filled) return filled;
  }
  return book;
}

/** `layoutBook` a few pages at a time. After each, it yields its progress from 0 to 1. */
export function* layoutSteps(input: BookInput, cache = new LayoutCache()): Steps<Book> {
  const ticked: BookChapter[] = [];
  for (const chapter of bookChaptersOf(input, cache)) {
    ticked.push(chapter);
    yield 0;
  }
  const plan = bookPlanOf(input, ticked, cache);
  const { length } = input.draft;
  const laidOut = yield* length ? fitLength(length, ticked, plan, cache) : layoutPlan(plan, cache);
  const filled = yield* filledOut(laidOut, plan, cache);
  const book = yield* withEnoughPhotoPages(filled, plan, cache);
  cache.layoutFinished();
  return book;
}

/**
 * Turns a journal into pages:
 *
 * 1. `contents/` picks the entries and photos to print, and cuts each chapter into parts.
 * 2. `arrangements/` cuts each part into segments, and lists the candidates for each.
 * 3. `layout/paginate.ts` chooses the candidates and page breaks that cost least, a run at a time.
 * 4. `binding.ts` shares the pages among volumes, and adds their covers and closing pages.
 *
 * Given the `cache` of an earlier layout, it redoes only the runs that changed.
 */
export function layoutBook(input: BookInput, cache?: LayoutCache): Book {
  const steps = layoutSteps(input, cache);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
