import { contentsPageCount } from './pages/contents';
import type { Leaf } from './pages/leaf';
import { PRINT } from './printProfile';
import type { BookChapter } from './selection';

/** A chapter's pages, or as many of them as one volume holds. */
export interface Section {
  chapter: BookChapter;
  leaves: Leaf[];
  /** It was laid out to begin on this side, so that photos face their words. */
  startsOnRight: boolean;
}

/** The title, frontispiece, dedication and closing pages. */
const MOST_OTHER_PAGES = 4;

const pagesAround = (sectionCount: number) => MOST_OTHER_PAGES + contentsPageCount(sectionCount);

/** A chapter too long for any volume is the one thing that is split inside itself. */
function bindableParts({ chapter, leaves, startsOnRight }: Section): Section[] {
  const count = Math.ceil(leaves.length / (PRINT.maxPages - pagesAround(1)));
  const length = Math.ceil(leaves.length / count);
  return Array.from({ length: count }, (_, index) => ({
    chapter,
    leaves: leaves.slice(index * length, (index + 1) * length),
    startsOnRight: startsOnRight === ((index * length) % 2 === 0),
  }));
}

function filledTo(maxPages: number, sections: Section[]): Section[][] {
  const volumes: Section[][] = [];
  let pages = 0;
  for (const section of sections) {
    const volume = volumes.at(-1);
    pages += section.leaves.length;
    if (volume && pages + pagesAround(volume.length + 1) <= maxPages) {
      volume.push(section);
    } else {
      volumes.push([section]);
      pages = section.leaves.length;
    }
  }
  return volumes;
}

/** As few volumes as will hold the sections, as alike in thickness as the chapters allow. */
export function splitIntoVolumes(sections: Section[]): Section[][] {
  if (sections.length === 0) return [[]];
  const parts = sections.flatMap(bindableParts);
  const fewest = filledTo(PRINT.maxPages, parts).length;
  let maxPages = PRINT.minPages;
  while (filledTo(maxPages, parts).length > fewest) maxPages += 2;
  return filledTo(maxPages, parts);
}
