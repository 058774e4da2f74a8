import { isResting } from '@plumlet/core/family/stage';
import { useNavigation, useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppList } from '../../../components/AppList';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Loaded } from '../../../components/Loaded';
import { useFamily } from '../../../contexts/FamilyContext';
import { useJournal } from '../../../contexts/JournalContext';
import { useInfiniteRecords } from '../../../hooks/useInfiniteRecords';
import { FIRSTS_PAGE_SIZE, readFirsts } from '../../../services/journal/firsts';
import type { StoredRecord } from '../../../services/store/storedRecord';
import type { Colors } from '../../../styles/colors';
import { useStyles } from '../../../styles/theme';
import { radius, space } from '../../../styles/tokens';
import { FirstRow } from './FirstRow';

type First = StoredRecord<'memory'>;

/** The firsts that happened, in order. Nothing here hints at one that hasn't. */
export function Firsts() {
  const styles = useStyles(themedStyles);
  const navigation = useNavigation();
  const { journals } = useFamily();
  const journal = useJournal();
  const query = useInfiniteRecords({
    key: ['firsts', journal.id, journals.map(({ dates }) => dates)],
    topics: ['memory'],
    firstBatchSize: FIRSTS_PAGE_SIZE,
    read: ({ database }, batch) => readFirsts(database, journals, journal, batch),
  });
  const keepOne = isResting(journal.dates)
    ? undefined
    : {
        label: 'Keep a first',
        onPress: () => navigation.navigate('MemoryEditor', { type: 'moment', first: true }),
      };

  return (
    <Loaded query={query}>
      {(firsts) =>
        firsts.length === 0 ? (
          <EmptyState
            icon="star-outline"
            tint="yellow"
            message="Any memory that you mark as a first is kept here."
            action={keepOne}
          />
        ) : (
          <>
            <FirstList firsts={firsts} onEndReached={query.readMore} />
            {keepOne && <Button tone="soft" icon="add" style={styles.button} {...keepOne} />}
          </>
        )
      }
    </Loaded>
  );
}

function FirstList({ firsts, onEndReached }: { firsts: First[]; onEndReached: () => void }) {
  const styles = useStyles(themedStyles);
  const list = useRef<FlashListRef<First>>(null);
  useScrollToTop(list);
  return (
    <AppList
      ref={list}
      data={firsts}
      keyExtractor={({ id }) => id}
      // Each row draws its part of one card.
      renderItem={({ item }) => (
        <View
          style={[
            styles.row,
            item === firsts[0] && styles.top,
            item === firsts.at(-1) && styles.bottom,
          ]}
        >
          <FirstRow first={item} />
        </View>
      )}
      onEndReached={onEndReached}
    />
  );
}

const themedStyles = (colors: Colors) =>
  StyleSheet.create({
    row: {
      paddingHorizontal: space.md + 2,
      borderLeftWidth: 1,
      borderRightWidth: 1,
      borderColor: colors.hairline,
      backgroundColor: colors.surface,
    },
    top: {
      marginTop: space.sm,
      paddingTop: space.sm,
      borderTopWidth: 1,
      borderTopLeftRadius: radius.card,
      borderTopRightRadius: radius.card,
    },
    bottom: {
      paddingBottom: space.sm,
      borderBottomWidth: 1,
      borderBottomLeftRadius: radius.card,
      borderBottomRightRadius: radius.card,
    },
    button: { marginHorizontal: space.gutter, marginVertical: space.sm + 2 },
  });
