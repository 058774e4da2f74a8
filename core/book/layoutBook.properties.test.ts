import fc from 'fast-check';

import { dayOf } from '../calendar/days';
import { dateWordsFor } from '../calendar/wording';
import { ageLabel } from '../family/ageLabel';
import { SEEDED } from '../test/builders';
import { layoutBook } from './layoutBook';
import { LayoutCache } from './LayoutCache';
import { anyJournal, BIRTH_DATE, WORD } from './test/journals';
import {
  chapterPhotosOn,
  itemsOf,
  memoryIdsOn,
  outsideSafeArea,
  overlapsOn,
  pagesWith,
  textOn,
} from './test/reading';

// Laid out once, and then held to each rule in turn.
const books = fc.sample(anyJournal, { ...SEEDED, numRuns: 60 }).map(({ input, chosen }) => {
  const [volume] = layoutBook(input).volumes;
  return { input, chosen, volume, pages: volume.pages };
});
const allPages = books.flatMap(({ pages }) => pages);

/** Each chosen memory's day, and the small capitals on its pages. */
function memoryLabelsIn({ input, chosen, pages }) {
  const labelsOn = (own) => itemsOf('text', own).filter(({ role }) => role === 'label');
  const inOpening = memoryIdsOn(pages.filter(({ kind }) => kind === 'opening'));
  // These have their dates in a chapter's heading.
  const isInHeading = ({ id, data }) =>
    inOpening.includes(id) || dayOf(data.occurredAt) === BIRTH_DATE;
  return input.memories
    .filter((memory) => chosen.memoryIds.includes(memory.id) && !isInHeading(memory))
    .map(({ id, data }) => ({
      day: dayOf(data.occurredAt),
      label: textOn({ items: labelsOn(pagesWith(id, pages)) }),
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
      const printed = chapterPhotosOn(pages).map(({ photoId }) => photoId);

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

  it('keeps nearly three quarters of every photo, or two thirds of one that runs off the page', () => {
    const leastOf = ({ box }) => (box.x < 0 || box.y < 0 ? 0.65 : 0.73);

    const overCropped = chapterPhotosOn(allPages).filter(
      (photo) => photo.crop.width * photo.crop.height < leastOf(photo),
    );

    expect(overCropped).toEqual([]);
  });

  it('prints no photo under two inches, unless its pixels or its shape make it', () => {
    const small = books.flatMap(({ input, pages }) => {
      const usualIds = input.memories
        .flatMap(({ data }) => data.photos)
        .filter(
          ({ width, height }) =>
            Math.min(width, height) >= 400 && width < 2.4 * height && height < 1.8 * width,
        )
        .map(({ id }) => id);
      return itemsOf('photo', pages).filter(
        ({ photoId, box }) => usualIds.includes(photoId) && Math.min(box.width, box.height) < 144,
      );
    });

    expect(small).toEqual([]);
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

  it('seldom needs a filler page', () => {
    const fillers = allPages.filter(({ kind }) => kind === 'filler');

    expect(fillers.length).toBeLessThanOrEqual(0.01 * allPages.length);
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

  it('is the same after an edit as when it is laid out afresh', () => {
    for (const { input, chosen, volume } of books.slice(0, 10)) {
      const cache = new LayoutCache();
      layoutBook(
        { ...input, draft: { length: 40, leftOutIds: chosen.memoryIds.slice(0, 1) } },
        cache,
      );
      layoutBook({ ...input, draft: { ...input.draft, leftOutIds: [] } }, cache);

      expect(layoutBook(input, cache).volumes).toEqual([volume]);
    }
  });

  it('is plain JSON', () => {
    for (const { volume } of books.slice(0, 10)) {
      expect(JSON.parse(JSON.stringify(volume))).toEqual(volume);
    }
  });
});
