import { dayOf, type Day, type Instant } from '../calendar/days';
import { groupBy } from '../groupBy';
import type { PickedPhoto } from './pickedPhoto';
import { trustedDate, type JournalSpan } from './trustedDate';

export interface PlannedPhoto extends PickedPhoto {
  takenAt: Instant;
  /** Ticked until the parent says otherwise. */
  isOffered: boolean;
  /** The shots of a burst share one. Any other photo has its own. */
  sceneId: string;
}

export interface PlannedDay {
  day: Day;
  photos: PlannedPhoto[];
}

export interface CatchUpPlan {
  /** Oldest first. */
  days: PlannedDay[];
  /** The photos whose date is the parent's to give, answered or not. */
  askedAbout: PickedPhoto[];
  undated: PickedPhoto[];
  /** How many of the photos the journal lacks, and how many it has already. */
  newCount: number;
  duplicateCount: number;
}

interface Known {
  journal: JournalSpan;
  /** These two go by fingerprint. */
  inJournal: ReadonlySet<string>;
  givenDates: Record<string, Instant>;
}

const BURST = { leastShots: 3, longestGapMs: 3_000 };

/** Sorts the photos that the journal lacks into days. */
export function planCatchUp(picked: PickedPhoto[], known: Known): CatchUpPlan {
  const { journal, inJournal, givenDates } = known;
  const added = picked.filter(({ fingerprint }) => !inJournal.has(fingerprint));
  const leads = burstLeads(picked, known);

  const dated: PlannedPhoto[] = [];
  const askedAbout: PickedPhoto[] = [];
  for (const photo of added) {
    const ownDate = trustedDate(photo.dates, journal);
    const takenAt = givenDates[photo.fingerprint] ?? ownDate?.takenAt;
    const sceneId = leads.get(photo.fingerprint) ?? photo.fingerprint;
    if (!ownDate) askedAbout.push(photo);
    if (takenAt)
      dated.push({ ...photo, takenAt, sceneId, isOffered: sceneId === photo.fingerprint });
  }

  const days = groupBy(dated.sort(byTakenAt), ({ takenAt }) => dayOf(takenAt));
  return {
    days: [...days].map(([day, photos]) => ({ day, photos })),
    askedAbout,
    undated: askedAbout.filter(({ fingerprint }) => !givenDates[fingerprint]),
    newCount: added.length,
    duplicateCount: picked.length - added.length,
  };
}

/** For each shot of a burst, the one that stands for it: one that the journal has, or the first. */
function burstLeads(photos: PickedPhoto[], { journal, inJournal }: Known) {
  const leads = new Map<string, string | undefined>();
  for (const burst of burstsAmong(photos, journal)) {
    const lead = burst.find((fingerprint) => inJournal.has(fingerprint)) ?? burst[0];
    for (const fingerprint of burst) leads.set(fingerprint, lead);
  }
  return leads;
}

/** Only a camera's clock counts, since a messenger names a whole album within one second. */
function burstsAmong(photos: PickedPhoto[], journal: JournalSpan): string[][] {
  const shots = photos.flatMap(({ fingerprint, dates, clip }) => {
    const date = clip ? null : trustedDate(dates, journal);
    return date?.source === 'photo' ? { fingerprint, time: Date.parse(date.takenAt) } : [];
  });

  const runs: string[][] = [];
  let lastTime = -Infinity;
  for (const { fingerprint, time } of shots.sort((a, b) => a.time - b.time)) {
    if (time - lastTime > BURST.longestGapMs) runs.push([]);
    runs.at(-1)?.push(fingerprint);
    lastTime = time;
  }
  return runs.filter(({ length }) => length >= BURST.leastShots);
}

const byTakenAt = (a: PlannedPhoto, b: PlannedPhoto) =>
  Number(a.takenAt > b.takenAt) - Number(a.takenAt < b.takenAt);
