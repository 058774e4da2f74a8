import { keepPreviousData, useQuery, type QueryKey } from '@tanstack/react-query';

import { useAccount } from '../contexts/AccountContext';
import type { Account } from '../services/session/account';
import type { Topic } from '../services/store/Database';

interface StoreQuery<Data> {
  /** A name, then every value that `read` depends on. */
  key: QueryKey;
  topics: readonly Topic[];
  read: (account: Account) => Promise<Data>;
  /** Shows the last key's data while the next loads, as a search does between letters. */
  keepsPrevious?: boolean;
  /** Keeps its data and puts off reading, as while its screen is covered. */
  isPaused?: boolean;
}

/** Reads the phone's database, and reads again whenever a save or a sync changes one of `topics`. */
export function useStoreQuery<Data>({
  key,
  topics,
  read,
  keepsPrevious,
  isPaused,
}: StoreQuery<Data>) {
  const account = useAccount();
  return useQuery<Data>({
    queryKey: key,
    queryFn: () => read(account),
    meta: { topics },
    enabled: !isPaused,
    placeholderData: keepsPrevious ? keepPreviousData : undefined,
  });
}
