import { RANGES } from '../records/fields';
import type { UnitSystem } from '../records/personal';
import {
  fieldUnits,
  fromStoredUnit,
  isInPoundsAndOunces,
  OUNCE,
  OUNCES_PER_POUND,
  SCALES,
  toStoredUnit,
  withoutFloatError,
  type Measure,
} from './measures';

/** A stored value as one number for each of `fieldUnits`. */
export function shownAmounts(measure: Measure, stored: number, units: UnitSystem): number[] {
  if (isInPoundsAndOunces(measure, units)) return poundsAndOunces(stored);
  const unit = SCALES[measure][units];
  return [withoutFloatError(Math.round(fromStoredUnit(stored, unit) / unit.step) * unit.step)];
}

function poundsAndOunces(grams: number): number[] {
  const exact = fromStoredUnit(grams, OUNCE);
  // Baby scales show half ounces. Any other weight reads better in whole ones.
  const nearestHalf = Math.round(exact * 2) / 2;
  const isOnHalf = Math.round(toStoredUnit(nearestHalf, OUNCE)) === grams;
  const ounces = isOnHalf ? nearestHalf : Math.round(exact);
  return [Math.floor(ounces / OUNCES_PER_POUND), ounces % OUNCES_PER_POUND];
}

/** "3.45 kg", "7 lb 8 oz" or "97.7 °F". */
export function measurementText(measure: Measure, stored: number, units: UnitSystem): string {
  const amounts = shownAmounts(measure, stored, units);
  return fieldUnits(measure, units)
    .map(({ symbol }, index) => `${amounts[index]} ${symbol}`)
    .join(' ');
}

/** "1 to 400 ml". Converted ends are rounded inwards, so that typing either one is accepted. */
export function rangeText(measure: Measure, units: UnitSystem): string {
  const { min, max, text } = RANGES[measure];
  if (units === 'metric') return text;

  if (isInPoundsAndOunces(measure, units)) {
    const heaviest = toStoredUnit(Math.floor(fromStoredUnit(max, OUNCE)), OUNCE);
    const fewestOunces = Math.ceil(fromStoredUnit(min, OUNCE));
    return `${fewestOunces} oz to ${measurementText(measure, heaviest, units)}`;
  }
  const unit = SCALES[measure].imperial;
  const tenths = (stored: number) => withoutFloatError(fromStoredUnit(stored, unit) * 10);
  return `${Math.ceil(tenths(min)) / 10} to ${Math.floor(tenths(max)) / 10} ${unit.symbol}`;
}
