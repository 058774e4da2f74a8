import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { plusDays } from '../calendar/days';
import { chaptersOf } from '../family/chapters';
import { journalOf, journalsOf } from '../family/journals';

export const SEEDED = { seed: 20270107, numRuns: 200 };

export const anyDay = fc.integer({ min: 0, max: 2500 }).map((n) => plusDays('2024-01-01', n));

export const aPregnancy = (dueDate, fields = {}) => ({
  id: randomUUID(),
  dueDate,
  endedOn: null,
  ...fields,
});

export const familyDates = (fields = {}) => ({ birthDate: null, pregnancies: [], ...fields });

export const dueOn = (dueDate) => familyDates({ pregnancies: [aPregnancy(dueDate)] });

export const bornOn = (birthDate) => familyDates({ birthDate });

export const journalBornOn = (birthDate, fields = {}) => {
  const dates = familyDates({ birthDate, ...fields });
  return { dates, chapters: chaptersOf(dates) };
};

export const aMemory = (fields = {}) => ({
  type: 'moment',
  title: 'First bath',
  text: 'Outraged for a minute, then perfectly still.',
  mediaIds: [],
  chapterId: null,
  private: false,
  special: false,
  occurredAt: '2026-03-23T18:05:00+01:00',
  ...fields,
});

export const aCareEntry = (fields = {}) => ({
  kind: 'feed',
  start: '2026-03-23T02:10:00+01:00',
  end: null,
  feedType: 'bottle',
  ml: 120,
  diaper: null,
  note: '',
  ...fields,
});

export const aCycleDay = (fields = {}) => ({
  date: '2025-05-01',
  flow: 'medium',
  bbtC: null,
  mucus: null,
  ovulationTest: null,
  symptoms: [],
  note: '',
  source: 'manual',
  ...fields,
});

export const aBirthStory = (fields = {}) => ({
  bornAt: '2026-03-14T04:12:00+01:00',
  placeType: 'hospital',
  weightG: 3450,
  lengthCm: 51,
  text: 'You came just before the first birds.',
  mediaIds: [],
  ...fields,
});

/** The first child's, before anything is known of them. */
export const FIRST_JOURNAL = journalOf(journalsOf([]));

export const someLines = (memoryId, fields = {}) => ({
  memoryId,
  text: 'I held the towel.',
  writtenAt: '2026-03-24T21:30:00+01:00',
  ...fields,
});
