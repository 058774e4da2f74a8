import { FIRST_CHILD_ID } from '../records/ids';
import { chapterOfMemory, chooseChapter } from './chapters';
import { journalsOf, journalsOfMemory } from './journals';
import { agesIn, namesAndAgesIn } from './labels';

const [BEN, CLEO] = [1, 2].map((number) => `00000000-0000-4000-8000-00000000000${number}`);

const shared = (kind, id, data) => ({ kind, id, data, space: 'shared', authorId: null });
const child = (id, data) => shared('child', id, data);
const ada = child(FIRST_CHILD_ID, { name: 'Ada', birthDate: '2025-05-01' });
const ben = child(BEN, { name: 'Ben', birthDate: '2027-01-01' });

describe('a sibling', () => {
  it('changes nothing in the first child’s journal', () => {
    const pregnancy = shared('pregnancy', CLEO, { journalId: BEN, dueDate: '2027-01-05' });

    const [first] = journalsOf([ada, ben, pregnancy]);

    expect(first).toEqual(journalsOf([ada])[0]);
  });

  it('inherits no chapter’s title', () => {
    const title = shared('chapterDetails', 'chapter:month-1', { title: 'Ada’s own' });

    const [, second] = journalsOf([ada, ben, title]);

    expect(second.chapters.map((chapter) => chapter.title)).not.toContain('Ada’s own');
  });

  it('comes first when they are the elder', () => {
    const elder = child(BEN, { name: 'Ben', birthDate: '2023-01-01' });

    expect(journalsOf([ada, elder]).map(({ babyName }) => babyName)).toEqual(['Ben', 'Ada']);
  });
});

describe('triplets', () => {
  const triplet = (id, name, position) => child(id, { name, position, journalId: FIRST_CHILD_ID });

  it('share one journal, in their order', () => {
    const journals = journalsOf([ada, triplet(BEN, 'Ben', 2), triplet(CLEO, 'Cleo', 1)]);

    expect(journals).toMatchObject([{ babyName: 'Ada, Cleo and Ben' }]);
  });
});

describe('a memory', () => {
  const journals = journalsOf([ada, ben]);
  const ofBoth = { childIds: [BEN, FIRST_CHILD_ID], occurredAt: '2027-01-04T10:00:00Z' };

  it.each([[undefined], [[]], [[CLEO]]])('that names %j is the first child’s', (childIds) => {
    expect(journalsOfMemory(journals, { childIds })).toMatchObject([{ babyName: 'Ada' }]);
  });

  it('about two children has each one’s age', () => {
    expect(agesIn(journals, ofBoth)).toBe('Ada, 20 months old · Ben, 3 days old');
  });

  it('keeps the chapter that was chosen in each journal', () => {
    const [adas, bens] = journals.map(({ chapters }) => chapters);
    const chosen = chooseChapter(chooseChapter({}, bens, `birth:${BEN}`), adas, 'month-2');

    const topics = [adas, bens].map(
      (chapters) => chapterOfMemory(chapters, { ...ofBoth, ...chosen }).topic,
    );

    expect(topics).toEqual(['month-2', 'birth']);
  });
});

it('keeps one copy of a child when each parent removes the other’s', () => {
  const copies = [child(BEN, { movedTo: CLEO }), child(CLEO, { movedTo: BEN })];

  const children = journalsOf([ada, ...copies]).flatMap((journal) => journal.children);

  expect(children.map(({ ids }) => ids)).toEqual([[FIRST_CHILD_ID], [BEN, CLEO]]);
});

it.each([
  ['2025-05-04', 'Ada and Ben, 3 days old'],
  ['2025-05-12', 'Ada, 11 days old'],
])('names a twin who died on a picture only while they lived: %s', (day, label) => {
  const twin = { ...ada.data, name: 'Ben', journalId: FIRST_CHILD_ID, position: 1 };
  const journals = journalsOf([ada, child(BEN, { ...twin, restingSince: '2025-05-10' })]);

  expect(namesAndAgesIn(journals, { occurredAt: `${day}T12:00:00+02:00` })).toBe(label);
});
