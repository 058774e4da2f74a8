import type { Entry } from '../entries';
import type { Arrangement, Item } from '../types';
import { CONTENT, type Block } from './blocks';

/** Between two memories on a page. */
export const MEMORY_GAP = 32;

/** A part of a chapter that stays on one page. Pages break only between segments. */
export interface Segment {
  /** A memory's `start` may be followed by more of its `text`, and its other `media`. */
  kind: 'start' | 'text' | 'media';
  /** Null for a chapter's opening words. */
  entry: Entry | null;
  /** Left out at the top of a page. */
  gapAbove: number;
  /** A page begins with it only as a last resort. */
  staysWithAbove?: true;
  candidates: Candidate[];
}

/** One way to arrange a segment, across the full width of the content. */
export interface Candidate {
  arrangement: Arrangement;
  height: number;
  /** How much taller it can be drawn. */
  stretch: number;
  /** A penalty for looking worse than it might. For scale, one more page costs 10. */
  cost: number;
  /** The memory's photos that have a page each, just before or after the page that this is on. */
  photoPages?: Candidate[];
  /** What an album shows: the entry of its own segment, and of the next ones, which it replaces. */
  albumEntries?: Entry[];
  /** The variant that "try another arrangement" goes to from this one, if there is another. */
  nextVariant?: number;
  draw: (x: number, y: number, height: number, photoOnRight: boolean) => Item[];
}

/** A segment on a page, with the candidate that was chosen for it. */
export interface PlacedSegment {
  segment: Segment;
  candidate: Candidate;
}

export const fixedHeight = (arrangement: Arrangement, block: Block, cost = 0): Candidate => ({
  arrangement,
  height: block.height,
  stretch: 0,
  cost,
  draw: block.draw,
});

export const fullPage = (
  arrangement: Arrangement,
  cost: number,
  draw: Candidate['draw'],
): Candidate => ({
  arrangement,
  height: CONTENT.size,
  stretch: 0,
  cost,
  draw,
});
