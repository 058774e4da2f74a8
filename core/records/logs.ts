import { boolean, object, string, type InferType } from 'yup';

import {
  cameAlong,
  childId,
  day,
  endInstant,
  instant,
  pregnancyId,
  RANGES,
  text,
  TEXT_LIMITS,
  within,
} from './fields';

export const CARE_KINDS = ['feed', 'diaper', 'sleep', 'nap'] as const;
const FEED_TYPES = ['breastL', 'breastR', 'bottle', 'solids'] as const;
export const DIAPER_TYPES = ['wet', 'dirty', 'both'] as const;

const timeSpan = { start: instant().required('Choose a date and time'), end: endInstant() };

/** Chosen for a care entry. Any log is private once it has been kept from a former family. */
const privacy = { private: boolean(), cameAlong: cameAlong() };

export const careEntrySchema = object({
  childId: childId(),
  ...timeSpan,
  kind: string().oneOf(CARE_KINDS).required(),
  feedType: string().oneOf(FEED_TYPES).nullable(),
  ml: within(RANGES.bottleMl).integer().nullable(),
  diaper: string().oneOf(DIAPER_TYPES).nullable(),
  note: text(TEXT_LIMITS.note),
  ...privacy,
});

export const growthEntrySchema = object({
  childId: childId(),
  date: day().required('Choose a date'),
  weightG: within(RANGES.babyWeightG).integer().nullable(),
  lengthCm: within(RANGES.lengthCm).nullable(),
  headCm: within(RANGES.headCm).nullable(),
  ...privacy,
});

export const kickSessionSchema = object({
  childId: childId(),
  pregnancyId: pregnancyId(),
  ...timeSpan,
  kicks: within(RANGES.kicks).integer().required(),
  ...privacy,
});

export const contractionSchema = object({
  childId: childId(),
  pregnancyId: pregnancyId(),
  ...timeSpan,
  ...privacy,
});

export type CareEntry = InferType<typeof careEntrySchema>;
export type GrowthEntry = InferType<typeof growthEntrySchema>;
export type KickSession = InferType<typeof kickSessionSchema>;
export type Contraction = InferType<typeof contractionSchema>;
