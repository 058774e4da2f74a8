import { letterPartsOf } from '../records/memory';
import { aMemory, journalBornOn } from '../test/builders';
import {
  blankValues,
  isBlank,
  letterDefaultsFor,
  memoryOf,
  valuesOf,
  withDate,
  withPhotoDates,
  withPhotos,
} from './memoryValues';

const journal = journalBornOn('2025-03-14');
const { chapters } = journal;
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

describe('a saved letter that is switched to Moment', () => {
  const letter = valuesOf(aMemory({ type: 'letter', greeting: 'Dearest,', signOff: 'Mama' }));
  const moment = memoryOf({ ...letter, type: 'moment' }, letterDefaults);

  it('shows no greeting or sign-off', () => {
    expect(letterPartsOf(moment)).toEqual({ greeting: '', signOff: '' });
  });

  it('has them again when it is switched back', () => {
    const again = memoryOf({ ...valuesOf(moment), type: 'letter' }, letterDefaults);

    expect(letterPartsOf(again)).toEqual({ greeting: 'Dearest,', signOff: 'Mama' });
  });
});

describe('the date of a memory with photos', () => {
  const august = { takenAt: '2025-08-09T10:00:00Z', source: 'photo' };
  const december = { takenAt: '2025-12-24T12:00:00Z', source: 'fileName' };
  const reset = { takenAt: '2000-01-01T00:00:12Z', source: 'photo' };

  function addPhoto(sofar, date, index) {
    const id = `photo-${index}`;
    const added = withPhotos(sofar, journal, [...sofar.photos, { ...photo, id }]);
    return withPhotoDates(added, journal, id, date ? [date] : []);
  }
  const takenOn = (...dates) => dates.reduce(addPhoto, values('photo'));
  const withoutFirst = (dated) => withPhotos(dated, journal, dated.photos.slice(1));

  it('comes from the first photo that has one to trust', () => {
    expect(takenOn(null, reset, august, december, null).occurredAt).toBe(august.takenAt);
  });

  it('comes from the next photo when the first is removed', () => {
    expect(withoutFirst(takenOn(august, december))).toMatchObject({
      occurredAt: december.takenAt,
      dateSource: 'fileName',
    });
  });

  it('is asked for when only an undated photo is left', () => {
    expect(withoutFirst(takenOn(august, null)).dateSource).toBe('unknown');
  });

  it('goes with the last photo', () => {
    expect(withoutFirst(takenOn(august)).occurredAt).not.toBe(august.takenAt);
  });

  it('stays as the parent chose it while photos come and go', () => {
    const chosen = withDate(values('photo'), chapters, bathTime.takenAt, 'hand');

    expect(withoutFirst([august, december].reduce(addPhoto, chosen)).occurredAt).toBe(
      bathTime.takenAt,
    );
  });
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
  const withOne = withPhotos(blankValues('photo', firstMonth), journal, [photo]);

  expect(withPhotos(withOne, journal, []).dateSource).toBe('unknown');
});
