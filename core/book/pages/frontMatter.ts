import type { GardenStage } from '../../garden/gardenOn';
import {
  box,
  FRAME,
  indented,
  inMiddleOfPage,
  motif,
  shape,
  stack,
  wash,
  type Block,
} from '../layout/blocks';
import { labelBlock, textBlock } from '../layout/textBlocks';
import { resized, TYPE } from '../text/styles';
import { PAPER, type Theme } from '../themes';
import { leafOf } from './leaf';
import { medallion } from './ornaments';

/** What a volume says of itself, on its cover and its first pages. */
export interface Titling {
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

const CENTRED = { width: FRAME.size, align: 'center' } as const;
const DEDICATION_WIDTH = 340;

export const titleBlock = (titling: Titling, size: number, theme: Theme) =>
  stack(
    textBlock(titling.title, resized(TYPE.display, size), { ...CENTRED, maxHeight: 96 }),
    2,
    textBlock(titling.babyName, resized(TYPE.lead, 18), { ...CENTRED, maxHeight: 32 }),
    8,
    labelBlock([titling.volume, titling.years], theme, CENTRED, resized(TYPE.label, 9.5)),
  );

export function dedicationBlock({ dedication }: Titling): Block {
  const setting = { width: DEDICATION_WIDTH, align: 'center', maxHeight: 320 } as const;
  const words = textBlock(dedication, resized(TYPE.lead, 16), setting);
  return indented((FRAME.size - DEDICATION_WIDTH) / 2, words);
}

export function titleLeaf(titling: Titling, theme: Theme) {
  const rule: Block = {
    height: 1,
    draw: (x, y) => [shape(box(x + FRAME.size / 2 - 24, y, 48, 1), theme.rule)],
  };
  const page = stack(
    motif('plumlet', 76, FRAME.size),
    22,
    titleBlock(titling, 38, theme),
    26,
    rule,
  );
  return leafOf('title', (left) => inMiddleOfPage(page, left));
}

export const frontispieceLeaf = ({ garden }: Titling, theme: Theme) =>
  leafOf('frontispiece', (left) => [
    wash(theme.sky),
    ...inMiddleOfPage(medallion(garden, 340, PAPER), left),
  ]);

export const dedicationLeaf = (titling: Titling) =>
  leafOf('dedication', (left) =>
    inMiddleOfPage(stack(dedicationBlock(titling), 20, motif('sprig', 30, FRAME.size)), left),
  );
