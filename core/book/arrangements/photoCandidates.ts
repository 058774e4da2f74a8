import { collageIn, shortSideOf, type Collage } from '../collage/collage';
import { isWordless, type Entry } from '../contents/entries';
import type { Design } from '../design';
import type { Size } from '../geometry';
import type { Block } from '../layout/blocks';
import { MIN_SHORT_SIDE } from '../layout/photos';
import { MEMORY_GAP, type Candidate } from '../layout/segments';
import { hashOf } from './hash';
import type { Words } from './notes';
import type { PhotoGroup } from './photoGroups';

const GAP_UNDER_PHOTOS = 12;
const COLUMN = { gap: 22, minWidth: 150, maxWidth: 260 };
/** Words under narrow photos keep to the photos' edges, unless that is narrower than this. */
const MIN_WIDTH_OF_WORDS = 280;
/** Leaves room on the page for one short moment. */
const MOST_OF_PAGE = 0.74;
export const MAX_ON_HALF_PAGE = 3;

/** How much it matters that photos are large, by the kind of their memory. */
export const SIZE_WEIGHTS = { wordless: 0.2, everyday: 0.9, prominent: 3 };
/** It matters this many times as much in a book too thin to bind. */
const WEIGHT_IN_THIN_BOOK = 5;

/** Photos with their words, and what decides how they are set. */
export interface Subject {
  group: PhotoGroup;
  /** At the full width of the content. */
  under: Block;
  /** Null for prose, which has only one width. */
  words: Words | null;
  /** How much it matters that the photos are large. */
  sizeWeight: number;
  /** The height that it may take, which is less under a chapter's heading. */
  room: number;
  design: Design;
}

export function sizeWeightOf(entry: Entry, [{ photo }, second]: PhotoGroup): number {
  if (entry.isProminent) return SIZE_WEIGHTS.prominent;
  if (isWordless(entry)) return SIZE_WEIGHTS.wordless;
  // Some everyday photos are drawn larger than others, so that the pages vary.
  return second ? SIZE_WEIGHTS.everyday : 1.2 + 2 * hashOf(photo.id);
}

export const mostOfPageOf = ({ contentSize }: Design) => MOST_OF_PAGE * contentSize;

export const halfPageOf = ({ contentSize }: Design) => (contentSize - MEMORY_GAP) / 2;

/** The heights that so many photos may take among other memories. */
export function heightsFor(photoCount: number, room: number, design: Design): number[] {
  const part = photoCount > MAX_ON_HALF_PAGE ? mostOfPageOf(design) : halfPageOf(design);
  return part < room ? [room, part] : [room];
}

export const heightLeftAbove = (words: Block, room: number) =>
  room - (words.height > 0 ? GAP_UNDER_PHOTOS + words.height : 0);

export function costOfCollage(
  collage: Collage,
  sizeWeight: number,
  blankArea: number,
  design: Design,
) {
  const contentArea = design.contentSize * design.contentSize;
  const weight = design.spacing === 'usual' ? sizeWeight : WEIGHT_IN_THIN_BOOK * sizeWeight;
  return weight * contentArea * collage.smallness + (24 * blankArea) / contentArea;
}

/** A lone photo may be as small as its pixels or its shape make it, and always has one in all its room. */
function collageOf({ group, design }: Subject, space: Size, rank: number, hasAllRoom: boolean) {
  if (group.length > 1) return collageIn(group, space, { rank });
  const minSide = Math.min(MIN_SHORT_SIDE, 0.98 * shortSideOf(group[0].photo, design.contentSize));
  const collage = collageIn(group, space, { rank, minSide });
  return collage ?? (hasAllRoom ? collageIn(group, space, { rank, minSide: 0 }) : null);
}

/** The photos above their words, in at most `height`. `rank` 1 takes the second best grid. */
export function above(subject: Subject, height: number, rank = 0): Candidate[] {
  const { under, words, sizeWeight, room, design } = subject;
  const { contentSize } = design;
  function withWords(text: Block, textWidth: number, hasAllRoom = false) {
    const space = { width: contentSize, height: heightLeftAbove(text, height) };
    const collage = space.height > 0 && collageOf(subject, space, rank, hasAllRoom);
    return collage ? { collage, text, textWidth } : null;
  }
  const atFullWidth = withWords(under, contentSize, height === room);
  if (!atFullWidth) return [];

  const photosWidth = atFullWidth.collage.width;
  const width = Math.max(photosWidth, MIN_WIDTH_OF_WORDS);
  const align = photosWidth < width ? 'center' : 'left';
  const narrowed = photosWidth < contentSize && words && words({ width, align });
  const fitsNarrowed = narrowed && narrowed.height <= under.height + 70;
  const refit = fitsNarrowed && withWords(narrowed, width);
  const keepsPhotos =
    refit && refit.collage.width <= width && refit.collage.width >= 0.85 * photosWidth;
  const { collage, text, textWidth } = keepsPhotos ? refit : atFullWidth;

  const spareWidth = contentSize - collage.width;
  const textLeft = (contentSize - textWidth) / 2;
  const textHeight = height - heightLeftAbove(text, height);
  return [
    {
      look: 'photos',
      height: collage.height + textHeight,
      stretch: collage.stretch,
      cost: costOfCollage(collage, sizeWeight, spareWidth * collage.height, design),
      draw: (x, y, drawnHeight) => [
        ...collage.draw(x + spareWidth / 2, y, drawnHeight - textHeight),
        ...text.draw(x + textLeft, y + drawnHeight - text.height),
      ],
    },
  ];
}

/** The photos beside a column of their words, in at most `height`. */
export function beside(subject: Subject, height: number): Candidate[] {
  const { words, sizeWeight, design } = subject;
  const { contentSize } = design;
  const space = { width: contentSize - COLUMN.gap - COLUMN.minWidth, height };
  const collage = words && collageOf(subject, space, 0, false);
  if (!collage) return [];

  const columnWidth = Math.min(COLUMN.maxWidth, contentSize - collage.width - COLUMN.gap);
  const column = words({ width: columnWidth });
  const tallest = collage.height + collage.stretch;
  if (column.height > Math.min(height, Math.max(tallest, MIN_SHORT_SIDE))) return [];

  const minHeight = Math.max(collage.height, column.height);
  const blankArea = (contentSize - collage.width) * tallest - columnWidth * column.height;
  return [
    {
      look: 'photos',
      height: minHeight,
      stretch: Math.max(0, tallest - minHeight),
      cost: costOfCollage(collage, sizeWeight, 0.7 * blankArea, design),
      draw(x, y, drawnHeight) {
        const photoHeight = Math.min(drawnHeight, tallest);
        return [
          ...collage.draw(x, y + drawnHeight - photoHeight, photoHeight),
          ...column.draw(x + collage.width + COLUMN.gap, y + drawnHeight - column.height),
        ];
      },
    },
  ];
}
