import { disc, oval, placed, stroke } from '@plumlet/core/garden/shapes';

import { babySitting, babyWrapped, standingParent } from './cast';
import { BEACH, GOLDEN_PARK, GREEN_PARK, NIGHT_ROOM, room } from './places';

// People at full length, as a phone held upright takes them. A centred crop would cut off their heads.

const SPOT = { x: 200, y: 290, scale: 0.94 };

export const PORTRAITS = {
  bump:
    GREEN_PARK +
    standingParent({ ...SPOT, x: 194 }, 'sam', 'asleep') +
    disc(216, 152, 38, '#7B6CB8') +
    stroke('M170 112q4 52 42 58', '#5B4D94', 15) +
    disc(220, 170, 8, '#F3CDAA'),
  nightWatch:
    NIGHT_ROOM +
    standingParent(SPOT, 'robin', 'smiling') +
    babyWrapped({ x: 204, y: 124, turn: -62, scale: 0.7 }, 'asleep', '#FFE08A'),
  onTheHip:
    room('#FBE3D3', '#F6B9A3') +
    standingParent({ ...SPOT, x: 180 }, 'sam', 'laughing') +
    babySitting({ x: 232, y: 144, turn: 6, scale: 0.88 }, 'smiling', '#FFC211') +
    stroke('M156 112q14 42 78 34', '#5B4D94', 15) +
    disc(242, 145, 8, '#F3CDAA'),
  paddling:
    BEACH +
    standingParent({ ...SPOT, x: 220 }, 'robin', 'laughing') +
    babySitting({ x: 166, y: 146, turn: -6, scale: 0.88 }, 'amazed', '#F08EB7', '#FFC211') +
    stroke('M244 112q-14 42 -78 36', '#24847F', 15) +
    disc(158, 147, 8, '#C68E63'),
  swing:
    GOLDEN_PARK +
    oval(200, 270, 54, 9, '#C9A24E') +
    placed(
      { x: 192, y: 0, turn: -6 },
      stroke('M-44 -10v158M44 -10v158', '#8A6350', 4) +
        stroke('M-48 148h96', '#8A6350', 11) +
        babySitting({ x: 0, y: 144, scale: 1.05 }, 'laughing', '#A99DD9', '#59C6C0'),
    ),
};
