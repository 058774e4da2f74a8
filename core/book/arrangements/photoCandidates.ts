import type { Collage } from '../collage/collage';
import { CONTENT, type Block } from '../layout/blocks';
import { MEMORY_GAP, type Candidate } from '../layout/segments';
import type { Arrangement } from '../types';
import { bleedCandidates, isPanorama } from './bleeds';
import { withCaption, type EntryText } from './entryText';
import { hashOf } from './hash';
import type { PhotoGroup } from './photoGroups';

export const HALF_PAGE = (CONTENT.size - MEMORY_GAP) / 2;
const THIRD_OF_PAGE = (CONTENT.size - 2 * MEMORY_GAP) / 3;
/** Leaves room for one short moment. */
const MOST_OF_PAGE = 372;

export const GAP_UNDER_PHOTOS = 18;
const GAP_BESIDE_PHOTOS = 24;
const MAX_COLUMN_WIDTH = 300;
const MAX_COLUMN_HEIGHT_TO_WIDTH = 1.8;
const MIN_PHOTO_HEIGHT = 90;
const FULL_PAGE_GRID_COUNT = 3;

// The spaces that photos are tried in.
const HEIGHTS_ABOVE_TEXT = [CONTENT.size, MOST_OF_PAGE, 2 * THIRD_OF_PAGE, HALF_PAGE];
const SPACES_BESIDE_TEXT = [
  { width: 276, height: HALF_PAGE },
  { width: 322, height: CONTENT.size },
  { width: 290, height: MOST_OF_PAGE },
  { width: 200, height: THIRD_OF_PAGE },
];

const costOfBlank = (width: number, height: number) =>
  (22 * width * height) / CONTENT.size / CONTENT.size;

const heightWithGap = (text: Block) => (text.height > 0 ? GAP_UNDER_PHOTOS + text.height : 0);

/** `sizeWeight` is how much it matters that the photos are large. */
export function collageAboveText(
  arrangement: Arrangement,
  collage: Collage,
  text: EntryText,
  sizeWeight: number,
): Candidate {
  const spareWidth = CONTENT.size - collage.width;
  const under = text.under(spareWidth > 1);
  const textHeight = heightWithGap(under);
  return {
    arrangement,
    height: collage.height + textHeight,
    stretch: collage.stretch,
    cost: sizeWeight * collage.sizeCost + costOfBlank(spareWidth, collage.height),
    draw: (x, y, height) => [
      ...collage.draw(x + spareWidth / 2, y, height - textHeight),
      ...under.draw(x, y + height - under.height),
    ],
  };
}

function collageBesideText(
  collage: Collage,
  column: Block,
  columnWidth: number,
  cost: number,
): Candidate {
  const minHeight = Math.max(collage.height, column.height);
  return {
    arrangement: 'photoBeside',
    height: minHeight,
    stretch: Math.max(0, collage.height + collage.stretch - minHeight),
    cost,
    draw(x, y, height, photoOnRight) {
      const photoHeight = Math.min(height, collage.height + collage.stretch);
      const width = collage.width + GAP_BESIDE_PHOTOS + columnWidth;
      const left = x + (CONTENT.size - width) / 2;
      const [photoX, columnX] = photoOnRight
        ? [left + width - collage.width, left]
        : [left, left + width - columnWidth];
      // Text lines up with the bottom of a tall photo, and with the middle of a short one.
      const columnTop = (height - column.height) * (height > MOST_OF_PAGE + 1 ? 1 : 0.5);
      return [
        ...collage.draw(photoX, y + (height - photoHeight) / 2, photoHeight),
        ...column.draw(columnX, y + columnTop),
      ];
    },
  };
}

/** Small photos come out the same in spaces of several sizes. */
const distinct = (collages: Collage[]) =>
  collages.filter(
    ({ sizeCost }, index) =>
      collages.findIndex((other) => Math.abs(other.sizeCost / sizeCost - 1) < 0.01) === index,
  );

function candidatesAbove(
  { photos, collagesIn }: PhotoGroup,
  text: EntryText,
  sizeWeight: number,
): Candidate[] {
  const arrangement = photos.length > 1 ? 'collage' : 'photoAbove';
  const textHeight = heightWithGap(text.under(false));
  const collages = HEIGHTS_ABOVE_TEXT.flatMap((height) => {
    const space = { width: CONTENT.size, height: height - textHeight };
    if (space.height < MIN_PHOTO_HEIGHT) return [];
    return collagesIn(space, height === CONTENT.size ? FULL_PAGE_GRID_COUNT : 1);
  });
  const candidates = distinct(collages).map((collage) =>
    collageAboveText(arrangement, collage, text, sizeWeight),
  );
  // `sizeCost` favours grids of equal photos, which mustn't undercut the grid that ranked first.
  const firstCost = candidates[0]?.cost ?? 0;
  return candidates.map((candidate, rank) => ({
    ...candidate,
    cost: Math.max(candidate.cost, firstCost + rank),
  }));
}

function candidatesBeside(
  { collagesIn }: PhotoGroup,
  text: EntryText,
  sizeWeight: number,
): Candidate[] {
  const columnOf = text.beside;
  if (!columnOf) return [];
  return distinct(SPACES_BESIDE_TEXT.flatMap((space) => collagesIn(space))).flatMap((collage) => {
    const width = Math.min(MAX_COLUMN_WIDTH, CONTENT.size - collage.width - GAP_BESIDE_PHOTOS);
    const column = columnOf(width);
    const photoHeight = collage.height + collage.stretch;
    const isTooNarrow = column.height > MAX_COLUMN_HEIGHT_TO_WIDTH * width;
    if (isTooNarrow || column.height > Math.max(photoHeight, THIRD_OF_PAGE)) return [];
    const blankCost = costOfBlank(width, photoHeight - column.height) * (text.isDateOnly ? 3 : 0.7);
    return [collageBesideText(collage, column, width, sizeWeight * collage.sizeCost + blankCost)];
  });
}

/** Every way to put a group of photos on one page with their text. */
export function photoCandidates(
  group: PhotoGroup,
  entryText: EntryText,
  special: boolean,
): Candidate[] {
  const [first] = group.photos;
  if (!first) return [];
  const isSingle = group.photos.length === 1;
  const text = isSingle ? withCaption(entryText, first.caption) : entryText;

  // Some everyday photos are drawn larger than others, so that the pages vary.
  const hash = hashOf(first.id);
  const prefersLarge = special || isPanorama(first);
  const sizeWeight = prefersLarge ? 6 : 0.9 + 2 * hash;
  const bleedCost = prefersLarge || hash > 0.75 ? 1 : 12;
  return [
    ...candidatesAbove(group, text, sizeWeight),
    ...candidatesBeside(group, text, sizeWeight),
    ...(isSingle ? bleedCandidates(first, text, bleedCost) : []),
  ];
}
