import { dayOf, type Day, type Instant } from '../calendar/days';
import { MAX_PHOTOS } from '../records/memory';
import type { PickedPhoto } from './pickedPhoto';

export interface PlannedMemory {
  occurredAt: Instant;
  photos: PickedPhoto[];
}

export interface CatchUpPlan {
  /** Oldest first. */
  memories: PlannedMemory[];
  undated: PickedPhoto[];
  /** How many of the photos the journal has already. */
  duplicateCount: number;
}

interface DatedPhoto {
  takenAt: Instant;
  photo: PickedPhoto;
}

/** Sorts photos into memories by their day. `inJournal` and `givenDates` go by fingerprint. */
export function planCatchUp(
  picked: PickedPhoto[],
  inJournal: ReadonlySet<string>,
  givenDates: ReadonlyMap<string, Instant>,
): CatchUpPlan {
  const distinct = [...new Map(picked.map((photo) => [photo.fingerprint, photo])).values()];
  const added = distinct.filter(({ fingerprint }) => !inJournal.has(fingerprint));

  const dated: DatedPhoto[] = [];
  const undated: PickedPhoto[] = [];
  for (const photo of added) {
    const takenAt = givenDates.get(photo.fingerprint) ?? photo.date?.takenAt;
    if (takenAt) dated.push({ takenAt, photo });
    else undated.push(photo);
  }

  return {
    memories: groupByDay(dated).flatMap(memoriesOfDay),
    undated,
    duplicateCount: distinct.length - added.length,
  };
}

const byTakenAt = (a: DatedPhoto, b: DatedPhoto) =>
  Number(a.takenAt > b.takenAt) - Number(a.takenAt < b.takenAt);

function groupByDay(photos: DatedPhoto[]): DatedPhoto[][] {
  const days = new Map<Day, DatedPhoto[]>();
  for (const photo of photos.sort(byTakenAt)) {
    const sameDay = days.get(dayOf(photo.takenAt));
    if (sameDay) sameDay.push(photo);
    else days.set(dayOf(photo.takenAt), [photo]);
  }
  return [...days.values()];
}

/** A full day is shared out evenly: eleven photos make six and five, and leave none by itself. */
function memoriesOfDay(photos: DatedPhoto[]): PlannedMemory[] {
  const count = Math.ceil(photos.length / MAX_PHOTOS);
  const memories: PlannedMemory[] = [];
  photos.forEach(({ takenAt, photo }, index) => {
    const memory = memories[Math.floor((index * count) / photos.length)];
    if (memory) memory.photos.push(photo);
    else memories.push({ occurredAt: takenAt, photos: [photo] });
  });
  return memories;
}

export const photoCountOf = (memories: PlannedMemory[]) =>
  memories.reduce((count, { photos }) => count + photos.length, 0);
