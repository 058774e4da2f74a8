import { belongsToEndedPregnancy } from '@plumlet/core/family/endedPregnancy';
import { searchableChapters, type SearchableChapter } from '@plumlet/core/search/chapters';
import { holdsAll, termsOf } from '@plumlet/core/search/fold';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useDeferredValue, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppList } from '../../components/AppList';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { Bar } from '../../components/TopBar';
import { useAccount } from '../../contexts/AccountContext';
import { useFamily } from '../../contexts/FamilyContext';
import { useOpenJournal } from '../../contexts/JournalContext';
import { useInfiniteRecords } from '../../hooks/useInfiniteRecords';
import type { MemoriesTabProps } from '../../navigation/routes';
import {
  NO_FILTERS,
  prepareSearch,
  SEARCH_PAGE_SIZE,
  searchStories,
  type FoundStory,
  type SearchFilters,
} from '../../services/journal/search';
import { STORY_KINDS } from '../../services/journal/stories';
import { space } from '../../styles/tokens';
import { ChapterResults } from './ChapterResults';
import { FilterChips } from './FilterChips';
import { SearchField } from './SearchField';
import { SearchResult } from './SearchResult';

/** Begins with every memory, newest first, and narrows them down with each letter and filter. */
export function SearchScreen({ navigation }: MemoriesTabProps<'Search'>) {
  const { database } = useAccount();
  const { journals } = useFamily();
  const openJournal = useOpenJournal();
  const list = useRef<FlashListRef<FoundStory>>(null);
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  // Typing never waits for a long letter's excerpt.
  const markedQuery = useDeferredValue(query);

  const found = useInfiniteRecords({
    key: ['search', query, filters],
    topics: [...STORY_KINDS, 'addedLines'],
    firstBatchSize: SEARCH_PAGE_SIZE,
    keepsPrevious: true,
    read: (_account, batch) =>
      searchStories(database, { ...filters, terms: termsOf(query) }, batch),
  });
  const renderResult = useCallback(
    ({ item }: { item: FoundStory }) => <SearchResult story={item} terms={termsOf(markedQuery)} />,
    [markedQuery],
  );

  // Starts while the keyboard opens. If it fails, so does the first search, which shows the error.
  useEffect(() => void prepareSearch(database).catch(() => {}), [database]);
  useEffect(() => list.current?.scrollToTop({ animated: false }), [query, filters]);

  const chapters = useMatchingChapters(termsOf(markedQuery), filters);
  function openChapter({ journal, chapter }: SearchableChapter) {
    openJournal(journal.id);
    // Above the tabs, since this tab starts afresh when another journal opens.
    navigation.getParent()?.navigate('Chapter', { id: chapter.id });
  }

  const isFiltered = Object.values(filters).some(Boolean);
  const isAsking = isFiltered || termsOf(query).length > 0;
  const clearFilters = { label: 'Clear the filters', onPress: () => setFilters(NO_FILTERS) };
  const bar = (
    <Bar>
      <IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />
      <SearchField value={query} onChange={setQuery} />
    </Bar>
  );
  return (
    <Screen bar={bar} scrolls={false}>
      <View style={styles.filters}>
        <FilterChips filters={filters} onChange={setFilters} />
      </View>
      <Loaded query={found}>
        {(stories) => (
          <AppList
            ref={list}
            data={
              isAsking
                ? stories
                : stories.filter((story) => !belongsToEndedPregnancy(journals, story))
            }
            keyExtractor={({ id }) => id}
            renderItem={renderResult}
            onEndReached={found.readMore}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            ListHeaderComponent={
              <ChapterResults
                key={markedQuery}
                found={chapters}
                terms={termsOf(markedQuery)}
                onOpen={openChapter}
              />
            }
            ListEmptyComponent={
              chapters.length > 0 ? null : (
                <EmptyState
                  icon="search-outline"
                  message={
                    isAsking
                      ? 'No memory matches that. A word or two is often enough.'
                      : 'Any word in a memory that you’ve kept will find it.'
                  }
                  action={isFiltered ? clearFilters : undefined}
                />
              )
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}

/** A chapter has no type, author or star, so those filters leave chapters out. */
function useMatchingChapters(terms: string[], { journalId, ...others }: SearchFilters) {
  const { journals, today } = useFamily();
  const chapters = useMemo(() => searchableChapters(journals, today), [journals, today]);
  if (terms.length === 0 || Object.values(others).some(Boolean)) return [];
  return chapters.filter(
    ({ journal, searchText }) =>
      (!journalId || journal.id === journalId) && holdsAll(searchText, terms),
  );
}

const styles = StyleSheet.create({ filters: { paddingTop: space.sm } });
