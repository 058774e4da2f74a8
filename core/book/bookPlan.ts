import type { BookChapter } from './contents/BookChapter';
import { isPrinted, sortedMemoriesOf } from './contents/chapters';
import { coverPhotosOf, type CoverPhotos } from './contents/coverPhotos';
import { designOf, type Design } from './design';
import type { LayoutCache } from './LayoutCache';
import type { BookInput } from './types';

/** What is decided about a book before any page is laid out. */
export interface BookPlan {
  input: BookInput;
  /** Those that have anything to print. */
  chapters: BookChapter[];
  photos: CoverPhotos;
  design: Design;
  /** How many of its last runs spread their photos over more pages. */
  roomyRuns?: number;
}

export function bookPlanOf(input: BookInput, ticked: BookChapter[], cache: LayoutCache): BookPlan {
  const design = designOf(input.draft, sortedMemoriesOf(input, cache).hasPhotos);
  const chapters = ticked.filter(isPrinted);
  const photos = coverPhotosOf(chapters, input.draft, design);
  return { input, chapters, design, photos };
}
