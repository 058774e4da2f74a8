import { journalToShow, journalWithId, type Journal } from '@plumlet/core/family/journals';
import { FIRST_CHILD_ID } from '@plumlet/core/records/ids';
import { createContext, useCallback, useEffect, useState, type ReactNode } from 'react';

import { openJournalId } from '../services/store/journals';
import { useAccount } from './AccountContext';
import { useFamily } from './FamilyContext';
import { useRequiredContext } from './useRequiredContext';

const JournalContext = createContext<Journal | null>(null);
const OpenJournalContext = createContext<((id: string) => void) | null>(null);

/** The journal that this screen shows. */
export const useJournal = () => useRequiredContext(JournalContext);

/** Switches the tabs, and the screens opened from then on, to another journal. */
export const useOpenJournal = () => useRequiredContext(OpenJournalContext);

export function JournalProvider({ children }: { children: ReactNode }) {
  const { database } = useAccount();
  const { journals, lastJournalId } = useFamily();
  const [openId, setOpenId] = useState(lastJournalId ?? FIRST_CHILD_ID);
  const open = useCallback(
    (id: string) => {
      setOpenId(id);
      // A full phone still switches, though it won't remember.
      database.write((transaction) => openJournalId.write(transaction, id)).catch(() => {});
    },
    [database],
  );
  return (
    <OpenJournalContext value={open}>
      <JournalContext value={journalWithId(journals, openId)}>{children}</JournalContext>
    </OpenJournalContext>
  );
}

/** A screen stays with the journal that it was opened in, so that no form saves into another child's. */
export function SameJournal({ children }: { children: ReactNode }) {
  const [id] = useState(useJournal().id);
  return (
    <JournalContext value={journalWithId(useFamily().journals, id)}>{children}</JournalContext>
  );
}

/** Shows a record in a journal that it belongs to, and opens that journal if another was open. */
export function JournalOf({ childIds, children }: { childIds?: string[]; children: ReactNode }) {
  const present = useJournal();
  const openJournal = useOpenJournal();
  const journal = journalToShow(useFamily().journals, { childIds }, present);
  useEffect(() => {
    if (journal.id !== present.id) openJournal(journal.id);
  }, [journal.id, present.id, openJournal]);
  return <JournalContext value={journal}>{children}</JournalContext>;
}
