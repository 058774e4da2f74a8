import { lightColors as colors } from './colors';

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

const rolesEnding = (suffix) => Object.keys(colors).filter((role) => role.endsWith(suffix));
const surfaces = ['background', 'surface', 'field', 'letter', ...rolesEnding('Fill')];
const accents = rolesEnding('Accent').filter((role) => role !== 'onAccent');

it.each([
  ['ink', [...surfaces, 'bar', ...rolesEnding('Border')]],
  ...[...rolesEnding('Ink'), 'action', 'danger'].map((role) => [role, surfaces]),
  ['onAction', ['action']],
  ['onAccent', accents],
  ['onSnackbar', ['snackbar']],
  ['snackbarAction', ['snackbar']],
  ['onViewer', ['viewer']],
  ['secondaryOnViewer', ['viewer']],
  ['onBook', ['bookCover']],
])('keeps %s readable on all that it is drawn on', (text, backgrounds) => {
  const tooClose = backgrounds.filter((role) => contrast(colors[text], colors[role]) < FOR_TEXT);

  expect(tooClose).toEqual([]);
});

it('keeps a control that is off visible', () => {
  expect(contrast(colors.muted, colors.surface)).toBeGreaterThanOrEqual(FOR_CONTROLS);
});
