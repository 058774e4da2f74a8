import { useFamily } from '../contexts/FamilyContext';
import { useJournal } from '../contexts/JournalContext';
import { readShelf } from '../services/journal/chapterContents';
import { STORY_KINDS } from '../services/journal/stories';
import { useStoreQuery } from './useStoreQuery';

/** The chapters that have begun or that hold something, newest first. */
export function useShelf() {
  const { today } = useFamily();
  const journal = useJournal();
  return useStoreQuery({
    key: ['shelf', journal, today],
    topics: STORY_KINDS,
    keepsPrevious: true,
    read: async ({ database }) => {
      const shelf = await readShelf(database, journal);
      return shelf.filter(({ chapter, count }) => chapter.from <= today || count > 0).reverse();
    },
  });
}
