import { useInfiniteRecords } from '../../hooks/useInfiniteRecords';
import {
  FIRST_PAGE_SIZE,
  readLogPage,
  type PregnancyLogKind,
} from '../../services/pregnancy/logPages';

/** A log's records, newest first. More are read as its list scrolls. */
export const useLog = <K extends PregnancyLogKind>(kind: K) =>
  useInfiniteRecords({
    key: ['pregnancyLog', kind],
    topics: [kind],
    firstBatchSize: FIRST_PAGE_SIZE,
    read: ({ database }, batch) => readLogPage(database, kind, batch),
  });
