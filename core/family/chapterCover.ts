import { ENDED_PREGNANCY } from './chapterOutlines';
import type { JournalChapter } from './journals';

/**
 * The photo among a chapter's own that the parents chose as a cover. A cover goes with its memory,
 * so one that was chosen in another chapter counts, unless this one has its own. A clip is chosen
 * by its own id, so it stays the cover with any still.
 */
export function chosenCover<P extends { id: string; clipId?: string }>(
  chapters: JournalChapter[],
  chapter: JournalChapter,
  photos: P[],
) {
  const choosers = chapter.topic === ENDED_PREGNANCY.topic ? [chapter] : [chapter, ...chapters];
  return choosers
    .flatMap(({ coverPhotoId }) => coverPhotoId ?? [])
    .map((chosenId) => photos.find(({ id, clipId }) => id === chosenId || clipId === chosenId))
    .find(Boolean);
}
