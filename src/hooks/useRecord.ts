import type { Kind } from '@plumlet/core/records/kinds';

import { useStoreQuery } from './useStoreQuery';

/** One record, kept current. Its data is null when there is no id or no such record. */
export const useRecord = <K extends Kind>(kind: K, id: string | undefined) =>
  useStoreQuery({
    key: ['record', kind, id],
    topics: [kind],
    read: async ({ records }) => (id ? records.get(kind, id) : null),
  });
