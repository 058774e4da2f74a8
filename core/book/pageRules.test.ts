import fc from 'fast-check';

import { dayOf } from '../calendar/days';
import { groupBy } from '../groupBy';
import { SEEDED } from '../test/builders';
import { layoutBeginning } from './layoutBeginning';
import { anyUsualJournal } from './test/anyUsualJournal';
import { aStoryWith, aUsualJournal, photosShaped } from './test/families';
import { aBookMemory, aJournal, onDay } from './test/journals';
import { chapterPhotosOn, itemsOf, linesOn, pagesOf, pagesWith, spreadOf } from './test/reading';

const birthStory = aStoryWith(photosShaped('W'));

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

  it('has no filler page', () => {
    expect(allPages.filter(({ kind }) => kind === 'filler')).toEqual([]);
  });

  it('has no page with only the last few lines of a letter', () => {
    const isFewLines = (page) =>
      page.kind === 'memories' &&
      !hasPhoto(page) &&
      itemsOf('text', page).every(({ role }) => role === 'body' || role === 'folio') &&
      linesOn(page).length < 5;

    expect(allPages.filter(isFewLines).map(linesOn)).toEqual([]);
  });

  it('has no page with only a heading', () => {
    const withoutMemory = allPages.filter(
      ({ kind, memoryIds }) => kind === 'memories' && memoryIds.length === 0,
    );

    expect(withoutMemory).toEqual([]);
  });
});

describe('a pregnancy of one page', () => {
  const note = aBookMemory({ occurredAt: onDay(-30) });
  const journal = aJournal([note], { birthStory, draft: { dedication: 'For Zoë.' } });
  const pages = pagesOf(journal);

  it('takes page 3, so that the birth has the next spread', () => {
    expect(pages.slice(2, 4).map(({ memoryIds }) => memoryIds)).toEqual([
      [note.id],
      ['birthStory'],
    ]);
  });

  it('faces the dedication, which leaves the title page', () => {
    const dedicated = pages.filter((page) => linesOn(page).includes('For Zoë.'));

    expect(dedicated.map(({ number }) => number)).toEqual([2]);
  });

  it('is on that page before the rest is read too', () => {
    expect(layoutBeginning(journal).pages.map(linesOn)).toEqual(pages.slice(0, 3).map(linesOn));
  });
});

describe('a chapter’s first day, which needs two pages', () => {
  const day = aBookMemory({ photos: photosShaped('WTWTWTWTW'), occurredAt: onDay(5) });

  it('keeps to one spread, under the chapter’s heading', () => {
    const pages = pagesWith(day.id, pagesOf(aJournal([day], { birthStory })));

    expect(pages.map(spreadOf)).toEqual([2, 2]);
    expect(linesOn(pages[0])).toContain('Getting to know you');
  });

  it('leaves a cover that a parent chose its page', () => {
    const chapterDetails = { 'month-1': { coverPhotoId: day.data.mediaIds[0] } };

    const [first] = pagesWith(day.id, pagesOf(aJournal([day], { birthStory, chapterDetails })));

    expect(first.kind).toBe('opening');
  });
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
