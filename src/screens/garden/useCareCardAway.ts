import { useAccount } from '../../contexts/AccountContext';
import { useJournal } from '../../contexts/JournalContext';
import { useSnackbar } from '../../contexts/SnackbarContext';
import { useQuickAction } from '../../hooks/useQuickAction';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { isCareCardAway } from '../../services/care/careCard';

export function useCareCardAway() {
  const { database } = useAccount();
  const showSnackbar = useSnackbar();
  const value = isCareCardAway(useJournal().id);
  const { data, isLoading } = useStoreQuery({
    key: [value.name],
    topics: [value.topic],
    read: () => value.read(database),
  });
  const setAway = (isAway: boolean) =>
    database.write((transaction) => value.write(transaction, isAway));

  return {
    isLoading,
    isAway: data === true,
    putAway: useQuickAction(async () => {
      await setAway(true);
      showSnackbar('Put away. It’s still in the Log tab.', () => setAway(false));
    }),
    bringBack: useQuickAction(() => setAway(false)),
  };
}
