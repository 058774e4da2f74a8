import { mixed } from 'yup';

import { RANGES } from '../records/fields';
import type { UnitSystem } from '../records/personal';
import {
  fieldUnits,
  OUNCE,
  OUNCES_PER_POUND,
  roundTo,
  SCALES,
  toStoredUnit,
  withoutFloatError,
  type Measure,
} from './measures';
import { MeasurementProblem, typedAmounts, type Amount } from './typedAmounts';
import { rangeText, shownAmounts } from './wording';

/** A measurement as a form holds it. */
export interface MeasurementInput {
  measure: Measure;
  units: UnitSystem;
  /** The text in each of the field's boxes. */
  typed: string[];
  /** What the record held when the form opened. */
  original: number | null;
}

/** A form's initial value for a measurement. */
export function measurementInput(
  measure: Measure,
  stored: number | null | undefined,
  units: UnitSystem,
): MeasurementInput {
  const typed =
    stored == null
      ? fieldUnits(measure, units).map(() => '')
      : shownAmounts(measure, stored, units).map(String);
  return { measure, units, typed, original: stored ?? null };
}

/** What to store, or null for an empty field. Throws for an input that `measurement()` refuses. */
export function storedValue({ measure, units, typed, original }: MeasurementInput): number | null {
  // What is shown is rounded, so reading it back could change a value that nobody touched.
  const shown = measurementInput(measure, original, units).typed;
  if (typed.every((text = '', index) => text.trim() === shown[index])) return original;

  const { metric, imperial, others = [], storedDecimals } = SCALES[measure];
  const amounts = fieldUnits(measure, units).flatMap((unit, index) =>
    typedAmounts(typed[index] ?? '', [unit, metric, imperial, ...others]),
  );
  if (amounts.length === 0) return null;
  if (amounts.length > 1) checkPoundsAndOunces(amounts);

  const total = withoutFloatError(
    amounts.reduce((sum, { value, unit }) => sum + toStoredUnit(value, unit), 0),
  );
  if (total < RANGES[measure].min || total > RANGES[measure].max) {
    throw new MeasurementProblem(`Enter a value from ${rangeText(measure, units)}`);
  }
  return roundTo(total, storedDecimals);
}

function checkPoundsAndOunces([pounds, ounces, ...rest]: Amount[]) {
  if (pounds?.unit !== SCALES.babyWeightG.imperial || ounces?.unit !== OUNCE || rest.length > 0) {
    throw new MeasurementProblem('There is more than one amount here. Keep just one');
  }
  if (!Number.isInteger(pounds.value) && ounces.value > 0) {
    throw new MeasurementProblem('With ounces, enter whole pounds');
  }
  if (pounds.value > 0 && ounces.value >= OUNCES_PER_POUND) {
    throw new MeasurementProblem('Enter fewer than 16 ounces, since 16 make a pound');
  }
}

/** A form's rule for a `MeasurementInput`. Given `whenEmpty`, it refuses an empty field with it. */
export const measurement = (whenEmpty?: string) =>
  mixed<MeasurementInput>()
    .required()
    .test('measurement', (input, { createError }) => {
      try {
        const isMissing = storedValue(input) === null && whenEmpty !== undefined;
        return isMissing ? createError({ message: whenEmpty }) : true;
      } catch (error) {
        if (error instanceof MeasurementProblem) return createError({ message: error.message });
        throw error;
      }
    });
