import type { Entry, Fact } from '../entries';
import { breakParagraph, type Line } from '../text/lines';
import { resized, TYPE } from '../text/styles';
import type { Theme } from '../themes';
import type { Arrangement } from '../types';
import { box, indented, MEASURE, MEASURE_INSET, NOTHING, shape, stack, type Block } from './blocks';
import { rigid, type Option, type Piece } from './options';
import { labelBlock, linesBlock, textBlock } from './textBlocks';

/** Lines that stay on one page. */
interface Passage {
  gapAbove: number;
  block: Block;
}

/** A letter no taller than this stays on one page. */
const TALLEST_UNBROKEN = { alone: 300, underPhotos: 240 };
const BLANK_LINE = 12;
/** Shows where a paragraph of several lines ends when the writer left no blank line after it. */
const PARAGRAPH_GAP = 6;

/** A page never ends after a paragraph's first line or before its last. */
function unbreakableRuns(lines: Line[]): Line[][] {
  if (lines.length < 4) return [lines];
  return [lines.slice(0, 2), ...lines.slice(2, -2).map((line) => [line]), lines.slice(-2)];
}

const together = (passages: Passage[]): Passage => ({
  gapAbove: passages[0]?.gapAbove ?? 0,
  block: stack(...passages.flatMap(({ gapAbove, block }) => [gapAbove, block])),
});

function passagesOf(text: string): Passage[] {
  const passages: Passage[] = [];
  let gap = 0;
  for (const paragraph of text.split('\n')) {
    if (!paragraph) {
      gap = BLANK_LINE;
      continue;
    }
    const lines = breakParagraph(paragraph, TYPE.body, MEASURE);
    unbreakableRuns(lines).forEach((run, index) => {
      const block = linesBlock(run, TYPE.body, MEASURE);
      passages.push({ gapAbove: index === 0 ? gap : 0, block });
    });
    gap = lines.length > 1 ? PARAGRAPH_GAP : 0;
  }

  const isOneLine = (passage?: Passage) => passage?.block.height === TYPE.body.leading;
  if (isOneLine(passages[0])) passages.unshift(together(passages.splice(0, 2)));
  if (isOneLine(passages.at(-1))) passages.push(together(passages.splice(-2)));
  return passages;
}

const asPieces = (passages: Passage[], arrangement: Arrangement): Piece<Option>[] =>
  passages.map(({ gapAbove, block }) => ({
    part: 'lines',
    gapAbove,
    options: [rigid(arrangement, indented(MEASURE_INSET, block))],
  }));

/** Text with no heading, over as many pages as it needs. */
export const runningText = (text: string) => asPieces(passagesOf(text), 'story');

function factsRow(facts: Fact[], theme: Theme): Block {
  if (facts.length === 0) return NOTHING;
  const padding = 12;
  const step = MEASURE / facts.length;
  const setting = { width: step - 8, align: 'center' } as const;
  const columns = facts.map(({ name, value, aside }) =>
    stack(
      labelBlock([name], theme, setting, TYPE.smallLabel),
      textBlock(value, resized(TYPE.smallTitle, 14), { ...setting, maxHeight: 48 }),
      textBlock(aside, TYPE.caption, setting),
    ),
  );
  const height = Math.max(...columns.map((column) => column.height)) + 2 * padding;
  return {
    height: height + 6,
    draw: (x, y) => [
      shape(box(x, y, MEASURE, height), theme.sky, 10),
      ...columns.flatMap((column, index) => column.draw(x + 4 + index * step, y + padding)),
    ],
  };
}

function headingOf(entry: Entry, theme: Theme): Block {
  const width = MEASURE;
  const [title, greeting] = entry.title ? [entry.title, entry.greeting] : [entry.greeting, ''];
  return stack(
    labelBlock([entry.date, entry.age], theme, { width }),
    5,
    textBlock(title, resized(TYPE.title, 24), { width, maxHeight: 96 }),
    12,
    factsRow(entry.facts, theme),
    10,
    textBlock(greeting, TYPE.lead, { width, maxHeight: 72 }),
  );
}

/** A letter or story: its heading bound to its first lines, and the rest, which can flow on. */
export function proseOf(entry: Entry, arrangement: Arrangement, theme: Theme) {
  const signOff = textBlock(entry.signOff, TYPE.lead, {
    width: MEASURE,
    align: 'right',
    maxHeight: 72,
  });
  const passages = passagesOf(entry.text);
  passages.push(together([...passages.splice(-1), { gapAbove: 14, block: signOff }]));
  const heading = headingOf(entry, theme);
  const tallest = TALLEST_UNBROKEN[entry.photos.length > 0 ? 'underPhotos' : 'alone'];
  const isShort = heading.height + together(passages).block.height <= tallest;
  const head = stack(heading, 8, together(passages.splice(0, isShort ? passages.length : 1)).block);
  return { head: indented(MEASURE_INSET, head), rest: asPieces(passages, arrangement) };
}
