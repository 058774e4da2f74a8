import { chapterOn } from '../family/chapters';
import { aMemory, journalBornOn } from '../test/builders';
import { firstsFor, isFirst, stillFirst } from './firsts';

const chapter = chapterOn(journalBornOn('2026-03-14').chapters, '2026-04-01');

it.each(['First steps', 'first steps', ' First  Steps! ', 'First steps 👣', 'Juno’s first step'])(
  'no longer offers "First steps" once "%s" is kept',
  (title) => {
    expect(firstsFor(chapter, [title])).not.toContain('First steps');
  },
);

it('still offers "First bath" after "First bathing suit"', () => {
  expect(firstsFor(chapter, ['First bathing suit'])).toContain('First bath');
});

it('keeps a first that had only its title to say so, when that is changed', () => {
  const before = aMemory({ title: 'First bath' });

  expect(isFirst(stillFirst(before, { ...before, title: 'In the sink' }))).toBe(true);
});
