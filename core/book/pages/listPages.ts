import type { Design } from '../design';
import { box, indented, inMiddleOf, row, rule, shape, stack, type Block } from '../layout/blocks';
import { labelBlock, textBlock } from '../layout/textBlocks';
import { resized, STYLES } from '../text/styles';
import type { PageKind } from '../types';
import { unboundPage, type UnboundPage } from './unboundPage';

export interface ListRow {
  title: string;
  detail: string;
  /** In small capitals, at the right. */
  mark: string;
  /** From 0 to 1: how much of the rule under it is drawn as a bar. */
  share?: number;
}

export const HEADING_HEIGHT = 48;
export const ROWS_ON_PAGE = 15;
const MAX_ROW_HEIGHT = 52;
/** Where each column ends, as a share of the content. */
const COLUMN_ENDS = { title: 0.52, detail: 0.78 };

export const closingHeading = (title: string, { contentSize }: Design): Block => ({
  ...textBlock(title, STYLES.title, { width: contentSize, maxHeight: HEADING_HEIGHT - 10 }),
  height: HEADING_HEIGHT,
});

function rowBlock({ title, detail, mark, share }: ListRow, height: number, design: Design): Block {
  const { contentSize: width, theme } = design;
  const [titleEnd, detailEnd] = [COLUMN_ENDS.title * width, COLUMN_ENDS.detail * width];
  const maxHeight = height - 4;
  const cells = [
    textBlock(
      title,
      { ...resized(STYLES.body, 13), leading: 16 },
      { width: titleEnd - 10, maxHeight },
    ),
    indented(
      titleEnd,
      textBlock(detail, STYLES.caption, { width: detailEnd - titleEnd, maxHeight }),
    ),
    indented(
      detailEnd,
      labelBlock(
        [mark],
        theme,
        { width: width - detailEnd, align: 'right', maxHeight },
        STYLES.smallLabel,
      ),
    ),
  ];
  const words = row(...cells.map((cell) => inMiddleOf(height, cell)));
  return {
    height,
    draw: (x, y) => [
      ...words.draw(x, y),
      ...rule(width, theme.rule).draw(x, y + height - 1),
      ...(share ? [shape(box(x, y + height - 3, share * width, 3), theme.wave)] : []),
    ],
  };
}

/** Rows under a heading, shared evenly among as few pages as hold them. */
export function listPages(
  kind: PageKind,
  title: string,
  rows: ListRow[],
  design: Design,
): UnboundPage[] {
  const pageCount = Math.ceil(rows.length / ROWS_ON_PAGE);
  const perPage = Math.ceil(rows.length / pageCount);
  const height = Math.min(MAX_ROW_HEIGHT, (design.contentSize - HEADING_HEIGHT) / perPage);
  return Array.from({ length: pageCount }, (_, index) =>
    unboundPage(kind, (left) => {
      const own = rows.slice(index * perPage, (index + 1) * perPage);
      const heading = closingHeading(index === 0 ? title : '', design);
      return stack(heading, ...own.map((each) => rowBlock(each, height, design))).draw(
        left,
        design.contentTop,
      );
    }),
  );
}
