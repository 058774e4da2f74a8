import { MONTHS, RESTING } from '../family/chapterOutlines';
import { chapterPicture } from './chapterPicture';
import { moonlit, skyOf } from './night';
import { MOON, SUN } from './scene';

const atNight = (chapter) => chapterPicture(chapter, 1, { isNight: true });

it('dims every colour of a drawing, and leaves its shapes', () => {
  expect(moonlit('<path d="M0 0h100200" fill="#FFFFFF" stroke="#020202"/>')).toBe(
    '<path d="M0 0h100200" fill="#808ca3" stroke="#010101"/>',
  );
});

it('has no full moon at night over a garden that isn’t resting', () => {
  expect(skyOf({ resting: false, isNight: true }).light).not.toContain(MOON);
});

it('pictures no month at night with the sun, or with the moon that means resting', () => {
  const pictures = MONTHS.map(atNight);

  expect(pictures.filter((svg) => svg.includes(SUN) || svg.includes(MOON))).toEqual([]);
});

it('keeps the full moon over a resting chapter at night', () => {
  expect(atNight(RESTING)).toContain(MOON);
});
