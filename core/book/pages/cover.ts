import type { BookPhoto } from '../entries';
import { box, FRAME, grown, landscape, motif, rounded, shape, stack } from '../layout/blocks';
import { joined, textBlock } from '../layout/textBlocks';
import { PRINT, spineFor } from '../printProfile';
import { widthOf } from '../text/characters';
import { resized, TYPE } from '../text/styles';
import type { Theme } from '../themes';
import type { Box, Cover, Item } from '../types';
import { dedicationBlock, titleBlock, type Titling } from './frontMatter';
import { mountedPhoto } from './ornaments';

const { board } = PRINT;
const MARGIN = (board.width - FRAME.size) / 2;
/** The stretch of the spine that lies against the sky. */
const SPINE_TEXT = { middle: 262, length: 420 };

const gardenFront = (titling: Titling, front: Box, theme: Theme): Item[] => {
  const title = titleBlock(titling, 46, theme);
  return [
    landscape(`${titling.garden}Cover`, front),
    ...title.draw(front.x + MARGIN, 128 - title.height / 2),
  ];
};

function photoFront(titling: Titling, photo: BookPhoto, front: Box, theme: Theme): Item[] {
  const title = titleBlock(titling, 40, theme);
  const room = 500;
  const mounted = mountedPhoto(photo, { width: FRAME.size, height: room - title.height - 20 });
  const all = stack(title, 20, mounted);
  return [
    landscape('meadowCover', front),
    ...all.draw(front.x + MARGIN, 52 + (room - all.height) / 2),
  ];
}

function spineText({ title, volume }: Titling, middle: number): Item[] {
  const text = joined([title, volume]);
  const size = Math.min(14, SPINE_TEXT.length / widthOf(text, resized(TYPE.smallTitle, 1)));
  const line = textBlock(text, resized(TYPE.smallTitle, size), {
    width: board.height,
    align: 'center',
  });
  return line
    .draw(middle - board.height / 2, SPINE_TEXT.middle - line.height / 2)
    .map((item) => ({ ...item, turned: true }));
}

export function coverOf(
  titling: Titling,
  photo: BookPhoto | null,
  pageCount: number,
  theme: Theme,
): Cover {
  const width = rounded(2 * board.width + spineFor(pageCount), 1000);
  const front = box(width - board.width, 0, board.width, board.height);
  const back = stack(dedicationBlock(titling), 16, motif('plumlet', 40, FRAME.size));
  return {
    width,
    height: board.height,
    bleed: PRINT.coverWrap,
    front,
    items: [
      shape(grown(box(0, 0, width, board.height), PRINT.coverWrap), theme.sky),
      ...(photo ? photoFront(titling, photo, front, theme) : gardenFront(titling, front, theme)),
      ...back.draw(MARGIN, 270 - back.height / 2),
      ...(pageCount > PRINT.spineTextAbovePages ? spineText(titling, width / 2) : []),
    ],
  };
}
