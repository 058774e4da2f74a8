import { array, boolean, number, object, string, type InferType } from 'yup';

import { timeOf } from '../calendar/days';
import { childId, day, instant, RANGES, text, TEXT_LIMITS, uuid, within } from './fields';
import { FIRST_CHILD_ID, idFor, isChildId } from './ids';
import { focalPointsSchema, MAX_PHOTOS, photoSchema, type Memory } from './memory';

export const childSchema = object({
  name: text(TEXT_LIMITS.name),
  birthDate: day().nullable(),
  /** Twins share a journal. Without this, the child's own id is its journal's too. */
  journalId: string().test('child', '${path} is not an id', (id) => id == null || isChildId(id)),
  /** Among twins. */
  position: number().integer(),
  /** Set for a child who has died, which the screens call resting. Its age stops on this day. */
  restingSince: day().nullable(),
  /** Set on a child that was removed. Whatever names it, now or later, is this other child's. */
  movedTo: childId().nullable(),
});

export const pregnancySchema = object({
  /** The first child's, if left out. */
  journalId: childId(),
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
  /** Its `originalIdOf`. */
  coverPhotoId: uuid().nullable(),
});

export const birthStorySchema = object({
  childId: childId(),
  bornAt: instant().required('Choose a date and time'),
  /** Then `bornAt` gives only the day. */
  isTimeUnknown: boolean(),
  placeType: text(TEXT_LIMITS.name).defined(),
  weightG: within(RANGES.babyWeightG).integer().nullable(),
  lengthCm: within(RANGES.lengthCm).nullable(),
  text: text(TEXT_LIMITS.story).defined(),
  mediaIds: array(uuid().required()).max(MAX_PHOTOS).required(),
  photos: array(photoSchema).max(MAX_PHOTOS),
  focalPoints: focalPointsSchema,
});

export type Child = InferType<typeof childSchema>;
export type Pregnancy = InferType<typeof pregnancySchema>;
export type ChapterDetails = InferType<typeof chapterDetailsSchema>;
export type BirthStory = InferType<typeof birthStorySchema>;

/** How chapters, search, the book and the export show the story among the memories. */
export const birthStoryAsMemory = (
  { childId = FIRST_CHILD_ID, bornAt, text, mediaIds, photos, focalPoints }: BirthStory,
  journalId = childId,
): Memory => ({
  type: mediaIds.length > 0 ? 'photo' : 'moment',
  title: 'The birth story',
  text,
  mediaIds,
  photos,
  focalPoints,
  childIds: [childId],
  chapterId: idFor('birth', journalId),
  private: false,
  special: false,
  occurredAt: bornAt,
});

/** What `bornAt` says while the time is unknown. */
export const UNKNOWN_BIRTH_TIME = '12:00';

/** Whether anybody gave a time. A format 1 app sets it without clearing the flag. */
export const hasBirthTime = ({
  bornAt,
  isTimeUnknown,
}: Pick<BirthStory, 'bornAt' | 'isTimeUnknown'>) =>
  !isTimeUnknown || timeOf(bornAt) !== UNKNOWN_BIRTH_TIME;
