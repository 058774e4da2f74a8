export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 20 };

export const radius = { field: 12, button: 14, tile: 16, card: 20, sheet: 24, round: 999 };

/** The least width and height of anything that can be tapped. */
export const TOUCH_SIZE = 48;

/** Where a mark sits on a photo: over its lower corner, clear of faces. */
export const PHOTO_CORNER = { position: 'absolute', right: -3, bottom: -3 } as const;

/** Two taps that are this close in time and place count as one. */
export const DOUBLE_TAP = { milliseconds: 500, distance: 32 };
