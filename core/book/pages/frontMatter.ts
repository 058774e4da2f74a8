import type { GardenStage } from '../../garden/gardenOn';
import {
  background,
  box,
  centredArt,
  CONTENT,
  indented,
  inMiddleOfPage,
  shape,
  stack,
  type Block,
} from '../layout/blocks';
import { labelBlock, textBlock } from '../layout/textBlocks';
import { resized, STYLES } from '../text/styles';
import { PAPER, type Theme } from '../themes';
import { roundArt } from './ornaments';
import { unboundPage } from './unboundPage';

/** What a volume's cover and first pages show. */
export interface TitleDetails {
  title: string;
  /** Empty when the title already has it. */
  babyName: string;
  dedication: string;
  /** "Volume 2", or "" for a book in one volume. */
  volume: string;
  /** "2026 – 2027". */
  years: string;
  garden: GardenStage;
}

const CENTRED = { width: CONTENT.size, align: 'center' } as const;
const DEDICATION_WIDTH = 340;

export const titleBlock = (details: TitleDetails, size: number, theme: Theme) =>
  stack(
    textBlock(details.title, resized(STYLES.display, size), { ...CENTRED, maxHeight: 96 }),
    2,
    textBlock(details.babyName, resized(STYLES.lead, 18), { ...CENTRED, maxHeight: 32 }),
    8,
    labelBlock([details.volume, details.years], theme, CENTRED, resized(STYLES.label, 9.5)),
  );

export function dedicationBlock({ dedication }: TitleDetails): Block {
  const bounds = { width: DEDICATION_WIDTH, align: 'center', maxHeight: 320 } as const;
  const words = textBlock(dedication, resized(STYLES.lead, 16), bounds);
  return indented((CONTENT.size - DEDICATION_WIDTH) / 2, words);
}

export function titlePage(details: TitleDetails, theme: Theme) {
  const rule: Block = {
    height: 1,
    draw: (x, y) => [shape(box(x + CONTENT.size / 2 - 24, y, 48, 1), theme.rule)],
  };
  const page = stack(
    centredArt('plumlet', 76, CONTENT.size),
    22,
    titleBlock(details, 38, theme),
    26,
    rule,
  );
  return unboundPage('title', (left) => inMiddleOfPage(page, left));
}

export const frontispiecePage = ({ garden }: TitleDetails, theme: Theme) =>
  unboundPage('frontispiece', (left) => [
    background(theme.sky),
    ...inMiddleOfPage(roundArt(garden, 340, PAPER), left),
  ]);

export const dedicationPage = (details: TitleDetails) =>
  unboundPage('dedication', (left) =>
    inMiddleOfPage(
      stack(dedicationBlock(details), 20, centredArt('sprig', 30, CONTENT.size)),
      left,
    ),
  );
