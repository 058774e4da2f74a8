import type { Day } from '@plumlet/core/calendar/days';
import type { FamilyChild } from '@plumlet/core/family/children';
import type { Journal } from '@plumlet/core/family/journals';
import type { Stage } from '@plumlet/core/family/stage';

import type { Account } from '../session/account';
import type { Queryable } from '../store/Database';
import type { Write } from '../store/RecordStore';
import { moveRemovedJournals } from '../upkeep/removedJournals';

export interface NewChildren {
  stage: Stage;
  /** The due date or the birth date. */
  date: Day | null;
  /** More than one for twins. */
  names: string[];
}

/** Creates a journal for one birth, and returns its id. */
export async function addChildren(
  { records, newId }: Account,
  { stage, date, names }: NewChildren,
) {
  const journalId = newId();
  const birthDate = stage === 'baby' ? date : null;
  const writes = names.map((name, position): Write => ({
    kind: 'child',
    id: position === 0 ? journalId : newId(),
    data: { name: name.trim(), birthDate, journalId, position },
  }));
  if (date && stage === 'pregnant') {
    writes.push({
      kind: 'pregnancy',
      id: newId(),
      data: { journalId, dueDate: date, endedOn: null },
    });
  }
  await records.save(...writes);
  return journalId;
}

export function addTwin(
  { records, newId }: Account,
  { id, children, dates }: Journal,
  name: string,
) {
  const position = Math.max(...children.map((child) => child.position)) + 1;
  const data = { name: name.trim(), birthDate: dates.birthDate, journalId: id, position };
  return records.save({ kind: 'child', id: newId(), data });
}

/** Whether anything on this phone would have to move if the child were removed. */
export async function hasEntries(database: Queryable, child: FamilyChild, journal: Journal) {
  const rows = await database.query(
    `SELECT 1 FROM records WHERE child_id = ? AND entry_type IS NOT NULL
     UNION ALL SELECT 1 FROM journal_stories WHERE journal_id = ? LIMIT 1`,
    [child.id, journal.children.length === 1 ? journal.id : null],
  );
  return rows.length > 0;
}

/**
 * No entry is rewritten, since some are the other parent's alone or still on their phone. The
 * child's record says where they all go.
 */
export function removeChild(account: Account, childId: string, movedTo: string) {
  return account.database.write(async (transaction) => {
    await account.records.saveIn(transaction, { kind: 'child', id: childId, data: { movedTo } });
    await moveRemovedJournals(transaction, account);
  });
}
