import type { Item, Page, PageKind } from '../types';

/** A page before it is bound into a volume, which gives it its number and its margins. */
export interface UnboundPage extends Pick<Page, 'kind' | 'memories'> {
  /** Printed across from the page number. */
  footnote?: string;
  /** `left` is the left edge of the content. */
  draw: (left: number, isOnRight: boolean) => Item[];
}

export const unboundPage = (kind: PageKind, draw: UnboundPage['draw']): UnboundPage => ({
  kind,
  memories: [],
  draw,
});
