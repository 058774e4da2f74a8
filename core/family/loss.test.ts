import { FIRST_CHILD_ID } from '../records/ids';
import { aMemory } from '../test/builders';
import { firstsFor } from '../writing/firsts';
import { ageLabel } from './ageLabel';
import { chapterOn } from './chapters';
import { belongsToEndedPregnancy } from './endedPregnancy';
import { journalsOf } from './journals';
import { agesIn, journalLabel } from './labels';
import { isResting } from './stage';

const [BEN, ENDED, NEXT] = [1, 2, 3].map((n) => `00000000-0000-4000-8000-00000000000${n}`);

const shared = (kind, id, data) => ({ kind, id, data, space: 'shared', authorId: null });
const noonOn = (day) => `${day}T12:00:00+01:00`;

describe('a sibling’s pregnancy from 1 January to 1 June 2026', () => {
  const family = [
    shared('child', FIRST_CHILD_ID, { name: 'Ada', birthDate: '2024-05-01' }),
    shared('child', BEN, { name: 'Ben' }),
    shared('pregnancy', ENDED, { journalId: BEN, dueDate: '2026-10-08', endedOn: '2026-06-01' }),
  ];
  const next = shared('pregnancy', NEXT, { journalId: BEN, dueDate: '2027-08-01' });
  const journals = journalsOf([...family, next]);
  const belongs = (kind, data) => belongsToEndedPregnancy(journals, { kind, data });
  const memoryOn = (day, fields) =>
    aMemory({ childIds: [BEN], occurredAt: noonOn(day), ...fields });
  const logOn = (day, fields) => ({ childId: BEN, start: noonOn(day), ...fields });

  it.each([
    ['a memory of its last day', 'memory', memoryOn('2026-06-01')],
    [
      'a later memory put in its chapter',
      'memory',
      memoryOn('2027-01-01', { otherChapterIds: [`pregnancy:${BEN}`] }),
    ],
    [
      'a memory that is about Ada too',
      'memory',
      memoryOn('2026-05-01', { childIds: [FIRST_CHILD_ID, BEN] }),
    ],
    ['a contraction after its last day', 'contraction', logOn('2026-06-04')],
    ['a weight from those months', 'weightEntry', { date: '2026-05-01' }],
  ])('has %s', (_name, kind, data) => {
    expect(belongs(kind, data)).toBe(true);
  });

  it.each([
    ['a memory of the next day', 'memory', memoryOn('2026-06-02')],
    ['a memory about Ada alone', 'memory', memoryOn('2026-05-01', { childIds: [FIRST_CHILD_ID] })],
    ['the next pregnancy’s kicks', 'kickSession', logOn('2027-04-01')],
    [
      'kicks that name the next pregnancy, whatever their day',
      'kickSession',
      logOn('2026-06-01', { pregnancyId: NEXT }),
    ],
  ])('doesn’t have %s', (_name, kind, data) => {
    expect(belongs(kind, data)).toBe(false);
  });

  it('doesn’t put the next baby’s name on its memories', () => {
    expect(agesIn(journals, memoryOn('2026-03-01'))).toBe('Week 9');
  });

  it('isn’t shelved as a wait for the next baby', () => {
    expect(chapterOn(journals[1].chapters, '2026-03-01').part).toBe('earlier');
  });

  it.each(['2025-12-01', '2026-03-01', '2026-07-01'])('suggests no firsts on %s', (day) => {
    expect(firstsFor(chapterOn(journals[1].chapters, day))).toEqual([]);
  });

  it('isn’t called the next chapter while it rests', () => {
    const resting = journalsOf(family);

    expect(journalLabel(resting[1], resting)).toBe('Held close');
  });

  it('keeps the words that were written for its weeks', () => {
    const words = shared('chapterDetails', `chapter:weeks-1-13:${BEN}`, { opening: 'Our secret.' });

    const [, { chapters }] = journalsOf([...family, words]);

    expect(chapterOn(chapters, '2026-03-01').opening).toBe('Our secret.');
  });

  it('shows those words beside an opening of its own', () => {
    const words = shared('chapterDetails', `chapter:weeks-1-13:${BEN}`, { opening: 'Our secret.' });
    const { id } = chapterOn(journalsOf(family)[1].chapters, '2026-03-01');
    const own = shared('chapterDetails', `chapter:${id}`, { opening: 'For you.' });

    const [, { chapters }] = journalsOf([...family, words, own]);

    expect(chapterOn(chapters, '2026-03-01').strayWords).toMatchObject([{ text: 'Our secret.' }]);
  });
});

describe('a tree that has rested since 20 April 2026', () => {
  const [{ dates, chapters }] = journalsOf([
    shared('child', FIRST_CHILD_ID, { birthDate: '2026-03-14', restingSince: '2026-04-20' }),
  ]);

  it('keeps the age of that day', () => {
    expect(ageLabel(dates, '2026-04-20')).toBe('5 weeks old');
  });

  it('has no age after it', () => {
    expect(ageLabel(dates, '2026-04-21')).toBeNull();
  });

  it('has one chapter for all that comes after', () => {
    expect(chapters.slice(-2)).toMatchObject([
      { id: 'month-2', to: '2026-04-20' },
      { title: 'With love, always', from: '2026-04-21' },
    ]);
  });
});

describe('twins', () => {
  const pregnancy = shared('pregnancy', NEXT, { dueDate: '2026-10-08' });
  const twins = (first, second) =>
    journalsOf([
      pregnancy,
      shared('child', FIRST_CHILD_ID, first),
      shared('child', BEN, { journalId: FIRST_CHILD_ID, position: 1, ...second }),
    ])[0];

  it('keep a growing tree when one rests', () => {
    const born = { birthDate: '2026-10-01' };

    const { dates } = twins(born, { ...born, restingSince: '2026-10-02' });

    expect(ageLabel(dates, '2026-10-04')).toBe('3 days old');
  });

  it('have an ended pregnancy when each parent let a different one rest', () => {
    const { dates } = twins({ restingSince: '2026-05-01' }, { restingSince: '2026-05-02' });

    expect(isResting(dates)).toBe(true);
  });
});

it('doesn’t take a pregnancy that ended long before a birth for that birth’s', () => {
  const [{ dates }] = journalsOf([
    shared('pregnancy', ENDED, { dueDate: '2025-01-10', endedOn: '2024-07-01' }),
    shared('child', FIRST_CHILD_ID, { birthDate: '2026-03-14' }),
  ]);

  expect(isResting(dates)).toBe(false);
});
