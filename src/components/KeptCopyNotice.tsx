import { StackActions, useNavigation } from '@react-navigation/native';

import { useStoreQuery } from '../hooks/useStoreQuery';
import { readLatestKeptCopy } from '../services/journal/keptCopies';
import { Notice } from './Notice';

/** Leads from a record to what this parent wrote in it, and a later edit replaced. */
export function KeptCopyNotice({ recordId }: { recordId: string }) {
  const navigation = useNavigation();
  const { data: copy } = useStoreQuery({
    key: ['keptCopy', recordId],
    topics: ['memory'],
    read: ({ database }) => readLatestKeptCopy(database, recordId),
  });
  if (!copy) return null;

  const open = () => navigation.dispatch(StackActions.push('Memory', { id: copy.id }));
  return (
    <Notice tint="violet" icon="copy-outline" action={{ label: 'See what we kept', onPress: open }}>
      This was changed on two phones at once. What you added is safe in a private memory.
    </Notice>
  );
}
