import type { BookPhoto } from '../entries';
import type { Box, Size } from '../geometry';
import { box, CONTENT, sum, tagWithMemory, type Block } from '../layout/blocks';
import { aspectOf, maxFrameWidth, photoItem } from '../layout/photos';
import type { TextBounds } from '../layout/textBlocks';
import type { Item } from '../types';
import type { Grid } from './grids';
import {
  areaOf,
  bestGrids,
  estimatedWidth,
  HEIGHT_SCALE,
  measureGrids,
  smallestSideOf,
  type MeasuredGrid,
} from './rankGrids';
import { framesOf, heightAt, solveGrid, widthAt } from './solveGrid';

export interface CollagePhoto extends BookPhoto {
  /** Printed under its frame. */
  captionBlock?: (bounds: TextBounds) => Block;
}

/** A grid filled with photos and given a size. It changes height by cropping every photo alike. */
export interface Collage extends Size {
  /** How much taller it can be drawn. */
  stretch: number;
  /** 1 for a photo that fills the content, 4 for one that fills a quarter; more for more photos. */
  sizeCost: number;
  draw: (x: number, y: number, height: number) => Item[];
}

const CONTENT_AREA = CONTENT.size * CONTENT.size;
const MIN_SIDE = 52;
const CAPTION_GAP = 5;
const TYPICAL_CAPTION_HEIGHT = 22;
const MAX_CAPTION_HEIGHT = 66;

const solveFor = (
  grid: Grid,
  photos: CollagePhoto[],
  heightScale: number,
  captionHeights: number[],
) =>
  solveGrid(grid, (index) => {
    const photo = photos[index];
    return { slope: photo ? heightScale / aspectOf(photo) : 1, extra: captionHeights[index] ?? 0 };
  });

const typicalCaptionHeights = (photos: CollagePhoto[]) =>
  photos.map(({ captionBlock }) => (captionBlock ? TYPICAL_CAPTION_HEIGHT : 0));

const isTooSmall = (frames: Box[]) => frames.length > 1 && smallestSideOf(frames) < MIN_SIDE;

/** The height that each photo's caption needs, or null if the frames are too narrow for them. */
function measureCaptions(grid: Grid, photos: CollagePhoto[], gridWidth: number): number[] | null {
  if (!photos.some(({ captionBlock }) => captionBlock)) return [];
  const frames = framesOf(solveFor(grid, photos, 1, typicalCaptionHeights(photos)), gridWidth);
  if (isTooSmall(frames)) return null;
  // Measured a little narrow, because making room for the captions narrows the frames.
  const heights = frames.map(({ width }, index) => {
    const caption = photos[index]?.captionBlock?.({ width: width * 0.92 });
    return caption ? caption.height + 2 * CAPTION_GAP : 0;
  });
  return Math.max(...heights) > MAX_CAPTION_HEIGHT ? null : heights;
}

function drawPhoto(photo: CollagePhoto, frame: Box, captionHeight: number): Item[] {
  const caption = photo.captionBlock?.({
    width: frame.width,
    maxHeight: captionHeight - CAPTION_GAP,
  });
  const lines = caption?.draw(frame.x, frame.y + frame.height + CAPTION_GAP) ?? [];
  return [photoItem(photo, frame), ...tagWithMemory(photo.memoryId, lines)];
}

/** Null if the photos or their captions would be too small in `space`. */
function collageOf(
  { grid, metrics }: MeasuredGrid,
  photos: CollagePhoto[],
  space: Size,
): Collage | null {
  const captionHeights = measureCaptions(grid, photos, estimatedWidth(metrics, space));
  if (!captionHeights) return null;
  const solvedAt = (heightScale: number) => solveFor(grid, photos, heightScale, captionHeights);

  const minScale = HEIGHT_SCALE.min;
  const shortest = solvedAt(minScale);
  const width = Math.min(space.width, metrics.maxWidth, widthAt(shortest, space.height));
  const frames = framesOf(shortest, width);
  if (isTooSmall(frames)) return null;

  // A taller frame magnifies its photo, so the photos' pixels limit the height too.
  const maxScale = Math.min(HEIGHT_SCALE.max, metrics.maxWidth / width);
  const height = heightAt(shortest, width);
  const maxStretch = heightAt(solvedAt(maxScale), width) - height;
  const stretch = Math.max(0, Math.min(maxStretch, space.height - height));
  const unstretchedCost =
    sum(frames.map((frame) => CONTENT_AREA / areaOf(frame))) / Math.sqrt(frames.length);
  return {
    width,
    height,
    stretch,
    sizeCost: (unstretchedCost * height) / (height + stretch),
    draw(x, y, drawnHeight) {
      const scale = minScale + ((maxScale - minScale) * (drawnHeight - height)) / maxStretch;
      return framesOf(solvedAt(scale), width).flatMap((frame, index) => {
        const photo = photos[index];
        const placed = box(x + frame.x, y + frame.y, frame.width, frame.height);
        return photo ? drawPhoto(photo, placed, captionHeights[index] ?? 0) : [];
      });
    },
  };
}

/** Up to `count` collages that fit `space`, best first. */
export type CollagesIn = (space: Size, count?: number) => Collage[];

/** Measures the photos' grids once, for all the spaces that they are then tried in. */
export function collageMaker(photos: CollagePhoto[]): CollagesIn {
  const captionHeights = typicalCaptionHeights(photos);
  const grids = measureGrids(photos.map(maxFrameWidth), (part) =>
    solveFor(part, photos, 1, captionHeights),
  );
  return (space, count = 1) =>
    bestGrids(grids, space, count)
      .map((grid) => collageOf(grid, photos, space))
      .filter((collage) => collage !== null);
}
