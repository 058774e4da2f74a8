import fc from 'fast-check';

import { dateWordsFor } from '../calendar/wording';
import { aMemory, anyDay, aPregnancy, bornOn, dueOn, familyDates, SEEDED } from '../test/builders';
import { chapterDates, chapterOfMemory, chapterOn, chaptersOf } from './chapters';

const labelOn = (dates, day) => chapterOn(chaptersOf(dates), day).label;

const anyFamily = fc.record({
  birthDate: fc.option(anyDay),
  restingSince: fc.option(anyDay, { freq: 2 }),
  pregnancies: fc.array(fc.record({ id: fc.uuid(), dueDate: anyDay, endedOn: fc.option(anyDay) }), {
    maxLength: 3,
  }),
});

it('puts every date in exactly one chapter, for any due and birth dates', () => {
  fc.assert(
    fc.property(anyFamily, fc.array(anyDay), (dates, days) => {
      const chapters = chaptersOf(dates);
      const edges = chapters.flatMap(({ from, to }) => [from, to]);
      for (const day of [...days, ...edges]) {
        expect(chapters.filter(({ from, to }) => from <= day && day <= to)).toHaveLength(1);
      }
    }),
    SEEDED,
  );
});

it('gives every chapter its own id', () => {
  fc.assert(
    fc.property(anyFamily, (dates) => {
      const ids = chaptersOf(dates).map(({ id }) => id);
      expect(new Set(ids).size).toBe(ids.length);
    }),
    SEEDED,
  );
});

it.each([
  ['2026-01-30', 'From week 28'],
  ['2026-01-31', 'Birth'],
  ['2026-02-01', 'Month 1'],
  ['2026-02-27', 'Month 1'],
  ['2026-02-28', 'Month 2'],
  ['2027-01-30', 'Month 12'],
  ['2027-01-31', 'Months 13–15'],
  ['2029-01-30', 'Months 34–36'],
  ['2029-01-31', 'Later'],
])('files %s under "%s" for a baby born on 31 January 2026', (day, label) => {
  expect(labelOn(bornOn('2026-01-31'), day)).toBe(label);
});

it.each([
  ['2025-12-31', 'Trying'],
  ['2026-01-01', 'Weeks 1–13'],
  ['2026-04-01', 'Weeks 1–13'],
  ['2026-04-02', 'Weeks 14–27'],
  ['2026-07-08', 'Weeks 14–27'],
  ['2026-07-09', 'From week 28'],
])('files %s under "%s" for a baby due on 8 October 2026', (day, label) => {
  expect(labelOn(dueOn('2026-10-08'), day)).toBe(label);
});

it('goes from weeks 14–27 straight to the birth for a baby born in week 26', () => {
  const dates = { ...dueOn('2026-10-08'), birthDate: '2026-06-28' };

  const topics = chaptersOf(dates).map(({ topic }) => topic);

  expect(topics.slice(0, 5)).toEqual(['trying', 'weeks-1-13', 'weeks-14-27', 'birth', 'month-1']);
});

it('keeps an ended pregnancy in a chapter apart from a later one', () => {
  const pregnancies = [
    aPregnancy('2026-10-08', { endedOn: '2026-03-01' }),
    aPregnancy('2027-04-01'),
  ];

  const ids = chaptersOf(familyDates({ pregnancies })).map(({ id }) => id);

  expect(ids.slice(0, 4)).toEqual(['trying', 'pregnancy', 'between', 'weeks-1-13:2']);
});

it('describes a chapter’s dates', () => {
  const firstMonth = chapterOn(chaptersOf(bornOn('2026-03-14')), '2026-03-20');

  expect(chapterDates(firstMonth, dateWordsFor({}))).toBe('15 March – 13 April 2026');
});

describe('a memory’s chapter', () => {
  const chapters = chaptersOf(bornOn('2026-11-03'));

  it('follows the day where it happened, not the day in UTC', () => {
    const memory = aMemory({ occurredAt: '2026-11-03T00:30:00+01:00' });

    expect(chapterOfMemory(chapters, memory).id).toBe('birth');
  });

  it('is the one chosen by hand', () => {
    expect(chapterOfMemory(chapters, aMemory({ chapterId: 'month-4' })).id).toBe('month-4');
  });

  it('goes back to the date’s when the chosen one no longer exists', () => {
    const memory = aMemory({ chapterId: 'between', occurredAt: '2026-11-05T09:00:00+01:00' });

    expect(chapterOfMemory(chapters, memory).id).toBe('month-1');
  });
});
