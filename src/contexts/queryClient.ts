import { notifyManager, QueryClient } from '@tanstack/react-query';

// With the default, a timer, quick work could end before its screen had heard that it was busy.
notifyManager.setScheduler(queueMicrotask);

/** Reads and writes go to the phone's own database, so they work offline and never go stale unseen. */
export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
