import { MAX_PHOTOS } from '../../records/memory';
import type { Box } from '../types';

export const PHOTO_GAP = 8;

/** A photo's number, or smaller grids side by side or one above another. */
export type Grid = number | { across: boolean; parts: Grid[] };

const row = (...parts: Grid[]): Grid => ({ across: true, parts });
const column = (...parts: Grid[]): Grid => ({ across: false, parts });

const MAX_BANDS = 3;
const MAX_IN_BAND = 5;

/** The ways to set `count` photos across the page, beginning with photo `a`. */
function bands(count: number, a: number): Grid[] {
  const [b, c, d, e] = [a + 1, a + 2, a + 3, a + 4];
  const byCount = [
    [a],
    [row(a, b)],
    [row(a, b, c), row(a, column(b, c)), row(column(a, b), c)],
    [row(a, b, c, d), row(a, column(b, c, d)), row(column(a, c), column(b, d))],
    [row(a, column(row(b, c), row(d, e))), row(column(a, d), column(b, c, e))],
  ];
  return byCount[count - 1] ?? [];
}

/** By first photo, then by count. Grids share these, so each need be measured only once. */
const BANDS = Array.from({ length: MAX_PHOTOS }, (_, first) =>
  Array.from({ length: MAX_IN_BAND + 1 }, (_, count) => bands(count, first)),
);

function bandStacks(count: number, first: number, bandsLeft: number): Grid[][] {
  if (count === 0) return [[]];
  if (bandsLeft === 0) return [];
  const sizes = Array.from({ length: Math.min(count, MAX_IN_BAND) }, (_, index) => index + 1);
  return sizes.flatMap((size) =>
    bandStacks(count - size, first + size, bandsLeft - 1).flatMap((below) =>
      (BANDS[first]?.[size] ?? []).map((band) => [band, ...below]),
    ),
  );
}

const isNested = (band: Grid) =>
  typeof band !== 'number' && band.parts.some((part) => typeof part !== 'number');

const isCalm = (stack: Grid[]) => stack.length < MAX_BANDS || stack.filter(isNested).length <= 1;

const STACKS = Array.from({ length: MAX_PHOTOS }, (_, index) =>
  bandStacks(index + 1, 0, MAX_BANDS).filter(isCalm),
);

export const gridOf = (stack: Grid[]): Grid =>
  stack.length === 1 && stack[0] !== undefined ? stack[0] : column(...stack);

/** Every grid for that many photos, as its bands from top to bottom. */
export const stacksFor = (photoCount: number) => STACKS[photoCount - 1] ?? [];

/**
 * Height as a function of width: `slope * width + extra`. For one photo, `slope` comes from its
 * shape and `extra` is the room for its caption. Rows and columns of such things are linear too,
 * so a whole grid is solved without trial and error.
 */
export interface Proportion {
  slope: number;
  extra: number;
}

export type SolvedGrid = Proportion &
  ({ photo: number } | { across: boolean; parts: SolvedGrid[] });

export const heightAt = ({ slope, extra }: Proportion, width: number) => slope * width + extra;

export const widthAt = ({ slope, extra }: Proportion, height: number) => (height - extra) / slope;

const total = (parts: SolvedGrid[], term: (part: SolvedGrid) => number) =>
  parts.reduce((subtotal, part) => subtotal + term(part), 0);

export function solve(grid: Grid, proportionOf: (photo: number) => Proportion): SolvedGrid {
  if (typeof grid === 'number') {
    const { slope, extra } = proportionOf(grid);
    return { slope, extra, photo: grid };
  }
  const parts = grid.parts.map((part) => solve(part, proportionOf));
  const gaps = PHOTO_GAP * (parts.length - 1);
  if (!grid.across) {
    const extra = total(parts, (part) => part.extra) + gaps;
    return { slope: total(parts, (part) => part.slope), extra, across: false, parts };
  }

  // Photos side by side end level, whichever of them has a caption.
  const photos = parts.filter((part) => 'photo' in part);
  const captionRoom = Math.max(...photos.map((part) => part.extra));
  for (const part of photos) part.extra = captionRoom;

  const slope = 1 / total(parts, (part) => 1 / part.slope);
  const extra = (total(parts, (part) => part.extra / part.slope) - gaps) * slope;
  return { slope, extra, across: true, parts };
}

function place(grid: SolvedGrid, x: number, y: number, width: number, frames: Box[]): Box[] {
  if ('photo' in grid) {
    frames[grid.photo] = { x, y, width, height: grid.slope * width };
    return frames;
  }
  for (const part of grid.parts) {
    const partWidth = grid.across ? widthAt(part, heightAt(grid, width)) : width;
    place(part, x, y, partWidth, frames);
    if (grid.across) x += partWidth + PHOTO_GAP;
    else y += heightAt(part, partWidth) + PHOTO_GAP;
  }
  return frames;
}

/** Each photo's frame, by its number, when the grid is `width` wide. */
export const framesOf = (grid: SolvedGrid, width: number) => place(grid, 0, 0, width, []);
