import type { Design } from '../design';
import { background, box, expanded, landscape, pageBox, shape, type Block } from '../layout/blocks';
import { PAPER } from '../themes';
import type { Item } from '../types';

/** The share of the content's height that is above the hills. */
export const SKY_SHARE = 0.83;
const CARD_MARGIN = 20;

const topInSky = ({ height }: Block, { contentTop, contentSize }: Design) =>
  contentTop + (SKY_SHARE * contentSize - height) / 2;

/** A whole page in the illustrated style, with `content` in the sky. */
export const inMeadow = (content: Block, left: number, design: Design): Item[] => [
  background(design),
  landscape('meadow', pageBox(design)),
  ...content.draw(left, topInSky(content, design)),
];

export const onCard = (content: Block, { contentSize }: Design): Block => ({
  height: content.height,
  draw: (x, y) => [
    shape(expanded(box(x, y, contentSize, content.height), CARD_MARGIN), PAPER, 6),
    ...content.draw(x, y),
  ],
});
