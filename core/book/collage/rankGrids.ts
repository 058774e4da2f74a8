import type { Box, Size } from '../geometry';
import { CONTENT } from '../layout/blocks';
import { gridsFor, type Grid } from './grids';
import {
  framesOf,
  heightAt,
  PHOTO_GAP,
  widthAt,
  type Proportion,
  type SolvedGrid,
} from './solveGrid';

// Ten photos have hundreds of grids. These are ranked from a few numbers each, and only the best
// are made into collages.

/** A frame's height as a multiple of its uncropped photo's, at the same width. */
export const HEIGHT_SCALE = { min: 0.84, max: 1.13 };

/** A grid scores less when a photo has a side shorter than this. */
const PREFERRED_MIN_SIDE = 112;

/** Taken at the full width of the content, with captions of a typical height. */
interface Metrics extends Proportion {
  /** Any wider and one of its photos would run short of pixels. */
  maxWidth: number;
  smallestSide: number;
  firstPhotoArea: number;
  largestOtherArea: number;
}

export interface MeasuredGrid {
  grid: Grid;
  metrics: Metrics;
}

export const areaOf = ({ width, height }: Size) => width * height;

export const smallestSideOf = (frames: Box[]) =>
  frames.reduce((min, { width, height }) => Math.min(min, width, height), Infinity);

function measurePart(part: SolvedGrid, maxFrameWidths: number[]): Metrics {
  // The photos of other parts are holes in this list, which `reduce` skips.
  const frames = framesOf(part, CONTENT.size);
  const maxScale = frames.reduce(
    (min, { width }, photo) => Math.min(min, (maxFrameWidths[photo] ?? 0) / width),
    Infinity,
  );
  return {
    slope: part.slope,
    extra: part.extra,
    maxWidth: CONTENT.size * maxScale,
    smallestSide: smallestSideOf(frames),
    firstPhotoArea: frames[0] ? areaOf(frames[0]) : 0,
    largestOtherArea: frames.slice(1).reduce((max, frame) => Math.max(max, areaOf(frame)), 0),
  };
}

const stackMetrics = (upper: Metrics, lower: Metrics): Metrics => ({
  slope: upper.slope + lower.slope,
  extra: upper.extra + PHOTO_GAP + lower.extra,
  maxWidth: Math.min(upper.maxWidth, lower.maxWidth),
  smallestSide: Math.min(upper.smallestSide, lower.smallestSide),
  firstPhotoArea: upper.firstPhotoArea,
  largestOtherArea: Math.max(upper.largestOtherArea, lower.largestOtherArea),
});

/** Measures every grid for some photos. `maxFrameWidths` has a value for each photo. */
export function measureGrids(
  maxFrameWidths: number[],
  solve: (part: Grid) => SolvedGrid,
): MeasuredGrid[] {
  const cache = new Map<Grid, Metrics>();
  function metricsOf(part: Grid): Metrics {
    let metrics = cache.get(part);
    if (!metrics) {
      metrics = measurePart(solve(part), maxFrameWidths);
      cache.set(part, metrics);
    }
    return metrics;
  }
  return gridsFor(maxFrameWidths.length).map((grid) => ({
    grid,
    metrics: grid.parts.map(metricsOf).reduce(stackMetrics),
  }));
}

export const estimatedWidth = (metrics: Metrics, space: Size) =>
  Math.min(space.width, metrics.maxWidth, widthAt(metrics, space.height) / HEIGHT_SCALE.min);

/** Higher for a grid that fills `space` with little cropping, a large first photo and no tiny ones. */
function scoreOf(metrics: Metrics, space: Size): number {
  const width = estimatedWidth(metrics, space);
  const uncroppedHeight = heightAt(metrics, width);
  const height = Math.min(space.height, uncroppedHeight * HEIGHT_SCALE.max);
  const cropped = 1 - Math.min(height / uncroppedHeight, uncroppedHeight / height);
  const smallestSide = (metrics.smallestSide / CONTENT.size) * width;
  const tooSmall = Math.max(0, 1 - smallestSide / PREFERRED_MIN_SIDE);
  const firstIsLargest = metrics.firstPhotoArea > 1.5 * metrics.largestOtherArea;
  const bonus = (width === space.width ? 0.1 : 0) + (firstIsLargest ? 0.08 : 0);
  return (width * height) / areaOf(space) - 0.4 * cropped - 0.8 * tooSmall + bonus;
}

/** The `count` that score highest in `space`, best first. In a tie, the earlier wins. */
export function bestGrids(grids: MeasuredGrid[], space: Size, count: number): MeasuredGrid[] {
  const best: { grid: MeasuredGrid; score: number }[] = [];
  for (const grid of grids) {
    const score = scoreOf(grid.metrics, space);
    let rank = Math.min(count, best.length);
    while (rank > 0 && score > (best[rank - 1]?.score ?? Infinity)) rank--;
    if (rank < count) best.splice(rank, 0, { grid, score });
  }
  return best.slice(0, count).map(({ grid }) => grid);
}
