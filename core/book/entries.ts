import { dayOf, type Day } from '../calendar/days';
import { dateWordsFor, type DateWords } from '../calendar/wording';
import { ageLabel } from '../family/ageLabel';
import { isYearKnown, type Chapter } from '../family/chapters';
import { memoize } from '../memoize';
import type { Framing } from '../photos/focalPoint';
import type { BirthStory } from '../records/family';
import {
  letterPartsOf,
  photosOf,
  recordingOf,
  type Memory,
  type Recording,
} from '../records/memory';
import type { Measure } from '../units/measures';
import { measurementText } from '../units/wording';
import { isYearKnownInFormat1 } from './format1';
import type { Point } from './geometry';
import { oneLine, tidyText } from './text/lines';
import type { BookInput, BookLines, BookMemory } from './types';

export interface BookPhoto extends Framing {
  id: string;
  memoryId: string;
  caption: string;
  /** Where the book's maker put its crop, which overrules the focal point. */
  chosenCrop?: Point;
  wholePage: boolean;
}

export interface BirthFact {
  name: string;
  value: string;
  otherUnits: string;
}

/** A memory or the birth story with the parent's choices applied, ready to be laid out. */
export interface Entry {
  id: string;
  form: 'letter' | 'story' | 'note';
  day: Day;
  date: string;
  /** The week or age, or "" outside any pregnancy. */
  age: string;
  title: string;
  greeting: string;
  text: string;
  signOff: string;
  addedLines: BookLines[];
  facts: BirthFact[];
  photos: BookPhoto[];
  recording: Recording | null;
  listeningLink: string | null;
  special: boolean;
  /** Which of its arrangements the parent chose, if any. */
  variant: number | null;
}

/** In both systems, since a book has readers beyond the parent who chose the app's units. */
const measurementFact = (name: string, measure: Measure, stored: number): BirthFact => ({
  name,
  value: measurementText(measure, stored, 'metric'),
  otherUnits: measurementText(measure, stored, 'imperial'),
});

function factsOf(
  { bornAt, isTimeUnknown, weightG, lengthCm, placeType }: BirthStory,
  dateWords: DateWords,
): BirthFact[] {
  const place = oneLine(placeType).replace(/^[a-z]/, (initial) => initial.toUpperCase());
  return [
    ...(isTimeUnknown ? [] : [{ name: 'Born at', value: dateWords.time(bornAt), otherUnits: '' }]),
    ...(weightG ? [measurementFact('Weight', 'babyWeightG', weightG)] : []),
    ...(lengthCm ? [measurementFact('Length', 'lengthCm', lengthCm)] : []),
    ...(place ? [{ name: 'Place', value: place, otherUnits: '' }] : []),
  ];
}

const tidyLines = ({ id, heading, text }: BookLines) => ({
  id,
  heading: oneLine(heading),
  text: tidyText(text),
});

export function entryMaker({ dates, draft, birthStories, listeningLinks, isFormat1 }: BookInput) {
  const omitsYear = isFormat1 ? isYearKnownInFormat1 : isYearKnown;
  const dateWords = dateWordsFor(draft);
  const withoutYear = memoize(dateWords.dayAndMonth);
  const ageOn = memoize((day) => ageLabel(dates, day) ?? '');
  const wholePageIds = new Set(draft.fullPagePhotoIds);
  const crops = new Map(draft.crops?.map(({ id, x, y }) => [id, { x, y }]));
  const variants = new Map(draft.arrangements?.map(({ id, variant }) => [id, variant]));
  // Two memories can list one photo, and the first to be made into an entry prints it.
  const skippedPhotoIds = new Set(draft.leftOutIds);

  function photosFor(memoryId: string, memory: Memory): BookPhoto[] {
    return photosOf(memory).flatMap(({ id, width, height, focalPoint, caption = '' }) => {
      if (skippedPhotoIds.has(id)) return [];
      skippedPhotoIds.add(id);
      const choices = { chosenCrop: crops.get(id), wholePage: wholePageIds.has(id) };
      return [{ id, memoryId, width, height, focalPoint, caption: oneLine(caption), ...choices }];
    });
  }

  return function entryFor(
    { id, data: memory, addedLines = [] }: BookMemory,
    chapter: Chapter,
  ): Entry {
    const day = dayOf(memory.occurredAt);
    const story = birthStories.find((each) => each.id === id);
    const isLetter = memory.type === 'letter';
    const { greeting, signOff } = letterPartsOf(memory);
    const memoryForm = isLetter ? 'letter' : 'note';
    return {
      id,
      form: story ? 'story' : memoryForm,
      day,
      date: omitsYear(chapter, day) ? withoutYear(day) : dateWords.fullDate(day),
      age: ageOn(day),
      title: story ? `How ${oneLine(story.name) || 'you'} arrived` : oneLine(memory.title),
      greeting: oneLine(greeting),
      text: tidyText(memory.text),
      signOff: oneLine(signOff),
      addedLines: addedLines.map(tidyLines),
      facts: story ? factsOf(story.data, dateWords) : [],
      photos: photosFor(id, memory),
      recording: recordingOf(memory),
      listeningLink: (draft.voicesInPrint && listeningLinks[id]) || null,
      special: story !== undefined || memory.special,
      variant: variants.get(id) ?? null,
    };
  };
}

export const isWordless = ({ title, greeting, text, signOff, recording, addedLines }: Entry) =>
  !title && !greeting && !text && !signOff && !recording && addedLines.length === 0;
