import { MAX_IN_COLLAGE } from './collage/grids';

/** How far from the chosen length a book may be. */
const TOLERANCE = 0.05;

/** Lays the book out with so many of its photos. Null if that takes more than `maxPages`. */
export type Attempt<Result> = (
  photoCount: number,
  maxPages: number,
) => Generator<number, Result | null>;

/**
 * Finds by halving how many photos make a book of about `length` pages. It stops at the first count
 * that is near enough, so a small edit leads to the same one. Null if even none is too many.
 */
export function* fitLength<Result extends { pageCount: number }>(
  length: number,
  allPhotos: number,
  attempt: Attempt<Result>,
): Generator<number, Result | null> {
  const [minPages, maxPages] = [length * (1 - TOLERANCE), length * (1 + TOLERANCE)];
  const mostThatFit = MAX_IN_COLLAGE * length;
  const whole = allPhotos <= mostThatFit ? yield* attempt(allPhotos, maxPages) : null;
  if (whole) return whole;

  let best: Result | null = null;
  let [fits, tooMany] = [-1, Math.min(allPhotos, mostThatFit)];
  while (tooMany - fits > 1 && (best?.pageCount ?? 0) < minPages) {
    const count = Math.floor((fits + tooMany) / 2);
    const result = yield* attempt(count, maxPages);
    if (result) [best, fits] = [result, count];
    else tooMany = count;
  }
  return best;
}
