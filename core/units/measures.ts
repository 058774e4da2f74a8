import type { UnitSystem } from '../records/personal';

export interface Unit {
  symbol: string;
  /** What people type for it, in lower case and without spaces or dots. */
  spellings: string[];
  /** One of this unit, in the unit that records store. */
  size: number;
  /** What this unit reads when the stored unit reads zero. */
  zero?: number;
  /** A value is shown to the nearest step. */
  step: number;
}

const GRAMS_PER_POUND = 453.59237;
export const OUNCES_PER_POUND = 16;

const KILOGRAM = { symbol: 'kg', spellings: ['kg', 'kgs', 'kilo', 'kilos', 'kilograms'] };
const POUND = { symbol: 'lb', spellings: ['lb', 'lbs', 'pound', 'pounds'] };

export const OUNCE: Unit = {
  symbol: 'oz',
  spellings: ['oz', 'ounce', 'ounces'],
  size: GRAMS_PER_POUND / OUNCES_PER_POUND,
  step: 1,
};

interface Scale extends Record<UnitSystem, Unit> {
  /** Units that are understood when typed, though no field is named after them. */
  others?: Unit[];
  /** Enough for a value typed in either system to be shown again as it was typed. */
  storedDecimals: number;
}

const DISTANCE: Scale = {
  metric: { symbol: 'cm', spellings: ['cm'], size: 1, step: 0.1 },
  imperial: { symbol: 'in', spellings: ['in', 'inch', 'inches', '"', '”'], size: 2.54, step: 0.05 },
  others: [{ symbol: 'mm', spellings: ['mm'], size: 0.1, step: 1 }],
  storedDecimals: 2,
};

/** Each is named as in `RANGES`, after the unit that records store. */
export type Measure = 'bbtC' | 'bottleMl' | 'babyWeightG' | 'adultWeightKg' | 'lengthCm' | 'headCm';

export const SCALES: Record<Measure, Scale> = {
  bbtC: {
    metric: { symbol: '°C', spellings: ['°c', 'c', '℃', '°'], size: 1, step: 0.01 },
    imperial: { symbol: '°F', spellings: ['°f', 'f', '℉', '°'], size: 5 / 9, zero: 32, step: 0.01 },
    storedDecimals: 3,
  },
  bottleMl: {
    metric: { symbol: 'ml', spellings: ['ml', 'mls', 'cc'], size: 1, step: 1 },
    imperial: {
      symbol: 'fl oz',
      spellings: ['floz', ...OUNCE.spellings],
      size: 29.5735295625,
      step: 0.05,
    },
    storedDecimals: 0,
  },
  babyWeightG: {
    metric: { ...KILOGRAM, size: 1000, step: 0.001 },
    imperial: { ...POUND, size: GRAMS_PER_POUND, step: 1 / OUNCES_PER_POUND },
    others: [OUNCE, { symbol: 'g', spellings: ['g', 'gr', 'grams'], size: 1, step: 1 }],
    storedDecimals: 0,
  },
  adultWeightKg: {
    metric: { ...KILOGRAM, size: 1, step: 0.01 },
    imperial: { ...POUND, size: GRAMS_PER_POUND / 1000, step: 0.1 },
    storedDecimals: 2,
  },
  lengthCm: DISTANCE,
  headCm: DISTANCE,
};

export const isInPoundsAndOunces = (measure: Measure, units: UnitSystem) =>
  measure === 'babyWeightG' && units === 'imperial';

/** The unit of each box in a measurement's field. */
export function fieldUnits(measure: Measure, units: UnitSystem): Unit[] {
  const unit = SCALES[measure][units];
  return isInPoundsAndOunces(measure, units) ? [unit, OUNCE] : [unit];
}

export const toStoredUnit = (amount: number, { size, zero = 0 }: Unit) => (amount - zero) * size;

export const fromStoredUnit = (stored: number, { size, zero = 0 }: Unit) => stored / size + zero;

export const roundTo = (value: number, decimals: number) => Number(value.toFixed(decimals));

/** Drops what floating point adds to a conversion, so that 93.2 °F is 34 °C exactly. */
export const withoutFloatError = (value: number) => roundTo(value, 6);
