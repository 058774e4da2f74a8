export const colors = {
  bar: '#96D2D3',
  action: '#6B5CA5',
  ink: '#24323F',
  secondary: '#526170',
  hairline: '#E9EEF2',
  /** The edge of a control that is off, such as a switch's track. */
  muted: '#8794A1',
  white: '#FFFFFF',
  field: '#FAFBFC',
  /** The ground of a letter. */
  paper: '#FFFBF0',
  /** Behind a photo that fills the screen. */
  night: '#11181F',
  danger: '#B02A65',
};

/** Each takes ink on it. */
export const tileColors = {
  lilac: '#A99DD9',
  pink: '#F08EB7',
  yellow: '#FFC211',
  teal: '#59C6C0',
  lime: '#B4C14B',
};

export const tints = {
  teal: { fill: '#E9FAF8', border: '#BFEDEA', text: '#0F6F6A' },
  violet: { fill: '#F1EEFA', border: '#DCD6F0', text: '#6B5CA5' },
  pink: { fill: '#FFF0F6', border: '#FFD6E8', text: '#B02A65' },
  yellow: { fill: '#FFF4D1', border: '#FFE08A', text: '#805900' },
};

export type Tint = keyof typeof tints;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 20 };

export const radius = { field: 12, button: 14, tile: 16, card: 20, sheet: 24, round: 999 };

/** The least width and height of anything that can be tapped. */
export const TOUCH_SIZE = 48;

export const shadows = {
  card: '0 2px 8px rgba(36, 50, 63, 0.05)',
  raised: '0 6px 16px rgba(107, 92, 165, 0.35)',
};
