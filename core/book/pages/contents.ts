import {
  box,
  FRAME,
  indented,
  inMiddleOfPage,
  MEASURE,
  MEASURE_INSET,
  shape,
  stack,
  type Block,
} from '../layout/blocks';
import { labelBlock, textBlock } from '../layout/textBlocks';
import { resized, TYPE } from '../text/styles';
import type { Theme } from '../themes';
import { leafOf, type Leaf } from './leaf';

export interface ContentsLine {
  label: string;
  title: string;
  page: number;
}

/** From trying to just past the first birthday. */
const LINES_PER_PAGE = 18;
const HEADING_ROOM = 56;
const LOOSEST_LINE = 36;
const COLUMNS = { label: 104, page: 32 };

export const contentsPageCount = (lineCount: number) => Math.ceil(lineCount / LINES_PER_PAGE);

function lineBlock({ label, title, page }: ContentsLine, height: number, theme: Theme): Block {
  const style = { ...resized(TYPE.body, 12.5), leading: 15 };
  const titleWidth = MEASURE - COLUMNS.label - COLUMNS.page;
  const cells = [
    labelBlock([label], theme, { width: COLUMNS.label }),
    indented(COLUMNS.label, textBlock(title, style, { width: titleWidth, maxHeight: height - 2 })),
    indented(
      MEASURE - COLUMNS.page,
      textBlock(String(page), style, { width: COLUMNS.page, align: 'right' }),
    ),
  ];
  return {
    height,
    draw: (x, y) => [
      shape(box(x, y, MEASURE, 0.5), theme.rule),
      ...cells.flatMap((cell) => cell.draw(x, y + (height - cell.height) / 2)),
    ],
  };
}

export function contentsLeaves(lines: ContentsLine[], theme: Theme): Leaf[] {
  const pageCount = contentsPageCount(lines.length);
  const perPage = Math.ceil(lines.length / pageCount);
  const lineHeight = Math.min(LOOSEST_LINE, (FRAME.size - HEADING_ROOM) / perPage);

  return Array.from({ length: pageCount }, (_, index) => {
    const heading = textBlock(index === 0 ? 'Contents' : '', resized(TYPE.title, 28), {
      width: MEASURE,
    });
    const rows = lines
      .slice(index * perPage, (index + 1) * perPage)
      .map((line) => lineBlock(line, lineHeight, theme));
    // Given one height, so that the lines of facing pages are level.
    const table = {
      ...stack({ ...heading, height: HEADING_ROOM }, ...rows),
      height: HEADING_ROOM + perPage * lineHeight,
    };
    return leafOf('contents', (left) => inMiddleOfPage(table, left + MEASURE_INSET));
  });
}
