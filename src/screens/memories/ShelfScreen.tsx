import { CHAPTER_PARTS } from '@plumlet/core/family/chapterOutlines';
import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ADD_BUTTON_CLEARANCE, AddButton } from '../../components/AddButton';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FamilyBar } from '../../components/FamilyBar';
import { Loaded } from '../../components/Loaded';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { useFamily } from '../../contexts/FamilyContext';
import { useShelf } from '../../hooks/useShelf';
import type { MemoriesTabProps } from '../../navigation/routes';
import type { ShelvedChapter } from '../../services/journal/chapterContents';
import { space } from '../../styles/tokens';
import { BookBanner } from '../book/BookBanner';
import { SearchButton } from '../search/SearchField';
import { ChapterTile, TILE_MARGIN } from './ChapterTile';

export function ShelfScreen({ navigation }: MemoriesTabProps<'Shelf'>) {
  const page = useRef<ScrollView>(null);
  useScrollToTop(page);
  const query = useShelf();

  // Until the journal has photos, catching up comes ahead of the chapters.
  const hasPhotos = query.data?.some(({ photoId }) => photoId) ?? true;
  const catchUp = (
    <Row
      icon="images-outline"
      title="Bring in earlier photos"
      detail="Each finds its own day and chapter"
      onPress={() => navigation.navigate('CatchUp')}
    />
  );

  return (
    <Screen bar={<FamilyBar />} scrolls={false}>
      <ScrollView ref={page} contentContainerStyle={styles.page}>
        <SearchButton onPress={() => navigation.navigate('Search')} />
        <BookBanner />
        {!hasPhotos && <Card padding="rows">{catchUp}</Card>}
        <Loaded query={query}>
          {(shelf) => (
            <Parts shelf={shelf} onOpen={(id) => navigation.navigate('Chapter', { id })} />
          )}
        </Loaded>
        <Card padding="rows">
          {hasPhotos && catchUp}
          <Row
            icon="trash-outline"
            tint="violet"
            title="Recently deleted"
            onPress={() => navigation.navigate('RecentlyDeleted')}
          />
        </Card>
      </ScrollView>
      <AddButton label="New memory" onPress={() => navigation.navigate('MemoryEditor', {})} />
    </Screen>
  );
}

function Parts({ shelf, onOpen }: { shelf: ShelvedChapter[]; onOpen: (id: string) => void }) {
  // While trying, and after a loss, no heading may say that someone is on the way.
  const isTrying = useFamily().stage === 'trying';
  const parts = new Set(shelf.map(({ chapter }) => chapter.part));
  return [...parts].map((part) => (
    <View key={part} style={styles.part}>
      <AppText variant="heading">{isTrying ? 'Your chapters' : CHAPTER_PARTS[part]}</AppText>
      <View style={styles.tiles}>
        {shelf
          .filter(({ chapter }) => chapter.part === part)
          .map((shelved, index, { length }) => (
            <ChapterTile
              key={shelved.chapter.id}
              {...shelved}
              isWide={index === 0 && length % 2 === 1}
              onPress={() => onOpen(shelved.chapter.id)}
            />
          ))}
      </View>
    </View>
  ));
}

const styles = StyleSheet.create({
  page: {
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingTop: space.lg,
    paddingBottom: ADD_BUTTON_CLEARANCE,
  },
  part: { gap: space.md, marginBottom: space.xs },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', margin: -TILE_MARGIN },
});
