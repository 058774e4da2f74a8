import fc from 'fast-check';

import { dayOf } from '../calendar/days';
import { journalBornOn, SEEDED } from '../test/builders';
import {
  chosenMemories,
  clearDates,
  confirmDates,
  datedTogether,
  giveDate,
  moveDay,
  NO_CHOICES,
  toggleDay,
  togglePhoto,
} from './catchUpChoices';
import { pickedPhoto } from './pickedPhoto';
import { planCatchUp } from './planCatchUp';

let count = 0;
const aPhoto = (DateTimeOriginal, file = {}) =>
  pickedPhoto({
    uri: `photo-${++count}`,
    width: 4,
    height: 3,
    fileSize: count,
    exif: { DateTimeOriginal },
    ...file,
  });

const journal = journalBornOn('2025-12-14');
const plan = (photos, { kept = [], choices = NO_CHOICES } = {}) =>
  planCatchUp(photos, { journal, inJournal: new Set(kept), givenDates: choices.givenDates });
const urisOf = (photos) => photos.map(({ uri }) => uri);
const memoriesOf = (photos, { kept, choices = NO_CHOICES } = {}) =>
  chosenMemories(plan(photos, { kept, choices }).days, choices);
const groupsOf = (photos, known) => memoriesOf(photos, known).map((each) => urisOf(each.photos));
const daysOf = (photos, choices) =>
  memoriesOf(photos, { choices }).map(({ occurredAt }) => dayOf(occurredAt));
const atTimes = (...times) => times.map((time) => aPhoto(`2026:01:03 ${time}`));

it('makes a memory of each day, with its photos in the order they were taken', () => {
  const [night, next, morning] = ['03 23:59', '04 00:01', '03 08:00'].map((time) =>
    aPhoto(`2026:01:${time}:00`),
  );

  expect(groupsOf([night, next, morning])).toEqual([[morning.uri, night.uri], [next.uri]]);
});

it('shares a day of 21 photos evenly among three memories', () => {
  const photos = Array.from({ length: 21 }, (_, n) => aPhoto(`2026:01:03 10:${10 + n}:00`));

  expect(groupsOf(photos).map(({ length }) => length)).toEqual([7, 7, 7]);
});

it('skips a photo that the journal has under another name', () => {
  const [original, copy] = ['IMG_1.jpg', 'Copy.jpg'].map((fileName) =>
    aPhoto('2026:01:03 10:00:00', { fileName, fileSize: 5 }),
  );

  expect(plan([copy], { kept: [original.fingerprint] })).toMatchObject({
    days: [],
    duplicateCount: 1,
  });
});

it('tells apart two undated photos of the same size', () => {
  const [a, b] = ['a.jpg', 'b.jpg'].map((fileName) => aPhoto(undefined, { fileName, fileSize: 5 }));

  expect(plan([a, b], { kept: [a.fingerprint] }).undated).toEqual([b]);
});

describe('a burst', () => {
  const shots = atTimes('10:00:00', '10:00:00', '10:00:02', '10:00:04');

  it('offers its first shot', () => {
    const later = aPhoto('2026:01:03 10:00:30');

    expect(groupsOf([...shots, later])).toEqual([[shots[0].uri, later.uri]]);
  });

  it('brings in another shot that was ticked', () => {
    const choices = togglePhoto(NO_CHOICES, plan(shots).days[0].photos[2]);

    expect(groupsOf(shots, { choices })).toEqual([[shots[0].uri, shots[2].uri]]);
  });

  it('offers no more once the journal has one of its shots', () => {
    expect(groupsOf(shots, { kept: [shots[2].fingerprint] })).toEqual([]);
  });

  it('isn’t made of an album that a messenger saved within a second', () => {
    const album = [1, 2, 3].map((n) =>
      aPhoto(undefined, { fileName: `signal-2026-01-03-181502_${n}.jpg` }),
    );

    expect(groupsOf(album)).toEqual([urisOf(album)]);
  });
});

describe('a parent’s choices', () => {
  const [first, second] = atTimes('10:00:00', '11:00:00');
  const undated = aPhoto();
  const photos = [first, second, undated];
  const [day] = plan(photos).days;
  const withoutFirst = togglePhoto(NO_CHOICES, day.photos[0]);

  it('leave out a single photo', () => {
    expect(groupsOf(photos, { choices: withoutFirst })).toEqual([[second.uri]]);
  });

  it('hold within a day that is unticked and ticked again', () => {
    const choices = toggleDay(toggleDay(withoutFirst, day), day);

    expect(groupsOf(photos, { choices })).toEqual([[second.uri]]);
  });

  it('tick a whole day whose photos were unticked one by one', () => {
    const choices = toggleDay(day.photos.reduce(togglePhoto, NO_CHOICES), day);

    expect(groupsOf(photos, { choices })).toEqual([[first.uri, second.uri]]);
  });

  it('put a photo that was given a date with the others of that day', () => {
    const choices = giveDate(NO_CHOICES, [undated], day.day);

    expect(groupsOf(photos, { choices })).toEqual([urisOf(photos)]);
  });

  it('bring in a photo that was dated to an unticked day', () => {
    const choices = giveDate(toggleDay(NO_CHOICES, day), [undated], day.day);

    expect(groupsOf(photos, { choices })).toEqual([[undated.uri]]);
  });

  it('move a day’s photos with their times', () => {
    const [memory] = memoriesOf(photos, { choices: moveDay(NO_CHOICES, day, '2026-02-07') });

    expect(memory.occurredAt).toMatch(/^2026-02-07T10:00:00/);
  });

  it('move them back', () => {
    const choices = clearDates(moveDay(NO_CHOICES, day, '2026-02-07'), day);

    expect(daysOf(photos, choices)).toEqual([day.day]);
  });

  it('confirm a date that looked like a reset clock’s', () => {
    const wedding = [aPhoto('2019:01:19 15:00:00')];

    expect(daysOf(wedding, confirmDates(NO_CHOICES, plan(wedding).undated))).toEqual([
      '2019-01-19',
    ]);
  });

  it('keep together the photos that were given one date', () => {
    const scans = [aPhoto(), aPhoto()];
    const choices = giveDate(giveDate(NO_CHOICES, [undated], '2026-01-05'), scans, '2026-01-09');

    expect(datedTogether(choices, [undated, ...scans])).toEqual(scans);
  });
});

describe('the plan for any photos', () => {
  const anyPhotos = fc
    .array(fc.integer({ min: 10, max: 12 }), { maxLength: 50, size: 'max' })
    .map((days) => days.map((day, n) => aPhoto(`2026:01:${day} 10:${10 + n}:00`)));
  const forAnyPhotos = (check) =>
    fc.assert(fc.property(anyPhotos, check), { ...SEEDED, numRuns: 50 });

  it('places every photo once', () => {
    forAnyPhotos((photos) => {
      expect(groupsOf(photos).flat().sort()).toEqual(urisOf(photos).sort());
    });
  });

  it('dates each memory with the day of its photos', () => {
    forAnyPhotos((photos) => {
      for (const memory of memoriesOf(photos)) {
        const days = new Set(memory.photos.map(({ dates }) => dayOf(dates[0].takenAt)));

        expect([...days]).toEqual([dayOf(memory.occurredAt)]);
      }
    });
  });

  it('gives no memory more than ten photos', () => {
    forAnyPhotos((photos) => {
      expect(groupsOf(photos).filter(({ length }) => length > 10)).toEqual([]);
    });
  });
});
