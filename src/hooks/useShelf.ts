import { useFamily } from '../contexts/FamilyContext';
import { useJournal } from '../contexts/JournalContext';
import { readShelfOn } from '../services/journal/chapterContents';
import { STORY_KINDS } from '../services/journal/stories';
import { useStoreQuery } from './useStoreQuery';

export function useShelf() {
  const { today } = useFamily();
  const journal = useJournal();
  return useStoreQuery({
    key: ['shelf', journal, today],
    topics: STORY_KINDS,
    keepsPrevious: true,
    read: ({ database }) => readShelfOn(database, journal, today),
  });
}
