import type { BookInput, Volume } from '@plumlet/core/book/types';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useAccount } from '../../../contexts/AccountContext';
import { useStoreQuery } from '../../../hooks/useStoreQuery';
import { fetchAwaitedFiles } from '../../../services/sync/AwaitedFiles';
import { concernsOf } from '../../../services/book/concerns';
import { filesOnlyOnThisPhone } from '../../../services/book/journal';

const POLL_MS = 15_000;

/** Offline, it knows only of the files that this phone has yet to upload. */
export function useConcerns(volume: Volume, input: BookInput) {
  const account = useAccount();
  const { data: here } = useStoreQuery({
    key: ['filesOnlyOnThisPhone'],
    topics: ['uploads', 'memory', 'birthStory'],
    read: filesOnlyOnThisPhone,
  });
  const { data: anywhere } = useQuery({
    queryKey: ['awaitedFiles'],
    queryFn: () => fetchAwaitedFiles(account),
    meta: { topics: ['uploads'] },
    refetchInterval: POLL_MS,
  });
  return useMemo(
    () => concernsOf(volume, input, new Set([...(here ?? []), ...(anywhere ?? [])])),
    [volume, input, here, anywhere],
  );
}
