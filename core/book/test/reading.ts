import { layoutBook } from '../layoutBook';
import { FORMATS, gutterFor } from '../printProfile';

export const volumeOf = (input) => layoutBook(input).volumes[0];

export const pagesOf = (input) => layoutBook(input).volumes.flatMap(({ pages }) => pages);

export const memoryPagesOf = (input) => pagesOf(input).filter(({ kind }) => kind === 'memories');

export const itemsOf = (kind, canvases) =>
  [canvases].flat().flatMap(({ items }) => items.filter((item) => item.kind === kind));

export const linesOn = (canvases) => itemsOf('text', canvases).map(({ text }) => text);

export const textOn = (canvases) => linesOn(canvases).join(' ');

export const memoryIdsOn = (pages) => [...new Set(pages.flatMap(({ memoryIds }) => memoryIds))];

export const spreadOf = ({ number }) => Math.floor(number / 2);

export const pagesWith = (memoryId, pages) =>
  pages.filter(({ memoryIds }) => memoryIds.includes(memoryId));

/** Those that have their own place in a chapter, and aren't repeated on a title or closing page. */
export const chapterPhotosOn = (pages) =>
  itemsOf(
    'photo',
    pages.filter(({ chapterId }) => chapterId),
  );

export const isInMeadow = (page) => itemsOf('art', page).some(({ name }) => name === 'meadow');

const ROUNDING = 0.03;

const overlap = (a, b) =>
  Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x) > ROUNDING &&
  Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y) > ROUNDING;

const isInside = (inner, { left, top, right, bottom }) =>
  inner.x >= left - ROUNDING &&
  inner.y >= top - ROUNDING &&
  inner.x + inner.width <= right + ROUNDING &&
  inner.y + inner.height <= bottom + ROUNDING;

/** Items that lie on something other than a tint. */
export function overlapsOn(page) {
  const items = page.items.filter(({ kind }) => kind !== 'shape');
  return items.filter((item, index) =>
    items.slice(0, index).some(({ box }) => overlap(box, item.box)),
  );
}

/** Text and codes outside the safe area, in all the pages of a volume. */
export function outsideSafeArea(pages) {
  const format = Object.values(FORMATS).find(({ pageSize }) => pageSize === pages[0].width);
  const [near, far] = [format.safeMargin, format.pageSize - format.safeMargin];
  const gutter = gutterFor(format, pages.length);
  return pages.flatMap((page) => {
    const [left, right] = page.number % 2 ? [near + gutter, far] : [near, far - gutter];
    return [...itemsOf('text', page), ...itemsOf('code', page)].filter(
      ({ box }) => !isInside(box, { left, right, top: near, bottom: far }),
    );
  });
}
