import { StackActions, useNavigation } from '@react-navigation/native';

import { useOpenJournal } from '../../contexts/JournalContext';

/** Closes the form and shows a journal's plant growing, over Home, so that every way out ends there. */
export function useBigMoment() {
  const navigation = useNavigation();
  const openJournal = useOpenJournal();
  return (journalId: string) => {
    openJournal(journalId);
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Home' }));
    navigation.navigate('BigMoment', { journalId });
  };
}
