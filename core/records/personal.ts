import { array, boolean, object, string, type InferType } from 'yup';

import { day, pregnancyId, RANGES, text, TEXT_LIMITS, within } from './fields';

export const FLOWS = ['none', 'light', 'medium', 'heavy'] as const;
export const MUCUS_TYPES = ['dry', 'sticky', 'creamy', 'eggwhite'] as const;
export const OVULATION_TEST_RESULTS = ['neg', 'pos'] as const;
export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;

export const cycleDaySchema = object({
  date: day().required('Choose a date'),
  flow: string().oneOf(FLOWS).required(),
  bbtC: within(RANGES.bbtC).nullable(),
  mucus: string().oneOf(MUCUS_TYPES).nullable(),
  ovulationTest: string().oneOf(OVULATION_TEST_RESULTS).nullable(),
  symptoms: array(text(TEXT_LIMITS.name).required()).max(50).required(),
  note: text(TEXT_LIMITS.note),
  source: string()
    .oneOf(['manual', 'health'] as const)
    .required(),
});

export const weightEntrySchema = object({
  pregnancyId: pregnancyId(),
  date: day().required('Choose a date'),
  kg: within(RANGES.adultWeightKg).required('Enter a weight'),
});

/** What follows a user from phone to phone. App lock and health import belong to one phone. */
export const settingsSchema = object({
  units: string().oneOf(UNIT_SYSTEMS),
  notifications: boolean(),
  /** Home looks back unless this is false. */
  looksBack: boolean(),
  hasReadNotice: boolean(),
  /** Left out until the user has been asked. */
  showsCycleAndWeight: boolean(),
});

export type CycleDay = InferType<typeof cycleDaySchema>;
export type Settings = InferType<typeof settingsSchema>;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];
