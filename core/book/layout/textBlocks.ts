import type { Box } from '../geometry';
import { widthOf } from '../text/characters';
import { breakLines, type Line } from '../text/lines';
import { accented, resized, STYLES, type TextStyle } from '../text/styles';
import type { Theme } from '../themes';
import type { Align, TextItem } from '../types';
import { box, rounded, stack, type Block } from './blocks';

/** How much of a line's spare width lies to its left. */
export const SPARE_ON_LEFT: Record<Align, number> = { left: 0, center: 0.5, right: 1 };

const MIRRORED: Record<Align, Align> = { left: 'right', center: 'center', right: 'left' };
const BASELINE_BELOW_MIDDLE = 0.33;
const MIN_HEADING_SIZE = 15;
const LONGEST_WORD = 24;

export interface TextBlock extends Block {
  draw: (x: number, y: number) => TextItem[];
}

const NO_TEXT: TextBlock = { height: 0, draw: () => [] };

function lineItems(lines: Line[], style: TextStyle, align: Align, at: Omit<Box, 'height'>) {
  return lines
    .map((line, index): TextItem => {
      const edge = line.rightToLeft ? MIRRORED[align] : align;
      const x = at.x + (at.width - line.width) * SPARE_ON_LEFT[edge];
      const y = at.y + index * style.leading;
      return {
        kind: 'text',
        box: box(x, y, line.width, style.leading),
        role: style.role,
        text: line.text,
        face: style.face,
        size: rounded(style.size),
        tracking: rounded(style.tracking),
        color: style.color,
        baseline: rounded(y + style.leading / 2 + style.size * BASELINE_BELOW_MIDDLE),
        align: edge,
        rightToLeft: line.rightToLeft,
      };
    })
    .filter(({ text }) => text);
}

export const linesBlock = (lines: Line[], style: TextStyle, width: number): TextBlock => ({
  height: lines.length * style.leading,
  draw(x, y) {
    return lineItems(lines, style, 'left', { x, y, width });
  },
});

/** The same number of lines, as even as they can be, so that no word is left alone on the last. */
function balanced(lines: Line[], text: string, style: TextStyle, width: number): Line[] {
  if (lines.length < 2) return lines;
  const wordCount = (some: Line[]) => some.flatMap((line) => line.text.split(' ')).length;
  let best = lines;
  for (const share of [0.9, 0.8, 0.7, 0.6]) {
    const narrower = breakLines(text, style, width * share);
    if (narrower.length > lines.length || wordCount(narrower) > wordCount(lines)) break;
    best = narrower;
  }
  return best;
}

/** A heading is set smaller before one of its words is broken, as long as it still looks like one. */
const breaksHeadingWord = (text: string, style: TextStyle, width: number) =>
  style.role === 'heading' &&
  style.size > MIN_HEADING_SIZE &&
  text.split(' ').some((word) => word.length <= LONGEST_WORD && widthOf(word, style) > width);

export interface TextBounds {
  width: number;
  align?: Align;
  /** Text that would be taller is set smaller. It is never cut. */
  maxHeight?: number;
}

export function textBlock(text: string, style: TextStyle, bounds: TextBounds): TextBlock {
  if (!text) return NO_TEXT;
  const { width, align = 'left', maxHeight = Infinity } = bounds;
  const lines = breakLines(text, style, width);
  const isTooLarge =
    lines.length * style.leading > maxHeight ||
    lines.some((line) => line.width > width) ||
    (lines.length > 1 && breaksHeadingWord(text, style, width));
  if (isTooLarge) {
    return textBlock(text, resized(style, style.size * 0.9), bounds);
  }
  const isBalanced = align === 'center' || style.role === 'heading';
  return {
    height: lines.length * style.leading,
    draw(x, y) {
      const shown = isBalanced ? balanced(lines, text, style, width) : lines;
      return lineItems(shown, style, align, { x, y, width });
    },
  };
}

export const joinWithDots = (parts: (string | null)[]) => parts.filter(Boolean).join(' · ');

/** Small spaced capitals: "23 MARCH · 9 DAYS OLD", or a line for each part where that is too wide. */
export function labelBlock(parts: string[], theme: Theme, bounds: TextBounds, base = STYLES.label) {
  const style = accented(base, theme);
  const capitals = parts.filter(Boolean).map((part) => part.toUpperCase());
  const oneLine = joinWithDots(capitals);
  const fits = widthOf(oneLine, style) <= bounds.width;
  return textBlock(fits ? oneLine : capitals.join('\n'), style, bounds);
}

export function datedCaption(
  label: string[],
  caption: string,
  theme: Theme,
  bounds: TextBounds,
): Block {
  const { maxHeight = Infinity } = bounds;
  const labelHeight = caption ? maxHeight - STYLES.caption.size : maxHeight;
  const date = labelBlock(label, theme, { ...bounds, maxHeight: labelHeight }, STYLES.smallLabel);
  return stack(
    date,
    textBlock(caption, STYLES.caption, { ...bounds, maxHeight: maxHeight - date.height }),
  );
}
