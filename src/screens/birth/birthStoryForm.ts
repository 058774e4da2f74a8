import { dayOf, instantAt, now, type Day } from '@plumlet/core/calendar/days';
import { pastInstant } from '@plumlet/core/family/dateRules';
import type { BirthStory } from '@plumlet/core/records/family';
import { text, TEXT_LIMITS } from '@plumlet/core/records/fields';
import { photosOf } from '@plumlet/core/records/memory';
import type { UnitSystem } from '@plumlet/core/records/personal';
import { measurement, measurementInput, storedValue } from '@plumlet/core/units/measurementInput';
import { object } from 'yup';

/** A place is stored as the words that the book prints. */
export const PLACE_OPTIONS = [
  { value: '', label: 'Not noted' },
  { value: 'hospital', label: 'Hospital' },
  { value: 'birth centre', label: 'Birth centre' },
  { value: 'home', label: 'Home' },
  { value: 'on the way', label: 'On the way' },
  { value: 'somewhere else', label: 'Somewhere else' },
];

export const birthStoryFormSchema = object({
  bornAt: pastInstant(),
  weightG: measurement(),
  lengthCm: measurement(),
  text: text(TEXT_LIMITS.story),
});

/** What a story starts as. `suggestedBefore` is a draft's time, which holds while it fits the date. */
export function blankBirthStory(birthDate: Day | null, suggestedBefore = now()): BirthStory {
  const fits = !birthDate || dayOf(suggestedBefore) === birthDate;
  const bornAt = fits ? suggestedBefore : instantAt(birthDate, '12:00');
  return { bornAt, placeType: '', text: '', mediaIds: [] };
}

export const birthStoryValues = (story: BirthStory, units: UnitSystem) => ({
  bornAt: story.bornAt,
  placeType: story.placeType,
  weightG: measurementInput('babyWeightG', story.weightG, units),
  lengthCm: measurementInput('lengthCm', story.lengthCm, units),
  text: story.text,
  photos: photosOf(story),
});

export type BirthStoryValues = ReturnType<typeof birthStoryValues>;

export const birthStoryFrom = (values: BirthStoryValues): BirthStory => ({
  bornAt: values.bornAt,
  placeType: values.placeType,
  weightG: storedValue(values.weightG),
  lengthCm: storedValue(values.lengthCm),
  text: values.text,
  photos: values.photos,
  mediaIds: values.photos.map(({ id }) => id),
});
