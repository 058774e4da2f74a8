import type { BookPhoto } from '../contents/entries';
import type { Design } from '../design';
import type { Size } from '../geometry';
import { box, inMiddleOfPage, paperBox, stack, type Block } from '../layout/blocks';
import {
  aspectOf,
  centredPhoto,
  fractionKept,
  isPanorama,
  isSharpIn,
  largestFrame,
  MIN_KEPT,
  MIN_SHORT_SIDE,
  photoItem,
  sizeToFit,
} from '../layout/photos';
import type { DrawPage } from '../layout/segments';
import { datedCaption } from '../layout/textBlocks';
import type { Words } from './notes';

// Pages on which a photo bleeds: it runs off the edge of the paper.

const GAP_ABOVE_WORDS = 22;
/** The words beside an upright photo take this share of the content. */
const COLUMN = { share: 0.31, gap: 22 };

// A parent who gives a photo a page gets it, however soft it prints.
const suitsFrame = (photo: BookPhoto, frame: Size) =>
  fractionKept(photo, frame) >= MIN_KEPT.offTheEdge && (photo.wholePage || isSharpIn(photo, frame));

/** Uncropped and from edge to edge, if it is wide and sharp enough to fit like that. */
function acrossThePaper(photo: BookPhoto, maxHeight: number, design: Design): Block | null {
  const paper = paperBox(design);
  const { width, height } = sizeToFit(photo, paper);
  const fits = width === paper.width && height <= maxHeight && height >= MIN_SHORT_SIDE;
  if (!fits || !suitsFrame(photo, { width, height })) return null;
  return { height, draw: (_, y) => [photoItem(photo, box(paper.x, y, width, height))] };
}

/** As large as it can be in the middle of a page, above some words. */
export function photoAboveWords(photo: BookPhoto, words: Block, design: Design): DrawPage {
  const { contentSize } = design;
  const height = contentSize - (words.height > 0 ? words.height + GAP_ABOVE_WORDS : 0);
  const space = { width: contentSize, height };
  const frame = photo.wholePage ? sizeToFit(photo, space) : largestFrame(photo, space, 0.9);
  const picture = acrossThePaper(photo, height, design) ?? centredPhoto(photo, frame, contentSize);
  return (left) => inMiddleOfPage(stack(picture, GAP_ABOVE_WORDS, words), left, design);
}

/** A photo with a page to itself: at full bleed, unless it would be cropped too much or print soft. */
export function photoPage(photo: BookPhoto, label: string[], design: Design): DrawPage {
  const { contentSize, format, theme } = design;
  const bounds = { width: contentSize, align: 'center', maxHeight: 110 } as const;
  const caption = datedCaption(label, photo.caption, theme, bounds);
  const captionTop = format.pageSize - format.safeMargin - caption.height;
  const paper = paperBox(design);
  const frame =
    caption.height > 0 ? box(paper.x, paper.y, paper.width, captionTop - 14 - paper.y) : paper;
  if (!suitsFrame(photo, frame)) return photoAboveWords(photo, caption, design);
  return (left) => [photoItem(photo, frame), ...caption.draw(left, captionTop)];
}

function acrossTheTop(photo: BookPhoto, words: Words, design: Design): DrawPage | null {
  const { contentSize, contentTop } = design;
  const under = words({ width: contentSize });
  const maxHeight = contentSize - under.height - GAP_ABOVE_WORDS;
  if (isPanorama(photo)) {
    return acrossThePaper(photo, maxHeight, design) && photoAboveWords(photo, under, design);
  }
  const paper = paperBox(design);
  const bottom = contentTop + maxHeight;
  const height = Math.min(bottom - paper.y, paper.width / aspectOf(photo) / MIN_KEPT.inFrame);
  const frame = box(paper.x, paper.y, paper.width, height);
  if (!suitsFrame(photo, frame) || height < paper.height / 2) return null;
  return (left) => [
    photoItem(photo, frame),
    ...under.draw(left, paper.y + height + GAP_ABOVE_WORDS),
  ];
}

function downTheSide(photo: BookPhoto, words: Words, design: Design): DrawPage | null {
  const { contentSize, contentTop, format } = design;
  const paper = paperBox(design);
  const columnWidth = COLUMN.share * contentSize;
  const inContent = contentSize - columnWidth - COLUMN.gap;
  // The photo also covers the outer margin, which a thick book's gutter narrows.
  const margins = [format.safeMargin, (format.pageSize - contentSize) / 2];
  const frames = margins.map((margin) => ({ ...paper, width: inContent + margin + format.bleed }));
  if (!frames.every((frame) => suitsFrame(photo, frame))) return null;
  const column = words({ width: columnWidth });
  if (column.height > 0.8 * contentSize) return null;

  return (left, isOnRight) => {
    const [from, to, columnLeft] = isOnRight
      ? [left + contentSize - inContent, paper.x + paper.width, left]
      : [paper.x, left + inContent, left + contentSize - columnWidth];
    return [
      photoItem(photo, box(from, paper.y, to - from, paper.height)),
      ...column.draw(columnLeft, contentTop + contentSize - column.height),
    ];
  };
}

/** One photo off three edges, with its words below or beside it. Null if it doesn't suit that. */
export const edgeToEdge = (photo: BookPhoto, words: Words, design: Design) =>
  acrossTheTop(photo, words, design) ?? downTheSide(photo, words, design);
