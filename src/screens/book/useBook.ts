import { BOOK_KINDS } from '@plumlet/core/book/bookInput';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useAccount } from '../../contexts/AccountContext';
import { useOpenBook } from '../../contexts/BookContext';
import { useFamily } from '../../contexts/FamilyContext';
import { useJournal } from '../../contexts/JournalContext';
import { useObservable } from '../../hooks/useObservable';
import { useOnMount } from '../../hooks/useOnMount';
import { useQuickAction } from '../../hooks/useQuickAction';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { editBookDraft, readBookDraft, type BookDraftEdit } from '../../services/book/journal';
import type { BookState } from '../../services/book/OpenBook';
import { readCoverSample } from '../../services/book/samples';

/** A screen that is covered keeps what it last showed, so that an edit redraws only the one in front. */
export function useBook(): BookState {
  const openBook = useOpenBook();
  useEffect(() => openBook.watch(), [openBook]);
  const latest = useObservable(openBook.state);
  const isFocused = useIsFocused();
  const [lastShown, setLastShown] = useState<BookState | null>(null);
  if (isFocused !== (lastShown === null)) setLastShown(isFocused ? null : latest);
  return isFocused ? latest : (lastShown ?? latest);
}

/** Saves a choice at once, and says so if that fails. It can be undone. */
export function useEditBookDraft() {
  const openBook = useOpenBook();
  return useQuickAction((edit: BookDraftEdit) => openBook.edit(edit));
}

/** The few memories that the front of the cover depends on. */
export function useCoverSample() {
  const journal = useJournal();
  return useStoreQuery({
    key: ['coverSample', journal],
    topics: BOOK_KINDS,
    read: (account) => readCoverSample(account, journal),
    isPaused: !useIsFocused(),
  });
}

/** A book takes its dates from the phone on which it is first opened, and then keeps them. */
export function useStartingDateStyle() {
  const account = useAccount();
  const { id } = useJournal();
  const { style } = useFamily().dateWords;
  const start = useQuickAction(async () => {
    if ((await readBookDraft(account.database, id)).dateOrder) return;
    await editBookDraft(account, id, (latest) => ({ ...style, ...latest }));
  });
  useOnMount(start);
}
