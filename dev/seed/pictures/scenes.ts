import { box, disc, oval, placed, shape, stroke } from '@plumlet/core/garden/shapes';

import {
  babyCrawling,
  babyHead,
  babySitting,
  babyWrapped,
  cat,
  INK,
  parent,
  type Mood,
} from './cast';
import {
  BEACH,
  blanket,
  BUNTING,
  CANDY,
  GOLDEN_PARK,
  GREEN_PARK,
  NIGHT_ROOM,
  room,
} from './places';
import { PORTRAITS } from './portraits';

const [PINK, YELLOW, TEAL, LILAC, WHITE] = ['#F08EB7', '#FFC211', '#59C6C0', '#A99DD9', '#FFFFFF'];
const PEACH_ROOM = room('#FBE3D3', '#F6B9A3');
const MINT_ROOM = room('#D8F0EA', '#96D2D3');
const LILAC_ROOM = room('#E6E0F6', '#C3B9E8');
const SUNNY_ROOM = room('#FFF0C4', '#F6B9CF');

const bath = (mood: Mood) =>
  blanket('#CDEBF2', '#E3F5F9') +
  box(0, 250, 400, 50, '#96D2D3') +
  babyHead({ x: 200, y: 138, scale: 1.6 }, mood) +
  [122, 146, 176, 222, 252, 278].map((x, n) => disc(x, 186, 15 + (n % 3) * 3, WHITE)).join('') +
  shape('M100 192h200q0 72 -56 72h-88q-56 0 -56 -72Z', PINK) +
  box(92, 184, 216, 16, '#F6B9CF', 8) +
  oval(272, 168, 15, 10, YELLOW) +
  disc(280, 154, 8, YELLOW) +
  shape('M286 151l9 4l-9 3Z', '#FF9244') +
  disc(130, 110, 8, WHITE) +
  disc(268, 86, 11, WHITE);

const pram = (mood: Mood) =>
  stroke('M252 186l24 -48h18M170 256l30 -36l30 36', INK, 5) +
  babyHead({ x: 196, y: 162, turn: -14 }, mood, PINK) +
  shape('M128 186a62 62 0 0 1 52 -66l-8 66Z', '#887CBC') +
  shape('M128 182h132q0 52 -48 52h-36q-48 0 -48 -52Z', '#6B5CA5') +
  [168, 232].map((x) => disc(x, 258, 18, INK) + disc(x, 258, 10, WHITE)).join('');

const cot = (sleeper: string) =>
  box(108, 222, 184, 16, WHITE, 8) +
  sleeper +
  stroke('M104 150v120M296 150v120M104 240h192M104 166h192', '#C99A6B', 8) +
  stroke([1, 2, 3, 4, 5].map((n) => `M${104 + n * 32} 166v74`).join(''), '#C99A6B', 4) +
  stroke('M200 0v56M168 84v-28h64v28M200 56v40', WHITE, 2) +
  disc(168, 90, 9, PINK) +
  disc(200, 102, 9, YELLOW) +
  disc(232, 90, 9, TEAL);

const atTable = (mood: Mood, dish: string) =>
  box(152, 120, 96, 110, '#C99A6B', 26) +
  babySitting({ x: 200, y: 228, scale: 1.35 }, mood, TEAL) +
  box(80, 206, 240, 94, '#E6E0F6', 10) +
  box(80, 262, 240, 10, PINK) +
  dish;

const BOWL =
  shape('M216 190h52q-2 24 -26 24t-26 -24Z', LILAC) +
  oval(242, 190, 24, 5, '#FF9244') +
  disc(188, 150, 4, '#FF9244') +
  oval(140, 222, 14, 5, '#FF9244');
const CAKE =
  box(164, 200, 72, 42, '#F6B9CF', 8) +
  box(164, 196, 72, 14, '#6B5CA5', 7) +
  box(197, 178, 6, 20, WHITE) +
  oval(200, 172, 4, 7, YELLOW);

const blocks = (x: number) =>
  CANDY.slice(0, 3)
    .map((fill, n) => box(x + (n % 2) * 4, 244 - n * 25, 24, 24, fill, 4))
    .join('');

const holding = (who: 'sam' | 'robin', mood: Mood) =>
  parent({ x: 200, y: 290, scale: 1.4 }, who, mood) +
  babyWrapped({ x: 204, y: 226, turn: -68, scale: 0.95 }, 'asleep', '#FFE08A');

const together = (baby: string) =>
  parent({ x: 140, y: 290, scale: 1.25, turn: 4 }, 'sam', 'laughing') +
  parent({ x: 262, y: 286, scale: 1.28, turn: -4 }, 'robin') +
  baby;

const twins = (first: Mood, second: Mood) =>
  babyWrapped({ x: 140, y: 152, turn: 6, scale: 1.6 }, first, PINK) +
  babyWrapped({ x: 260, y: 152, turn: -6, scale: 1.6 }, second, TEAL);

const sock = (x: number, fill: string) =>
  placed(
    { x, y: 112 },
    stroke('M0 12v30l14 10', fill, 20) +
      box(-11, 0, 22, 11, WHITE, 3) +
      box(-2, -8, 4, 13, '#8A6350'),
  );

