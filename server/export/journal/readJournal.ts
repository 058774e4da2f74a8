import type { Family } from '@plumlet/core/api/sync';
import { FAMILY_KINDS, familyFactsOf, type FamilyFacts } from '@plumlet/core/family/familyFacts';

import type { Transaction } from '../../database/transactions';
import type { ExportedFile } from '../listMedia';
import { allRecords } from '../records';

export interface JournalSources {
  family: Family | null;
  media: ExportedFile[];
}

/** What every page of the HTML journal draws on. */
export interface Journal extends FamilyFacts {
  parents: Family['members'];
  files: Map<string, ExportedFile>;
}

const WITHOUT_A_FAMILY = { label: 'Your memories', title: 'Kept close' };

export async function readJournal(
  transaction: Transaction,
  { family, media }: JournalSources,
): Promise<Journal> {
  const { chapters, ...facts } = familyFactsOf(await allRecords(transaction, FAMILY_KINDS));
  return {
    ...facts,
    parents: family?.members ?? [],
    chapters: family ? chapters : chapters.map((chapter) => ({ ...chapter, ...WITHOUT_A_FAMILY })),
    files: new Map(media.map((file) => [file.id, file])),
  };
}
