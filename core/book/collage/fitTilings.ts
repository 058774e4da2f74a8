import { memoize } from '../../memoize';
import type { Box, Size } from '../geometry';
import { MIN_KEPT, MIN_SHORT_SIDE } from '../layout/photos';
import { tilingsFor, type Tiling } from './grids';

export const PHOTO_GAP = 7;
/** A collage that can't span its space is narrowed until its photos keep this much. */
const KEPT_WHEN_NARROWED = 0.9;
/** It grows to this multiple of its uncropped height, to fill a page. */
const MAX_STRETCH = 1.16;

/** All that a collage's size depends on. */
export interface FitRequest {
  /** Each photo's width over its height, and the widest that it stays sharp. */
  shapes: [aspect: number, maxWidth: number][];
  space: Size;
  /** Kept free under every photo. */
  captionHeight: number;
  minSide: number;
}

/** A tiling at a width. It takes any height between its two by cropping. */
export interface Fit {
  tiling: Tiling;
  width: number;
  minHeight: number;
  maxHeight: number;
  /** The sum of one over each photo's area, which is least when they are large and alike. */
  smallness: number;
  score: number;
}

// A cell includes the gap after it, so the cells divide a whole that is one gap larger.
const partOf = (whole: number, share: number) => (whole + PHOTO_GAP) * share - PHOTO_GAP;
const wholeFor = (part: number, share: number) => (part + PHOTO_GAP) / share - PHOTO_GAP;

export const frameOf = (cell: Box, { width, height }: Size, captionHeight: number): Box => ({
  x: cell.x * (width + PHOTO_GAP),
  y: cell.y * (height + PHOTO_GAP),
  width: partOf(width, cell.width),
  height: partOf(height, cell.height) - captionHeight,
});

/** The widest at which every photo is sharp, and keeps `kept` within the height of the space. */
function widest({ cells }: Tiling, { shapes, space, captionHeight }: FitRequest, kept: number) {
  return cells.reduce((width, cell, index) => {
    const [aspect, maxWidth] = shapes[index] ?? [1, 0];
    const height = partOf(space.height, cell.height) - captionHeight;
    return Math.min(width, wholeFor(Math.min(maxWidth, (height * aspect) / kept), cell.width));
  }, space.width);
}

/** Null if a photo would be too small, too soft or cropped too much. */
function fitAt(tiling: Tiling, request: FitRequest, width: number): Fit | null {
  const { shapes, space, captionHeight, minSide } = request;
  let minHeight = 0;
  let heightLimit = space.height;
  let uncroppedHeight = 0;
  for (const [index, cell] of tiling.cells.entries()) {
    const [aspect, maxWidth] = shapes[index] ?? [1, 0];
    const frameWidth = partOf(width, cell.width);
    if (frameWidth < minSide) return null;
    const own = frameWidth / aspect;
    const least = Math.max(minSide, own * MIN_KEPT.inFrame);
    const most = Math.min(own / MIN_KEPT.inFrame, maxWidth / aspect);
    minHeight = Math.max(minHeight, wholeFor(least + captionHeight, cell.height));
    heightLimit = Math.min(heightLimit, wholeFor(most + captionHeight, cell.height));
    uncroppedHeight += wholeFor(own + captionHeight, cell.height) / shapes.length;
  }
  if (minHeight > heightLimit + 0.001) return null;

  const within = (height: number) => Math.min(heightLimit, Math.max(minHeight, height));
  const size = { width, height: within(uncroppedHeight * MAX_STRETCH) };
  let smallness = 0;
  let kept = 0;
  for (const [index, cell] of tiling.cells.entries()) {
    const frame = frameOf(cell, size, captionHeight);
    const ratio = frame.width / frame.height / (shapes[index]?.[0] ?? 1);
    smallness += 1 / (frame.width * frame.height);
    kept += Math.min(ratio, 1 / ratio) / shapes.length;
  }
  const filled = (width * size.height) / (space.width * space.height);
  return {
    tiling,
    width,
    minHeight: within(uncroppedHeight / MAX_STRETCH),
    maxHeight: size.height,
    smallness,
    score: filled + 0.6 * kept + (width === space.width ? 0.15 : 0),
  };
}

function fit(tiling: Tiling, request: FitRequest): Fit | null {
  const mostCropped = widest(tiling, request, MIN_KEPT.inFrame);
  const narrowed =
    mostCropped < request.space.width &&
    fitAt(tiling, request, widest(tiling, request, KEPT_WHEN_NARROWED));
  return narrowed || fitAt(tiling, request, mostCropped);
}

const fitsByRequest = memoize((json): Fit[] => {
  const request = JSON.parse(json) as FitRequest;
  const fits = tilingsFor(request.shapes.map(([aspect]) => aspect))
    .flatMap((tiling) => fit(tiling, request) ?? [])
    .sort((a, b) => b.score - a.score);
  return fits.filter(
    ({ tiling }, rank) => fits.findIndex((other) => other.tiling.grid === tiling.grid) === rank,
  );
});

/** The best fit of each grid that has one, best first. */
export const fitTilings = (request: Omit<FitRequest, 'minSide'>, minSide = MIN_SHORT_SIDE) =>
  fitsByRequest(JSON.stringify({ ...request, minSide }));
