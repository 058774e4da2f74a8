import { useIsFocused } from '@react-navigation/native';
import { hashKey, keepPreviousData, useInfiniteQuery, type QueryKey } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';

import { useAccount } from '../contexts/AccountContext';
import type { Account } from '../services/session/account';
import type { Topic } from '../services/store/Database';
import type { ListRange } from '../services/store/pages';
import type { StoredRecord } from '../services/store/storedRecord';
import { shareRecords } from './shareRecords';

const LATER_BATCH_SIZE = 40;
const BATCHES_IN_A_SHORT_LIST = 3;

interface RecordsQuery<Item> {
  /** A name, then every value that `read` depends on. */
  key: QueryKey;
  topics: readonly Topic[];
  firstBatchSize: number;
  read: (account: Account, batch: ListRange) => Promise<Item[]>;
  /** Shows the last key's records while the next load, as a search does between letters. */
  keepsPrevious?: boolean;
}

/** `useStoreQuery` for a list that loads more as it is scrolled. */
export function useInfiniteRecords<Item extends Pick<StoredRecord, 'happenedAt' | 'id'>>(
  options: RecordsQuery<Item>,
) {
  const { key, topics, firstBatchSize, read, keepsPrevious } = options;
  const account = useAccount();
  const isFocused = useIsFocused();
  const firstBatch: ListRange = { limit: firstBatchSize };
  const { data, error, isFetching, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: key,
    meta: { topics },
    queryFn: ({ pageParam }) => read(account, pageParam),
    initialPageParam: firstBatch,
    getNextPageParam: (records, _earlier, { limit }): ListRange | null =>
      records.length < limit ? null : { limit: LATER_BATCH_SIZE, after: records.at(-1) },
    placeholderData: keepsPrevious ? keepPreviousData : undefined,
    structuralSharing: shareRecords,
    // A long list that is out of sight isn't read again at every save, but once on coming back.
    enabled: ({ state }) => isFocused || (state.data?.pages.length ?? 0) <= BATCHES_IN_A_SHORT_LIST,
  });

  // A list asks only once, and a save or a sync cancels a read, so the request is remembered.
  const position = hashKey([key, data?.pages.length]);
  const [requestedAt, setRequestedAt] = useState<string | null>(null);
  const shouldFetchMore =
    requestedAt === position && isFocused && hasNextPage && !isFetching && !error;
  useEffect(() => {
    if (shouldFetchMore) void fetchNextPage({ cancelRefetch: false });
  }, [shouldFetchMore, fetchNextPage]);

  return {
    data: useMemo(() => data?.pages.flat(), [data]),
    error,
    refetch,
    hasMore: hasNextPage,
    readMore: () => setRequestedAt(position),
  };
}
