import { notifyManager, QueryClient } from '@tanstack/react-query';

// The default is a timer, so quick work could end before its screen had rendered as busy.
notifyManager.setScheduler(queueMicrotask);

/** Reads and writes go to the phone's own database, so they work offline and never go stale unseen. */
export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false },
      // Work that outlives its screen is polled at this interval until it ends, so 0 would spin.
      mutations: { networkMode: 'always', gcTime: 1_000 },
    },
  });
