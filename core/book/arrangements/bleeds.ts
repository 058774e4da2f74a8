import type { BookPhoto } from '../entries';
import type { Size } from '../geometry';
import { box, CONTENT, inMiddleOfPage, SPARSE_BELOW, stack, type Block } from '../layout/blocks';
import { aspectOf, isSharpIn, photoItem, fractionKept, sizeToFit } from '../layout/photos';
import { fixedHeight, fullPage, type Candidate } from '../layout/segments';
import { datedCaption } from '../layout/textBlocks';
import { PRINT } from '../printProfile';
import type { Theme } from '../themes';
import type { EntryText } from './entryText';
import { onCardInMeadow } from './meadowPage';

// Arrangements in which a photo bleeds: it runs off the edge of the page.

/** The left and top of the paper before it is trimmed, and its size. */
const EDGE = -PRINT.bleed;
const PAPER_SIZE = PRINT.pageSize + 2 * PRINT.bleed;
const WHOLE_PAPER: Size = { width: PAPER_SIZE, height: PAPER_SIZE };
const MIN_FRACTION_KEPT = { fullBleed: 0.65, otherwise: 0.805 };
const PANORAMA_ASPECT = 2;
const GAP_ABOVE_TEXT = 24;
const SIDE_PHOTO_WIDTH = 384;
const SIDE_COLUMN_WIDTH = 138;

export const isPanorama = (photo: Size) => aspectOf(photo) >= PANORAMA_ASPECT;

export const suitsFullBleed = (photo: Size) =>
  fractionKept(photo, WHOLE_PAPER) >= MIN_FRACTION_KEPT.fullBleed && isSharpIn(photo, WHOLE_PAPER);

const suitsFrame = (photo: Size, frame: Size) =>
  fractionKept(photo, frame) >= MIN_FRACTION_KEPT.otherwise && isSharpIn(photo, frame);

function uncroppedPage(photo: BookPhoto, caption: Block, theme: Theme): Candidate {
  const maxHeight = CONTENT.size - (caption.height > 0 ? caption.height + 12 : 0);
  const spansPaper = aspectOf(photo) > 1 && PAPER_SIZE / aspectOf(photo) <= maxHeight;
  const space = { width: spansPaper ? PAPER_SIZE : CONTENT.size, height: maxHeight };
  const { width, height } = sizeToFit(photo, space);
  const picture: Block = {
    height,
    draw: (x, y) => [
      photoItem(photo, box(spansPaper ? EDGE : x + (CONTENT.size - width) / 2, y, width, height)),
    ],
  };
  const content = stack(picture, 12, caption);
  return fullPage('wholePage', 0, (x) =>
    content.height < SPARSE_BELOW ? onCardInMeadow(content, x, theme) : inMiddleOfPage(content, x),
  );
}

/** A photo with a page to itself: at full bleed, unless that would crop too much of it. */
export function photoPage(photo: BookPhoto, label: string[], theme: Theme): Candidate {
  const bounds = { width: CONTENT.size, align: 'center', maxHeight: 120 } as const;
  const caption = datedCaption(label, photo.caption, theme, bounds);
  const captionTop = PRINT.pageSize - PRINT.safeMargin - caption.height;
  const frame = box(
    EDGE,
    EDGE,
    PAPER_SIZE,
    caption.height > 0 ? captionTop - 14 - EDGE : PAPER_SIZE,
  );
  if (fractionKept(photo, frame) < MIN_FRACTION_KEPT.fullBleed)
    return uncroppedPage(photo, caption, theme);
  return fullPage('fullBleed', 0, (x) => [photoItem(photo, frame), ...caption.draw(x, captionTop)]);
}

function panorama(photo: BookPhoto, text: EntryText, cost: number): Candidate[] {
  const size = sizeToFit(photo, WHOLE_PAPER);
  const picture: Block = {
    height: size.height,
    draw: (_, y) => [photoItem(photo, box(EDGE, y, PAPER_SIZE, size.height))],
  };
  const content = stack(picture, GAP_ABOVE_TEXT, text.under(false));
  if (content.height > CONTENT.size || !suitsFrame(photo, size)) return [];
  return [fixedHeight('panorama', content, cost)];
}

function acrossTheTop(photo: BookPhoto, text: EntryText, cost: number): Candidate[] {
  const under = text.under(false);
  const maxBottom = CONTENT.top + CONTENT.size - under.height - GAP_ABOVE_TEXT;
  const height = Math.min(maxBottom - EDGE, PAPER_SIZE / aspectOf(photo) / 0.84);
  const frame = box(EDGE, EDGE, PAPER_SIZE, height);
  if (!suitsFrame(photo, frame)) return [];
  return [
    fullPage('edgeToEdge', cost, (x) => [
      photoItem(photo, frame),
      ...under.draw(x, EDGE + frame.height + GAP_ABOVE_TEXT),
    ]),
  ];
}

function downTheSide(photo: BookPhoto, text: EntryText, cost: number): Candidate[] {
  const size = { width: SIDE_PHOTO_WIDTH, height: PAPER_SIZE };
  if (text.isDateOnly || !suitsFrame(photo, size)) return [];
  const column = text.beside?.(SIDE_COLUMN_WIDTH);
  if (!column || column.height > CONTENT.size / 2) return [];
  return [
    fullPage('edgeToEdge', cost, (_x, _y, _height, photoOnRight) => {
      const photoX = photoOnRight ? EDGE + PAPER_SIZE - size.width : EDGE;
      const columnX = photoOnRight ? photoX - 20 - SIDE_COLUMN_WIDTH : photoX + size.width + 22;
      return [
        photoItem(photo, box(photoX, EDGE, size.width, size.height)),
        ...column.draw(columnX, CONTENT.top + CONTENT.size - column.height),
      ];
    }),
  ];
}

/** One photo off two or three edges with its text on the same page, if its shape allows. */
export function bleedCandidates(photo: BookPhoto, text: EntryText, cost: number): Candidate[] {
  if (isPanorama(photo)) return panorama(photo, text, cost);
  return aspectOf(photo) < 1 ? downTheSide(photo, text, cost) : acrossTheTop(photo, text, cost);
}
