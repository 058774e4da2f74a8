import fc from 'fast-check';

import { dayOf } from '../calendar/days';
import { groupBy } from '../groupBy';
import { SEEDED } from '../test/builders';
import { anyUsualJournal } from './test/anyUsualJournal';
import { aStoryWith, aUsualJournal, photosShaped } from './test/families';
import { aBookMemory, aJournal, onDay } from './test/journals';
import { chapterPhotosOn, itemsOf, linesOn, pagesOf, pagesWith, spreadOf } from './test/reading';

const hasPhoto = (page) => itemsOf('photo', page).length > 0;

const shareWithPhoto = (pages) => pages.filter(hasPhoto).length / pages.length;

const aLetter = (paragraphs, fields) =>
  aBookMemory({
    type: 'letter',
    text: Array(paragraphs).fill('Sleep well, little one. '.repeat(12)).join('\n\n'),
    ...fields,
  });

function usualPagesWith(memories) {
  const journal = aUsualJournal();
  return pagesOf({ ...journal, memories: [...journal.memories, ...memories] });
}

describe('the book of any usual journal', () => {
  const books = fc
    .sample(anyUsualJournal, { ...SEEDED, numRuns: 24, unbiased: true })
    .map((journal) => ({ journal, pages: pagesOf(journal) }));
  const allPages = books.flatMap(({ pages }) => pages);

  /** The spreads of each day that has two to six photos, leaving out a chapter's opening page. */
  function spreadsByDay({ journal, pages }) {
    const withPhotos = pages.filter(({ kind }) => kind === 'memories');
    return [...groupBy(journal.memories, ({ data }) => dayOf(data.occurredAt)).values()]
      .map((memories) => memories.flatMap(({ data }) => data.mediaIds))
      .filter(({ length }) => length >= 2 && length <= 6)
      .map((ids) =>
        withPhotos
          .filter((page) => itemsOf('photo', page).some(({ photoId }) => ids.includes(photoId)))
          .map(spreadOf),
      );
  }

  it('has a photo on four pages in five', () => {
    const shares = books.map(({ pages }) => shareWithPhoto(pages));

    expect(Math.min(...shares)).toBeGreaterThanOrEqual(0.8);
  });

  it('knows which pages have a photo without drawing them', () => {
    expect(allPages.map((page) => page.hasPhoto)).toEqual(allPages.map(hasPhoto));
  });

  it('prints each photo once in its chapters', () => {
    for (const { journal, pages } of books) {
      const all = [...journal.memories, ...journal.birthStories].flatMap(
        ({ data }) => data.mediaIds,
      );
      const printed = chapterPhotosOn(pages).map(({ photoId }) => photoId);

      expect(printed.sort()).toEqual(all.sort());
    }
  });

  it('keeps nearly every day of up to six photos on one spread', () => {
    const days = books.flatMap(spreadsByDay);

    const split = days.filter((spreads) => new Set(spreads).size > 1);

    expect(split.length).toBeLessThan(0.03 * days.length);
  });

  it('has no page to fill, except after a pregnancy of one page', () => {
    expect(allPages.filter(({ kind, number }) => kind === 'blank' && number !== 3)).toEqual([]);
  });

  it('has no page with only a heading', () => {
    const withoutMemory = allPages.filter(
      ({ kind, memoryIds }) => kind === 'memories' && memoryIds.length === 0,
    );

    expect(withoutMemory).toEqual([]);
  });
});

it('rules the page that moves the birth to its spread', () => {
  const note = aBookMemory({ occurredAt: onDay(-30) });

  const pages = pagesOf(aJournal([note], { birthStory: aStoryWith(photosShaped('W')) }));

  expect(linesOn(pages[2])).toContain('In our own hand');
});

it('spreads a long letter’s photos over most of its pages', () => {
  const letter = aLetter(12, { photos: photosShaped('WTWTWT'), occurredAt: onDay(150) });

  const pages = pagesWith(letter.id, usualPagesWith([letter]));

  expect(shareWithPhoto(pages)).toBeGreaterThan(0.75);
});

it('spreads photos out when letters leave too few pages with one', () => {
  const letters = [15, 60, 150, 240].map((day) => aLetter(6, { occurredAt: onDay(day) }));

  expect(shareWithPhoto(usualPagesWith(letters))).toBeGreaterThanOrEqual(0.8);
});
