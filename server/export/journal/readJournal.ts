import type { Family } from '@plumlet/core/api/sync';
import { familyChapters, type FamilyChapter } from '@plumlet/core/family/familyChapters';
import type { FamilyDates } from '@plumlet/core/family/stage';
import type { Kind } from '@plumlet/core/records/kinds';

import type { Transaction } from '../../database/transactions';
import type { ExportedFile } from '../listMedia';
import { allRecords } from '../records';

export interface JournalSources {
  family: Family | null;
  media: ExportedFile[];
}

/** What every page of the HTML journal draws on. */
export interface Journal {
  babyName: string;
  parents: Family['members'];
  dates: FamilyDates;
  chapters: FamilyChapter[];
  files: Map<string, ExportedFile>;
}

const WITHOUT_A_FAMILY = { label: 'Your memories', title: 'Kept close' };

export async function readJournal(
  transaction: Transaction,
  { family, media }: JournalSources,
): Promise<Journal> {
  // Those in the personal space were kept from a former family.
  const ofThisFamily = async <K extends Kind>(kind: K) =>
    (await allRecords(transaction, kind)).filter(({ space }) => space === 'shared');

  const [name] = await ofThisFamily('babyName');
  const [birth] = await ofThisFamily('birthDate');
  const pregnancies = (await ofThisFamily('pregnancy')).map(({ id, data }) => ({ ...data, id }));
  const dates = { birthDate: birth?.data.date ?? null, pregnancies };
  const chapters = familyChapters(dates, await ofThisFamily('chapterDetails'));

  return {
    babyName: name?.data.name ?? '',
    parents: family?.members ?? [],
    dates,
    chapters: family ? chapters : chapters.map((chapter) => ({ ...chapter, ...WITHOUT_A_FAMILY })),
    files: new Map(media.map((file) => [file.id, file])),
  };
}
