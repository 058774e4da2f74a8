import { dateWordsFor } from '../calendar/wording';
import { careEntrySchema } from '../records/logs';
import { entryAddedBy } from './actions';
import { stoppedAt } from './timers';
import { careTitle, statusText } from './wording';

function entry(action, at, end, ml) {
  const added = entryAddedBy({ action, at, ml });
  return careEntrySchema.validateSync(end ? stoppedAt(added, end) : added);
}

it.each([
  ['sleep', '2026-10-24T22:00:00+02:00', '2026-10-25T06:00:00+01:00', 'Sleep, 9 h'],
  ['left', '2026-11-01T01:50:00-04:00', '2026-11-01T01:10:00-05:00', 'Left breast, 20 min'],
  ['sleep', '2026-03-22T23:30:00+01:00', '2026-03-23T00:20:00+01:00', 'Sleep, 50 min'],
  ['nap', '2026-03-23T13:00:00+01:00', null, 'Nap, still going'],
  ['nap', '2026-03-23T13:00:00+01:00', '2026-03-23T13:00:00+01:00', 'Nap'],
  ['both', '2026-03-23T13:00:00+01:00', null, 'Wet and dirty diaper'],
])('titles "%s" from %s to %s as "%s"', (action, start, end, title) => {
  expect(careTitle(entry(action, start, end), 'metric')).toBe(title);
});

it('gives a bottle in the reader’s units', () => {
  const bottle = entry('bottle', '2026-03-23T02:10:00+01:00', null, 118);

  expect(careTitle(bottle, 'imperial')).toBe('Bottle, 4 fl oz');
});

it.each([
  ['Fed 02:10, left', 'left', '2026-03-23T02:10:00+01:00', '2026-03-23T02:25:00+01:00'],
  ['Feeding since 02:10, right', 'right', '2026-03-23T02:10:00+01:00', null],
  ['Changed yesterday 23:40, wet', 'wet', '2026-03-22T23:40:00+01:00', null],
  ['Fed 1 March 12:00, solids', 'solids', '2026-03-01T12:00:00+01:00', null],
  ['Asleep since 13:00', 'nap', '2026-03-23T13:00:00+01:00', null],
  ['Slept 13:00', 'nap', '2026-03-23T13:00:00+01:00', '2026-03-23T13:00:00+01:00'],
  ['Woke 06:00', 'sleep', '2026-03-22T19:30:00+01:00', '2026-03-23T06:00:00+01:00'],
])('tells of the last entry as "%s"', (text, action, start, end) => {
  const now = '2026-03-23T14:00:00+01:00';

  expect(statusText(entry(action, start, end), 'metric', now, dateWordsFor({}))).toBe(text);
});

it('doesn’t call the same night yesterday', () => {
  const diaper = entry('wet', '2026-03-22T23:40:00+01:00', null);
  const now = '2026-03-23T01:00:00+01:00';

  expect(statusText(diaper, 'metric', now, dateWordsFor({}))).toBe('Changed 23:40, wet');
});
