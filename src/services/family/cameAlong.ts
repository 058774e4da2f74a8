import { LATEST_DAY } from '@plumlet/core/family/chapters';
import { childFieldFor } from '@plumlet/core/family/entryChildren';
import { journalOf } from '@plumlet/core/family/journals';

import type { TimelineKind } from '../journal/timeline';
import type { Account } from '../session/account';
import type { Queryable, Transaction } from '../store/Database';
import { readJournals } from '../store/journals';
import { NEWEST_FIRST, type ListRange } from '../store/pages';
import type { RecordStore } from '../store/RecordStore';
import { selectRecords } from '../store/storedRecord';
import {
  chapterFieldsHere,
  hasComeAlong,
  readEarlierChildren,
  readEarlierEntries,
} from './earlierChildren';

const CAME_ALONG = `INDEXED BY came_along
  WHERE space = 'personal' AND entry_type IS NOT NULL AND data ->> 'cameAlong'`;

/** The entries that turned private with a change of family, and that the parent has yet to decide on. */
export const readCameAlong = (database: Queryable, { limit, after }: ListRange) =>
  selectRecords<TimelineKind>(
    database,
    `${CAME_ALONG} AND (happened_at, id) < (?, ?) ${NEWEST_FIRST} LIMIT ?`,
    [after?.happenedAt ?? LATEST_DAY, after?.id ?? '', limit],
  );

export async function countCameAlong(database: Queryable): Promise<number> {
  const [row] = await database.query<{ count: number }>(
    `SELECT count(*) AS count FROM records ${CAME_ALONG}`,
  );
  return row?.count ?? 0;
}

interface Decision {
  isShared: boolean;
  /** Who each earlier child is in this garden, where the parent has said. */
  chosenIds?: Record<string, string>;
}

export function decideOnCameAlong(
  { database, records }: Account,
  { isShared, chosenIds }: Decision,
) {
  return database.write(async (transaction) => {
    const journals = await readJournals(transaction);
    const children = await readEarlierChildren(transaction);
    const presentIdOf = (id: string) =>
      chosenIds?.[id] ?? children.find((child) => child.id === id)?.likelyId ?? id;
    const journalIdOf = (id: string) => journalOf(journals, presentIdOf(id)).id;

    for (const entry of await readEarlierEntries(transaction)) {
      const privacy = hasComeAlong(entry) && { private: !isShared, cameAlong: undefined };
      const chapters = chapterFieldsHere(entry, children, journalIdOf);
      const data = { ...childFieldFor(entry, presentIdOf), ...chapters, ...privacy };
      await records.saveIn(transaction, { kind: entry.kind, id: entry.id, data });
    }
    await decideOnLines(transaction, records, isShared);
  });
}

/** A returning partner's lines rejoin the memories that are still here. */
async function decideOnLines(transaction: Transaction, records: RecordStore, isShared: boolean) {
  const returned = await selectRecords<'addedLines'>(
    transaction,
    `WHERE kind = 'addedLines' AND data ->> 'cameAlong' AND data ->> 'memoryId' IN (SELECT id FROM stories)`,
  );
  for (const { kind, id } of returned) {
    await records.saveIn(transaction, {
      kind,
      id,
      data: { private: !isShared, cameAlong: undefined },
    });
  }
}
