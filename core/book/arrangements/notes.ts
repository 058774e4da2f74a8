import type { AddedLines, Entry } from '../contents/entries';
import type { Design } from '../design';
import { box, indented, row, shape, stack, type Block } from '../layout/blocks';
import { labelBlock, textBlock, type TextBounds } from '../layout/textBlocks';
import { resized, STYLES, type TextStyle } from '../text/styles';
import { SECOND_INK } from '../themes';
import { recordingBlock } from './recording';

// A note is a memory whose words are few enough to be set at any width.

export type Words = (bounds: TextBounds) => Block;

export const addedLinesStyle = ({ body }: Design): TextStyle => ({
  ...body,
  face: 'italic',
  color: SECOND_INK,
});

export const ADDED_LINES_INDENT = 12;
/** Added lines as short as this go in a column of their own, where there is room for one. */
const ASIDE = { maxLength: 80, width: 140, gap: 22, minFullWidth: 400 };
/** A longer text would be hard to read in the larger italics. */
const MAX_LEAD_LENGTH = 160;

export const labelOf = ({ date, age, writer }: Entry) => [date, age, writer];

export const writerBlock = (writer: string, bounds: TextBounds, { theme }: Design) =>
  labelBlock([writer || 'Added'], theme, { ...bounds, maxHeight: 22 }, STYLES.smallLabel);

/** Sets a block in from a thin upright rule. */
export const besideRule = (block: Block, { theme }: Design, above = 0): Block => ({
  height: block.height,
  draw: (x, y) => [
    shape(box(x, y - above, 0.75, block.height + above), theme.rule),
    ...block.draw(x + ADDED_LINES_INDENT, y),
  ],
});

function addedLinesBlock({ writer, text }: AddedLines, bounds: TextBounds, design: Design): Block {
  const isCentred = bounds.align === 'center';
  const inner = isCentred ? bounds : { width: bounds.width - ADDED_LINES_INDENT };
  const signed = stack(
    textBlock(text, addedLinesStyle(design), inner),
    2,
    writerBlock(writer, inner, design),
  );
  return isCentred ? signed : besideRule(signed, design);
}

/** `titleSize` is given for a memory that has more room than most. */
export function noteWords(entry: Entry, design: Design, titleSize?: number): Words {
  const { title, text, addedLines } = entry;
  const titleStyle = titleSize ? resized(STYLES.title, titleSize) : STYLES.smallTitle;
  const textStyle = titleSize && text.length <= MAX_LEAD_LENGTH ? STYLES.lead : design.body;
  const ownWords = (bounds: TextBounds) =>
    stack(
      textBlock(title, titleStyle, { ...bounds, maxHeight: 3 * titleStyle.leading }),
      titleSize ? 4 : 1,
      textBlock(text, textStyle, bounds),
      10,
      recordingBlock(entry, bounds.width, design),
    );
  const [only, ...others] = addedLines;
  const aside = text && only && others.length === 0 && only.text.length <= ASIDE.maxLength && only;

  function everyonesWords(bounds: TextBounds): Block {
    if (!aside || bounds.align === 'center' || bounds.width < ASIDE.minFullWidth) {
      const added = addedLines.flatMap((lines) => [10, addedLinesBlock(lines, bounds, design)]);
      return stack(ownWords(bounds), ...added);
    }
    const asideLeft = bounds.width - ASIDE.width;
    return row(
      ownWords({ width: asideLeft - ASIDE.gap }),
      indented(asideLeft, addedLinesBlock(aside, { width: ASIDE.width }, design)),
    );
  }
  return everyonesWords;
}

export const withLabel =
  (label: string[], words: Words, { theme }: Design): Words =>
  (bounds) =>
    stack(labelBlock(label, theme, bounds), 3, words(bounds));

/** A lone photo's caption joins the words, so that it isn't held to the photo's width. */
export function withCaption(caption: string, words: Words, { contentSize }: Design): Words {
  if (!caption) return words;
  const maxHeight = contentSize / 4;
  return (bounds) =>
    stack(textBlock(caption, STYLES.caption, { ...bounds, maxHeight }), 8, words(bounds));
}
