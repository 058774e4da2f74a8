import { array, boolean, object, type InferType } from 'yup';

import { day, instant, RANGES, text, TEXT_LIMITS, uuid, within } from './fields';
import { MAX_PHOTOS, photoSchema, type Memory } from './memory';

export const childSchema = object({ name: text(TEXT_LIMITS.name), birthDate: day().nullable() });

export const pregnancySchema = object({
  dueDate: day().required('Choose a date'),
  /** Set when the pregnancy ended without a birth. */
  endedOn: day().nullable(),
  /** After an ended pregnancy the garden rests, until a parent chooses to try again. */
  tryingAgain: boolean(),
  /** What its baby was called, kept here once the parents try again. */
  name: text(TEXT_LIMITS.name),
});

/** What the parents changed about a chapter. */
export const chapterDetailsSchema = object({
  title: text(TEXT_LIMITS.title),
  opening: text(TEXT_LIMITS.note),
  /** Shown only while a memory that the reader may see lists this photo. */
  coverPhotoId: uuid().nullable(),
});

export const birthStorySchema = object({
  bornAt: instant().required('Choose a date and time'),
  placeType: text(TEXT_LIMITS.name).defined(),
  weightG: within(RANGES.babyWeightG).integer().nullable(),
  lengthCm: within(RANGES.lengthCm).nullable(),
  text: text(TEXT_LIMITS.story).defined(),
  mediaIds: array(uuid().required()).max(MAX_PHOTOS).required(),
  photos: array(photoSchema).max(MAX_PHOTOS),
});

export type Child = InferType<typeof childSchema>;
export type Pregnancy = InferType<typeof pregnancySchema>;
export type ChapterDetails = InferType<typeof chapterDetailsSchema>;
export type BirthStory = InferType<typeof birthStorySchema>;

/** How chapters, search, the book and the export show the story among the memories. */
export const birthStoryAsMemory = ({ bornAt, text, mediaIds, photos }: BirthStory): Memory => ({
  type: mediaIds.length > 0 ? 'photo' : 'moment',
  title: 'The birth story',
  text,
  mediaIds,
  photos,
  chapterId: 'birth',
  private: false,
  special: false,
  occurredAt: bornAt,
});
