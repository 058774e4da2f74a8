import type { Day } from '../../calendar/days';
import type { DateWords } from '../../calendar/wording';
import { hasBirthTime, type BirthStory } from '../../records/family';
import type { Measure } from '../../units/measures';
import { measurementText } from '../../units/wording';
import { oneLine } from '../text/lines';

export interface BirthFact {
  value: string;
  detail: string;
}

/** What heads the words of a birth. */
export interface Birth {
  /** The chapter's, which only the first of twins has. */
  label: string;
  title: string;
  facts: BirthFact[];
}

/** In both systems, since a book has readers beyond the parent who chose the app's units. */
export const measurementFact = (measure: Measure, stored: number): BirthFact => ({
  value: measurementText(measure, stored, 'metric'),
  detail: measurementText(measure, stored, 'imperial'),
});

function factsOf(story: BirthStory, dateWords: DateWords): BirthFact[] {
  const { bornAt, weightG, lengthCm, placeType } = story;
  const place = oneLine(placeType).replace(/^[a-z]/, (initial) => initial.toUpperCase());
  const timeAndPlace = hasBirthTime(story)
    ? { value: dateWords.time(bornAt), detail: place }
    : { value: place, detail: '' };
  return [
    ...(timeAndPlace.value ? [timeAndPlace] : []),
    ...(weightG ? [measurementFact('babyWeightG', weightG)] : []),
    ...(lengthCm ? [measurementFact('lengthCm', lengthCm)] : []),
  ];
}

export function birthOf(child: string, day: Day, dateWords: DateWords, story?: BirthStory): Birth {
  const [name, date] = [oneLine(child), dateWords.fullDate(day)];
  return {
    label: '',
    title: `How ${name || 'you'} arrived`,
    facts: [
      name ? { value: name, detail: date } : { value: date, detail: '' },
      ...(story ? factsOf(story, dateWords) : []),
    ],
  };
}
