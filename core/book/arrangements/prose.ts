import type { BirthFact, Entry } from '../entries';
import {
  box,
  EMPTY_BLOCK,
  indented,
  shape,
  stack,
  TEXT_INSET,
  TEXT_WIDTH,
  type Block,
} from '../layout/blocks';
import { fixedHeight, type Segment } from '../layout/segments';
import { labelBlock, linesBlock, textBlock } from '../layout/textBlocks';
import { breakParagraph, type Line } from '../text/lines';
import { resized, STYLES } from '../text/styles';
import type { Theme } from '../themes';
import type { Arrangement } from '../types';

/** Lines that stay on one page. */
interface SpacedBlock extends Block {
  gapAbove: number;
}

/** A letter no taller than this stays on one page. */
const MAX_UNBROKEN_HEIGHT = { alone: 300, underPhotos: 240 };
const BLANK_LINE = 12;
/** Shows where a paragraph of several lines ends when the writer left no blank line after it. */
const PARAGRAPH_GAP = 6;

/** A page never ends after a paragraph's first line or before its last. */
function unbreakableLines(lines: Line[]): Line[][] {
  if (lines.length < 4) return [lines];
  return [lines.slice(0, 2), ...lines.slice(2, -2).map((line) => [line]), lines.slice(-2)];
}

const keepTogether = (blocks: SpacedBlock[]): SpacedBlock => ({
  ...stack(...blocks.flatMap((block) => [block.gapAbove, block])),
  gapAbove: blocks[0]?.gapAbove ?? 0,
});

function blocksOf(text: string): SpacedBlock[] {
  const blocks: SpacedBlock[] = [];
  let gap = 0;
  for (const paragraph of text.split('\n')) {
    if (!paragraph) {
      gap = BLANK_LINE;
      continue;
    }
    const lines = breakParagraph(paragraph, STYLES.body, TEXT_WIDTH);
    unbreakableLines(lines).forEach((unbreakable, index) => {
      const block = linesBlock(unbreakable, STYLES.body, TEXT_WIDTH);
      blocks.push({ ...block, gapAbove: index === 0 ? gap : 0 });
    });
    gap = lines.length > 1 ? PARAGRAPH_GAP : 0;
  }

  // A first or last paragraph of one line stays with its neighbour.
  const isOneLine = (block?: Block) => block?.height === STYLES.body.leading;
  if (isOneLine(blocks[0])) blocks.unshift(keepTogether(blocks.splice(0, 2)));
  if (isOneLine(blocks.at(-1))) blocks.push(keepTogether(blocks.splice(-2)));
  return blocks;
}

const asSegments = (
  blocks: SpacedBlock[],
  entry: Entry | null,
  arrangement: Arrangement,
): Segment[] =>
  blocks.map((block) => ({
    kind: 'text',
    entry,
    gapAbove: block.gapAbove,
    candidates: [fixedHeight(arrangement, indented(TEXT_INSET, block))],
  }));

/** A chapter's opening words, over as many pages as they need. */
export const openingSegments = (text: string) => asSegments(blocksOf(text), null, 'story');

function factsTable(facts: BirthFact[], theme: Theme): Block {
  if (facts.length === 0) return EMPTY_BLOCK;
  const padding = 12;
  const step = TEXT_WIDTH / facts.length;
  const bounds = { width: step - 8, align: 'center' } as const;
  const columns = facts.map(({ name, value, otherUnits }) =>
    stack(
      labelBlock([name], theme, bounds, STYLES.smallLabel),
      textBlock(value, resized(STYLES.smallTitle, 14), { ...bounds, maxHeight: 48 }),
      textBlock(otherUnits, STYLES.caption, bounds),
    ),
  );
  const height = Math.max(...columns.map((column) => column.height)) + 2 * padding;
  return {
    height: height + 6,
    draw: (x, y) => [
      shape(box(x, y, TEXT_WIDTH, height), theme.sky, 10),
      ...columns.flatMap((column, index) => column.draw(x + 4 + index * step, y + padding)),
    ],
  };
}

function headingOf(entry: Entry, theme: Theme): Block {
  const width = TEXT_WIDTH;
  const [title, greeting] = entry.title ? [entry.title, entry.greeting] : [entry.greeting, ''];
  return stack(
    labelBlock([entry.date, entry.age], theme, { width }),
    5,
    textBlock(title, resized(STYLES.title, 24), { width, maxHeight: 96 }),
    12,
    factsTable(entry.facts, theme),
    10,
    textBlock(greeting, STYLES.lead, { width, maxHeight: 72 }),
  );
}

/** A letter or story: its heading with its first lines, and the rest, which can flow on. */
export function proseOf(entry: Entry, arrangement: Arrangement, theme: Theme) {
  const signOff = textBlock(entry.signOff, STYLES.lead, {
    width: TEXT_WIDTH,
    align: 'right',
    maxHeight: 72,
  });
  const blocks = blocksOf(entry.text);
  blocks.push(keepTogether([...blocks.splice(-1), { ...signOff, gapAbove: 14 }]));
  const heading = headingOf(entry, theme);
  const maxHeight = MAX_UNBROKEN_HEIGHT[entry.photos.length > 0 ? 'underPhotos' : 'alone'];
  const isShort = heading.height + keepTogether(blocks).height <= maxHeight;
  const head = stack(heading, 8, keepTogether(blocks.splice(0, isShort ? blocks.length : 1)));
  return { head: indented(TEXT_INSET, head), rest: asSegments(blocks, entry, arrangement) };
}
