import type { BookPhoto } from '../entries';
import type { Box, Item, Size } from '../types';
import { belongingTo, box, FRAME, sum, type Block } from './blocks';
import { framesOf, gridOf, heightAt, solve, widthAt, type Grid } from './grids';
import { aspectOf, photoItem, widestFrame } from './photos';
import {
  areaOf,
  bestSketches,
  roughWidth,
  SHORTEST,
  sketchesOf,
  smallestSideOf,
  TALLEST,
  type Sketch,
} from './sketches';
import type { Setting } from './textBlocks';

export interface Tile {
  photo: BookPhoto;
  caption?: (setting: Setting) => Block;
}

/** One to ten photos in a grid whose height can give a little, by cropping each alike. */
export interface Collage extends Size {
  /** How much taller it can be drawn. */
  stretch: number;
  /** 1 for a photo that fills the frame, 4 for one that fills a quarter; more for more photos. */
  smallness: number;
  draw: (x: number, y: number, height: number) => Item[];
}

const FRAME_AREA = FRAME.size * FRAME.size;
const SMALLEST_SIDE = 52;
const CAPTION_GAP = 5;
const USUAL_CAPTION_ROOM = 22;
const MOST_CAPTION_ROOM = 66;

const solveWith = (grid: Grid, tiles: Tile[], tallness: number, captionRooms: number[]) =>
  solve(grid, (index) => {
    const tile = tiles[index];
    return { slope: tile ? tallness / aspectOf(tile.photo) : 1, extra: captionRooms[index] ?? 0 };
  });

const usualRooms = (tiles: Tile[]) =>
  tiles.map(({ caption }) => (caption ? USUAL_CAPTION_ROOM : 0));

const isTooSmall = (frames: Box[]) => frames.length > 1 && smallestSideOf(frames) < SMALLEST_SIDE;

/** The height that each tile's caption needs, or null if the frames are too narrow for them. */
function captionRooms(grid: Grid, tiles: Tile[], gridWidth: number): number[] | null {
  if (!tiles.some(({ caption }) => caption)) return [];
  const frames = framesOf(solveWith(grid, tiles, 1, usualRooms(tiles)), gridWidth);
  if (isTooSmall(frames)) return null;
  // Measured a little narrow, because making room for the captions narrows the frames.
  const rooms = frames.map(({ width }, index) => {
    const caption = tiles[index]?.caption?.({ width: width * 0.92 });
    return caption ? caption.height + 2 * CAPTION_GAP : 0;
  });
  return Math.max(...rooms) > MOST_CAPTION_ROOM ? null : rooms;
}

function fitted({ bands, measures }: Sketch, tiles: Tile[], room: Size): Collage | null {
  const { maxWidth } = measures;
  const grid = gridOf(bands);
  const rooms = captionRooms(grid, tiles, roughWidth(measures, room));
  if (!rooms) return null;

  const shortest = solveWith(grid, tiles, SHORTEST, rooms);
  const width = Math.min(room.width, maxWidth, widthAt(shortest, room.height));
  const frames = framesOf(shortest, width);
  if (isTooSmall(frames)) return null;

  // A taller frame magnifies its photo, which one that is short of pixels can't afford.
  const tallest = Math.min(TALLEST, maxWidth / width);
  const height = heightAt(shortest, width);
  const fullStretch = heightAt(solveWith(grid, tiles, tallest, rooms), width) - height;
  const stretch = Math.max(0, Math.min(fullStretch, room.height - height));
  const smallness =
    sum(frames.map((frame) => FRAME_AREA / areaOf(frame))) / Math.sqrt(frames.length);
  return {
    width,
    height,
    stretch,
    smallness: (smallness * height) / (height + stretch),
    draw(x, y, drawnHeight) {
      const tallness = SHORTEST + ((tallest - SHORTEST) * (drawnHeight - height)) / fullStretch;
      return framesOf(solveWith(grid, tiles, tallness, rooms), width).flatMap((frame, index) => {
        const tile = tiles[index];
        const placed = box(x + frame.x, y + frame.y, frame.width, frame.height);
        return tile ? drawTile(tile, placed, rooms[index] ?? 0) : [];
      });
    },
  };
}

function drawTile({ photo, caption }: Tile, frame: Box, captionRoom: number): Item[] {
  const words = caption?.({ width: frame.width, maxHeight: captionRoom - CAPTION_GAP });
  const lines = words?.draw(frame.x, frame.y + frame.height + CAPTION_GAP) ?? [];
  return [photoItem(photo, frame), ...belongingTo(photo.memoryId, lines)];
}

/** Up to `count` collages that fit `room`, best first. */
export type CollagesIn = (room: Size, count?: number) => Collage[];

export function collageMaker(tiles: Tile[]): CollagesIn {
  const rooms = usualRooms(tiles);
  const sketches = sketchesOf(
    tiles.map(({ photo }) => widestFrame(photo)),
    (band) => solveWith(band, tiles, 1, rooms),
  );
  return (room, count = 1) =>
    bestSketches(sketches, room, count)
      .map((sketch) => fitted(sketch, tiles, room))
      .filter((collage) => collage !== null);
}
