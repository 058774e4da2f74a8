import { PAPER, type Theme } from '../themes';
import type { Arrangement } from '../types';
import { box, FRAME, landscape, PAGE, shape, wash, type Block } from './blocks';
import type { Option } from './options';

/** From the top of the frame to just above the hills. */
const SKY_HEIGHT = 410;
const NOTEPAPER_MARGIN = 36;

export const onNotepaper = ({ height, draw }: Block): Block => ({
  height: height + 2 * NOTEPAPER_MARGIN,
  draw: (x, y) => [
    shape(box(x, y, FRAME.size, height + 2 * NOTEPAPER_MARGIN), PAPER, 6),
    ...draw(x, y + NOTEPAPER_MARGIN),
  ],
});

/** Something short that has nothing to share a page with is set in the sky above a meadow. */
export function meadowPage(
  arrangement: Arrangement,
  block: Block,
  special: boolean,
  theme: Theme,
): Option[] {
  if (block.height > SKY_HEIGHT) return [];
  const draw: Option['draw'] = ({ x, y }) => [
    wash(theme.sky),
    landscape('meadow', PAGE),
    ...block.draw(x, y + (SKY_HEIGHT - block.height) / 2),
  ];
  return [{ arrangement, height: FRAME.size, stretch: 0, cost: special ? 10 : 30, draw }];
}
