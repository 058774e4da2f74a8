import type { Kind } from '@plumlet/core/records/kinds';
import { useState } from 'react';

import { useAccount } from '../../contexts/AccountContext';
import { useSnackbar } from '../../contexts/SnackbarContext';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import type { StoredRecord } from '../../services/store/storedRecord';

const FIRST_PAGE = 100;

/** A log's records, newest first. More are read as its list scrolls. */
export function useLog<K extends Kind>(kind: K) {
  const { records } = useAccount();
  const showSnackbar = useSnackbar();
  const [limit, setLimit] = useState(FIRST_PAGE);
  const query = useStoreQuery({
    key: ['pregnancyLog', kind, limit],
    topics: [kind],
    read: () => records.latest(kind, limit),
    keepsPrevious: true,
  });

  function readMore() {
    if (query.data?.length === limit) setLimit(limit * 2);
  }

  async function deleteWithUndo(ids: string[], message: string) {
    const deleted = (query.data?.filter(({ id }) => ids.includes(id)) ?? []) as StoredRecord[];
    await records.save(...deleted.map((record) => ({ ...record, data: null })));
    showSnackbar(message, () => records.save(...deleted));
  }

  return { query, readMore, deleteWithUndo };
}
