import { wordsIn } from '@plumlet/core/merge/losses';
import type { AnyRecord } from '@plumlet/core/records/anyRecord';
import { birthStoryAsMemory, type BirthStory } from '@plumlet/core/records/family';
import type { AnyData } from '@plumlet/core/records/KindRules';
import { rulesOf } from '@plumlet/core/records/kinds';

import { idDerivedFrom } from '../database/derivedId';
import { keptMemory } from './keptMemory';
import type { RecordRow } from './RecordRow';
import { firstVersion } from './versions';

interface Keeper {
  userId: string;
  familyId: string | null;
}

type Written = AnyRecord & { id: string };

/** What had been shared is marked, so that its writer can share it all again in one step. */
export const privateFieldsFor = (data: AnyData): AnyData =>
  data.private || data.deletedAt ? { private: true } : { private: true, cameAlong: true };

/** Every family uses the same ids for its child, story and chapters, so a kept one needs its own. */
export const idAfterLeaving = (id: string, { userId, familyId }: Keeper) =>
  idDerivedFrom(userId, familyId, id);

/** What a record becomes when its writer is no longer in the family that it was written in. */
export function recordAfterLeaving(
  record: Written & { updatedAt: string },
  keeper: Keeper,
): Written {
  const { kind, id, data } = record;
  const { space } = rulesOf(kind);
  if (space === 'personal') return { kind, id, data };
  if (space === 'sharedUnlessPrivate')
    return { kind, id, data: data && { ...data, ...privateFieldsFor(data) } };

  const ownId = idAfterLeaving(id, keeper);
  if (kind === 'birthStory')
    return { kind: 'memory', id: ownId, data: data && storyAsMemory(data as BirthStory) };
  if (kind !== 'chapterDetails') return { kind, id: ownId, data };
  const words = [...wordsIn(kind, data).values()];
  return {
    kind: 'memory',
    id: ownId,
    data: words.length > 0 ? keptMemory(record, { words, fileIds: [] }) : null,
  };
}

/** The place and the measurements stay in it, for the export. */
const storyAsMemory = (story: BirthStory) => ({
  ...story,
  ...birthStoryAsMemory(story),
  chapterId: null,
  private: true,
});

export const rowAfterLeaving = (row: RecordRow, keeper: Keeper): RecordRow =>
  firstVersion({ ...row, ...recordAfterLeaving(row, keeper), space: 'personal' }, keeper.userId);

/** The id for a returning partner's own version of an entry that the family also has. */
export const idOfOwnVersion = (
  userId: string,
  { id, updatedAt }: { id: string; updatedAt: string },
) => idDerivedFrom(userId, id, updatedAt);
