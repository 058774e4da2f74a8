import type { BookPhoto } from '../entries';
import type { Box } from '../geometry';
import {
  box,
  centredArt,
  CONTENT,
  expanded,
  landscape,
  rounded,
  shape,
  stack,
} from '../layout/blocks';
import { joinWithDots, textBlock } from '../layout/textBlocks';
import { PRINT, spineFor } from '../printProfile';
import { widthOf } from '../text/characters';
import { resized, STYLES } from '../text/styles';
import type { Theme } from '../themes';
import type { Cover, Item } from '../types';
import { dedicationBlock, titleBlock, type TitleDetails } from './frontMatter';
import { borderedPhoto } from './ornaments';

const { board } = PRINT;
const MARGIN = (board.width - CONTENT.size) / 2;
/** The part of the spine that is above the hills of the drawing. */
const SPINE_TEXT = { middle: 262, length: 420 };

const gardenFront = (details: TitleDetails, front: Box, theme: Theme): Item[] => {
  const title = titleBlock(details, 46, theme);
  return [
    landscape(`${details.garden}Cover`, front),
    ...title.draw(front.x + MARGIN, 128 - title.height / 2),
  ];
};

function photoFront(details: TitleDetails, photo: BookPhoto, front: Box, theme: Theme): Item[] {
  const title = titleBlock(details, 40, theme);
  const maxHeight = 500;
  const bordered = borderedPhoto(photo, {
    width: CONTENT.size,
    height: maxHeight - title.height - 20,
  });
  const content = stack(title, 20, bordered);
  return [
    landscape('meadowCover', front),
    ...content.draw(front.x + MARGIN, 52 + (maxHeight - content.height) / 2),
  ];
}

function spineText({ title, volume }: TitleDetails, middle: number): Item[] {
  const text = joinWithDots([title, volume]);
  const size = Math.min(14, SPINE_TEXT.length / widthOf(text, resized(STYLES.smallTitle, 1)));
  const line = textBlock(text, resized(STYLES.smallTitle, size), {
    width: board.height,
    align: 'center',
  });
  return line
    .draw(middle - board.height / 2, SPINE_TEXT.middle - line.height / 2)
    .map((item) => ({ ...item, turned: true }));
}

export function coverOf(
  details: TitleDetails,
  photo: BookPhoto | null,
  pageCount: number,
  theme: Theme,
): Cover {
  const width = rounded(2 * board.width + spineFor(pageCount), 1000);
  const front = box(width - board.width, 0, board.width, board.height);
  const back = stack(dedicationBlock(details), 16, centredArt('plumlet', 40, CONTENT.size));
  return {
    width,
    height: board.height,
    bleed: PRINT.coverWrap,
    front,
    items: [
      shape(expanded(box(0, 0, width, board.height), PRINT.coverWrap), theme.sky),
      ...(photo ? photoFront(details, photo, front, theme) : gardenFront(details, front, theme)),
      ...back.draw(MARGIN, 270 - back.height / 2),
      ...(pageCount > PRINT.spineTextAbovePages ? spineText(details, width / 2) : []),
    ],
  };
}
