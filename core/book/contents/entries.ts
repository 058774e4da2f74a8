import { dayOf, type Day } from '../../calendar/days';
import type { DateWords } from '../../calendar/wording';
import { ageLabel } from '../../family/ageLabel';
import { isYearKnown, type Chapter } from '../../family/chapters';
import { memoize } from '../../memoize';
import type { Framing } from '../../photos/focalPoint';
import { shotTimeIn } from '../../photos/pickedPhoto';
import { letterPartsOf, photosOf, recordingOf, type Recording } from '../../records/memory';
import { isFirst } from '../../writing/firsts';
import type { Point } from '../geometry';
import { oneLine, tidyText } from '../text/lines';
import type { BookInput, BookMemory } from '../types';
import { birthOf, type Birth } from './birth';

export interface BookPhoto extends Framing {
  id: string;
  memoryId: string;
  caption: string;
  shotTime: number | null;
  /** As its own memory is, also when the birth borrows it. */
  isPrivate: boolean;
  /** Set if it is a clip's still. */
  clipId?: string;
  /** Whether that clip has a code in print. */
  hasCode?: boolean;
  /** Where the book's maker put its crop, which overrules the focal point. */
  chosenCrop?: Point;
  wholePage?: boolean;
}

export interface AddedLines {
  writer: string;
  text: string;
}

/** A memory or a birth story, ready to be laid out. */
export interface Entry {
  id: string;
  day: Day;
  date: string;
  /** The week or age, or "" outside any pregnancy. */
  age: string;
  /** Empty unless both parents have written in the journal. */
  writer: string;
  title: string;
  greeting: string;
  text: string;
  signOff: string;
  addedLines: AddedLines[];
  photos: BookPhoto[];
  recording: Recording | null;
  birth: Birth | null;
  isLetter: boolean;
  isPrivate: boolean;
  isFirst: boolean;
  isSpecial: boolean;
  /** The birth, a first, a birthday or a special memory, which gets more room. */
  isProminent: boolean;
  /** Whether its recording has a code in print. */
  hasCode?: boolean;
  /** The layout that the parent picked, if any. */
  variant?: number;
}

const BIRTHDAY = /\bbirthday\b/i;

/** A chapter's memories as entries, before the parent's choices. */
export function entriesOf(
  memories: BookMemory[],
  chapter: Chapter,
  input: BookInput,
  { dateWords, namesWriters }: { dateWords: DateWords; namesWriters: boolean },
): Entry[] {
  const labelsOn = memoize((day) => ({
    date: isYearKnown(chapter, day) ? dateWords.dayAndMonth(day) : dateWords.fullDate(day),
    age: ageLabel(input.dates, day) ?? '',
  }));
  const nameOf = memoize((parentId) =>
    oneLine(input.parents.find(({ id }) => id === parentId)?.displayName ?? ''),
  );

  return memories.map(({ id, authorId, data: memory, addedLines = [] }): Entry => {
    const day = dayOf(memory.occurredAt);
    const story = input.birthStories.find((each) => each.id === id);
    const letter = letterPartsOf(memory);
    const title = story ? '' : oneLine(memory.title);
    const text = tidyText(memory.text);
    const recording = recordingOf(memory);
    const isMarkedFirst = isFirst(memory);
    return {
      id,
      day,
      ...labelsOn(day),
      writer: namesWriters && authorId && (title || text || recording) ? nameOf(authorId) : '',
      title,
      greeting: oneLine(letter.greeting),
      text,
      signOff: oneLine(letter.signOff),
      addedLines: addedLines.map((lines) => ({
        writer: nameOf(lines.authorId ?? ''),
        text: tidyText(lines.text),
      })),
      photos: photosOf(memory).map((photo) => ({
        id: photo.id,
        memoryId: id,
        width: photo.width,
        height: photo.height,
        focalPoint: photo.focalPoint,
        caption: oneLine(photo.caption ?? ''),
        shotTime: shotTimeIn(photo.fingerprint),
        isPrivate: memory.private,
        clipId: photo.clip?.id,
      })),
      recording,
      birth: story ? birthOf(story.name || input.babyName, day, dateWords, story.data) : null,
      isLetter: memory.type === 'letter',
      isPrivate: memory.private,
      isFirst: isMarkedFirst,
      isSpecial: memory.special,
      isProminent: story !== undefined || memory.special || isMarkedFirst || BIRTHDAY.test(title),
    };
  });
}

export const isWordless = (entry: Entry) =>
  !entry.title &&
  !entry.text &&
  !entry.greeting &&
  !entry.signOff &&
  !entry.recording &&
  !entry.birth &&
  entry.addedLines.length === 0;

export const hasAnything = (entry: Entry) => entry.photos.length > 0 || !isWordless(entry);

export const photosIn = (entries: Entry[]) => entries.flatMap(({ photos }) => photos);

/** Takes a photo from its entry, and drops the entry if that was all that it had. */
export const withoutPhoto = (entries: Entry[], photo: BookPhoto) =>
  entries
    .map((entry) =>
      entry.id === photo.memoryId
        ? { ...entry, photos: entry.photos.filter(({ id }) => id !== photo.id) }
        : entry,
    )
    .filter(hasAnything);
