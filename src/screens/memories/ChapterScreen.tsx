import { chapterOfMemory } from '@plumlet/core/family/chapters';
import type { StackScreenProps } from '@react-navigation/stack';

import { EntryRow } from '../../components/entries/EntryRow';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { useFamily } from '../../contexts/FamilyContext';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import type { MemoriesTabRoutes } from '../../navigation/routes';

export function ChapterScreen({ route }: StackScreenProps<MemoriesTabRoutes, 'Chapter'>) {
  const { chapters } = useFamily();
  const chapter = chapters.find(({ id }) => id === route.params.id);
  const memories = useStoreQuery({
    key: ['memories'],
    topics: ['memory'],
    read: ({ records }) => records.latest('memory'),
  });
  return (
    <Screen bar={<TopBar title={chapter?.label ?? 'Chapter'} />}>
      <Loaded query={memories}>
        {(all) =>
          all
            .filter(({ data }) => chapterOfMemory(chapters, data) === chapter)
            .map((memory) => <EntryRow key={memory.id} entry={memory} />)
        }
      </Loaded>
    </Screen>
  );
}
