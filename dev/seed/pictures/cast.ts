import {
  box,
  disc,
  oval,
  placed,
  shape,
  sleepingFace,
  stroke,
  type Placement,
} from '@plumlet/core/garden/shapes';

// The demo family, drawn in the garden's style. Each figure stands on its placement.

export const INK = '#24323F';
const SKIN = '#EBB98F';

const OPEN_EYES = disc(-9, 0, 2.4, INK) + disc(9, 0, 2.4, INK);

const FACES = {
  asleep: sleepingFace({ x: 0, y: 2, scale: 1.6 }),
  smiling: OPEN_EYES + stroke('M-5 9q5 5 10 0', INK, 2),
  laughing:
    stroke('M-13 1q4 -5 8 0M5 1q4 -5 8 0', INK, 2) + shape('M-7 8a7 7 0 0 0 14 0Z', '#B02A65'),
  amazed: OPEN_EYES + oval(0, 12, 3.4, 4.2, '#B02A65'),
};

export type Mood = keyof typeof FACES;

const face = (mood: Mood, skin: string) =>
  disc(-26, 3, 5, skin) +
  disc(26, 3, 5, skin) +
  disc(0, 0, 26, skin) +
  disc(-16, 9, 4.5, '#E8978A') +
  disc(16, 9, 4.5, '#E8978A') +
  FACES[mood];

export function babyHead(at: Placement, mood: Mood, hat?: string): string {
  const top = hat
    ? shape('M-26 -9a26 24 0 0 1 52 0Z', hat) +
      box(-28, -15, 56, 9, '#FFFFFF', 4.5) +
      disc(0, -35, 6, '#FFFFFF')
    : stroke('M-2 -24q-3 -11 6 -10q5 2 1 6', '#5B3E2E', 3);
  return placed(at, face(mood, SKIN) + top);
}

export const babySitting = (at: Placement, mood: Mood, outfit: string, hat?: string) =>
  placed(
    at,
    stroke('M-8 -9L-32 -6M8 -9L32 -6', outfit, 16) +
      oval(-41, -9, 6, 9, SKIN) +
      oval(41, -9, 6, 9, SKIN) +
      stroke('M-14 -44L-34 -32M14 -44L34 -50', outfit, 12) +
      disc(-39, -29, 6, SKIN) +
      disc(40, -52, 6, SKIN) +
      box(-22, -56, 44, 56, outfit, 20) +
      disc(0, -36, 2, '#FFFFFF') +
      disc(0, -25, 2, '#FFFFFF') +
      babyHead({ x: 0, y: -72 }, mood, hat),
  );

export const babyCrawling = (at: Placement, mood: Mood, outfit: string) =>
  placed(
    at,
    stroke('M-26 -30L-24 -7L-48 -6M20 -32L26 -8', outfit, 14) +
      oval(-58, -7, 8, 6, SKIN) +
      oval(30, -4, 8, 5, SKIN) +
      box(-40, -54, 72, 36, outfit, 18) +
      babyHead({ x: 38, y: -58, turn: 6 }, mood),
  );

export const babyWrapped = (at: Placement, mood: Mood, blanket: string) =>
  placed(
    at,
    box(-33, -62, 66, 124, blanket, 33) +
      stroke('M-27 2q30 8 50 34M27 2q-14 4 -25 12', '#FFFFFF', 2.5) +
      babyHead({ x: 0, y: -29, scale: 0.88 }, mood),
  );

const PARENTS = {
  sam: {
    skin: '#F3CDAA',
    jumper: '#6B5CA5',
    hair: '#8A4B2E',
    behind: box(-33, -32, 66, 70, '#8A4B2E', 30),
  },
  robin: {
    skin: '#C68E63',
    jumper: '#2F9C96',
    hair: '#33261F',
    behind: disc(0, -10, 32, '#33261F'),
  },
};

type Parent = keyof typeof PARENTS;

/** From the waist up. By default the jumper runs off the bottom of the picture. */
export function parent(at: Placement, who: Parent, mood: Mood = 'smiling', jumperLength = 170) {
  const { skin, jumper, hair, behind } = PARENTS[who];
  const fringe = shape('M-27 -4a27 26 0 0 1 54 0q-22 -2 -34 -15q-6 11 -20 15Z', hair);
  return placed(
    at,
    placed({ x: 0, y: -132 }, behind) +
      box(-46, -104, 92, jumperLength, jumper, 42) +
      box(-8, -112, 16, 18, skin, 8) +
      placed({ x: 0, y: -132 }, face(mood, skin) + fringe),
  );
}

export const standingParent = (at: Placement, who: Parent, mood: Mood) =>
  placed(
    at,
    stroke('M-19 -124L-17 -18M19 -124L17 -18', '#33415C', 30) +
      oval(-22, -4, 20, 8, '#FFFFFF') +
      oval(22, -4, 20, 8, '#FFFFFF') +
      parent({ x: 0, y: -106 }, who, mood, 112),
  );

export const cat = (at: Placement) =>
  placed(
    at,
    stroke('M20 -6q26 2 20 -28', '#FF9244', 8) +
      oval(0, -24, 24, 26, '#FF9244') +
      oval(0, -18, 12, 17, '#FFE0BE') +
      shape('M-19 -60l1 -24l16 13ZM19 -60l-1 -24l-16 13Z', '#FF9244') +
      oval(0, -57, 20, 17, '#FF9244') +
      sleepingFace({ x: 0, y: -57, scale: 1.2 }),
  );
