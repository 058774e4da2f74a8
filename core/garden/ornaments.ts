import { box, disc, oval, placed, shape, sleepingFace, stroke, type Placement } from './shapes';

// What comes to a tree as its child grows, in the scene's units. All keep within 97 of the trunk,
// which is what a sibling's plot shows, and clear of the memories' flowers.

const [PINK, YELLOW, TEAL, LILAC, ORANGE] = ['#F08EB7', '#FFC211', '#59C6C0', '#A99DD9', '#FF9244'];
const [WHITE, CREAM, WOOD, BARK, INK] = ['#FFFFFF', '#FFF4D1', '#D9A871', '#7A5644', '#24323F'];

const bird = (at: Placement, body: string, wing: string) =>
  placed(
    at,
    stroke('M-6 -7l-8 -5', body, 5) +
      shape('M10 -18l6 2.5l-6 2.5Z', ORANGE) +
      oval(0, -7, 9, 7.5, body) +
      disc(5, -15, 6.2, body) +
      oval(-2, -7, 5, 3.4, wing) +
      stroke('M4.5 -16q1.5 2 3 0', INK, 1),
  );

const nest = (inside: string) =>
  placed(
    { x: 236, y: 64, turn: 10 },
    inside + shape('M-17 0h34q-2 13 -17 13t-17 -13Z', WOOD) + stroke('M-17 0h34', BARK, 3.5),
  );

export const NEST_WITH_EGGS = nest(oval(-6, -5, 5.5, 7.5, LILAC) + oval(6, -5, 5.5, 7.5, PINK));

export const NEST_WITH_CHICKS = nest(
  bird({ x: -8, y: 2, scale: 0.8 }, YELLOW, CREAM) +
    bird({ x: 7, y: 2, scale: 0.7 }, YELLOW, CREAM),
);

export const BIRD = bird({ x: 108, y: 76, turn: -14, scale: 1.15 }, TEAL, '#BFEDEA');

const butterfly = (at: Placement, fill: string) =>
  placed(
    at,
    disc(-6, -4, 6, fill) +
      disc(6, -4, 6, fill) +
      disc(-4.5, 4.5, 4.2, fill) +
      disc(4.5, 4.5, 4.2, fill) +
      disc(-6.5, -4.5, 2, WHITE) +
      disc(6.5, -4.5, 2, WHITE) +
      stroke('M0 -6v12', BARK, 2.4),
  );

export const BUTTERFLIES =
  butterfly({ x: 122, y: 26, turn: -20 }, PINK) +
  butterfly({ x: 212, y: 166, turn: 18 }, ORANGE) +
  butterfly({ x: 138, y: 168, turn: -12, scale: 0.8 }, LILAC);

const block = (x: number, y: number, fill: string) =>
  box(x, y, 16, 16, fill, 3) + disc(x + 8, y + 8, 3.2, WHITE);

export const BLOCKS = block(131, 191, PINK) + block(149, 191, TEAL) + block(140, 174, YELLOW);

export const BALL = placed(
  { x: 204, y: 197, turn: 25 },
  disc(0, 0, 11, ORANGE) + oval(0, 0, 4.5, 11, WHITE),
);

const boot = (x: number) =>
  stroke(`M${x} 186v14h-6`, YELLOW, 9) + box(x - 5.5, 180, 11, 5, ORANGE, 2);

export const BOOTS = boot(143) + boot(160);

export const SWING = stroke('M196 140v38M216 144v34', BARK, 1.6) + box(190, 176, 32, 6, PINK, 3);

export const BIRDHOUSE = placed(
  { x: 240, y: 50, scale: 1.15 },
  shape('M0 0l11 10v16h-22v-16Z', CREAM) +
    stroke('M-13 11l13 -12M0 -1l13 12', PINK, 4.5) +
    stroke('M-12 26h24', WOOD, 3) +
    disc(0, 15, 4, BARK),
);

export const CAT = placed(
  { x: 204, y: 211 },
  oval(6, -8, 16, 9.5, ORANGE) +
    stroke('M20 -5q-2 7 -16 5', '#FFE0BE', 4.5) +
    shape('M-19 -11l0 -11l8 5ZM-1 -11l0 -11l-8 5Z', ORANGE) +
    oval(-10, -9, 10.5, 9, ORANGE) +
    sleepingFace({ x: -10, y: -9.5, scale: 0.7 }),
);

export const KITE =
  stroke('M102 52q-12 16 -2 30', BARK, 1) +
  disc(97, 62, 2.6, YELLOW) +
  disc(96.5, 72, 2.6, LILAC) +
  placed(
    { x: 100, y: 28, turn: -8 },
    shape('M0 -21L17 -3L0 27L-17 -3Z', PINK) + sleepingFace({ x: 0, y: -2, scale: 0.8 }),
  );

const balloon = (x: number, y: number, fill: string) =>
  stroke(`M${x} ${y}Q${x} ${y + 30} 112 74`, BARK, 1) +
  oval(x, y, 12, 14, fill) +
  shape(`M${x} ${y + 12}l3 5h-6Z`, fill) +
  stroke(`M${x - 7} ${y - 3}q1 -5 5 -6.5`, WHITE, 1.8);

export const ONE_BALLOON = balloon(100, 32, PINK);
export const TWO_BALLOONS = balloon(115, 21, YELLOW) + balloon(94, 34, PINK);

/** Points on a string that hangs across the crown's foot. */
const ALONG_STRING = [
  { x: 107, y: 134, turn: 20, fill: PINK },
  { x: 129, y: 141, turn: 13, fill: YELLOW },
  { x: 152, y: 145, turn: 7, fill: TEAL },
  { x: 175, y: 146, turn: 0, fill: PINK },
  { x: 198, y: 145, turn: -7, fill: LILAC },
  { x: 221, y: 141, turn: -13, fill: ORANGE },
  { x: 243, y: 134, turn: -20, fill: TEAL },
];

const garland = (draw: (fill: string) => string) =>
  stroke('M94 129q81 34 162 0', CREAM, 1.6) +
  ALONG_STRING.map(({ fill, ...at }) => placed(at, draw(fill))).join('');

export const BUNTING = garland((fill) => shape('M-8 0h16l-8 16Z', fill));

export const LADDER = placed(
  { x: 146, y: 204, turn: 6 },
  stroke('M-7 -10h14M-7 -23h14M-7 -36h14M-7 -49h14M-7 -62h14', BARK, 2.4) +
    stroke('M-8 0v-80M8 0v-80', WOOD, 3.4),
);

export const DECK = box(128, 119, 96, 8, WOOD, 4);

export const CANOPY =
  stroke('M134 120v-64M218 120v-64', WOOD, 3.4) +
  [0, 1, 2, 3, 4]
    .map((stripe) =>
      shape(
        `M${141 + stripe * 14} 44h14L${146 + stripe * 20} 60a10 8 0 0 1 -20 0Z`,
        stripe % 2 === 0 ? TEAL : WHITE,
      ),
    )
    .join('');

export const HUT =
  box(136, 68, 80, 54, CREAM, 4) +
  shape('M129 69L176 42L223 69Z', PINK) +
  stroke('M129 69L176 42M176 42L223 69M223 69H129', PINK, 6);

export const FLAG = stroke('M176 39v-31', BARK, 2) + shape('M177 8l24 8l-24 8Z', YELLOW);
