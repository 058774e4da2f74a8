import { bookChaptersOf } from '@plumlet/core/book/contents/chapters';
import type { BookInput } from '@plumlet/core/book/types';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Loaded } from '../../../components/Loaded';
import { RecyclingList } from '../../../components/RecyclingList';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { Tappable } from '../../../components/Tappable';
import { TickMark } from '../../../components/TickMark';
import { TopBar } from '../../../components/TopBar';
import { space } from '../../../styles/tokens';
import { PhotoChoice } from '../PhotoChoice';
import { useBookInput, useEditBookDraft } from '../useBook';

const COLUMNS = 3;

export function BookCoverPhotoScreen() {
  return (
    <Screen bar={<TopBar title="Cover picture" />} scrolls={false}>
      <Loaded query={useBookInput()}>{(input) => <Pictures input={input} />}</Loaded>
    </Screen>
  );
}

function Pictures({ input }: { input: BookInput }) {
  const navigation = useNavigation();
  const editBookDraft = useEditBookDraft();
  const size = (useWindowDimensions().width - 2 * space.lg) / COLUMNS - 2 * space.xs;
  const chapters = useMemo(() => [...bookChaptersOf(input)], [input]);
  const photos = chapters
    .flatMap(({ entries }) => entries)
    .flatMap(({ photos, title, date }) =>
      photos.map(({ id }, index) => ({ id, label: `Photo ${index + 1} of ${title || date}` })),
    );

  const coverPhoto = photos.find(({ id }) => id === input.draft.coverPhotoId) ?? null;

  function choose(coverPhotoId: string | null) {
    editBookDraft((draft) => ({ ...draft, coverPhotoId }));
    navigation.goBack();
  }

  const garden = (
    <View style={styles.heading}>
      <Card padding="rows">
        <Tappable role="radio" aria-checked={!coverPhoto} onPress={() => choose(null)}>
          <Row
            icon="leaf-outline"
            title="Your garden"
            trailing={<TickMark isTicked={!coverPhoto} />}
          />
        </Tappable>
      </Card>
      <AppText variant="heading">Or a photo</AppText>
    </View>
  );
  return (
    <RecyclingList
      data={photos}
      numColumns={COLUMNS}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <View style={styles.cell}>
          <PhotoChoice
            {...item}
            role="radio"
            size={size}
            isChosen={item.id === coverPhoto?.id}
            onPress={() => choose(item.id)}
          />
        </View>
      )}
      ListHeaderComponent={garden}
      ListEmptyComponent={
        <EmptyState
          icon="image-outline"
          message="Once the book has photos, any can be its cover."
        />
      }
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { padding: space.lg },
  heading: { gap: space.lg, padding: space.xs },
  cell: { padding: space.xs },
});