export const SCENES = {
  ...PORTRAITS,
  scan:
    blanket('#FBE3D3', '#F6CDB9') +
    placed(
      { x: 200, y: 150, turn: -5 },
      box(-100, -92, 200, 184, WHITE, 6) +
        box(-90, -82, 180, 146, INK) +
        shape('M0 -76l-80 100q80 62 160 0Z', '#526170') +
        oval(0, 8, 46, 28, INK) +
        disc(-18, 6, 15, '#CBD5DE') +
        oval(12, 17, 23, 12, '#CBD5DE') +
        stroke('M26 12l6 -12M4 8l2 -10', '#CBD5DE', 5),
    ),
  socks:
    GREEN_PARK +
    stroke('M0 110h400', WHITE, 2.5) +
    sock(128, PINK) +
    sock(172, PINK) +
    sock(218, LILAC) +
    sock(262, YELLOW),
  couple: GOLDEN_PARK + together(''),
  emptyCot: MINT_ROOM + cot(''),
  catInCot: MINT_ROOM + cot(cat({ x: 200, y: 226, scale: 1.25 })),
  newborn:
    blanket('#FFF0C4', '#FFE08A') +
    babyWrapped({ x: 200, y: 152, turn: -14, scale: 1.9 }, 'asleep', LILAC),
  twinsAsleep: blanket('#FFF0C4', '#FFE08A') + twins('asleep', 'asleep'),
  twinsAwake: blanket('#E6E0F6', '#D5CDEF') + twins('laughing', 'amazed'),
  awake:
    blanket('#D8F0EA', '#BFE5DD') +
    babyWrapped({ x: 200, y: 156, turn: 10, scale: 1.9 }, 'amazed', PINK),
  smile:
    blanket('#FFE3EE', '#FFCFE2') +
    babySitting({ x: 200, y: 370, turn: -3, scale: 3.1 }, 'smiling', TEAL),
  laugh:
    blanket('#E6E0F6', '#D5CDEF') +
    babySitting({ x: 196, y: 370, turn: 4, scale: 3.1 }, 'laughing', YELLOW),
  withSam: PEACH_ROOM + holding('sam', 'smiling'),
  withRobin: LILAC_ROOM + holding('robin', 'asleep'),
  three:
    SUNNY_ROOM + together(babyWrapped({ x: 200, y: 240, turn: -12, scale: 0.95 }, 'asleep', PINK)),
  familyOutside:
    GREEN_PARK + together(babySitting({ x: 200, y: 296, scale: 1.1 }, 'laughing', YELLOW)),
  bathOutrage: bath('amazed'),
  bathBliss: bath('asleep'),
  asleepInCot:
    NIGHT_ROOM + cot(babyWrapped({ x: 206, y: 198, turn: -90, scale: 0.8 }, 'asleep', '#FFE08A')),
  firstWalk: GOLDEN_PARK + pram('asleep'),
  parkWalk: GREEN_PARK + pram('smiling'),
  withCat:
    PEACH_ROOM +
    babySitting({ x: 164, y: 266, scale: 1.4 }, 'amazed', LILAC) +
    cat({ x: 268, y: 268, scale: 1.3 }),
  sitting: MINT_ROOM + babySitting({ x: 200, y: 268, scale: 1.7 }, 'smiling', PINK),
  tower: LILAC_ROOM + babySitting({ x: 178, y: 268, scale: 1.5 }, 'laughing', TEAL) + blocks(262),
  picnic:
    GREEN_PARK +
    oval(200, 262, 100, 22, WHITE) +
    babySitting({ x: 200, y: 266, scale: 1.45 }, 'laughing', PINK, YELLOW),
  carrot: SUNNY_ROOM + atTable('amazed', BOWL),
  moreCarrot: SUNNY_ROOM + atTable('laughing', BOWL),
  shore: BEACH + babySitting({ x: 200, y: 214, scale: 0.7 }, 'amazed', PINK, YELLOW),
  sand:
    BEACH +
    babySitting({ x: 186, y: 272, scale: 1.5 }, 'smiling', PINK, YELLOW) +
    shape('M262 236h38l-6 38h-26Z', '#6B5CA5'),
  seaside: BEACH + together(babySitting({ x: 200, y: 296, scale: 1.1 }, 'smiling', PINK, YELLOW)),
  crawling: PEACH_ROOM + babyCrawling({ x: 196, y: 268, scale: 1.6 }, 'laughing', TEAL),
  leaves: GOLDEN_PARK + babyCrawling({ x: 196, y: 272, scale: 1.5 }, 'smiling', '#6B5CA5'),
  cake: MINT_ROOM + BUNTING + atTable('amazed', CAKE),
  party:
    SUNNY_ROOM + BUNTING + together(babySitting({ x: 200, y: 296, scale: 1.15 }, 'laughing', PINK)),
};

/** Scenes that move, from a `progress` of 0 to one of 1. */
export const MOVING_SCENES = {
  crawling(progress: number) {
    const bob = 3 * Math.abs(Math.sin(progress * 6 * Math.PI));
    const place = { x: 136 + 120 * progress, y: 268 - bob, scale: 1.6 };
    return PEACH_ROOM + babyCrawling(place, 'laughing', TEAL);
  },
};

export type SceneName = keyof typeof SCENES;
