import { PAPER, type Theme } from '../themes';
import type { Arrangement, Item } from '../types';
import { box, FRAME, grown, landscape, PAGE, shape, wash, type Block } from './blocks';
import type { Option } from './options';

/** From the top of the frame to just above the hills. */
const SKY_HEIGHT = 410;
const NOTEPAPER_MARGIN = 36;
const CARD_MARGIN = 22;

export const onNotepaper = ({ height, draw }: Block): Block => ({
  height: height + 2 * NOTEPAPER_MARGIN,
  draw: (x, y) => [
    shape(box(x, y, FRAME.size, height + 2 * NOTEPAPER_MARGIN), PAPER, 6),
    ...draw(x, y + NOTEPAPER_MARGIN),
  ],
});

const meadow = (theme: Theme) => [wash(theme.sky), landscape('meadow', PAGE)];

const inSky = ({ height, draw }: Block, left: number) =>
  draw(left, FRAME.top + (SKY_HEIGHT - height) / 2);

/** The last resort for what would leave its page half empty: a card, in the sky above a meadow. */
export function onCardInMeadow(content: Block, left: number, theme: Theme): Item[] {
  const card: Block = {
    height: content.height,
    draw: (x, y) => [shape(grown(box(x, y, FRAME.size, content.height), CARD_MARGIN), PAPER, 6)],
  };
  const items = inSky(content, left);
  const runsOffPage = items.some((item) => item.box.x < 0);
  return [...meadow(theme), ...(runsOffPage ? [] : inSky(card, left)), ...items];
}

/** Something short that has nothing to share a page with is set in the sky above a meadow. */
export function meadowPage(
  arrangement: Arrangement,
  block: Block,
  special: boolean,
  theme: Theme,
): Option[] {
  if (block.height > SKY_HEIGHT) return [];
  const draw: Option['draw'] = ({ x }) => [...meadow(theme), ...inSky(block, x)];
  return [{ arrangement, height: FRAME.size, stretch: 0, cost: special ? 10 : 30, draw }];
}
