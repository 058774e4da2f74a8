import {
  ENDED_PREGNANCY,
  MONTHS,
  QUARTERS,
  RESTING,
  type ChapterOutline,
} from '../family/chapterOutlines';
import type { Garden } from './gardenOn';
import { plantMarkup } from './plants';
import {
  CLOUDS,
  EVENING_SKY_COLOR,
  gardenMarkup,
  LAND,
  MOON,
  SCENE,
  SKY_COLOR,
  STARS,
  SUN,
} from './scene';
import { flower, plumletGroup, svgDocument } from './shapes';

const AFTER_BIRTH = [...MONTHS, ...QUARTERS].map(({ topic }) => topic);

// Five, so that no two neighbours match on a shelf that is two across.
const BACKDROPS = [
  { sky: EVENING_SKY_COLOR, above: MOON + STARS, hill: '#96D2D3', petals: '#FFFFFF' },
  { sky: '#FFD6E8', above: CLOUDS, hill: '#D3DE86', petals: '#FFFFFF' },
  { sky: SKY_COLOR, above: SUN + CLOUDS, hill: '#D3DE86', petals: '#F08EB7' },
  { sky: '#FFF4D1', above: CLOUDS, hill: '#BFEDEA', petals: '#FF9244' },
  { sky: '#F1EEFA', above: SUN + CLOUDS, hill: '#96D2D3', petals: '#F08EB7' },
];

const picture = (sky: string, markup: string) =>
  svgDocument(
    `0 0 ${SCENE.width} ${SCENE.height}`,
    `<rect width="${SCENE.width}" height="${SCENE.height}" fill="${sky}"/>${markup}`,
  );

export const gardenPicture = (
  { stage, resting }: Pick<Garden, 'stage' | 'resting'>,
  plumlets: number,
) =>
  resting
    ? picture(EVENING_SKY_COLOR, MOON + STARS + LAND + plantMarkup(stage, plumlets))
    : picture(SKY_COLOR, gardenMarkup(stage, plumlets));

const isPicturedResting = (topic: string) =>
  topic === ENDED_PREGNANCY.topic || topic === RESTING.topic;

/** The garden as it stood then, or from the first month on, a plum that grows with each chapter. */
export function chapterPicture({ topic, garden }: ChapterOutline, plumlets: number): string {
  const position = AFTER_BIRTH.indexOf(topic);
  const backdrop = BACKDROPS[position % BACKDROPS.length];
  if (!backdrop)
    return gardenPicture({ stage: garden, resting: isPicturedResting(topic) }, plumlets);

  return picture(
    backdrop.sky,
    backdrop.above +
      `<ellipse cx="175" cy="268" rx="260" ry="92" fill="${backdrop.hill}"/>` +
      flower({ x: 72, y: 202, scale: 2.2 }, backdrop.petals) +
      flower({ x: 276, y: 208, scale: 1.7 }, backdrop.petals) +
      plumletGroup({ x: 175, y: 152 - position, scale: 3.8 + position / 10 }, plumlets, 170),
  );
}
