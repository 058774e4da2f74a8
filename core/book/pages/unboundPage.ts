import type { DrawPage } from '../layout/segments';
import type { PageKind } from '../types';

/** A page before it is bound into a volume, which gives it its number and its margins. */
export interface UnboundPage {
  kind: PageKind;
  chapterIds: string[];
  memoryIds: string[];
  hasPhoto: boolean;
  /** Given for a photo with no words, so that the page opposite can say it. */
  dateOfPhoto?: string;
  draw: DrawPage;
}

export const unboundPage = (kind: PageKind, draw: DrawPage, hasPhoto = false): UnboundPage => ({
  kind,
  chapterIds: [],
  memoryIds: [],
  hasPhoto,
  draw,
});
