import { dayOf, instantAt, onDay, type Day } from '@plumlet/core/calendar/days';
import { notBeforeDay, pastInstant } from '@plumlet/core/family/dateRules';
import { hasBirthTime, UNKNOWN_BIRTH_TIME, type BirthStory } from '@plumlet/core/records/family';
import { text, TEXT_LIMITS } from '@plumlet/core/records/fields';
import { photoFields, photosOf } from '@plumlet/core/records/memory';
import type { UnitSystem } from '@plumlet/core/records/personal';
import { measurement, measurementInput, storedValue } from '@plumlet/core/units/measurementInput';
import { object, string } from 'yup';

import type { NamedBirthStory } from '../../services/pregnancy/birthStory';

/** A place is stored as the words that the book prints. */
export const PLACE_OPTIONS = [
  { value: '', label: 'Not noted' },
  { value: 'hospital', label: 'Hospital' },
  { value: 'birth centre', label: 'Birth centre' },
  { value: 'home', label: 'Home' },
  { value: 'on the way', label: 'On the way' },
  { value: 'somewhere else', label: 'Somewhere else' },
];

/** `firstDay` is when the pregnancy began, if that is known. */
export const birthStoryFormSchema = (firstDay: Day | null) =>
  object({
    name: text(TEXT_LIMITS.name),
    bornAt: string()
      .when('isTimeUnknown', { is: false, then: () => pastInstant() })
      .test(notBeforeDay(() => firstDay, 'That is before this pregnancy began')),
    weightG: measurement(),
    lengthCm: measurement(),
    text: text(TEXT_LIMITS.story),
  });

/** It starts on the birth date, so that giving only its time is no choice of a day. */
export const blankBirthStory = (childId: string, birthDate: Day | null): BirthStory => ({
  childId,
  bornAt: birthDate ? instantAt(birthDate, UNKNOWN_BIRTH_TIME) : '',
  isTimeUnknown: true,
  placeType: '',
  text: '',
  mediaIds: [],
});

export const birthStoryValues = (story: NamedBirthStory, units: UnitSystem) => ({
  name: story.name,
  bornAt: story.bornAt,
  /** Overrides the day in `bornAt`, so that a draft which set only the time follows a new date. */
  bornOn: dayOf(story.bornAt),
  isTimeUnknown: !story.bornAt || !hasBirthTime(story),
  placeType: story.placeType,
  weightG: measurementInput('babyWeightG', story.weightG, units),
  lengthCm: measurementInput('lengthCm', story.lengthCm, units),
  text: story.text,
  photos: photosOf(story),
});

export type BirthStoryValues = ReturnType<typeof birthStoryValues>;

/** Empty until there is a day. */
export const bornAtOf = ({ bornAt, bornOn }: BirthStoryValues) =>
  onDay(bornAt, bornOn || dayOf(bornAt));

export const birthStoryFrom = (values: BirthStoryValues): NamedBirthStory => ({
  name: values.name.trim(),
  bornAt: bornAtOf(values),
  isTimeUnknown: values.isTimeUnknown,
  placeType: values.placeType,
  weightG: storedValue(values.weightG),
  lengthCm: storedValue(values.lengthCm),
  text: values.text,
  ...photoFields(values.photos),
  mediaIds: values.photos.map(({ id }) => id),
});
