import type { GardenStage } from './gardenOn';
import { plantMarkup } from './plants';
import { disc, flower, oval, sleepingFace, type Placement } from './shapes';

// The garden as layers of SVG: Home animates them one by one, and the book prints them together.

export const SCENE = { width: 350, height: 240 };

export const SKY_COLOR = '#E9FAF8';
export const EVENING_SKY_COLOR = '#CFC7EC';
export const GRASS_COLOR = '#D3DE86';

export const SUN =
  disc(300, 46, 32, '#FFF4D1') + disc(300, 46, 22, '#FFC211') + sleepingFace({ x: 300, y: 46 });

export const MOON =
  disc(300, 46, 32, '#DCD6F0') + disc(300, 46, 22, '#FFF4D1') + sleepingFace({ x: 300, y: 46 });

export const CLOUDS =
  '<rect x="22" y="44" width="70" height="20" rx="10" fill="#FFFFFF"/>' +
  disc(52, 44, 15, '#FFFFFF') +
  '<rect x="268" y="110" width="54" height="15" rx="7.5" fill="#FFFFFF"/>';

export const STARS = [
  { x: 30, y: 38 },
  { x: 72, y: 66 },
  { x: 104, y: 26 },
  { x: 44, y: 112 },
  { x: 236, y: 28 },
  { x: 318, y: 118 },
]
  .map(({ x, y }) => disc(x, y, 2.2, '#FFFFFF'))
  .join('');

export const LAND =
  oval(40, 226, 170, 70, '#BFEDEA') +
  oval(320, 236, 170, 72, '#96D2D3') +
  oval(175, 272, 280, 78, GRASS_COLOR) +
  '<path d="M100 224q8 -32 75 -32t75 32q-75 10 -150 0Z" fill="#A67B62"/>' +
  disc(128, 216, 2, '#8A6350') +
  disc(160, 220, 2.5, '#8A6350') +
  disc(222, 217, 2, '#8A6350');

/** Where flowers stand, in the order that they come up. */
export const FLOWER_BED = [
  { x: 66, y: 228, color: '#F08EB7' },
  { x: 284, y: 228, color: '#FFFFFF' },
  { x: 38, y: 234, color: '#A99DD9' },
  { x: 312, y: 235, color: '#FF9244' },
  { x: 88, y: 238, color: '#FFFFFF' },
  { x: 262, y: 238, color: '#F08EB7' },
  { x: 16, y: 230, color: '#FF9244' },
  { x: 334, y: 230, color: '#A99DD9' },
];

/** The colours of the large flowers that special memories grow. */
export const MEMORY_FLOWER = {
  petals: ['#F08EB7', '#FFFFFF', '#A99DD9', '#FFC211'],
  centre: '#FFF4D1',
};

const FLOWER_COUNTS: Record<GardenStage, number> = {
  soil: 1,
  shoots: 2,
  leaves: 4,
  bloom: 6,
  fruit: 8,
};

const PLOT_RADIUS = 34;

/** None comes up where a sibling's plant stands. */
export const wildflowers = (stage: GardenStage, plots: Placement[] = []) =>
  FLOWER_BED.slice(0, FLOWER_COUNTS[stage])
    .filter(({ x, y }) => plots.every((plot) => Math.hypot(plot.x - x, plot.y - y) > PLOT_RADIUS))
    .map(({ color, ...at }) => flower(at, color))
    .join('');

/** The whole garden by day, without its sky. */
export const gardenMarkup = (stage: GardenStage, plumlets = 1) =>
  SUN + CLOUDS + LAND + plantMarkup(stage, plumlets) + wildflowers(stage);
