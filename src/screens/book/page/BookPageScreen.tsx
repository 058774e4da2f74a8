import { photosOn } from '@plumlet/core/book/checkVolume';
import { volumeName } from '@plumlet/core/book/pages/titles';
import type { Page, PhotoItem, Volume } from '@plumlet/core/book/types';
import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { TopBar } from '../../../components/TopBar';
import { useOpenBook } from '../../../contexts/BookContext';
import type { LaidOut } from '../../../services/book/OpenBook';
import { openAt, type Subject } from '../../../services/book/spreads';
import type { Colors } from '../../../styles/colors';
import { useStyles } from '../../../styles/theme';
import { space } from '../../../styles/tokens';
import { BookWait } from '../BookWait';
import { TurnButtons } from '../TurnButtons';
import { UndoButton } from '../UndoButton';
import { useBook } from '../useBook';
import { LargePage } from './LargePage';
import { MemoryTools } from './MemoryTools';
import { PageLinks } from './PageLinks';

/** The page at the bookmark, with whatever can be changed on it. */
export function BookPageScreen() {
  const state = useBook();
  const { laidOut, bookmark, error } = state;
  const place = laidOut && openAt(laidOut.book, bookmark);
  const page = place?.volume.pages[place.page === 'cover' ? 0 : place.page - 1];
  const title = place && page ? `Page ${page.number} of ${place.volume.pages.length}` : 'Your book';
  return (
    <Screen bar={<TopBar title={title} right={<UndoButton />} />} scrolls={false}>
      {place && page && !error ? (
        <Editor laidOut={laidOut} volume={place.volume} page={page} subject={bookmark.subject} />
      ) : (
        <BookWait state={state} />
      )}
    </Screen>
  );
}

interface Props {
  laidOut: LaidOut;
  volume: Volume;
  page: Page;
  subject?: Subject;
}

function Editor({ laidOut, volume, page, subject }: Props) {
  const styles = useStyles(themedStyles);
  const navigation = useNavigation();
  const openBook = useOpenBook();
  const turnTo = (number: number, next?: Subject) =>
    openBook.turnTo({ volume: volume.number, page: number, subject: next });

  const photos = photosOn(page);
  const memoryId = page.memoryIds.find((id) => id === subject?.memoryId) ?? page.memoryIds[0];
  const ownPhotos = photos.filter((each) => each.memoryId === memoryId);
  const photo = ownPhotos.find(({ photoId }) => photoId === subject?.photoId) ?? ownPhotos[0];
  const hasPhotosToChoose = memoryId !== undefined && photos.length > 1;

  function choosePhoto(chosen: PhotoItem) {
    turnTo(page.number, { memoryId: chosen.memoryId, photoId: chosen.photoId });
  }

  function editMonth(chosen: PhotoItem) {
    const month = laidOut.chapters.find(({ memories }) =>
      memories.some(({ id }) => id === chosen.memoryId),
    );
    if (month) navigation.navigate('ChapterEditor', { id: month.chapter.id });
  }

  const hint = [volumeName(volume), hasPhotosToChoose && 'Tap a photo to choose it'];
  return (
    <ScrollView>
      <View style={styles.backdrop}>
        <LargePage
          page={page}
          chosenPhotoId={photo?.photoId}
          onPhoto={page.kind === 'months' ? editMonth : hasPhotosToChoose ? choosePhoto : undefined}
        />
        <View style={styles.controls}>
          <TurnButtons
            turns="page"
            at={page.number}
            first={1}
            last={volume.pages.length}
            onTurn={turnTo}
          >
            <AppText variant="caption" align="center" style={styles.hint}>
              {hint.filter(Boolean).join('\n')}
            </AppText>
          </TurnButtons>
          <IconButton
            icon="expand-outline"
            label="Zoom in"
            color="action"
            onPress={() => navigation.navigate('BookZoom')}
          />
        </View>
      </View>
      <View style={styles.tools}>
        {memoryId && (
          <MemoryTools
            laidOut={laidOut}
            page={page}
            memoryId={memoryId}
            photo={photo}
            onSubject={(next) => turnTo(page.number, next)}
          />
        )}
        <PageLinks volume={volume} page={page} chapters={laidOut.chapters} />
      </View>
    </ScrollView>
  );
}

const themedStyles = (colors: Colors) =>
  StyleSheet.create({
    backdrop: { paddingTop: space.md, backgroundColor: colors.violetFill },
    controls: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.sm },
    hint: { flex: 1 },
    tools: { gap: space.md, paddingHorizontal: space.gutter, paddingVertical: space.md },
  });
