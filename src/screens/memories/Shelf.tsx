import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { ADD_BUTTON_CLEARANCE, AddButton } from '../../components/AddButton';
import { AppList } from '../../components/AppList';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Loaded } from '../../components/Loaded';
import { Row } from '../../components/Row';
import { useJournal } from '../../contexts/JournalContext';
import { useShelf } from '../../hooks/useShelf';
import type { MemoriesTabProps } from '../../navigation/routes';
import { space } from '../../styles/tokens';
import { BookBanner } from '../book/BookBanner';
import { SearchButton } from '../search/SearchField';
import { ChapterCard, CARD_MARGIN } from './ChapterCard';
import { shelfLines, type ShelfLine } from './shelfLines';

export function Shelf({ navigation }: Pick<MemoriesTabProps<'Shelf'>, 'navigation'>) {
  const list = useRef<FlashListRef<ShelfLine>>(null);
  useScrollToTop(list);
  const query = useShelf();
  const isTrying = useJournal().stage === 'trying';
  const lines = useMemo(() => shelfLines(query.data ?? [], isTrying), [query.data, isTrying]);
  const open = useCallback((id: string) => navigation.navigate('Chapter', { id }), [navigation]);
  const renderLine = useCallback(
    ({ item }: { item: ShelfLine }) => <Line line={item} onOpen={open} />,
    [open],
  );

  // While most chapters have no photo, catching up comes ahead of them.
  const shelved = query.data ?? [];
  const isSparse = shelved.filter(({ photoId }) => photoId).length < shelved.length / 2;
  const catchUp = (
    <Row
      icon="images-outline"
      title="Bring in earlier photos"
      detail="Each finds its own day and chapter"
      onPress={() => navigation.navigate('CatchUp')}
    />
  );

  return (
    <>
      <AppList
        ref={list}
        data={lines}
        keyExtractor={({ id }) => id}
        getItemType={({ kind }) => kind}
        renderItem={renderLine}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            <SearchButton onPress={() => navigation.navigate('Search')} />
            <BookBanner />
            {isSparse && <Card padding="rows">{catchUp}</Card>}
          </View>
        }
        ListEmptyComponent={<Loaded query={query}>{() => null}</Loaded>}
        ListFooterComponent={
          <Card padding="rows" style={styles.footer}>
            {!isSparse && catchUp}
            <Row
              icon="trash-outline"
              tint="violet"
              title="Recently deleted"
              onPress={() => navigation.navigate('RecentlyDeleted')}
            />
          </Card>
        }
      />
      <AddButton label="New memory" onPress={() => navigation.navigate('MemoryEditor', {})} />
    </>
  );
}

function Line({ line, onOpen }: { line: ShelfLine; onOpen: (id: string) => void }) {
  if (line.kind === 'heading') {
    return (
      <AppText variant="heading" style={styles.heading}>
        {line.title}
      </AppText>
    );
  }
  return (
    <View style={styles.cards}>
      {line.chapters.map((shelved, index, { length }) => (
        // Keyed by place, so that the list can reuse a card for another chapter.
        <ChapterCard key={index} {...shelved} isWide={length === 1} onOpen={onOpen} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter, paddingBottom: ADD_BUTTON_CLEARANCE },
  header: { gap: space.md, paddingTop: space.sm },
  heading: { paddingTop: space.md, paddingBottom: CARD_MARGIN },
  cards: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -CARD_MARGIN },
  footer: { marginTop: CARD_MARGIN + space.xs },
});
