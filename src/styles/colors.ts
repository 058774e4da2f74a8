import { GRASS_COLOR, SKY_COLOR } from '@plumlet/core/garden/scene';

/** Every colour of the app, by its role. Components read them with `useColors` or `useStyles`. */
export const lightColors = {
  // Surfaces that take `ink`
  background: '#FFFFFF',
  /** Cards, sheets and badges. */
  surface: '#FFFFFF',
  field: '#FAFBFC',
  letter: '#FFFBF0',
  bar: '#96D2D3',
  /** A tab's disc. */
  barControl: '#FFFFFF',

  // Text, icons and lines
  ink: '#24323F',
  secondaryInk: '#526170',
  danger: '#B02A65',
  hairline: '#E9EEF2',

  // Controls
  action: '#6B5CA5',
  onAction: '#FFFFFF',
  /** The edge of a control that is off, such as a switch's track. */
  muted: '#8794A1',
  switchTrack: '#6B5CA5',
  switchThumb: '#FFFFFF',
  snackbar: '#24323F',
  onSnackbar: '#FFFFFF',
  snackbarAction: '#96D2D3',

  // Tints. A fill or a border takes `ink`.
  tealFill: '#E9FAF8',
  tealBorder: '#BFEDEA',
  tealInk: '#0F6F6A',
  violetFill: '#F1EEFA',
  violetBorder: '#DCD6F0',
  violetInk: '#6B5CA5',
  pinkFill: '#FFF0F6',
  pinkBorder: '#FFD6E8',
  pinkInk: '#B02A65',
  yellowFill: '#FFF4D1',
  yellowBorder: '#FFE08A',
  yellowInk: '#805900',

  // Accents: the strong fills of avatars, marked days and large pads
  lilacAccent: '#A99DD9',
  pinkAccent: '#F08EB7',
  yellowAccent: '#FFC211',
  tealAccent: '#59C6C0',
  onAccent: '#24323F',

  // Tiles: by day an accent, and at night a dark fill with its colour as text
  lilacTile: '#A99DD9',
  pinkTile: '#F08EB7',
  yellowTile: '#FFC211',
  tealTile: '#59C6C0',
  onLilacTile: '#24323F',
  onPinkTile: '#24323F',
  onYellowTile: '#24323F',
  onTealTile: '#24323F',

  // The full-screen photo viewer
  viewer: '#11181F',
  viewerBar: '#11181FB3',
  onViewer: '#FFFFFF',
  secondaryOnViewer: '#E9EEF2',

  // The garden
  sky: SKY_COLOR,
  grass: GRASS_COLOR,

  // The book as an object. Its pages have their own colours, since they are printed.
  bookCover: SKY_COLOR,
  bookPaper: '#FFFFFF',
  bookEndpaper: '#FAFBFC',
  bookFold: 'rgba(36, 50, 63, 0.14)',
  onBook: '#24323F',

  // Dimming and shadows
  /** Lies over a photo that hasn't been opened. */
  photoVeil: 'transparent',
  sheetBackdrop: '#000000',
  cropMask: '#24323F',
  cardShadow: 'rgba(36, 50, 63, 0.05)',
  raisedShadow: 'rgba(107, 92, 165, 0.35)',
  bookShadow: 'rgba(36, 50, 63, 0.22)',
  foldShadow: 'rgba(36, 50, 63, 0.16)',
};

export type Colors = typeof lightColors;
export type ColorRole = keyof Colors;

export type Tint = 'teal' | 'violet' | 'pink' | 'yellow';

/** The three roles of a tint. */
export const tintRoles = (tint: Tint) =>
  ({ fill: `${tint}Fill`, border: `${tint}Border`, ink: `${tint}Ink` }) as const;

export const shadows = (colors: Colors) => ({
  card: `0 2px 8px ${colors.cardShadow}`,
  raised: `0 6px 16px ${colors.raisedShadow}`,
  book: `0 3px 10px ${colors.bookShadow}`,
  fold: `0 0 7px 2px ${colors.foldShadow}`,
});
