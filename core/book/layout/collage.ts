import type { BookPhoto } from '../entries';
import type { Box, Item, Size } from '../types';
import { belongingTo, box, FRAME, sum, type Block } from './blocks';
import { framesOf, gridsFor, heightAt, solve, widthAt, type Grid, type Proportion } from './grids';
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

const SMALLEST_SIDE = 56;
const COMFORTABLE_SIDE = 112;
const CAPTION_GAP = 5;
const USUAL_CAPTION_ROOM = 22;
const MOST_CAPTION_ROOM = 66;

/** What can be told of a grid before any caption is set, which is enough to rank it. */
interface Sketch extends Proportion {
  grid: Grid;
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

const usualRooms = (tiles: Tile[]) =>
  tiles.map(({ caption }) => (caption ? USUAL_CAPTION_ROOM : 0));

function sketchesOf(tiles: Tile[]): Sketch[] {
  const rooms = usualRooms(tiles);
  const widest = tiles.map(({ photo }) => widestFrame(photo));
  return gridsFor(tiles.length).map((grid) => {
    const solved = solveWith(grid, tiles, 1, rooms);
    const frames = framesOf(solved, FRAME.size);
    const [first = 0, ...others] = frames.map(areaOf);
    const headroom = Math.min(...frames.map(({ width }, index) => (widest[index] ?? 0) / width));
    return {
      grid,
      slope: solved.slope,
      extra: solved.extra,
      maxWidth: FRAME.size * headroom,
      smallestSide: smallestSideOf(frames) / FRAME.size,
      leadsWithFirst: first > 1.5 * Math.max(...others),
    };
  });
}

/** Higher for a grid that fills `room` with little cropping, one leading photo and no tiny ones. */
function merit(sketch: Sketch, room: Size): number {
  const width = Math.min(room.width, sketch.maxWidth, widthAt(sketch, room.height) / SHORTEST);
  const ownHeight = heightAt(sketch, width);
  const height = Math.min(room.height, ownHeight * TALLEST);
  const cropped = 1 - Math.min(height / ownHeight, ownHeight / height);
  const cramped = Math.max(0, 1 - (sketch.smallestSide * width) / COMFORTABLE_SIDE);
  const bonus = (width === room.width ? 0.1 : 0) + (sketch.leadsWithFirst ? 0.08 : 0);
  return (width * height) / areaOf(room) - 0.4 * cropped - 0.8 * cramped + bonus;
}

function fitted({ grid, maxWidth }: Sketch, tiles: Tile[], room: Size): Collage | null {
  const widthWith = (rooms: number[]) =>
    Math.min(room.width, maxWidth, widthAt(solveWith(grid, tiles, SHORTEST, rooms), room.height));

  const usual = usualRooms(tiles);
  const roughFrames = framesOf(solveWith(grid, tiles, 1, usual), widthWith(usual));
  const isTooSmall = (frames: Box[]) => tiles.length > 1 && smallestSideOf(frames) < SMALLEST_SIDE;
  if (isTooSmall(roughFrames)) return null;
  // Measured a little narrow, because making room for the captions narrows the frames.
  const rooms = roughFrames.map(({ width }, index) => {
    const caption = tiles[index]?.caption?.({ width: width * 0.92 });
    return caption ? caption.height + 2 * CAPTION_GAP : 0;
  });
  if (Math.max(...rooms) > MOST_CAPTION_ROOM) return null;

  const width = widthWith(rooms);
  const at = (tallness: number) => solveWith(grid, tiles, tallness, rooms);
  // A taller frame magnifies its photo, which one that is short of pixels can't afford.
  const tallest = Math.min(TALLEST, maxWidth / width);
  const height = heightAt(at(SHORTEST), width);
  const fullStretch = heightAt(at(tallest), width) - height;
  const framesAt = (drawnHeight: number) =>
    framesOf(at(SHORTEST + ((tallest - SHORTEST) * (drawnHeight - height)) / fullStretch), width);
  const stretch = Math.max(0, Math.min(fullStretch, room.height - height));
  const frames = framesAt(height + stretch);
  if (isTooSmall(frames)) return null;

  return {
    width,
    height,
    stretch,
    smallness:
      sum(frames.map((frame) => (FRAME.size * FRAME.size) / areaOf(frame))) /
      Math.sqrt(frames.length),
    draw: (x, y, drawnHeight) =>
      framesAt(drawnHeight).flatMap((frame, index) => {
        const tile = tiles[index];
        const placed = box(x + frame.x, y + frame.y, frame.width, frame.height);
        return tile ? drawTile(tile, placed, rooms[index] ?? 0) : [];
      }),
  };
}

function drawTile({ photo, caption }: Tile, frame: Box, captionRoom: number): Item[] {
  const words = caption?.({ width: frame.width, maxHeight: captionRoom - CAPTION_GAP });
  const lines = words?.draw(frame.x, frame.y + frame.height + CAPTION_GAP) ?? [];
  return [photoItem(photo, frame), ...belongingTo(photo.memoryId, lines)];
}

/** Prepares `tiles` once, and returns a function that gives their best collages for any room. */
export function collageMaker(tiles: Tile[]) {
  const sketches = sketchesOf(tiles);
  return (room: Size, count = 1): Collage[] =>
    sketches
      .map((sketch, order) => ({ sketch, order, merit: merit(sketch, room) }))
      .sort((a, b) => b.merit - a.merit || a.order - b.order)
      .slice(0, count)
      .flatMap(({ sketch }) => fitted(sketch, tiles, room) ?? []);
}
