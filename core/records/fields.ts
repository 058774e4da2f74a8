import { boolean, number, string } from 'yup';

import { isDay, isInstant, millisecondsBetween } from '../calendar/days';

export interface Range {
  min: number;
  max: number;
  /** The range as a parent reads it. */
  text: string;
}

/** In the units that records store. */
export const RANGES = {
  bbtC: { min: 34, max: 40, text: '34 to 40 °C' },
  bottleMl: { min: 1, max: 400, text: '1 to 400 ml' },
  babyWeightG: { min: 300, max: 30_000, text: '0.3 to 30 kg' },
  adultWeightKg: { min: 30, max: 250, text: '30 to 250 kg' },
  lengthCm: { min: 15, max: 130, text: '15 to 130 cm' },
  headCm: { min: 15, max: 65, text: '15 to 65 cm' },
  kicks: { min: 0, max: 999, text: '0 to 999' },
} satisfies Record<string, Range>;

/** In characters. */
export const TEXT_LIMITS = { name: 80, title: 200, caption: 500, note: 5_000, story: 100_000 };

export const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

export const isUuid = (value: string) => UUID_PATTERN.test(value);

export const uuid = () => string().matches(UUID_PATTERN, '${path} is not an id');

/** A record that names no child, or none that the family has, is the first child's. */
export const childId = () => string().max(100);

export const text = (limit: number) =>
  string().max(limit, `There is room for ${limit.toLocaleString('en')} characters here`);

export const fraction = () => number().min(0).max(1).required();

export const day = () =>
  string().test('day', 'Choose a date', (value) => value == null || isDay(value));

export const instant = () =>
  string().test('instant', 'Choose a date and time', (value) => value == null || isInstant(value));

/** Marks what is private only because its writer changed families, until they decide about it. */
export const cameAlong = () => boolean();

/** The end of something that has a `start` beside it. It is null while a timer runs. */
export const endInstant = () =>
  instant()
    .nullable()
    .test('after-start', 'The end can’t be before the start', (end, context) => {
      const { start } = context.parent as { start?: unknown };
      return !end || typeof start !== 'string' || millisecondsBetween(start, end) >= 0;
    });

export function within(range: Range) {
  const message = `Enter a value from ${range.text}`;
  return number().typeError(message).min(range.min, message).max(range.max, message);
}

/** The pregnancy that was under way when an entry was made. */
export const pregnancyId = () => uuid();
