import type { Box } from '../geometry';
import type { Grid } from './grids';

export const PHOTO_GAP = 8;

/**
 * Height as a function of width: `slope * width + extra`. For one photo, `slope` comes from its
 * shape and `extra` is the height of its caption. Such things side by side or stacked are linear
 * too, so a whole grid is solved without trial and error.
 */
export interface Proportion {
  slope: number;
  extra: number;
}

/** A grid with the proportion of each of its parts. */
export type SolvedGrid = Proportion &
  ({ photo: number } | { sideBySide: boolean; parts: SolvedGrid[] });

export const heightAt = ({ slope, extra }: Proportion, width: number) => slope * width + extra;

export const widthAt = ({ slope, extra }: Proportion, height: number) => (height - extra) / slope;

const sumBy = (parts: SolvedGrid[], term: (part: SolvedGrid) => number) =>
  parts.reduce((total, part) => total + term(part), 0);

export function solveGrid(grid: Grid, proportionOf: (photo: number) => Proportion): SolvedGrid {
  if (typeof grid === 'number') {
    const { slope, extra } = proportionOf(grid);
    return { slope, extra, photo: grid };
  }
  const parts = grid.parts.map((part) => solveGrid(part, proportionOf));
  const gaps = PHOTO_GAP * (parts.length - 1);
  if (!grid.sideBySide) {
    const extra = sumBy(parts, (part) => part.extra) + gaps;
    return { slope: sumBy(parts, (part) => part.slope), extra, sideBySide: false, parts };
  }

  // Photos side by side end level, whichever of them has a caption.
  const photos = parts.filter((part) => 'photo' in part);
  const captionHeight = Math.max(...photos.map((part) => part.extra));
  for (const part of photos) part.extra = captionHeight;

  const slope = 1 / sumBy(parts, (part) => 1 / part.slope);
  const extra = (sumBy(parts, (part) => part.extra / part.slope) - gaps) * slope;
  return { slope, extra, sideBySide: true, parts };
}

function addFrames(grid: SolvedGrid, x: number, y: number, width: number, frames: Box[]): Box[] {
  if ('photo' in grid) {
    frames[grid.photo] = { x, y, width, height: grid.slope * width };
    return frames;
  }
  for (const part of grid.parts) {
    const partWidth = grid.sideBySide ? widthAt(part, heightAt(grid, width)) : width;
    addFrames(part, x, y, partWidth, frames);
    if (grid.sideBySide) x += partWidth + PHOTO_GAP;
    else y += heightAt(part, partWidth) + PHOTO_GAP;
  }
  return frames;
}

/** Each photo's frame, by its index, when the grid is `width` wide. */
export const framesOf = (grid: SolvedGrid, width: number) => addFrames(grid, 0, 0, width, []);
