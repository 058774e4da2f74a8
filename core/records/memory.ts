import { array, boolean, number, object, string, type InferType } from 'yup';

import type { MediaKind } from '../api/media';
import type { Point } from '../book/geometry';
import { now } from '../calendar/days';
import { MAX_CLIP_MS } from '../clips/limits';
import { cameAlong, childId, fraction, instant, text, TEXT_LIMITS, uuid } from './fields';

export const MEMORY_TYPES = ['photo', 'voice', 'letter', 'moment'] as const;
export const MAX_PHOTOS = 10;
export const MAX_RECORDING_MS = 5 * 60_000;
export const DAYS_KEPT_AFTER_DELETION = 30;

const clipSchema = object({
  id: uuid().required(),
  durationMs: number().min(0).max(MAX_CLIP_MS).required(),
});

export const photoSchema = object({
  id: uuid().required(),
  width: number().integer().positive().required(),
  height: number().integer().positive().required(),
  caption: text(TEXT_LIMITS.caption),
  /** Identifies the original in the phone's library, so that it isn't imported twice. */
  fingerprint: string().max(200),
  /** Then the picture is this clip's still. A format 1 app shows only that, and keeps this with it. */
  clip: clipSchema.optional().default(undefined),
});

/** Those that were moved, by photo. Apart from `photos`, so that a move never replaces a caption. */
export const focalPointsSchema = array(
  object({ id: uuid().required(), x: fraction(), y: fraction() }),
).max(MAX_PHOTOS);

const recordingSchema = object({
  id: uuid().required(),
  durationMs: number().min(0).max(MAX_RECORDING_MS).required(),
  /** Loudness from start to end, each from 0 to 1. */
  waveform: array(number().min(0).max(1).required()).max(200).required(),
});

export const memorySchema = object({
  type: string().oneOf(MEMORY_TYPES).required(),
  title: text(TEXT_LIMITS.title).defined(),
  text: text(TEXT_LIMITS.story).defined(),
  /** Its pictures in order, and its recording. `filesOf` gives every file. */
  mediaIds: array(uuid().required())
    .max(MAX_PHOTOS + 1)
    .required(),
  /** It shows in the journal of each. */
  childIds: array(childId().required()).max(100),
  /** Set only when chosen by hand. */
  chapterId: string().max(100).nullable(),
  /** Those chosen by hand in journals other than the first child's. */
  otherChapterIds: array(string().max(100).required()).max(100),
  private: boolean().required(),
  cameAlong: cameAlong(),
  special: boolean().required(),
  /** Read it with `isFirst`. */
  first: boolean(),
  occurredAt: instant().required('Choose a date'),
  photos: array(photoSchema).max(MAX_PHOTOS),
  focalPoints: focalPointsSchema,
  recording: recordingSchema.nullable().optional().default(undefined),
  greeting: text(TEXT_LIMITS.title),
  signOff: text(TEXT_LIMITS.title),
  deletedAt: instant().nullable(),
  /** On a private memory that keeps words or files which lost a merge: the record they were for. */
  keptFromId: string().max(100),
}).test(
  'photo-count',
  `A memory holds up to ${MAX_PHOTOS} photos`,
  ({ mediaIds, recording }) =>
    !Array.isArray(mediaIds) || mediaIds.length <= MAX_PHOTOS || Boolean(recording),
);

export type MemoryType = (typeof MEMORY_TYPES)[number];
export type Memory = InferType<typeof memorySchema>;
export type Photo = InferType<typeof photoSchema> & { focalPoint?: Point };
export type Clip = InferType<typeof clipSchema>;
export type Recording = InferType<typeof recordingSchema>;

export type WithMedia = Pick<Memory, 'mediaIds' | 'photos' | 'focalPoints' | 'recording'> & {
  type?: MemoryType;
};

// The HTTP contract requires only `mediaIds`, so a file may come with no details beside it.
const ASSUMED_PHOTO_SIZE = { width: 1600, height: 1200 };

export function recordingOf({ type, mediaIds, photos, recording }: WithMedia): Recording | null {
  if (recording) return recording;
  const [id] = mediaIds;
  return type === 'voice' && id && !photos ? { id, durationMs: 0, waveform: [] } : null;
}

/** The photos of a memory or of the birth story, in order. */
export function photosOf(record: WithMedia): Photo[] {
  const recordingId = recordingOf(record)?.id;
  return record.mediaIds
    .filter((id) => id !== recordingId)
    .map((id) => {
      const photo = record.photos?.find((each) => each.id === id) ?? { id, ...ASSUMED_PHOTO_SIZE };
      const moved = record.focalPoints?.find((each) => each.id === id);
      return moved ? { ...photo, focalPoint: { x: moved.x, y: moved.y } } : photo;
    });
}

/** The file that the parent added: the clip, or else the photo. Another still doesn't change it. */
export const originalIdOf = ({ id, clip }: Pick<Photo, 'id' | 'clip'>) => clip?.id ?? id;

export const withStill = (photo: Photo, { id, width, height }: Photo): Photo => ({
  ...photo,
  id,
  width,
  height,
});

export interface RecordFile {
  id: string;
  kind: MediaKind;
}

export function filesOfPhoto({ id, clip }: Photo): RecordFile[] {
  const picture: RecordFile = { id, kind: 'photo' };
  return clip ? [picture, { id: clip.id, kind: 'video' }] : [picture];
}

/** Every file of a memory or of the birth story. */
export function filesOf(record: WithMedia): RecordFile[] {
  const files = photosOf(record).flatMap(filesOfPhoto);
  const recording = recordingOf(record);
  const isListed = recording && record.mediaIds.includes(recording.id);
  return isListed ? [...files, { id: recording.id, kind: 'audio' }] : files;
}

interface WithLetterParts {
  type: MemoryType;
  greeting?: string | null;
  signOff?: string | null;
}

/** Only a letter shows these. Another type keeps them unseen, in case it becomes a letter again. */
export function letterPartsOf({ type, greeting, signOff }: WithLetterParts) {
  if (type !== 'letter') return { greeting: '', signOff: '' };
  return { greeting: greeting ?? '', signOff: signOff ?? '' };
}

/** What is written beneath a memory's title, in the order that it is read. */
export function proseOf(memory: WithLetterParts & Pick<Memory, 'text'>): string[] {
  const { greeting, signOff } = letterPartsOf(memory);
  return [greeting, memory.text, signOff];
}

/** The fields in which a record stores what `photosOf` returns. */
export const photoFields = (photos: Photo[]) => ({
  photos: photos.map(({ focalPoint: _storedApart, ...photo }) => photo),
  focalPoints: photos.flatMap(({ id, focalPoint }) => (focalPoint ? { id, ...focalPoint } : [])),
});

/** For words or photos that the app keeps on their writer's behalf. */
export const privateMemory = ({
  title = '',
  text = '',
  photos = [],
  occurredAt = now(),
  ...rest
}: Partial<Memory>): Memory => ({
  type: photos.length > 0 ? 'photo' : 'moment',
  title,
  text,
  ...photoFields(photos),
  mediaIds: photos.map(({ id }) => id),
  occurredAt,
  chapterId: null,
  private: true,
  special: false,
  ...rest,
});
