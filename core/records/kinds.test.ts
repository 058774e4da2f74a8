import { randomUUID } from 'node:crypto';

import { aCareEntry, aCycleDay, aMemory } from '../test/builders';
import { problemWithRecord, spaceFor } from './anyRecord';

const problemWith = (kind, data) => problemWithRecord(kind, randomUUID(), data);

it('accepts fields that it doesn’t know', () => {
  expect(problemWith('memory', aMemory({ mood: 'sleepy' }))).toBeNull();
});

it('names the range that a value is outside', () => {
  expect(problemWith('careEntry', aCareEntry({ ml: 401 }))).toBe('Enter a value from 1 to 400 ml');
});

it('refuses a private flag that is text', () => {
  expect(problemWith('memory', aMemory({ private: 'true' }))).toMatch(/private/);
});

it('refuses an eleventh photo', () => {
  const mediaIds = Array.from({ length: 11 }, () => randomUUID());

  expect(problemWith('memory', aMemory({ mediaIds }))).toBe('A memory holds up to 10 photos');
});

it.each(['2026-03-23T18:05:00', '2026-02-30T18:05:00Z', '2026-03-23'])(
  'refuses %s as an instant',
  (occurredAt) => {
    expect(problemWith('memory', aMemory({ occurredAt }))).toBe('Choose a date and time');
  },
);

it('refuses an end before the start', () => {
  const entry = aCareEntry({ start: '2026-03-23T10:00:00Z', end: '2026-03-23T09:59:00Z' });

  expect(problemWith('careEntry', entry)).toBe('The end can’t be before the start');
});

it('accepts an end that only reads earlier because the clocks went back', () => {
  const entry = aCareEntry({
    start: '2026-11-01T01:50:00-04:00',
    end: '2026-11-01T01:10:00-05:00',
  });

  expect(problemWith('careEntry', entry)).toBeNull();
});

it('refuses a cycle day filed under another date', () => {
  const problem = problemWithRecord('cycleDay', 'cycleDay:2025-05-02', aCycleDay());

  expect(problem).toBe('This id can’t belong to this cycleDay');
});

it('refuses a memory that takes the birth story’s id', () => {
  expect(problemWithRecord('memory', 'birthStory', aMemory())).toMatch(/id/);
});

it.each([
  ['a memory', 'shared', 'memory', aMemory()],
  ['a private memory', 'personal', 'memory', aMemory({ private: true })],
  ['a deleted memory', 'personal', 'memory', aMemory({ deletedAt: '2026-04-01T10:00:00Z' })],
  ['a private care entry', 'personal', 'careEntry', aCareEntry({ private: true })],
  ['a cycle day', 'personal', 'cycleDay', aCycleDay({ private: false })],
])('keeps %s in the %s space', (_, space, kind, data) => {
  expect(spaceFor(kind, data)).toBe(space);
});
