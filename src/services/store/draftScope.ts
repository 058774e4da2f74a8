import { familyFactsOf } from '@plumlet/core/family/familyFacts';
import { currentPregnancy, restingPregnancy } from '@plumlet/core/family/stage';

import type { Queryable } from './Database';
import { membership } from './membership';
import { selectRecords } from './storedRecord';

/** The family and the pregnancy that a draft was begun in. */
export interface DraftScope {
  familyId: string | null;
  pregnancyId: string | null;
}

export async function readDraftScope(database: Queryable) {
  const familyId = (await membership.read(database))?.family?.id ?? null;
  const { dates } = familyFactsOf(
    await selectRecords(database, `WHERE kind IN ('child', 'pregnancy') AND data IS NOT NULL`),
  );
  // The end of a pregnancy can be undone for as long as the garden rests.
  const ongoing = dates.pregnancies.filter(
    ({ id, endedOn }) => !endedOn || id === restingPregnancy(dates)?.id,
  );
  return {
    present: { familyId, pregnancyId: currentPregnancy(dates)?.id ?? null },
    hasFamilyEnded: (scope: DraftScope) => scope.familyId !== familyId,
    hasPregnancyEnded: ({ pregnancyId }: DraftScope) =>
      pregnancyId !== null && !ongoing.some(({ id }) => id === pregnancyId),
  };
}
