import { aCycleDay } from '../test/builders';
import { daysToImport } from './healthReadings';

const date = '2025-05-01';
const dated = (readings) => readings.map((reading) => ({ date, ...reading }));
const importNew = (...readings) => daysToImport(dated(readings), new Map());
const importOver = (day, ...readings) => daysToImport(dated(readings), new Map([[date, day]]));

it('gathers a day’s readings into one day', () => {
  expect(importNew({ flow: 'light' }, { bbtC: 36.5555 }, { mucus: 'dry' })).toEqual([
    aCycleDay({ flow: 'light', bbtC: 36.56, mucus: 'dry', source: 'health' }),
  ]);
});

it.each([
  ['the heaviest flow', 'flow', ['heavy', 'light'], 'heavy'],
  ['a stated flow over an unstated one', 'flow', ['light', 'unspecified'], 'light'],
  ['an unstated flow as medium', 'flow', ['unspecified'], 'medium'],
  ['the first temperature', 'bbtC', [36.4, 37.1], 36.4],
  ['only a temperature in range', 'bbtC', [97.8, 36.5], 36.5],
  ['a positive test over a negative one', 'ovulationTest', ['pos', 'neg'], 'pos'],
])('takes %s', (_, sign, values, taken) => {
  const [day] = importNew(...values.map((value) => ({ [sign]: value })));

  expect(day[sign]).toBe(taken);
});

it('makes no day from readings that say nothing', () => {
  expect(importNew({}, { flow: 'none' })).toEqual([]);
});

it.each([
  ['typed', aCycleDay({ flow: 'none' })],
  ['deleted', null],
  ['already imported', aCycleDay({ flow: 'heavy', source: 'health' })],
])('leaves alone a day that was %s', (_, stored) => {
  expect(importOver(stored, { flow: 'heavy' })).toEqual([]);
});

it('adds a new reading to an imported day, and keeps what it had', () => {
  const stored = aCycleDay({ bbtC: 36.5, source: 'health' });

  expect(importOver(stored, { mucus: 'creamy' })).toEqual([{ ...stored, mucus: 'creamy' }]);
});
