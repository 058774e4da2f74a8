import { moonlit, NIGHT_SKY_COLOR } from '@plumlet/core/garden/night';

import { lightColors, type Colors } from './colors';

/** The roles of `colors.ts` at night. Nothing large is bright. */
export const darkColors: Colors = {
  background: '#11181F',
  surface: '#1A242E',
  field: '#151E27',
  letter: '#211F1A',
  bar: '#1B3538',
  barControl: '#27474A',

  ink: '#E4E9EE',
  secondaryInk: '#A3B0BC',
  danger: '#F5A3C4',
  hairline: '#2A3744',

  action: '#B7ABE6',
  onAction: '#1B1633',
  muted: '#6F7E8C',
  switchTrack: '#7A6BB8',
  switchThumb: '#E4E9EE',
  snackbar: '#334251',
  onSnackbar: '#E4E9EE',
  snackbarAction: '#96D2D3',

  tealFill: '#173233',
  tealBorder: '#28504F',
  tealInk: '#7FD6D0',
  violetFill: '#292647',
  violetBorder: '#3F3968',
  violetInk: '#C3B9EE',
  pinkFill: '#38202E',
  pinkBorder: '#573045',
  pinkInk: '#F5A3C4',
  yellowFill: '#352E18',
  yellowBorder: '#584A1E',
  yellowInk: '#F2CE63',

  lilacAccent: '#5A4F94',
  pinkAccent: '#933F68',
  yellowAccent: '#705813',
  tealAccent: '#1F6B66',
  onAccent: '#E4E9EE',

  lilacTile: '#323349',
  pinkTile: '#422F3F',
  yellowTile: '#433A1C',
  tealTile: '#1F3C40',
  onLilacTile: '#C3B9EE',
  onPinkTile: '#F5A3C4',
  onYellowTile: '#FFD04D',
  onTealTile: '#7FD6D0',

  viewer: lightColors.viewer,
  viewerBar: lightColors.viewerBar,
  onViewer: '#E4E9EE',
  secondaryOnViewer: '#C9D2DA',

  sky: NIGHT_SKY_COLOR,
  grass: moonlit(lightColors.grass),

  bookCover: lightColors.bookCover,
  bookPaper: lightColors.bookPaper,
  bookEndpaper: lightColors.bookEndpaper,
  bookFold: lightColors.bookFold,
  onBook: lightColors.onBook,

  photoVeil: 'rgba(17, 24, 31, 0.3)',
  sheetBackdrop: '#000000',
  cropMask: '#000000',
  cardShadow: 'rgba(0, 0, 0, 0.2)',
  raisedShadow: 'rgba(0, 0, 0, 0.45)',
  bookShadow: 'rgba(0, 0, 0, 0.5)',
  foldShadow: lightColors.foldShadow,
};
