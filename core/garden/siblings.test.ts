import { siblingNews, siblingsBeside } from './siblings';
import { journalsFor } from './test/journals';

const TODAY = '2026-06-01';
const ada = { name: 'Ada', birthDate: '2024-10-01' };
const pregnancy = { dueDate: '2027-01-10', endedOn: null };

const namesBeside = (open, journals) =>
  siblingsBeside(open, journals).map(({ babyName }) => babyName);

describe('an ended pregnancy', () => {
  const journals = journalsFor(ada, { pregnancy: { ...pregnancy, endedOn: TODAY } });

  it('has no plant beside a sibling’s', () => {
    expect(namesBeside(journals[0], journals)).toEqual([]);
  });

  it('has its siblings’ plants beside its own', () => {
    expect(namesBeside(journals[1], journals)).toEqual(['Ada']);
  });
});

it('keeps the tree of a born child who rests', () => {
  const journals = journalsFor({ ...ada, restingSince: '2025-01-01' }, { pregnancy });

  expect(namesBeside(journals[1], journals)).toEqual(['Ada']);
});

it.each([
  [0, ['1', '2', '3', '4']],
  [10, ['8', '9', '11', '12']],
  [19, ['15', '16', '17', '18']],
])('shows the four nearest in age beside child %i of twenty', (open, names) => {
  const journals = journalsFor(
    ...Array.from({ length: 20 }, (_, n) => ({ name: `${n}`, birthDate: `${2000 + n}-01-01` })),
  );

  expect(namesBeside(journals[open], journals)).toEqual(names);
});

it.each([
  ['Bean is in week 9', { name: 'Bean', pregnancy }],
  ['Little ones are in week 9', { pregnancy, twins: [{}] }],
  ['Bean is nearly here', { name: 'Bean', pregnancy: { dueDate: '2026-05-18', endedOn: null } }],
  [null, ada],
])('says %p of a sibling', (news, sibling) => {
  expect(siblingNews(journalsFor(sibling), TODAY)).toBe(news);
});
