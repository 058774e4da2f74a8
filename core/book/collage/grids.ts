import { memoize } from '../../memoize';
import type { Box } from '../geometry';
import { sum } from '../layout/blocks';

/** One photo, by its index, or smaller grids that are side by side or stacked. It has no size. */
type Grid = number | { sideBySide: boolean; parts: Grid[] };

const beside = (...parts: Grid[]): Grid => ({ sideBySide: true, parts });
const stacked = (...parts: Grid[]): Grid => ({ sideBySide: false, parts });

/** By the number of photos. Any more than six would be under two inches each. */
const GRIDS: Grid[][] = [
  [0],
  [beside(0, 1), stacked(0, 1)],
  [
    beside(0, stacked(1, 2)),
    stacked(0, beside(1, 2)),
    stacked(beside(0, 1), 2),
    beside(stacked(0, 1), 2),
    beside(0, 1, 2),
  ],
  [
    stacked(beside(0, 1), beside(2, 3)),
    beside(stacked(0, 2), stacked(1, 3)),
    stacked(0, beside(1, 2, 3)),
    stacked(beside(0, 1, 2), 3),
  ],
  [stacked(beside(0, 1), beside(2, 3, 4)), stacked(beside(0, 1, 2), beside(3, 4))],
  [stacked(beside(0, 1, 2), beside(3, 4, 5))],
];

export const MAX_IN_COLLAGE = GRIDS.length;

/** The least of a photo that a squarer cell keeps. It makes 4:3 a square. */
const KEPT_WHEN_SQUARER = 0.75;

/** A grid divided among photos of given shapes. */
export interface Tiling {
  /** Which of the grids it is. */
  grid: number;
  /** By photo, in fractions of the whole. */
  cells: Box[];
}

function aspectOfGrid(grid: Grid, aspects: number[]): number {
  if (typeof grid === 'number') return aspects[grid] ?? 1;
  const parts = grid.parts.map((part) => aspectOfGrid(part, aspects));
  return grid.sideBySide ? sum(parts) : 1 / sum(parts.map((aspect) => 1 / aspect));
}

function addCells(grid: Grid, aspects: number[], area: Box, cells: Box[]): Box[] {
  if (typeof grid === 'number') {
    cells[grid] = area;
    return cells;
  }
  const whole = aspectOfGrid(grid, aspects);
  let { x, y } = area;
  for (const part of grid.parts) {
    const share = aspectOfGrid(part, aspects) / whole;
    const width = grid.sideBySide ? area.width * share : area.width;
    const height = grid.sideBySide ? area.height : area.height / share;
    addCells(part, aspects, { x, y, width, height }, cells);
    if (grid.sideBySide) x += width;
    else y += height;
  }
  return cells;
}

const squarer = (aspect: number) =>
  Math.max(aspect * KEPT_WHEN_SQUARER, Math.min(aspect / KEPT_WHEN_SQUARER, 1));

// A family's photos come in two or three shapes, so the same few lists are asked for all the time.
const tilingsByShapes = memoize((shapes): Tiling[] => {
  const own = shapes.split(' ').map((hundredths) => Math.max(1, Number(hundredths)) / 100);
  // Where the shapes are alike, a change of height makes them squarer as it is.
  const isMixed = own.some((aspect) => aspect !== own[0]);
  // Three upright photos fit a softcover's page only with the two small ones squarer.
  const withSquarerPair =
    own.length === 3 ? [own.map((aspect, index) => (index > 0 ? squarer(aspect) : aspect))] : [];
  return [own, ...(isMixed ? [own.map(squarer)] : []), ...withSquarerPair].flatMap((aspects) =>
    (GRIDS[own.length - 1] ?? []).map((grid, index) => ({
      grid: index,
      cells: addCells(grid, aspects, { x: 0, y: 0, width: 1, height: 1 }, []),
    })),
  );
});

/** Every way to divide a rectangle among photos of these shapes, in their order. */
export const tilingsFor = (aspects: number[]) =>
  tilingsByShapes(aspects.map((aspect) => Math.round(aspect * 100)).join(' '));
