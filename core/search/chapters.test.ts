import { withDetails } from '../family/chapterDetails';
import { journalBornOn } from '../test/builders';
import { searchableChapters } from './chapters';
import { holdsAll, termsOf } from './fold';

const JOURNAL = journalBornOn('2026-03-14');
const titleOf = (id) => JOURNAL.chapters.find((chapter) => chapter.id === id).title;

function search(query, details = {}) {
  const chapters = JOURNAL.chapters.map((chapter) => withDetails(chapter, details[chapter.id]));
  return searchableChapters([{ ...JOURNAL, chapters }], '2026-04-01')
    .filter(({ searchText }) => holdsAll(searchText, termsOf(query)))
    .map(({ chapter }) => chapter.id);
}

it.each(['title', 'opening'])('finds a chapter by the parents’ %s', (field) => {
  expect(search('nanas', { 'month-6': { [field]: 'At Nana’s' } })).toEqual(['month-6']);
});

it('finds a chapter by the title that it came with', () => {
  expect(search(titleOf('month-1'))).toContain('month-1');
});

it('leaves out an untouched chapter that hasn’t begun', () => {
  expect(search(titleOf('month-6'))).not.toContain('month-6');
});
