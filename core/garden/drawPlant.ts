import { drawFruitTree, lookOf } from './fruitTree';
import type { GardenStage } from './gardenOn';
import type { Plant } from './plantOn';
import { PLANTS } from './plants';
import { shape, svgDocument } from './shapes';

/** In the middle of the scene, without its mound. */
export const drawPlant = ({ stage, resting, tree }: Plant) =>
  tree ? drawFruitTree(tree, resting) : PLANTS[stage];

/** A plot's width over its height. */
export const PLOT_SHAPE = 0.87;

/** How much of the scene a plot shows. A seedling is seen from closer than a tree. */
const PLOT_HEIGHTS: Record<GardenStage, number> = {
  soil: 160,
  shoots: 160,
  leaves: 204,
  bloom: 224,
  fruit: 224,
};

const SMALL_MOUND = shape('M120 219q6 -25 55 -25t55 25q-55 9 -110 0Z', '#A67B62');

/** A picture of the plant alone, on a small mound. */
export function plotPicture(plant: Plant): string {
  const height = PLOT_HEIGHTS[plant.stage];
  const width = height * PLOT_SHAPE;
  return svgDocument(
    `${175 - width / 2} ${226 - height} ${width} ${height}`,
    SMALL_MOUND + drawPlant(plant),
  );
}

const DESCRIPTIONS: Record<GardenStage, string> = {
  soil: 'Seeds asleep in the soil',
  shoots: 'Green shoots coming up',
  leaves: 'A young plum tree full of leaves',
  bloom: 'A plum tree in bloom',
  fruit: 'A plum tree bearing fruit',
};

export function describePlant({ stage, resting, tree }: Plant): string {
  if (resting) return `${DESCRIPTIONS[stage]}, under an evening sky`;
  const look = tree && lookOf(tree, resting);
  return look ? `${DESCRIPTIONS[stage]}, with ${look.words}` : DESCRIPTIONS[stage];
}
