import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useStoreQuery } from '../../../hooks/useStoreQuery';
import { sharedJournalStamp } from '../../../services/book/journal';

/** The journal's stamp as it was when the preview came into view. A sync doesn't change it. */
export function useSeenJournal() {
  const stamp = useStoreQuery({ key: ['seenJournal'], topics: [], read: sharedJournalStamp });
  const { refetch } = stamp;
  useFocusEffect(useCallback(() => void refetch(), [refetch]));
  return stamp;
}
