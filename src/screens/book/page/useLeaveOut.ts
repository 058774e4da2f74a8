import { withListed } from '@plumlet/core/book/draftEdits';

import { useOpenBook } from '../../../contexts/BookContext';
import { useSnackbar } from '../../../contexts/SnackbarContext';
import { useQuickAction } from '../../../hooks/useQuickAction';

/** Takes a memory, a photo or a closing page out of the book. */
export function useLeaveOut(message = 'Left out of the book. It’s still in your journal.') {
  const openBook = useOpenBook();
  const showSnackbar = useSnackbar();
  return useQuickAction(async (id: string) => {
    const change = await openBook.edit((draft) => withListed(draft, 'leftOutIds', id, true));
    if (change) showSnackbar(message, () => openBook.undo(change));
  });
}
