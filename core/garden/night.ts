import { CLOUDS, EVENING_SKY_COLOR, MOON, SKY_COLOR, STARS, SUN } from './scene';
import { disc, placed, shape, sleepingFace, type Placement } from './shapes';

// Night is for screens only. Nothing here is printed.

export const NIGHT_SKY_COLOR = '#1C2447';
const RESTING_NIGHT_SKY_COLOR = '#584A7C';

/** How much of red, green and blue the moon leaves. */
const MOONLIGHT = [0.5, 0.55, 0.64];

function dimmed(color: string): string {
  const channels = MOONLIGHT.map((share, index) => {
    const channel = parseInt(color.slice(1 + index * 2, 3 + index * 2), 16);
    return Math.round(channel * share);
  });
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

/** The same drawing, or colour, by moonlight. */
export const moonlit = (markup: string) => markup.replace(/#[\dA-F]{6}\b/gi, dimmed);

const faded = (markup: string, opacity: number) => `<g opacity="${opacity}">${markup}</g>`;

const MOON_GOLD = '#DCC582';

const CRESCENT =
  disc(300, 46, 32, '#FFFFFF0D') +
  placed({ x: 300, y: 46 }, shape('M1 -22A22 22 0 1 0 21.8 3A16.5 16.5 0 0 1 1 -22Z', MOON_GOLD)) +
  sleepingFace({ x: 292, y: 53, scale: 0.8, turn: 25 });

const twinkle = (at: Placement) =>
  placed(at, shape('M0 -5Q1 -1 5 0Q1 1 0 5Q-1 1 -5 0Q-1 -1 0 -5Z', MOON_GOLD));

const TWINKLES = [
  { x: 24, y: 22, scale: 0.8 },
  { x: 98, y: 20, scale: 0.55 },
  { x: 40, y: 100, scale: 0.9 },
  { x: 72, y: 128, scale: 0.5 },
  { x: 244, y: 22, scale: 0.8 },
  { x: 276, y: 92, scale: 0.5 },
  { x: 332, y: 94, scale: 0.7 },
]
  .map(twinkle)
  .join('');

interface Sky {
  color: string;
  /** The sun or the moon. */
  light: string;
  /** Clouds and stars. */
  drifting: string;
}

/** Night has a crescent and keeps its clouds. The violet sky and the full moon mean resting. */
export function skyOf({ resting, isNight }: { resting: boolean; isNight: boolean }): Sky {
  if (resting) {
    return isNight
      ? { color: RESTING_NIGHT_SKY_COLOR, light: faded(MOON, 0.6), drifting: faded(STARS, 0.6) }
      : { color: EVENING_SKY_COLOR, light: MOON, drifting: STARS };
  }
  return isNight
    ? { color: NIGHT_SKY_COLOR, light: CRESCENT, drifting: faded(CLOUDS, 0.07) + TWINKLES }
    : { color: SKY_COLOR, light: SUN, drifting: CLOUDS };
}
