import { aBirthStory } from '../test/builders';
import { aBookMemory, aJournal } from './test/journals';
import { pagesOf, textOn } from './test/reading';

const memory = aBookMemory({ occurredAt: '2026-03-23T16:00:00+01:00' });

const journalWith = (draft) => ({
  ...aJournal([memory]),
  birthStories: [
    { id: 'birthStory', name: '', data: aBirthStory({ bornAt: '2026-03-14T16:12:00+01:00' }) },
  ],
  draft,
});

it.each([
  ['a memory’s date', 'MARCH 23'],
  ['a chapter’s dates', 'MARCH 15 – APRIL 13, 2026'],
  ['the time of birth', '4:12 PM'],
])('prints %s as its maker chose', (_what, words) => {
  expect(textOn(pagesOf(journalWith({ dateOrder: 'monthFirst', clock: '12h' })))).toContain(words);
});

it('puts the day first, on a 24-hour clock, for a draft without a choice', () => {
  const chosen = journalWith({ dateOrder: 'dayFirst', clock: '24h' });

  expect(pagesOf(journalWith({}))).toEqual(pagesOf(chosen));
});
