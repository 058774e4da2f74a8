import { storiesOf } from '@plumlet/core/family/children';
import { childOf, journalOf } from '@plumlet/core/family/journals';
import { childLabel } from '@plumlet/core/family/labels';
import { birthStoryId, partsOfId } from '@plumlet/core/records/ids';
import { useNavigation } from '@react-navigation/native';

import { useFamily } from '../../contexts/FamilyContext';
import { useJournal } from '../../contexts/JournalContext';
import { useRecord } from '../../hooks/useRecord';
import { useStoreQuery } from '../../hooks/useStoreQuery';

/** A story's record, if it has been written, and the child and journal that it is for. */
export function useBirthStory(id: string) {
  const { journals } = useFamily();
  const { childId } = partsOfId(id);
  return {
    query: useRecord('birthStory', id),
    child: childOf(journals, childId),
    journal: journalOf(journals, childId),
  };
}

/** The journal's birth stories, and a place for each that is still to be told. */
export function useBirthStories() {
  const journal = useJournal();
  const { data: stories } = useStoreQuery({
    key: ['birthStories'],
    topics: ['birthStory'],
    read: ({ records }) => records.latest('birthStory'),
  });
  if (!stories || journal.stage !== 'baby') return [];

  return journal.children.flatMap((child) => {
    const name = journal.children.length > 1 ? childLabel(child, journal) : null;
    const told = storiesOf(child, stories);
    const places = told.length > 0 || child.restingSince ? told : [null];
    return places.map((story) => ({ id: story?.id ?? birthStoryId(child.id), name, story }));
  });
}

/** The birth form for the journal's baby, or for the first of twins. */
export function useNewBirthStory() {
  const navigation = useNavigation();
  const { children } = useJournal();
  const child = children.find(({ restingSince }) => !restingSince) ?? children[0];
  const id = birthStoryId(child.id);
  return { id, begin: () => navigation.navigate('BirthStoryEditor', { id, isNewBirth: true }) };
}
