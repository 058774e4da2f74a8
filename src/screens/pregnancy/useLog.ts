import { belongsToEndedPregnancy } from '@plumlet/core/family/endedPregnancy';
import { childIdsOf } from '@plumlet/core/family/journals';
import { useState } from 'react';

import { useFamily } from '../../contexts/FamilyContext';
import { useJournal } from '../../contexts/JournalContext';
import { useInfiniteRecords } from '../../hooks/useInfiniteRecords';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import {
  FIRST_PAGE_SIZE,
  readLogPage,
  type PregnancyLogKind,
} from '../../services/pregnancy/logPages';
import type { StoredRecord } from '../../services/store/storedRecord';

/**
 * A log's records, newest first. More are read as its list scrolls. Once there is another baby, those
 * of an ended pregnancy wait for `showEarlier`.
 */
export function useLog<K extends PregnancyLogKind>(kind: K) {
  const { journals } = useFamily();
  const journal = useJournal();
  const [wasAsked, setAsked] = useState(false);
  const log = useInfiniteRecords({
    key: ['pregnancyLog', childIdsOf(journal), kind],
    topics: [kind],
    firstBatchSize: FIRST_PAGE_SIZE,
    read: ({ database }, batch) => readLogPage(database, journal, kind, batch),
  });
  const showsAll = wasAsked || journal.stage === 'trying';
  const data = log.data?.filter(
    (entry) => showsAll || !belongsToEndedPregnancy(journals, entry as StoredRecord),
  );
  const showEarlier = data?.length === log.data?.length ? undefined : () => setAsked(true);
  return { ...log, data, showEarlier };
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
