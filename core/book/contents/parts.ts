import { daysBetween } from '../../calendar/days';
import { EARLIEST_DAY } from '../../family/chapters';
import { groupBy } from '../../groupBy';
import { suitsEdgeToEdge } from '../layout/photos';
import type { BookChapter } from './BookChapter';
import { isWordless, photosIn, withoutPhoto, type BookPhoto, type Entry } from './entries';

/** What a chapter's first page shows. */
export interface ChapterStart extends Pick<
  BookChapter,
  'topic' | 'garden' | 'label' | 'dates' | 'title' | 'opening'
> {
  /** Null for a thin chapter, which takes a heading above its memories. */
  photo: (BookPhoto & { date: string }) | null;
}

/** A stretch of one chapter. A long one has several, so that an edit redoes only its own. */
export interface Part {
  chapterId: string;
  /** Null where the chapter goes on, or opens with the birth. */
  start: ChapterStart | null;
  entries: Entry[];
  /** The same part with a heading for its opening page, whose photo is back in its memory. */
  underHeading?: Part;
}

export const ENTRIES_IN_PART = { min: 8, max: 16 };

/** The fewest photos for which a chapter has an opening page. */
const MIN_PHOTOS = { coverChosen: 3, otherwise: 6 };
/** Of entries or of photos. */
const MAX_ON_PAGE = 6;
const PHOTOS_ON_SPREAD = 10;

/** The largest power of two that divides one of the days after `before`, up to `after`. */
function roundnessOfCut(before: Entry | undefined, after: Entry | undefined): number {
  if (!before || !after) return 0;
  const differing = daysBetween(EARLIEST_DAY, before.day) ^ daysBetween(EARLIEST_DAY, after.day);
  return 32 - Math.clz32(differing);
}

/** Cuts at the roundest day in reach, which seldom changes when an entry comes or goes. */
function cutIntoStretches(entries: Entry[]): Entry[][] {
  const { min, max } = ENTRIES_IN_PART;
  const stretches: Entry[][] = [];
  let start = 0;
  while (entries.length - start >= min + max) {
    let cut = start + min;
    const roundness = (index: number) => roundnessOfCut(entries[index - 1], entries[index]);
    for (let later = cut + 1; later <= start + max; later++) {
      if (roundness(later) > roundness(cut)) cut = later;
    }
    while (cut < entries.length && roundness(cut) === 0) cut++;
    stretches.push(entries.slice(start, cut));
    start = cut;
  }
  return start === 0 || start < entries.length ? [...stretches, entries.slice(start)] : stretches;
}

/** Those that their entry can do without. */
function sparePhotosOf(entry: Entry): BookPhoto[] {
  const needsItsFirst = entry.isProminent || (!isWordless(entry) && entry.photos.length === 1);
  if (entry.variant !== undefined && entry.photos.length === 1) return [];
  return entry.photos
    .slice(needsItsFirst ? 1 : 0)
    .filter((photo) => !photo.wholePage && !photo.caption && suitsEdgeToEdge(photo));
}

/** Prefers one whose day it doesn't split: one that has no spread to keep to, or else the earliest. */
function pickOpeningPhoto(entries: Entry[]): BookPhoto | undefined {
  const unsplit = [...groupBy(entries, ({ day }) => day).values()].filter((day) => {
    const count = photosIn(day).length;
    return count === 1 || count > PHOTOS_ON_SPREAD;
  });
  return [...unsplit.flat(), ...entries].flatMap(sparePhotosOf)[0];
}

function openingPhotoOf({ coverPhoto, entries }: BookChapter, firstStretch: Entry[]) {
  const count = photosIn(entries).length;
  if (coverPhoto) return count >= MIN_PHOTOS.coverChosen ? coverPhoto : undefined;
  return count >= MIN_PHOTOS.otherwise ? pickOpeningPhoto(firstStretch) : undefined;
}

/** Whether an entry is sure to begin after the page opposite its chapter's opening. */
function isPagesAway(entry: Entry, entries: Entry[]): boolean {
  const before = entries.slice(0, entries.indexOf(entry));
  const takesPage = ({ isProminent, photos }: Entry) => isProminent && photos.length > 0;
  return (
    (before.length > 0 && [...before, entry].some(takesPage)) ||
    Math.max(before.length, photosIn(before).length) >= MAX_ON_PAGE
  );
}

export function partsOf(chapter: BookChapter): Part[] {
  const { id: chapterId, topic, garden, label, dates, title, opening, entries } = chapter;
  const stretches = cutIntoStretches(entries);
  if (chapter.opensWithBirth) {
    return stretches.map((stretch) => ({ chapterId, start: null, entries: stretch }));
  }

  const [firstStretch = []] = stretches;
  const photo = openingPhotoOf(chapter, firstStretch);
  const owner = entries.find(({ id }) => id === photo?.memoryId);
  // Words that are pages away would be left without their only photo.
  const staysToo = owner?.photos.length === 1 && !isWordless(owner) && isPagesAway(owner, entries);
  const shown = photo && staysToo ? { ...photo, caption: '', hasCode: false } : photo;
  const dated = shown && owner ? { ...shown, date: owner.date } : null;
  const start: ChapterStart = { topic, garden, label, dates, title, opening, photo: dated };
  // A cover that a parent chose always has its page.
  const underHeading =
    photo && !chapter.coverPhoto
      ? { chapterId, start: { ...start, photo: null }, entries: firstStretch }
      : undefined;
  return stretches.map((stretch, index) => ({
    chapterId,
    start: null,
    ...(index === 0 && { start, underHeading }),
    entries: photo && !staysToo ? withoutPhoto(stretch, photo) : stretch,
  }));
}
