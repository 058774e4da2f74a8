import type { JournalChapter } from '@plumlet/core/family/journals';

import type { PlacedPhoto } from '../../../services/journal/allPhotos';

export const COLUMNS = 3;

export type GridLine =
  | { kind: 'heading'; key: string; chapter: JournalChapter }
  | { kind: 'photos'; key: string; photos: PlacedPhoto[] };

/**
 * Photos in rows, under their chapters' headings. `unread` more lie above them in the first chapter.
 * A row that has some of those waits for them, so that no photo moves when they come.
 */
export function gridLines(chapters: JournalChapter[], photos: PlacedPhoto[], unread = 0) {
  const lines: GridLine[] = [];
  for (const chapter of chapters) {
    const own = photos.filter(({ chapterId }) => chapterId === chapter.id);
    if (own.length === 0) continue;
    const above = own[0] === photos[0] ? unread : 0;
    lines.push({ kind: 'heading', key: `${chapter.id} ${above}`, chapter });
    for (let row = Math.ceil(above / COLUMNS); row * COLUMNS - above < own.length; row++) {
      const start = row * COLUMNS - above;
      const key = `${chapter.id} row ${row}`;
      lines.push({ kind: 'photos', key, photos: own.slice(start, start + COLUMNS) });
    }
  }
  return lines;
}
