import type { Kind } from '@plumlet/core/records/kinds';
import { useId, type ReactNode } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import type { EntryTarget } from '../../navigation/routes';
import type { StoredRecord } from '../../services/store/storedRecord';

interface Props<K extends Kind> {
  kind: K;
  target: EntryTarget;
  /** A new entry's form is given null. */
  children: (entry: StoredRecord<K> | null, childId: string) => ReactNode;
}

/** Reads an entry once for its form, so that a sync never takes away what is being typed. */
export function OpenedEntry<K extends Kind>({ kind, target, children }: Props<K>) {
  const mountId = useId();
  const id = 'id' in target ? target.id : null;
  const entry = useStoreQuery({
    key: ['openedEntry', mountId, kind, id],
    topics: [],
    read: async ({ records }) => (id ? records.get(kind, id) : null),
  });

  if ('childId' in target) return children(null, target.childId);
  if (entry.data) return children(entry.data, entry.data.childId);
  return (
    <Screen bar={<TopBar title="" />}>
      <Loaded query={entry}>
        {() => <EmptyState icon="leaf-outline" message="This entry is no longer here." />}
      </Loaded>
    </Screen>
  );
}
