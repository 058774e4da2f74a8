import { bind, type Makings } from './binding';
import type { BookChapter } from './contents/BookChapter';
import { bookChaptersOf, isPrinted, sortedMemoriesOf } from './contents/chapters';
import { coverPhotosOf } from './contents/coverPhotos';
import { photoOrderOf, thinned } from './contents/thinning';
import { designOf, styleOf } from './design';
import { fitLength } from './fitLength';
import { sum } from './layout/blocks';
import { LayoutCache } from './LayoutCache';
import { layoutChoicesOf } from './layoutChoices';
import { layOutRuns, planRuns, sectionsOf, type LaidOutRun } from './runs';
import type { Book, BookInput, ThinnedPhoto } from './types';

type Steps<Result> = Generator<number, Result>;

interface LaidOut extends Pick<Book, 'volumes' | 'closingPages' | 'layoutsOf' | 'thinnedPhotos'> {
  pageCount: number;
}

/** Null as soon as it is known to take more than `maxPages`. */
function* layOut(makings: Makings, cache: LayoutCache, maxPages: number): Steps<LaidOut | null> {
  const { input, chapters, design } = makings;
  const planned = planRuns(chapters, cache);
  const runs: LaidOutRun[] = [];
  let pagesSoFar = 0;
  for (const run of layOutRuns(planned, design, cache)) {
    runs.push(run);
    pagesSoFar += run.pages.length;
    if (pagesSoFar > maxPages) return null;
    yield runs.length / planned.length;
  }

  const bound = bind(sectionsOf(runs), makings);
  const pageCount = sum(bound.volumes.map(({ pages }) => pages.length));
  if (pageCount > maxPages) return null;
  const finish = { design, gutter: 0, plumlets: input.plumlets };
  const layoutsOf = (memoryId: string) => layoutChoicesOf(memoryId, runs, finish);
  return { ...bound, pageCount, layoutsOf, thinnedPhotos: [] };
}

function* atAnyLength(attempt: (maxPages: number) => Steps<LaidOut | null>): Steps<LaidOut> {
  const laidOut = yield* attempt(Infinity);
  if (!laidOut) throw new RangeError('A book has a finite number of pages');
  return laidOut;
}

/** In a book too thin to bind, the photos spread out before ruled pages make up the rest. */
function* filledOut(laidOut: LaidOut, makings: Makings, cache: LayoutCache): Steps<LaidOut> {
  const { minPages } = makings.design.format;
  if (laidOut.pageCount > minPages || laidOut.thinnedPhotos.length > 0) return laidOut;
  for (const spacing of ['lavish', 'roomy'] as const) {
    const design = { ...makings.design, spacing };
    const filled = yield* layOut({ ...makings, design }, cache, minPages);
    if (filled) return filled;
  }
  return laidOut;
}

/** `all` includes chapters from which everything was left out, so that the photos' order holds. */
function* shortened(length: number, all: BookChapter[], makings: Makings, cache: LayoutCache) {
  const orderKey = JSON.stringify([
    cache.versionOf(makings.input),
    all.map(({ id, to }) => [id, to]),
  ]);
  const order = cache.get(orderKey, () => photoOrderOf(all));

  function* attempt(photoCount: number, maxPages: number): Steps<LaidOut | null> {
    const chapters = makings.chapters.map((chapter) => {
      const key = `${photoCount} ${orderKey} ${chapter.key}`;
      return cache.get(key, () => ({ ...thinned(chapter, order, photoCount), key }));
    });
    const laidOut = yield* layOut(
      { ...makings, chapters: chapters.filter(isPrinted) },
      cache,
      maxPages,
    );
    const thinnedPhotos = ([] as ThinnedPhoto[]).concat(
      ...chapters.map((each) => each.thinnedPhotos),
    );
    return laidOut && { ...laidOut, thinnedPhotos };
  }
  const fitted = yield* fitLength(length, order.size, attempt);
  const laidOut = fitted ?? (yield* atAnyLength((maxPages) => attempt(0, maxPages)));
  return { laidOut, isOverLength: !fitted };
}

export function makingsOf(input: BookInput, all: BookChapter[], cache: LayoutCache): Makings {
  const design = designOf(input.draft, sortedMemoriesOf(input, cache).hasPhotos);
  const chapters = all.filter(isPrinted);
  return {
    input,
    chapters,
    design,
    photos: coverPhotosOf(chapters, input.draft.coverPhotoId, design),
  };
}

/** `layoutBook` a few pages at a time. After each, it yields its progress from 0 to 1. */
export function* layoutSteps(input: BookInput, cache = new LayoutCache()): Steps<Book> {
  const all: BookChapter[] = [];
  for (const chapter of bookChaptersOf(input, cache)) {
    all.push(chapter);
    yield 0;
  }
  const makings = makingsOf(input, all, cache);
  const { length } = input.draft;
  const { laidOut, isOverLength } = length
    ? yield* shortened(length, all, makings, cache)
    : {
        laidOut: yield* atAnyLength((maxPages) => layOut(makings, cache, maxPages)),
        isOverLength: false,
      };
  const { volumes, closingPages, layoutsOf, thinnedPhotos } = yield* filledOut(
    laidOut,
    makings,
    cache,
  );

  const style = styleOf(input.draft, sortedMemoriesOf(input, cache).hasPhotos);
  cache.layoutFinished();
  return { volumes, style, thinnedPhotos, isOverLength, closingPages, layoutsOf };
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
