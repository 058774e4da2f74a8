import { RESTING } from '../../family/chapterOutlines';
import { isEndedOrBetween, type Chapter } from '../../family/chapters';
import { wantsGardenCover, type BookDraft } from '../../records/bookDraft';
import type { Design } from '../design';
import { isPanorama, isSharpIn } from '../layout/photos';
import type { BookChapter } from './BookChapter';
import type { BookPhoto, Entry } from './entries';

/** How many of the newest entries are looked at, so that a cover can be found without the rest. */
export const COVER_CANDIDATES = 8;

const SMALLEST_FRAME = { width: 150, height: 150 };

/** Not a pregnancy that ended or the days after it, nor those since a child died. */
export const suitsCover = (chapter: Chapter) =>
  !isEndedOrBetween(chapter) && chapter.topic !== RESTING.topic;

/** The first photos of the newest entries that `isWanted`, newest first. */
function newestPhotos(chapters: BookChapter[], isWanted: (entry: Entry) => boolean): BookPhoto[] {
  const photos: BookPhoto[] = [];
  for (const { entries } of [...chapters].reverse()) {
    for (const entry of [...entries].reverse()) {
      const [first] = entry.photos;
      if (first && !first.isPrivate && isWanted(entry)) photos.push(first);
      if (photos.length === COVER_CANDIDATES) return photos;
    }
  }
  return photos;
}

function findPhoto(chapters: BookChapter[], isWanted: (photo: BookPhoto) => boolean) {
  for (const { entries } of chapters) {
    for (const entry of entries) {
      const photo = entry.photos.find(isWanted);
      if (photo) return photo;
    }
  }
  return null;
}

const pixelsOf = ({ width, height }: BookPhoto) => width * height;

/** The newest special memory or first that is sharp enough, or else the newest photo that is. */
function pickFront(chapters: BookChapter[], { format }: Design): BookPhoto | null {
  const candidates = [
    ...newestPhotos(chapters, ({ isSpecial, isFirst }) => isSpecial || isFirst),
    ...newestPhotos(chapters, () => true),
  ];
  const frame = { width: format.board.width, height: (2 / 3) * format.board.height };
  const sharp = candidates.find((photo) => isSharpIn(photo, frame) && !isPanorama(photo));
  const large = candidates.filter((photo) => isSharpIn(photo, SMALLEST_FRAME));
  return sharp ?? large.sort((a, b) => pixelsOf(b) - pixelsOf(a))[0] ?? null;
}

export interface CoverPhotos {
  front: BookPhoto | null;
  back: BookPhoto | null;
  /** Inside, there is a photo even when the cover has the garden. */
  titlePage: BookPhoto | null;
}

/** The cover shows a private photo, or one from a loss, only if it was chosen. */
export function coverPhotosOf(
  chapters: BookChapter[],
  draft: BookDraft,
  design: Design,
): CoverPhotos {
  const chosenId = draft.coverPhotoId;
  const suitable = chapters.filter(suitsCover);
  const withChosen = chapters.filter(({ keptPhotoIds }) => chosenId && keptPhotoIds.has(chosenId));
  const photo = findPhoto(withChosen, ({ id }) => id === chosenId) ?? pickFront(suitable, design);
  if (wantsGardenCover(draft) && design.hasDrawings)
    return { front: null, back: null, titlePage: photo };

  const isForBack = (other: BookPhoto) =>
    !other.isPrivate && other !== photo && isSharpIn(other, SMALLEST_FRAME);
  const fromBirth = chapters.filter(({ opensWithBirth }) => opensWithBirth);
  const back = findPhoto([...fromBirth, ...suitable], isForBack);
  return { front: photo, back, titlePage: photo };
}
