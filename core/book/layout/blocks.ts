import { SCENE } from '../../garden/scene';
import type { Design } from '../design';
import { ART, type ArtName } from '../draw/art';
import type { Box } from '../geometry';
import type { ArtItem, Item, ShapeItem } from '../types';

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

export const pageBox = ({ format }: Design) => box(0, 0, format.pageSize, format.pageSize);

/** A page before it is trimmed. */
export const paperBox = (design: Design) => expanded(pageBox(design), design.format.bleed);

/** Colours a whole page as the cover is. */
export const background = (design: Design) => shape(paperBox(design), design.theme.sky);

export const rule = (width: number, color: string): Block => ({
  height: 0.6,
  draw: (x, y) => [shape(box(x, y, width, 0.6), color)],
});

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

/** A square drawing cut to a circle. */
export const roundArt = (name: ArtName, size: number, sky: string): Block => ({
  height: size,
  draw(x, y) {
    const at = box(x, y, size, size);
    return [shape(at, sky, size / 2), art(name, at, true)];
  },
});

export const indented = (by: number, { height, draw }: Block): Block => ({
  height,
  draw: (x, y) => draw(x + by, y),
});

/** Blocks that are each `indented` to their column, with their tops level. */
export const row = (...blocks: Block[]): Block => ({
  height: Math.max(0, ...blocks.map(({ height }) => height)),
  draw: (x, y) => blocks.flatMap((block) => block.draw(x, y)),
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
export const inMiddleOf = (height: number, block: Block): Block => ({
  height,
  draw: (x, y) => block.draw(x, y + (height - block.height) * 0.45),
});

export const inMiddleOfPage = (block: Block, left: number, design: Design) =>
  inMiddleOf(design.contentSize, block).draw(left, design.contentTop);

/** Changes those that have no memory yet, in place, so they must be newly drawn. */
export function tagWithMemory(memoryId: string, items: Item[]): Item[] {
  for (const item of items) item.memoryId ??= memoryId;
  return items;
}
