import { dayOf, type Instant } from '../calendar/days';
import { ENDED_PREGNANCY } from '../family/chapterOutlines';
import { chapterOn } from '../family/chapters';
import { groupBy } from '../groupBy';
import type { Photo } from '../records/memory';
import { photoCountOf } from './catchUpChoices';
import type { JournalSpan } from './trustedDate';

export interface AddedMemory {
  id: string;
  occurredAt: Instant;
  photos: Photo[];
}

export interface FullDay {
  /** The day's first memory. */
  memoryId: string;
  photoCount: number;
}

const DAYS_OFFERED = 3;

/** The days with the most photos, the fullest first. Nobody is prompted to write about a loss. */
export function fullestDays(added: AddedMemory[], { dates, chapters }: JournalSpan): FullDay[] {
  if (dates.restingSince) return [];
  return [...groupBy(added, ({ occurredAt }) => dayOf(occurredAt))]
    .filter(([day]) => chapterOn(chapters, day).topic !== ENDED_PREGNANCY.topic)
    .map(([, memories]) => ({ memoryId: memories[0].id, photoCount: photoCountOf(memories) }))
    .sort((a, b) => b.photoCount - a.photoCount)
    .slice(0, DAYS_OFFERED);
}
