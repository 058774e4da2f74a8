import type { BookDraft } from '../records/bookDraft';

export const INK = '#24323F';
export const SOFT_INK = '#526170';
export const PAPER = '#FFFFFF';

export interface Theme {
  /** The cover, and the drawings' sky. */
  sky: string;
  /** Dates and other small type. */
  accent: string;
  rule: string;
  /** Behind words that stand alone. */
  card: string;
  wave: string;
}

/** The lines that the other parent added. */
export const SECOND_INK = '#6B5CA5';

/** The photographic style leaves colour to the photos. */
export const LINEN: Theme = {
  sky: '#F2EFE8',
  accent: '#5F6874',
  rule: '#DAD6CC',
  card: '#F5F2EC',
  wave: '#A39DB3',
};

export const THEMES: Record<NonNullable<BookDraft['theme']>, Theme> = {
  garden: { sky: '#E9FAF8', accent: '#0F6F6A', rule: '#B2DEDC', card: '#F1EEFA', wave: '#887CBC' },
  plum: { sky: '#ECE8F8', accent: '#6B5CA5', rule: '#D3CCEC', card: '#FFF0F6', wave: '#E07AA6' },
  sunshine: {
    sky: '#FFF9E8',
    accent: '#94560A',
    rule: '#F2D999',
    card: '#FFF4D1',
    wave: '#E89B2E',
  },
};
