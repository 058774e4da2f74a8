import type { BookPhoto } from '../entries';
import { PRINT } from '../printProfile';
import type { Theme } from '../themes';
import type { Size } from '../types';
import { box, FRAME, inMiddleOfPage, SPARSE_BELOW, stack, type Block } from './blocks';
import { onCardInMeadow } from './meadowPage';
import type { Option, Plate } from './options';
import { aspectOf, photoItem, shareKept, staysCrisp, uncropped } from './photos';
import type { Words } from './words';

// Arrangements in which a photo runs off the edge of the page.

const EDGE = -PRINT.bleed;
const SHEET = PRINT.pageSize + 2 * PRINT.bleed;
const WHOLE_SHEET: Size = { width: SHEET, height: SHEET };
const LEAST_KEPT = { fullBleed: 0.65, otherwise: 0.805 };
const PANORAMA_ASPECT = 2;
const WORDS_GAP = 24;
const SIDE_PHOTO_WIDTH = 384;
const SIDE_COLUMN = 138;

export const isPanorama = (photo: Size) => aspectOf(photo) >= PANORAMA_ASPECT;

export const suitsFullBleed = (photo: Size) =>
  shareKept(photo, WHOLE_SHEET) >= LEAST_KEPT.fullBleed && staysCrisp(photo, WHOLE_SHEET);

const suits = (photo: Size, frame: Size) =>
  shareKept(photo, frame) >= LEAST_KEPT.otherwise && staysCrisp(photo, frame);

/** At full bleed, or whole where that would cut too much away. `footnote` is as wide as the frame. */
export function plateOf(photo: BookPhoto, footnote: Block, theme: Theme): Omit<Plate, 'date'> {
  const footnoteTop = PRINT.pageSize - PRINT.safeMargin - footnote.height;
  const frame = box(EDGE, EDGE, SHEET, footnote.height > 0 ? footnoteTop - 14 - EDGE : SHEET);
  if (shareKept(photo, frame) >= LEAST_KEPT.fullBleed) {
    return {
      arrangement: 'fullBleed',
      draw: (left) => [photoItem(photo, frame), ...footnote.draw(left, footnoteTop)],
    };
  }

  const isWide = aspectOf(photo) > 1;
  const roomHeight = FRAME.size - (footnote.height > 0 ? footnote.height + 12 : 0);
  const spansSheet = isWide && SHEET / aspectOf(photo) <= roomHeight;
  const room = { width: spansSheet ? SHEET : FRAME.size, height: roomHeight };
  const { width, height } = uncropped(photo, room);
  const whole: Block = {
    height,
    draw: (x, y) => [
      photoItem(photo, box(spansSheet ? EDGE : x + (FRAME.size - width) / 2, y, width, height)),
    ],
  };
  const all = stack(whole, 12, footnote);
  return {
    arrangement: 'wholePage',
    draw: (left) =>
      all.height < SPARSE_BELOW ? onCardInMeadow(all, left, theme) : inMiddleOfPage(all, left),
  };
}

function panorama(photo: BookPhoto, words: Words): Omit<Option, 'cost'> | null {
  const size = uncropped(photo, WHOLE_SHEET);
  const strip: Block = {
    height: size.height,
    draw: (_, y) => [photoItem(photo, box(EDGE, y, SHEET, size.height))],
  };
  const { height, draw } = stack(strip, WORDS_GAP, words.under(false));
  if (height > FRAME.size || !suits(photo, size)) return null;
  return { arrangement: 'panorama', height, stretch: 0, draw: ({ x, y }) => draw(x, y) };
}

const ownPage = (draw: Option['draw']) =>
  ({ arrangement: 'edgeToEdge', height: FRAME.size, stretch: 0, draw }) as const;

function acrossTheTop(photo: BookPhoto, words: Words) {
  const under = words.under(false);
  const lowest = FRAME.top + FRAME.size - under.height - WORDS_GAP;
  const frame = box(EDGE, EDGE, SHEET, Math.min(lowest - EDGE, SHEET / aspectOf(photo) / 0.84));
  if (!suits(photo, frame)) return null;
  return ownPage(({ x }) => [
    photoItem(photo, frame),
    ...under.draw(x, EDGE + frame.height + WORDS_GAP),
  ]);
}

function downTheSide(photo: BookPhoto, words: Words) {
  if (words.slight || !suits(photo, { width: SIDE_PHOTO_WIDTH, height: SHEET })) return null;
  const column = words.beside?.(SIDE_COLUMN);
  if (!column || column.height > FRAME.size / 2) return null;
  return ownPage(({ photoOnRight }) => {
    const photoX = photoOnRight ? EDGE + SHEET - SIDE_PHOTO_WIDTH : EDGE;
    const columnX = photoOnRight ? photoX - 20 - SIDE_COLUMN : photoX + SIDE_PHOTO_WIDTH + 22;
    return [
      photoItem(photo, box(photoX, EDGE, SIDE_PHOTO_WIDTH, SHEET)),
      ...column.draw(columnX, FRAME.top + FRAME.size - column.height),
    ];
  });
}

/** One photo off two or three edges with its words on the same page, if its shape allows. */
export function bleedOptions(photo: BookPhoto, words: Words, cost: number): Option[] {
  const upright = aspectOf(photo) < 1 ? downTheSide : acrossTheTop;
  const option = (isPanorama(photo) ? panorama : upright)(photo, words);
  return option ? [{ ...option, cost }] : [];
}
