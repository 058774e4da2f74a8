import { useFamily } from '../../contexts/FamilyContext';
import { useJournal } from '../../contexts/JournalContext';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { readLookBack } from '../../services/journal/lookingBack';

/** The memory that Home looks back on today, if there is one and the parent wants it. */
export function useLookBack() {
  const { journals, today, settings } = useFamily();
  const journal = useJournal();
  const { looksBack = true } = settings;
  return useStoreQuery({
    key: ['lookBack', looksBack, journals, journal.id, today],
    topics: ['memory'],
    read: async (account) => (looksBack ? readLookBack(account, journals, journal, today) : null),
  }).data;
}
