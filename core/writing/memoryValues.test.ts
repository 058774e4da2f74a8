import { chaptersOf } from '../family/chapters';
import { aMemory, bornOn } from '../test/builders';
import {
  blankValues,
  isBlank,
  letterDefaultsFor,
  memoryOf,
  valuesOf,
  withDate,
  withPhotoDate,
  withPhotos,
} from './memoryValues';

const chapters = chaptersOf(bornOn('2025-03-14'));
const firstMonth = chapters.find(({ id }) => id === 'month-1');
const letterDefaults = letterDefaultsFor('Juno', 'Sam');
const photo = { id: 'photo', width: 4, height: 3 };
const recording = { id: 'recording', durationMs: 1000, waveform: [] };
const bathTime = { takenAt: '2025-03-23T18:05:00+01:00', source: 'photo' };
const values = (type, fields = {}) => ({ ...blankValues(type), ...fields });

it('takes spaces alone for a blank memory', () => {
  expect(isBlank(values('letter', { title: ' ', text: '\n' }))).toBe(true);
});

it('saves the photos and the recording of a memory that became a letter', () => {
  const memory = memoryOf(values('letter', { photos: [photo], recording }), letterDefaults);

  expect(memory.mediaIds).toEqual(['photo', 'recording']);
});

it.each([
  ['photo', { text: 'Hello' }, 'moment'],
  ['photo', { recording }, 'voice'],
  ['voice', { photos: [photo] }, 'photo'],
  ['voice', { photos: [photo], recording }, 'voice'],
])('saves a %s memory holding %j as a %s', (type, fields, expected) => {
  expect(memoryOf(values(type, fields), letterDefaults).type).toBe(expected);
});

it('gives a letter the suggested greeting', () => {
  expect(memoryOf(values('letter'), letterDefaults).greeting).toBe('Dear Juno,');
});

it('gives a moment no greeting', () => {
  expect(memoryOf(values('moment'), letterDefaults).greeting).toBeUndefined();
});

it('adds no greeting to a saved letter that had none', () => {
  const opened = valuesOf(aMemory({ type: 'letter' }));

  expect(memoryOf(opened, letterDefaults).greeting).toBe('');
});

it('takes the date from the first photo that has one', () => {
  const dates = [null, bathTime, { ...bathTime, takenAt: '2025-06-01T10:00:00Z' }, null];

  const dated = dates.reduce(
    (sofar, date) => withPhotoDate(sofar, chapters, date),
    values('photo'),
  );

  expect(dated).toMatchObject({ occurredAt: bathTime.takenAt, dateSource: 'photo' });
});

it('keeps a date chosen by hand when a photo is added', () => {
  const chosen = values('photo', { dateSource: 'hand' });

  expect(withPhotoDate(chosen, chapters, bathTime)).toEqual(chosen);
});

it('lets go of a photo’s date when the last photo is removed', () => {
  const dated = withPhotoDate(values('photo', { photos: [photo] }), chapters, bathTime);

  expect(withPhotos(dated, []).occurredAt).not.toBe(bathTime.takenAt);
});

it('starts in the past chapter that it was opened from, and asks for the date', () => {
  expect(blankValues('moment', firstMonth)).toMatchObject({
    chapterId: 'month-1',
    dateSource: 'unknown',
  });
});

it('stores no chapter once the date leads to the chosen one', () => {
  const dated = withDate(blankValues('moment', firstMonth), chapters, bathTime.takenAt, 'hand');

  expect(dated.chapterId).toBeNull();
});

it('still asks for the date in a past chapter after the last photo is removed', () => {
  const withOne = withPhotos(blankValues('photo', firstMonth), [photo]);

  expect(withPhotos(withOne, []).dateSource).toBe('unknown');
});
