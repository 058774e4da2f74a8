import { CHAPTER_PARTS } from '@plumlet/core/family/chapterOutlines';
import { groupBy } from '@plumlet/core/groupBy';

import type { ShelvedChapter } from '../../services/journal/chapterContents';

export type ShelfLine =
  | { kind: 'heading'; id: string; title: string }
  | { kind: 'cards'; id: string; chapters: ShelvedChapter[] };

/** Each part's heading, then its chapters in pairs. Of an odd number, the first stands alone. */
export function shelfLines(shelf: ShelvedChapter[], isTrying: boolean): ShelfLine[] {
  const lines: ShelfLine[] = [];
  for (const [part, chapters] of groupBy(shelf, ({ chapter }) => chapter.part)) {
    // While trying, and after a loss, no heading may say that someone is on the way.
    const title = isTrying ? 'Your chapters' : CHAPTER_PARTS[part];
    lines.push({ kind: 'heading', id: part, title });
    for (let end = 2 - (chapters.length % 2); end <= chapters.length; end += 2) {
      const pair = chapters.slice(Math.max(0, end - 2), end);
      lines.push({ kind: 'cards', id: `${part} ${end}`, chapters: pair });
    }
  }
  return lines;
}
