import type { Kind } from '@plumlet/core/records/kinds';

import { useStoreQuery } from './useStoreQuery';

/** The newest record of a kind: null when there is none, and undefined until it has been read. */
export const useNewestRecord = <K extends Kind>(kind: K) =>
  useStoreQuery({
    key: ['newestRecord', kind],
    topics: [kind],
    read: async ({ records }) => (await records.latest(kind, 1))[0] ?? null,
  }).data;
