import { laterOf, plusDays, type Day } from '../calendar/days';
import type { FamilyChild } from './children';
import { MAX_DAYS_OVERDUE } from './dateRules';
import { firstDayOfWeek } from './pregnancyWeek';
import {
  currentPregnancy,
  endedPregnancies,
  type DatedPregnancy,
  type JournalDates,
} from './stage';

/** Children and pregnancies are separate records, which two phones may have left at odds. */
export function journalDatesOf(
  children: FamilyChild[],
  pregnancies: DatedPregnancy[],
): JournalDates {
  const birthDate = children.flatMap((child) => child.birthDate ?? []).sort()[0] ?? null;
  const restDays = children.flatMap((child) => child.restingSince ?? []).sort();
  const allRestSince = restDays.length === children.length ? restDays.at(-1) : undefined;

  if (!birthDate) {
    // Each parent may have let a different twin rest.
    const ended = (each: DatedPregnancy) => ({ ...each, endedOn: each.endedOn ?? allRestSince });
    return { birthDate, pregnancies: allRestSince ? pregnancies.map(ended) : pregnancies };
  }

  // One parent may have saved the birth while the other ended the pregnancy. Both stand: the child
  // was born, and the tree rests. That hurts less than celebrating by mistake, and it has an Undo.
  const crossed = endedPregnancyThatLedTo(birthDate, pregnancies);
  const restDay = allRestSince ?? crossed?.endedOn;
  return {
    birthDate,
    restingSince: restDay && laterOf(restDay, birthDate),
    pregnancies: pregnancies.map((each) =>
      each.id === crossed?.id ? { ...each, endedOn: null } : each,
    ),
  };
}

function endedPregnancyThatLedTo(birthDate: Day, pregnancies: DatedPregnancy[]) {
  const dates = { birthDate, pregnancies };
  if (currentPregnancy(dates)) return undefined;
  return endedPregnancies(dates).findLast(
    ({ dueDate }) =>
      firstDayOfWeek(dueDate, 1) <= birthDate && birthDate <= plusDays(dueDate, MAX_DAYS_OVERDUE),
  );
}
