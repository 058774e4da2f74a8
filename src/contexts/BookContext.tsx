import { memoize } from '@plumlet/core/memoize';
import { createContext, useMemo, type ReactNode } from 'react';

import { OpenBook } from '../services/book/OpenBook';
import { useAccount } from './AccountContext';
import { useJournal } from './JournalContext';
import { useRequiredContext } from './useRequiredContext';

const BookContext = createContext<((journalId: string) => OpenBook) | null>(null);

/** The book of the journal that this screen shows. */
export const useOpenBook = () => useRequiredContext(BookContext)(useJournal().id);

/** Lets a book's screens share one layout, one bookmark and one Undo. */
export function BookProvider({ children }: { children: ReactNode }) {
  const account = useAccount();
  const bookOf = useMemo(() => memoize((id) => new OpenBook(account, id)), [account]);
  return <BookContext value={bookOf}>{children}</BookContext>;
}
