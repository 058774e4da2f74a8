import { entrySegments } from '../arrangements/entrySegments';
import { isNote, type Place } from '../arrangements/entryStart';
import { partSegments } from '../arrangements/partSegments';
import type { Entry } from '../contents/entries';
import type { Part } from '../contents/parts';
import type { Design } from '../design';
import { isNearlyEmpty, needsFillerBefore, segmentsOn, splitsDay } from '../layout/pageContents';
import { paginate, type ChosenPage, type Pagination } from '../layout/paginate';
import type { Segment } from '../layout/segments';

/** Parts that are paginated together. */
export type Run = [Part, ...Part[]];

interface PaginatedRun extends Pagination {
  /** The run's, each in the form that was chosen. */
  parts: Part[];
}

/** How many pages before and after a flaw may give way to mend it. */
const REACH = { before: 3, after: 2 };
const MAX_RETRIES = 2;
const COST_OF_LOSING_OPENING = 300;

const isFlawed = ({ contents, isOnRight, next }: ChosenPage, { contentSize }: Design) =>
  splitsDay(contents, isOnRight, next) ||
  needsFillerBefore(contents, isOnRight) ||
  isNearlyEmpty(contents, contentSize);

const entriesOn = ({ contents }: ChosenPage) =>
  segmentsOn(contents).flatMap(
    ({ segment, candidate }) => candidate.albumEntries ?? segment.entry ?? [],
  );

const entriesNearFlaws = (pages: ChosenPage[], design: Design) =>
  pages
    .flatMap((page, index) =>
      isFlawed(page, design)
        ? pages.slice(Math.max(0, index - REACH.before), index + 1 + REACH.after)
        : [],
    )
    .flatMap(entriesOn)
    .filter(({ photos }) => photos.length > 1);

/**
 * Paginates with each memory's photos in even groups, which is quick. If that leaves a flaw, it tries
 * again with the photos near that place loose.
 */
function paginateParts(parts: Part[], design: Design, startsOnRight: boolean): PaginatedRun {
  // Photos can spread over more pages only if they are loose.
  const isRoomy = design.spacing === 'morePhotoPages';
  const loose = new Set(
    isRoomy ? parts.flatMap(({ entries }) => entries.filter((entry) => isNote(entry, design))) : [],
  );
  const alreadyCut = new Map<Entry, Segment[]>();
  function segmentsOf(entry: Entry, place: Place) {
    const segments = alreadyCut.get(entry) ?? entrySegments(entry, place, loose.has(entry));
    alreadyCut.set(entry, segments);
    return segments;
  }
  const attempt = () =>
    paginate(
      parts.flatMap((part) => partSegments(part, design, segmentsOf)),
      design,
      startsOnRight,
    );

  let latest = attempt();
  let best = latest;
  for (let retries = 0; retries < MAX_RETRIES; retries++) {
    const inTheWay = entriesNearFlaws(latest.pages, design).filter((entry) => !loose.has(entry));
    if (inTheWay.length === 0) break;
    for (const entry of inTheWay) {
      loose.add(entry);
      alreadyCut.delete(entry);
    }
    latest = attempt();
    if (latest.cost < best.cost) best = latest;
  }
  return { ...best, parts };
}

function isFlawedAtOpening({ chapterId }: Part, pages: ChosenPage[], design: Design): boolean {
  const index = pages.findIndex(({ contents }) => contents.segment.chapterId === chapterId);
  return pages.slice(Math.max(0, index - 1), index + 2).some((page) => isFlawed(page, design));
}

/** Where a flaw remains next to a chapter's opening page, that page may give way to a heading. */
export function paginateRun(run: Run, design: Design, startsOnRight: boolean): PaginatedRun {
  let best = paginateParts(run, design, startsOnRight);
  for (const part of run) {
    const { underHeading } = part;
    if (!underHeading || !isFlawedAtOpening(part, best.pages, design)) continue;
    const parts = best.parts.map((each) => (each === part ? underHeading : each));
    const other = paginateParts(parts, design, startsOnRight);
    if (other.cost + COST_OF_LOSING_OPENING < best.cost) best = other;
  }
  return best;
}
