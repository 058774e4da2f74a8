import fc from 'fast-check';

import { SEEDED } from '../../test/builders';
import { photosShaped, wordless } from '../test/families';
import { aBookMemory, aJournal, aPhoto, aRecording, onDay, somePhotos } from '../test/journals';
import { isInMeadow, itemsOf, linesOn, memoryPagesOf, pagesWith } from '../test/reading';

const pagesFor = (...memories) => memoryPagesOf(aJournal(memories.map(aBookMemory)));

describe('a panorama', () => {
  const panorama = { photos: [aPhoto({ width: 4608, height: 1976 })], occurredAt: onDay(20) };
  const [photo] = itemsOf('photo', pagesFor({ text: 'Sleep well. '.repeat(90) }, panorama));

  it('runs from edge to edge', () => {
    expect(photo.box.width).toBe(630);
  });

  it('is not cropped', () => {
    expect(photo.crop.width * photo.crop.height).toBeCloseTo(1);
  });
});

describe('photos', () => {
  it('gives a small photo a small frame, even when it is special', () => {
    const pages = pagesFor({ photos: [aPhoto({ width: 640, height: 480 })], special: true });

    expect(itemsOf('photo', pages)[0].box.width).toBeLessThan(280);
  });

  it('gathers imported photos onto shared pages', () => {
    const imported = somePhotos(120, { width: 3024, height: 4032 }).map((photo, day) => ({
      title: '',
      text: '',
      photos: [photo],
      occurredAt: onDay(day + 1),
    }));

    const pages = pagesFor(...imported);

    expect(pages.length).toBeLessThan(45);
  });
});

describe('days of untitled photos', () => {
  const days = Array.from({ length: 90 }, (_, day) =>
    wordless(day + 1, photosShaped(day % 2 ? 'W' : 'TWTWW')),
  );
  const pages = memoryPagesOf(aJournal(days));

  it('give no photo a page to itself', () => {
    expect(pages.filter((page) => itemsOf('photo', page).length === 1)).toEqual([]);
  });

  it('have more than four on a page, on average', () => {
    expect(itemsOf('photo', pages).length).toBeGreaterThan(4 * pages.length);
  });
});

describe('a first with no photo, off its panel', () => {
  const snapshots = Array.from({ length: 90 }, (_, day) => wordless(day + 1, photosShaped('WW')));

  it.each([
    ['as a letter', { type: 'letter' }, []],
    ['by the parent’s choice', {}, [{ id: 'first', variant: 0 }]],
  ])('shares no page with another’s photo, %s', (_, fields, arrangements) => {
    const first = aBookMemory({ id: 'first', first: true, occurredAt: onDay(9), ...fields });

    const pages = memoryPagesOf(aJournal([...snapshots, first], { draft: { arrangements } }));

    expect(itemsOf('photo', pagesWith('first', pages)[0])).toEqual([]);
  });
});

describe('words', () => {
  it('lets short moments share a page', () => {
    const moments = Array.from({ length: 90 }, (_, day) => ({
      title: 'Peas',
      occurredAt: onDay(day + 1),
    }));

    expect(pagesFor(...moments).length).toBeLessThan(40);
  });

  it('draws a voice note’s waveform loudest where the recording is', () => {
    const recording = { ...aRecording(), waveform: [0.1, 0.1, 0.9] };

    const bars = itemsOf('shape', pagesFor({ type: 'voice', recording, photos: [aPhoto()] }));

    expect(bars.at(-1).box.height).toBeGreaterThan(5 * bars[0].box.height);
  });

  it('breaks a word that is wider than the page over lines', () => {
    const word = `Wh${'e'.repeat(300)}`;

    const lines = linesOn(pagesFor({ title: '', text: word })).filter((line) =>
      line.includes('ee'),
    );

    expect(lines.length).toBeGreaterThan(3);
    expect(lines.join('')).toBe(word);
  });
});

describe('a letter that flows over pages', () => {
  const anyLetterPages = fc
    .tuple(fc.array(fc.integer({ min: 30, max: 200 }), { minLength: 4, maxLength: 12 }), fc.nat(3))
    .map(([lengths, momentsBefore]) => {
      const text = lengths.map((words, number) => `para${number} `.repeat(words)).join('\n\n');
      const letter = { id: 'letter', type: 'letter', text, signOff: 'With love' };
      return pagesFor(...Array(momentsBefore).fill({}), letter)
        .map((page) =>
          linesOn({ items: page.items.filter(({ memoryId }) => memoryId === 'letter') }),
        )
        .filter((lines) => lines.length > 0);
    });
  const paragraphsIn = (lines) => lines.flatMap((line) => line.match(/^para\d+/) ?? []);
  const forEveryPage = (holds) =>
    fc.assert(
      fc.property(anyLetterPages, (pages) => pages.every(holds)),
      { ...SEEDED, numRuns: 60 },
    );

  it('never leaves one line of a paragraph alone on a page', () => {
    forEveryPage((lines) =>
      paragraphsIn(lines).every((name, _, all) => all.indexOf(name) !== all.lastIndexOf(name)),
    );
  });

  it('never leaves its heading or its sign-off on a page without its text', () => {
    forEveryPage((lines) => paragraphsIn(lines).length >= 2);
  });
});

describe('a letter that was switched to a moment', () => {
  it('is printed without the greeting and sign-off that it keeps', () => {
    const plain = { id: 'switched', type: 'moment' };

    const pages = pagesFor({ ...plain, greeting: 'Dear Zoë,', signOff: 'With love' });

    expect(pages).toEqual(pagesFor(plain));
  });
});

describe('a page that nothing more fits on', () => {
  it('sets a lone thumbnail in a meadow, in the illustrated style', () => {
    const memory = aBookMemory({ title: 'Peas', photos: [aPhoto({ width: 100, height: 68 })] });

    const [page] = memoryPagesOf(aJournal([memory], { draft: { style: 'illustrated' } }));

    expect(isInMeadow(page)).toBe(true);
  });
});
