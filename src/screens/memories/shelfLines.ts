import { CHAPTER_PARTS } from '@plumlet/core/family/chapterOutlines';
import { groupBy } from '@plumlet/core/groupBy';

import type { ShelvedChapter } from '../../services/journal/chapterContents';

export type ShelfLine =
  | { kind: 'heading'; id: string; title: string }
  | { kind: 'cards'; id: string; chapters: ShelvedChapter[] };

/** Of an odd number, the first stands alone. */
function inPairs(chapters: ShelvedChapter[]) {
  const rest = [...chapters];
  const pairs = rest.length % 2 === 1 ? [rest.splice(0, 1)] : [];
  while (rest.length > 0) pairs.push(rest.splice(0, 2));
  return pairs;
}

/** Each part's heading, then its chapters in pairs. */
export function shelfLines(shelf: ShelvedChapter[], isTrying: boolean): ShelfLine[] {
  const lines: ShelfLine[] = [];
  for (const [part, chapters] of groupBy(shelf, ({ chapter }) => chapter.part)) {
    // While trying, and after a loss, no heading may say that someone is on the way.
    const title = isTrying ? 'Your chapters' : CHAPTER_PARTS[part];
    lines.push({ kind: 'heading', id: part, title });
    for (const [index, pair] of inPairs(chapters).entries()) {
      lines.push({ kind: 'cards', id: `${part} ${index}`, chapters: pair });
    }
  }
  return lines;
}
