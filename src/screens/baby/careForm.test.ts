import { instantAt } from '@plumlet/core/calendar/days';

import { careValues, withStart } from './careForm';

const DAY = '2026-03-23';

beforeEach(() => jest.useFakeTimers({ now: Date.parse(instantAt(DAY, '07:00')) }));
afterEach(() => jest.useRealTimers());

const aNewEntry = (fields) => ({ ...careValues(undefined, DAY, 'metric'), ...fields });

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
