import {
  background,
  box,
  CONTENT,
  expanded,
  landscape,
  PAGE_BOX,
  shape,
  type Block,
} from '../layout/blocks';
import { fullPage, type Candidate } from '../layout/segments';
import { PAPER, type Theme } from '../themes';
import type { Arrangement, Item } from '../types';

/** From the top of the content to just above the hills. */
const SKY_HEIGHT = 410;
const NOTEPAPER_MARGIN = 36;
const CARD_MARGIN = 22;

export const onNotepaper = ({ height, draw }: Block): Block => ({
  height: height + 2 * NOTEPAPER_MARGIN,
  draw: (x, y) => [
    shape(box(x, y, CONTENT.size, height + 2 * NOTEPAPER_MARGIN), PAPER, 6),
    ...draw(x, y + NOTEPAPER_MARGIN),
  ],
});

const meadow = (theme: Theme) => [background(theme.sky), landscape('meadow', PAGE_BOX)];

const inSky = ({ height, draw }: Block, left: number) =>
  draw(left, CONTENT.top + (SKY_HEIGHT - height) / 2);

/** The last resort for what would leave its page half empty: a card, in the sky above a meadow. */
export function onCardInMeadow(content: Block, left: number, theme: Theme): Item[] {
  const card: Block = {
    height: content.height,
    draw: (x, y) => [
      shape(expanded(box(x, y, CONTENT.size, content.height), CARD_MARGIN), PAPER, 6),
    ],
  };
  const items = inSky(content, left);
  const runsOffPage = items.some((item) => item.box.x < 0);
  return [...meadow(theme), ...(runsOffPage ? [] : inSky(card, left)), ...items];
}

/** A page to itself for something short, in the sky above a meadow. None if it is too tall. */
export function meadowCandidates(
  arrangement: Arrangement,
  block: Block,
  special: boolean,
  theme: Theme,
): Candidate[] {
  if (block.height > SKY_HEIGHT) return [];
  const cost = special ? 10 : 30;
  return [fullPage(arrangement, cost, (x) => [...meadow(theme), ...inSky(block, x)])];
}
