import { StackActions, useNavigation } from '@react-navigation/native';

import { useAccount } from '../contexts/AccountContext';
import { useAction } from '../hooks/useAction';
import { useStoreQuery } from '../hooks/useStoreQuery';
import { markCopySeen, readUnseenCopy, seenCopyIds } from '../services/journal/keptCopies';
import { Notice } from './Notice';

/** Leads from a record to what this parent wrote in it, and a later edit replaced. */
export function KeptCopyNotice({ recordId }: { recordId: string }) {
  const navigation = useNavigation();
  const { database } = useAccount();
  const { data: copy } = useStoreQuery({
    key: ['keptCopy', recordId],
    topics: ['memory', seenCopyIds.topic],
    read: () => readUnseenCopy(database, recordId),
  });
  const open = useAction((id: string) => {
    navigation.dispatch(StackActions.push('Memory', { id }));
    return markCopySeen(database, id);
  });
  if (!copy) return null;

  return (
    <Notice
      tint="violet"
      icon="copy-outline"
      action={{ label: 'See what we kept', onPress: () => open.run(copy.id) }}
    >
      This was changed on two phones at once. What you added is safe in a private memory.
    </Notice>
  );
}
