import { ALWAYS_PERSONAL, MAY_BE_PRIVATE } from '@plumlet/core/records/kinds';

import { asMemory, idDerivedFrom } from './keptCopies';
import type { RecordRow } from './recordRows';

type Written = Pick<RecordRow, 'kind' | 'id' | 'data'>;

/** The id for a returning partner's own version of an entry that the family also has. */
export const idOfOwnVersion = (
  userId: string,
  { id, updatedAt }: { id: string; updatedAt: string },
) => idDerivedFrom(userId, id, updatedAt);

interface Origin {
  userId: string;
  familyId: string | null;
  /** The stamp of the family's version that this is, or was made from. */
  version: string | null;
}

/** What a record becomes when its writer is no longer in the family that it was written in. */
export function keptFromFormerFamily(
  { kind, id, data }: Written,
  { userId, familyId, version }: Origin,
): Written {
  if (ALWAYS_PERSONAL.includes(kind)) return { kind, id, data };
  if (MAY_BE_PRIVATE.includes(kind)) return { kind, id, data: data && { ...data, private: true } };

  // Every family uses the same ids for these, so the kept one needs an id of its own.
  const ownId = idDerivedFrom(userId, familyId, id, version);
  if (kind === 'birthStory') return { kind: 'memory', id: ownId, data: asMemory({ kind, data }) };
  return { kind, id: ownId, data };
}
