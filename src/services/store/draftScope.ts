import { childIdsOf, journalOf } from '@plumlet/core/family/journals';
import { currentPregnancy, restingPregnancy } from '@plumlet/core/family/stage';
import { partsOfId } from '@plumlet/core/records/ids';

import type { Queryable } from './Database';
import { readJournals } from './journals';
import { membership } from './membership';

/** The family and the pregnancy that a draft was begun in. */
export interface DraftScope {
  familyId: string | null;
  pregnancyId: string | null;
}

export async function readDraftScope(database: Queryable) {
  const familyId = (await membership.read(database))?.family?.id ?? null;
  const journals = await readJournals(database);
  // The end of a pregnancy can be undone for as long as the garden rests.
  const ongoing = journals.flatMap(({ dates }) =>
    dates.pregnancies.filter(({ id, endedOn }) => !endedOn || id === restingPregnancy(dates)?.id),
  );
  return {
    presentFor: (draftName: string): DraftScope => {
      const { dates } = journalOf(journals, partsOfId(draftName).childId);
      return { familyId, pregnancyId: currentPregnancy(dates)?.id ?? null };
    },
    isOfRemovedChild: (draftName: string) =>
      !journals.flatMap(childIdsOf).includes(partsOfId(draftName).childId),
    isOfRemovedJournal: (draftName: string) =>
      !journals.some(({ id }) => id === partsOfId(draftName).childId),
    hasFamilyEnded: (scope: DraftScope) => scope.familyId !== familyId,
    lastDayOfPregnancy: ({ pregnancyId }: DraftScope) =>
      journals.flatMap(({ dates }) => dates.pregnancies).find(({ id }) => id === pregnancyId)
        ?.endedOn,
    hasPregnancyEnded: ({ pregnancyId }: DraftScope) =>
      pregnancyId !== null && !ongoing.some(({ id }) => id === pregnancyId),
  };
}
