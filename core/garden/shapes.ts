// The small SVG shapes that the garden, the app's icon and the book's ornaments are drawn from.

export const STEM_GREEN = '#5E9E5A';
const INK = '#24323F';
const SUN_YELLOW = '#FFC211';

export interface Placement {
  x: number;
  y: number;
  scale?: number;
  turn?: number;
}

export const placed = ({ x, y, scale = 1, turn = 0 }: Placement, markup: string) =>
  `<g transform="translate(${x} ${y}) rotate(${turn}) scale(${scale})">${markup}</g>`;

export const svgDocument = (viewBox: string, markup: string) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${markup}</svg>`;

export const disc = (x: number, y: number, radius: number, fill: string) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;

export const box = (
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  radius = 0,
) => `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;

export const oval = (x: number, y: number, across: number, down: number, fill: string) =>
  `<ellipse cx="${x}" cy="${y}" rx="${across}" ry="${down}" fill="${fill}"/>`;

export const shape = (path: string, fill: string) => `<path d="${path}" fill="${fill}"/>`;

export const stroke = (path: string, color: string, width: number) =>
  `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round"/>`;

export const sleepingFace = (at: Placement, color = INK) =>
  placed(at, stroke('M-8 -1q2.5 3 5 0M3 -1q2.5 3 5 0M-2.5 5q2.5 2.5 5 0', color, 1.5));

export const leaf = (at: Placement, fill: string) =>
  placed(at, `<path d="M0 0C-13 -10 -11 -28 0 -38C11 -28 13 -10 0 0Z" fill="${fill}"/>`);

export const seed = (at: Placement, face = '') =>
  placed(at, `<path d="M0 -16C12 -8 13 10 0 12C-13 10 -12 -8 0 -16Z" fill="#F3D9A4"/>${face}`);

export function blossom(at: Placement, fill: string): string {
  const petals = [0, 72, 144, 216, 288].map((turn) =>
    placed({ x: 0, y: 0, turn }, disc(0, -5.5, 4.4, fill)),
  );
  return placed(at, petals.join('') + disc(0, 0, 2.8, SUN_YELLOW));
}

/** A flower about 26 units tall, standing on its placement. */
export const flower = (at: Placement, fill: string) =>
  placed(
    at,
    stroke('M0 0v-16', STEM_GREEN, 2) +
      leaf({ x: 0, y: -3, turn: 50, scale: 0.26 }, STEM_GREEN) +
      blossom({ x: 0, y: -19, scale: 0.62 }, fill),
  );

const plumWith = (at: Placement, fill: string, detail: string) =>
  placed(
    at,
    stroke('M0 -9q0 -5 3 -8', '#7A5644', 1.6) +
      `<ellipse rx="9.5" ry="10.5" fill="${fill}"/>` +
      detail +
      leaf({ x: 2, y: -14, turn: 70, scale: 0.3 }, STEM_GREEN),
  );

export const plum = (at: Placement) =>
  plumWith(at, '#6B5CA5', stroke('M-5 -3q1 -4 4 -4.5', '#A99DD9', 1.8));

/** The sleeping plum: Plumlet's mark. */
export const plumlet = (at: Placement) =>
  plumWith(at, '#887CBC', sleepingFace({ x: 0, y: 1, scale: 0.55 }, '#FFFFFF'));

const PLUMLET_SIZE = 20;
const MAX_IN_A_ROW = 5;

/** Plumlets side by side, with their feet where one alone has its own. They shrink to fit `width`. */
export function plumletGroup({ x, y, scale = 1, turn }: Placement, count: number, width: number) {
  const perRow = Math.ceil(count / Math.ceil(count / MAX_IN_A_ROW));
  const size = Math.min(scale * PLUMLET_SIZE, width / perRow);
  const foot = y + (scale * PLUMLET_SIZE) / 2;
  return Array.from({ length: count }, (_, index) =>
    plumlet({
      x: x + ((index % perRow) - (perRow - 1) / 2) * size,
      y: foot - (Math.floor(index / perRow) + 0.5) * size,
      scale: size / PLUMLET_SIZE,
      turn,
    }),
  ).join('');
}

export const PLUMLET_MARK = svgDocument('-17 -21.5 34 34', plumlet({ x: 0, y: 0 }));
