import { chapterFieldsFor, childIdsIn } from '@plumlet/core/family/entryChildren';
import { childOf, type Journal } from '@plumlet/core/family/journals';
import type { Child } from '@plumlet/core/records/family';

import type { TimelineEntry, TimelineKind } from '../journal/timeline';
import type { Queryable } from '../store/Database';
import { readJournals } from '../store/journals';
import { readRecord } from '../store/RecordStore';
import { selectRecords } from '../store/storedRecord';

/** A child that entries from an earlier garden are about. */
export interface EarlierChild {
  id: string;
  /** Empty if the name stayed with that garden. */
  name: string;
  /** Their journal in that garden. Unknown for its first child, and if their record stayed there. */
  journalId?: string;
  entryCount: number;
  /** The child in this garden that they seem to be. */
  likelyId: string;
}

export const hasComeAlong = ({ data }: TimelineEntry) => 'cameAlong' in data && data.cameAlong;

/** What came along, and what was private already and names a child that this garden doesn't have. */
export async function readEarlierEntries(database: Queryable) {
  const children = (await readJournals(database)).flatMap((journal) => journal.children);
  const knownIds = new Set(children.flatMap(({ ids }) => ids));
  const entries = await selectRecords<TimelineKind>(
    database,
    `WHERE space = 'personal' AND entry_type IS NOT NULL ORDER BY happened_at`,
  );
  return entries.filter(
    (entry) => hasComeAlong(entry) || childIdsIn(entry).some((id) => !knownIds.has(id)),
  );
}

const ANY_UNKNOWN_CHILD = `
  SELECT 1 FROM (
    SELECT DISTINCT coalesce(data -> 'childIds', data -> 'childId') AS ids
    FROM records INDEXED BY private_by_children WHERE space = 'personal' AND entry_type IS NOT NULL
  ), json_each(ids)
  WHERE value NOT IN (SELECT named_id FROM children) LIMIT 1`;

/** Whether a private entry is about a child that this garden doesn't have. Quick enough for Home. */
export const hasUnknownChild = async (database: Queryable) =>
  (await database.query(ANY_UNKNOWN_CHILD)).length > 0;

export async function readEarlierChildren(database: Queryable): Promise<EarlierChild[]> {
  const journals = await readJournals(database);
  const namedIds = (await readEarlierEntries(database)).flatMap(childIdsIn);
  const children: EarlierChild[] = [];
  for (const id of new Set(namedIds)) {
    const record = await readRecord(database, 'child', id);
    const kept = record?.space === 'personal' ? record.data : {};
    children.push({
      id,
      name: kept.name ?? '',
      journalId: kept.journalId,
      entryCount: namedIds.filter((each) => each === id).length,
      likelyId: (childLike(kept, journals) ?? childOf(journals, id)).id,
    });
  }
  return children;
}

function childLike({ name, birthDate }: Child, journals: Journal[]) {
  const children = journals.flatMap((journal) => journal.children);
  return (
    children.find((child) => name && child.name.toLowerCase() === name.toLowerCase()) ??
    children.find((child) => child.birthDate === birthDate)
  );
}

/** A chapter that was chosen in an earlier child's journal goes to that child's journal here. */
export function chapterFieldsHere(
  entry: TimelineEntry,
  children: EarlierChild[],
  journalIdHere: (earlierId: string) => string,
) {
  if (entry.kind !== 'memory') return null;
  const named = children.filter(({ id }) => childIdsIn(entry).includes(id));
  return chapterFieldsFor(entry.data, (earlierId) => {
    const child =
      named.find(({ id, journalId }) => (journalId ?? id) === earlierId) ??
      named.find(({ journalId }) => !journalId);
    return child ? journalIdHere(child.id) : earlierId;
  });
}
