import { journalsOf } from '../family/journals';
import { aMemory } from '../test/builders';
import { agoText, canLookBackOn } from './lookingBack';

const BEN = '7b0c1f0e-5a55-4c0b-9d57-3f6f4f0a1b01';
const BORN = { birthDate: '2026-03-14' };

const record = (kind, id, data) => ({ kind, id, data, space: 'shared', authorId: null });
const on = (day, fields) => aMemory({ occurredAt: `${day}T12:00:00+01:00`, ...fields });

it.each([
  ['2027-01-31', '2027-02-28', 'A month ago today'],
  ['2028-02-29', '2029-02-28', 'A year ago today'],
  ['2026-01-08', '2027-03-08', '14 months ago today'],
  ['2025-03-08', '2027-03-08', '2 years ago today'],
  ['2025-02-08', '2027-03-08', '2 years, 1 month ago today'],
])('calls %s, on %s, "%s"', (day, today, text) => {
  expect(agoText(day, today)).toBe(text);
});

it.each([
  ['is private', { private: true }],
  ['was deleted', { deletedAt: '2026-04-01T10:00:00Z' }],
  ['the app kept as a copy', { keptFromId: 'birthStory' }],
])('leaves out a memory that %s', (_why, fields) => {
  expect(canLookBackOn(journalsOf([]), aMemory(fields))).toBe(false);
});

describe('while trying again after a pregnancy that ended', () => {
  const ended = { dueDate: '2026-09-01', endedOn: '2026-03-01', tryingAgain: true };
  const journals = journalsOf([record('pregnancy', 'pregnancy', ended)]);

  it.each([
    ['from before it', false, on('2025-08-01')],
    ['from its weeks', false, on('2026-02-01')],
    ['put in its chapter later', false, on('2026-06-01', { chapterId: 'pregnancy' })],
    ['from afterwards', true, on('2026-06-01')],
  ])('a memory %s comes back: %s', (_which, comesBack, memory) => {
    expect(canLookBackOn(journals, memory)).toBe(comesBack);
  });
});

describe('while a twin rests', () => {
  const journals = journalsOf([
    record('child', 'child', BORN),
    record('child', BEN, { ...BORN, journalId: 'child', restingSince: '2026-05-01' }),
  ]);

  it.each([
    ['from their days together', false, on('2026-05-01', { childIds: ['child'] })],
    ['about that twin alone', false, on('2026-06-01', { childIds: [BEN] })],
    ['from afterwards', true, on('2026-05-02', { childIds: ['child', BEN] })],
  ])('a memory %s comes back: %s', (_which, comesBack, memory) => {
    expect(canLookBackOn(journals, memory)).toBe(comesBack);
  });
});

describe('while a sibling rests', () => {
  const journals = journalsOf([
    record('child', 'child', { birthDate: '2024-01-05' }),
    record('child', BEN, { ...BORN, restingSince: '2026-05-01' }),
  ]);

  it.each([
    ['about both', false, on('2026-06-01', { childIds: ['child', BEN] })],
    ['about the other alone', true, on('2026-04-01', { childIds: ['child'] })],
  ])('a memory %s comes back: %s', (_which, comesBack, memory) => {
    expect(canLookBackOn(journals, memory)).toBe(comesBack);
  });
});
