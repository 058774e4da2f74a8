import { birthStoryAsMemory } from '@plumlet/core/records/family';
import type { Memory } from '@plumlet/core/records/memory';

import type { Queryable } from '../store/Database';
import { NEWEST_FIRST, selectMerged } from '../store/pages';
import type { StoredRecord } from '../store/storedRecord';

/** What chapters and search hold: the memories, and the birth story among them. */
export const STORY_KINDS = ['memory', 'birthStory'] as const;

export type StoryKind = (typeof STORY_KINDS)[number];
export type Story = StoredRecord<StoryKind>;

export const isStory = (record: StoredRecord): record is Story =>
  STORY_KINDS.some((kind) => kind === record.kind);

export const memoryOf = (story: Story): Memory =>
  story.kind === 'memory' ? story.data : birthStoryAsMemory(story.data);

export const readLatestSpecial = (database: Queryable, limit: number) =>
  selectMerged<'memory'>(
    database,
    [{ from: 'stories WHERE special', values: [] }],
    NEWEST_FIRST,
    limit,
  );
