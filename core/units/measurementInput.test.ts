import fc from 'fast-check';

import { RANGES } from '../records/fields';
import { SEEDED } from '../test/builders';
import { measurement, measurementInput, storedValue } from './measurementInput';
import { roundTo, SCALES } from './measures';

const typing = (measure, units, typed) => ({
  ...measurementInput(measure, null, units),
  typed: typed.split('|'),
});

const read = (measure, units, typed) => storedValue(typing(measure, units, typed));

describe.each([
  ['bbtC', 'metric', '33.99', '34', '40', '40.01', '34 to 40 °C'],
  ['bbtC', 'imperial', '93.1', '93.2', '104', '104.1', '93.2 to 104 °F'],
  ['bottleMl', 'metric', '0', '1', '400', '401', '1 to 400 ml'],
  ['bottleMl', 'imperial', '0', '0.1', '13.5', '13.6', '0.1 to 13.5 fl oz'],
  ['babyWeightG', 'metric', '0.299', '0.3', '30', '30.001', '0.3 to 30 kg'],
  ['babyWeightG', 'imperial', '0|10', '|11', '66|2', '66|3', '11 oz to 66 lb 2 oz'],
  ['adultWeightKg', 'metric', '29.9', '30', '250', '250.1', '30 to 250 kg'],
  ['adultWeightKg', 'imperial', '66.1', '66.2', '551.1', '551.2', '66.2 to 551.1 lb'],
  ['lengthCm', 'metric', '14.9', '15', '130', '130.1', '15 to 130 cm'],
  ['lengthCm', 'imperial', '5.9', '6', '51.1', '51.2', '6 to 51.1 in'],
  ['headCm', 'metric', '14.9', '15', '65', '65.1', '15 to 65 cm'],
  ['headCm', 'imperial', '5.9', '6', '25.5', '25.6', '6 to 25.5 in'],
])('the range of %s in %s units', (measure, units, below, least, most, above, range) => {
  test.each([least, most])('accepts %s, an end that its message names', (typed) => {
    const stored = read(measure, units, typed);

    expect(stored).toBeGreaterThanOrEqual(RANGES[measure].min);
    expect(stored).toBeLessThanOrEqual(RANGES[measure].max);
  });

  test.each([below, above])('refuses %s in the parent’s own units', (typed) => {
    expect(() => read(measure, units, typed)).toThrow(`Enter a value from ${range}`);
  });
});

test.each([
  ...['3,45', ' 3.45 ', '3, 45', '3,450', '3.45kg', '3,45 KG.', '3450 g', '3 450 g'],
  ...['٣٫٤٥', '۳٫۴۵', '३.४५', '３．４５'],
])('reads a baby’s weight typed as "%s" as 3450 g', (typed) => {
  expect(read('babyWeightG', 'metric', typed)).toBe(3450);
});

test.each([
  ['babyWeightG', 'imperial', '7|8', 3402],
  ['babyWeightG', 'imperial', '7.5|', 3402],
  ['babyWeightG', 'imperial', '7 lbs. 8 oz.|', 3402],
  ['babyWeightG', 'metric', '7lb 8oz', 3402],
  ['bottleMl', 'metric', '4 fl. oz', 118],
  ['bottleMl', 'imperial', '120 mL', 120],
  ['bottleMl', 'imperial', ',5', 15],
  ['bbtC', 'imperial', '97.7°', 36.5],
  ['bbtC', 'metric', '97,7 °F', 36.5],
  ['lengthCm', 'metric', '20"', 50.8],
])('reads %s in %s units typed as "%s"', (measure, units, typed, stored) => {
  expect(read(measure, units, typed)).toBe(stored);
});

test.each([
  ['bottleMl', 'metric', '1,200', 'thousands or decimals'],
  ['bottleMl', 'metric', '12 0', 'a space in the number'],
  ['bottleMl', 'metric', '-5', 'Use digits'],
  ['bottleMl', 'metric', 'lots', 'Use digits'],
  ['bottleMl', 'metric', ',', 'Use digits'],
  ['bottleMl', 'metric', '1e2', 'just the number, in ml'],
  ['bottleMl', 'metric', '2 cups', 'just the number, in ml'],
  ['bottleMl', 'metric', '60 ml 2 oz', 'more than one amount'],
  ['lengthCm', 'imperial', '20 1/2', 'Use digits'],
  ['babyWeightG', 'metric', '3.4.5', 'more than one point or comma'],
  ['babyWeightG', 'imperial', '7.5|8', 'whole pounds'],
  ['babyWeightG', 'imperial', '7|16', 'fewer than 16 ounces'],
])('names what is unclear about %s in %s units typed as "%s"', (measure, units, typed, cause) => {
  expect(() => measurement().validateSync(typing(measure, units, typed))).toThrow(cause);
});

test('reads an empty field as no value', () => {
  expect(read('babyWeightG', 'imperial', ' |')).toBeNull();
});

test('asks for a measurement that the form needs', () => {
  const empty = measurementInput('adultWeightKg', null, 'metric');

  expect(() => measurement('Enter a weight').validateSync(empty)).toThrow('Enter a weight');
});

test.each([
  ['babyWeightG', '7|8'],
  ['babyWeightG', '7|8.5'],
  ['bottleMl', '4.25'],
  ['bbtC', '97.75'],
  ['adultWeightKg', '141.3'],
  ['lengthCm', '20.25'],
])('shows %s typed in imperial as "%s" the same when reopened', (measure, typed) => {
  const stored = read(measure, 'imperial', typed);

  expect(measurementInput(measure, stored, 'imperial').typed.join('|')).toBe(typed);
});

test.each(Object.keys(SCALES))('never changes a %s that is saved untouched', (measure) => {
  const { min, max } = RANGES[measure];
  const anyStored = fc
    .double({ min, max, noNaN: true })
    .map((value) => roundTo(value, SCALES[measure].storedDecimals));

  fc.assert(
    fc.property(anyStored, fc.constantFrom('metric', 'imperial'), (stored, units) => {
      expect(storedValue(measurementInput(measure, stored, units))).toBe(stored);
    }),
    SEEDED,
  );
});
