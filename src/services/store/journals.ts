import { JOURNAL_KINDS, journalsOf, type Journal } from '@plumlet/core/family/journals';

import type { Queryable } from './Database';
import { PhoneValue } from './PhoneValue';
import { selectRecords } from './storedRecord';

export async function readJournals(database: Queryable): Promise<Journal[]> {
  const records = await selectRecords(
    database,
    'WHERE kind IN (SELECT value FROM json_each(?)) AND data IS NOT NULL',
    [JSON.stringify(JOURNAL_KINDS)],
  );
  return journalsOf(records);
}

/** Each phone remembers which journal it had open. */
export const openJournalId = new PhoneValue<string>('openJournalId');
