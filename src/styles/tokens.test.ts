import { colors, tileColors, tints } from './tokens';

// The formulas and the two ratios are WCAG 2's, at level AA.
const FOR_TEXT = 4.5;
const FOR_CONTROLS = 3;

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const share = parseInt(pair, 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one, other) {
  const both = [luminance(one) + 0.05, luminance(other) + 0.05];
  return Math.max(...both) / Math.min(...both);
}

const fills = Object.values(tints).map(({ fill }) => fill);
const borders = Object.values(tints).map(({ border }) => border);
const pages = [colors.white, colors.field, colors.paper, ...fills];

it.each([
  ['ink on pages and cards', colors.ink, pages],
  ['ink on the bars and tiles', colors.ink, [colors.bar, ...Object.values(tileColors)]],
  ['ink on highlights', colors.ink, borders],
  ['secondary text on pages and cards', colors.secondary, pages],
  ['an action on pages and cards', colors.action, pages],
  ['an error on pages and cards', colors.danger, pages],
  ...Object.entries(tints).map(([name, { text }]) => [`${name} on pages and cards`, text, pages]),
  [
    'white on buttons, the snackbar and the photo viewer',
    colors.white,
    [colors.action, colors.ink, colors.night],
  ],
  ['the snackbar’s Undo', colors.bar, [colors.ink]],
])('keeps %s readable', (_name, text, grounds) => {
  const tooClose = grounds.filter((ground) => contrast(text, ground) < FOR_TEXT);

  expect(tooClose).toEqual([]);
});

it('keeps a control that is off visible', () => {
  expect(contrast(colors.muted, colors.white)).toBeGreaterThanOrEqual(FOR_CONTROLS);
});
