import { daysBetween, monthsBetween, type Day } from '../calendar/days';
import { countOf } from '../calendar/wording';
import { daysAlong, pregnancyWeek } from './pregnancyWeek';
import { currentPregnancy, endedPregnancies, type JournalDates } from './stage';

/** An age as parents say it: days, then weeks, then months, then years. */
export function babyAge(birthDate: Day, day: Day): string {
  const days = daysBetween(birthDate, day);
  if (days <= 0) return 'Newly born';
  if (days < 14) return `${countOf(days, 'day')} old`;

  const months = monthsBetween(birthDate, day);
  if (months < 3) return `${Math.floor(days / 7)} weeks old`;
  if (months % 12 === 0) return `${countOf(months / 12, 'year')} old`;
  if (months < 24) return `${months} months old`;
  return `${Math.floor(months / 12)} years, ${countOf(months % 12, 'month')} old`;
}

/** How far along or how old the baby was on `day`, or null outside any pregnancy and in a rest. */
export function ageLabel(dates: JournalDates, day: Day): string | null {
  if (dates.restingSince && day > dates.restingSince) return null;
  if (dates.birthDate && day >= dates.birthDate) return babyAge(dates.birthDate, day);

  const pregnancy =
    endedPregnancies(dates).find(({ endedOn }) => day <= endedOn) ?? currentPregnancy(dates);
  const dueDate = pregnancy?.dueDate ?? dates.birthDate;
  return dueDate && daysAlong(dueDate, day) >= 0 ? `Week ${pregnancyWeek(dueDate, day)}` : null;
}
