import * as art from './ornaments';
import type { FruitTree } from './plantOn';
import { plumletsInTree, PLUMS, tree } from './plants';
import { blossom, disc, plum, stroke } from './shapes';

interface Look {
  fromMonth: number;
  /** For a screen reader. */
  words: string;
  ornaments: string[];
}

const LOOKOUT = [art.LADDER, art.DECK, art.SWING, art.CAT];

const LOOKS: Look[] = [
  { fromMonth: 3, words: 'a nest', ornaments: [art.BIRD, art.NEST_WITH_EGGS] },
  {
    fromMonth: 6,
    words: 'chicks and butterflies',
    ornaments: [art.BIRD, art.NEST_WITH_CHICKS, art.BUTTERFLIES],
  },
  {
    fromMonth: 9,
    words: 'blocks and a ball',
    ornaments: [art.BIRD, art.NEST_WITH_CHICKS, art.BLOCKS, art.BALL],
  },
  {
    fromMonth: 12,
    words: 'bunting and one balloon',
    ornaments: [art.ONE_BALLOON, art.BUNTING, art.BLOCKS, art.BALL],
  },
  {
    fromMonth: 15,
    words: 'a birdhouse and small boots',
    ornaments: [art.BIRD, art.BIRDHOUSE, art.BOOTS, art.BALL],
  },
  { fromMonth: 18, words: 'a swing', ornaments: [art.BIRD, art.BIRDHOUSE, art.BOOTS, art.SWING] },
  {
    fromMonth: 21,
    words: 'a kite and a cat',
    ornaments: [art.KITE, art.BIRDHOUSE, art.BOOTS, art.SWING, art.CAT],
  },
  {
    fromMonth: 24,
    words: 'bunting and two balloons',
    ornaments: [art.TWO_BALLOONS, art.SWING, art.BUNTING, art.BOOTS, art.CAT],
  },
  {
    fromMonth: 27,
    words: 'a ladder to a lookout',
    ornaments: [art.BIRD, art.BIRDHOUSE, ...LOOKOUT],
  },
  { fromMonth: 30, words: 'a striped canopy', ornaments: [art.BIRD, art.CANOPY, ...LOOKOUT] },
  { fromMonth: 33, words: 'a tree house', ornaments: [art.KITE, art.HUT, ...LOOKOUT] },
  {
    fromMonth: 36,
    words: 'a flag on its tree house',
    ornaments: [art.BIRD, art.FLAG, art.HUT, ...LOOKOUT, art.BUNTING],
  },
];

/** A resting tree has none: an empty swing or a birthday's bunting would hurt. */
export const lookOf = ({ months }: FruitTree, resting: boolean) =>
  resting ? undefined : LOOKS.findLast(({ fromMonth }) => months >= fromMonth);

const PLUMS_BESIDE_DECK =
  plum({ x: 110, y: 116, scale: 0.95 }) + plum({ x: 242, y: 114, scale: 0.95 });

/** What the first two birthdays add behind the crown, and to the trunk. */
const YEARLY_GROWTH = [
  disc(138, 70, 30, '#8DB661') +
    disc(214, 68, 30, '#8DB661') +
    stroke('M175 205v-50', '#8A6350', 12),
  disc(104, 122, 25, '#6FA562') +
    disc(246, 120, 25, '#6FA562') +
    stroke('M175 204v-40', '#8A6350', 14),
];

const blossomsIn = ({ blossoms }: FruitTree) =>
  Array.from({ length: blossoms }, (_, index) =>
    blossom({ x: 122 - index * 14, y: 90 + index * 6, scale: 1.1 }, '#FFFFFF'),
  ).join('');

export function drawFruitTree(fruitTree: FruitTree, resting: boolean): string {
  const ornaments = lookOf(fruitTree, resting)?.ornaments ?? [];
  return [
    ...YEARLY_GROWTH.slice(0, Math.floor(fruitTree.months / 12)),
    tree(1),
    ornaments.includes(art.DECK) ? PLUMS_BESIDE_DECK : PLUMS,
    ...ornaments,
    plumletsInTree(fruitTree.plumlets, fruitTree.months),
    blossomsIn(fruitTree),
  ].join('');
}
