import { childIdsIn } from '@plumlet/core/family/entryChildren';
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
