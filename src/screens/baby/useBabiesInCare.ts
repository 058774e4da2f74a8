import { babiesOf, isInCare } from '@plumlet/core/care/babies';

import { useJournal } from '../../contexts/JournalContext';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { readCareStatus } from '../../services/care/careStatus';

export interface BabyInCare {
  childId: string;
  /** Given for a twin. */
  name?: string;
}

export function useBabiesInCare(): BabyInCare[] {
  const babies = babiesOf([useJournal()]).filter(isInCare);
  return babies.map(({ id, label }) => ({
    childId: id,
    name: babies.length > 1 ? label : undefined,
  }));
}

export const useCareStatus = (childId: string) =>
  useStoreQuery({
    key: ['careStatus', childId],
    topics: ['careEntry'],
    read: ({ database }) => readCareStatus(database, childId),
  });
