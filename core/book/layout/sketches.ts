import type { Box, Size } from '../types';
import { FRAME } from './blocks';
import {
  framesOf,
  heightAt,
  PHOTO_GAP,
  stacksFor,
  widthAt,
  type Grid,
  type Proportion,
  type SolvedGrid,
} from './grids';

// Ten photos have hundreds of grids, so these are ranked from a few numbers each.

// How tall a frame may be, as a multiple of its photo's own height.
export const SHORTEST = 0.84;
export const TALLEST = 1.13;

const COMFORTABLE_SIDE = 112;

/** Of a grid or one of its bands, when it is as wide as the page's frame. */
interface Measures extends Proportion {
  /** Any wider and one of its photos would run short of pixels. */
  maxWidth: number;
  smallestSide: number;
  firstPhotoArea: number;
  largestOtherArea: number;
}

/** What can be told of a grid before any caption is set, which is enough to rank it. */
export interface Sketch {
  bands: Grid[];
  measures: Measures;
}

export const areaOf = ({ width, height }: Size) => width * height;

export const smallestSideOf = (frames: Box[]) =>
  frames.reduce((least, { width, height }) => Math.min(least, width, height), Infinity);

function measureBand(band: SolvedGrid, widestFrames: number[]): Measures {
  // The photos of other bands are holes in this list, which `reduce` passes over.
  const frames = framesOf(band, FRAME.size);
  const headroom = frames.reduce(
    (least, { width }, photo) => Math.min(least, (widestFrames[photo] ?? 0) / width),
    Infinity,
  );
  return {
    slope: band.slope,
    extra: band.extra,
    maxWidth: FRAME.size * headroom,
    smallestSide: smallestSideOf(frames),
    firstPhotoArea: frames[0] ? areaOf(frames[0]) : 0,
    largestOtherArea: frames.slice(1).reduce((most, frame) => Math.max(most, areaOf(frame)), 0),
  };
}

const stacked = (upper: Measures, lower: Measures): Measures => ({
  slope: upper.slope + lower.slope,
  extra: upper.extra + PHOTO_GAP + lower.extra,
  maxWidth: Math.min(upper.maxWidth, lower.maxWidth),
  smallestSide: Math.min(upper.smallestSide, lower.smallestSide),
  firstPhotoArea: upper.firstPhotoArea,
  largestOtherArea: Math.max(upper.largestOtherArea, lower.largestOtherArea),
});

/** `widestFrames` has an entry for each photo. */
export function sketchesOf(
  widestFrames: number[],
  solveBand: (band: Grid) => SolvedGrid,
): Sketch[] {
  const measured = new Map<Grid, Measures>();
  function measuresOf(band: Grid): Measures {
    let measures = measured.get(band);
    if (!measures) {
      measures = measureBand(solveBand(band), widestFrames);
      measured.set(band, measures);
    }
    return measures;
  }
  return stacksFor(widestFrames.length).map((bands) => ({
    bands,
    measures: bands.map(measuresOf).reduce(stacked),
  }));
}

export const roughWidth = (measures: Measures, room: Size) =>
  Math.min(room.width, measures.maxWidth, widthAt(measures, room.height) / SHORTEST);

/** Higher for a grid that fills `room` with little cropping, one leading photo and no tiny ones. */
function meritOf(measures: Measures, room: Size): number {
  const width = roughWidth(measures, room);
  const ownHeight = heightAt(measures, width);
  const height = Math.min(room.height, ownHeight * TALLEST);
  const cropped = 1 - Math.min(height / ownHeight, ownHeight / height);
  const cramped = Math.max(
    0,
    1 - ((measures.smallestSide / FRAME.size) * width) / COMFORTABLE_SIDE,
  );
  const leadsWithFirst = measures.firstPhotoArea > 1.5 * measures.largestOtherArea;
  const bonus = (width === room.width ? 0.1 : 0) + (leadsWithFirst ? 0.08 : 0);
  return (width * height) / areaOf(room) - 0.4 * cropped - 0.8 * cramped + bonus;
}

/** The `count` that suit `room` best, in order. Of two alike, the earlier wins. */
export function bestSketches(sketches: Sketch[], room: Size, count: number): Sketch[] {
  const best: { sketch: Sketch; merit: number }[] = [];
  for (const sketch of sketches) {
    const merit = meritOf(sketch.measures, room);
    let rank = Math.min(count, best.length);
    while (rank > 0 && merit > (best[rank - 1]?.merit ?? Infinity)) rank--;
    if (rank < count) best.splice(rank, 0, { sketch, merit });
  }
  return best.slice(0, count).map(({ sketch }) => sketch);
}
