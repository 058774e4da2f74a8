import type { ClosingPage, PageKind } from '@plumlet/core/book/types';

export const CLOSING_PAGE_WORDS: Record<ClosingPage, { title: string; detail: string }> = {
  months: { title: 'Month by month', detail: 'The first year, in a photo for each month' },
  firsts: { title: 'The firsts', detail: 'Each with its age and its page' },
  growth: { title: 'Growth', detail: 'Weight and length, with no comparison' },
  contents: { title: 'List of chapters', detail: 'To find your way in a thick book' },
};

export const isClosingPage = (kind: PageKind): kind is ClosingPage => kind in CLOSING_PAGE_WORDS;
