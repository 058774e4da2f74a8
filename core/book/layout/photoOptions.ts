import type { BookPhoto } from '../entries';
import { TYPE } from '../text/styles';
import type { Arrangement } from '../types';
import { bleedOptions, isPanorama } from './bleeds';
import { FRAME, type Block } from './blocks';
import { collageMaker, type Collage, type CollagesIn, type Tile } from './collage';
import { MEMORY_GAP, whimOf, type Option } from './options';
import { textBlock } from './textBlocks';
import { withCaption, type Words } from './words';

export const HALF_PAGE = (FRAME.size - MEMORY_GAP) / 2;
const THIRD_OF_PAGE = (FRAME.size - 2 * MEMORY_GAP) / 3;
/** Leaves room for one short moment. */
const MOST_OF_PAGE = 372;

export const GAP_UNDER_PHOTOS = 18;
const GAP_BESIDE_PHOTOS = 24;
const WIDEST_COLUMN = 300;
/** Its height as a multiple of its width. */
const LANKIEST_COLUMN = 1.8;
const LOWEST_PHOTO = 90;
const GRIDS_TO_OFFER = 3;

const HEIGHTS_ABOVE = [FRAME.size, MOST_OF_PAGE, 2 * THIRD_OF_PAGE, HALF_PAGE];
const ROOMS_BESIDE = [
  { width: 276, height: HALF_PAGE },
  { width: 322, height: FRAME.size },
  { width: 290, height: MOST_OF_PAGE },
  { width: 200, height: THIRD_OF_PAGE },
];

/** The cost of leaving `width` of the frame blank for `height`. */
const blankCost = (width: number, height: number) =>
  (22 * width * height) / FRAME.size / FRAME.size;

const footingOf = (under: Block) => (under.height > 0 ? GAP_UNDER_PHOTOS + under.height : 0);

/** `weight` is how much it matters that the photos are large. */
export function above(
  arrangement: Arrangement,
  collage: Collage,
  words: Words,
  weight: number,
): Option {
  const spare = FRAME.size - collage.width;
  const under = words.under(spare > 1);
  const footing = footingOf(under);
  return {
    arrangement,
    height: collage.height + footing,
    stretch: collage.stretch,
    cost: weight * collage.smallness + blankCost(spare, collage.height),
    draw: ({ x, y, height }) => [
      ...collage.draw(x + spare / 2, y, height - footing),
      ...under.draw(x, y + height - under.height),
    ],
  };
}

function beside(collage: Collage, column: Block, columnWidth: number, cost: number): Option {
  const height = Math.max(collage.height, column.height);
  return {
    arrangement: 'photoBeside',
    height,
    stretch: Math.max(0, collage.height + collage.stretch - height),
    cost,
    draw(slot) {
      const photoHeight = Math.min(slot.height, collage.height + collage.stretch);
      const width = collage.width + GAP_BESIDE_PHOTOS + columnWidth;
      const left = slot.x + (FRAME.size - width) / 2;
      const [photoX, columnX] = slot.photoOnRight
        ? [left + width - collage.width, left]
        : [left, left + width - columnWidth];
      // Words stand at the foot of a tall photo, and level with the middle of a short one.
      const drop = (slot.height - column.height) * (slot.height > MOST_OF_PAGE + 1 ? 1 : 0.5);
      return [
        ...collage.draw(photoX, slot.y + (slot.height - photoHeight) / 2, photoHeight),
        ...column.draw(columnX, slot.y + drop),
      ];
    },
  };
}

const tilesOf = (photos: BookPhoto[]): Tile[] =>
  photos.map((photo) =>
    photo.caption && photos.length > 1
      ? { photo, caption: (setting) => textBlock(photo.caption, TYPE.caption, setting) }
      : { photo },
  );

/** Photos that share a page. */
export interface Group {
  photos: BookPhoto[];
  collagesIn: CollagesIn;
}

export const groupOf = (photos: BookPhoto[]): Group => ({
  photos,
  collagesIn: collageMaker(tilesOf(photos)),
});

/** Small photos come out alike in rooms of several sizes. */
const distinct = (collages: Collage[]) =>
  collages.filter(
    ({ smallness }, index) =>
      collages.findIndex((other) => Math.abs(other.smallness / smallness - 1) < 0.01) === index,
  );

function optionsAbove(
  arrangement: Arrangement,
  collagesIn: CollagesIn,
  words: Words,
  weight: number,
): Option[] {
  const footing = footingOf(words.under(false));
  const collages = HEIGHTS_ABOVE.filter((height) => height - footing >= LOWEST_PHOTO).flatMap(
    (height) =>
      collagesIn(
        { width: FRAME.size, height: height - footing },
        height === FRAME.size ? GRIDS_TO_OFFER : 1,
      ),
  );
  const options = distinct(collages).map((collage) => above(arrangement, collage, words, weight));
  // An even grid has the larger small photos, but mustn't win by that over the best of the page.
  const least = options[0]?.cost ?? 0;
  return options.map((option, rank) => ({ ...option, cost: Math.max(option.cost, least + rank) }));
}

function optionsBeside(collagesIn: CollagesIn, words: Words, weight: number): Option[] {
  const columnOf = words.beside;
  if (!columnOf) return [];
  return distinct(ROOMS_BESIDE.flatMap((room) => collagesIn(room))).flatMap((collage) => {
    const width = Math.min(WIDEST_COLUMN, FRAME.size - collage.width - GAP_BESIDE_PHOTOS);
    const column = columnOf(width);
    const photoHeight = collage.height + collage.stretch;
    const isLanky = column.height > LANKIEST_COLUMN * width;
    if (isLanky || column.height > Math.max(photoHeight, THIRD_OF_PAGE)) return [];
    const blank = blankCost(width, photoHeight - column.height) * (words.slight ? 3 : 0.7);
    return [beside(collage, column, width, weight * collage.smallness + blank)];
  });
}

/** Every way to set a group on one page with `memoryWords`. */
export function photoOptions(
  { photos, collagesIn }: Group,
  memoryWords: Words,
  special: boolean,
): Option[] {
  const [first, second] = photos;
  if (!first) return [];
  const words = second ? memoryWords : withCaption(memoryWords, first.caption);

  // Some everyday photos are given more room than others, so that the pages vary.
  const whim = whimOf(first.id);
  const wantsRoom = special || isPanorama(first);
  const weight = wantsRoom ? 6 : 0.9 + 2 * whim;
  return [
    ...optionsAbove(second ? 'collage' : 'photoAbove', collagesIn, words, weight),
    ...optionsBeside(collagesIn, words, weight),
    ...(second ? [] : bleedOptions(first, words, wantsRoom || whim > 0.75 ? 1 : 12)),
  ];
}
