import type { CoverPhotos } from '../contents/coverPhotos';
import type { BookPhoto } from '../contents/entries';
import type { Design } from '../design';
import type { Box } from '../geometry';
import {
  box,
  centredArt,
  EMPTY_BLOCK,
  expanded,
  inMiddleOf,
  landscape,
  rounded,
  shape,
  stack,
} from '../layout/blocks';
import {
  centredPhoto,
  fractionKept,
  isSharpIn,
  largestFrame,
  photoItem,
  smallFrame,
} from '../layout/photos';
import { joinWithDots, labelBlock, textBlock } from '../layout/textBlocks';
import { spineFor } from '../printProfile';
import { widthOf } from '../text/characters';
import { resized, STYLES } from '../text/styles';
import { PAPER } from '../themes';
import type { Cover, Item } from '../types';
import { dedicationBlock, titleBlock, type Titles } from './titles';

/** Shares of the board's height. */
const PHOTO_BOTTOM = 0.73;
const GARDEN_TITLE_BOTTOM = 0.4;
const SPINE_TEXT = { middle: 0.42, length: 0.66 };

const MARGIN = 44;
const BORDER = 8;
const BACK_PHOTO_SIDE = 150;
const NAME_SIZE = 50;
/** A hardcover's wrap takes some more. */
const MIN_KEPT_OFF_THE_EDGE = 0.72;

const contentLeftOn = (board: Box, { contentSize }: Design) =>
  board.x + (board.width - contentSize) / 2;

/** The photo runs off the top and the side if its shape allows, above the name. */
function plainFront(titles: Titles, photo: BookPhoto | null, front: Box, design: Design): Item[] {
  const { coverBleed, safeMargin } = design.format;
  const title = titleBlock(titles, NAME_SIZE, design);
  const left = contentLeftOn(front, design);
  if (!photo) return inMiddleOf(front.height, title).draw(left, 0);

  const bottom = Math.min(
    PHOTO_BOTTOM * front.height,
    front.height - safeMargin - title.height - 14,
  );
  const frame = box(front.x, -coverBleed, front.width + coverBleed, bottom + coverBleed);
  const bleeds = fractionKept(photo, frame) >= MIN_KEPT_OFF_THE_EDGE && isSharpIn(photo, frame);
  const inset = largestFrame(photo, {
    width: front.width - 2 * MARGIN,
    height: bottom - MARGIN + 8,
  });
  const picture = bleeds
    ? [photoItem(photo, frame)]
    : centredPhoto(photo, inset, front.width).draw(front.x, bottom + 8 - inset.height);
  const titleTop = bottom + (front.height - safeMargin + 14 - bottom - title.height) / 2;
  return [...picture, ...title.draw(left, titleTop)];
}

/** The name in the sky, above the garden or a photo that stands in a meadow. */
function drawnFront(titles: Titles, photo: BookPhoto | null, front: Box, design: Design): Item[] {
  const title = titleBlock(titles, NAME_SIZE, design);
  const left = contentLeftOn(front, design);
  if (!photo) {
    const inSky = inMiddleOf(GARDEN_TITLE_BOTTOM * front.height, title);
    return [landscape(`${titles.garden}Cover`, front), ...inSky.draw(left, 14)];
  }
  const titleTop = design.format.safeMargin;
  const top = titleTop + title.height + 14 + BORDER;
  const space = { width: design.contentSize, height: front.height - MARGIN - BORDER - top };
  const { width, height } = largestFrame(photo, space);
  const frame = box(
    front.x + (front.width - width) / 2,
    top + (space.height - height) / 2,
    width,
    height,
  );
  return [
    landscape('meadowCover', front),
    ...title.draw(left, titleTop),
    shape(expanded(frame, BORDER), PAPER),
    photoItem(photo, frame),
  ];
}

function backItems({ dedication, dates }: Titles, photo: BookPhoto | null, design: Design): Item[] {
  const { contentSize, format, hasDrawings, theme } = design;
  const drawing = hasDrawings ? centredArt('plumlet', 44, contentSize) : EMPTY_BLOCK;
  const content = stack(
    photo ? centredPhoto(photo, smallFrame(photo, BACK_PHOTO_SIDE), contentSize) : drawing,
    14,
    labelBlock([dates], theme, { width: contentSize, align: 'center' }),
    18,
    dedicationBlock(dedication, 0.24 * contentSize, design),
  );
  const board = { x: 0, y: 0, ...format.board };
  const height = (hasDrawings ? 0.8 : 1) * board.height;
  return inMiddleOf(height, content).draw(contentLeftOn(board, design), 10);
}

function spineText({ name, title, volume }: Titles, spine: Box): Item[] {
  const text = joinWithDots([name, title, volume]);
  const longest = (SPINE_TEXT.length * spine.height) / widthOf(text, resized(STYLES.smallTitle, 1));
  const style = resized(STYLES.smallTitle, Math.min(14, spine.width / 2, longest));
  const line = textBlock(text, style, { width: spine.height, align: 'center' });
  return line
    .draw(
      spine.x + (spine.width - spine.height) / 2,
      SPINE_TEXT.middle * spine.height - line.height / 2,
    )
    .map((item) => ({ ...item, turned: true }));
}

export function coverOf(
  titles: Titles,
  photos: CoverPhotos,
  pageCount: number,
  design: Design,
): Cover {
  const { format, hasDrawings, theme } = design;
  const { board, coverBleed } = format;
  const spine = { x: board.width, y: 0, width: spineFor(format, pageCount), height: board.height };
  const width = rounded(2 * board.width + spine.width, 1000);
  const front = box(width - board.width, 0, board.width, board.height);
  return {
    width,
    height: board.height,
    bleed: coverBleed,
    front,
    items: [
      shape(expanded(box(0, 0, width, board.height), coverBleed), theme.sky),
      ...(hasDrawings ? drawnFront : plainFront)(titles, photos.front, front, design),
      ...backItems(titles, photos.back, design),
      ...(pageCount > format.spineTextAbovePages ? spineText(titles, spine) : []),
    ],
  };
}
