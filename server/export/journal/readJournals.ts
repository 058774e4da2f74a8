import type { Family } from '@plumlet/core/api/sync';
import type { DateWords } from '@plumlet/core/calendar/wording';
import { JOURNAL_KINDS, journalsOf, type Journal } from '@plumlet/core/family/journals';

import type { Transaction } from '../../database/transactions';
import type { ExportedFile } from '../listMedia';
import { readBoundedRecords } from '../records';

export interface JournalSources {
  userId: string;
  family: Family | null;
  media: ExportedFile[];
  dateWords: DateWords;
}

/** What every page of the HTML journal draws on. */
export interface ExportedJournal extends Journal {
  parents: Family['members'];
  files: Map<string, ExportedFile>;
  dateWords: DateWords;
}

const WITHOUT_A_FAMILY = { label: 'Your memories', title: 'Kept close' };

export async function readExportedJournals(
  transaction: Transaction,
  { family, media, dateWords }: JournalSources,
): Promise<ExportedJournal[]> {
  const files = new Map(media.map((file) => [file.id, file]));
  return journalsOf(await readBoundedRecords(transaction, JOURNAL_KINDS)).map(
    ({ chapters, ...journal }) => ({
      ...journal,
      parents: family?.members ?? [],
      chapters: family
        ? chapters
        : chapters.map((chapter) => ({ ...chapter, ...WITHOUT_A_FAMILY })),
      files,
      dateWords,
    }),
  );
}
