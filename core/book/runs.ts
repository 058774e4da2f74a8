import type { BookChapter } from './contents/BookChapter';
import { ENTRIES_IN_PART, partsOf, type Part } from './contents/parts';
import type { Design } from './design';
import { sum } from './layout/blocks';
import type { LayoutCache } from './LayoutCache';
import type { Run } from './pages/paginateRun';
import { runPages } from './pages/runPages';
import type { UnboundPage } from './pages/unboundPage';
import type { Section } from './volumes';

// Each run tries to end with a whole spread. Then the next opens on the left, and an edit to one
// run doesn't move the pages of the others to the other side.

export interface PlannedRun {
  parts: Run;
  chapters: BookChapter[];
  /** Names all that is in its parts, for the cache. */
  key: string;
}

export interface LaidOutRun extends PlannedRun {
  design: Design;
  startsOnRight: boolean;
  pages: UnboundPage[];
}

const runsOfChapter = (chapter: BookChapter): PlannedRun[] =>
  partsOf(chapter).map((part) => ({
    parts: [part],
    chapters: [chapter],
    key: JSON.stringify(part),
  }));

const entryCount = (parts: Part[]) => sum(parts.map(({ entries }) => entries.length));

/** The birth and a chapter with no memories always join, since the pages before must make way. */
const joins = ({ parts }: PlannedRun, { opensWithBirth, entries }: BookChapter) =>
  opensWithBirth ||
  entries.length === 0 ||
  entryCount(parts) + entries.length <= ENTRIES_IN_PART.max;

/** A run for each part, except that a short chapter joins the run before it. */
export function planRuns(chapters: BookChapter[], cache: LayoutCache): PlannedRun[] {
  const runs: PlannedRun[] = [];
  for (const chapter of chapters) {
    const own = cache.get(`runs ${chapter.key}`, () => runsOfChapter(chapter));
    const before = runs.at(-1);
    const [first, ...others] = own;
    if (before && first && joins(before, chapter)) {
      runs[runs.length - 1] = {
        parts: [...before.parts, ...first.parts],
        chapters: [...before.chapters, chapter],
        key: before.key + first.key,
      };
      runs.push(...others);
    } else {
      runs.push(...own);
    }
  }
  return runs;
}

const hasFiller = (pages: UnboundPage[]) => pages.some(({ kind }) => kind === 'filler');

/**
 * Lays the runs out in turn, as each is asked for. They begin on page 2, or on page 3 if that saves a
 * filler. The last `roomyRuns` of them spread their photos over more pages.
 */
export function* layoutRuns(
  runs: PlannedRun[],
  usual: Design,
  cache: LayoutCache,
  roomyRuns = 0,
): Generator<LaidOutRun> {
  const roomy: Design = { ...usual, spacing: 'morePhotoPages' };
  const designKey = JSON.stringify([usual.theme, usual.contentSize]);
  let startsOnRight = false;
  for (const [index, run] of runs.entries()) {
    const design = index < runs.length - roomyRuns ? usual : roomy;
    const pagesFrom = (isOnRight: boolean) =>
      cache.get(`${designKey} ${design.spacing} ${isOnRight} ${run.key}`, () =>
        runPages(run.parts, design, isOnRight),
      );
    if (index === 0) startsOnRight = hasFiller(pagesFrom(false)) && !hasFiller(pagesFrom(true));
    const pages = pagesFrom(startsOnRight);
    yield { ...run, design, startsOnRight, pages };
    if (pages.length % 2 === 1) startsOnRight = !startsOnRight;
  }
}

/** Joins the runs that share a chapter. */
export function sectionsOf(runs: LaidOutRun[]): Section[] {
  const sections: Section[] = [];
  for (const { chapters, pages, startsOnRight } of runs) {
    const before = sections.at(-1);
    if (before && before.chapters.at(-1) === chapters[0]) {
      before.chapters.push(...chapters.slice(1));
      before.pages.push(...pages);
    } else {
      sections.push({ chapters: [...chapters], pages: [...pages], startsOnRight });
    }
  }
  return sections;
}
