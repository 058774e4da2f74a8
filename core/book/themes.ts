import type { BookDraft } from '../records/bookDraft';

export const INK = '#24323F';
export const SOFT_INK = '#526170';
export const PAPER = '#FFFFFF';

export interface Theme {
  /** The cover and the illustrations' sky. */
  sky: string;
  /** Dates and other small type. */
  accent: string;
  rule: string;
  /** A voice note's card, and its waveform. */
  card: string;
  wave: string;
}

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
