import type { Volume } from '@plumlet/core/book/types';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { RecyclingList } from '../../../components/RecyclingList';
import { Screen } from '../../../components/Screen';
import { Tappable } from '../../../components/Tappable';
import { TopBar } from '../../../components/TopBar';
import { useOpenBook } from '../../../contexts/BookContext';
import type { ChapterChoice } from '../../../services/book/choices';
import type { LaidOut } from '../../../services/book/OpenBook';
import {
  firstPlaceOf,
  openAt,
  pagesOf,
  spreadCount,
  spreadName,
  spreadOf,
  type Bookmark,
} from '../../../services/book/spreads';
import type { Colors } from '../../../styles/colors';
import { useStyles } from '../../../styles/theme';
import { space } from '../../../styles/tokens';
import { BookWait } from '../BookWait';
import { useBook } from '../useBook';
import { Spread } from './Spread';
import { VolumeChips } from './VolumeChips';

const COLUMNS = 2;
/** The list opens with this many spreads above the open one. */
const SPREADS_ABOVE = 4;

/** Every spread of a volume. Only those in view are drawn. */
export function BookSpreadsScreen() {
  const state = useBook();
  return (
    <Screen bar={<TopBar title="All pages" />} scrolls={false}>
      {state.laidOut ? (
        <Spreads laidOut={state.laidOut} bookmark={state.bookmark} />
      ) : (
        <BookWait state={state} />
      )}
    </Screen>
  );
}

function chapterLabelOf(volume: Volume, spread: number, chapters: ChapterChoice[]) {
  const chapterId = pagesOf(volume, spread).find((page) => page.chapterId)?.chapterId;
  return chapters.find(({ chapter }) => chapter.id === chapterId)?.chapter.label;
}

function Spreads({ laidOut, bookmark }: { laidOut: LaidOut; bookmark: Bookmark }) {
  const styles = useStyles(themedStyles);
  const navigation = useNavigation();
  const { turnTo } = useOpenBook();
  const width = (useWindowDimensions().width - 2 * space.sm) / COLUMNS - 2 * space.sm;
  const { volume, page } = openAt(laidOut.book, bookmark);
  const openSpread = spreadOf(page);

  function open(spread: number) {
    turnTo({ volume: volume.number, page: firstPlaceOf(spread) });
    navigation.goBack();
  }

  return (
    <View style={styles.backdrop}>
      <VolumeChips book={laidOut.book} chosen={volume} />
      <RecyclingList
        key={volume.number}
        data={Array.from({ length: spreadCount(volume) }, (_, spread) => spread)}
        numColumns={COLUMNS}
        keyExtractor={String}
        initialScrollIndex={openSpread > SPREADS_ABOVE + 1 ? openSpread - SPREADS_ABOVE : undefined}
        contentContainerStyle={styles.list}
        renderItem={({ item: spread }) => (
          <Tappable onPress={() => open(spread)} style={styles.cell}>
            <View style={spread === openSpread && styles.open}>
              <Spread volume={volume} spread={spread} width={width} />
            </View>
            <View>
              <AppText variant="caption" color="ink" align="center">
                {spreadName(volume, spread)}
              </AppText>
              <AppText variant="caption" align="center" numberOfLines={1}>
                {chapterLabelOf(volume, spread, laidOut.chapters) ?? ' '}
              </AppText>
            </View>
          </Tappable>
        )}
      />
    </View>
  );
}

const themedStyles = (colors: Colors) =>
  StyleSheet.create({
    backdrop: { flex: 1, backgroundColor: colors.violetFill },
    list: { padding: space.sm },
    cell: { padding: space.sm, paddingBottom: space.xs, gap: space.sm },
    open: { outlineWidth: 3, outlineOffset: 2, outlineStyle: 'solid', outlineColor: colors.action },
  });
