import fc from 'fast-check';

import { dayOf } from '../calendar/days';
import { dateWordsFor } from '../calendar/wording';
import { ageLabel } from '../family/ageLabel';
import { SEEDED } from '../test/builders';
import { layoutBook } from './layoutBook';
import { anyJournal, WORD } from './test/journals';
import {
  fullnessOf,
  isInMeadow,
  itemsOf,
  memoryIdsOn,
  outsideSafeArea,
  overlapsOn,
  textOn,
} from './test/reading';

// Laid out once, and then held to each rule in turn.
const books = fc.sample(anyJournal, { ...SEEDED, numRuns: 80 }).map(({ input, chosen }) => {
  const [volume] = layoutBook(input).volumes;
  return { input, chosen, volume, pages: volume.pages };
});
const allPages = books.flatMap(({ pages }) => pages);

/** Neither an opening nor a chapter's last page. */
const insideChapters = (pages) =>
  pages.filter(({ kind }, index) => kind === 'memories' && pages[index + 1].kind === 'memories');

/** Each chosen memory's day, and the small capitals that are printed with it. */
function memoryLabelsIn({ input, chosen, pages }) {
  const labels = itemsOf('text', pages).filter(({ role }) => role === 'label');
  return input.memories
    .filter(({ id }) => chosen.memoryIds.includes(id))
    .map(({ id, data }) => ({
      day: dayOf(data.occurredAt),
      label: textOn({ items: labels.filter(({ memoryId }) => memoryId === id) }),
    }));
}

describe('a book laid out from any journal', () => {
  it('prints every chosen word once, and no other', () => {
    for (const { chosen, pages } of books) {
      expect((textOn(pages).match(WORD) ?? []).sort()).toEqual([...chosen.words].sort());
    }
  });

  it('prints every chosen photo once, and no other', () => {
    for (const { chosen, pages } of books) {
      const printed = itemsOf('photo', pages).map(({ photoId }) => photoId);

      expect(printed.sort()).toEqual([...chosen.photoIds].sort());
    }
  });

  it('names the chosen memories on their pages, and no other', () => {
    for (const { chosen, pages } of books) {
      expect(memoryIdsOn(pages).sort()).toEqual([...chosen.memoryIds].sort());
    }
  });

  it('gives each memory its date', () => {
    for (const { label, day } of books.flatMap(memoryLabelsIn)) {
      expect(label).toContain(dateWordsFor({}).dayAndMonth(day).toUpperCase());
    }
  });

  it('gives each memory the week or age', () => {
    for (const book of books) {
      for (const { label, day } of memoryLabelsIn(book)) {
        expect(label).toContain(ageLabel(book.input.dates, day).toUpperCase());
      }
    }
  });

  it('puts nothing on top of anything but a tint', () => {
    expect(allPages.flatMap(overlapsOn)).toEqual([]);
  });

  it('keeps text and codes inside the safe area', () => {
    expect(books.flatMap(({ pages }) => outsideSafeArea(pages))).toEqual([]);
  });

  it('keeps 80% of every photo, or 65% at full bleed', () => {
    const overCropped = allPages.flatMap((page) => {
      const least = page.memories[0]?.arrangement === 'fullBleed' ? 0.65 : 0.8;
      return itemsOf('photo', page).filter(({ crop }) => crop.width * crop.height < least);
    });

    expect(overCropped).toEqual([]);
  });

  it('never makes a photo soft, unless it is tiny or the parent gave it a page', () => {
    const softened = books.flatMap(({ input, pages }) => {
      const photos = input.memories.flatMap(({ data }) => data.photos);
      const tiny = photos.filter(({ width, height }) => Math.max(width, height) < 250);
      const excused = [...tiny.map(({ id }) => id), ...input.draft.fullPagePhotoIds];
      return itemsOf('photo', pages).filter(
        ({ photoId, pixelsPerInch }) => pixelsPerInch < 150 && !excused.includes(photoId),
      );
    });

    expect(softened).toEqual([]);
  });

  it('fills over half of 95% of the pages inside its chapters, counting their illustrations', () => {
    for (const { pages } of books) {
      const inside = insideChapters(pages);

      const bare = inside.filter((page) => fullnessOf(page) <= 0.5 && !isInMeadow(page));

      expect(bare.length).toBeLessThanOrEqual(0.05 * inside.length);
    }
  });

  it('seldom needs a card to make up for a sparse page', () => {
    const inside = insideChapters(allPages);

    const sparse = inside.filter((page) => fullnessOf(page) <= 0.5);

    expect(sparse.length).toBeLessThanOrEqual(0.02 * inside.length);
  });

  it('has an even number of pages, from 24 to 300', () => {
    const counts = books.map(({ pages }) => pages.length);

    expect(counts.filter((count) => count % 2 === 1 || count < 24 || count > 300)).toEqual([]);
  });

  it('is the same whatever order the memories come in', () => {
    for (const { input, volume } of books.slice(0, 10)) {
      const reversed = { ...input, memories: [...input.memories].reverse() };

      expect(layoutBook(reversed).volumes).toEqual([volume]);
    }
  });

  it('is plain JSON', () => {
    for (const { volume } of books.slice(0, 10)) {
      expect(JSON.parse(JSON.stringify(volume))).toStrictEqual(volume);
    }
  });
});
