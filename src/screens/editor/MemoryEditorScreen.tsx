import { useState } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { useJournal } from '../../contexts/JournalContext';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import type { ScreenProps } from '../../navigation/routes';
import { openMemory, openNewMemory, openSavedMemory } from '../../services/writing/openMemory';
import { MemoryEditor } from './MemoryEditor';

export function MemoryEditorScreen({ route }: ScreenProps<'MemoryEditor'>) {
  const { id, type = 'photo', chapterId, first } = route.params;
  const journal = useJournal();
  const [switchedTo, setSwitchedTo] = useState(route.params.draftId);
  // It follows no topic: a sync mustn't change the form while the parent types.
  const query = useStoreQuery({
    key: ['memoryEditor', route.key, id, switchedTo],
    topics: [],
    read(account) {
      if (id) return openSavedMemory(account, id);
      return switchedTo
        ? openMemory(account, switchedTo)
        : openNewMemory(account, { type, chapterId, first }, journal.id);
    },
  });
  const title = id || query.data?.saved ? 'Edit memory' : 'New memory';

  if (!query.data) {
    return (
      <Screen bar={<TopBar title={title} />}>
        <Loaded query={query}>
          {() => <EmptyState icon="leaf-outline" message="This memory isn’t here to edit." />}
        </Loaded>
      </Screen>
    );
  }
  return (
    <MemoryEditor
      key={query.data.id}
      title={title}
      opened={query.data}
      defaults={{ type, chapterId, first }}
      onSwitchTo={setSwitchedTo}
    />
  );
}
