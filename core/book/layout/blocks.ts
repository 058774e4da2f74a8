import { SCENE } from '../../garden/scene';
import { ART, type ArtName } from '../draw/art';
import type { Box } from '../geometry';
import { PRINT } from '../printProfile';
import type { ArtItem, Item, ShapeItem } from '../types';

/**
 * The square that a page's content fills. It fits inside the widest gutter, so a book's length
 * only slides it sideways and never changes what is on a page.
 */
export const CONTENT = { size: 492, top: 54 };

/** Content shorter than this leaves a page looking empty. */
export const SPARSE_BELOW = 0.6 * CONTENT.size;

/** The width of running text: about 70 characters. */
export const TEXT_WIDTH = 408;
export const TEXT_INSET = (CONTENT.size - TEXT_WIDTH) / 2;

/** Something measured but not yet placed. Only the blocks that end up in the book are drawn. */
export interface Block {
  height: number;
  draw: (x: number, y: number) => Item[];
}

export const EMPTY_BLOCK: Block = { height: 0, draw: () => [] };

// Adding zero turns -0, which JSON can't hold, into 0.
export const rounded = (value: number, steps = 100) => Math.round(value * steps) / steps + 0;

export const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

export const box = (x: number, y: number, width: number, height: number): Box => ({
  x: rounded(x),
  y: rounded(y),
  width: rounded(width),
  height: rounded(height),
});

export const expanded = ({ x, y, width, height }: Box, by: number) =>
  box(x - by, y - by, width + 2 * by, height + 2 * by);

export const shape = (at: Box, color: string, radius = 0): ShapeItem => ({
  kind: 'shape',
  box: at,
  color,
  radius,
});

export const art = (name: ArtName, at: Box, round = false): ArtItem => ({
  kind: 'art',
  box: at,
  name,
  round,
});

export const PAGE_BOX = box(0, 0, PRINT.pageSize, PRINT.pageSize);

/** Colours a whole page. */
export const background = (color: string) => shape(expanded(PAGE_BOX, PRINT.bleed), color);

/** A drawing of the garden, scaled so that its usual scene spans the bottom of `area`. */
export function landscape(name: ArtName, area: Box): ArtItem {
  const scale = area.width / SCENE.width;
  const { x, y, width, height } = ART[name].view;
  const top = area.height + (y - SCENE.height) * scale;
  return art(name, box(area.x + x * scale, top, width * scale, height * scale));
}

/** A square drawing, centred in `width`. */
export const centredArt = (name: ArtName, size: number, width: number): Block => ({
  height: size,
  draw: (x, y) => [art(name, box(x + (width - size) / 2, y, size, size))],
});

export const indented = (by: number, { height, draw }: Block): Block => ({
  height,
  draw: (x, y) => draw(x + by, y),
});

/** Blocks from top to bottom. A number is the gap above the next block, if that one isn't empty. */
export function stack(...parts: (Block | number)[]): Block {
  const placed: { block: Block; top: number }[] = [];
  let height = 0;
  parts.forEach((block, index) => {
    if (typeof block === 'number' || block.height === 0) return;
    const gap = parts[index - 1];
    const top = height > 0 && typeof gap === 'number' ? height + gap : height;
    placed.push({ block, top });
    height = top + block.height;
  });
  return {
    height,
    draw(x, y) {
      const items: Item[] = [];
      for (const { block, top } of placed) items.push(...block.draw(x, y + top));
      return items;
    },
  };
}

/** A little above the true middle, which looks centred. */
export const inMiddleOfPage = (block: Block, left: number) =>
  block.draw(left, CONTENT.top + (CONTENT.size - block.height) * 0.45);

/** Changes the items in place, so they must be newly drawn. */
export function tagWithMemory(memoryId: string, items: Item[]): Item[] {
  for (const item of items) item.memoryId = memoryId;
  return items;
}
