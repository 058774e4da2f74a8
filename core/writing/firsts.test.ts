import { chapterOn } from '../family/chapters';
import { aMemory, FIRST_JOURNAL, journalBornOn } from '../test/builders';
import { firstsToOffer, isFirst, stillFirst } from './firsts';

const journal = { ...FIRST_JOURNAL, ...journalBornOn('2026-03-14') };
const chapter = chapterOn(journal.chapters, '2026-04-01');

it.each(['First steps', 'first steps', ' First  Steps! ', 'First steps 👣', 'Juno’s first step'])(
  'no longer offers "First steps" once "%s" is kept',
  (title) => {
    expect(firstsToOffer(journal, chapter, {}, [{ title }])).not.toContain('First steps');
  },
);

it('still offers "First bath" after "First bathing suit"', () => {
  expect(firstsToOffer(journal, chapter, {}, [{ title: 'First bathing suit' }])).toContain(
    'First bath',
  );
});

it.each([
  ['ada', false],
  ['ben', true],
])('after Ada’s first smile, offers one for %s: %s', (childId, isOffered) => {
  const twins = { ...journal, children: [{ ids: ['ada'] }, { ids: ['ben'] }] };
  const kept = [{ title: 'First smile', childIds: ['ada'] }];

  const offered = firstsToOffer(twins, chapter, { childIds: [childId] }, kept);

  expect(offered.includes('First smile')).toBe(isOffered);
});

it('keeps a first that had only its title to say so, when that is changed', () => {
  const before = aMemory({ title: 'First bath' });

  expect(isFirst(stillFirst(before, { ...before, title: 'In the sink' }))).toBe(true);
});
