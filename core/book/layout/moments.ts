import type { ArtName } from '../draw/art';
import type { Entry } from '../entries';
import { accented, resized, TYPE } from '../text/styles';
import type { Theme } from '../themes';
import {
  box,
  FRAME,
  indented,
  MEASURE,
  MEASURE_INSET,
  motif,
  shape,
  stack,
  type Block,
} from './blocks';
import { meadowPage } from './meadowPage';
import { rigid, whimOf, type Option } from './options';
import { labelBlock, textBlock } from './textBlocks';

const MOTIFS: ArtName[] = ['plumlet', 'posy', 'sun', 'sprig'];
const DATE_COLUMN = 96;
const COLUMN_GAP = 20;
const PANEL_PADDING = 24;
/** These take another tint, so that two on a page don't look stamped out. */
const LOWER_PANELS_FROM = FRAME.top + FRAME.size / 3;

/** As in a diary: a large day of the month in the margin, and the words across a hairline. */
function diaryEntry(entry: Entry, theme: Theme): Block {
  const [day = '', ...monthAndYear] = entry.date.split(' ');
  const margin = { width: DATE_COLUMN, align: 'right' } as const;
  const numeral = accented({ ...resized(TYPE.body, 30), role: 'label', leading: 34 }, theme);
  const date = stack(
    textBlock(day, numeral, margin),
    2,
    labelBlock([monthAndYear.join(' ')], theme, margin),
    labelBlock([entry.age], theme, margin, TYPE.smallLabel),
  );

  const width = FRAME.size - DATE_COLUMN - 2 * COLUMN_GAP;
  const words = stack(
    textBlock(entry.title, TYPE.smallTitle, { width, maxHeight: 92 }),
    4,
    textBlock(entry.text, TYPE.body, { width, maxHeight: 300 }),
  );
  const height = Math.max(date.height, words.height) + 8;
  return {
    height,
    draw: (x, y) => [
      ...date.draw(x, y + 2),
      shape(box(x + DATE_COLUMN + COLUMN_GAP, y, 0.75, height), theme.rule),
      ...words.draw(x + FRAME.size - width, y + (height - words.height) / 2),
    ],
  };
}

/** Centred under a small drawing. */
function displayed(entry: Entry, theme: Theme, scale: number): Block {
  const setting = { width: MEASURE, align: 'center' } as const;
  const drawing = MOTIFS[Number(entry.day.slice(-2)) % MOTIFS.length] ?? 'plumlet';
  const words = stack(
    motif(drawing, 32 * scale * scale, MEASURE),
    8 * scale,
    labelBlock([entry.date, entry.age], theme, setting),
    4 * scale,
    textBlock(entry.title, resized(TYPE.title, 21 * scale), { ...setting, maxHeight: 90 }),
    5 * scale,
    textBlock(entry.text, resized(TYPE.lead, 13 * scale), { ...setting, maxHeight: 200 }),
  );
  return indented(MEASURE_INSET, words);
}

const panel = (words: Block, theme: Theme, cost: number): Option => ({
  arrangement: 'panel',
  height: words.height + 2 * PANEL_PADDING,
  stretch: 2 * PANEL_PADDING,
  cost,
  draw: ({ x, y, height }) => [
    shape(box(x, y, FRAME.size, height), y < LOWER_PANELS_FROM ? theme.sky : theme.card, 14),
    ...words.draw(x, y + (height - words.height) * 0.46),
  ],
});

/** A few words with no photo. */
export function momentOptions(entry: Entry, theme: Theme): Option[] {
  const standsOut = entry.special || whimOf(entry.id) < 0.2;
  // Two skies, so that a run of such pages isn't one page over again.
  const sky = whimOf(entry.id) < 0.5 ? theme.sky : theme.card;
  return [
    rigid('moment', diaryEntry(entry, theme), standsOut ? 12 : 0),
    panel(displayed(entry, theme, 1), theme, standsOut ? 0 : 6),
    ...meadowPage('panel', displayed(entry, theme, 1.45), entry.special, { ...theme, sky }),
  ];
}
