import type { GardenStage } from '../../garden/gardenOn';
import { plantMarkup, PLANTS } from '../../garden/plants';
import {
  EVENING_SKY_COLOR,
  FLOWER_BED,
  gardenMarkup,
  LAND,
  MOON,
  SUN,
  wildflowers,
} from '../../garden/scene';
import {
  blossom,
  disc,
  flower,
  leaf,
  placed,
  plum,
  plumlet,
  plumletGroup,
  sleepingFace,
  STEM_GREEN,
  stroke,
} from '../../garden/shapes';
import type { Box } from '../geometry';

// The book's drawings, put together from the garden's shapes. None has a sky of its own by day,
// so each takes the theme's.

export interface Drawing {
  /** The part of the markup that fills an item's box. */
  view: Box;
  markup: string;
}

const BARK = '#8A6350';
const GREENS = { grass: '#D3DE86', lime: '#B4C14B', leaf: '#7FB069' };
const HILLS = { far: '#BFEDEA', near: '#96D2D3' };
const PETALS = { pink: '#F08EB7', violet: '#A99DD9', orange: '#FF9244', white: '#FFFFFF' };

const square = (x: number, y: number, size: number, ...parts: string[]): Drawing => ({
  view: { x, y, width: size, height: size },
  markup: parts.join(''),
});

const hill = (x: number, y: number, rx: number, ry: number, fill: string) =>
  `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${fill}"/>`;

const cloud = (x: number, y: number, scale: number) =>
  placed({ x, y, scale }, stroke('M-24 0h48', '#FFFFFF', 20) + disc(-4, -10, 15, '#FFFFFF'));

/** The garden's sun or moon, moved from its place in the scene. */
const inSky = (markup: string, x: number, y: number, scale: number) =>
  placed({ x, y, scale }, placed({ x: -300, y: -46 }, markup));

const stars = (...points: [number, number][]) =>
  points.map(([x, y], index) => disc(x, y, index % 2 === 0 ? 2 : 1.3, '#FFFFFF')).join('');

const SLOPES =
  hill(30, 200, 120, 62, HILLS.far) +
  hill(180, 204, 110, 58, HILLS.near) +
  hill(100, 226, 170, 62, GREENS.grass);

const view = (...parts: string[]) => square(0, 0, 200, ...parts);

const treeView = (tree: string) =>
  square(63, 14, 224, cloud(92, 62, 0.5), cloud(262, 150, 0.4), LAND, tree);

const groundView = (stage: GardenStage, sky: string) =>
  square(100, 88, 150, sky, LAND, PLANTS[stage]);

const DAY_ABOVE_GROUND = inSky(SUN, 212, 126, 0.5) + cloud(134, 132, 0.5);

const MEADOW =
  hill(40, 226, 170, 70, HILLS.far) +
  hill(320, 236, 170, 72, HILLS.near) +
  hill(175, 272, 280, 78, GREENS.grass) +
  wildflowers('fruit');

/** Carries the hills on from the front board, round the spine and across the back. */
const HILLS_BEHIND = hill(-340, 232, 190, 66, HILLS.far) + hill(-150, 240, 170, 66, HILLS.near);
const MEADOW_BEHIND =
  hill(-215, 280, 300, 76, GREENS.grass) +
  FLOWER_BED.slice(0, 6)
    .map(({ x, y, color }) => flower({ x: x - 362, y }, color))
    .join('');

/** Wide enough for both boards, the thickest spine and the wrap. */
const acrossCover = (front: string): Drawing => ({
  view: { x: -430, y: 0, width: 820, height: 275 },
  markup: HILLS_BEHIND + front + MEADOW_BEHIND,
});

/** Smaller plumlets hang higher, so that their stalks still reach the bough. */
const hangingTogether = (count: number) =>
  plumletGroup({ x: 100, y: 54 + 80 / count, scale: 4.6 / count }, count, 92);

