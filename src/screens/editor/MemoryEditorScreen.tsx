import { useState } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import type { ScreenProps } from '../../navigation/routes';
import { openMemory, openNewMemory, openSavedMemory } from '../../services/writing/openMemory';
import { MemoryEditor } from './MemoryEditor';

export function MemoryEditorScreen({ route }: ScreenProps<'MemoryEditor'>) {
  const { id, type, chapterId } = route.params;
  const [turnedTo, setTurnedTo] = useState<string | null>(null);
  // It follows no topic: a sync mustn't change the page under the parent's hands.
  const opening = useStoreQuery({
    key: ['memoryEditor', route.key, id, turnedTo],
    topics: [],
    read(account) {
      if (id) return openSavedMemory(account, id);
      return turnedTo ? openMemory(account, turnedTo) : openNewMemory(account, type);
    },
  });
  const title = id || opening.data?.saved ? 'Edit memory' : 'New memory';

  if (!opening.data) {
    return (
      <Screen bar={<TopBar title={title} />}>
        <Loaded query={opening}>
          {() => <EmptyState icon="leaf-outline" message="This memory isn’t here to edit." />}
        </Loaded>
      </Screen>
    );
  }
  return (
    <MemoryEditor
      key={opening.data.id}
      title={title}
      opened={opening.data}
      start={{ type, chapterId }}
      onTurnTo={setTurnedTo}
    />
  );
}
