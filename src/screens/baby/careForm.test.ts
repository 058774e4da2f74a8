import { dayOf, instantAt } from '@plumlet/core/calendar/days';

import { careValues, withEnd, withStart } from './careForm';

const DAY = '2026-03-23';

beforeEach(() => jest.useFakeTimers({ now: Date.parse(instantAt(DAY, '07:00')) }));
afterEach(() => jest.useRealTimers());

const aNewEntry = (fields) => ({
  ...careValues(undefined, { day: DAY, units: 'metric' }),
  ...fields,
});

it('moves an end that nobody chose along with the start', () => {
  expect(withStart(aNewEntry(), instantAt(DAY, '03:00')).end).toBe(instantAt(DAY, '03:00'));
});

it('leaves a chosen end where it is', () => {
  const entry = aNewEntry({ start: instantAt(DAY, '03:00'), end: instantAt(DAY, '03:20') });

  expect(withStart(entry, instantAt(DAY, '02:50')).end).toBe(entry.end);
});

it('takes a bedtime of 19:30, entered in the morning, for last night’s', () => {
  const { start } = withStart(aNewEntry({ kind: 'sleep' }), instantAt(DAY, '19:30'));

  expect(start).toBe(instantAt('2026-03-22', '19:30'));
});

describe('a sleep from 19:30 to 06:00', () => {
  const lastNight = { start: instantAt('2026-03-22', '19:30'), end: instantAt(DAY, '06:00') };

  it.each(['07:00', '21:00'])('is last night’s when it is added at %s', (time) => {
    jest.setSystemTime(Date.parse(instantAt(DAY, time)));
    const begun = withStart(aNewEntry({ kind: 'sleep' }), instantAt(DAY, '19:30'));

    expect(withEnd(begun, instantAt(dayOf(begun.end), '06:00'))).toMatchObject(lastNight);
  });

  it('ends next morning when its end was picked first', () => {
    const [start, end] = ['05:00', '06:00'].map((time) => instantAt('2026-03-22', time));

    const entry = withStart(aNewEntry({ kind: 'sleep', start, end }), lastNight.start);

    expect(entry).toMatchObject(lastNight);
  });
});

it('doesn’t make a day-long feed of an end just before the start', () => {
  const [start, end] = ['14:00', '13:50'].map((time) => instantAt('2026-03-20', time));

  expect(withEnd(aNewEntry({ start, end: start }), end).end).toBe(end);
});

it('doesn’t offer the present as the end of a feed that has run for days', () => {
  const running = { kind: 'feed', feedType: 'breastL', start: instantAt('2026-03-20', '14:00') };

  expect(careValues(running, { day: DAY, units: 'metric' }).end).toBe(running.start);
});
