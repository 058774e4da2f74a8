import type { AnyRecord } from '@plumlet/core/records/anyRecord';
import { birthStoryAsMemory, type BirthStory } from '@plumlet/core/records/family';
import { rulesOf } from '@plumlet/core/records/kinds';

import { idDerivedFrom } from '../database/derivedId';
import type { RecordRow } from './RecordRow';
import { firstVersion } from './versions';

interface Keeper {
  userId: string;
  familyId: string | null;
}

type Written = AnyRecord & { id: string };

/** What a record becomes when its writer is no longer in the family that it was written in. */
export function keptRecord({ kind, id, data }: Written, { userId, familyId }: Keeper): Written {
  const { space } = rulesOf(kind);
  if (space === 'personal') return { kind, id, data };
  if (space === 'sharedUnlessPrivate')
    return { kind, id, data: data && { ...data, private: true } };

  // Every family uses the same ids for these, so the kept one needs an id of its own.
  const ownId = idDerivedFrom(userId, familyId, id);
  if (kind !== 'birthStory') return { kind, id: ownId, data };
  const story = data && birthStoryAsMemory(data as BirthStory);
  return { kind: 'memory', id: ownId, data: story && { ...story, chapterId: null, private: true } };
}

export const keptRow = (row: RecordRow, keeper: Keeper): RecordRow =>
  firstVersion({ ...row, ...keptRecord(row, keeper), space: 'personal' }, keeper.userId);

/** The id for a returning partner's own version of an entry that the family also has. */
export const idOfOwnVersion = (
  userId: string,
  { id, updatedAt }: { id: string; updatedAt: string },
) => idDerivedFrom(userId, id, updatedAt);
