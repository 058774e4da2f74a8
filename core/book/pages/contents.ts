import {
  box,
  CONTENT,
  indented,
  inMiddleOfPage,
  shape,
  stack,
  TEXT_INSET,
  TEXT_WIDTH,
  type Block,
} from '../layout/blocks';
import { labelBlock, textBlock } from '../layout/textBlocks';
import { resized, STYLES } from '../text/styles';
import type { Theme } from '../themes';
import { unboundPage, type UnboundPage } from './unboundPage';

export interface ContentsLine {
  label: string;
  title: string;
  page: number;
}

/** Enough for the chapters from trying to just past the first birthday. */
const LINES_PER_PAGE = 18;
const HEADING_HEIGHT = 56;
const MAX_LINE_HEIGHT = 36;
const COLUMN_WIDTHS = { label: 104, page: 32 };

export const contentsPageCount = (lineCount: number) => Math.ceil(lineCount / LINES_PER_PAGE);

function lineBlock({ label, title, page }: ContentsLine, height: number, theme: Theme): Block {
  const style = { ...resized(STYLES.body, 12.5), leading: 15 };
  const titleWidth = TEXT_WIDTH - COLUMN_WIDTHS.label - COLUMN_WIDTHS.page;
  const cells = [
    labelBlock([label], theme, { width: COLUMN_WIDTHS.label }),
    indented(
      COLUMN_WIDTHS.label,
      textBlock(title, style, { width: titleWidth, maxHeight: height - 2 }),
    ),
    indented(
      TEXT_WIDTH - COLUMN_WIDTHS.page,
      textBlock(String(page), style, { width: COLUMN_WIDTHS.page, align: 'right' }),
    ),
  ];
  return {
    height,
    draw: (x, y) => [
      shape(box(x, y, TEXT_WIDTH, 0.5), theme.rule),
      ...cells.flatMap((cell) => cell.draw(x, y + (height - cell.height) / 2)),
    ],
  };
}

export function contentsPages(lines: ContentsLine[], theme: Theme): UnboundPage[] {
  const pageCount = contentsPageCount(lines.length);
  const perPage = Math.ceil(lines.length / pageCount);
  const lineHeight = Math.min(MAX_LINE_HEIGHT, (CONTENT.size - HEADING_HEIGHT) / perPage);

  return Array.from({ length: pageCount }, (_, index) => {
    const heading = textBlock(index === 0 ? 'Contents' : '', resized(STYLES.title, 28), {
      width: TEXT_WIDTH,
    });
    const blocks = lines
      .slice(index * perPage, (index + 1) * perPage)
      .map((line) => lineBlock(line, lineHeight, theme));
    // Given one height, so that the lines of facing pages are level.
    const table = {
      ...stack({ ...heading, height: HEADING_HEIGHT }, ...blocks),
      height: HEADING_HEIGHT + perPage * lineHeight,
    };
    return unboundPage('contents', (left) => inMiddleOfPage(table, left + TEXT_INSET));
  });
}
