import type { Place } from '@plumlet/core/book/checkVolume';
import type { Page, Volume } from '@plumlet/core/book/types';
import type { ReactNode } from 'react';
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
  /** Without it, the spread is only a picture. */
  onPress?: (page: Place) => void;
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
  const side = (place: Place, label: string, picture: ReactNode) =>
    onPress ? (
      <Tappable aria-label={label} onPress={() => onPress(place)}>
        {picture}
      </Tappable>
    ) : (
      picture
    );
  const pageSide = (page?: Page) =>
    page ? (
      side(page.number, labelOf(page), <PagePicture canvas={page} width={width / 2} />)
    ) : (
      <View style={styles.endpaper} />
    );
  const [left, right] = sidesOf(volume, spread);

  return (
    <View style={[styles.book, { width }]}>
      {spread === 0 ? (
        side(
          'cover',
          `The cover, ${volume.title}`,
          <PagePicture canvas={volume.cover} width={width} />,
        )
      ) : (
        <>
          {pageSide(left)}
          {pageSide(right)}
        </>
      )}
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
