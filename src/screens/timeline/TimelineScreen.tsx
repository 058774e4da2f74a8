import { FlashList } from '@shopify/flash-list';
import { useInfiniteQuery } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { EntryRow } from '../../components/entries/EntryRow';
import { FamilyBar } from '../../components/FamilyBar';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { useAccount } from '../../contexts/AccountContext';
import { readTimeline, TIMELINE_KINDS, type TimelineEntry } from '../../services/journal/timeline';
import { space } from '../../styles/tokens';

const PAGE_SIZE = 50;

export function TimelineScreen() {
  const { database } = useAccount();
  const timeline = useInfiniteQuery({
    queryKey: ['timeline'],
    meta: { topics: TIMELINE_KINDS },
    queryFn: ({ pageParam }) => readTimeline(database, { limit: PAGE_SIZE, after: pageParam }),
    initialPageParam: undefined as TimelineEntry | undefined,
    getNextPageParam: (page) => page[PAGE_SIZE - 1],
  });

  return (
    <Screen bar={<FamilyBar />} scrolls={false}>
      <Loaded query={timeline}>
        {({ pages }) => (
          <FlashList
            data={pages.flat()}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <EntryRow entry={item} />}
            onEndReached={() => void timeline.fetchNextPage({ cancelRefetch: false })}
            contentContainerStyle={styles.list}
            ListEmptyComponent={
              <EmptyState
                icon="time-outline"
                message="What you keep will gather here, day by day."
              />
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { padding: space.gutter } });
