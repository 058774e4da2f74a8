import { photosOn, type Place } from '@plumlet/core/book/checkVolume';
import type { Book, Page, Volume } from '@plumlet/core/book/types';

/** A memory, or one of its photos. */
export interface Subject {
  memoryId: string;
  photoId?: string;
}

/** Where the parent is. With a subject, it keeps to that when an edit moves it to another page. */
export interface Bookmark {
  volume: number;
  page: Place;
  subject?: Subject;
}

export interface OpenPlace {
  volume: Volume;
  page: Place;
}

/** The cover is spread 0, and page 1 lies alone on the right of spread 1. */
export const spreadOf = (page: Place) => (page === 'cover' ? 0 : Math.floor(page / 2) + 1);

export const spreadCount = ({ pages }: Volume) => spreadOf(pages.length) + 1;

export const firstPlaceOf = (spread: number): Place =>
  spread === 0 ? 'cover' : Math.max(1, 2 * (spread - 1));

/** The left and the right page. One is missing where it would be the inside of the cover. */
export const sidesOf = ({ pages }: Volume, spread: number): (Page | undefined)[] => [
  pages[2 * spread - 3],
  pages[2 * spread - 2],
];

export const pagesOf = (volume: Volume, spread: number): Page[] =>
  sidesOf(volume, spread).filter((page) => page !== undefined);

export const placeName = (page: Place) => (page === 'cover' ? 'The cover' : `Page ${page}`);

export function spreadName(volume: Volume, spread: number): string {
  const [first, second] = pagesOf(volume, spread);
  if (first && second) return `Pages ${first.number}–${second.number}`;
  return placeName(first?.number ?? 'cover');
}

// Reading a page's photos draws it, so only the memory's own pages are asked.
const shows = (page: Page, { memoryId, photoId }: Subject) =>
  page.memoryIds.includes(memoryId) &&
  (!photoId || photosOn(page).some((photo) => photo.photoId === photoId));

const placesOf = ({ volumes }: Book, subject: Subject): OpenPlace[] =>
  volumes.flatMap((volume) =>
    volume.pages
      .filter((page) => shows(page, subject))
      .map(({ number }) => ({ volume, page: number })),
  );

/** Opens the book as near to the bookmark as it now can. */
export function openAt(book: Book, mark: Bookmark): OpenPlace {
  const places = mark.subject ? placesOf(book, mark.subject) : [];
  const isMarked = ({ volume, page }: OpenPlace) =>
    volume.number === mark.volume && page === mark.page;
  const found = places.find(isMarked) ?? places[0];
  if (found) return found;

  const volume = book.volumes[mark.volume - 1] ?? book.volumes.at(-1);
  if (!volume) throw new RangeError('A book has at least one volume');
  const page = mark.page === 'cover' ? mark.page : Math.min(mark.page, volume.pages.length);
  return { volume, page };
}
