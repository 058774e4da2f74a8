import { useIsFocused } from '@react-navigation/native';
import { hashKey, keepPreviousData, useInfiniteQuery, type QueryKey } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';

import { useAccount } from '../contexts/AccountContext';
import type { Account } from '../services/session/account';
import type { Topic } from '../services/store/Database';
import type { Page } from '../services/store/pages';
import type { StoredRecord } from '../services/store/storedRecord';

const LATER_PAGE_SIZE = 40;
const PAGES_IN_A_SHORT_LIST = 3;

interface PagedQuery<Item> {
  /** A name, then every value that `read` depends on. */
  key: QueryKey;
  topics: readonly Topic[];
  firstPageSize: number;
  read: (account: Account, page: Page) => Promise<Item[]>;
  /** Shows the last key's records while the next load, as a search does between letters. */
  keepsPrevious?: boolean;
}

/** `useStoreQuery` for a list that reads on as it is scrolled. */
export function usePagedRecords<Item extends Pick<StoredRecord, 'happenedAt' | 'id'>>(
  options: PagedQuery<Item>,
) {
  const { key, topics, firstPageSize, read, keepsPrevious } = options;
  const account = useAccount();
  const isFocused = useIsFocused();
  const firstPage: Page = { limit: firstPageSize };
  const { data, isError, isFetching, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: key,
    meta: { topics },
    queryFn: ({ pageParam }) => read(account, pageParam),
    initialPageParam: firstPage,
    getNextPageParam: (page, _pages, { limit }): Page | null =>
      page.length < limit ? null : { limit: LATER_PAGE_SIZE, after: page.at(-1) },
    placeholderData: keepsPrevious ? keepPreviousData : undefined,
    // A long list that is out of sight isn't read again at every save, but once on coming back.
    enabled: ({ state }) => isFocused || (state.data?.pages.length ?? 0) <= PAGES_IN_A_SHORT_LIST,
  });

  // A list asks only once, and a save or a sync cancels a read, so the wish is kept until it is met.
  const place = hashKey([key, data?.pages.length]);
  const [askedAt, setAskedAt] = useState<string | null>(null);
  const readsOn = askedAt === place && isFocused && hasNextPage && !isFetching && !isError;
  useEffect(() => {
    if (readsOn) void fetchNextPage({ cancelRefetch: false });
  }, [readsOn, fetchNextPage]);

  return {
    data: useMemo(() => data?.pages.flat(), [data]),
    isError,
    refetch,
    hasMore: hasNextPage,
    readMore: () => setAskedAt(place),
  };
}
