import {
  ENDED_PREGNANCY,
  MONTHS,
  QUARTERS,
  RESTING,
  type ChapterOutline,
} from '../family/chapterOutlines';
import type { Garden } from './gardenOn';
import { moonlit, NIGHT_SKY_COLOR, skyOf } from './night';
import { plantMarkup } from './plants';
import {
  CLOUDS,
  EVENING_SKY_COLOR,
  LAND,
  MOON,
  SCENE,
  SKY_COLOR,
  STARS,
  SUN,
  wildflowers,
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

// One for each backdrop. None is violet, which at night means resting.
const NIGHT_SKIES = [NIGHT_SKY_COLOR, '#33202F', '#14303A', '#2B2A24', '#1A2C4D'];

const picture = (sky: string, markup: string) =>
  svgDocument(
    `0 0 ${SCENE.width} ${SCENE.height}`,
    `<rect width="${SCENE.width}" height="${SCENE.height}" fill="${sky}"/>${markup}`,
  );

export function gardenPicture(
  { stage, resting }: Pick<Garden, 'stage' | 'resting'>,
  plumlets: number,
  { isNight = false } = {},
): string {
  const sky = skyOf({ resting, isNight });
  const ground = LAND + plantMarkup(stage, plumlets) + (resting ? '' : wildflowers(stage));
  return picture(sky.color, sky.light + sky.drifting + (isNight ? moonlit(ground) : ground));
}

const isPicturedResting = (topic: string) =>
  topic === ENDED_PREGNANCY.topic || topic === RESTING.topic;

/** The garden as it stood then, or from the first month on, a plum that grows with each chapter. */
export function chapterPicture(
  { topic, garden }: ChapterOutline,
  plumlets: number,
  { isNight = false } = {},
): string {
  const position = AFTER_BIRTH.indexOf(topic);
  const turn = position % BACKDROPS.length;
  const backdrop = BACKDROPS[turn];
  if (!backdrop) {
    const resting = isPicturedResting(topic);
    return gardenPicture({ stage: garden, resting }, plumlets, { isNight });
  }

  const ground =
    `<ellipse cx="175" cy="268" rx="260" ry="92" fill="${backdrop.hill}"/>` +
    flower({ x: 72, y: 202, scale: 2.2 }, backdrop.petals) +
    flower({ x: 276, y: 208, scale: 1.7 }, backdrop.petals) +
    plumletGroup({ x: 175, y: 152 - position, scale: 3.8 + position / 10 }, plumlets, 170);
  if (!isNight) return picture(backdrop.sky, backdrop.above + ground);
  const night = skyOf({ resting: false, isNight });
  return picture(NIGHT_SKIES[turn] ?? night.color, night.light + night.drifting + moonlit(ground));
}
