import type { Kind } from '@plumlet/core/records/kinds';
import { useId, type ReactNode } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import type { StoredRecord } from '../../services/store/storedRecord';

interface Props<K extends Kind> {
  kind: K;
  /** Left out for a new entry, whose form is given null. */
  id: string | undefined;
  children: (entry: StoredRecord<K> | null) => ReactNode;
}

/** Reads an entry once for its form, so that a sync never takes away what is being typed. */
export function OpenedEntry<K extends Kind>({ kind, id, children }: Props<K>) {
  const mountId = useId();
  const entry = useStoreQuery({
    key: ['openedEntry', mountId, kind, id],
    topics: [],
    read: async ({ records }) => (id ? records.get(kind, id) : null),
  });

  if (!id) return children(null);
  if (entry.data) return children(entry.data);
  return (
    <Screen bar={<TopBar title="" />}>
      <Loaded query={entry}>
        {() => <EmptyState icon="leaf-outline" message="This entry is no longer here." />}
      </Loaded>
    </Screen>
  );
}
