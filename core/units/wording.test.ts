import { measurementText } from './wording';

test.each([
  ['babyWeightG', 3450, 'metric', '3.45 kg'],
  ['babyWeightG', 3402, 'imperial', '7 lb 8 oz'],
  ['bottleMl', 120, 'metric', '120 ml'],
  ['bottleMl', 118, 'imperial', '4 fl oz'],
  ['bottleMl', 1, 'imperial', '0.05 fl oz'],
  ['bbtC', 36.5, 'imperial', '97.7 °F'],
  ['adultWeightKg', 64.5, 'imperial', '142.2 lb'],
  ['lengthCm', 51, 'imperial', '20.1 in'],
])('shows %s of %d in %s units as "%s"', (measure, stored, units, text) => {
  expect(measurementText(measure, stored, units)).toBe(text);
});

test('carries sixteen ounces into the next pound', () => {
  expect(measurementText('babyWeightG', 3620, 'imperial')).toBe('8 lb 0 oz');
});
