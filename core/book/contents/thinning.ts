import { daysBetween } from '../../calendar/days';
import { EARLIEST_DAY } from '../../family/chapters';
import { groupBy } from '../../groupBy';
import type { ThinnedPhoto } from '../types';
import type { BookChapter } from './BookChapter';
import { hasAnything, isWordless, photosIn, type BookPhoto, type Entry } from './entries';

// A shorter book keeps the first so many of its photos, in an order that takes one from every day
// before a second from any.

const BURST_GAP_MS = 10_000;
/** More rounds than any day has, so that a burst's repeats come after every other photo. */
const AFTER_ALL_OTHERS = 1e6;
/** A memory with words is printed anyway, so its first photo comes early in the first round. */
const WITH_WORDS = 0.1;
const ALWAYS_KEPT = -1;
const DAYS_IN_LONGEST_MONTH = 31;

/** From 0 to 1. The numbers below any limit are evenly spaced, as the golden ratio's multiples are. */
const scattered = (count: number) => (count * 0.618034 + 0.01) % 1;

interface RankedPhoto {
  id: string;
  rank: number;
}

const isRepeat = (photo: BookPhoto, before?: BookPhoto) =>
  Math.abs((photo.shotTime ?? NaN) - (before?.shotTime ?? NaN)) <= BURST_GAP_MS;

function rankDay(entries: [Entry, ...Entry[]]): RankedPhoto[] {
  const turn = scattered(daysBetween(EARLIEST_DAY, entries[0].day));
  const leads = entries.flatMap((entry) => (isWordless(entry) ? [] : entry.photos.slice(0, 1)));
  const others = photosIn(entries)
    .map((photo, index, all) => ({
      photo,
      place: scattered(index),
      delay: isRepeat(photo, all[index - 1]) ? AFTER_ALL_OTHERS : 0,
    }))
    .filter(({ photo }) => !leads.includes(photo))
    .sort((a, b) => a.delay - b.delay || a.place - b.place);
  return [
    ...leads.map(({ id }, round) => ({ id, rank: (round + turn) * WITH_WORDS })),
    ...others.map(({ photo, delay }, index) => ({
      id: photo.id,
      rank: leads.length + index + turn + delay,
    })),
  ];
}

const byRank = (a: RankedPhoto, b: RankedPhoto) => a.rank - b.rank || (a.id < b.id ? -1 : 1);

function rankMonth(entries: Entry[]): RankedPhoto[] {
  const days = [...groupBy(entries, ({ day }) => day).values()];
  const [first, ...others] = days.flatMap(rankDay).sort(byRank);
  return first ? [{ ...first, rank: ALWAYS_KEPT }, ...others] : [];
}

/**
 * Each photo's place in the order, by its id. The parent's choices don't move it, so leaving one
 * photo out or putting one back changes no other.
 */
export function photoOrderOf(chapters: BookChapter[]): Map<string, number> {
  const months = chapters.flatMap(({ allEntries, from }) => {
    const shared = allEntries.filter(({ isPrivate }) => !isPrivate);
    const monthOf = ({ day }: Entry) => Math.floor(daysBetween(from, day) / DAYS_IN_LONGEST_MONTH);
    return [...groupBy(shared, monthOf).values()];
  });
  const ranked = months.flatMap(rankMonth).sort(byRank);
  return new Map(ranked.map(({ id, rank }, place) => [id, rank === ALWAYS_KEPT ? rank : place]));
}

export interface ThinnedChapter extends BookChapter {
  thinnedPhotos: ThinnedPhoto[];
}

/** The chapter without those of its photos that may go, and are past the first `count` in `order`. */
export function thinned(
  chapter: BookChapter,
  order: Map<string, number>,
  count: number,
): ThinnedChapter {
  const thinnedPhotos: ThinnedPhoto[] = [];
  function thinEntry(entry: Entry): Entry {
    // A private memory is here only because its author put it in.
    if (entry.isProminent || entry.isPrivate) return entry;
    const photos = entry.photos.filter(({ id, caption, hasCode }, index) => {
      const isChosen = chapter.keptPhotoIds.has(id) || (index === 0 && entry.variant !== undefined);
      if (isChosen || caption || hasCode || (order.get(id) ?? 0) < count) return true;
      thinnedPhotos.push({
        photoId: id,
        memoryId: entry.id,
        chapterId: chapter.id,
        day: entry.day,
      });
      return false;
    });
    return { ...entry, photos };
  }
  const entries = chapter.entries.map(thinEntry).filter(hasAnything);
  return { ...chapter, entries, thinnedPhotos };
}
