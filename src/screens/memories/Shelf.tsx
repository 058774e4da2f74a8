import { CHAPTER_PARTS } from '@plumlet/core/family/chapterOutlines';
import { useScrollToTop } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ADD_BUTTON_CLEARANCE, AddButton } from '../../components/AddButton';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Loaded } from '../../components/Loaded';
import { Row } from '../../components/Row';
import { useJournal } from '../../contexts/JournalContext';
import { useShelf } from '../../hooks/useShelf';
import type { MemoriesTabProps } from '../../navigation/routes';
import type { ShelvedChapter } from '../../services/journal/chapterContents';
import { space } from '../../styles/tokens';
import { BookBanner } from '../book/BookBanner';
import { SearchButton } from '../search/SearchField';
import { ChapterCard, CARD_MARGIN } from './ChapterCard';

export function Shelf({ navigation }: Pick<MemoriesTabProps<'Shelf'>, 'navigation'>) {
  const scrollView = useRef<ScrollView>(null);
  useScrollToTop(scrollView);
  const query = useShelf();
  const open = useCallback((id: string) => navigation.navigate('Chapter', { id }), [navigation]);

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
      <ScrollView ref={scrollView} contentContainerStyle={styles.content}>
        <SearchButton onPress={() => navigation.navigate('Search')} />
        <BookBanner />
        {isSparse && <Card padding="rows">{catchUp}</Card>}
        <Loaded query={query}>{(shelf) => <Parts shelf={shelf} onOpen={open} />}</Loaded>
        <Card padding="rows">
          {!isSparse && catchUp}
          <Row
            icon="trash-outline"
            tint="violet"
            title="Recently deleted"
            onPress={() => navigation.navigate('RecentlyDeleted')}
          />
        </Card>
      </ScrollView>
      <AddButton label="New memory" onPress={() => navigation.navigate('MemoryEditor', {})} />
    </>
  );
}

function Parts({ shelf, onOpen }: { shelf: ShelvedChapter[]; onOpen: (id: string) => void }) {
  // While trying, and after a loss, no heading may say that someone is on the way.
  const isTrying = useJournal().stage === 'trying';
  const parts = new Set(shelf.map(({ chapter }) => chapter.part));
  return [...parts].map((part) => (
    <View key={part} style={styles.part}>
      <AppText variant="heading">{isTrying ? 'Your chapters' : CHAPTER_PARTS[part]}</AppText>
      <View style={styles.grid}>
        {shelf
          .filter(({ chapter }) => chapter.part === part)
          .map((shelved, index, { length }) => (
            <ChapterCard
              key={shelved.chapter.id}
              {...shelved}
              isWide={index === 0 && length % 2 === 1}
              onOpen={onOpen}
            />
          ))}
      </View>
    </View>
  ));
}

const styles = StyleSheet.create({
  content: {
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingTop: space.sm,
    paddingBottom: ADD_BUTTON_CLEARANCE,
  },
  part: { gap: space.md, marginBottom: space.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CARD_MARGIN },
});
