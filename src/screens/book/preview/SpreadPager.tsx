import type { Place } from '@plumlet/core/book/checkVolume';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import {
  firstPlaceOf,
  spreadCount,
  spreadName,
  spreadOf,
  type OpenPlace,
} from '../../../services/book/spreads';
import type { Colors } from '../../../styles/colors';
import { useStyles } from '../../../styles/theme';
import { space } from '../../../styles/tokens';
import { Scrubber } from '../Scrubber';
import { TurnButtons } from '../TurnButtons';
import { Spread } from './Spread';

interface Props extends OpenPlace {
  /** False while `volume` is only the book's beginning. */
  isWhole: boolean;
  onTurn: (page: Place) => void;
  onPress: (page: Place) => void;
  /** Sits above the book. */
  children: ReactNode;
}

export function SpreadPager({ volume, page, isWhole, onTurn, onPress, children }: Props) {
  const navigation = useNavigation();
  const styles = useStyles(themedStyles);
  const { width } = useWindowDimensions();
  const spread = spreadOf(page);
  const last = spreadCount(volume) - 1;
  const [firstSpread] = useState(spread);
  const [scrubbedTo, setScrubbedTo] = useState<number | null>(null);
  const list = useRef<FlatList<number>>(null);
  const swipedTo = useRef(spread);

  // A swipe is already on its way to its spread. Anything else that turns the page jumps there.
  useEffect(() => {
    if (swipedTo.current === spread) return;
    swipedTo.current = spread;
    list.current?.scrollToIndex({ index: spread, animated: false });
  }, [spread]);

  function turnTo(next: number) {
    setScrubbedTo(null);
    onTurn(firstPlaceOf(next));
  }

  function followSwipe(offset: number) {
    const nearest = Math.max(0, Math.min(last, Math.round(offset / width)));
    if (nearest === swipedTo.current || !navigation.isFocused()) return;
    swipedTo.current = nearest;
    turnTo(nearest);
  }

  const named = scrubbedTo ?? spread;
  const total = isWhole ? ` of ${volume.pages.length}` : '';
  const caption =
    named === 0
      ? 'The cover · swipe to open'
      : `${spreadName(volume, named)}${total} · tap a page to change it`;

  return (
    <View style={styles.backdrop}>
      {children}
      <FlatList
        ref={list}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        data={Array.from({ length: last + 1 }, (_, index) => index)}
        keyExtractor={String}
        getItemLayout={(_, index) => ({ index, length: width, offset: index * width })}
        initialScrollIndex={Math.min(firstSpread, last)}
        initialNumToRender={1}
        windowSize={3}
        contentContainerStyle={styles.spreads}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => followSwipe(nativeEvent.contentOffset.x)}
        renderItem={({ item }) => (
          <View aria-hidden={item !== spread} style={[styles.place, { width }]}>
            <Spread volume={volume} spread={item} width={width - 2 * space.md} onPress={onPress} />
          </View>
        )}
      />
      <AppText variant="caption" align="center" aria-live="polite" style={styles.caption}>
        {caption}
      </AppText>
      <View style={styles.controls}>
        <TurnButtons turns="pages" at={spread} last={last} onTurn={turnTo}>
          <Scrubber
            label="Place in the book"
            last={last}
            value={spread}
            onValueChange={setScrubbedTo}
            onSlidingComplete={turnTo}
          />
        </TurnButtons>
        <IconButton
          icon="grid-outline"
          label="All pages"
          color="action"
          onPress={() => navigation.navigate('BookSpreads')}
        />
        <IconButton
          icon="expand-outline"
          label="Zoom in"
          color="action"
          onPress={() => navigation.navigate('BookZoom')}
        />
      </View>
    </View>
  );
}

const themedStyles = (colors: Colors) =>
  StyleSheet.create({
    backdrop: { flexGrow: 1, backgroundColor: colors.violetFill },
    place: {
      alignItems: 'center',
      justifyContent: 'center',
      paddingVertical: space.md,
    },
    spreads: { alignItems: 'center' },
    caption: { paddingHorizontal: space.md },
    controls: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.sm },
  });
