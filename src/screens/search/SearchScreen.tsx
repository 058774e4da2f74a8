import { belongsToEndedPregnancy } from '@plumlet/core/family/endedPregnancy';
import { termsOf } from '@plumlet/core/search/fold';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useDeferredValue, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppList } from '../../components/AppList';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { Bar } from '../../components/TopBar';
import { useAccount } from '../../contexts/AccountContext';
import { useFamily } from '../../contexts/FamilyContext';
import { useInfiniteRecords } from '../../hooks/useInfiniteRecords';
import type { MemoriesTabProps } from '../../navigation/routes';
import {
  NO_FILTERS,
  prepareSearch,
  SEARCH_PAGE_SIZE,
  searchStories,
} from '../../services/journal/search';
import { STORY_KINDS, type Story } from '../../services/journal/stories';
import { space } from '../../styles/tokens';
import { FilterChips } from './FilterChips';
import { SearchField } from './SearchField';
import { SearchResult } from './SearchResult';

/** Begins with every memory, newest first, and narrows them down with each letter and filter. */
export function SearchScreen({ navigation }: MemoriesTabProps<'Search'>) {
  const { database } = useAccount();
  const { journals } = useFamily();
  const list = useRef<FlashListRef<Story>>(null);
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  // Typing never waits for a long letter's excerpt.
  const markedQuery = useDeferredValue(query);

  const found = useInfiniteRecords({
    key: ['search', query, filters],
    topics: STORY_KINDS,
    firstBatchSize: SEARCH_PAGE_SIZE,
    keepsPrevious: true,
    read: (_account, batch) =>
      searchStories(database, { ...filters, terms: termsOf(query) }, batch),
  });
  const renderResult = useCallback(
    ({ item }: { item: Story }) => <SearchResult story={item} terms={termsOf(markedQuery)} />,
    [markedQuery],
  );

  // Starts while the keyboard opens. If it fails, so does the first search, which shows the error.
  useEffect(() => void prepareSearch(database).catch(() => {}), [database]);
  useEffect(() => list.current?.scrollToTop({ animated: false }), [query, filters]);

  const isFiltered = Object.values(filters).some(Boolean);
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
              query || isFiltered
                ? stories
                : stories.filter((story) => !belongsToEndedPregnancy(journals, story))
            }
            keyExtractor={({ id }) => id}
            renderItem={renderResult}
            onEndReached={found.readMore}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            ListEmptyComponent={
              <EmptyState
                icon="search-outline"
                message={
                  query || isFiltered
                    ? 'No memory matches that. A word or two is often enough.'
                    : 'Any word in a memory that you’ve kept will find it.'
                }
                action={isFiltered ? clearFilters : undefined}
              />
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ filters: { paddingTop: space.sm } });
