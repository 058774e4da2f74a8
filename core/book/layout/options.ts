import type { Entry } from '../entries';
import type { Arrangement, Item, PlacedMemory } from '../types';
import type { Block } from './blocks';

/** Between two memories on a page. */
export const MEMORY_GAP = 32;

/** Where pagination has put something: the frame's full width, and this much of its height. */
export interface Slot {
  x: number;
  y: number;
  height: number;
  /** Photos beside text take turns down a page, beginning at its outer edge. */
  photoOnRight: boolean;
}

/** A photo with a page to itself. */
export interface Plate {
  arrangement: Arrangement;
  /** Printed at the foot of the page that has the photo's words. */
  date: string;
  draw: (left: number) => Item[];
}

/** One way to set a memory, or a part of one. */
export interface Option {
  arrangement: Arrangement;
  height: number;
  /** How much taller it can be drawn. */
  stretch: number;
  /** Lower is handsomer. For scale, a page costs 10. */
  cost: number;
  /** Pages that go just before or after the one that this is on. */
  plates?: Plate[];
  draw: (slot: Slot) => Item[];
}

/** An option and what it shows. One that shows several memories stands in for as many pieces. */
export interface Choice extends Option {
  memories: PlacedMemory[];
}

/** A page can end between two pieces and nowhere else. */
export interface Piece<Way = Choice> {
  /** `lines` carries running text on; `more` is a memory's further photos or its recording. */
  part: 'start' | 'lines' | 'more';
  gapAbove: number;
  options: Way[];
}

export const rigid = (arrangement: Arrangement, block: Block, cost = 0): Option => ({
  arrangement,
  height: block.height,
  stretch: 0,
  cost,
  draw: ({ x, y }) => block.draw(x, y),
});

export function showing(entries: Entry[], option: Option, nextVariant: number | null): Choice {
  const { arrangement, height, stretch, cost, plates, draw } = option;
  const memories = entries.map(({ id }) => ({ memoryId: id, arrangement, nextVariant }));
  return { arrangement, height, stretch, cost, plates, draw, memories };
}

/** A number from 0 to 1 that varies the book's rhythm, and is always the same for one memory. */
export function whimOf(id: string): number {
  const steps = 101;
  return [...id].reduce((mix, letter) => (mix * 31 + letter.charCodeAt(0)) % steps, 0) / steps;
}
