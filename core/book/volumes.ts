import type { BookChapter } from './contents/BookChapter';
import { sum } from './layout/blocks';
import { ROWS_ON_PAGE } from './pages/listPages';
import type { UnboundPage } from './pages/unboundPage';
import type { Format } from './printProfile';

/** Pages that stay in one volume if they can: a chapter's, or those that thin chapters share. */
export interface Section {
  chapters: BookChapter[];
  pages: UnboundPage[];
  /** It was laid out to begin on this side, so that photos face their words. */
  startsOnRight: boolean;
}

/** The title page, the dedication's, two of contents, a ruled one and the last. */
const MAX_OTHER_PAGES = 6;

/** With its share of the pages that list the firsts. */
function sizeOf({ chapters, pages }: Section): number {
  const firsts = sum(
    chapters.map(({ entries }) => entries.filter(({ isFirst }) => isFirst).length),
  );
  return pages.length + firsts / ROWS_ON_PAGE;
}

interface Sized {
  section: Section;
  size: number;
}

/** A chapter is split only when no volume could hold it, and then between spreads. */
function splitIfTooLong(section: Section, capacity: number): Sized[] {
  const { chapters, pages, startsOnRight } = section;
  const size = sizeOf(section);
  if (size <= capacity) return [{ section, size }];
  // Any part may hold all of the firsts, and each rounds up to a spread.
  const count = Math.ceil(
    pages.length / Math.max(capacity / 2, capacity - (size - pages.length) - 3),
  );
  const length = 2 * Math.ceil(pages.length / count / 2);
  const cutAt = (index: number) => (index === 0 ? 0 : index * length + (startsOnRight ? 1 : 0));
  return Array.from({ length: count }, (_, index) => ({
    section: {
      chapters,
      pages: pages.slice(cutAt(index), cutAt(index + 1)),
      startsOnRight: startsOnRight && index === 0,
    },
    size: capacity,
  })).filter((part) => part.section.pages.length > 0);
}

function fillVolumes(capacity: number, parts: Sized[]): Section[][] {
  const volumes: Section[][] = [];
  let filled = 0;
  for (const { section, size } of parts) {
    const volume = volumes.at(-1);
    filled += size;
    if (volume && filled <= capacity) {
      volume.push(section);
    } else {
      volumes.push([section]);
      filled = size;
    }
  }
  return volumes;
}

/** As few volumes as will hold the sections, as alike in thickness as the chapters allow. */
export function splitIntoVolumes(
  sections: Section[],
  closingPages: number,
  format: Format,
): Section[][] {
  if (sections.length === 0) return [[]];
  // One more, since the firsts' share rounds up.
  const most = format.maxPages - MAX_OTHER_PAGES - closingPages - 1;
  const parts = sections.flatMap((section) => splitIfTooLong(section, most));
  const fewest = fillVolumes(most, parts);
  if (fewest.length === 1) return fewest;
  let capacity = Math.floor(sum(parts.map(({ size }) => size)) / fewest.length);
  while (capacity < most && fillVolumes(capacity, parts).length > fewest.length) capacity++;
  return fillVolumes(capacity, parts);
}
