import { dayOf, timeOf, type Day } from '../calendar/days';
import { dayAndMonth, fullDate } from '../calendar/wording';
import { ageLabel } from '../family/ageLabel';
import { EARLIEST_DAY, LATEST_DAY, type Chapter } from '../family/chapters';
import type { BirthStory } from '../records/family';
import { photosOf, recordingOf, type Memory, type Recording } from '../records/memory';
import { oneLine, paragraphsOf } from './text/lines';
import { BIRTH_STORY_ID, type BookInput, type Point, type Size } from './types';

export interface BookPhoto extends Size {
  id: string;
  memoryId: string;
  caption: string;
  focus: Point;
  wholePage: boolean;
}

export interface Fact {
  name: string;
  value: string;
  /** The value in other units. */
  aside: string;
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
  facts: Fact[];
  photos: BookPhoto[];
  recording: Recording | null;
  listeningLink: string | null;
  special: boolean;
  /** The arrangement that the parent chose. */
  variant: number | null;
}

/** Faces are more often above the middle of a photo than below it. */
const USUAL_FOCUS: Point = { x: 0.5, y: 0.4 };
const GRAMS_PER_OUNCE = 28.349523125;
const CM_PER_INCH = 2.54;

// In both systems, since a book has readers beyond the parent who chose the app's units.
function factsOf({ bornAt, weightG, lengthCm, placeType }: BirthStory): Fact[] {
  const facts = [{ name: 'Born at', value: timeOf(bornAt), aside: '' }];
  if (weightG) {
    const ounces = Math.round(weightG / GRAMS_PER_OUNCE);
    const aside = `${Math.floor(ounces / 16)} lb ${ounces % 16} oz`;
    facts.push({ name: 'Weight', value: `${weightG / 1000} kg`, aside });
  }
  if (lengthCm) {
    const tenths = (length: number) => Math.round(length * 10) / 10;
    const aside = `${tenths(lengthCm / CM_PER_INCH)} in`;
    facts.push({ name: 'Length', value: `${tenths(lengthCm)} cm`, aside });
  }
  const place = oneLine(placeType).replace(/^[a-z]/, (initial) => initial.toUpperCase());
  return place ? [...facts, { name: 'Place', value: place, aside: '' }] : facts;
}

/** The year is left out where the chapter's opening has given it. */
function dateIn({ from, to }: Chapter, day: Day): string {
  const yearIsKnown = from !== EARLIEST_DAY && to !== LATEST_DAY && from <= day && day <= to;
  return yearIsKnown ? dayAndMonth(day) : fullDate(day);
}

export function entryMaker({ dates, draft, birthStory, listeningLinks }: BookInput) {
  const wholePageIds = new Set(draft.fullPagePhotoIds);
  const focuses = new Map(draft.crops?.map(({ id, x, y }) => [id, { x, y }]));
  const variants = new Map(draft.arrangements?.map(({ id, variant }) => [id, variant]));
  // Two memories can list one photo, and the first to be made into an entry prints it.
  const spentPhotoIds = new Set(draft.leftOutIds);

  function photosFor(memoryId: string, memory: Memory): BookPhoto[] {
    return photosOf(memory).flatMap(({ id, width, height, caption = '' }) => {
      if (spentPhotoIds.has(id)) return [];
      spentPhotoIds.add(id);
      const choices = { focus: focuses.get(id) ?? USUAL_FOCUS, wholePage: wholePageIds.has(id) };
      return [{ id, memoryId, width, height, caption: oneLine(caption), ...choices }];
    });
  }

  return function entryFor(id: string, memory: Memory, chapter: Chapter): Entry {
    const day = dayOf(memory.occurredAt);
    const story = id === BIRTH_STORY_ID ? birthStory : null;
    const greeting = oneLine(memory.greeting ?? '');
    const signOff = oneLine(memory.signOff ?? '');
    const memoryForm = memory.type === 'letter' || greeting || signOff ? 'letter' : 'note';
    return {
      id,
      form: story ? 'story' : memoryForm,
      day,
      date: dateIn(chapter, day),
      age: ageLabel(dates, day) ?? '',
      title: oneLine(memory.title),
      greeting,
      text: paragraphsOf(memory.text).join('\n'),
      signOff,
      facts: story ? factsOf(story) : [],
      photos: photosFor(id, memory),
      recording: recordingOf(memory),
      listeningLink: (draft.voicesInPrint && listeningLinks[id]) || null,
      special: memory.special,
      variant: variants.get(id) ?? null,
    };
  };
}

export const isWordless = ({ title, greeting, text, signOff, recording }: Entry) =>
  !title && !greeting && !text && !signOff && !recording;
