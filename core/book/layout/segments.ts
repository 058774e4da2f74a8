import type { BookPhoto, Entry } from '../contents/entries';
import type { Item } from '../types';
import type { Block } from './blocks';

/** Between two memories on a page. */
export const MEMORY_GAP = 30;
export const GAP_IN_MEMORY = 16;

/** What stays on one page. Pages break only between segments. */
export interface Segment {
  /**
   * A chapter begins with its `opening` page or a `heading`. Then each memory has a `start`, and any
   * more `text` and `media`.
   */
  kind: 'opening' | 'heading' | 'start' | 'text' | 'media';
  /** Null for a chapter's opening page, heading and opening words. */
  entry: Entry | null;
  /** Given on the first of a chapter. */
  chapterId?: string;
  /** Left out at the top of a page. */
  gapAbove: number;
  beginsPage?: boolean;
  /** Given if it has only these and their date, so that it can join its neighbours in an album. */
  albumPhotos?: BookPhoto[];
  /** It and what is above both belong to one day's photos, which may fit a spread or need more. */
  continuesDay?: 'ofOneSpread' | 'ofMore';
  candidates: Candidate[];
}

/** `left` is the left edge of the content. */
export type DrawPage = (left: number, isOnRight: boolean) => Item[];

/** One way to arrange a segment, across the full width of the content. */
export interface Candidate {
  /** Running text begins at the top of its page, and two panels don't look well together. */
  look: 'photos' | 'prose' | 'panel' | 'words';
  height: number;
  /** How much taller it can be drawn. */
  stretch: number;
  /** A penalty for looking worse than it might. For scale, one more page costs 10. */
  cost: number;
  /** It is the left half of a spread. */
  needsLeftPage?: boolean;
  /** The right half, where it draws that too. */
  opposite?: DrawPage;
  /** The half that has only words, if either does. */
  pageOfWords?: 'left' | 'right';
  /** It is a photo with no words, which the page opposite should give a date. */
  isBare?: boolean;
  /** How many segments it stands for, if more than its own. */
  span?: number;
  /** What an album shows. */
  albumEntries?: Entry[];
  draw: (x: number, y: number, height: number, isOnRight: boolean) => Item[];
}

/** A segment on a page, with the candidate that was chosen for it. */
export interface PlacedSegment {
  segment: Segment;
  candidate: Candidate;
  /** The space above it. */
  gap: number;
}

export const entrySegment = (
  kind: 'start' | 'media',
  entry: Entry,
  candidates: Candidate[],
): Segment => ({
  kind,
  entry,
  gapAbove: kind === 'start' ? MEMORY_GAP : GAP_IN_MEMORY,
  beginsPage: kind === 'start' && entry.birth !== null,
  candidates,
});

export const fixedHeight = (look: Candidate['look'], block: Block): Candidate => ({
  look,
  height: block.height,
  stretch: 0,
  cost: 0,
  draw: block.draw,
});

export const wholePhotoPage = (draw: DrawPage, contentSize: number): Candidate => ({
  look: 'photos',
  height: contentSize,
  stretch: 0,
  cost: 0,
  draw: (x, _y, _height, isOnRight) => draw(x, isOnRight),
});

export const withExtraCost = (extra: number, candidates: Candidate[]) =>
  candidates.map((candidate) => ({ ...candidate, cost: candidate.cost + extra }));
