import type { Entry } from '../entries';
import { box, CONTENT, shape, stack, type Block } from '../layout/blocks';
import { fixedHeight, type Segment } from '../layout/segments';
import { labelBlock, linesBlock } from '../layout/textBlocks';
import { breakLines } from '../text/lines';
import { STYLES, type TextStyle } from '../text/styles';
import type { Theme } from '../themes';
import type { BookLines } from '../types';

const STYLE: TextStyle = { ...STYLES.body, face: 'italic' };
const PADDING = { x: 22, y: 14 };
const WIDTH = CONTENT.size - 2 * PADDING.x;
const GAP_ABOVE = 14;
const HEADING = { maxHeight: 26, gap: 3 };
const LINES_ON_A_PAGE = Math.floor(
  (CONTENT.size - 2 * PADDING.y - HEADING.maxHeight - HEADING.gap) / STYLE.leading,
);

function onTint(words: Block, theme: Theme): Block {
  const height = words.height + 2 * PADDING.y;
  return {
    height,
    draw: (x, y) => [
      shape(box(x, y, CONTENT.size, height), theme.card, 14),
      ...words.draw(x + PADDING.x, y + PADDING.y),
    ],
  };
}

/** One card, or more if the lines overflow a page. */
function cardsFor({ heading, text }: BookLines, theme: Theme): Block[] {
  const label = labelBlock([heading], theme, { width: WIDTH, maxHeight: HEADING.maxHeight });
  const lines = breakLines(text, STYLE, WIDTH);
  const cards: Block[] = [];
  for (let start = 0; start < lines.length; start += LINES_ON_A_PAGE) {
    const words = linesBlock(lines.slice(start, start + LINES_ON_A_PAGE), STYLE, WIDTH);
    cards.push(onTint(stack(label, HEADING.gap, words), theme));
  }
  return cards;
}

/** What the other parent added to a memory, under their name. */
export const addedLinesSegments = (entry: Entry, theme: Theme): Segment[] =>
  entry.addedLines
    .flatMap((lines) => cardsFor(lines, theme))
    .map((card) => ({
      kind: 'text',
      entry,
      gapAbove: GAP_ABOVE,
      staysWithAbove: true,
      candidates: [fixedHeight('story', card)],
    }));
