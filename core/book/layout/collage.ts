import type { BookPhoto } from '../entries';
import type { Box, Item, Size } from '../types';
import { belongingTo, box, FRAME, sum, type Block } from './blocks';
import { framesOf, gridsFor, heightAt, solve, widthAt, type Grid, type SolvedGrid } from './grids';
import { aspectOf, photoItem, widestFrame } from './photos';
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

// How tall a frame may be, as a multiple of its photo's own height.
const SHORTEST = 0.84;
const TALLEST = 1.13;

const FRAME_AREA = FRAME.size * FRAME.size;
const SMALLEST_SIDE = 52;
const COMFORTABLE_SIDE = 112;
const CAPTION_GAP = 5;
const USUAL_CAPTION_ROOM = 22;
const MOST_CAPTION_ROOM = 66;

/** What can be told of a grid before any caption is set, which is enough to rank it. */
interface Sketch {
  grid: Grid;
  solved: SolvedGrid;
  /** Any wider and one of its photos would run short of pixels. */
  maxWidth: number;
  /** As a share of the grid's width. */
  smallestSide: number;
  leadsWithFirst: boolean;
}

const areaOf = ({ width, height }: Size) => width * height;

const smallestSideOf = (frames: Box[]) =>
  Math.min(...frames.map(({ width, height }) => Math.min(width, height)));

const solveWith = (grid: Grid, tiles: Tile[], tallness: number, captionRooms: number[]) =>
  solve(grid, (index) => {
    const tile = tiles[index];
    return { slope: tile ? tallness / aspectOf(tile.photo) : 1, extra: captionRooms[index] ?? 0 };
  });

function sketchesOf(tiles: Tile[]): Sketch[] {
  const rooms = tiles.map(({ caption }) => (caption ? USUAL_CAPTION_ROOM : 0));
  const widest = tiles.map(({ photo }) => widestFrame(photo));
  return gridsFor(tiles.length).map((grid) => {
    const solved = solveWith(grid, tiles, 1, rooms);
    const frames = framesOf(solved, FRAME.size);
    const [first = 0, ...others] = frames.map(areaOf);
    const headroom = Math.min(...frames.map(({ width }, index) => (widest[index] ?? 0) / width));
    return {
      grid,
      solved,
      maxWidth: FRAME.size * headroom,
      smallestSide: smallestSideOf(frames) / FRAME.size,
      leadsWithFirst: first > 1.5 * Math.max(...others),
    };
  });
}

const roughWidth = ({ solved, maxWidth }: Sketch, room: Size) =>
  Math.min(room.width, maxWidth, widthAt(solved, room.height) / SHORTEST);

/** Higher for a grid that fills `room` with little cropping, one leading photo and no tiny ones. */
function merit(sketch: Sketch, room: Size): number {
  const width = roughWidth(sketch, room);
  const ownHeight = heightAt(sketch.solved, width);
  const height = Math.min(room.height, ownHeight * TALLEST);
  const cropped = 1 - Math.min(height / ownHeight, ownHeight / height);
  const cramped = Math.max(0, 1 - (sketch.smallestSide * width) / COMFORTABLE_SIDE);
  const bonus = (width === room.width ? 0.1 : 0) + (sketch.leadsWithFirst ? 0.08 : 0);
  return (width * height) / areaOf(room) - 0.4 * cropped - 0.8 * cramped + bonus;
}

const isTooSmall = (frames: Box[]) => frames.length > 1 && smallestSideOf(frames) < SMALLEST_SIDE;

/** The height that each tile's caption needs, or null if the frames are too narrow for them. */
function captionRooms(sketch: Sketch, tiles: Tile[], room: Size): number[] | null {
  if (!tiles.some(({ caption }) => caption)) return [];
  const frames = framesOf(sketch.solved, roughWidth(sketch, room));
  if (isTooSmall(frames)) return null;
  // Measured a little narrow, because making room for the captions narrows the frames.
  const rooms = frames.map(({ width }, index) => {
    const caption = tiles[index]?.caption?.({ width: width * 0.92 });
    return caption ? caption.height + 2 * CAPTION_GAP : 0;
  });
  return Math.max(...rooms) > MOST_CAPTION_ROOM ? null : rooms;
}

function fitted(sketch: Sketch, tiles: Tile[], room: Size): Collage | null {
  const { grid, maxWidth } = sketch;
  const rooms = captionRooms(sketch, tiles, room);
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
  const sketches = sketchesOf(tiles);
  return (room, count = 1) =>
    sketches
      .map((sketch, order) => ({ sketch, order, merit: merit(sketch, room) }))
      .sort((a, b) => b.merit - a.merit || a.order - b.order)
      .slice(0, count)
      .flatMap(({ sketch }) => fitted(sketch, tiles, room) ?? []);
}
