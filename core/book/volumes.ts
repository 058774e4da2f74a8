import { contentsPageCount } from './pages/contents';
import type { UnboundPage } from './pages/unboundPage';
import { PRINT } from './printProfile';
import type { BookChapter } from './selection';

/** A chapter's pages, or as many of them as one volume holds. */
export interface Section {
  chapter: BookChapter;
  pages: UnboundPage[];
  /** It was laid out to begin on this side, so that photos face their words. */
  startsOnRight: boolean;
}

/** The title, frontispiece, dedication and closing pages. */
const MAX_OTHER_PAGES = 4;

const frontAndBackPages = (sectionCount: number) =>
  MAX_OTHER_PAGES + contentsPageCount(sectionCount);

/** A chapter is split only when no volume could hold it. */
function splitIfTooLong({ chapter, pages, startsOnRight }: Section): Section[] {
  const count = Math.ceil(pages.length / (PRINT.maxPages - frontAndBackPages(1)));
  const length = Math.ceil(pages.length / count);
  return Array.from({ length: count }, (_, index) => ({
    chapter,
    pages: pages.slice(index * length, (index + 1) * length),
    startsOnRight: startsOnRight === ((index * length) % 2 === 0),
  }));
}

function fillVolumes(maxPages: number, sections: Section[]): Section[][] {
  const volumes: Section[][] = [];
  let pageCount = 0;
  for (const section of sections) {
    const volume = volumes.at(-1);
    pageCount += section.pages.length;
    if (volume && pageCount + frontAndBackPages(volume.length + 1) <= maxPages) {
      volume.push(section);
    } else {
      volumes.push([section]);
      pageCount = section.pages.length;
    }
  }
  return volumes;
}

/** As few volumes as will hold the sections, as alike in thickness as the chapters allow. */
export function splitIntoVolumes(sections: Section[]): Section[][] {
  if (sections.length === 0) return [[]];
  const parts = sections.flatMap(splitIfTooLong);
  const fewest = fillVolumes(PRINT.maxPages, parts).length;
  let maxPages = PRINT.minPages;
  while (fillVolumes(maxPages, parts).length > fewest) maxPages += 2;
  return fillVolumes(maxPages, parts);
}