const drawingsWith = (plumlets: number) =>
  ({
    plumlet: square(-17, -21.5, 34, plumletGroup({ x: 0, y: 0 }, plumlets, 28)),
    sun: square(268, 14, 64, SUN),
    sprig: square(
      -20,
      -30,
      40,
      stroke('M0 6q-1 -8 0 -14', STEM_GREEN, 2),
      leaf({ x: 0, y: -7, turn: -50, scale: 0.52 }, GREENS.lime),
      leaf({ x: 0, y: -7, turn: 44, scale: 0.6 }, GREENS.leaf),
    ),
    posy: square(
      -20,
      -35,
      40,
      flower({ x: -8, y: 0, turn: -18, scale: 0.85 }, PETALS.violet),
      flower({ x: 8, y: 0, turn: 16, scale: 0.8 }, PETALS.orange),
      flower({ x: 0, y: 0, scale: 1.2 }, PETALS.pink),
    ),

    soil: groundView('soil', DAY_ABOVE_GROUND),
    shoots: groundView('shoots', inSky(SUN, 196, 110, 0.36) + cloud(146, 116, 0.36)),
    leaves: square(78, 46, 194, cloud(108, 92, 0.42), LAND, PLANTS.leaves),
    bloom: treeView(PLANTS.bloom),
    fruit: treeView(plantMarkup('fruit', plumlets)),
    resting: groundView(
      'shoots',
      disc(175, 163, 76, EVENING_SKY_COLOR) +
        inSky(MOON, 194, 110, 0.4) +
        stars([146, 108], [122, 138], [228, 140], [168, 98]),
    ),
    bough: view(
      cloud(150, 160, 0.7),
      cloud(44, 142, 0.45),
      stroke('M-6 74Q70 40 206 58', BARK, 9),
      ...[28, 66, 112, 150].map((x, index) =>
        leaf(
          { x, y: index === 0 ? 60 : 52, turn: 24 + index * 8, scale: 0.8 },
          index % 2 ? GREENS.lime : GREENS.leaf,
        ),
      ),
      leaf({ x: 124, y: 54, turn: 150, scale: 0.7 }, GREENS.leaf),
      plum({ x: 42, y: 84, scale: 1.4 }),
      plum({ x: 160, y: 80, scale: 1.3 }),
      plumlets === 1 ? plumlet({ x: 92, y: 108, scale: 3.2 }) : hangingTogether(plumlets),
    ),
    night: view(
      disc(100, 100, 101, EVENING_SKY_COLOR),
      stars([44, 52], [72, 26], [160, 66], [28, 100], [174, 112], [140, 28], [58, 118]),
      inSky(MOON, 104, 80, 1.3),
      SLOPES,
      plumletGroup({ x: 100, y: 166, turn: -14, scale: 1.4 }, plumlets, 84),
    ),
    flowerBed: view(
      cloud(54, 52, 0.6),
      cloud(156, 70, 0.4),
      SLOPES,
      flower({ x: 56, y: 180, turn: -8, scale: 2.8 }, PETALS.violet),
      flower({ x: 142, y: 182, turn: 8, scale: 3 }, PETALS.orange),
      flower({ x: 98, y: 184, scale: 4.6 }, PETALS.pink),
      sleepingFace({ x: 98, y: 95.5, scale: 0.6 }),
    ),
    sunrise: view(
      inSky(SUN, 100, 102, 2.1),
      cloud(36, 74, 0.55),
      cloud(166, 112, 0.45),
      SLOPES,
      flower({ x: 72, y: 192 }, PETALS.pink),
      flower({ x: 126, y: 190, scale: 0.9 }, PETALS.white),
    ),
    windfall: view(
      inSky(SUN, 142, 52, 0.7),
      cloud(58, 62, 0.6),
      SLOPES,
      plumlet({ x: 52, y: 156, turn: -12, scale: 1.5 }),
      plumlet({ x: 147, y: 154, turn: 10, scale: 1.8 }),
      plumlet({ x: 98, y: 148, scale: 2.9 }),
    ),
    kite: view(
      cloud(46, 66, 0.55),
      cloud(166, 112, 0.42),
      SLOPES,
      stroke('M108 100Q104 146 74 164', BARK, 1),
      placed(
        { x: 120, y: 60, turn: 16 },
        `<path d="M0 -34L27 -4L0 44L-27 -4Z" fill="${PETALS.pink}"/>${sleepingFace({ x: 0, y: -3 })}`,
      ),
      blossom({ x: 104, y: 122, scale: 0.5 }, PETALS.violet),
      plumletGroup({ x: 66, y: 168, turn: -8, scale: 1.3 }, plumlets, 52),
    ),

    soilCover: acrossCover(gardenMarkup('soil')),
    shootsCover: acrossCover(gardenMarkup('shoots')),
    leavesCover: acrossCover(gardenMarkup('leaves')),
    bloomCover: acrossCover(gardenMarkup('bloom')),
    fruitCover: acrossCover(gardenMarkup('fruit', plumlets)),
    meadowCover: acrossCover(MEADOW),
    meadow: {
      view: { x: -6, y: 152, width: 362, height: 94 },
      markup: placed({ x: 0, y: -4 }, MEADOW),
    },
  }) satisfies Record<string, Drawing>;

export const ART = drawingsWith(1);

export type ArtName = keyof typeof ART;

export const drawingOf = ({ name, plumlets }: { name: ArtName; plumlets?: number }): Drawing =>
  (plumlets ? drawingsWith(plumlets) : ART)[name];
