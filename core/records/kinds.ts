import { ValidationError, type InferType } from 'yup';

import { isDay, type Day } from '../calendar/days';
import { bookDraftSchema } from './bookDraft';
import {
  babyNameSchema,
  birthDateSchema,
  birthStorySchema,
  chapterDetailsSchema,
  pregnancySchema,
} from './family';
import { isUuid } from './fields';
import { careEntrySchema, contractionSchema, growthEntrySchema, kickSessionSchema } from './logs';
import { memorySchema } from './memory';
import { cycleDaySchema, settingsSchema, weightEntrySchema } from './personal';

/** Everything that syncs, with the one schema that forms and the server both check. */
export const RECORD_SCHEMAS = {
  memory: memorySchema,
  chapterDetails: chapterDetailsSchema,
  babyName: babyNameSchema,
  birthDate: birthDateSchema,
  pregnancy: pregnancySchema,
  birthStory: birthStorySchema,
  careEntry: careEntrySchema,
  growthEntry: growthEntrySchema,
  kickSession: kickSessionSchema,
  contraction: contractionSchema,
  cycleDay: cycleDaySchema,
  weightEntry: weightEntrySchema,
  settings: settingsSchema,
  bookDraft: bookDraftSchema,
};

export type Kind = keyof typeof RECORD_SCHEMAS;
export type RecordData<K extends Kind> = InferType<(typeof RECORD_SCHEMAS)[K]>;

/** A family has one shared space, and each user a personal one. */
export type Space = 'shared' | 'personal';

export const ALWAYS_PERSONAL: readonly Kind[] = [
  'cycleDay',
  'weightEntry',
  'settings',
  'bookDraft',
];

/** Memories and care entries by choice; the other logs when kept from a former family. */
export const MAY_BE_PRIVATE: readonly Kind[] = [
  'memory',
  'careEntry',
  'growthEntry',
  'kickSession',
  'contraction',
];

/** A space holds one record of each of these kinds, whose id is the kind's name. */
const ONE_OF_A_KIND: readonly Kind[] = [
  'babyName',
  'birthDate',
  'birthStory',
  'settings',
  'bookDraft',
];

export const isKind = (name: string): name is Kind => Object.hasOwn(RECORD_SCHEMAS, name);

export const cycleDayId = (date: Day) => `cycleDay:${date}`;

export const chapterDetailsId = (chapterId: string) => `chapter:${chapterId}`;

export function spaceFor(kind: Kind, data: object): Space {
  const isPrivate = 'private' in data && data.private === true;
  const isDeleted = 'deletedAt' in data && Boolean(data.deletedAt);
  if (isPrivate && MAY_BE_PRIVATE.includes(kind)) return 'personal';
  if (isDeleted && kind === 'memory') return 'personal';
  return ALWAYS_PERSONAL.includes(kind) ? 'personal' : 'shared';
}

function idSuitsKind(kind: Kind, id: string): boolean {
  if (ONE_OF_A_KIND.includes(kind)) return id === kind;
  if (kind === 'cycleDay') return id === cycleDayId(id.slice(-10)) && isDay(id.slice(-10));
  if (kind === 'chapterDetails') return /^chapter:[a-z0-9:-]{1,80}$/.test(id);
  return isUuid(id);
}

/** Why a record can't be stored, or null if it can. `data` is null for a tombstone. */
export function problemWithRecord(kind: Kind, id: string, data: unknown): string | null {
  if (!idSuitsKind(kind, id)) return `This id can’t belong to a ${kind}`;
  const problem = problemWithData(kind, data);
  if (problem || kind !== 'cycleDay' || data === null) return problem;
  const { date } = data as RecordData<'cycleDay'>;
  return id === cycleDayId(date) ? null : 'A cycle day’s id must match its date';
}

export function problemWithData(kind: Kind, data: unknown): string | null {
  if (data === null) return null;
  try {
    // Strict, so that what is checked is exactly what is stored, unknown fields included.
    RECORD_SCHEMAS[kind].required().validateSync(data, { strict: true });
    return null;
  } catch (error) {
    if (error instanceof ValidationError) return error.message;
    throw error;
  }
}
