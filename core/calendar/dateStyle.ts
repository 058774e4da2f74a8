import { object, string } from 'yup';

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export const CLOCKS = ['24h', '12h'] as const;

/** How a reader expects dates and times to be written. */
export interface DateStyle {
  dateOrder: (typeof DATE_ORDERS)[number];
  clock: (typeof CLOCKS)[number];
}

export const dateStyleSchema = object({
  dateOrder: string().oneOf(DATE_ORDERS),
  clock: string().oneOf(CLOCKS),
});

// `Intl` can't be asked: it writes American English for any region that has no English of its own.
const MONTH_FIRST_REGIONS = new Set([
  ...['US', 'AS', 'GU', 'MP', 'PR', 'UM', 'VI', 'CA', 'FM', 'MH', 'PH', 'PW'],
  // These begin with the year, and then put the month before the day.
  ...['CN', 'HU', 'JP', 'KP', 'KR', 'LT', 'MN', 'TW'],
]);

export const dateOrderIn = (regionCode: string | null): DateStyle['dateOrder'] =>
  MONTH_FIRST_REGIONS.has(regionCode ?? '') ? 'monthFirst' : 'dayFirst';
