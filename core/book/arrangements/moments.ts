import type { ArtName } from '../draw/art';
import type { Entry } from '../entries';
import {
  box,
  centredArt,
  CONTENT,
  indented,
  shape,
  stack,
  TEXT_INSET,
  TEXT_WIDTH,
  type Block,
} from '../layout/blocks';
import { fixedHeight, type Candidate } from '../layout/segments';
import { labelBlock, textBlock } from '../layout/textBlocks';
import { accented, resized, STYLES } from '../text/styles';
import type { Theme } from '../themes';
import { hashOf } from './hash';
import { meadowCandidates } from './meadowPage';

const ORNAMENTS: ArtName[] = ['plumlet', 'posy', 'sun', 'sprig'];
const DATE_WIDTH = 96;
const COLUMN_GAP = 20;
const PANEL_PADDING = 24;
/** A panel below this takes another colour, so that two on a page differ. */
const LOWER_PANEL_TOP = CONTENT.top + CONTENT.size / 3;

/** As in a diary: a large day of the month in the margin, then a thin rule and the words. */
function diaryMoment(entry: Entry, theme: Theme): Block {
  const [day = '', ...monthAndYear] = entry.date.split(' ');
  const margin = { width: DATE_WIDTH, align: 'right' } as const;
  const numeral = accented({ ...resized(STYLES.body, 30), role: 'label', leading: 34 }, theme);
  const date = stack(
    textBlock(day, numeral, margin),
    2,
    labelBlock([monthAndYear.join(' ')], theme, margin),
    labelBlock([entry.age], theme, margin, STYLES.smallLabel),
  );

  const width = CONTENT.size - DATE_WIDTH - 2 * COLUMN_GAP;
  const words = stack(
    textBlock(entry.title, STYLES.smallTitle, { width, maxHeight: 92 }),
    4,
    textBlock(entry.text, STYLES.body, { width, maxHeight: 300 }),
  );
  const height = Math.max(date.height, words.height) + 8;
  return {
    height,
    draw: (x, y) => [
      ...date.draw(x, y + 2),
      shape(box(x + DATE_WIDTH + COLUMN_GAP, y, 0.75, height), theme.rule),
      ...words.draw(x + CONTENT.size - width, y + (height - words.height) / 2),
    ],
  };
}

/** Centred under a small drawing. */
function centredMoment(entry: Entry, theme: Theme, scale: number): Block {
  const bounds = { width: TEXT_WIDTH, align: 'center' } as const;
  const drawing = ORNAMENTS[Number(entry.day.slice(-2)) % ORNAMENTS.length] ?? 'plumlet';
  const words = stack(
    centredArt(drawing, 32 * scale * scale, TEXT_WIDTH),
    8 * scale,
    labelBlock([entry.date, entry.age], theme, bounds),
    4 * scale,
    textBlock(entry.title, resized(STYLES.title, 21 * scale), { ...bounds, maxHeight: 90 }),
    5 * scale,
    textBlock(entry.text, resized(STYLES.lead, 13 * scale), { ...bounds, maxHeight: 200 }),
  );
  return indented(TEXT_INSET, words);
}

const panel = (words: Block, theme: Theme, cost: number): Candidate => ({
  arrangement: 'panel',
  height: words.height + 2 * PANEL_PADDING,
  stretch: 2 * PANEL_PADDING,
  cost,
  draw: (x, y, height) => [
    shape(box(x, y, CONTENT.size, height), y < LOWER_PANEL_TOP ? theme.sky : theme.card, 14),
    ...words.draw(x, y + (height - words.height) * 0.46),
  ],
});

/** A few words with no photo. */
export function momentCandidates(entry: Entry, theme: Theme): Candidate[] {
  const prefersPanel = entry.special || hashOf(entry.id) < 0.2;
  // Two colours, so that such pages vary when they come together.
  const sky = hashOf(entry.id) < 0.5 ? theme.sky : theme.card;
  return [
    fixedHeight('moment', diaryMoment(entry, theme), prefersPanel ? 12 : 0),
    panel(centredMoment(entry, theme, 1), theme, prefersPanel ? 0 : 6),
    ...meadowCandidates('panel', centredMoment(entry, theme, 1.45), entry.special, {
      ...theme,
      sky,
    }),
  ];
}
