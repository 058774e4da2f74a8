import fc from 'fast-check';

import { dayOf } from '../calendar/days';
import { SEEDED } from '../test/builders';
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

const plan = (photos, { kept = [], dates = [] } = {}) =>
  planCatchUp(photos, new Set(kept), new Map(dates));
const groupsOf = ({ memories }) => memories.map(({ photos }) => photos);

it('makes a memory of each day, with its photos in the order they were taken', () => {
  const [night, next, morning] = ['03 23:59', '04 00:01', '03 08:00'].map((time) =>
    aPhoto(`2026:01:${time}:00`),
  );

  expect(groupsOf(plan([night, next, morning]))).toEqual([[morning, night], [next]]);
});

it('shares a day of 21 photos evenly among three memories', () => {
  const photos = Array.from({ length: 21 }, () => aPhoto('2026:01:03 10:00:00'));

  expect(groupsOf(plan(photos)).map(({ length }) => length)).toEqual([7, 7, 7]);
});

it('skips a photo that the journal has under another name', () => {
  const [original, copy] = ['IMG_1.jpg', 'Copy.jpg'].map((fileName) =>
    aPhoto('2026:01:03 10:00:00', { fileName, fileSize: 5 }),
  );

  expect(plan([copy], { kept: [original.fingerprint] })).toMatchObject({
    memories: [],
    duplicateCount: 1,
  });
});

it('takes a photo that was picked twice once', () => {
  const photo = aPhoto('2026:01:03 10:00:00');

  expect(groupsOf(plan([photo, photo]))).toEqual([[photo]]);
});

it('tells apart two undated photos of the same size', () => {
  const photos = ['a.jpg', 'b.jpg'].map((fileName) => aPhoto(undefined, { fileName, fileSize: 5 }));

  expect(plan(photos).undated).toEqual(photos);
});

it('puts a photo that was given a date with the others of that day', () => {
  const [dated, undated] = [aPhoto('2026:01:03 10:00:00'), aPhoto()];

  const planned = plan([undated, dated], {
    dates: [[undated.fingerprint, '2026-01-03T12:00:00Z']],
  });

  expect(groupsOf(planned)).toEqual([[dated, undated]]);
});

describe('the plan for any photos', () => {
  const anyPhotos = fc
    .array(fc.integer({ min: 10, max: 14 }), { maxLength: 120, size: 'max' })
    .map((days) => days.map((day) => aPhoto(`2026:01:${day} 10:00:00`)));
  const forAnyPhotos = (check) =>
    fc.assert(fc.property(anyPhotos, check), { ...SEEDED, numRuns: 50 });
  const urisOf = (photos) => photos.map(({ uri }) => uri).sort();

  it('places every photo once', () => {
    forAnyPhotos((photos) => {
      expect(urisOf(groupsOf(plan(photos)).flat())).toEqual(urisOf(photos));
    });
  });

  it('dates each memory with the day of its photos', () => {
    forAnyPhotos((photos) => {
      for (const memory of plan(photos).memories) {
        const days = new Set(memory.photos.map(({ date }) => dayOf(date.takenAt)));

        expect([...days]).toEqual([dayOf(memory.occurredAt)]);
      }
    });
  });

  it('gives no memory more than ten photos', () => {
    forAnyPhotos((photos) => {
      expect(groupsOf(plan(photos)).filter(({ length }) => length > 10)).toEqual([]);
    });
  });
});
