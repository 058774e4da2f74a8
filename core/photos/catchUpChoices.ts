import { dayOf, type Day, type Instant } from '../calendar/days';
import { groupBy } from '../groupBy';
import { MAX_PHOTOS } from '../records/memory';
import { defaultTimeOn, pastInstantAt } from './photoDate';
import type { PickedPhoto } from './pickedPhoto';
import type { PlannedDay, PlannedPhoto } from './planCatchUp';
import { dateToConfirm } from './trustedDate';

/** What the parent has decided, by each photo's fingerprint. */
export interface Choices {
  ticks: Record<string, boolean>;
  /** Apart from `ticks`, so that ticking a day again brings back what was chosen within it. */
  outWithDay: Record<string, boolean>;
  givenDates: Record<string, Instant>;
  isPrivate: boolean;
}

export const NO_CHOICES: Choices = { ticks: {}, outWithDay: {}, givenDates: {}, isPrivate: false };

export const isTicked = (choices: Choices, { fingerprint, isOffered }: PlannedPhoto) =>
  !choices.outWithDay[fingerprint] && (choices.ticks[fingerprint] ?? isOffered);

export const tickedOn = (choices: Choices, { photos }: PlannedDay) =>
  photos.filter((photo) => isTicked(choices, photo));

function setOutWithDay(choices: Choices, photos: PickedPhoto[], isOut: boolean): Choices {
  const outWithDay = { ...choices.outWithDay };
  for (const { fingerprint } of photos) outWithDay[fingerprint] = isOut;
  return { ...choices, outWithDay };
}

export const togglePhoto = (choices: Choices, photo: PlannedPhoto): Choices => ({
  ...setOutWithDay(choices, [photo], false),
  ticks: { ...choices.ticks, [photo.fingerprint]: !isTicked(choices, photo) },
});

export function toggleDay(choices: Choices, day: PlannedDay): Choices {
  if (tickedOn(choices, day).length > 0) return setOutWithDay(choices, day.photos, true);
  const asBefore = setOutWithDay(choices, day.photos, false);
  if (tickedOn(asBefore, day).length > 0) return asBefore;

  const offered = day.photos.filter(({ isOffered }) => isOffered);
  return (offered.length > 0 ? offered : day.photos.slice(0, 1)).reduce(togglePhoto, asBefore);
}

/** A photo that is given a date comes in, even if its old day or its new one is unticked. */
function setDates<Photo extends PickedPhoto>(
  choices: Choices,
  photos: Photo[],
  dateOf: (photo: Photo) => Instant | undefined,
): Choices {
  const givenDates = { ...choices.givenDates };
  for (const photo of photos) {
    const takenAt = dateOf(photo);
    if (takenAt) givenDates[photo.fingerprint] = takenAt;
    else delete givenDates[photo.fingerprint];
  }
  return { ...setOutWithDay(choices, photos, false), givenDates };
}

export function giveDate(choices: Choices, photos: PickedPhoto[], day: Day): Choices {
  const takenAt = defaultTimeOn(day);
  return setDates(choices, photos, () => takenAt);
}

export function givenDayOf({ givenDates }: Choices, { fingerprint }: PickedPhoto): Day | null {
  const given = givenDates[fingerprint];
  return given ? dayOf(given) : null;
}

/** The most of these photos that were given one day, so that they can be corrected as one. */
export function datedTogether(choices: Choices, photos: PickedPhoto[]): PickedPhoto[] {
  const days = [...groupBy(photos, (photo) => givenDayOf(choices, photo)).values()];
  return days.sort((a, b) => b.length - a.length)[0] ?? [];
}

/** Takes the photos' own dates, which were in doubt, as right. */
export const confirmDates = (choices: Choices, photos: PickedPhoto[]) =>
  setDates(choices, photos, ({ dates }) => dateToConfirm(dates)?.takenAt);

/** Each photo keeps its time of day. */
export const moveDay = (choices: Choices, { photos }: PlannedDay, to: Day) =>
  setDates(
    choices,
    photos,
    ({ takenAt }) => pastInstantAt(to, takenAt.slice(11, 19)) ?? defaultTimeOn(to),
  );

export const clearDates = (choices: Choices, { photos }: PlannedDay) =>
  setDates(choices, photos, () => undefined);

export interface PlannedMemory {
  occurredAt: Instant;
  photos: PickedPhoto[];
}

export const chosenMemories = (days: PlannedDay[], choices: Choices) =>
  days.flatMap((day) => memoriesOfDay(tickedOn(choices, day)));

/** A full day is shared out evenly: eleven photos make six and five, and leave none by itself. */
function memoriesOfDay(photos: PlannedPhoto[]): PlannedMemory[] {
  const count = Math.ceil(photos.length / MAX_PHOTOS);
  const memories: PlannedMemory[] = [];
  photos.forEach((photo, index) => {
    const memory = memories[Math.floor((index * count) / photos.length)];
    if (memory) memory.photos.push(photo);
    else memories.push({ occurredAt: photo.takenAt, photos: [photo] });
  });
  return memories;
}

export const photoCountOf = (memories: { photos: unknown[] }[]) =>
  memories.reduce((count, { photos }) => count + photos.length, 0);
