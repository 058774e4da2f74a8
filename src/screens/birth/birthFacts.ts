import type { DateWords } from '@plumlet/core/calendar/wording';
import { hasBirthTime, type BirthStory } from '@plumlet/core/records/family';
import type { UnitSystem } from '@plumlet/core/records/personal';
import { measurementText } from '@plumlet/core/units/wording';

import { factLine } from '../../components/entries/byline';
import { PLACE_OPTIONS } from './birthStoryForm';

/** "Born at 04:12 · Home · 3.45 kg · 51 cm", without whatever wasn't noted. */
export function birthFacts(story: BirthStory, units: UnitSystem, dateWords: DateWords) {
  const { placeType, weightG, lengthCm } = story;
  return factLine(
    hasBirthTime(story) && `Born at ${dateWords.time(story.bornAt)}`,
    placeType && (PLACE_OPTIONS.find(({ value }) => value === placeType)?.label ?? placeType),
    weightG != null && measurementText('babyWeightG', weightG, units),
    lengthCm != null && measurementText('lengthCm', lengthCm, units),
  );
}
