import type { Day } from '../calendar/days';
import type { DateWords } from '../calendar/wording';
import { babyAge } from '../family/ageLabel';
import type { FamilyChild } from '../family/children';
import type { Journal } from '../family/journals';
import { childLabel } from '../family/labels';

/** A child who has been born, and so has a care log and a growth line. */
export interface Baby extends FamilyChild {
  birthDate: Day;
  /** Tells them from a twin, with or without a name. */
  label: string;
  /** They have no name, and the list has another birth. */
  needsBirthDate: boolean;
}

/** The babies of these journals, the eldest first. */
export function babiesOf(journals: Journal[]): Baby[] {
  const born = journals.filter(({ dates }) => dates.birthDate);
  return born.flatMap((journal) =>
    journal.children.flatMap((child) => {
      const birthDate = birthDateOf(child, journal);
      if (!birthDate) return [];
      const needsBirthDate = !child.name && born.length > 1;
      return { ...child, birthDate, label: childLabel(child, journal), needsBirthDate };
    }),
  );
}

/** Tells a baby from those of other births too. */
export const fullBabyLabel = ({ label, needsBirthDate, birthDate }: Baby, dateWords: DateWords) =>
  needsBirthDate ? `${label}, born ${dateWords.fullDate(birthDate)}` : label;

/** A twin whose own birth has yet to be noted shares the other's, unless they were lost before it. */
function birthDateOf({ birthDate, restingSince }: FamilyChild, { dates }: Journal): Day | null {
  const wasLostBefore = restingSince && dates.birthDate && restingSince < dates.birthDate;
  return birthDate ?? (wasLostBefore ? null : dates.birthDate);
}

/** A baby who rests gets no new entries. */
export const isInCare = ({ restingSince }: Baby) => !restingSince;

export const wasInCareOn = ({ birthDate, restingSince }: Baby, day: Day) =>
  birthDate <= day && (!restingSince || day < restingSince);

/** Null before the birth, and from the day that they rest. */
export const ageOn = (baby: Baby, day: Day) =>
  wasInCareOn(baby, day) ? babyAge(baby.birthDate, day) : null;
