import { lightColors } from './colors';
import { darkColors } from './darkColors';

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

const rolesEnding = (suffix) =>
  Object.keys(lightColors).filter((role) => role.endsWith(suffix) && !role.startsWith('on'));
const inkOn = (role) => `on${role[0].toUpperCase()}${role.slice(1)}`;
const surfaces = ['background', 'surface', 'field', 'letter', 'sky', ...rolesEnding('Fill')];

describe.each([
  ['by day', lightColors],
  ['at night', darkColors],
])('%s', (_theme, colors) => {
  const tooClose = (role, others, least) =>
    others.filter((other) => contrast(colors[role], colors[other]) < least);

  it.each([
    ['ink', [...surfaces, 'bar', 'barControl', ...rolesEnding('Border')]],
    ...[...rolesEnding('Ink'), 'action', 'danger'].map((role) => [role, surfaces]),
    ...rolesEnding('Tile').map((role) => [inkOn(role), [role]]),
    ['secondaryInk', ['violetBorder']],
    ['onAction', ['action']],
    ['onAccent', rolesEnding('Accent')],
    ['onSnackbar', ['snackbar']],
    ['snackbarAction', ['snackbar']],
    ['onViewer', ['viewer']],
    ['secondaryOnViewer', ['viewer']],
    ['onBook', ['bookCover', 'bookPaper']],
  ])('keeps %s readable on all that it is drawn on', (text, backgrounds) => {
    expect(tooClose(text, backgrounds, FOR_TEXT)).toEqual([]);
  });

  it.each([
    ['muted', ['background', 'surface']],
    ['action', ['bar']],
    ['switchTrack', ['background', 'surface']],
    ['switchThumb', ['muted', 'switchTrack']],
  ])('keeps a control in %s visible', (control, backgrounds) => {
    expect(tooClose(control, backgrounds, FOR_CONTROLS)).toEqual([]);
  });
});

it('has no bright surface at night', () => {
  const large = [...surfaces, 'bar', 'snackbar', ...rolesEnding('Tile'), ...rolesEnding('Accent')];

  expect(large.filter((role) => luminance(darkColors[role]) > 0.15)).toEqual([]);
});
