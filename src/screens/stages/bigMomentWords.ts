import { daysBetween, type Day } from '@plumlet/core/calendar/days';
import type { DateWords } from '@plumlet/core/calendar/wording';
import type { Journal } from '@plumlet/core/family/journals';
import { currentPregnancy } from '@plumlet/core/family/stage';
import { gardenOn } from '@plumlet/core/garden/gardenOn';

const NEWBORN_DAYS = 28;

export function bigMomentWords(
  { babyName, children, dates }: Journal,
  today: Day,
  dateWords: DateWords,
) {
  const areTwins = children.filter(({ restingSince }) => !restingSince).length > 1;

  if (dates.birthDate) {
    const isNewborn = daysBetween(dates.birthDate, today) < NEWBORN_DAYS;
    return {
      eyebrow: 'Your tree bears fruit',
      title: `Hello, ${babyName || (areTwins ? 'little ones' : 'little one')}`,
      detail: `Born on ${dateWords.fullDate(dates.birthDate)}`,
      prompt: isNewborn
        ? 'What was the first thing you noticed?'
        : 'From today, or from any day before.',
    };
  }

  const pregnancy = currentPregnancy(dates);
  if (pregnancy) {
    return {
      eyebrow: gardenOn(dates, today).caption,
      title: areTwins
        ? `${babyName || 'Little ones'} are on the way`
        : `${babyName || 'Someone'} is on the way`,
      detail: `Due around ${dateWords.fullDate(pregnancy.dueDate)}`,
      prompt: 'Where were you when you found out?',
    };
  }

  return {
    eyebrow: 'Your next chapter',
    title: gardenOn(dates, today).caption,
    detail: 'A corner of the garden, kept ready',
    prompt: 'What are you hoping for?',
  };
}
