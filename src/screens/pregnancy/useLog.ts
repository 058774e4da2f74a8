import { usePagedRecords } from '../../hooks/usePagedRecords';
import {
  FIRST_PAGE_SIZE,
  readLogPage,
  type PregnancyLogKind,
} from '../../services/pregnancy/logPages';

/** A log's records, newest first. More are read as its list scrolls. */
export const useLog = <K extends PregnancyLogKind>(kind: K) =>
  usePagedRecords({
    key: ['pregnancyLog', kind],
    topics: [kind],
    firstPageSize: FIRST_PAGE_SIZE,
    read: ({ database }, page) => readLogPage(database, kind, page),
  });
