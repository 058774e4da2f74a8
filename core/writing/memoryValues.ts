import { dayOf, now, today, type Instant } from '../calendar/days';
import { chapterOn, chooseChapter, chosenChapter, type Chapter } from '../family/chapters';
import type { PhotoDate } from '../photos/photoDate';
import { trustedDate, type JournalSpan } from '../photos/trustedDate';
import {
  letterPartsOf,
  originalIdOf,
  photoFields,
  photosOf,
  recordingOf,
  type Memory,
  type MemoryType,
  type Photo,
  type Recording,
} from '../records/memory';
import { isFirst } from './firsts';

/** Where a memory's date came from. While it is `unknown`, the editor asks. */
export type DateSource = PhotoDate['source'] | 'clock' | 'hand' | 'unknown';

/** A memory while it is being written. It has the parts of every type, so switching loses none. */
export interface MemoryValues extends Pick<
  Memory,
  | 'type'
  | 'title'
  | 'text'
  | 'occurredAt'
  | 'private'
  | 'special'
  | 'first'
  | 'childIds'
  | 'otherChapterIds'
> {
  photos: Photo[];
  /** The dates that came with each photo, by `originalIdOf`. A saved memory doesn't keep them. */
  photoDates?: Record<string, PhotoDate[]>;
  recording: Recording | null;
  /** Null while the suggested one is used, and likewise the sign-off. */
  greeting: string | null;
  signOff: string | null;
  dateSource: DateSource;
  chapterId: string | null;
}

export interface LetterDefaults {
  greeting: string;
  signOff: string;
}

export const letterDefaultsFor = (babyName: string, writerName: string): LetterDefaults => ({
  greeting: `Dear ${babyName || 'little one'},`,
  signOff: `With love, ${writerName}`,
});

/** `chapter` is the one that the editor was opened from, if any. */
export function blankValues(
  type: MemoryType,
  chapter?: Chapter,
  childIds?: string[],
): MemoryValues {
  const isAnotherTime = chapter && (today() < chapter.from || today() > chapter.to);
  return {
    type,
    title: '',
    text: '',
    photos: [],
    recording: null,
    greeting: null,
    signOff: null,
    occurredAt: now(),
    dateSource: isAnotherTime ? 'unknown' : 'clock',
    childIds,
    ...(isAnotherTime ? chooseChapter({}, [chapter], chapter.id) : { chapterId: null }),
    private: false,
    special: false,
  };
}

export function valuesOf(memory: Memory): MemoryValues {
  const unwritten = memory.type === 'letter' ? '' : null;
  return {
    type: memory.type,
    title: memory.title,
    text: memory.text,
    photos: photosOf(memory),
    recording: recordingOf(memory),
    greeting: memory.greeting ?? unwritten,
    signOff: memory.signOff ?? unwritten,
    occurredAt: memory.occurredAt,
    dateSource: 'hand',
    childIds: memory.childIds,
    chapterId: memory.chapterId ?? null,
    otherChapterIds: memory.otherChapterIds,
    private: memory.private,
    special: memory.special,
    first: isFirst(memory) || memory.first,
  };
}

export const mediaIdsOf = ({ photos, recording }: MemoryValues) =>
  [...photos, ...(recording ? [recording] : [])].map(({ id }) => id);

export function isBlank(values: MemoryValues): boolean {
  const { greeting, signOff } = letterPartsOf(values);
  // Formik validates with undefined in place of an empty text.
  const words = [values.title, values.text, greeting, signOff];
  return mediaIdsOf(values).length === 0 && !words.some((typed) => typed?.trim());
}

/** A chapter chosen by hand is cleared once the date alone leads there. */
export function withDate(
  values: MemoryValues,
  chapters: Chapter[],
  occurredAt: Instant,
  dateSource: DateSource,
): MemoryValues {
  const isImplied = chapterOn(chapters, dayOf(occurredAt)) === chosenChapter(chapters, values);
  const cleared = isImplied ? chooseChapter(values, chapters, null) : {};
  return { ...values, occurredAt, dateSource, ...cleared };
}

export const datesOfPhotos = ({ photos, photoDates }: MemoryValues) =>
  photos.map((photo) => photoDates?.[originalIdOf(photo)] ?? []);

/** The first photo that knows its date gives the memory's, unless the parent chose one. */
function datedByPhotos(values: MemoryValues, journal: JournalSpan): MemoryValues {
  if (values.dateSource === 'hand') return values;
  const [date] = datesOfPhotos(values).flatMap((dates) => trustedDate(dates, journal) ?? []);
  if (date) return withDate(values, journal.chapters, date.takenAt, date.source);
  const isInDoubt = values.photos.length > 0 || chosenChapter(journal.chapters, values);
  return { ...values, occurredAt: now(), dateSource: isInDoubt ? 'unknown' : 'clock' };
}

/** Notes the dates of a photo that was just added. */
export function withPhotoDates(
  values: MemoryValues,
  journal: JournalSpan,
  photoId: string,
  dates: PhotoDate[],
): MemoryValues {
  const noted = { ...values, photoDates: { ...values.photoDates, [photoId]: dates } };
  const needsDate = values.dateSource === 'clock' || values.dateSource === 'unknown';
  return needsDate ? datedByPhotos(noted, journal) : noted;
}

/** A date that came from a photo goes with it. */
export function withPhotos(values: MemoryValues, journal: JournalSpan, photos: Photo[]) {
  const changed = { ...values, photos };
  return photos.length < values.photos.length ? datedByPhotos(changed, journal) : changed;
}

/** A photo memory with no photo, or a voice note with no voice, is saved as what it does hold. */
function typeToSave({ type, photos, recording }: MemoryValues): MemoryType {
  if (type === 'letter' || type === 'moment') return type;
  if (recording && (type === 'voice' || photos.length === 0)) return 'voice';
  return photos.length > 0 ? 'photo' : 'moment';
}

export function memoryOf(values: MemoryValues, letterDefaults: LetterDefaults): Memory {
  const suggested = values.type === 'letter' ? letterDefaults : null;
  return {
    type: typeToSave(values),
    title: values.title.trim(),
    text: values.text.trimEnd(),
    mediaIds: mediaIdsOf(values),
    ...photoFields(values.photos),
    recording: values.recording,
    greeting: values.greeting?.trim() ?? suggested?.greeting,
    signOff: values.signOff?.trim() ?? suggested?.signOff,
    occurredAt: values.occurredAt,
    childIds: values.childIds,
    chapterId: values.chapterId,
    otherChapterIds: values.otherChapterIds,
    private: values.private,
    special: values.special,
    first: values.first,
  };
}
