import type { Item, Page, PageKind } from '../types';

/** A page before it is bound into a volume, which settles its number and its margins. */
export interface Leaf extends Pick<Page, 'kind' | 'memories'> {
  /** Set across from the page number. */
  footnote?: string;
  /** `left` is the left edge of the frame. */
  draw: (left: number, isOnRight: boolean) => Item[];
}

export const leafOf = (kind: PageKind, draw: Leaf['draw']): Leaf => ({ kind, memories: [], draw });
