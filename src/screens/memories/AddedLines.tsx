import { useNavigation } from '@react-navigation/native';

import { Button } from '../../components/Button';
import { useFamily } from '../../contexts/FamilyContext';
import { useAddedLines } from '../../hooks/useAddedLines';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { readLinesDraft } from '../../services/store/linesDrafts';
import type { StoredRecord } from '../../services/store/storedRecord';
import { LinesCard } from './LinesCard';

/** The other parent's lines on a memory, and for that parent, the way to write them. */
export function AddedLines({ memory }: { memory: StoredRecord<'memory'> }) {
  const navigation = useNavigation();
  const { user } = useFamily();
  const { data: added } = useAddedLines(memory.id);
  const { data: draft } = useStoreQuery({
    key: ['linesDraft', memory.id],
    topics: ['drafts'],
    read: ({ database }) => readLinesDraft(database, memory.id),
  });
  if (!added || draft === undefined) return null;

  const write = (id?: string) => navigation.navigate('LinesEditor', { memoryId: memory.id, id });
  const hasSpoken = [memory, ...added].some(({ authorId }) => authorId === user.id);
  return (
    <>
      {added.map((lines) => (
        <LinesCard key={lines.id} lines={lines} onEdit={() => write(lines.id)} />
      ))}
      {(draft !== null || !hasSpoken) && (
        <Button
          tone="soft"
          icon={draft ? 'bookmark-outline' : 'add'}
          label={draft ? 'Finish your lines' : 'Add a few lines'}
          onPress={() => write(draft?.id ?? undefined)}
        />
      )}
    </>
  );
}
