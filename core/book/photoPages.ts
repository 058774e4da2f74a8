import type { BookPlan } from './bookPlan';
import type { LayoutCache } from './LayoutCache';
import { layoutWithin, pageCountOf, type Steps } from './layoutPlan';
import { planRuns } from './runs';
import type { Book } from './types';

/** Of the pages that have a photo. Spreading photos out can't make up for a share below `inReach`. */
const SHARE = { wanted: 0.8, inReach: 0.68 };
/** A longer book isn't made longer still. */
const MAX_PAGES = 120;

const shareOf = (book: Book) =>
  book.volumes.flatMap(({ pages }) => pages.filter(({ hasPhoto }) => hasPhoto)).length /
  pageCountOf(book);

/**
 * Gives a book a photo on four pages in five, by spreading out the photos of as few runs as that
 * takes. Where its words make that impossible, it gains no page.
 */
export function* withEnoughPhotoPages(book: Book, plan: BookPlan, cache: LayoutCache): Steps<Book> {
  const share = shareOf(book);
  const maxPages = plan.input.draft.length ?? MAX_PAGES;
  const mayGrow = book.thinnedPhotos.length === 0 && pageCountOf(book) <= maxPages;
  if (share >= SHARE.wanted || share < SHARE.inReach || !mayGrow) return book;

  const runCount = planRuns(plan.chapters, cache).length;
  for (let roomyRuns = 1; roomyRuns <= runCount; roomyRuns++) {
    const roomier = yield* layoutWithin(maxPages, { ...plan, roomyRuns }, cache);
    if (!roomier) break;
    if (shareOf(roomier) >= SHARE.wanted) return roomier;
  }
  return book;
}
