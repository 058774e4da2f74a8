import type { InferType } from 'yup';

import { addedLinesSchema } from './addedLines';
import { bookDraftSchema } from './bookDraft';
import { birthStorySchema, chapterDetailsSchema, childSchema, pregnancySchema } from './family';
import { isUuid } from './fields';
import { isBirthStoryId, isBookDraftId, isChapterDetailsId, isChildId, isCycleDayId } from './ids';
import { defineKind, type KindRules } from './KindRules';
import { careEntrySchema, contractionSchema, growthEntrySchema, kickSessionSchema } from './logs';
import { memorySchema } from './memory';
import { cycleDaySchema, settingsSchema, weightEntrySchema } from './personal';
import { reconcileBirthStory, reconcileCare, reconcileMemory, reconcileTimes } from './reconcile';

/** Everything that syncs. `KindRules` says what each rule means. */
const KINDS = {
  memory: defineKind({
    schema: memorySchema,
    space: 'sharedUnlessPrivate',
    isId: isUuid,
    onlyAuthorEdits: true,
    hasFiles: true,
    date: 'occurredAt',
    entryType: ({ type, deletedAt }) => (deletedAt ? null : type),
    merge: {
      title: 'words',
      greeting: 'words',
      text: 'words',
      signOff: 'words',
      mediaIds: 'orderedList',
      photos: 'list',
      focalPoints: 'list',
      childIds: 'list',
      otherChapterIds: 'list',
      private: 'sticky',
    },
    reconcile: reconcileMemory,
  }),
  addedLines: defineKind({
    schema: addedLinesSchema,
    space: 'sharedUnlessPrivate',
    isId: isUuid,
    onlyAuthorEdits: true,
    date: 'writtenAt',
    merge: { text: 'words', private: 'sticky' },
    keptAs: 'Lines that you added',
  }),
  child: defineKind({
    schema: childSchema,
    space: 'shared',
    isId: isChildId,
    merge: { name: 'words', restingSince: 'sticky' },
    keptAs: 'A name for the baby',
  }),
  pregnancy: defineKind({
    schema: pregnancySchema,
    space: 'shared',
    isId: isUuid,
    merge: { endedOn: 'sticky', name: 'words' },
    keptAs: 'A name for the baby',
  }),
  chapterDetails: defineKind({
    schema: chapterDetailsSchema,
    space: 'shared',
    isId: isChapterDetailsId,
    merge: { title: 'words', opening: 'words' },
    keptAs: 'Words for a chapter',
  }),
  birthStory: defineKind({
    schema: birthStorySchema,
    space: 'shared',
    isId: isBirthStoryId,
    hasFiles: true,
    date: 'bornAt',
    entryType: () => 'birthStory',
    merge: { text: 'words', mediaIds: 'orderedList', photos: 'list', focalPoints: 'list' },
    reconcile: reconcileBirthStory,
    keptAs: 'From the birth story',
  }),
  careEntry: defineKind({
    schema: careEntrySchema,
    space: 'sharedUnlessPrivate',
    isId: isUuid,
    date: 'start',
    entryType: ({ kind }) => kind,
    merge: { note: 'words', end: 'stop', private: 'sticky' },
    reconcile: reconcileCare,
    keptAs: 'A note from the baby log',
  }),
  growthEntry: defineKind({
    schema: growthEntrySchema,
    space: 'sharedUnlessPrivate',
    isId: isUuid,
    date: 'date',
    entryType: () => 'growthEntry',
    merge: { private: 'sticky' },
  }),
  kickSession: defineKind({
    schema: kickSessionSchema,
    space: 'sharedUnlessPrivate',
    isId: isUuid,
    date: 'start',
    entryType: () => 'kickSession',
    merge: { end: 'stop', private: 'sticky' },
    reconcile: reconcileTimes,
  }),
  contraction: defineKind({
    schema: contractionSchema,
    space: 'sharedUnlessPrivate',
    isId: isUuid,
    date: 'start',
    entryType: () => 'contraction',
    merge: { end: 'stop', private: 'sticky' },
    reconcile: reconcileTimes,
  }),
  cycleDay: defineKind({
    schema: cycleDaySchema,
    space: 'personal',
    isId: isCycleDayId,
    date: 'date',
    merge: { note: 'words', symptoms: 'list' },
    isImported: ({ source }) => source === 'health',
    keptAs: 'A note of your own',
  }),
  weightEntry: defineKind({
    schema: weightEntrySchema,
    space: 'personal',
    isId: isUuid,
    date: 'date',
    merge: {},
  }),
  settings: defineKind({
    schema: settingsSchema,
    space: 'personal',
    isId: (id) => id === 'settings',
    merge: {},
  }),
  bookDraft: defineKind({
    schema: bookDraftSchema,
    space: 'personal',
    isId: isBookDraftId,
    merge: {
      title: 'words',
      dedication: 'words',
      chapters: 'list',
      leftOutIds: 'list',
      keptPhotoIds: 'list',
      addedPrivateIds: 'list',
      fullPagePhotoIds: 'list',
      arrangements: 'list',
      crops: 'list',
    },
    keptAs: 'Words for the book',
  }),
};

export type Kind = keyof typeof KINDS;
export type RecordData<K extends Kind> = InferType<(typeof KINDS)[K]['schema']>;

/** A family has one shared space, and each user a personal one. */
export type Space = 'shared' | 'personal';

export const isKind = (name: string): name is Kind => Object.hasOwn(KINDS, name);

export const ALL_KINDS = Object.keys(KINDS).filter(isKind);

/** For code that treats every kind alike. It must hand the rules data that the schema accepts. */
export const rulesOf = (kind: Kind) => KINDS[kind] as KindRules;

/** These are one parent's own, and leave a family with them. */
export const AUTHORS_KINDS = ALL_KINDS.filter((kind) => rulesOf(kind).onlyAuthorEdits);
