import { birthTimeOf, type BirthStory } from '@plumlet/core/records/family';
import type { UnitSystem } from '@plumlet/core/records/personal';
import { measurementText } from '@plumlet/core/units/wording';

import { factLine } from '../../components/entries/byline';
import { PLACE_OPTIONS } from './birthStoryForm';

/** "Born at 04:12 · Home · 3.45 kg · 51 cm", without whatever wasn't noted. */
export function birthFacts(story: BirthStory, units: UnitSystem) {
  const { placeType, weightG, lengthCm } = story;
  const time = birthTimeOf(story);
  return factLine(
    time && `Born at ${time}`,
    placeType && (PLACE_OPTIONS.find(({ value }) => value === placeType)?.label ?? placeType),
    weightG != null && measurementText('babyWeightG', weightG, units),
    lengthCm != null && measurementText('lengthCm', lengthCm, units),
  );
}
