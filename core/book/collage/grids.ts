import { MAX_PHOTOS } from '../../records/memory';

/** One photo, by its index, or smaller grids that are side by side or stacked. It has no size. */
export type Grid = number | { sideBySide: boolean; parts: Grid[] };

const beside = (...parts: Grid[]) => ({ sideBySide: true, parts });
const stacked = (...parts: Grid[]) => ({ sideBySide: false, parts });

const MAX_PARTS = 3;
const MAX_PHOTOS_IN_PART = 5;

/** The ways for `count` photos to span the width, beginning with photo `a`. */
function fullWidthParts(a: number, count: number): Grid[] {
  const [b, c, d, e] = [a + 1, a + 2, a + 3, a + 4];
  const byCount = [
    [a],
    [beside(a, b)],
    [beside(a, b, c), beside(a, stacked(b, c)), beside(stacked(a, b), c)],
    [beside(a, b, c, d), beside(a, stacked(b, c, d)), beside(stacked(a, c), stacked(b, d))],
    [beside(a, stacked(beside(b, c), beside(d, e))), beside(stacked(a, d), stacked(b, c, e))],
  ];
  return byCount[count - 1] ?? [];
}

/** By first photo, then by count. Grids share these objects, so each is measured only once. */
const FULL_WIDTH_PARTS = Array.from({ length: MAX_PHOTOS }, (_, first) =>
  Array.from({ length: MAX_PHOTOS_IN_PART + 1 }, (_, count) => fullWidthParts(first, count)),
);

/** Every way to share `count` photos, in order, among up to `maxParts` full-width parts. */
function partitions(first: number, count: number, maxParts: number): Grid[][] {
  if (count === 0) return [[]];
  if (maxParts === 0) return [];
  const sizes = Array.from(
    { length: Math.min(count, MAX_PHOTOS_IN_PART) },
    (_, index) => index + 1,
  );
  return sizes.flatMap((size) =>
    partitions(first + size, count - size, maxParts - 1).flatMap((below) =>
      (FULL_WIDTH_PARTS[first]?.[size] ?? []).map((top) => [top, ...below]),
    ),
  );
}

const isNested = (grid: Grid) =>
  typeof grid !== 'number' && grid.parts.some((part) => typeof part !== 'number');

const isTooComplex = (parts: Grid[]) =>
  parts.length === MAX_PARTS && parts.filter(isNested).length > 1;

const GRIDS = Array.from({ length: MAX_PHOTOS }, (_, index) =>
  partitions(0, index + 1, MAX_PARTS)
    .filter((parts) => !isTooComplex(parts))
    .map((parts) => stacked(...parts)),
);

/** Every grid that a collage of that many photos may use. Each is a stack of full-width parts. */
export const gridsFor = (photoCount: number) => GRIDS[photoCount - 1] ?? [];
