import { entrySegments } from '../arrangements/entrySegments';
import { isNote, type Place } from '../arrangements/entryStart';
import { partSegments } from '../arrangements/partSegments';
import type { Entry } from '../contents/entries';
import type { Part } from '../contents/parts';
import type { Design } from '../design';
import { hasOnlyHeadings, needsBlankBefore, segmentsOn, splitsDay } from '../layout/pageContents';
import { paginate, type ChosenPage } from '../layout/paginate';
import type { Segment } from '../layout/segments';

/** Parts that are paginated together. */
export type Run = [Part, ...Part[]];

/** How many pages before and after a flaw may give way to mend it. */
const REACH = { before: 3, after: 2 };
const MAX_RETRIES = 2;

const isFlawed = ({ contents, isOnRight, next }: ChosenPage) =>
  splitsDay(contents, isOnRight, next) ||
  needsBlankBefore(contents, isOnRight) ||
  hasOnlyHeadings(contents);

const entriesOn = ({ contents }: ChosenPage) =>
  segmentsOn(contents).flatMap(
    ({ segment, candidate }) => candidate.albumEntries ?? segment.entry ?? [],
  );

const entriesNearFlaws = (pages: ChosenPage[]) =>
  pages
    .flatMap((page, index) =>
      isFlawed(page) ? pages.slice(Math.max(0, index - REACH.before), index + 1 + REACH.after) : [],
    )
    .flatMap(entriesOn)
    .filter(({ photos }) => photos.length > 1);

/**
 * Paginates with each memory's photos in even groups, which is quick. If that splits a day or leaves
 * a page blank or with only a heading, it tries again with the photos near that place loose.
 */
export function paginateRun(run: Run, design: Design, startsOnRight: boolean): ChosenPage[] {
  // Photos can spread over more pages only if they are loose.
  const isRoomy = design.spacing === 'morePhotoPages';
  const loose = new Set(
    isRoomy ? run.flatMap(({ entries }) => entries.filter((entry) => isNote(entry, design))) : [],
  );
  const alreadyCut = new Map<Entry, Segment[]>();
  function segmentsOf(entry: Entry, place: Place) {
    const segments = alreadyCut.get(entry) ?? entrySegments(entry, place, loose.has(entry));
    alreadyCut.set(entry, segments);
    return segments;
  }
  const attempt = () =>
    paginate(
      run.flatMap((part) => partSegments(part, design, segmentsOf)),
      design,
      startsOnRight,
    );

  let latest = attempt();
  let best = latest;
  for (let retries = 0; retries < MAX_RETRIES; retries++) {
    const inTheWay = entriesNearFlaws(latest.pages).filter((entry) => !loose.has(entry));
    if (inTheWay.length === 0) break;
    for (const entry of inTheWay) {
      loose.add(entry);
      alreadyCut.delete(entry);
    }
    latest = attempt();
    if (latest.cost < best.cost) best = latest;
  }
  return best.pages;
}
