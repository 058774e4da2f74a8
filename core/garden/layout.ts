/** Where a sibling's plant stands, in the scene's units: the middle of its foot, and its height. */
export interface Plot {
  x: number;
  y: number;
  height: number;
}

/** Where a memory's flower stands: across in the scene's units, and up from its foot in points. */
export interface FlowerSpot {
  x: number;
  bottom: number;
  /** Of its drawing. Its target stays as large. */
  scale: number;
}

interface Layout {
  /** Of the open journal's plant. */
  plantScale: number;
  plots: Plot[];
  flowers: FlowerSpot[];
}

// Each plot and flower leaves room for a thumb on the narrowest phone.
const LEFT = { x: 48, y: 227, height: 96 };
const RIGHT = { x: 302, y: 227, height: 96 };
const FRONT_LEFT = { x: 46, y: 239, height: 72 };
const FRONT_RIGHT = { x: 304, y: 239, height: 72 };
const LEFT_HILL = { x: 33, y: 164, height: 70 };
const RIGHT_HILL = { x: 318, y: 170, height: 70 };

const LEFT_OF_MOUND = { x: 106, bottom: 2, scale: 0.72 };
const RIGHT_OF_MOUND = { x: 244, bottom: 2, scale: 0.72 };
const BY_THE_MOUND = [LEFT_OF_MOUND, RIGHT_OF_MOUND];

const ALONE: Layout = {
  plantScale: 1,
  plots: [],
  flowers: [
    { x: 88, bottom: 6, scale: 1 },
    { x: 262, bottom: 4, scale: 1 },
    { x: 28, bottom: 14, scale: 1 },
    { x: 322, bottom: 12, scale: 1 },
  ],
};

/** By the number of siblings. Their plants take the place of the outer flowers. */
const LAYOUTS: Layout[] = [
  ALONE,
  {
    plantScale: 1,
    plots: [RIGHT],
    flowers: [
      { x: 90, bottom: 4, scale: 0.85 },
      RIGHT_OF_MOUND,
      { x: 29, bottom: 12, scale: 0.85 },
    ],
  },
  { plantScale: 0.95, plots: [LEFT, RIGHT], flowers: BY_THE_MOUND },
  { plantScale: 0.88, plots: [LEFT_HILL, FRONT_LEFT, RIGHT], flowers: BY_THE_MOUND },
  {
    plantScale: 0.88,
    plots: [LEFT_HILL, RIGHT_HILL, FRONT_LEFT, FRONT_RIGHT],
    flowers: BY_THE_MOUND,
  },
];

export const MAX_FLOWERS = ALONE.flowers.length;
export const MAX_SIBLINGS = LAYOUTS.length - 1;

export const layoutFor = (siblingCount: number) => LAYOUTS[siblingCount] ?? ALONE;
