import { layoutBook } from '../layoutBook';
import { aUsualJournal, growthOver } from '../test/families';
import { aBookMemory, aJournal } from '../test/journals';
import { itemsOf, linesOn, pagesOf, textOn } from '../test/reading';
import { closingPageId } from './closingPages';

const ofKind = (wanted, journal) => pagesOf(journal).filter(({ kind }) => kind === wanted);

it('makes none for a journal with too little', () => {
  const journal = aJournal([aBookMemory({ first: true })], { growth: [growthOver([0, 30])] });

  expect(layoutBook(journal).closingPages).toEqual([]);
});

describe.each(['months', 'firsts', 'growth'])('the page of %s, once unticked', (kind) => {
  const journal = aUsualJournal({ leftOutIds: [closingPageId(kind)] });

  it('isn’t printed', () => {
    expect(ofKind(kind, journal)).toEqual([]);
  });

  it('can still be ticked', () => {
    expect(layoutBook(journal).closingPages).toContain(kind);
  });
});

it('shows twelve months in twelve photos', () => {
  expect(itemsOf('photo', ofKind('months', aUsualJournal()))).toHaveLength(12);
});

it('gives the page that a first is on', () => {
  const pages = pagesOf(aUsualJournal());
  const { number } = pages.find((page) => linesOn(page).includes('First steps'));

  expect(textOn(pages.find(({ kind }) => kind === 'firsts'))).toContain(
    `Steps 11 months PAGE ${number}`,
  );
});

it('shows photos of the firsts under their list', () => {
  const journal = aUsualJournal();
  const titleOf = ({ memoryId }) => journal.memories.find(({ id }) => id === memoryId).data.title;

  const photos = itemsOf('photo', ofKind('firsts', journal));

  expect(photos.map(titleOf)).toEqual(['First scan', 'First bath', 'First smile']);
});

it('lists no first that was left out', () => {
  const journal = aUsualJournal();
  const leftOutIds = [journal.memories.find(({ data }) => data.title === 'First steps').id];

  expect(textOn(ofKind('firsts', { ...journal, draft: { leftOutIds } }))).not.toContain('Steps');
});

describe('growth', () => {
  it('is given in both systems', () => {
    expect(linesOn(ofKind('growth', aUsualJournal()))).toContain('3.4 kg · 7 lb 8 oz');
  });

  it('keeps to the span', () => {
    expect(ofKind('growth', aUsualJournal({ span: 'pregnancy' }))).toEqual([]);
  });

  it('has a page for each twin', () => {
    const growth = ['Ada', 'Ben'].map((name) => growthOver([0, 30, 60], name));

    const titles = ofKind('growth', aJournal([], { growth })).map((page) => linesOn(page)[0]);

    expect(titles).toEqual(['How Ada grew', 'How Ben grew']);
  });
});

it('credits the emoji on the last page, whichever that is', () => {
  expect(textOn(pagesOf(aUsualJournal()).at(-1))).toContain('Twemoji');
});
