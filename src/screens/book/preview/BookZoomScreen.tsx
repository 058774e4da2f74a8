import type { Canvas } from '@plumlet/core/book/types';
import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { TopBar } from '../../../components/TopBar';
import { useOpenBook } from '../../../contexts/BookContext';
import { openAt, placeName, type OpenPlace } from '../../../services/book/spreads';
import { shadows, type Colors } from '../../../styles/colors';
import { useStyles } from '../../../styles/theme';
import { space } from '../../../styles/tokens';
import { BookWait } from '../BookWait';
import { pageLabel, PagePicture } from '../PagePicture';
import { TurnButtons } from '../TurnButtons';
import { useBook } from '../useBook';

// A phone draws an SVG once, at the size of its view, and a pinch only stretches that picture. So
// a page is drawn this many pixels wide, and shrunk to fit.
const DRAWN_PIXELS = 2000;
const MAX_ZOOM = 3;

/** One page at a time, over the whole screen. */
export function BookZoomScreen() {
  const state = useBook();
  if (state.laidOut) return <Pages {...openAt(state.laidOut.book, state.bookmark)} />;
  return (
    <Screen bar={<TopBar title="Keepsake book" />}>
      <BookWait state={state} />
    </Screen>
  );
}

function Pages({ volume: { number, cover, pages }, page }: OpenPlace) {
  const navigation = useNavigation();
  const { turnTo } = useOpenBook();
  const styles = useStyles(themedStyles);
  const gallery = useRef<GalleryRefType>(null);
  const screen = useWindowDimensions();
  const size = screen.width - 2 * space.sm;
  const drawnSize = Math.max(size, DRAWN_PIXELS / screen.scale);
  const index = page === 'cover' ? 0 : page;

  const renderPage = (canvas: Canvas, at: number) => (
    <View
      accessible
      role="img"
      aria-label={pageLabel(canvas)}
      aria-hidden={at !== index}
      style={[styles.paper, { width: size, height: size }]}
    >
      <View style={{ transform: [{ scale: size / drawnSize }] }}>
        <PagePicture canvas={canvas} view={at === 0 ? cover.front : undefined} width={drawnSize} />
      </View>
    </View>
  );

  const controls = (
    <TurnButtons
      turns="page"
      at={index}
      last={pages.length}
      onTurn={(to) => gallery.current?.setIndex(to)}
    >
      <AppText variant="caption" align="center" style={styles.hint}>
        Pinch to zoom. Photos print sharper than they show here.
      </AppText>
    </TurnButtons>
  );

  const closeButton = <IconButton icon="close" label="Close" onPress={() => navigation.goBack()} />;
  return (
    <Screen
      bar={<TopBar title={placeName(page)} left={closeButton} />}
      scrolls={false}
      footer={controls}
    >
      <View style={styles.backdrop}>
        <Gallery
          ref={gallery}
          data={[cover, ...pages]}
          renderItem={renderPage}
          initialIndex={index}
          windowSize={3}
          maxScale={MAX_ZOOM}
          onIndexChange={(next) =>
            next !== index && turnTo({ volume: number, page: next === 0 ? 'cover' : next })
          }
        />
      </View>
    </Screen>
  );
}

const themedStyles = (colors: Colors) =>
  StyleSheet.create({
    backdrop: { flex: 1, backgroundColor: colors.violetFill },
    paper: { alignItems: 'center', justifyContent: 'center', boxShadow: shadows(colors).book },
    hint: { flex: 1 },
  });
