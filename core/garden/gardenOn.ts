import type { Day } from '../calendar/days';
import { babyAge } from '../family/ageLabel';
import { isAnyDayNow, pregnancyWeek } from '../family/pregnancyWeek';
import { currentPregnancy, restingPregnancy, type JournalDates } from '../family/stage';

export const GARDEN_STAGES = ['soil', 'shoots', 'leaves', 'bloom', 'fruit'] as const;

export type GardenStage = (typeof GARDEN_STAGES)[number];

export interface Garden {
  stage: GardenStage;
  /** Under an evening sky, after a pregnancy has ended or while a born child rests. */
  resting: boolean;
  caption: string;
}

function growthInWeek(week: number): { stage: GardenStage; words: string } {
  if (week >= 28) return { stage: 'bloom', words: 'in bloom' };
  if (week >= 14) return { stage: 'leaves', words: 'in full leaf' };
  return { stage: 'shoots', words: 'first shoots' };
}

/** The garden depends on the family's dates alone, so a gap in the journal never sets it back. */
export function gardenOn(dates: JournalDates, day: Day): Garden {
  if (dates.birthDate) {
    if (dates.restingSince) return { stage: 'fruit', resting: true, caption: 'Resting' };
    return { stage: 'fruit', resting: false, caption: babyAge(dates.birthDate, day) };
  }

  const pregnancy = currentPregnancy(dates);
  if (pregnancy) {
    const week = pregnancyWeek(pregnancy.dueDate, day);
    const { stage, words } = growthInWeek(week);
    const caption = isAnyDayNow(pregnancy.dueDate, day) ? 'Any day now' : `Week ${week}, ${words}`;
    return { stage, resting: false, caption };
  }

  const ended = restingPregnancy(dates);
  if (ended) {
    const { stage } = growthInWeek(pregnancyWeek(ended.dueDate, ended.endedOn));
    return { stage, resting: true, caption: 'Resting for now' };
  }

  return { stage: 'soil', resting: false, caption: 'Seeds in warm soil' };
}
