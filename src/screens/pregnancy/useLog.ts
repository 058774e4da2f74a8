import { childIdsOf } from '@plumlet/core/family/journals';

import { useJournal } from '../../contexts/JournalContext';
import { useInfiniteRecords } from '../../hooks/useInfiniteRecords';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import {
  FIRST_PAGE_SIZE,
  readLogPage,
  type PregnancyLogKind,
} from '../../services/pregnancy/logPages';

/** A log's records, newest first. More are read as its list scrolls. */
export function useLog<K extends PregnancyLogKind>(kind: K) {
  const journal = useJournal();
  return useInfiniteRecords({
    key: ['pregnancyLog', childIdsOf(journal), kind],
    topics: [kind],
    firstBatchSize: FIRST_PAGE_SIZE,
    read: ({ database }, batch) => readLogPage(database, journal, kind, batch),
  });
}

export function useHasEntries(kind: PregnancyLogKind) {
  const journal = useJournal();
  const { data = [] } = useStoreQuery({
    key: ['newestInLog', childIdsOf(journal), kind],
    topics: [kind],
    read: ({ database }) => readLogPage(database, journal, kind, { limit: 1 }),
  });
  return data.length > 0;
}
