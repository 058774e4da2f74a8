import type { GardenStage } from './gardenOn';
import {
  blossom,
  disc,
  leaf,
  placed,
  plum,
  plumletGroup,
  seed,
  sleepingFace,
  STEM_GREEN,
  stroke,
} from './shapes';

const seeds = [
  seed({ x: 145, y: 199, turn: -20, scale: 0.9 }),
  seed({ x: 175, y: 192, scale: 1.35 }, sleepingFace({ x: 0, y: 1, scale: 0.65 })),
  seed({ x: 205, y: 199, turn: 20, scale: 0.9 }),
];

const leafPair = (x: number, y: number, scale: number) =>
  leaf({ x, y, turn: -52, scale: scale * 0.9 }, '#B4C14B') +
  leaf({ x, y, turn: 50, scale }, '#7FB069');

const shoots = [
  stroke('M175 204q-4 -26 0 -50', STEM_GREEN, 5),
  leafPair(175, 157, 1.2),
  stroke('M136 210v-16M216 210v-13', STEM_GREEN, 3),
  leafPair(136, 196, 0.48),
  leafPair(216, 198, 0.42),
];

export const tree = (scale: number) =>
  placed(
    { x: 175, y: 206, scale },
    [
      disc(-46, -98, 40, '#7FB069'),
      disc(48, -100, 40, '#7FB069'),
      disc(0, -128, 50, '#9ABB58'),
      disc(-24, -92, 34, '#B4C14B'),
      disc(26, -90, 32, '#A6BF50'),
      stroke('M0 0V-78M0 -42q-18 -8 -24 -32M0 -54q16 -6 22 -26', '#8A6350', 10),
      leaf({ x: -58, y: -104, turn: -40, scale: 0.42 }, '#D3DE86'),
      leaf({ x: -14, y: -140, turn: -15, scale: 0.42 }, '#D3DE86'),
      leaf({ x: 24, y: -132, turn: 25, scale: 0.42 }, '#D3DE86'),
      leaf({ x: 62, y: -100, turn: 45, scale: 0.42 }, '#D3DE86'),
    ].join(''),
  );

export const BLOSSOMS = [
  { x: 146, y: 70 },
  { x: 118, y: 104 },
  { x: 176, y: 46 },
  { x: 206, y: 68 },
  { x: 236, y: 102 },
  { x: 202, y: 116 },
  { x: 150, y: 112 },
  { x: 244, y: 128 },
  { x: 176, y: 88 },
  { x: 108, y: 128 },
]
  .map((at, index) => blossom(at, index % 2 === 0 ? '#FFFFFF' : '#FFD6E8'))
  .join('');

export const PLUMS = [
  { x: 116, y: 112 },
  { x: 146, y: 72 },
  { x: 204, y: 62 },
  { x: 238, y: 108 },
  { x: 140, y: 128 },
  { x: 214, y: 128 },
]
  .map((at) => plum({ ...at, scale: 0.95 }))
  .join('');

/** They grow a little each month, to the second birthday. */
export function plumletsInTree(count: number, months = 0): string {
  const growth = Math.min(months, 24) / 80;
  return plumletGroup({ x: 178, y: 100 - 10 * growth, scale: 1.9 + growth }, count, 76);
}

const inFruit = (plumlets: number) => tree(1) + PLUMS + plumletsInTree(plumlets);

/** What grows from the mound at each stage. The book prints these, so a change alters its pages. */
export const PLANTS: Record<GardenStage, string> = {
  soil: seeds.join(''),
  shoots: shoots.join(''),
  leaves: tree(0.8),
  bloom: tree(1) + BLOSSOMS,
  fruit: inFruit(1),
};

export const plantMarkup = (stage: GardenStage, plumlets: number) =>
  stage === 'fruit' ? inFruit(plumlets) : PLANTS[stage];
