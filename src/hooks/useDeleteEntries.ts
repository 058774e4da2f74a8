import type { Kind } from '@plumlet/core/records/kinds';

import { useAccount } from '../contexts/AccountContext';
import { useSnackbar } from '../contexts/SnackbarContext';
import { deleteEntries } from '../services/journal/deleteEntries';

/** Deletes the records behind one row of a log, and offers Undo. */
export function useDeleteEntries() {
  const account = useAccount();
  const showSnackbar = useSnackbar();
  return async (kind: Kind, ids: string[]) =>
    showSnackbar('Entry deleted', await deleteEntries(account, kind, ids));
}
