import { aPregnancy, bornOn, familyDates } from '../test/builders';
import { aBookMemory, aJournal, BIRTH_DATE } from './test/journals';
import { pagesOf, textOn } from './test/reading';

const CHEERFUL = 'What made us laugh';
const TICKED = { chapters: [{ id: 'pregnancy', included: true }] };

const pregnancies = [aPregnancy('2025-09-01', { endedOn: '2025-03-01' })];
const scan = aBookMemory({ occurredAt: '2025-02-01T12:00:00+01:00' });
const walkAfterwards = aBookMemory({ occurredAt: '2025-04-01T12:00:00+02:00' });
const textOf = (memories, fields) => textOn(pagesOf(aJournal(memories, fields)));

describe('ruled pages', () => {
  it('suggest nothing in the book of a pregnancy that ended', () => {
    expect(textOf([scan], { dates: familyDates({ pregnancies }), draft: TICKED })).not.toContain(
      CHEERFUL,
    );
  });

  it('suggest nothing while the tree rests', () => {
    const dates = { ...bornOn(BIRTH_DATE), restingSince: '2026-04-20' };

    expect(textOf([aBookMemory()], { dates })).not.toContain(CHEERFUL);
  });

  it('have their headings in a later baby’s book that leaves the loss out', () => {
    const dates = familyDates({ pregnancies, birthDate: BIRTH_DATE });

    expect(textOf([scan, walkAfterwards, aBookMemory()], { dates })).toContain(CHEERFUL);
  });
});

describe('the name from a pregnancy that ended', () => {
  const dates = familyDates({ pregnancies });

  it('is left out with its chapter', () => {
    expect(textOf([scan], { dates })).not.toContain('Zoë');
  });

  it('is printed once its chapter is ticked', () => {
    expect(textOf([scan], { dates, draft: TICKED })).toContain('Zoë');
  });
});
