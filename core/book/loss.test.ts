import { aPregnancy, bornOn, familyDates } from '../test/builders';
import { wordless } from './test/families';
import { aBookMemory, aJournal, aPhoto, BIRTH_DATE } from './test/journals';
import { itemsOf, pagesOf, textOn, volumeOf } from './test/reading';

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

describe('a later baby’s book, with an ended pregnancy ticked', () => {
  const aFirst = (title, occurredAt) =>
    aBookMemory({ title, first: true, occurredAt, photos: [aPhoto({ id: title })] });
  const memories = [
    aFirst('The scan', scan.data.occurredAt),
    ...['Bath', 'Smile', 'Bus'].map((title) => aBookMemory({ title, first: true })),
  ];
  const dates = familyDates({ pregnancies, birthDate: BIRTH_DATE });
  const volumeWith = (draft) =>
    volumeOf(aJournal(memories, { dates, draft: { ...TICKED, ...draft } }));

  it('takes no cover photo from it', () => {
    expect(itemsOf('photo', volumeWith({}).cover)).toEqual([]);
  });

  it('has one on the cover that the parent chose', () => {
    const { cover } = volumeWith({ coverPhotoId: 'The scan' });

    expect(itemsOf('photo', cover)).toMatchObject([{ photoId: 'The scan' }]);
  });

  it('doesn’t list its firsts as the baby’s', () => {
    const firsts = volumeWith({}).pages.find(({ kind }) => kind === 'firsts');

    expect(textOn(firsts)).not.toContain('The scan');
  });
});

describe('the book of a child who died', () => {
  const dates = { ...bornOn(BIRTH_DATE), restingSince: '2026-04-20' };
  const memories = [
    wordless(5, [aPhoto({ id: 'together' })]),
    wordless(365, [aPhoto({ id: 'afterwards' })]),
  ];
  const { cover, pages } = volumeOf(aJournal(memories, { dates }));

  it('takes its cover photo from their life', () => {
    expect(itemsOf('photo', cover)).toMatchObject([{ photoId: 'together' }]);
  });

  it('announces no birthday', () => {
    expect(textOn(pages)).not.toContain('birthday');
  });
});
