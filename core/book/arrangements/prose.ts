import type { Birth, BirthFact } from '../contents/birth';
import type { AddedLines, Entry } from '../contents/entries';
import type { Design } from '../design';
import { EMPTY_BLOCK, indented, row, rule, stack, sum, type Block } from '../layout/blocks';
import { fixedHeight, type Segment } from '../layout/segments';
import { labelBlock, linesBlock, textBlock } from '../layout/textBlocks';
import { breakParagraph, type Line } from '../text/lines';
import { resized, STYLES, type TextStyle } from '../text/styles';
import { ADDED_LINES_INDENT, addedLinesStyle, besideRule, labelOf, writerBlock } from './notes';
import { recordingBlock } from './recording';

// Prose is running text: a letter, a birth story, or any memory too long to be a note.

/** Lines that stay on one page. */
export interface SpacedBlock extends Block {
  gapAbove: number;
}

const BLANK_LINE = 12;
/** Shows where a paragraph of several lines ends when the writer left no blank line after it. */
const PARAGRAPH_GAP = 6;
/** The share of a page that words may fill and leave room for photos. */
const WORDS_BETWEEN_PHOTOS = 0.55;

/** In twos, and the last three, so that no line of a paragraph is alone on its page. */
function unbreakableLines(lines: Line[]): Line[][] {
  const count = Math.max(1, Math.floor(lines.length / 2));
  return Array.from({ length: count }, (_, pair) =>
    lines.slice(2 * pair, pair === count - 1 ? undefined : 2 * pair + 2),
  );
}

export const keepTogether = (blocks: SpacedBlock[]): SpacedBlock => ({
  ...stack(...blocks.flatMap((block) => [block.gapAbove, block])),
  gapAbove: blocks[0]?.gapAbove ?? 0,
});

function blocksOf(text: string, style: TextStyle, width: number): SpacedBlock[] {
  const blocks: SpacedBlock[] = [];
  let gap = 0;
  for (const paragraph of text.split('\n')) {
    if (!paragraph) {
      gap = BLANK_LINE;
      continue;
    }
    const lines = breakParagraph(paragraph, style, width);
    unbreakableLines(lines).forEach((unbreakable, index) => {
      blocks.push({ ...linesBlock(unbreakable, style, width), gapAbove: index === 0 ? gap : 0 });
    });
    gap = lines.length > 1 ? PARAGRAPH_GAP : 0;
  }

  // A first or last paragraph of one line stays with its neighbour.
  const isOneLine = (block?: Block) => block?.height === style.leading;
  if (isOneLine(blocks[0])) blocks.unshift(keepTogether(blocks.splice(0, 2)));
  if (isOneLine(blocks.at(-1))) blocks.push(keepTogether(blocks.splice(-2)));
  return blocks;
}

/** The same blocks, with `ending` kept on the page of the last. */
const endingWith = (blocks: SpacedBlock[], gapAbove: number, ending: Block) => [
  ...blocks.slice(0, -1),
  keepTogether([...blocks.slice(-1), { ...ending, gapAbove }]),
];

export const textSegments = (blocks: SpacedBlock[], entry: Entry | null): Segment[] =>
  blocks.map((block) => ({
    kind: 'text',
    entry,
    gapAbove: block.gapAbove,
    candidates: [fixedHeight('prose', block)],
  }));

/** How many more groups of photos it takes for each page of this text to have one. */
export const laterPlacesIn = (text: SpacedBlock[], { contentSize }: Design) =>
  Math.ceil(
    sum(text.map(({ height, gapAbove }) => height + gapAbove)) /
      (WORDS_BETWEEN_PHOTOS * contentSize),
  );

/** A chapter's opening words, over as many pages as they need. */
export const openingSegments = (text: string, { body, textWidth }: Design) =>
  textSegments(blocksOf(text, { ...body, face: 'italic' }, textWidth), null);

function addedLinesBlocks({ writer, text }: AddedLines, design: Design): SpacedBlock[] {
  const width = design.textWidth - ADDED_LINES_INDENT;
  const signed = endingWith(
    blocksOf(text, addedLinesStyle(design), width),
    2,
    writerBlock(writer, { width }, design),
  );
  return signed.map((block, index) => ({
    ...besideRule(block, design, index === 0 ? 0 : block.gapAbove),
    gapAbove: index === 0 ? 16 : block.gapAbove,
  }));
}

function factsTable(facts: BirthFact[], { textWidth, theme }: Design): Block {
  const step = textWidth / Math.max(3, facts.length);
  const width = step - 10;
  const columns = facts.map(({ value, detail }, index) =>
    indented(
      index * step,
      stack(
        textBlock(value, STYLES.smallTitle, { width, maxHeight: 42 }),
        textBlock(
          detail,
          { ...resized(STYLES.caption, 9.5), face: 'text' },
          { width, maxHeight: 28 },
        ),
      ),
    ),
  );
  const line = rule(textWidth, theme.rule);
  return stack(line, 11, row(...columns), 11, line);
}

const birthHeading = ({ label, title, facts }: Birth, design: Design) =>
  stack(
    labelBlock([label], design.theme, { width: design.textWidth }),
    4,
    textBlock(title, STYLES.display, { width: design.textWidth, maxHeight: 88 }),
    14,
    factsTable(facts, design),
  );

function headingOf(entry: Entry, design: Design): Block {
  const { birth } = entry;
  const width = design.textWidth;
  const [title, greeting] = entry.title ? [entry.title, entry.greeting] : [entry.greeting, ''];
  const titleStyle = birth ? STYLES.smallTitle : resized(STYLES.title, entry.isProminent ? 26 : 21);
  return stack(
    birth ? birthHeading(birth, design) : EMPTY_BLOCK,
    16,
    labelBlock(birth ? [] : labelOf(entry), design.theme, { width }),
    4,
    textBlock(title, titleStyle, { width, maxHeight: birth ? 42 : 90 }),
    8,
    textBlock(greeting, STYLES.lead, { width, maxHeight: 44 }),
  );
}

export interface Prose {
  /** Its heading with its first lines. */
  head: Block;
  rest: SpacedBlock[];
}

/** All of it is the head if that is within `maxHeight`. */
export function proseOf(entry: Entry, design: Design, maxHeight: number): Prose {
  const width = design.textWidth;
  const signOff = textBlock(entry.signOff, STYLES.lead, { width, maxHeight: 66 });
  const blocks = [
    ...endingWith(blocksOf(entry.text, design.body, width), 12, signOff),
    { ...recordingBlock(entry, width, design), gapAbove: 16 },
    ...entry.addedLines.flatMap((lines) => addedLinesBlocks(lines, design)),
  ].filter(({ height }) => height > 0);
  const heading = headingOf(entry, design);
  const gap = entry.birth && !entry.title ? 16 : 8;
  const isShort = heading.height + gap + keepTogether(blocks).height <= maxHeight;
  const head = stack(heading, gap, keepTogether(blocks.splice(0, isShort ? blocks.length : 1)));
  return { head, rest: blocks };
}
