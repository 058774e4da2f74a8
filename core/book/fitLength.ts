import { photosInRow } from './arrangements/photoGroups';
import type { BookPlan } from './bookPlan';
import type { BookChapter } from './contents/BookChapter';
import { isPrinted } from './contents/chapters';
import { photoOrderOf, thinned } from './contents/thinning';
import { layoutPlan, layoutWithin, pageCountOf, type Steps } from './layoutPlan';
import type { LayoutCache } from './LayoutCache';
import type { Book } from './types';

/** How far from the chosen length a book may be. */
const TOLERANCE = 0.05;
/** Rows of photos on a page. The search begins with as many as a shortened book usually has. */
const ROWS = { usual: 1.1, most: 2 };

/** Lays the book out with so many of its photos. Null if that takes more than `maxPages`. */
type Attempt = (photoCount: number, maxPages: number) => Steps<Book | null>;

/**
 * Finds how many photos make a book of about `length` pages, by growing steps from a likely count
 * and then by halving. It stops at the first count that is near enough, so a small edit leads to
 * the same one. Null if even none is too many.
 */
function* searchPhotoCounts(
  length: number,
  allPhotos: number,
  inRow: number,
  attempt: Attempt,
): Steps<Book | null> {
  const minPages = length * (1 - TOLERANCE);
  const maxPages = length * (1 + TOLERANCE);
  const mostThatFit = ROWS.most * inRow * length;
  const whole = allPhotos <= mostThatFit ? yield* attempt(allPhotos, maxPages) : null;
  if (whole) return whole;

  const shortest = yield* attempt(0, maxPages);
  if (!shortest) return null;

  let best = shortest;
  let fits = 0;
  let tooMany = Math.min(allPhotos, mostThatFit);
  let count = Math.min(Math.round(ROWS.usual * inRow * length), tooMany - 1);
  let step = Math.ceil(2 * TOLERANCE * count) + 1;
  while (tooMany - fits > 1 && pageCountOf(best) < minPages) {
    const book = yield* attempt(count, maxPages);
    if (book) {
      best = book;
      fits = count;
    } else {
      tooMany = count;
    }
    const middle = Math.floor((fits + tooMany) / 2);
    count = book ? Math.min(middle, count + step) : Math.max(middle, count - step);
    step *= 2;
  }
  return best;
}

/** `ticked` includes chapters from which everything was left out, so that the photos' order holds. */
export function* fitLength(
  length: number,
  ticked: BookChapter[],
  plan: BookPlan,
  cache: LayoutCache,
): Steps<Book> {
  const orderKey = JSON.stringify([
    cache.versionOf(plan.input),
    ticked.map(({ id, to }) => [id, to]),
  ]);
  const order = cache.get(orderKey, () => photoOrderOf(ticked));

  function thinnedTo(photoCount: number) {
    const chapters = plan.chapters.map((chapter) => {
      const key = `${photoCount} ${orderKey} ${chapter.key}`;
      return cache.get(key, () => ({ ...thinned(chapter, order, photoCount), key }));
    });
    return {
      shorter: { ...plan, chapters: chapters.filter(isPrinted) },
      withThinned: (book: Book): Book => ({
        ...book,
        thinnedPhotos: chapters.flatMap(({ thinnedPhotos }) => thinnedPhotos),
      }),
    };
  }

  function* attempt(photoCount: number, maxPages: number) {
    const { shorter, withThinned } = thinnedTo(photoCount);
    const book = yield* layoutWithin(maxPages, shorter, cache);
    return book && withThinned(book);
  }

  const fitted = yield* searchPhotoCounts(length, order.size, photosInRow(plan.design), attempt);
  if (fitted) return fitted;

  const { shorter, withThinned } = thinnedTo(0);
  return { ...withThinned(yield* layoutPlan(shorter, cache)), isOverLength: true };
}
