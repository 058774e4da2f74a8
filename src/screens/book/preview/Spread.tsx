import type { Place } from '@plumlet/core/book/checkVolume';
import type { Page, Volume } from '@plumlet/core/book/types';
import { StyleSheet, View } from 'react-native';

import { Tappable } from '../../../components/Tappable';
import { placeName, sidesOf } from '../../../services/book/spreads';
import { shadows, type Colors } from '../../../styles/colors';
import { useStyles } from '../../../styles/theme';
import { PagePicture } from '../PagePicture';

interface Props {
  volume: Volume;
  spread: number;
  width: number;
  onPress: (page: Place) => void;
}

function labelOf({ number, items }: Page): string {
  const headings = items.flatMap((item) =>
    item.kind === 'text' && item.role === 'heading' ? item.text : [],
  );
  return [placeName(number), ...headings].join(', ');
}

/** The open book: two pages, or the back and front of its cover. */
export function Spread({ volume, spread, width, onPress }: Props) {
  const styles = useStyles(themedStyles);
  const cover = (
    <Tappable aria-label={`The cover, ${volume.title}`} onPress={() => onPress('cover')}>
      <PagePicture canvas={volume.cover} width={width} />
    </Tappable>
  );
  const pages = sidesOf(volume, spread).map((page, side) =>
    page ? (
      <Tappable key={side} aria-label={labelOf(page)} onPress={() => onPress(page.number)}>
        <PagePicture canvas={page} width={width / 2} />
      </Tappable>
    ) : (
      <View key={side} style={styles.endpaper} />
    ),
  );
  return (
    <View style={[styles.book, { width }]}>
      {spread === 0 ? cover : pages}
      <View style={styles.fold} />
    </View>
  );
}

const themedStyles = (colors: Colors) =>
  StyleSheet.create({
    book: {
      flexDirection: 'row',
      backgroundColor: colors.bookPaper,
      boxShadow: shadows(colors).book,
    },
    endpaper: { flex: 1, backgroundColor: colors.bookEndpaper },
    fold: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      left: '50%',
      width: 1,
      backgroundColor: colors.bookFold,
      boxShadow: shadows(colors).fold,
      pointerEvents: 'none',
    },
  });
