import { headlineOf } from '@plumlet/core/writing/memoryTitle';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { RadioRow } from '../../../components/RadioRow';
import { RecyclingList } from '../../../components/RecyclingList';
import { Screen } from '../../../components/Screen';
import { TintedIcon } from '../../../components/TintedIcon';
import { TopBar } from '../../../components/TopBar';
import { useFamily } from '../../../contexts/FamilyContext';
import { coverChoicesOf, coverPictureOf, type Contents } from '../../../services/book/choices';
import { space } from '../../../styles/tokens';
import { BookWait } from '../BookWait';
import { PhotoChoice } from '../PhotoChoice';
import { useBook, useEditBookDraft } from '../useBook';

const COLUMNS = 3;

export function BookCoverPhotoScreen() {
  const state = useBook();
  return (
    <Screen bar={<TopBar title="Cover picture" />} scrolls={false}>
      {state.contents ? <Pictures contents={state.contents} /> : <BookWait state={state} />}
    </Screen>
  );
}

function Pictures({ contents }: { contents: Contents }) {
  const navigation = useNavigation();
  const { dateWords } = useFamily();
  const editBookDraft = useEditBookDraft();
  const size = (useWindowDimensions().width - 2 * space.lg) / COLUMNS - 2 * space.xs;
  const photos = useMemo(() => coverChoicesOf(contents), [contents]);
  const picture = coverPictureOf(contents);

  function choose(coverPhotoId: string | null, gardenOnCover = false) {
    editBookDraft((draft) => ({ ...draft, coverPhotoId, gardenOnCover }));
    navigation.goBack();
  }

  if (photos.length === 0) {
    return (
      <EmptyState icon="image-outline" message="Once the book has photos, any can be its cover." />
    );
  }
  const heading = (
    <View style={styles.heading}>
      <Card padding="rows">
        <RadioRow
          leading={<TintedIcon name="sparkles-outline" tint="violet" />}
          title="Automatic"
          detail="A recent photo, special ones first"
          isChosen={picture === 'automatic'}
          onPress={() => choose(null)}
        />
        {contents.style === 'illustrated' && (
          <RadioRow
            leading={<TintedIcon name="leaf-outline" />}
            title="Your garden"
            isChosen={picture === 'garden'}
            onPress={() => choose(null, true)}
          />
        )}
      </Card>
      <AppText variant="heading">Or a photo</AppText>
    </View>
  );
  return (
    <RecyclingList
      data={photos}
      numColumns={COLUMNS}
      keyExtractor={({ photo }) => photo.id}
      renderItem={({ item: { photo, index, memory } }) => (
        <View style={styles.cell}>
          <PhotoChoice
            photo={photo}
            role="radio"
            label={`Photo ${index + 1} of ${headlineOf(memory.data, dateWords)}`}
            size={size}
            isChosen={photo.id === contents.input.draft.coverPhotoId}
            onPress={() => choose(photo.id)}
          />
        </View>
      )}
      ListHeaderComponent={heading}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { padding: space.lg },
  heading: { gap: space.lg, padding: space.xs },
  cell: { padding: space.xs },
});
