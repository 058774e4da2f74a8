import { photosInRow } from '../arrangements/photoGroups';
import { collageIn, forCollage } from '../collage/collage';
import type { BookPhoto } from '../contents/entries';
import type { Design } from '../design';
import {
  box,
  EMPTY_BLOCK,
  indented,
  inMiddleOf,
  row,
  rule,
  shape,
  stack,
  type Block,
} from '../layout/blocks';
import { MIN_SHORT_SIDE } from '../layout/photos';
import type { DrawPage } from '../layout/segments';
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
  photo?: BookPhoto;
}

export const HEADING_HEIGHT = 48;
export const ROWS_ON_PAGE = 15;
const MIN_ROW_HEIGHT = 25;
const MAX_ROW_HEIGHT = 52;
const MAX_PHOTO_HEIGHT = 210;
const GAP_ABOVE_PHOTOS = 20;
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

/** As many of the first photos as fit side by side in `height`. */
function photoRow(photos: BookPhoto[], height: number, design: Design): Block {
  const group = photos.slice(0, photosInRow(design)).map((photo) => forCollage(photo));
  for (; group.length > 0; group.pop()) {
    const collage = collageIn(group, { width: design.contentSize, height });
    if (!collage) continue;
    const left = (design.contentSize - collage.width) / 2;
    return { height: collage.height, draw: (x, y) => collage.draw(x + left, y, collage.height) };
  }
  return EMPTY_BLOCK;
}

/** Rows under a heading, shared evenly among as few pages as hold them. A short list has their photos too. */
export function listPages(
  kind: PageKind,
  title: string,
  rows: ListRow[],
  design: Design,
): UnboundPage[] {
  const pageCount = Math.ceil(rows.length / ROWS_ON_PAGE);
  const perPage = Math.ceil(rows.length / pageCount);
  const room = design.contentSize - HEADING_HEIGHT;
  const heightForPhotos = Math.min(
    MAX_PHOTO_HEIGHT,
    room - GAP_ABOVE_PHOTOS - perPage * MIN_ROW_HEIGHT,
  );
  return Array.from({ length: pageCount }, (_, index) => {
    const own = rows.slice(index * perPage, (index + 1) * perPage);
    const photos =
      heightForPhotos < MIN_SHORT_SIDE
        ? EMPTY_BLOCK
        : photoRow(
            own.flatMap(({ photo }) => photo ?? []),
            heightForPhotos,
            design,
          );
    const hasPhoto = photos.height > 0;
    const height = Math.min(
      MAX_ROW_HEIGHT,
      (room - (hasPhoto ? GAP_ABOVE_PHOTOS + photos.height : 0)) / perPage,
    );
    const draw: DrawPage = (left) =>
      stack(
        closingHeading(index === 0 ? title : '', design),
        ...own.map((each) => rowBlock(each, height, design)),
        GAP_ABOVE_PHOTOS,
        photos,
      ).draw(left, design.contentTop);
    return unboundPage(kind, draw, hasPhoto);
  });
}
