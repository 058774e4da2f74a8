import type { BookChapter } from './contents/BookChapter';
import { ENTRIES_IN_PART, partsOf, type Part } from './contents/parts';
import type { Design } from './design';
import { sum } from './layout/blocks';
import type { Sides } from './layout/paginate';
import type { LayoutCache } from './LayoutCache';
import { runPages, type Run } from './pages/runPages';
import type { UnboundPage } from './pages/unboundPage';
import type { Section } from './volumes';

// Each run tries to end with a whole spread. Then the next opens on the left, and an edit to one
// run doesn't move the pages of the others to the other side.

const COST_OF_ENDING_ON_LEFT = { usual: 40, beforeBirth: 500 };

export interface PlannedRun {
  parts: Run;
  chapters: BookChapter[];
  /** Names all that is in its parts, for the cache. */
  key: string;
  opensWithBirth: boolean;
  isThin: boolean;
}

export interface LaidOutRun extends PlannedRun {
  sides: Sides;
  pages: UnboundPage[];
}

function runsOfChapter(chapter: BookChapter): PlannedRun[] {
  return partsOf(chapter).map((part, index, all) => ({
    parts: [part],
    chapters: [chapter],
    key: JSON.stringify(part),
    opensWithBirth: index === 0 && chapter.opensWithBirth === true,
    isThin: all.length === 1 && part.start?.photo === null,
  }));
}

const entryCount = (parts: Part[]) => sum(parts.map(({ entries }) => entries.length));

export function planRuns(chapters: BookChapter[], cache: LayoutCache): PlannedRun[] {
  const runs: PlannedRun[] = [];
  for (const chapter of chapters) {
    for (const run of cache.get(`runs ${chapter.key}`, () => runsOfChapter(chapter))) {
      const before = runs.at(-1);
      if (
        before?.isThin &&
        run.isThin &&
        entryCount([...before.parts, ...run.parts]) <= ENTRIES_IN_PART.max
      ) {
        runs[runs.length - 1] = {
          ...before,
          parts: [...before.parts, ...run.parts],
          chapters: [...before.chapters, chapter],
          key: before.key + run.key,
        };
      } else {
        runs.push(run);
      }
    }
  }
  return runs;
}

/** Lays the runs out in turn, from page 2, as each is asked for. */
export function* layoutRuns(
  runs: PlannedRun[],
  design: Design,
  cache: LayoutCache,
): Generator<LaidOutRun> {
  const designKey = JSON.stringify([design.theme, design.contentSize, design.spacing]);
  let startsOnRight = false;
  for (const [index, run] of runs.entries()) {
    const isBeforeBirth = runs[index + 1]?.opensWithBirth;
    const costOfEndingOnLeft = COST_OF_ENDING_ON_LEFT[isBeforeBirth ? 'beforeBirth' : 'usual'];
    const sides: Sides = { startsOnRight, costOfEndingOnLeft };
    const key: string = `${designKey} ${startsOnRight} ${costOfEndingOnLeft} ${run.key}`;
    const pages = cache.get(key, () => runPages(run.parts, design, sides));
    yield { ...run, sides, pages };
    if (pages.length % 2 === 1) startsOnRight = !startsOnRight;
  }
}

/** Joins the runs of each chapter. */
export function sectionsOf(runs: LaidOutRun[]): Section[] {
  const sections: Section[] = [];
  for (const { chapters, pages, sides } of runs) {
    const before = sections.at(-1);
    if (before && before.chapters[0] === chapters[0]) before.pages.push(...pages);
    else sections.push({ chapters, pages: [...pages], startsOnRight: sides.startsOnRight });
  }
  return sections;
}
