import {
  box,
  disc,
  flower,
  leaf,
  oval,
  placed,
  shape,
  stroke,
  type Placement,
} from '@plumlet/core/garden/shapes';

// Backdrops, 400 by 300. A tall picture shows only the middle, so that is left for the people.

export const CANDY = ['#F08EB7', '#FFC211', '#59C6C0', '#A99DD9', '#B4C14B'];

const windowOnto = (sky: string, light: string) =>
  box(26, 40, 92, 108, '#FFFFFF', 12) +
  box(33, 47, 78, 94, sky, 7) +
  disc(91, 70, 11, light) +
  stroke('M72 47v94M33 96h78', '#FFFFFF', 4);

const HOUSEPLANT =
  [-38, 0, 36]
    .map((turn) =>
      leaf({ x: 348, y: 204, turn, scale: turn ? 1.4 : 1.8 }, turn ? '#7FB069' : '#5E9E5A'),
    )
    .join('') + shape('M328 200h40l-6 40h-28Z', '#D9825B');

export const room = (wall: string, rug: string) =>
  box(0, 0, 400, 300, wall) +
  box(0, 222, 400, 78, '#E9CFAB') +
  box(0, 216, 400, 7, '#FFFFFF') +
  windowOnto('#BFE6F2', '#FFC211') +
  HOUSEPLANT +
  oval(200, 262, 140, 26, rug);

export const NIGHT_ROOM =
  box(0, 0, 400, 300, '#4A4180') +
  disc(340, 120, 78, '#5C529A') +
  box(0, 232, 400, 68, '#3A3368') +
  windowOnto('#2B2752', '#FFF4D1') +
  stroke('M340 130v110', '#DCD6F0', 5) +
  shape('M322 96h36l12 40h-60Z', '#FFE08A');

export const blanket = (ground: string, dots: string) =>
  box(0, 0, 400, 300, ground) +
  Array.from({ length: 63 }, (_, n) => {
    const row = Math.floor(n / 9);
    return disc((n % 9) * 50 + (row % 2) * 25, row * 46 + 12, 6, dots);
  }).join('');

export const BUNTING = Array.from({ length: 10 }, (_, n) =>
  shape(`M${n * 40 + 3} 0h34l-17 32Z`, CANDY[n % CANDY.length] ?? ''),
).join('');

const tree = (at: Placement, dark: string, light: string) =>
  placed(
    at,
    disc(-24, -74, 28, dark) +
      disc(24, -76, 28, dark) +
      disc(0, -98, 34, light) +
      stroke('M0 0v-70M0 -34l16 -22', '#8A6350', 8),
  );

const cloud = (at: Placement) =>
  placed(at, box(-34, 0, 68, 20, '#FFFFFF', 10) + disc(-4, 0, 15, '#FFFFFF'));

function park(sky: string, hill: string, grass: string, dark: string, light: string) {
  return (
    box(0, 0, 400, 300, sky) +
    disc(280, 48, 22, '#FFD65C') +
    cloud({ x: 140, y: 42 }) +
    oval(90, 240, 220, 80, hill) +
    oval(240, 300, 340, 96, grass) +
    tree({ x: 52, y: 226 }, dark, light) +
    tree({ x: 356, y: 222, scale: 0.85 }, dark, light)
  );
}

export const GREEN_PARK =
  park('#D9F2F7', '#A9D8B8', '#C3DA7E', '#7FB069', '#9ABB58') +
  [30, 104, 300, 366]
    .map((x, n) => flower({ x, y: 286 - (n % 2) * 10, scale: 1.3 }, CANDY[n] ?? ''))
    .join('');

export const GOLDEN_PARK = park('#FFE9CF', '#F0C58E', '#DDB862', '#E07B39', '#F2A541');

export const BEACH =
  box(0, 0, 400, 300, '#D9F2F7') +
  disc(290, 92, 24, '#FFC211') +
  cloud({ x: 96, y: 88 }) +
  box(0, 140, 400, 90, '#59C6C0') +
  stroke('M30 164q10 -7 20 0t20 0M316 172q10 -7 20 0t20 0', '#FFFFFF', 3) +
  shape('M96 146h36l-7 9h-22ZM114 112v30h-18Z', '#FFFFFF') +
  oval(200, 290, 360, 100, '#F7E2B0');
