import { LATEST_DAY } from '@plumlet/core/family/chapters';
import { belongsToEndedPregnancy } from '@plumlet/core/family/endedPregnancy';
import type { Journal } from '@plumlet/core/family/journals';
import { birthStoryAsMemory } from '@plumlet/core/records/family';
import type { Memory } from '@plumlet/core/records/memory';

import type { Queryable } from '../store/Database';
import { NEWEST_FIRST, readFirstMatching, selectMerged, type ListRange } from '../store/pages';
import type { StoredRecord } from '../store/storedRecord';

/** What chapters and search hold: the memories, and the birth story among them. */
export const STORY_KINDS = ['memory', 'birthStory'] as const;

export type StoryKind = (typeof STORY_KINDS)[number];
export type Story = StoredRecord<StoryKind>;

export const isStory = (record: { kind: string }): record is Story =>
  STORY_KINDS.some((kind) => kind === record.kind);

export const memoryOf = (story: Story): Memory =>
  story.kind === 'memory' ? story.data : birthStoryAsMemory(story.data);

const SPECIAL = 'stories WHERE special AND (happened_at, id) < (?, ?)';

/** The garden's flowers. */
export function readLatestSpecial(database: Queryable, journals: Journal[], count: number) {
  function readPage({ limit, after }: ListRange) {
    const values = [after?.happenedAt ?? LATEST_DAY, after?.id ?? ''];
    return selectMerged<'memory'>(database, [{ from: SPECIAL, values }], NEWEST_FIRST, limit);
  }
  return readFirstMatching(readPage, (memory) => !belongsToEndedPregnancy(journals, memory), count);
}
