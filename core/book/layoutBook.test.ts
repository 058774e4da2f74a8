import { aBirthStory } from '../test/builders';
import { layoutBook } from './layoutBook';
import {
  aBookMemory,
  aJournal,
  aJournalOfPages,
  aRecording,
  LOOKS,
  onDay,
  somePhotos,
} from './test/journals';
import {
  chapterPhotosOn,
  itemsOf,
  linesOn,
  outsideSafeArea,
  overlapsOn,
  pagesOf,
  textOn,
  volumeOf,
} from './test/reading';

const spineLinesOf = (journal) =>
  itemsOf('text', volumeOf(journal).cover).filter(({ turned }) => turned);

describe('a volume', () => {
  it('runs from the title page to a last page, made up to 24 with ruled pages', () => {
    const kinds = pagesOf(aJournal([aBookMemory()])).map(({ kind }) => kind);

    expect(kinds).toEqual(['title', 'memories', ...Array(21).fill('ruled'), 'last']);
  });

  it('can be made from an empty journal', () => {
    expect(pagesOf(aJournal())).toHaveLength(24);
  });

  it.each(['cover', 'pages'])('has the parent’s title on its %s', (part) => {
    const volume = volumeOf(aJournal([], { draft: { title: 'The year you came' } }));

    expect(linesOn(volume[part])).toContain('The year you came');
  });

  it.each(['cover', 'pages'])('has the parent’s dedication on its %s', (part) => {
    const volume = volumeOf(aJournal([], { draft: { dedication: 'For Oma' } }));

    expect(linesOn(volume[part])).toContain('For Oma');
  });

  it('opens a chapter with the title and words that the parents gave it', () => {
    const chapterDetails = { 'month-1': { title: 'The blur', opening: 'Nobody slept.' } };

    const pages = pagesOf(aJournal([aBookMemory()], { chapterDetails }));

    expect(linesOn(pages[1]).slice(0, 3)).toEqual([
      'MONTH 1 · 15 MARCH – 13 APRIL 2026',
      'The blur',
      'Nobody slept.',
    ]);
  });

  it('keeps a chapter’s usual title when the parents’ has nothing to print', () => {
    const chapterDetails = { 'month-1': { title: '\uFFFC' } };

    const pages = pagesOf(aJournal([aBookMemory()], { chapterDetails }));

    expect(linesOn(pages[1])).toContain('Getting to know you');
  });

  it('keeps text out of the wide gutter of a thick book', () => {
    expect(outsideSafeArea(pagesOf(aJournalOfPages(160, 30)))).toEqual([]);
  });

  it.each([
    [20, 0.25],
    [100, 0.5],
    [280, 0.938],
  ])('of %i photo pages has a spine of %d in', (count, inches) => {
    const { cover } = volumeOf(aJournalOfPages(count, 20));

    expect((cover.width + 2 * cover.bleed) / 72).toBeCloseTo(18.75 + inches, 3);
  });

  it('has a softcover that is as thick as its pages, with no wrap', () => {
    const { cover, pages } = volumeOf(aJournal([], { draft: { format: 'softcover' } }));

    expect((cover.width + 2 * cover.bleed) / 72).toBeCloseTo(15.25 + pages.length / 444 + 0.06, 3);
  });

  it('has at least 32 pages as a softcover', () => {
    expect(pagesOf(aJournal([], { draft: { format: 'softcover' } }))).toHaveLength(32);
  });

  it('leaves a thin spine blank', () => {
    expect(spineLinesOf(aJournalOfPages(20, 20))).toEqual([]);
  });

  it('has its title on a thick spine', () => {
    expect(spineLinesOf(aJournalOfPages(100, 20))).toMatchObject([
      { text: 'Zoë · The story of you' },
    ]);
  });
});

describe('a long journal', () => {
  const { volumes } = layoutBook(aJournalOfPages(520, 900));
  const chaptersIn = ({ pages }) => new Set(pages.flatMap(({ chapterId }) => chapterId ?? []));

  it('takes no more volumes than it needs', () => {
    expect(volumes).toHaveLength(2);
  });

  it('is split into volumes of like thickness', () => {
    const [first, second] = volumes.map(({ pages }) => pages.length);

    expect(Math.abs(first - second)).toBeLessThan(40);
  });

  it('is split between chapters', () => {
    const [first, second] = volumes.map(chaptersIn);

    expect([...first].filter((id) => second.has(id))).toEqual([]);
  });

  it('keeps a later volume’s pages on their sides', () => {
    const [first, second] = volumes.map(({ pages }) => pages.filter(({ chapterId }) => chapterId));

    expect(second[0].number % 2).not.toBe(first.at(-1).number % 2);
  });

  it('says on each cover which volume it is', () => {
    expect(linesOn(volumes[1].cover)).toContain('VOLUME 2 OF 2');
  });

  it('lists in each volume’s contents the pages that its chapters open on', () => {
    for (const { pages } of volumes) {
      const listed = textOn(pages.filter(({ kind }) => kind === 'contents')).match(/PAGE \d+/g);
      const firstPages = pages.filter(
        ({ chapterId }, index) => chapterId && chapterId !== pages[index - 1].chapterId,
      );

      expect(listed).toEqual(firstPages.map(({ number }) => `PAGE ${number}`));
    }
  });

  it('is split inside a chapter only when no volume could hold it', () => {
    const book = layoutBook(aJournalOfPages(320, 20));

    expect(book.volumes.map(({ pages }) => chapterPhotosOn(pages).length)).toEqual([161, 159]);
  });
});

describe.each(LOOKS)('a journal with every field at its longest, %s and %s', (style, format) => {
  const wide = (length) => '宝'.repeat(length);
  const photos = (count) => somePhotos(count, { caption: wide(500) });
  const storyPhotos = photos(1);
  const journal = aJournal(
    [
      { text: wide(230), photos: photos(1) },
      { text: wide(230), photos: photos(10), special: true },
      { text: wide(230) },
      { text: wide(230), photos: photos(2), recording: aRecording() },
      {
        type: 'letter',
        text: wide(100),
        greeting: wide(200),
        signOff: wide(200),
        photos: photos(1),
      },
      { text: wide(100_000) },
    ].map((fields) => aBookMemory({ title: wide(200), occurredAt: onDay(9), ...fields })),
    {
      babyName: '贝'.repeat(80),
      draft: {
        style,
        format,
        voicesInPrint: true,
        title: wide(80),
        dedication: `${wide(1)}\n`.repeat(250),
      },
      chapterDetails: { 'month-1': { title: wide(200), opening: wide(5000) } },
      birthStory: aBirthStory({
        placeType: wide(80),
        photos: storyPhotos,
        mediaIds: [storyPhotos[0].id],
      }),
    },
  );
  const pages = pagesOf(journal);

  it('loses no letter', () => {
    const countIn = (text) => text.split('宝').length;
    const withoutContents = pages.filter(({ kind }) => kind !== 'contents');

    expect(countIn(textOn(withoutContents))).toBe(countIn(JSON.stringify(journal)));
  });

  it('stays inside the safe area', () => {
    expect(outsideSafeArea(pages)).toEqual([]);
  });

  it('overlaps nowhere', () => {
    expect(pages.flatMap(overlapsOn)).toEqual([]);
  });
});
