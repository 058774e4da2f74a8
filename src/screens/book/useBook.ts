import { BOOK_KINDS } from '@plumlet/core/book/bookInput';
import type { Book, BookInput } from '@plumlet/core/book/types';
import { useEffect, useEffectEvent, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { useAccount } from '../../contexts/AccountContext';
import { useFamily } from '../../contexts/FamilyContext';
import { useJournal } from '../../contexts/JournalContext';
import { useQuickAction } from '../../hooks/useQuickAction';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { IncrementalLayout } from '../../services/book/IncrementalLayout';
import { editBookDraft, readBookInput, type BookDraftEdit } from '../../services/book/journal';

export function useBookInput() {
  const { id } = useJournal();
  return useStoreQuery({
    key: ['bookInput', id],
    topics: BOOK_KINDS,
    read: (account) => readBookInput(account, id),
  });
}

/** Saves a choice at once, and says so if that fails. */
export function useEditBookDraft() {
  const account = useAccount();
  const { id } = useJournal();
  return useQuickAction((edit: BookDraftEdit) => editBookDraft(account, id, edit));
}

/** A book takes its dates from the phone on which it is first opened, and then keeps them. */
export function useStartingDateStyle(input: BookInput | undefined) {
  const { dateWords } = useFamily();
  const edit = useEditBookDraft();
  const start = useEffectEvent(() => edit((latest) => ({ ...dateWords.style, ...latest })));
  const isMissing = input !== undefined && !input.draft.dateOrder;
  useEffect(() => {
    if (isMissing) start();
  }, [isMissing]);
}

export interface LaidOut {
  book: Book;
  input: BookInput;
}

/**
 * The latest book that has been laid out, and the progress towards the first. A book stays while the
 * next is laid out, and while no input is given.
 */
export function useLaidOutBook(input: BookInput | undefined) {
  const { showBoundary } = useErrorBoundary();
  const [incrementalLayout] = useState(() => new IncrementalLayout());
  const [laidOut, setLaidOut] = useState<LaidOut | null>(null);
  const [progress, setProgress] = useState(0);
  const isCurrent = laidOut?.input === input;
  const onProgress = laidOut ? undefined : setProgress;

  useEffect(() => {
    if (!input || isCurrent) return;
    const superseded = new AbortController();
    incrementalLayout
      .layOut(input, superseded.signal, onProgress)
      .then((book) => book && setLaidOut({ book, input }), showBoundary);
    return () => superseded.abort();
  }, [input, isCurrent, onProgress, showBoundary, incrementalLayout]);

  return { laidOut, progress };
}
